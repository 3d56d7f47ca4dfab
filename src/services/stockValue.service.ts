import {sumBy} from '@torit/domain';
import {and, eq, gt, sql} from 'drizzle-orm';
import {bulkStocks, deliveryTotals, products, stockUnits} from '../database/schema';
import type {Orm} from '../database/shopDatabase';
import {sumColumn} from './totalsQuery';

export interface StockValue {
  costMinor: number;
  /** Units and pieces whose cost is unknown, and counted as 0. */
  uncostedPieceCount: number;
}

function sumUnitValues(orm: Orm, branchId: string | null): Promise<StockValue[]> {
  return (
    orm
      .select({
        costMinor: sumColumn(stockUnits.costMinor),
        uncostedPieceCount: sumColumn(sql`${stockUnits.costMinor} = 0`),
      })
      .from(stockUnits)
      // The literal matches the condition of a partial index.
      .where(
        and(
          sql`${stockUnits.status} = 'in_stock'`,
          branchId === null ? undefined : eq(stockUnits.branchId, branchId),
        ),
      )
  );
}

/** `calculatePiecesCost` in SQL, because mapping a row per product is slow without a JIT. */
function sumBulkValues(orm: Orm, branchId: string | null): Promise<StockValue[]> {
  const costMinor = sql`round(coalesce(
    1.0 * ${bulkStocks.qty} * ${deliveryTotals.totalCostMinor} / ${deliveryTotals.pieceCount},
    1.0 * ${bulkStocks.qty} * ${products.costMinor} / iif(${products.sellUnit} = 'pack', ${products.packSize}, 1)
  ))`;
  return orm
    .select({
      costMinor: sumColumn(costMinor),
      uncostedPieceCount: sumColumn(sql`iif(${costMinor} = 0, ${bulkStocks.qty}, 0)`),
    })
    .from(bulkStocks)
    .innerJoin(products, eq(products.id, bulkStocks.productId))
    .leftJoin(deliveryTotals, eq(deliveryTotals.id, bulkStocks.productId))
    .where(
      and(gt(bulkStocks.qty, 0), branchId === null ? undefined : eq(bulkStocks.branchId, branchId)),
    );
}

/** Returns the cost of what is in stock now, in one branch or, if `branchId` is null, in all. */
export async function getStockValue(orm: Orm, branchId: string | null): Promise<StockValue> {
  const values = [...(await sumUnitValues(orm, branchId)), ...(await sumBulkValues(orm, branchId))];
  return {
    costMinor: sumBy(values, value => value.costMinor),
    uncostedPieceCount: sumBy(values, value => value.uncostedPieceCount),
  };
}
