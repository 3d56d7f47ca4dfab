import type {Payment} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Badge, Column, Row} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {joinDetails} from '../../../i18n/joinDetails';
import type {InstalmentDetail} from '../../../services/emiPlan.service';
import {DueDateBadge} from './StatusBadges';

interface InstalmentRowProps {
  instalment: InstalmentDetail;
  isCancelled: boolean;
}

function InstalmentBadge({instalment, isCancelled}: InstalmentRowProps): ReactNode {
  const {t} = useTranslation();
  if (instalment.isPaidBack) {
    return <Badge tone="neutral" label={t('emi.voided')} />;
  }
  if (instalment.paidAt !== null) {
    return <Badge tone="success" icon="checkmark" label={t('emi.paid')} />;
  }
  if (isCancelled) {
    return <Badge tone="neutral" label={t('emi.status.cancelled')} />;
  }
  return <DueDateBadge dueDate={instalment.dueDate} />;
}

function PaymentSummary({payment}: {payment: Payment}): ReactNode {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const methodLabel = t(`labels.paymentMethod.${payment.method}`);
  return (
    <Column>
      <Row gap="sm" isWrapping>
        <AppText size="small">{joinDetails(methodLabel, payment.trxId)}</AppText>
        {payment.paymentIndex > 0 && <Badge tone="warning" label={t('emi.duplicate')} />}
        {payment.hasConflict && <Badge tone="warning" label={t('emi.duplicateTrxId')} />}
      </Row>
      <AppText size="small" color="textSecondary">
        {formatDateTime(payment.createdAt)}
      </AppText>
    </Column>
  );
}

export function InstalmentRow({instalment, isCancelled}: InstalmentRowProps): ReactNode {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  return (
    <Column gap="xs">
      <Row gap="md">
        <Column isFlexible>
          <AppText isBold>
            {t('emi.instalment', {instalmentNumber: instalment.instalmentIndex + 1})}
          </AppText>
        </Column>
        <AppText isBold>{formatMoney(instalment.amountMinor)}</AppText>
      </Row>
      <InstalmentBadge instalment={instalment} isCancelled={isCancelled} />
      {instalment.payments.map(payment => (
        <PaymentSummary key={payment.id} payment={payment} />
      ))}
    </Column>
  );
}
