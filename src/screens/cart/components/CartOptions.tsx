import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {createEmptyCart} from '../../../cart/cart';
import {Button, Column, ListCard} from '../../../components';
import {replaceCart, selectCart, selectCartTotals} from '../../../features/cartSlice';
import {useAppDispatch, useAppSelector} from '../../../hooks/useAppStore';
import {useFormatters} from '../../../hooks/useFormatters';
import {CustomerBalance} from '../../customers/components/CustomerBalance';
import {CustomerSheet} from '../../customers/components/CustomerSheet';
import {DiscardCartSheet} from './DiscardCartSheet';
import {DiscountSheet} from './DiscountSheet';

/** The customer and the discount of the active cart, and the button that discards it. */
export function CartOptions(): ReactNode {
  const {t} = useTranslation();
  const {formatMoney, formatPercent, formatPhone} = useFormatters();
  const dispatch = useAppDispatch();
  const cart = useAppSelector(selectCart);
  const {discountMinor} = useAppSelector(selectCartTotals);
  const [openSheet, setOpenSheet] = useState<'customer' | 'discount' | 'discard' | null>(null);
  const {customer, discount} = cart;
  const closeSheet = (): void => setOpenSheet(null);

  function describeDiscount(): string {
    const amount = formatMoney(discountMinor);
    return discount?.type === 'percent'
      ? t('cart.discount.percentOff', {rate: formatPercent(discount.ratePct), amount})
      : t('cart.discount.amountOff', {amount});
  }

  function discardCart(): void {
    closeSheet();
    dispatch(replaceCart(createEmptyCart()));
  }

  return (
    <Column gap="md">
      <ListCard
        icon={customer ? 'person-outline' : 'person-add-outline'}
        title={customer?.name ?? t('customers.add')}
        subtitle={customer?.phone && formatPhone(customer.phone)}
        onPress={() => setOpenSheet('customer')}>
        {customer && <CustomerBalance customerId={customer.id} />}
      </ListCard>
      <ListCard
        icon="pricetag-outline"
        title={t(discount ? 'cart.discount.title' : 'cart.discount.add')}
        subtitle={discount && describeDiscount()}
        onPress={() => setOpenSheet('discount')}
      />
      <Button
        variant="text"
        label={t('cart.discard.action')}
        onPress={() => setOpenSheet('discard')}
      />
      {openSheet === 'customer' && <CustomerSheet onClose={closeSheet} />}
      {openSheet === 'discount' && <DiscountSheet onClose={closeSheet} />}
      {openSheet === 'discard' && (
        <DiscardCartSheet cart={cart} onConfirm={discardCart} onCancel={closeSheet} />
      )}
    </Column>
  );
}
