import type {InstalmentBalance} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Badge, Column, Row} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {DueDateBadge} from './StatusBadges';

interface InstalmentRowProps {
  instalment: InstalmentBalance;
  isCancelled: boolean;
}

function InstalmentStatus({instalment, isCancelled}: InstalmentRowProps): ReactNode {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const {dueDate, amountMinor, remainingMinor} = instalment;
  if (remainingMinor === 0) {
    return <Badge tone="success" icon="checkmark" label={t('emi.paid')} />;
  }
  if (isCancelled) {
    return <Badge tone="neutral" label={t('emi.status.cancelled')} />;
  }
  return (
    <>
      <DueDateBadge dueDate={dueDate} />
      {remainingMinor < amountMinor && (
        <AppText size="small">{t('emi.partPaid', {amount: formatMoney(remainingMinor)})}</AppText>
      )}
    </>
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
      <InstalmentStatus instalment={instalment} isCancelled={isCancelled} />
    </Column>
  );
}
