import {isLowOnStock, type Product, type SellUnit} from '@torit/domain';
import type {TFunction} from 'i18next';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Tone} from '../theme';
import {Badge} from './Badge';

interface StockQuantity {
  /** In `sellUnit`s. */
  count: number;
  sellUnit: SellUnit;
  serialized: boolean;
}

export function getStockLabel(t: TFunction, {count, sellUnit, serialized}: StockQuantity): string {
  if (count <= 0) {
    return t('common.outOfStock');
  }
  return serialized
    ? t('common.unitsInStock', {unitCount: count})
    : t(`common.${sellUnit}Count`, {count});
}

/** `stockCount` is in pieces or units. */
export function getStockTone(product: Product, stockCount: number): Tone {
  if (stockCount <= 0) {
    return 'error';
  }
  return isLowOnStock(product, stockCount) ? 'warning' : 'success';
}

export function StockBadge({
  product,
  stockCount,
}: {
  product: Product;
  stockCount: number;
}): ReactNode {
  const {t} = useTranslation();
  if (product.isService) {
    return <Badge tone="accent" label={t('sell.service')} />;
  }
  const tone = getStockTone(product, stockCount);
  const label =
    stockCount < 0
      ? t('common.pieceCount', {count: stockCount})
      : getStockLabel(t, {count: stockCount, sellUnit: 'piece', serialized: product.serialized});
  return (
    <Badge tone={tone} icon={tone === 'warning' ? 'warning-outline' : undefined} label={label} />
  );
}
