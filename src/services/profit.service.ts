import {sumBy, type Product} from '@torit/domain';
import {and, eq, sql} from 'drizzle-orm';
import {creditNoteLines, creditNotes, saleLines, sales} from '../database/schema';
import type {Orm} from '../database/shopDatabase';
import {createSqliteTenantStore} from '../database/sqliteTenantStore';
import {matchTotalsFilter, sumColumn, type TotalsFilter} from './totalsQuery';

const BEST_PRODUCT_COUNT = 10;

/** Sales less returns. */
interface ProductTotals {
  /** Null for one-off lines. */
  productId: string | null;
  pieceCount: number;
  /** After discounts, without VAT. */
  revenueMinor: number;
  costMinor: number;
  /** Sold or returned lines whose cost is unknown, and counted as 0. */
  uncostedLineCount: number;
}

export interface BestProduct extends ProductTotals {
  product: Product;
  profitMinor: number;
}

export interface ProfitReport extends Omit<ProductTotals, 'productId' | 'pieceCount'> {
  profitMinor: number;
  /** The products with the highest revenue, in that order. */
  bestProducts: BestProduct[];
}

function sumSoldLines(orm: Orm, filter: TotalsFilter): Promise<ProductTotals[]> {
  return orm
    .select({
      productId: saleLines.productId,
      pieceCount: sumColumn(sql`${saleLines.qty} * ${saleLines.piecesPerUnit}`),
      revenueMinor: sumColumn(sql`${saleLines.totalMinor} - ${saleLines.vatMinor}`),
      costMinor: sumColumn(saleLines.costMinor),
      uncostedLineCount: sumColumn(sql`${saleLines.costMinor} is null`),
    })
    .from(sales)
    .innerJoin(saleLines, eq(saleLines.saleId, sales.id))
    .where(and(matchTotalsFilter(filter, sales.saleDate, sales.branchId), eq(sales.voided, false)))
    .groupBy(saleLines.productId);
}

/** Returns negative amounts, dated by the credit note and at the cost of the original sale. */
function sumReturnedLines(orm: Orm, filter: TotalsFilter): Promise<ProductTotals[]> {
  return orm
    .select({
      productId: saleLines.productId,
      pieceCount: sumColumn(sql`-${creditNoteLines.qty} * ${saleLines.piecesPerUnit}`),
      revenueMinor: sumColumn(sql`${creditNoteLines.vatMinor} - ${creditNoteLines.totalMinor}`),
      costMinor: sumColumn(
        sql`-round(1.0 * ${saleLines.costMinor} * ${creditNoteLines.qty} / ${saleLines.qty})`,
      ),
      uncostedLineCount: sumColumn(sql`${saleLines.costMinor} is null`),
    })
    .from(creditNotes)
    .innerJoin(creditNoteLines, eq(creditNoteLines.creditNoteId, creditNotes.id))
    .innerJoin(saleLines, eq(saleLines.id, creditNoteLines.saleLineId))
    .where(matchTotalsFilter(filter, creditNotes.issueDate, creditNotes.branchId))
    .groupBy(saleLines.productId);
}

function sumTotals(
  rows: ProductTotals[],
): Omit<ProductTotals, 'productId'> & {profitMinor: number} {
  return {
    pieceCount: sumBy(rows, row => row.pieceCount),
    revenueMinor: sumBy(rows, row => row.revenueMinor),
    costMinor: sumBy(rows, row => row.costMinor),
    profitMinor: sumBy(rows, row => row.revenueMinor - row.costMinor),
    uncostedLineCount: sumBy(rows, row => row.uncostedLineCount),
  };
}

async function listBestProducts(orm: Orm, rows: ProductTotals[]): Promise<BestProduct[]> {
  const rowsByProductId = new Map<string, ProductTotals[]>();
  for (const row of rows) {
    if (row.productId !== null) {
      rowsByProductId.set(row.productId, [...(rowsByProductId.get(row.productId) ?? []), row]);
    }
  }
  const bestTotals = [...rowsByProductId]
    .map(([productId, productRows]) => ({productId, ...sumTotals(productRows)}))
    .filter(totals => totals.revenueMinor > 0)
    .sort((left, right) => right.revenueMinor - left.revenueMinor)
    .slice(0, BEST_PRODUCT_COUNT);
  const products = await createSqliteTenantStore(orm).getRows(
    'products',
    bestTotals.map(totals => totals.productId),
  );
  return bestTotals.flatMap(totals => {
    const product = products.find(({id}) => id === totals.productId);
    return product ? {...totals, product} : [];
  });
}

export async function getProfitReport(orm: Orm, filter: TotalsFilter): Promise<ProfitReport> {
  const rows = [...(await sumSoldLines(orm, filter)), ...(await sumReturnedLines(orm, filter))];
  return {...sumTotals(rows), bestProducts: await listBestProducts(orm, rows)};
}
