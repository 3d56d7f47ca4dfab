import type {Product} from '@torit/domain';
import {getTableColumns, inArray, sql} from 'drizzle-orm';
import {products} from '../database/schema';
import type {Orm} from '../database/shopDatabase';

const PRODUCT_COLUMNS = Object.entries(getTableColumns(products));

function convertToProduct(values: unknown[]): Product {
  const fields = PRODUCT_COLUMNS.map(([fieldName, column], index) => [
    fieldName,
    values[index] === null ? null : column.mapFromDriverValue(values[index]),
  ]);
  return Object.fromEntries(fields);
}

/** Decodes the columns directly, because Drizzle's general row mapping is slow without a JIT. */
export async function selectProducts(orm: Orm, productIds: string[]): Promise<Product[]> {
  const rows: unknown[][] = await orm
    .select()
    .from(products)
    .where(inArray(products.id, sql`(select value from json_each(${JSON.stringify(productIds)}))`))
    .values();
  return rows.map(convertToProduct);
}
