import {useState} from 'react';
import type {CartLine} from '../../cart/cart';
import {removeLine, selectCart} from '../../features/cartSlice';
import type {CartChange} from '../../features/sellOutcome';
import {describeCartChange} from '../../features/sellThunks';
import {useAppDispatch, useAppSelector} from '../../hooks/useAppStore';

/** Returns the latest removal, until the cart changes again, and the function that removes a line. */
export function useLineRemoval(): [CartChange | null, (line: CartLine) => void] {
  const dispatch = useAppDispatch();
  const cart = useAppSelector(selectCart);
  const [removal, setRemoval] = useState<CartChange | null>(null);

  function removeCartLine(line: CartLine): void {
    dispatch(removeLine(line.id));
    setRemoval(dispatch(describeCartChange([line], cart)));
  }

  return [removal?.cart === cart ? removal : null, removeCartLine];
}
