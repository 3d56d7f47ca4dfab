import {normalizeSearchText, type Product, type ProductCategory} from '@torit/domain';
import {sql} from 'drizzle-orm';
import type {Orm} from '../../database/shopDatabase';

/** What search needs of one product. Every text field is normalized. */
export interface IndexEntry extends Pick<Product, 'category' | 'serialized' | 'isArchived'> {
  productId: string;
  /** Both names, one a line, with a space before every word. */
  names: string;
  /** The names, brand, model and variant. Also the sort key. */
  text: string;
  /** The barcode between a space and a line feed, so that a substring search can match it whole. */
  barcodeText: string;
  /** In-stock units or pieces, by branch id. */
  stockCounts: Partial<Record<string, number>>;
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
  category: ProductCategory | null,
  serialized: number,
  isArchived: number,
  nameEn: string,
  nameBn: string,
  details: string,
  barcode: string | null,
  stockCountsJson: string,
];

function convertToEntry(row: ChangeRow): IndexEntry | null {
  const [, productId, category, serialized, isArchived, ...textColumns] = row;
  const [nameEn, nameBn, details, barcode, stockCountsJson] = textColumns;
  if (category === null) {
    return null;
  }
  const names = ` ${normalizeSearchText(nameEn || nameBn)}\n ${normalizeSearchText(nameBn)}`;
  return {
    productId,
    category,
    serialized: serialized === 1,
    isArchived: isArchived === 1,
    names,
    text: `${names}\n${normalizeSearchText(details)}`,
    barcodeText: barcode ? ` ${barcode.toLowerCase()}\n` : '',
    stockCounts: JSON.parse(stockCountsJson),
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
    select version, product_id, category, serialized, is_archived, name_en, name_bn,
      concat_ws(' ', brand, model, variant), barcode,
      case when serialized then (
        select json_group_object(branch_id, unit_count) from (
          select branch_id, count(*) as unit_count from stock_units
          where product_id = products.id and status = 'in_stock' group by branch_id
        )
      ) else (
        select json_group_object(branch_id, qty) from bulk_stocks where product_id = products.id
      ) end
    from product_changes left join products on products.id = product_id
    where version > ${version} order by version limit ${limit}`);
  return rows.map(row => ({version: row[0], productId: row[1], entry: convertToEntry(row)}));
}
