import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {PartialPayment} from '../../../cart/cart';
import {AppText, Card, Column, IconButton, Row, Sheet} from '../../../components';
import {setPartialPayments} from '../../../features/cartSlice';
import {useAppDispatch} from '../../../hooks/useAppStore';
import {useFormatters} from '../../../hooks/useFormatters';
import {SPACING} from '../../../theme';

function PaymentRow({payment, onRemove}: {payment: PartialPayment; onRemove(): void}): ReactNode {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const {tender, amountMinor, changeMinor} = payment;
  const method = t(`labels.paymentMethod.${tender.method}`);
  const amount = formatMoney(amountMinor);
  const detail =
    changeMinor > 0 ? `${t('checkout.change')} ${formatMoney(changeMinor)}` : tender.trxId;
  return (
    <Row style={styles.row}>
      <Column isFlexible>
        <AppText isBold>{method}</AppText>
        {detail !== null && (
          <AppText size="small" color="textSecondary">
            {detail}
          </AppText>
        )}
      </Column>
      <AppText isBold>{amount}</AppText>
      <IconButton
        icon="trash-outline"
        label={t('checkout.split.remove', {method, amount})}
        onPress={onRemove}
      />
    </Row>
  );
}

interface PartialPaymentListProps {
  payments: PartialPayment[];
  onRemoved?(): void;
}

export function PartialPaymentList({payments, onRemoved}: PartialPaymentListProps): ReactNode {
  const dispatch = useAppDispatch();

  function removePayment(payment: PartialPayment): void {
    dispatch(setPartialPayments(payments.filter(({id}) => id !== payment.id)));
    onRemoved?.();
  }

  return (
    <Card isList>
      {payments.map(payment => (
        <PaymentRow key={payment.id} payment={payment} onRemove={() => removePayment(payment)} />
      ))}
    </Card>
  );
}

export function PartialPaymentListSheet({
  payments,
  onClose,
}: {
  payments: PartialPayment[];
  onClose(): void;
}): ReactNode {
  const {t} = useTranslation();
  return (
    <Sheet title={t('cart.alreadyPaid')} onClose={onClose}>
      <PartialPaymentList payments={payments} onRemoved={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {marginRight: -SPACING.md},
});
