import type {StockTransfer} from '@torit/domain';
import {desc, eq, or} from 'drizzle-orm';
import {stockTransfers} from '../database/schema';
import type {Orm} from '../database/shopDatabase';
import type {PageRange} from './pagination';

/** Returns one page of the transfers from or to a branch, newest first. */
export function listStockTransfers(
  orm: Orm,
  branchId: string,
  {offset, limit}: PageRange,
): Promise<StockTransfer[]> {
  return orm
    .select()
    .from(stockTransfers)
    .where(
      or(eq(stockTransfers.sourceBranchId, branchId), eq(stockTransfers.targetBranchId, branchId)),
    )
    .orderBy(desc(stockTransfers.createdAt), desc(stockTransfers.id))
    .limit(limit)
    .offset(offset);
}
