import type {Product} from '@torit/domain';
import {eq, getTableColumns, gt, sql} from 'drizzle-orm';
import {getPreparedQuery} from '../../database/preparedQueries';
import {productChanges, products} from '../../database/schema';
import type {Orm} from '../../database/shopDatabase';
import {selectJsonObject} from '../jsonRows';

export interface BranchStock {
  /** In-stock units or pieces. */
  count: number;
  /** The price of each in-stock unit. A bulk product has none. */
  unitPricesMinor?: number[];
}

export interface IndexEntry {
  product: Product;
  stockByBranchId: Partial<Record<string, BranchStock>>;
}

export interface ProductChange {
  version: number;
  productId: string;
  /** Null if the product has been deleted or has not been pulled yet. */
  entry: IndexEntry | null;
}

/** The JSON of `stockByBranchId`. */
const STOCK_JSON = sql<string>`
  case when serialized then (
    select json_group_object(branch_id, json(stock)) from (
      select branch_id, json_object(
        'count', count(*),
        'unitPricesMinor', json_group_array(coalesce(resale_price_minor, products.price_minor))
      ) as stock
      from stock_units
      where product_id = products.id and status = 'in_stock' group by branch_id
    )
  ) else (
    select json_group_object(branch_id, json_object('count', qty))
    from bulk_stocks where product_id = products.id
  ) end`;

type ChangeRow = [version: number, productId: string, productJson: string, stockJson: string];

function parseChangeRow([version, productId, productJson, stockJson]: ChangeRow): ProductChange {
  const product: Product | {id: null} = JSON.parse(productJson);
  const entry = product.id === null ? null : {product, stockByBranchId: JSON.parse(stockJson)};
  return {version, productId, entry};
}

/** Returns up to `limit` changes above `version`, oldest first. */
export async function listProductChanges(
  orm: Orm,
  version: number,
  limit: number,
): Promise<ProductChange[]> {
  const query = getPreparedQuery(orm, 'productChanges', () =>
    orm
      .select({
        version: productChanges.version,
        productId: productChanges.productId,
        productJson: selectJsonObject(getTableColumns(products)),
        stockJson: STOCK_JSON,
      })
      .from(productChanges)
      .leftJoin(products, eq(products.id, productChanges.productId))
      .where(gt(productChanges.version, sql.placeholder('version')))
      .orderBy(productChanges.version)
      .limit(sql.placeholder('limit'))
      .prepare(),
  );
  return ((await query.values({version, limit})) as ChangeRow[]).map(parseChangeRow);
}
