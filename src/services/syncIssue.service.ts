import type {BulkStock, FlaggedOperation, Product} from '@torit/domain';
import {and, desc, eq, like, sql} from 'drizzle-orm';
import {bulkStocks, flaggedOperations, rejectedOperations, sales} from '../database/schema';
import type {Orm} from '../database/shopDatabase';
import {createSqliteTenantStore} from '../database/sqliteTenantStore';
import {describeFlag, type FlagReview} from './flaggedOperation.service';
import type {PageRange} from './pagination';
import {describeRejection, type Rejection} from './rejectedOperation.service';
import {describeSaleConflict, type SaleConflict} from './saleConflict.service';
import {listSaleSummaries, type SaleSummary} from './saleHistory.service';

const IS_SALE_IN_CONFLICT = eq(sales.syncState, 'conflict');
const IS_FLAG_UNREVIEWED = eq(flaggedOperations.isReviewed, false);
// The literal matches the condition of a partial index.
const IS_STOCK_NEGATIVE = sql`${bulkStocks.qty} < 0`;

export interface SyncIssueCounts {
  /** All issues, rejected operations included. */
  issueCount: number;
  rejectedOperationCount: number;
  /** The conflicting sales that this device made. */
  deviceConflictCount: number;
}

export interface NegativeStock {
  stock: BulkStock;
  product: Product | null;
  branchName: string | null;
}

export type SyncIssue = {id: string} & (
  | ({issueType: 'conflict'} & SaleConflict)
  | ({issueType: 'rejection'} & Rejection)
  | ({issueType: 'flag'} & FlagReview)
  | ({issueType: 'negativeStock'} & NegativeStock)
);

/** The row from which an issue is described. */
type IssueSource =
  | {issueType: 'conflict'; row: SaleSummary}
  | {issueType: 'rejection'; row: Rejection['operation']}
  | {issueType: 'flag'; row: FlaggedOperation}
  | {issueType: 'negativeStock'; row: BulkStock};

/** A provisional number ends with `-P<deviceNumber>-<deviceSeq>`. */
function countDeviceConflicts(orm: Orm, deviceNumber: number): Promise<number> {
  const isFromDevice = like(sales.provisionalNo, `%-P${deviceNumber}-%`);
  return orm.$count(sales, and(IS_SALE_IN_CONFLICT, isFromDevice));
}

export async function countSyncIssues(orm: Orm, deviceNumber: number): Promise<SyncIssueCounts> {
  const rejectedOperationCount = await orm.$count(rejectedOperations);
  const conflictCount = await orm.$count(sales, IS_SALE_IN_CONFLICT);
  const flagCount = await orm.$count(flaggedOperations, IS_FLAG_UNREVIEWED);
  const negativeStockCount = await orm.$count(bulkStocks, IS_STOCK_NEGATIVE);
  return {
    issueCount: rejectedOperationCount + conflictCount + flagCount + negativeStockCount,
    rejectedOperationCount,
    deviceConflictCount: await countDeviceConflicts(orm, deviceNumber),
  };
}

async function describeNegativeStock(orm: Orm, stock: BulkStock): Promise<NegativeStock> {
  const store = createSqliteTenantStore(orm);
  const product = await store.getRow('products', stock.productId);
  const branch = await store.getRow('branches', stock.branchId);
  return {stock, product, branchName: branch?.name ?? null};
}

async function describeIssue(orm: Orm, {issueType, row}: IssueSource): Promise<SyncIssue> {
  switch (issueType) {
    case 'conflict':
      return {issueType, id: row.id, ...(await describeSaleConflict(orm, row))};
    case 'rejection':
      return {issueType, id: row.id, ...(await describeRejection(orm, row))};
    case 'flag':
      return {issueType, id: row.id, ...(await describeFlag(orm, row))};
    case 'negativeStock':
      return {issueType, id: row.id, ...(await describeNegativeStock(orm, row))};
  }
}

/** Lists the issues by type, most urgent first. Related rows are read only for `pageRange`. */
export async function listSyncIssues(orm: Orm, pageRange: PageRange): Promise<SyncIssue[]> {
  const conflictingSales = await listSaleSummaries(orm, IS_SALE_IN_CONFLICT);
  const operations = await orm
    .select()
    .from(rejectedOperations)
    .orderBy(rejectedOperations.queueIndex);
  const flags = await orm
    .select()
    .from(flaggedOperations)
    .where(IS_FLAG_UNREVIEWED)
    .orderBy(desc(flaggedOperations.createdAt), flaggedOperations.id);
  const stocks = await orm
    .select()
    .from(bulkStocks)
    .where(IS_STOCK_NEGATIVE)
    .orderBy(bulkStocks.qty, bulkStocks.id);

  const sources: IssueSource[] = [
    ...conflictingSales.map(row => ({issueType: 'conflict' as const, row})),
    ...operations.map(row => ({issueType: 'rejection' as const, row})),
    ...flags.map(row => ({issueType: 'flag' as const, row})),
    ...stocks.map(row => ({issueType: 'negativeStock' as const, row})),
  ];
  const {offset, limit} = pageRange;
  return Promise.all(
    sources.slice(offset, offset + limit).map(source => describeIssue(orm, source)),
  );
}
