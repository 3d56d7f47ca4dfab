import {excludeCorrectedPayments, getCreditNoteNumber} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Card, ListRow} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import {getCreditNoteTitle} from '../../../i18n/getCreditNoteTitle';
import {joinDetails} from '../../../i18n/joinDetails';
import type {SaleDetail} from '../../../services/saleHistory.service';

/** The money that a sale took in and paid back, with links to its EMI plan and credit notes. */
export function SalePaymentsCard({detail}: {detail: SaleDetail}): ReactNode {
  const {t} = useTranslation();
  const {formatDateTime, formatMoney} = useFormatters();
  const navigation = useRootNavigation();
  const {ledger, emiPlan, creditNotes} = detail;
  // The plan lists the collections.
  const payments = [
    ...detail.payments,
    ...excludeCorrectedPayments(ledger).filter(
      row => row.paymentType !== 'sale' && row.collectionId === null,
    ),
  ];
  if (payments.length === 0 && creditNotes.length === 0) {
    return null;
  }
  return (
    <Card isList title={t('history.payments')}>
      {payments.map(payment => (
        <ListRow
          key={payment.id}
          title={t(`labels.paymentMethod.${payment.method}`)}
          subtitle={
            payment.paymentType === 'sale'
              ? payment.trxId
              : joinDetails(
                  t(`ledger.row.${payment.paymentType}`),
                  formatDateTime(payment.createdAt),
                  payment.trxId,
                )
          }
          icon={payment.method === 'cash' ? 'cash-outline' : 'wallet-outline'}
          trailing={<AppText isBold>{formatMoney(payment.amountMinor)}</AppText>}
        />
      ))}
      {emiPlan && (
        <ListRow
          icon="calendar-outline"
          title={t(`emi.planTitle.${emiPlan.planType}`)}
          subtitle={
            emiPlan.isCancelled
              ? t('emi.status.cancelled')
              : t('customers.owes', {amount: formatMoney(emiPlan.balanceMinor)})
          }
          onPress={() => navigation.navigate('EmiPlanDetail', {emiPlanId: emiPlan.id})}
        />
      )}
      {creditNotes.map(creditNote => (
        <ListRow
          key={creditNote.id}
          icon="arrow-undo-outline"
          iconTone="warning"
          title={joinDetails(getCreditNoteTitle(creditNote, t), formatMoney(creditNote.totalMinor))}
          subtitle={getCreditNoteNumber(creditNote)}
          onPress={() => navigation.navigate('CreditNote', {creditNoteId: creditNote.id})}
        />
      ))}
    </Card>
  );
}
