import type {Product} from '@torit/domain';
import {getTableColumns, sql} from 'drizzle-orm';
import {products} from '../../database/schema';
import type {Orm} from '../../database/shopDatabase';

const PRODUCT_FIELD_NAMES = Object.keys(getTableColumns(products));
const PRODUCT_COLUMNS = Object.values(getTableColumns(products));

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

type ChangeRow = [version: number, productId: string, stockJson: string, ...values: unknown[]];

/** `values` are those of `PRODUCT_COLUMNS`. They are all null if the product is not stored. */
function convertToEntry(stockJson: string, values: unknown[]): IndexEntry | null {
  const fields: Record<string, unknown> = {};
  PRODUCT_COLUMNS.forEach((column, index) => {
    const value = values[index];
    fields[PRODUCT_FIELD_NAMES[index]] = value === null ? null : column.mapFromDriverValue(value);
  });
  return fields.id === null
    ? null
    : {product: fields as unknown as Product, stockByBranchId: JSON.parse(stockJson)};
}

/**
 * Returns up to `limit` changes above `version`, oldest first. It is raw SQL because the first
 * search reads every product, and Drizzle's row mapping is slow without a JIT.
 */
export async function listProductChanges(
  orm: Orm,
  version: number,
  limit: number,
): Promise<ProductChange[]> {
  const rows = await orm.values<ChangeRow>(sql`
    select version, product_id,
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
      ) end,
      ${sql.join(PRODUCT_COLUMNS, sql`, `)}
    from product_changes left join products on products.id = product_id
    where version > ${version} order by version limit ${limit}`);
  return rows.map(([changeVersion, productId, stockJson, ...values]) => ({
    version: changeVersion,
    productId,
    entry: convertToEntry(stockJson, values),
  }));
}
