import {isBuiltInCategory, PRODUCT_CATEGORIES, type ProductCategory} from '@torit/domain';
import {eq} from 'drizzle-orm';
import {products} from '../database/schema';
import type {Orm} from '../database/shopDatabase';

/** Returns the categories that have an unarchived product, the built-in ones first. */
export async function listUsedCategories(orm: Orm): Promise<ProductCategory[]> {
  const rows = await orm
    .selectDistinct({category: products.category})
    .from(products)
    .where(eq(products.isArchived, false));
  const categories = rows.map(row => row.category);
  return [
    ...PRODUCT_CATEGORIES.filter(category => categories.includes(category)),
    ...categories
      .filter(category => !isBuiltInCategory(category))
      .sort((left, right) => left.localeCompare(right)),
  ];
}
