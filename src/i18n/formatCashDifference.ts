import type {TFunction} from 'i18next';
import type {Formatters} from './formatters';

/** Returns `৳30.00 short`, `৳30.00 over` or `Matches`. */
export function formatCashDifference(
  differenceMinor: number,
  t: TFunction,
  {formatMoney}: Formatters,
): string {
  if (differenceMinor === 0) {
    return t('drawer.matches');
  }
  const amount = formatMoney(Math.abs(differenceMinor));
  return t(differenceMinor < 0 ? 'drawer.short' : 'drawer.over', {amount});
}
