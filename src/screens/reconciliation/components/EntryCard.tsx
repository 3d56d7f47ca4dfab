import {CORRECTABLE_PAYMENT_TYPES, type StatementRow} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Badge, Card, ListCard, ListRow} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import {joinDetails} from '../../../i18n/joinDetails';
import type {ReconciliationEntry, RecordedPayment} from '../../../services/reconciliation.service';
import {CorrectPaymentButton} from '../../history/components/CorrectPaymentButton';
import {AmountComparison} from './AmountComparison';

function PaymentCard({
  payment,
  row,
}: {
  payment: RecordedPayment;
  row: StatementRow | null;
}): ReactNode {
  const {t} = useTranslation();
  const {formatDate, formatMoney} = useFormatters();
  const navigation = useRootNavigation();
  const {paymentType, referenceId, saleId, collectionId, paymentIndex, amountMinor, receiptNo} =
    payment;
  const isAmountDifferent = row !== null && row.amountMinor !== amountMinor;
  const isCorrectable =
    row === null && CORRECTABLE_PAYMENT_TYPES.includes(paymentType) && !payment.isReversed;

  function openRecord(): void {
    if (paymentType === 'collection' && referenceId !== null) {
      navigation.navigate('EmiPlanDetail', {emiPlanId: referenceId});
    } else if (paymentType === 'trade_in_payout' && referenceId !== null) {
      navigation.navigate('TradeInDetail', {tradeInId: referenceId});
    } else if (saleId !== null) {
      navigation.navigate('SaleDetail', {saleId});
    }
  }

  return (
    <Card isList>
      <ListRow
        title={payment.trxId ?? t('reconciliation.noReference')}
        subtitle={joinDetails(formatDate(payment.paymentDate), receiptNo)}
        onPress={openRecord}>
        {isAmountDifferent ? (
          <AmountComparison recordedMinor={amountMinor} statementMinor={row.amountMinor} />
        ) : (
          <AppText isBold>{formatMoney(amountMinor)}</AppText>
        )}
        {paymentType !== 'sale' && <Badge tone="accent" label={t(`ledger.row.${paymentType}`)} />}
      </ListRow>
      {isCorrectable && saleId !== null && (
        <CorrectPaymentButton
          key={payment.id}
          target={collectionId === null ? {saleId, paymentIndex} : {collectionId}}
          payment={payment}
        />
      )}
    </Card>
  );
}

export function EntryCard({entry}: {entry: ReconciliationEntry}): ReactNode {
  const {t} = useTranslation();
  const {formatDate, formatMoney} = useFormatters();
  if (entry.payment !== null) {
    return <PaymentCard payment={entry.payment} row={entry.row} />;
  }
  const {trxId, date, amountMinor} = entry.row;
  return (
    <ListCard
      title={trxId || t('reconciliation.noReference')}
      subtitle={formatDate(date)}
      trailing={<AppText isBold>{formatMoney(amountMinor)}</AppText>}
    />
  );
}
