import type {SellUnit} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from './Badge';

const LOW_STOCK_COUNT = 2;

interface StockBadgeProps {
  /** In `sellUnit`s. */
  count: number;
  sellUnit: SellUnit;
  serialized: boolean;
}

export function StockBadge({count, sellUnit, serialized}: StockBadgeProps): ReactNode {
  const {t} = useTranslation();
  if (count <= 0) {
    return <Badge tone="error" label={t('common.outOfStock')} />;
  }
  const label = serialized
    ? t('common.unitsInStock', {unitCount: count})
    : t(`common.${sellUnit}Count`, {count});
  return <Badge tone={count <= LOW_STOCK_COUNT ? 'warning' : 'success'} label={label} />;
}
