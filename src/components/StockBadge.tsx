import type {SellUnit} from '@torit/domain';
import type {TFunction} from 'i18next';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Tone} from '../theme';
import {Badge} from './Badge';

const LOW_STOCK_COUNT = 2;

interface StockBadgeProps {
  /** In `sellUnit`s. */
  count: number;
  sellUnit: SellUnit;
  serialized: boolean;
}

export function getStockLabel(
  t: TFunction,
  {count, sellUnit, serialized}: StockBadgeProps,
): string {
  if (count <= 0) {
    return t('common.outOfStock');
  }
  return serialized
    ? t('common.unitsInStock', {unitCount: count})
    : t(`common.${sellUnit}Count`, {count});
}

export function getStockTone(count: number): Tone {
  if (count <= 0) {
    return 'error';
  }
  return count <= LOW_STOCK_COUNT ? 'warning' : 'success';
}

export function StockBadge(stock: StockBadgeProps): ReactNode {
  const {t} = useTranslation();
  return <Badge tone={getStockTone(stock.count)} label={getStockLabel(t, stock)} />;
}
