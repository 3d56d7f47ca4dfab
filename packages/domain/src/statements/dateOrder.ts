import {addCalendarDays, addCalendarMonths} from '../dates/calendarDates';
import {MAX_SETTLEMENT_DAY_COUNT} from './paymentPairing';
import type {DateOrder, DateReadings} from './statementDates';

/** A single date that is valid only month first could be a typing error. */
const MIN_MONTH_FIRST_DATE_COUNT = 2;
const MIN_SAME_DAY_MONTH_COUNT = 3;
const DAY_AND_MONTH_ORDERS: DateOrder[] = ['dayFirst', 'monthFirst'];

function listDistinctDates(readings: DateReadings[], dateOrder: DateOrder): string[] {
  return [...new Set(readings.map(reading => reading[dateOrder]))].filter(date => date !== null);
}

/** `05/01`, `06/01` and `07/01` are three days of January, and not the first of three months. */
function isSameDayOfSeveralMonths(dates: string[]): boolean {
  const daysOfMonth = new Set(dates.map(date => date.slice(-2)));
  return dates.length >= MIN_SAME_DAY_MONTH_COUNT && daysOfMonth.size === 1;
}

/** `26-12-05` and `26-12-06` are more likely year first than 26 December of two years. */
function isSameDayOfSeveralYears(dates: string[]): boolean {
  return dates.length > 1 && new Set(dates.map(date => date.slice(-5))).size === 1;
}

function listDayAndMonthOrders(readings: DateReadings[]): DateOrder[] {
  const orderDependentReadings = readings.filter(
    reading => reading.dayFirst !== reading.monthFirst,
  );
  const dayFirstOnly = orderDependentReadings.filter(reading => reading.monthFirst === null);
  const monthFirstOnly = orderDependentReadings.filter(reading => reading.dayFirst === null);

  if (dayFirstOnly.length > 0) {
    return monthFirstOnly.length > dayFirstOnly.length ? DAY_AND_MONTH_ORDERS : ['dayFirst'];
  }
  if (monthFirstOnly.length > 0) {
    const dateCount = listDistinctDates(monthFirstOnly, 'monthFirst').length;
    return dateCount >= MIN_MONTH_FIRST_DATE_COUNT ? ['monthFirst'] : DAY_AND_MONTH_ORDERS;
  }
  return orderDependentReadings.length === 0 ||
    isSameDayOfSeveralMonths(listDistinctDates(readings, 'monthFirst'))
    ? ['dayFirst']
    : DAY_AND_MONTH_ORDERS;
}

/** Nearly every date with a two-digit year is valid year first, but few of those are recent. */
function canBeYearFirst(readings: DateReadings[], currentDate: string): boolean {
  const orderDependentReadings = readings.filter(
    ({dayFirst, yearFirst}) => yearFirst !== null && yearFirst !== dayFirst,
  );
  const dates = listDistinctDates(orderDependentReadings, 'yearFirst');
  const [firstDate, lastDate] = [-12, 1].map(count => addCalendarMonths(currentDate, count));
  return (
    (dates.length > 0 && dates.every(date => date >= firstDate && date <= lastDate)) ||
    isSameDayOfSeveralYears(listDistinctDates(orderDependentReadings, 'dayFirst'))
  );
}

/** Returns the orders that a file's dates allow. There is at least one. */
export function listPossibleDateOrders(readings: DateReadings[], currentDate: string): DateOrder[] {
  const dateOrders = listDayAndMonthOrders(readings).concat(
    canBeYearFirst(readings, currentDate) ? ['yearFirst'] : [],
  );
  const latestDate = addCalendarDays(currentDate, MAX_SETTLEMENT_DAY_COUNT);
  const ordersWithoutFutureDates = dateOrders.filter(dateOrder =>
    listDistinctDates(readings, dateOrder).every(date => date <= latestDate),
  );
  return ordersWithoutFutureDates.length > 0 ? ordersWithoutFutureDates : dateOrders;
}
