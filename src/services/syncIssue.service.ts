import {eq, lt} from 'drizzle-orm';
import {bulkStocks, flaggedOperations, rejectedOperations, sales} from '../database/schema';
import type {Orm} from '../database/shopDatabase';

export interface SyncIssueCounts {
  /** All issues, rejected operations included. */
  issueCount: number;
  rejectedOperationCount: number;
}

export async function countSyncIssues(orm: Orm): Promise<SyncIssueCounts> {
  const rejectedOperationCount = await orm.$count(rejectedOperations);
  const conflictCount = await orm.$count(sales, eq(sales.syncState, 'conflict'));
  const flagCount = await orm.$count(flaggedOperations, eq(flaggedOperations.isReviewed, false));
  const negativeStockCount = await orm.$count(bulkStocks, lt(bulkStocks.qty, 0));
  return {
    issueCount: rejectedOperationCount + conflictCount + flagCount + negativeStockCount,
    rejectedOperationCount,
  };
}
