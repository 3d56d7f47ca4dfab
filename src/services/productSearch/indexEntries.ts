import {sql} from 'drizzle-orm';
import type {Orm} from '../../database/shopDatabase';
import type {SearchFields} from './searchDocument';

export interface BranchStock {
  /** In-stock units or pieces. */
  count: number;
  /** The price of each in-stock unit. A bulk product has none. */
  unitPricesMinor?: number[];
}

/** What search needs of one product. */
export interface IndexEntry {
  productId: string;
  fields: SearchFields;
  barcode: string | null;
  isService: boolean;
  isArchived: boolean;
  lowStockThreshold: number;
  stockByBranchId: Partial<Record<string, BranchStock>>;
}

export interface ProductChange {
  version: number;
  productId: string;
  /** Null if the product has been deleted or has not been pulled yet. */
  entry: IndexEntry | null;
}

type ChangeRow = [
  version: number,
  productId: string,
  category: string | null,
  serialized: number,
  isService: number,
  isArchived: number,
  nameEn: string,
  nameBn: string,
  brand: string | null,
  model: string | null,
  variant: string | null,
  barcode: string | null,
  lowStockThreshold: number,
  stockJson: string,
];

function convertToEntry(row: ChangeRow): IndexEntry | null {
  const [, productId, category, serialized, isService, isArchived, ...otherColumns] = row;
  const [nameEn, nameBn, brand, model, variant, barcode, lowStockThreshold, stockJson] =
    otherColumns;
  if (category === null) {
    return null;
  }
  return {
    productId,
    fields: {nameEn, nameBn, brand, model, variant, category, serialized: serialized === 1},
    barcode,
    isService: isService === 1,
    isArchived: isArchived === 1,
    lowStockThreshold,
    stockByBranchId: JSON.parse(stockJson),
  };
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
    select version, product_id, category, serialized, is_service, is_archived, name_en, name_bn,
      brand, model, variant, barcode, low_stock_threshold,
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
      ) end
    from product_changes left join products on products.id = product_id
    where version > ${version} order by version limit ${limit}`);
  return rows.map(row => ({version: row[0], productId: row[1], entry: convertToEntry(row)}));
}
