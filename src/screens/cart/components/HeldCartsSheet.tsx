import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {hasCartContent, type Cart} from '../../../cart/cart';
import {ErrorNotice, Sheet} from '../../../components';
import {switchToCart, useDeleteHeldCartMutation} from '../../../features/cartApi';
import {selectCart} from '../../../features/cartSlice';
import {useAppDispatch, useAppSelector} from '../../../hooks/useAppStore';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import type {HeldCart} from '../../../services/cart.service';
import {DiscardCartSheet} from './DiscardCartSheet';
import {HeldCartCard} from './HeldCartCard';

interface HeldCartsSheetProps {
  heldCarts: HeldCart[];
  onClose(): void;
}

export function HeldCartsSheet({heldCarts, onClose}: HeldCartsSheetProps): ReactNode {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const hasActiveCart = useAppSelector(state => hasCartContent(selectCart(state)));
  const [deleteHeldCart] = useDeleteHeldCartMutation();
  const [cartToDiscard, setCartToDiscard] = useState<Cart | null>(null);

  const resumeAction = useAsyncAction(async (cart: Cart) => {
    await dispatch(switchToCart(cart));
    onClose();
  });
  const discardAction = useAsyncAction(async (cart: Cart) => {
    await deleteHeldCart(cart.id).unwrap();
    setCartToDiscard(null);
    if (heldCarts.length === 1) {
      onClose();
    }
  });

  return (
    <Sheet
      title={t('cart.held.title')}
      subtitle={hasActiveCart ? t('cart.held.swapHint') : undefined}
      footer={resumeAction.error && <ErrorNotice error={resumeAction.error} />}
      onClose={onClose}>
      {heldCarts.map(heldCart => (
        <HeldCartCard
          key={heldCart.cart.id}
          {...heldCart}
          onResume={() => resumeAction.runAction(heldCart.cart)}
          onDiscard={() => setCartToDiscard(heldCart.cart)}
        />
      ))}
      {cartToDiscard && (
        <DiscardCartSheet
          cart={cartToDiscard}
          onConfirm={() => discardAction.runAction(cartToDiscard)}
          onCancel={() => setCartToDiscard(null)}>
          <ErrorNotice error={discardAction.error} />
        </DiscardCartSheet>
      )}
    </Sheet>
  );
}
