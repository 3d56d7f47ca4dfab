import {and, count, desc, eq, inArray} from 'drizzle-orm';
import {saleLines, sales} from '../database/schema';
import type {Orm} from '../database/shopDatabase';

const RECENT_SALE_COUNT = 500;
const BEST_SELLER_COUNT = 40;

/** Returns the products on the most lines of the branch's latest sales, whatever the history's size. */
export async function listBestSellerIds(orm: Orm, branchId: string): Promise<string[]> {
  const recentSaleIds = orm
    .select({id: sales.id})
    .from(sales)
    .where(and(eq(sales.branchId, branchId), eq(sales.voided, false)))
    .orderBy(desc(sales.saleDate), desc(sales.createdAt))
    .limit(RECENT_SALE_COUNT);
  const rows = await orm
    .select({productId: saleLines.productId})
    .from(saleLines)
    .where(inArray(saleLines.saleId, recentSaleIds))
    .groupBy(saleLines.productId)
    .orderBy(desc(count()), saleLines.productId)
    .limit(BEST_SELLER_COUNT);
  return rows.flatMap(row => row.productId ?? []);
}
