import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../../components';

export function CoverageBadge({isPaidRepair}: {isPaidRepair: boolean}): ReactNode {
  const {t} = useTranslation();
  return isPaidRepair ? (
    <Badge tone="error" label={t('warranty.paidRepair')} />
  ) : (
    <Badge tone="success" label={t('warranty.underWarranty')} />
  );
}
