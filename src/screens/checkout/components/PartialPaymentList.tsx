import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {PartialPayment} from '../../../cart/cart';
import {AppText, Card, Column, DetailRow, IconButton, Row} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {SPACING} from '../../../theme';

interface PartialPaymentListProps {
  payments: PartialPayment[];
  remainderMinor: number;
  onChange(payments: PartialPayment[]): void;
}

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

export function PartialPaymentList({
  payments,
  remainderMinor,
  onChange,
}: PartialPaymentListProps): ReactNode {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  return (
    <Card
      isList
      footer={
        <View style={styles.remainder}>
          <DetailRow
            isEmphasized
            label={t('checkout.split.remainder')}
            value={formatMoney(remainderMinor)}
            valueColor={remainderMinor < 0 ? 'errorText' : 'accentText'}
          />
        </View>
      }>
      {payments.map(payment => (
        <PaymentRow
          key={payment.id}
          payment={payment}
          onRemove={() => onChange(payments.filter(({id}) => id !== payment.id))}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {marginRight: -SPACING.md},
  remainder: {paddingVertical: SPACING.xs},
});
