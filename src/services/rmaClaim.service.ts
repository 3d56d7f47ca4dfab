import {
  assignNameByScript,
  normalizeSearchText,
  normalizeSerial,
  OPEN_CLAIM_STATUSES,
  requireRow,
  type ClaimStatus,
  type Product,
  type RmaClaim,
  type Row,
  type Sale,
  type SaleLine,
  type StockUnit,
  type TableName,
} from '@torit/domain';
import {and, desc, eq, inArray, or, sql, type SQL} from 'drizzle-orm';
import {alias} from 'drizzle-orm/sqlite-core';
import {products, rmaClaims, saleLines, sales, stockUnits} from '../database/schema';
import type {Orm} from '../database/shopDatabase';
import {createSqliteTenantStore} from '../database/sqliteTenantStore';
import type {PageRange} from './pagination';
import {matchSerialSubstring} from './stockUnit.service';
import {matchPhoneSubstring, matchSearchTerm} from './textSearch';

/** The tables that a `ClaimSummary` or a `ClaimRecord` is read from. */
export const CLAIM_TABLE_NAMES: TableName[] = [
  'rmaClaims',
  'stockUnits',
  'products',
  'saleLines',
  'sales',
];

export type ClaimStatusFilter = 'open' | 'all' | ClaimStatus;

export interface ClaimFilter {
  branchId: string;
  statusFilter: ClaimStatusFilter;
  /** Part of a serial, a name or the customer's phone. A search covers every branch. */
  searchText: string;
}

/** A related row is null until the pull delivers it. */
export interface ClaimSummary {
  claim: RmaClaim;
  unit: StockUnit | null;
  product: Product | null;
  line: SaleLine | null;
  sale: Sale | null;
}

export interface ClaimRecord extends ClaimSummary {
  replacementUnit: StockUnit | null;
  chargeSales: Sale[];
}

export type ClaimedItem = Pick<
  SaleLine,
  'nameBn' | 'nameEn' | 'brand' | 'variant' | 'serial' | 'secondarySerial'
>;

const replacementUnits = alias(stockUnits, 'replacement_units');
const IS_OPEN_CONDITION = inArray(rmaClaims.status, OPEN_CLAIM_STATUSES);
const NEWEST_FIRST = [desc(rmaClaims.createdAt), rmaClaims.id];

function matchStatus(statusFilter: ClaimStatusFilter): SQL | undefined {
  if (statusFilter === 'all') {
    return undefined;
  }
  return statusFilter === 'open' ? IS_OPEN_CONDITION : eq(rmaClaims.status, statusFilter);
}

function matchSearchText(searchText: string): SQL | undefined {
  const nameColumns = [
    products.nameEn,
    products.nameBn,
    saleLines.nameEn,
    saleLines.nameBn,
    rmaClaims.deviceName,
    rmaClaims.customerName,
    sales.customerName,
  ];
  return or(
    matchSerialSubstring(searchText),
    matchSerialSubstring(searchText, replacementUnits),
    sql`instr(${rmaClaims.deviceSerial}, ${normalizeSerial(searchText)})`,
    matchPhoneSubstring(rmaClaims.customerPhone, searchText),
    matchPhoneSubstring(sales.customerPhone, searchText),
    ...nameColumns.map(column => matchSearchTerm(column, normalizeSearchText(searchText))),
  );
}

/** Returns the claims that meet `condition`, newest first. */
function listClaimSummaries(
  orm: Orm,
  condition: SQL | undefined,
  pageRange?: PageRange,
): Promise<ClaimSummary[]> {
  const query = orm
    .select({claim: rmaClaims, unit: stockUnits, product: products, line: saleLines, sale: sales})
    .from(rmaClaims)
    .leftJoin(stockUnits, eq(stockUnits.id, rmaClaims.stockUnitId))
    .leftJoin(replacementUnits, eq(replacementUnits.id, rmaClaims.replacementUnitId))
    .leftJoin(saleLines, eq(saleLines.id, rmaClaims.saleLineId))
    .leftJoin(
      products,
      eq(products.id, sql`coalesce(${stockUnits.productId}, ${saleLines.productId})`),
    )
    .leftJoin(sales, eq(sales.id, rmaClaims.saleId))
    .where(condition)
    .orderBy(...NEWEST_FIRST);
  return pageRange ? query.limit(pageRange.limit).offset(pageRange.offset) : query;
}

export function listClaims(
  orm: Orm,
  {branchId, statusFilter, searchText}: ClaimFilter,
  pageRange: PageRange,
): Promise<ClaimSummary[]> {
  const hasStatus = matchStatus(statusFilter);
  if (searchText.trim() !== '') {
    return listClaimSummaries(orm, and(matchSearchText(searchText), hasStatus), pageRange);
  }
  // Selecting the page first avoids joining the related rows of every claim before the sort.
  const pageClaimIds = orm
    .select({id: rmaClaims.id})
    .from(rmaClaims)
    .where(and(eq(rmaClaims.branchId, branchId), hasStatus))
    .orderBy(...NEWEST_FIRST)
    .limit(pageRange.limit)
    .offset(pageRange.offset);
  return listClaimSummaries(orm, inArray(rmaClaims.id, pageClaimIds));
}

/** Returns the branch's claims, open or closed, whose charge has not been sold. */
export async function listUnpaidRepairs(orm: Orm, branchId: string): Promise<ClaimSummary[]> {
  // SQLite uses the partial index rma_claims_unpaid only if these values are literals.
  const isUnpaid = sql`${rmaClaims.chargeMinor} > 0 and ${rmaClaims.chargeSaleIds} = '[]'`;
  const condition = and(eq(rmaClaims.branchId, branchId), isUnpaid);
  // Sell asks after every sale. There is usually none, and the joined query is slow to build.
  const [firstClaim] = await orm
    .select({id: rmaClaims.id})
    .from(rmaClaims)
    .where(condition)
    .limit(1);
  return firstClaim ? listClaimSummaries(orm, condition) : [];
}

export async function getClaimRecord(orm: Orm, claimId: string): Promise<ClaimRecord> {
  const store = createSqliteTenantStore(orm);
  const findRow = async <Name extends TableName>(
    tableName: Name,
    rowId: string | null | undefined,
  ): Promise<Row<Name> | null> => (rowId ? store.getRow(tableName, rowId) : null);
  const claim = await requireRow(store, 'rmaClaims', claimId);
  const unit = await findRow('stockUnits', claim.stockUnitId);
  const line = await findRow('saleLines', claim.saleLineId);
  return {
    claim,
    unit,
    line,
    product: await findRow('products', (unit ?? line)?.productId),
    sale: await findRow('sales', claim.saleId),
    replacementUnit: await findRow('stockUnits', claim.replacementUnitId),
    chargeSales: await store.getRows('sales', claim.chargeSaleIds),
  };
}

/** The names are empty until the pull delivers the unit's product or the line. */
export function getClaimedItem({claim, unit, product, line}: ClaimSummary): ClaimedItem {
  const model = line ?? product;
  const {nameBn, nameEn} = model ?? assignNameByScript(claim.deviceName ?? '');
  return {
    nameBn,
    nameEn,
    brand: model?.brand ?? null,
    variant: model?.variant ?? null,
    serial: (unit ?? line)?.serial ?? claim.deviceSerial,
    secondarySerial: unit?.secondarySerial ?? null,
  };
}

/** Returns the line or unit that carries the sale's warranty, if the customer still has one. */
export function findWarrantySource({
  claim,
  unit,
  replacementUnit,
  line,
}: ClaimRecord): SaleLine | StockUnit | null {
  // A unit that has since come back to the shop may carry the warranty of another sale.
  return line ?? [unit, replacementUnit].find(item => item?.currentSaleId === claim.saleId) ?? null;
}

export function countOpenClaims(orm: Orm, branchId: string): Promise<number> {
  return orm.$count(rmaClaims, and(eq(rmaClaims.branchId, branchId), IS_OPEN_CONDITION));
}
