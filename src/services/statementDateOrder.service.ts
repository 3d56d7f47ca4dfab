import {
  matchStatements,
  type DateOrder,
  type PaymentProvider,
  type StatementAlternative,
  type StatementRow,
} from '@torit/domain';
import type {Orm} from '../database/shopDatabase';
import {listProviderPayments, type ReconciliationScope} from './reconciliation.service';

export interface DateOrderQuery extends ReconciliationScope {
  alternatives: Pick<StatementAlternative, 'dateOrder' | 'rows'>[];
}

async function countPairedRows(
  orm: Orm,
  provider: PaymentProvider,
  rows: StatementRow[],
): Promise<number> {
  let rowCount = 0;
  for (const month of new Set(rows.map(row => row.date.slice(0, 7)))) {
    const payments = await listProviderPayments(orm, {provider, month});
    const groups = matchStatements({provider, month, payments, statements: [rows]});
    rowCount += groups.matched.length + groups.amountDiffers.length;
  }
  return rowCount;
}

/**
 * Returns the only order in which the most rows pair with recorded payments. Without one, returns
 * day first if that puts every row in `month`, or else null.
 */
export async function inferDateOrder(
  orm: Orm,
  {provider, month, alternatives}: DateOrderQuery,
): Promise<DateOrder | null> {
  const pairCounts: number[] = [];
  for (const {rows} of alternatives) {
    pairCounts.push(await countPairedRows(orm, provider, rows));
  }
  const candidates = alternatives.filter(
    (_, index) => pairCounts[index] === Math.max(...pairCounts),
  );
  if (candidates.length === 1) {
    return candidates[0].dateOrder;
  }
  // The owner can upload another month's file, so `month` only confirms the order of Bangladesh.
  const dayFirstRows = candidates.find(({dateOrder}) => dateOrder === 'dayFirst')?.rows ?? [];
  const monthRowCount = dayFirstRows.filter(row => row.date.startsWith(month)).length;
  return alternatives.every(({rows}) => rows.length <= monthRowCount) ? 'dayFirst' : null;
}
