import {addDays} from 'date-fns/addDays';
import {addMonths} from 'date-fns/addMonths';
import {lastDayOfMonth} from 'date-fns/lastDayOfMonth';
import {lightFormat} from 'date-fns/lightFormat';
import {parseISO} from 'date-fns/parseISO';

const DATE_FORMAT = 'yyyy-MM-dd';

/** An inclusive range of `yyyy-MM-dd` dates. */
export interface DateRange {
  firstDate: string;
  lastDate: string;
}

export function addCalendarDays(date: string, dayCount: number): string {
  return lightFormat(addDays(parseISO(date), dayCount), DATE_FORMAT);
}

/** Clamps to the last day of a shorter month: one month after 01-31 is 02-28. */
export function addCalendarMonths(date: string, monthCount: number): string {
  return lightFormat(addMonths(parseISO(date), monthCount), DATE_FORMAT);
}

/** Returns the dates of `month` (`yyyy-MM`). */
export function getMonthRange(month: string): DateRange {
  const firstDate = `${month}-01`;
  return {firstDate, lastDate: lightFormat(lastDayOfMonth(parseISO(firstDate)), DATE_FORMAT)};
}
