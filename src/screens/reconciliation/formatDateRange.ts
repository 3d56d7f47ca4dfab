import type {DateRange} from '@torit/domain';
import type {Formatters} from '../../i18n/formatters';

export function formatDateRange(
  {formatDate}: Formatters,
  {firstDate, lastDate}: DateRange,
): string {
  return firstDate === lastDate
    ? formatDate(firstDate)
    : `${formatDate(firstDate)} – ${formatDate(lastDate)}`;
}
