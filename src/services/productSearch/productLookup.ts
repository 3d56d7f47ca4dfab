import type {Product} from '@torit/domain';
import {getTableColumns, inArray, sql} from 'drizzle-orm';
import {products} from '../../database/schema';
import type {Orm} from '../../database/shopDatabase';

const PRODUCT_COLUMNS = Object.entries(getTableColumns(products)).map(([fieldName, column]) => ({
  fieldName,
  column,
}));

export type ProductLookup = (productIds: string[]) => Promise<Product[]>;

/** Decodes the columns directly, because Drizzle's general row mapping is slow without a JIT. */
function convertToProduct(values: unknown[]): Product {
  const fields: Record<string, unknown> = {};
  PRODUCT_COLUMNS.forEach(({fieldName, column}, index) => {
    fields[fieldName] = values[index] === null ? null : column.mapFromDriverValue(values[index]);
  });
  return fields as unknown as Product;
}

export function prepareProductLookup(orm: Orm): ProductLookup {
  const query = orm
    .select()
    .from(products)
    .where(inArray(products.id, sql`(select value from json_each(${sql.placeholder('idsJson')}))`))
    .prepare();
  return async productIds => {
    const rows: unknown[][] = await query.values({idsJson: JSON.stringify(productIds)});
    return rows.map(convertToProduct);
  };
}
