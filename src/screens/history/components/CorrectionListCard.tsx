import type {PaymentKey, SaleCorrection} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, ListRow} from '../../../components';
import {useAuthorshipFormatter} from '../../../hooks/useAuthorshipFormatter';

function CorrectionRow({correction}: {correction: SaleCorrection}): ReactNode {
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

export function CorrectionListCard({corrections}: {corrections: SaleCorrection[]}): ReactNode {
  const {t} = useTranslation();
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
