import type {Product} from '@torit/domain';
import {and, desc, eq, sql, type SQL} from 'drizzle-orm';
import {creditNoteLines, creditNotes, saleLines, sales} from '../database/schema';
import type {Orm} from '../database/shopDatabase';
import {createSqliteTenantStore} from '../database/sqliteTenantStore';
import {matchTotalsFilter, sumColumn, type TotalsFilter} from './totalsQuery';

const BEST_PRODUCT_COUNT = 10;

/** Sales less returns. */
interface ProfitTotals {
  /** After discounts, without VAT. */
  revenueMinor: number;
  costMinor: number;
  profitMinor: number;
  /** Sold or returned lines whose cost is unknown, and counted as 0. */
  uncostedLineCount: number;
}

export interface BestProduct extends ProfitTotals {
  product: Product;
  pieceCount: number;
}

export interface ProfitReport extends ProfitTotals {
  /** The products with the highest revenue, in that order. */
  bestProducts: BestProduct[];
}

const TOTALS_COLUMNS = {
  revenueMinor: sumColumn(sql`revenue_minor`),
  costMinor: sumColumn(sql`cost_minor`),
  profitMinor: sumColumn(sql`revenue_minor - coalesce(cost_minor, 0)`),
  uncostedLineCount: sumColumn(sql`cost_minor is null`),
};

/** A returned line is negative, has the date of its credit note and keeps the cost of its sale. */
function selectSoldAndReturnedLines(filter: TotalsFilter): SQL {
  return sql`(
    select
      ${saleLines.productId} as product_id,
      ${saleLines.qty} * ${saleLines.piecesPerUnit} as piece_count,
      ${saleLines.totalMinor} - ${saleLines.vatMinor} as revenue_minor,
      ${saleLines.costMinor} as cost_minor
    from ${sales} join ${saleLines} on ${saleLines.saleId} = ${sales.id}
    where ${and(matchTotalsFilter(filter, sales.saleDate, sales.branchId), eq(sales.voided, false))}
    union all
    select
      ${saleLines.productId},
      -${creditNoteLines.qty} * ${saleLines.piecesPerUnit},
      ${creditNoteLines.vatMinor} - ${creditNoteLines.totalMinor},
      -round(1.0 * ${saleLines.costMinor} * ${creditNoteLines.qty} / ${saleLines.qty})
    from ${creditNotes}
      join ${creditNoteLines} on ${creditNoteLines.creditNoteId} = ${creditNotes.id}
      join ${saleLines} on ${saleLines.id} = ${creditNoteLines.saleLineId}
    where ${matchTotalsFilter(filter, creditNotes.issueDate, creditNotes.branchId)}
  )`;
}

async function listBestProducts(orm: Orm, filter: TotalsFilter): Promise<BestProduct[]> {
  const rows = await orm
    .select({
      ...TOTALS_COLUMNS,
      productId: sql<string>`product_id`,
      pieceCount: sumColumn(sql`piece_count`),
    })
    .from(selectSoldAndReturnedLines(filter))
    .groupBy(sql`product_id`)
    .having(sql`count(product_id) > 0 and ${TOTALS_COLUMNS.revenueMinor} > 0`)
    .orderBy(desc(TOTALS_COLUMNS.revenueMinor))
    .limit(BEST_PRODUCT_COUNT);
  const products = await createSqliteTenantStore(orm).getRows(
    'products',
    rows.map(row => row.productId),
  );
  return rows.flatMap(row => {
    const product = products.find(({id}) => id === row.productId);
    return product ? {...row, product} : [];
  });
}

export async function getProfitReport(orm: Orm, filter: TotalsFilter): Promise<ProfitReport> {
  const [totals] = await orm.select(TOTALS_COLUMNS).from(selectSoldAndReturnedLines(filter));
  return {...totals, bestProducts: await listBestProducts(orm, filter)};
}
