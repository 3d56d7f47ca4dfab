import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from './Badge';
import type {SaleSummary} from '../services/saleHistory.service';

export function SaleBadges({sale}: {sale: SaleSummary}): ReactNode {
  const {t} = useTranslation();
  return (
    <>
      {sale.receiptNo === null && <Badge tone="warning" label={t('labels.provisional')} />}
      {sale.syncState === 'conflict' && <Badge tone="error" label={t('labels.conflict')} />}
      {sale.voided && <Badge tone="error" label={t('labels.voided')} />}
      {sale.hasReturn && <Badge tone="accent" label={t('history.hasReturn')} />}
    </>
  );
}
