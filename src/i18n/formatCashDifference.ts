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

/** Returns the warning for a close with `unwithdrawnDifferenceMinor`, or null for any other. */
export function formatConcurrentCloseWarning(
  unwithdrawnDifferenceMinor: number | null,
  t: TFunction,
  formatters: Formatters,
): string | null {
  return unwithdrawnDifferenceMinor === null
    ? null
    : t('drawer.concurrentClose', {
        difference: formatCashDifference(unwithdrawnDifferenceMinor, t, formatters),
      });
}
