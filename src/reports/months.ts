import {addCalendarMonths} from '@torit/domain';

/** Returns the `yyyy-MM` month of a `yyyy-MM-dd` date. */
export function getMonthOfDate(date: string): string {
  return date.slice(0, 7);
}

export function shiftMonth(month: string, monthCount: number): string {
  return getMonthOfDate(addCalendarMonths(`${month}-01`, monthCount));
}
