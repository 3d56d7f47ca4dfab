import {sumBy, type SellUnit} from '@torit/domain';
import type {TFunction} from 'i18next';
import type {CartLine} from './cart';

const UNITS_BY_SIZE: SellUnit[] = ['pack', 'piece'];

/** Returns the quantity of `lines` with its units: `3 packs + 2 pcs`. */
export function formatQuantity(t: TFunction, lines: CartLine[]): string {
  return UNITS_BY_SIZE.flatMap(sellUnit => {
    const count = sumBy(lines, line => (line.sellUnit === sellUnit ? line.qty : 0));
    return count > 0 ? t(`common.${sellUnit}Count`, {count}) : [];
  }).join(' + ');
}

/** Returns `5 items`, or the quantity by unit if `lines` include packs. */
export function formatItemCount(t: TFunction, lines: CartLine[]): string {
  return lines.some(line => line.sellUnit === 'pack')
    ? formatQuantity(t, lines)
    : t('sell.itemCount', {count: sumBy(lines, line => line.qty)});
}
