import {catalogItemSchema, type CatalogItem} from '@torit/domain';
import {desc, isNotNull, sql} from 'drizzle-orm';
import {catalogItems, products} from '../database/schema';
import type {Orm} from '../database/shopDatabase';
import type {ShopSession} from '../session/shopSession';

export interface CatalogEntry {
  item: CatalogItem;
  /** The shop's product that was adopted from `item`. */
  productId: string | null;
}

/** Replaces the cached catalog with the server's. A failure leaves the cache unchanged. */
export async function refreshCatalog({apiClient, database}: ShopSession): Promise<void> {
  const response = await apiClient.sendRequest<{items: unknown}>('GET', '/catalog');
  const items = catalogItemSchema.array().parse(response.items);
  await database.runTransaction(async orm => {
    await orm.delete(catalogItems);
    for (const item of items) {
      await orm.insert(catalogItems).values({id: item.id, item});
    }
  });
}

/** Returns the cached catalog in the server's order. It is empty until the first refresh. */
export async function listCatalogEntries(orm: Orm): Promise<CatalogEntry[]> {
  const rows = await orm
    .select()
    .from(catalogItems)
    .orderBy(sql`rowid`);
  // Archived products come first, so that an unarchived one replaces them in the map.
  const adoptedProducts = await orm
    .select({id: products.id, catalogItemId: products.catalogItemId})
    .from(products)
    .where(isNotNull(products.catalogItemId))
    .orderBy(desc(products.isArchived));
  const productIdsByItemId = new Map(
    adoptedProducts.map(product => [product.catalogItemId, product.id]),
  );
  return rows.map(({id, item}) => ({item, productId: productIdsByItemId.get(id) ?? null}));
}
