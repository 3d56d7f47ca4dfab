import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Column, DetailRow} from '../../../components';
import {selectCartTotals} from '../../../features/cartSlice';
import {useAppSelector} from '../../../hooks/useAppStore';
import {useFormatters} from '../../../hooks/useFormatters';
import {useIsKeyboardVisible} from '../../../hooks/useIsKeyboardVisible';
import {useRootNavigation} from '../../../hooks/useRootNavigation';

/** The totals of the active cart and the button that opens Checkout. */
export function CartSummary(): ReactNode {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const isKeyboardVisible = useIsKeyboardVisible();
  const navigation = useRootNavigation();
  const {subtotalMinor, discountMinor, vatMinor, totalMinor, paidMinor} =
    useAppSelector(selectCartTotals);
  return (
    <>
      <Column gap="xs">
        {/* With the keyboard open, a small phone needs this height for the quantity being typed. */}
        {!isKeyboardVisible && (
          <>
            <DetailRow label={t('cart.subtotal')} value={formatMoney(subtotalMinor)} />
            {discountMinor > 0 && (
              <DetailRow label={t('cart.discount.title')} value={formatMoney(-discountMinor)} />
            )}
            <DetailRow label={t('cart.vatIncluded')} value={formatMoney(vatMinor)} />
          </>
        )}
        <DetailRow isEmphasized label={t('cart.total')} value={formatMoney(totalMinor)} />
        {paidMinor > 0 && (
          <DetailRow label={t('cart.alreadyPaid')} value={formatMoney(paidMinor)} />
        )}
      </Column>
      <Button
        label={t('cart.checkout')}
        // Returns to the Checkout that opened this cart, if one did, and so keeps its draft.
        onPress={() => navigation.navigate('Checkout', undefined, {pop: true})}
      />
    </>
  );
}
