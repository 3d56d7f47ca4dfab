import {useState} from 'react';
import type {CartLine} from '../../cart/cart';
import {replaceLine} from '../../cart/cartLines';
import {calculateStockCap} from '../../cart/stockCap';
import {selectCart, setLinesWithinLimits} from '../../features/cartSlice';
import {useAppDispatch, useAppSelector} from '../../hooks/useAppStore';
import {useCartMessages} from '../sell/useCartMessages';

interface LineQuantity {
  changeQuantity(requestedQty: number): void;
  /** Why the latest change was capped or refused. */
  capMessage: string | null;
}

/** Changes a bulk line within the stock and the cart's limits. It cannot grow while `pieceCount` is unknown. */
export function useLineQuantity(line: CartLine, pieceCount: number | undefined): LineQuantity {
  const dispatch = useAppDispatch();
  const {lines} = useAppSelector(selectCart);
  const {getLimitMessage, getStockCapMessage} = useCartMessages();
  const [capMessage, setCapMessage] = useState<string | null>(null);

  function changeQuantity(requestedQty: number): void {
    const maxQty = pieceCount === undefined ? line.qty : calculateStockCap(line, lines, pieceCount);
    const qty = Math.max(Math.min(requestedQty, maxQty), 1);
    const exceededLimit = dispatch(setLinesWithinLimits(replaceLine(lines, {...line, qty})));
    if (exceededLimit) {
      setCapMessage(getLimitMessage(exceededLimit));
    } else if (qty < requestedQty && pieceCount !== undefined) {
      setCapMessage(getStockCapMessage(line, lines, pieceCount));
    } else {
      setCapMessage(null);
    }
  }

  return {changeQuantity, capMessage};
}
