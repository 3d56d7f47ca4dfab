import {
  normalizeSearchText,
  parseSearchInput,
  PRODUCT_CATEGORIES,
  type Product,
  type ProductCategory,
  type StockUnit,
} from '@torit/domain';
import {and, count, desc, eq, inArray} from 'drizzle-orm';
import {products, saleLines, sales} from '../database/schema';
import type {Orm, ShopDatabase} from '../database/shopDatabase';
import {getProductIndex} from './productSearch/productIndex';
import {
  createPhraseMatcher,
  listEntriesByName,
  rankEntries,
  type RankingRequest,
} from './productSearch/rankEntries';
import {FIRST_PAGE, type PageRange} from './pagination';

const MIN_SERIAL_SUFFIX_LENGTH = 5;
const RECENT_SALE_COUNT = 500;
const BEST_SELLER_COUNT = 40;

export interface ProductSearch {
  query: string;
  /** The branch whose stock is counted. */
  branchId: string;
  category?: ProductCategory | null;
  /** True returns only archived products; the default returns only the others. */
  isArchived?: boolean;
  isSerializedOnly?: boolean;
  /** Reads a leading number in `query` as a quantity, as the counter does. */
  allowsQuantityPrefix?: boolean;
  /** The products that come first when there is nothing to search for. The rest follow by name. */
  leadingProductIds?: string[];
}

export interface StockedProduct {
  product: Product;
  /** In-stock units, or pieces of a bulk product. Pieces can be negative. */
  stockCount: number;
}

export interface ProductSearchResult extends StockedProduct {
  prefillQuantity: number | null;
  /** The units, of any branch and status, whose serial ends with the query. */
  matchedUnits: StockUnit[];
}

/** Returns one page of matching products, best first. A serial match outranks any text match. */
export async function searchProducts(
  database: ShopDatabase,
  search: ProductSearch,
  {offset, limit}: PageRange = FIRST_PAGE,
): Promise<ProductSearchResult[]> {
  const {branchId, category, isArchived = false, isSerializedOnly, leadingProductIds = []} = search;
  const {quantity, query} = search.allowsQuantityPrefix
    ? parseSearchInput(search.query)
    : {quantity: null, query: search.query};
  const terms = normalizeSearchText(query).split(' ').filter(Boolean);
  const hasTerms = terms.length > 0;
  const request: RankingRequest = {
    terms,
    phrase: normalizeSearchText(search.query),
    hasQuantityPrefix: quantity !== null,
    entryCount: offset + limit,
    isIncluded: entry =>
      entry.isArchived === isArchived &&
      (!category || entry.category === category) &&
      (!isSerializedOnly || entry.serialized),
    isInStock: entry => (entry.stockCounts[branchId] ?? 0) > 0,
  };
  const isPhraseMatch = createPhraseMatcher(request.phrase);

  return getProductIndex(database).readIndex(async index => {
    const units =
      query.length >= MIN_SERIAL_SUFFIX_LENGTH ? await index.findUnitsBySerial(query) : [];
    const leadingEntries = (hasTerms ? units.map(unit => unit.productId) : leadingProductIds)
      .flatMap(productId => index.getEntry(productId) ?? [])
      .filter(request.isIncluded);
    const otherEntries = (hasTerms ? rankEntries : listEntriesByName)(index.getBlocks(), request);
    const entries = [...new Set([...leadingEntries, ...otherEntries])];
    const pageIds = entries.slice(offset, offset + limit).map(entry => entry.productId);
    return (await index.loadProducts(pageIds)).map(product => {
      const entry = index.getEntry(product.id);
      const isNumberInName = hasTerms && entry && isPhraseMatch(entry);
      return {
        product,
        stockCount: entry?.stockCounts[branchId] ?? 0,
        prefillQuantity: isNumberInName ? null : quantity,
        matchedUnits: units.filter(unit => unit.productId === product.id),
      };
    });
  });
}

/** Returns a product with its stock in a branch, or null if the device does not have it. */
export function getStockedProduct(
  database: ShopDatabase,
  productId: string,
  branchId: string,
): Promise<StockedProduct | null> {
  return getProductIndex(database).readIndex(async index => {
    const [product] = await index.loadProducts([productId]);
    const stockCount = index.getEntry(productId)?.stockCounts[branchId] ?? 0;
    return product ? {product, stockCount} : null;
  });
}

/** Returns the products on the most lines of the branch's latest sales, whatever the history's size. */
export async function listBestSellerIds(orm: Orm, branchId: string): Promise<string[]> {
  const recentSaleIds = orm
    .select({id: sales.id})
    .from(sales)
    .where(and(eq(sales.branchId, branchId), eq(sales.voided, false)))
    .orderBy(desc(sales.saleDate), desc(sales.createdAt))
    .limit(RECENT_SALE_COUNT);
  const rows = await orm
    .select({productId: saleLines.productId})
    .from(saleLines)
    .where(inArray(saleLines.saleId, recentSaleIds))
    .groupBy(saleLines.productId)
    .orderBy(desc(count()), saleLines.productId)
    .limit(BEST_SELLER_COUNT);
  return rows.map(row => row.productId);
}

/** Returns the categories that have an unarchived product, in display order. */
export async function listUsedCategories(orm: Orm): Promise<ProductCategory[]> {
  const rows = await orm
    .selectDistinct({category: products.category})
    .from(products)
    .where(eq(products.isArchived, false));
  return PRODUCT_CATEGORIES.filter(category => rows.some(row => row.category === category));
}
