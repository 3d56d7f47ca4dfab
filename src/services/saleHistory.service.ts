import {
  listSaleLedger,
  normalizeSearchText,
  type Payment,
  type Sale,
  type SaleRecord,
  type StockUnit,
} from '@torit/domain';
import {desc, eq, exists, getTableColumns, type SQL} from 'drizzle-orm';
import {creditNotes, sales} from '../database/schema';
import type {Orm} from '../database/shopDatabase';
import {createSqliteTenantStore} from '../database/sqliteTenantStore';
import type {PageRange} from './pagination';
import {getSaleRecord} from './saleRecord.service';
import {buildSaleSearchCondition, SALE_ROWID} from './saleSearch.service';

export interface SaleSummary extends Sale {
  hasReturn: boolean;
}

export interface SaleDetail extends SaleRecord {
  /** The units that the customer holds now, warranty replacements included. */
  heldUnits: StockUnit[];
  /** `payments` with the collections, refunds and reversals that followed. */
  ledger: Payment[];
}

/** Returns the sales that meet `condition`, newest first. */
export function listSaleSummaries(
  orm: Orm,
  condition: SQL | undefined,
  pageRange?: PageRange,
): Promise<SaleSummary[]> {
  const saleCreditNotes = orm.select().from(creditNotes).where(eq(creditNotes.saleId, sales.id));
  const query = orm
    .select({...getTableColumns(sales), hasReturn: exists(saleCreditNotes).mapWith(Boolean)})
    .from(sales)
    .where(condition)
    .orderBy(desc(sales.saleDate), desc(sales.createdAt), desc(SALE_ROWID));
  return pageRange ? query.limit(pageRange.limit).offset(pageRange.offset) : query;
}

/** Lists the sales of `branchId` or, unless `searchText` is blank, its matches in every branch. */
export async function listSales(
  orm: Orm,
  {branchId, searchText = ''}: {branchId: string; searchText?: string},
  pageRange: PageRange,
): Promise<SaleSummary[]> {
  const normalizedText = normalizeSearchText(searchText);
  const condition = normalizedText
    ? await buildSaleSearchCondition(orm, normalizedText, pageRange.offset + pageRange.limit)
    : eq(sales.branchId, branchId);
  return listSaleSummaries(orm, condition, pageRange);
}

export function listCustomerSales(
  orm: Orm,
  customerId: string,
  pageRange: PageRange,
): Promise<SaleSummary[]> {
  return listSaleSummaries(orm, eq(sales.customerId, customerId), pageRange);
}

export async function getSaleDetail(orm: Orm, saleId: string): Promise<SaleDetail> {
  const store = createSqliteTenantStore(orm);
  const record = await getSaleRecord(orm, saleId);
  return {
    ...record,
    heldUnits: await store.findRows('stockUnits', 'currentSaleId', saleId),
    ledger: await listSaleLedger(store, saleId),
  };
}
