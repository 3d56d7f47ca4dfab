import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {calculateCartTotals, type Cart} from '../../../cart/cart';
import {ConfirmSheet, Notice} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';

interface DiscardCartSheetProps extends PropsWithChildren {
  cart: Cart;
  onConfirm(): void;
  onCancel(): void;
}

export function DiscardCartSheet({cart, children, ...handlers}: DiscardCartSheetProps): ReactNode {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const {paidMinor} = calculateCartTotals(cart);
  return (
    <ConfirmSheet
      isDestructive
      title={t('cart.discard.title')}
      message={t('cart.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      {...handlers}>
      {paidMinor > 0 && (
        <Notice
          tone="warning"
          message={t('cart.discard.refund', {amount: formatMoney(paidMinor)})}
        />
      )}
      {children}
    </ConfirmSheet>
  );
}
