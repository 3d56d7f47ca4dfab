import {
  listInstalmentPayments,
  normalizeSearchText,
  sumEmiCollections,
  type Payment,
  type Sale,
  type StockUnit,
  type SaleRecord,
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
  instalmentPayments: Payment[];
  /** Null unless the sale has an EMI plan. */
  emiCollectedMinor: number | null;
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

export async function getSaleDetail(orm: Orm, saleId: string): Promise<SaleDetail> {
  const store = createSqliteTenantStore(orm);
  const record = await getSaleRecord(orm, saleId);
  const {emiPlan} = record;
  return {
    ...record,
    heldUnits: await store.findRows('stockUnits', 'currentSaleId', saleId),
    instalmentPayments: emiPlan ? await listInstalmentPayments(store, emiPlan.id) : [],
    emiCollectedMinor: emiPlan && (await sumEmiCollections(store, emiPlan)),
  };
}
