import {
  listOpenClaims,
  listSaleLedger,
  normalizeSearchText,
  selectSalePayments,
  type LedgerMethod,
  type Payment,
  type RmaClaim,
  type Sale,
  type SaleLine,
  type SaleRecord,
  type StockUnit,
} from '@torit/domain';
import {and, desc, eq, inArray, type SQL} from 'drizzle-orm';
import {payments, saleLines, sales} from '../database/schema';
import type {Orm} from '../database/shopDatabase';
import {createSqliteTenantStore} from '../database/sqliteTenantStore';
import type {PageRange} from './pagination';
import {getSaleRecord} from './saleRecord.service';
import {buildSaleSearchCondition, matchSaleDate, SALE_ROWID} from './saleSearch.service';

export interface SaleSummary extends Sale {
  lines: Pick<SaleLine, 'nameBn' | 'nameEn' | 'qty' | 'returnedQty'>[];
  paymentMethods: LedgerMethod[];
}

export interface SaleDetail extends SaleRecord {
  /** The units that the customer holds now, warranty replacements included. */
  heldUnits: StockUnit[];
  openClaims: RmaClaim[];
  /** `payments` with the corrections, collections, refunds and reversals that followed. */
  ledger: Payment[];
}

export interface SaleFilter {
  /** Null lists every branch, as does a search. */
  branchId: string | null;
  searchText?: string;
  /** A Dhaka date. */
  date?: string;
}

/** Returns the sales that meet `condition`, newest first. */
export async function listSaleSummaries(
  orm: Orm,
  condition: SQL | undefined,
  pageRange?: PageRange,
): Promise<SaleSummary[]> {
  const query = orm
    .select()
    .from(sales)
    .where(condition)
    .orderBy(desc(sales.saleDate), desc(sales.createdAt), desc(SALE_ROWID));
  const saleRows = await (pageRange
    ? query.limit(pageRange.limit).offset(pageRange.offset)
    : query);
  const saleIds = saleRows.map(sale => sale.id);
  const {saleId, nameBn, nameEn, qty, returnedQty} = saleLines;
  const lineRows = await orm
    .select({saleId, nameBn, nameEn, qty, returnedQty})
    .from(saleLines)
    .where(inArray(saleId, saleIds))
    .orderBy(saleLines.lineIndex);
  const paymentRows = selectSalePayments(
    await orm.select().from(payments).where(inArray(payments.saleId, saleIds)),
  );
  return saleRows.map(sale => {
    const methods = paymentRows.filter(row => row.saleId === sale.id).map(row => row.method);
    return {
      ...sale,
      lines: lineRows.filter(row => row.saleId === sale.id),
      paymentMethods: [...new Set(methods)],
    };
  });
}

export async function listSales(
  orm: Orm,
  {branchId, searchText = '', date}: SaleFilter,
  pageRange: PageRange,
): Promise<SaleSummary[]> {
  const normalizedText = normalizeSearchText(searchText);
  const branchCondition = branchId === null ? undefined : eq(sales.branchId, branchId);
  const rowCount = pageRange.offset + pageRange.limit;
  const condition = normalizedText
    ? await buildSaleSearchCondition(orm, {searchText: normalizedText, date, rowCount})
    : branchCondition;
  return listSaleSummaries(orm, and(condition, matchSaleDate(date)), pageRange);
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
    openClaims: await listOpenClaims(store, saleId),
    ledger: await listSaleLedger(store, saleId),
  };
}
