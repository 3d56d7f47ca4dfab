import {
  listPayoutCorrections,
  type Payment,
  type PaymentKey,
  type PayoutCorrection,
  type SaleCorrection,
} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, ListRow} from '../../../components';
import {useAuthorshipFormatter} from '../../../hooks/useAuthorshipFormatter';

function CorrectionRow({correction}: {correction: SaleCorrection | PayoutCorrection}): ReactNode {
  const {t} = useTranslation();
  const formatAuthorship = useAuthorshipFormatter();

  function formatTender({method, trxId}: PaymentKey): string {
    return [t(`labels.paymentMethod.${method}`), trxId].filter(Boolean).join(' ');
  }

  function formatChange(): string {
    switch (correction.correctionType) {
      case 'payment':
        return t('history.correct.changed', {
          previous: formatTender(correction.previousTender),
          next: formatTender(correction.tender),
        });
      case 'payout':
        return t('history.correct.payoutChanged', {
          previous: formatTender(correction.previousTender),
          next: formatTender(correction.tender),
        });
      case 'unit':
        return t('history.correct.changed', {
          previous: correction.previousSerial,
          next: correction.serial,
        });
      case 'customer':
        return t('history.correct.customerAdded', {name: correction.customerName});
    }
  }

  return <ListRow title={formatChange()} subtitle={formatAuthorship(correction)} />;
}

interface CorrectionListCardProps {
  /** The rows of a sale or a trade-in, which record the corrections of its payouts. */
  ledger: Payment[];
  saleCorrections?: SaleCorrection[];
}

export function CorrectionListCard({
  ledger,
  saleCorrections = [],
}: CorrectionListCardProps): ReactNode {
  const {t} = useTranslation();
  const corrections = [...saleCorrections, ...listPayoutCorrections(ledger)].sort(
    (left, right) => Date.parse(left.createdAt) - Date.parse(right.createdAt),
  );
  if (corrections.length === 0) {
    return null;
  }
  return (
    <Card isList title={t('history.correct.listTitle')}>
      {corrections.map((correction, index) => (
        <CorrectionRow key={index} correction={correction} />
      ))}
    </Card>
  );
}
