import type {DateOrder, DateReadings} from './statementDates';

/** A single date that is valid only month first could be a typing error. */
const MIN_MONTH_FIRST_DATE_COUNT = 2;
const MIN_SAME_DAY_MONTH_COUNT = 3;

function listDayFirstDates(readings: DateReadings[]): string[] {
  return [...new Set(readings.map(reading => reading.dayFirst))].filter(date => date !== null);
}

/** `01/05`, `01/06` and `01/07` are more likely three days than the first of three months. */
function isSameDayOfSeveralMonths(readings: DateReadings[]): boolean {
  const dates = listDayFirstDates(readings);
  const daysOfMonth = new Set(dates.map(date => date.slice(-2)));
  return dates.length >= MIN_SAME_DAY_MONTH_COUNT && daysOfMonth.size === 1;
}

/** `26-12-05` and `26-12-06` are more likely year first than 26 December of two years. */
function isSameDayOfSeveralYears(readings: DateReadings[]): boolean {
  const dates = listDayFirstDates(readings);
  return dates.length > 1 && new Set(dates.map(date => date.slice(-5))).size === 1;
}

/** Returns the order of a file's dates, or the reading that makes the order ambiguous. */
export function detectDateOrder(readings: DateReadings[]): DateOrder | DateReadings {
  const orderDependentReadings = readings.filter(
    reading => reading.dayFirst !== reading.monthFirst,
  );
  const dayFirstOnly = orderDependentReadings.filter(reading => reading.monthFirst === null);
  const monthFirstOnly = orderDependentReadings.filter(reading => reading.dayFirst === null);

  if (isSameDayOfSeveralYears(orderDependentReadings)) {
    return orderDependentReadings[0];
  }
  if (dayFirstOnly.length > 0) {
    return monthFirstOnly.length > dayFirstOnly.length ? monthFirstOnly[0] : 'dayFirst';
  }
  if (monthFirstOnly.length > 0) {
    const dateCount = new Set(monthFirstOnly.map(reading => reading.monthFirst)).size;
    return dateCount >= MIN_MONTH_FIRST_DATE_COUNT ? 'monthFirst' : monthFirstOnly[0];
  }
  return orderDependentReadings.length > 0 && isSameDayOfSeveralMonths(readings)
    ? orderDependentReadings[0]
    : 'dayFirst';
}
