import {getMonthOfDate} from '../reports/months';
import {useDhakaDate} from './useDhakaDate';

/** Returns the current month in Dhaka as `yyyy-MM`. */
export function useDhakaMonth(): string {
  return getMonthOfDate(useDhakaDate());
}
