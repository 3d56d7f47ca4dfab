import {OPEN_CLAIM_STATUSES, type ClaimStatus, type UnitStatus} from '@torit/domain';
import {and, count, eq, gt, inArray} from 'drizzle-orm';
import {bulkStocks, products, rmaClaims, stockUnits, tradeIns} from '../database/schema';
import type {Orm} from '../database/shopDatabase';
import {sumColumn} from './totalsQuery';

export interface StockSummary {
  unitCount: number;
  pieceCount: number;
  /** The returned units, which wait to be restocked or written off. */
  returnedUnitCount: number;
}

export interface ClaimStatusCount {
  status: ClaimStatus;
  claimCount: number;
}

export interface TradeInTotals {
  tradeInCount: number;
  paidMinor: number;
}

/** Naming the products lets the index skip the units of other statuses, such as all the sold ones. */
function countUnits(orm: Orm, branchId: string, status: UnitStatus): Promise<number> {
  const productIds = orm
    .select({id: products.id})
    .from(products)
    .where(eq(products.serialized, true));
  return orm.$count(
    stockUnits,
    and(
      inArray(stockUnits.productId, productIds),
      eq(stockUnits.branchId, branchId),
      eq(stockUnits.status, status),
    ),
  );
}

export async function getStockSummary(orm: Orm, branchId: string): Promise<StockSummary> {
  const [{pieceCount}] = await orm
    .select({pieceCount: sumColumn(bulkStocks.qty)})
    .from(bulkStocks)
    .where(and(eq(bulkStocks.branchId, branchId), gt(bulkStocks.qty, 0)));
  return {
    unitCount: await countUnits(orm, branchId, 'in_stock'),
    pieceCount,
    returnedUnitCount: await countUnits(orm, branchId, 'returned'),
  };
}

/** Returns the open statuses that have a claim, in workflow order. */
export async function countOpenClaimsByStatus(
  orm: Orm,
  branchId: string,
): Promise<ClaimStatusCount[]> {
  const rows = await orm
    .select({status: rmaClaims.status, claimCount: count()})
    .from(rmaClaims)
    .where(and(eq(rmaClaims.branchId, branchId), inArray(rmaClaims.status, OPEN_CLAIM_STATUSES)))
    .groupBy(rmaClaims.status);
  return OPEN_CLAIM_STATUSES.flatMap(status => rows.filter(row => row.status === status));
}

export async function getTradeInTotals(
  orm: Orm,
  branchId: string,
  date: string,
): Promise<TradeInTotals> {
  const [totals] = await orm
    .select({tradeInCount: count(), paidMinor: sumColumn(tradeIns.priceMinor)})
    .from(tradeIns)
    .where(and(eq(tradeIns.tradeInDate, date), eq(tradeIns.branchId, branchId)));
  return totals;
}
