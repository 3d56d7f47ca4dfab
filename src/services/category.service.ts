import {PRODUCT_CATEGORIES, type ProductCategory} from '@torit/domain';
import {eq} from 'drizzle-orm';
import {products} from '../database/schema';
import type {Orm} from '../database/shopDatabase';

/** Returns the categories that have an unarchived product, in display order. */
export async function listUsedCategories(orm: Orm): Promise<ProductCategory[]> {
  const rows = await orm
    .selectDistinct({category: products.category})
    .from(products)
    .where(eq(products.isArchived, false));
  return PRODUCT_CATEGORIES.filter(category => rows.some(row => row.category === category));
}
