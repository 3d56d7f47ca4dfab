import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {createEmptyCart, type Cart} from '../../../cart/cart';
import {Button} from '../../../components';
import {replaceCart} from '../../../features/cartSlice';
import {useAppDispatch} from '../../../hooks/useAppStore';
import {DiscardCartSheet} from './DiscardCartSheet';

export function DiscardCartButton({cart}: {cart: Cart}): ReactNode {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        variant="text"
        label={t('cart.discard.action')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <DiscardCartSheet
          cart={cart}
          onConfirm={() => dispatch(replaceCart(createEmptyCart()))}
          onCancel={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
