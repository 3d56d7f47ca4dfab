import type {StatementRow, StatementSummary} from '../api/statements';
import {addCalendarDays, getMonthRange} from '../dates/calendarDates';
import {sumBy} from '../money/arithmetic';
import {MAX_SETTLEMENT_DAY_COUNT} from './paymentPairing';

/** `rows` must not be empty. */
export function summarizeStatementRows(
  rows: StatementRow[],
): Pick<StatementSummary, 'firstDate' | 'lastDate' | 'rowCount' | 'totalMinor'> {
  const dates = [...new Set(rows.map(row => row.date))].sort();
  return {
    firstDate: dates[0],
    lastDate: dates[dates.length - 1],
    rowCount: rows.length,
    totalMinor: sumBy(rows, row => row.amountMinor),
  };
}

/**
 * Returns whether `rows` are a statement for `month`. The statement of a neighbouring month is not
 * one, although late settlements can extend it a few days into `month`.
 */
export function isStatementForMonth(rows: StatementRow[], month: string): boolean {
  const dates = rows.map(row => row.date).sort();
  const medianDate = dates[Math.floor((dates.length - 1) / 2)];
  const {firstDate, lastDate} = getMonthRange(month);
  return (
    medianDate.startsWith(month) ||
    (dates[0] <= addCalendarDays(lastDate, -MAX_SETTLEMENT_DAY_COUNT) &&
      dates[dates.length - 1] >= addCalendarDays(firstDate, MAX_SETTLEMENT_DAY_COUNT))
  );
}
