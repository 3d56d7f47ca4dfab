import {
  canChangeUnit,
  canCorrectPayment,
  isTenderMethod,
  type Payment,
  type SaleLine,
} from '@torit/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, ListRow} from '../../../components';
import {useHasRole, useShopProfile} from '../../../context/ShopProfileContext';
import {useDhakaDate} from '../../../hooks/useDhakaDate';
import {useFormatters} from '../../../hooks/useFormatters';
import {joinDetails} from '../../../i18n/joinDetails';
import type {SaleDetail} from '../../../services/saleHistory.service';
import {useCorrectablePayouts} from '../useCorrectablePayouts';
import {AddCustomerSheet} from './AddCustomerSheet';
import {ChangeUnitSheet} from './ChangeUnitSheet';
import {CorrectPaymentSheet} from './CorrectPaymentSheet';
import {CorrectPayoutRow} from './CorrectPayoutRow';

/** The corrections that the signed-in staff member may make to a sale. */
export function CorrectionActionsCard({detail}: {detail: SaleDetail}): ReactNode {
  const {sale, heldUnits} = detail;
  const {t} = useTranslation();
  const {formatPrice} = useFormatters();
  const {staff} = useShopProfile();
  const isOwner = useHasRole('owner');
  const currentDate = useDhakaDate();
  const [editedPayment, setEditedPayment] = useState<Payment | null>(null);
  const [editedLine, setEditedLine] = useState<SaleLine | null>(null);
  const [isCustomerSheetOpen, setIsCustomerSheetOpen] = useState(false);
  const payments = detail.payments.filter(
    payment => isTenderMethod(payment.method) && canCorrectPayment(payment, staff, currentDate),
  );
  const payouts = useCorrectablePayouts(detail.ledger);
  const lines = isOwner ? detail.lines.filter(line => canChangeUnit(line, heldUnits)) : [];
  const canAddCustomer = !sale.voided && sale.customerId === null;
  if (payments.length + payouts.length + lines.length === 0 && !canAddCustomer) {
    return null;
  }
  return (
    <>
      <Card isList title={t('history.correct.title')}>
        {payments.map(payment => (
          <ListRow
            key={payment.id}
            icon="wallet-outline"
            title={t('history.correct.payment')}
            subtitle={joinDetails(
              t(`labels.paymentMethod.${payment.method}`),
              formatPrice(payment.amountMinor),
            )}
            onPress={() => setEditedPayment(payment)}
          />
        ))}
        {payouts.map(payout => (
          <CorrectPayoutRow key={payout.id} payout={payout} />
        ))}
        {canAddCustomer && (
          <ListRow
            icon="person-add-outline"
            title={t('history.correct.customer')}
            onPress={() => setIsCustomerSheetOpen(true)}
          />
        )}
        {lines.map(line => (
          <ListRow
            key={line.id}
            icon="barcode-outline"
            title={t('history.correct.unit')}
            subtitle={line.serial}
            onPress={() => setEditedLine(line)}
          />
        ))}
      </Card>
      {editedPayment && (
        <CorrectPaymentSheet
          target={{
            saleId: sale.id,
            paymentIndex: editedPayment.paymentIndex,
            isVoided: sale.voided,
          }}
          payment={editedPayment}
          onClose={() => setEditedPayment(null)}
        />
      )}
      {isCustomerSheetOpen && (
        <AddCustomerSheet saleId={sale.id} onClose={() => setIsCustomerSheetOpen(false)} />
      )}
      {editedLine && (
        <ChangeUnitSheet
          line={editedLine}
          branchId={sale.branchId}
          onClose={() => setEditedLine(null)}
        />
      )}
    </>
  );
}
