import {
  CLOSED_CLAIM_STATUSES,
  requireRow,
  type ClaimStatus,
  type Product,
  type RmaClaim,
  type Sale,
  type StockUnit,
} from '@torit/domain';
import {and, desc, eq, notInArray, type SQL} from 'drizzle-orm';
import {products, rmaClaims, stockUnits} from '../database/schema';
import type {Orm} from '../database/shopDatabase';
import {createSqliteTenantStore} from '../database/sqliteTenantStore';
import type {PageRange} from './pagination';
import {identifyUnits, matchSerialSubstring} from './stockUnit.service';

export type ClaimStatusFilter = 'open' | 'all' | ClaimStatus;

export interface ClaimFilter {
  branchId: string;
  statusFilter: ClaimStatusFilter;
  /** Any part of either serial. A search covers every branch. */
  searchText: string;
}

/** A related row is null until the pull delivers it. */
export interface ClaimSummary {
  claim: RmaClaim;
  unit: StockUnit | null;
  product: Product | null;
}

export interface ClaimRecord extends ClaimSummary {
  sale: Sale | null;
  replacementUnit: StockUnit | null;
}

/** A unit that matches the serial entered at intake. */
export interface ClaimCandidate {
  unit: StockUnit;
  product: Product | null;
  sale: Sale | null;
  openClaimId: string | null;
}

const IS_OPEN_CONDITION = notInArray(rmaClaims.status, CLOSED_CLAIM_STATUSES);

function matchStatus(statusFilter: ClaimStatusFilter): SQL | undefined {
  if (statusFilter === 'all') {
    return undefined;
  }
  return statusFilter === 'open' ? IS_OPEN_CONDITION : eq(rmaClaims.status, statusFilter);
}

/** Returns a page of claims, newest first. */
export function listClaims(
  orm: Orm,
  {branchId, statusFilter, searchText}: ClaimFilter,
  {offset, limit}: PageRange,
): Promise<ClaimSummary[]> {
  const scope =
    searchText.trim() === '' ? eq(rmaClaims.branchId, branchId) : matchSerialSubstring(searchText);
  return orm
    .select({claim: rmaClaims, unit: stockUnits, product: products})
    .from(rmaClaims)
    .leftJoin(stockUnits, eq(stockUnits.id, rmaClaims.stockUnitId))
    .leftJoin(products, eq(products.id, stockUnits.productId))
    .where(and(scope, matchStatus(statusFilter)))
    .orderBy(desc(rmaClaims.createdAt), rmaClaims.id)
    .limit(limit)
    .offset(offset);
}

export async function getClaimRecord(orm: Orm, claimId: string): Promise<ClaimRecord> {
  const store = createSqliteTenantStore(orm);
  const claim = await requireRow(store, 'rmaClaims', claimId);
  const unit = await store.getRow('stockUnits', claim.stockUnitId);
  return {
    claim,
    unit,
    product: unit && (await store.getRow('products', unit.productId)),
    sale: await store.getRow('sales', claim.saleId),
    replacementUnit: claim.replacementUnitId
      ? await store.getRow('stockUnits', claim.replacementUnitId)
      : null,
  };
}

async function loadClaimCandidate(orm: Orm, unit: StockUnit): Promise<ClaimCandidate> {
  const store = createSqliteTenantStore(orm);
  const openClaims = await orm
    .select({id: rmaClaims.id})
    .from(rmaClaims)
    .where(and(eq(rmaClaims.stockUnitId, unit.id), IS_OPEN_CONDITION))
    .orderBy(desc(rmaClaims.createdAt));
  return {
    unit,
    product: await store.getRow('products', unit.productId),
    sale: unit.currentSaleId ? await store.getRow('sales', unit.currentSaleId) : null,
    openClaimId: openClaims.at(0)?.id ?? null,
  };
}

export async function findClaimCandidates(orm: Orm, serialText: string): Promise<ClaimCandidate[]> {
  const units = await identifyUnits(orm, serialText);
  return Promise.all(units.map(unit => loadClaimCandidate(orm, unit)));
}

export function countOpenClaims(orm: Orm, branchId: string): Promise<number> {
  return orm.$count(rmaClaims, and(eq(rmaClaims.branchId, branchId), IS_OPEN_CONDITION));
}
