import type {StatementRow, StatementSummary} from '../api/statements';
import {sumBy} from '../money/arithmetic';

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
