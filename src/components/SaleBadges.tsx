import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from './Badge';
import type {SaleSummary} from '../services/saleHistory.service';

export function SaleBadges({sale}: {sale: Omit<SaleSummary, 'paymentMethods'>}): ReactNode {
  const {t} = useTranslation();
  const hasReturn = sale.lines.some(line => line.returnedQty > 0);
  const isFullyReturned = sale.lines.every(line => line.returnedQty === line.qty);
  return (
    <>
      {sale.receiptNo === null && <Badge tone="warning" label={t('labels.provisional')} />}
      {sale.syncState === 'conflict' && <Badge tone="error" label={t('labels.conflict')} />}
      {sale.voided && <Badge tone="error" label={t('labels.voided')} />}
      {hasReturn && (
        <Badge
          tone="accent"
          label={t(isFullyReturned ? 'history.returned' : 'history.partReturned')}
        />
      )}
    </>
  );
}
