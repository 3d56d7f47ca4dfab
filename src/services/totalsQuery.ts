import type {DateRange} from '@torit/domain';
import {and, between, eq, sql, type SQL} from 'drizzle-orm';
import type {SQLiteColumn} from 'drizzle-orm/sqlite-core';

export interface TotalsFilter extends DateRange {
  /** Null for all branches. */
  branchId: string | null;
}

export function sumColumn(column: SQLiteColumn | SQL): SQL<number> {
  return sql<number>`coalesce(sum(${column}), 0)`;
}

export function matchTotalsFilter(
  {firstDate, lastDate, branchId}: TotalsFilter,
  dateColumn: SQLiteColumn,
  branchColumn: SQLiteColumn,
): SQL | undefined {
  return and(
    between(dateColumn, firstDate, lastDate),
    branchId === null ? undefined : eq(branchColumn, branchId),
  );
}
