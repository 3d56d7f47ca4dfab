import {
  isLowOnStock,
  normalizeCode,
  parseSearchInput,
  type Product,
  type ProductCategory,
  type StockUnit,
} from '@torit/domain';
import type {ShopDatabase} from '../database/shopDatabase';
import {FIRST_PAGE, type PageRange} from './pagination';
import type {IndexEntry} from './productSearch/indexEntries';
import {getProductIndex, type ProductIndex} from './productSearch/productIndex';
import type {ItemMatch, MatchDescription} from './productSearch/productMatcher';
import type {RankingOptions} from './productSearch/ranking';
import {MIN_SERIAL_SUFFIX_LENGTH} from './stockUnit.service';

/** A shorter number, such as `20000`, is more likely a specification than part of a barcode. */
const PARTIAL_BARCODE_PATTERN = /^(?=.*[\d০-৯])\S{6,}$/;
/** Without a digit, several words or Bengali text is a name, and needs no query for a serial. */
const NAME_ONLY_PATTERN = /^(?!.*[\d০-৯]).*[\sঅ-হ]/;

export interface ProductSearch {
  query: string;
  /** The branch whose stock is counted. */
  branchId: string;
  category?: ProductCategory | null;
  /** True returns only archived products; the default returns only the others. */
  isArchived?: boolean;
  isSerializedOnly?: boolean;
  isLowStockOnly?: boolean;
  excludesServices?: boolean;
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

export interface ProductSearchResult extends StockedProduct, MatchDescription {
  /** The query's leading number, unless it is a specification or part of this product's model. */
  prefillQuantity: number | null;
  /** The units whose serial ends with the query. */
  matchedUnits: StockUnit[];
  /** The price of each in-stock unit of the branch. Undefined if there is none, as for bulk goods. */
  unitPricesMinor: number[] | undefined;
}

interface EntryMatch extends ItemMatch<IndexEntry> {
  /** Whether the query's leading number was matched as text. */
  includesLeadingNumber?: boolean;
}

function createLiteralMatch(entry: IndexEntry): EntryMatch {
  return {item: entry, correctedQuery: null, matchedWords: []};
}

/** `input` is the typed text, and `query` is that text after any quantity prefix. */
function findNameMatches(
  {matcher}: ProductIndex,
  {input, query, hasQuantity}: {input: string; query: string; hasQuantity: boolean},
  options: RankingOptions<IndexEntry>,
): EntryMatch[] {
  if (!hasQuantity) {
    return matcher.findMatches(query, options);
  }
  const specificationMatches = matcher.findSpecificationMatches(input, options);
  const numberMatches = specificationMatches ?? matcher.findModelMatches(input, options);
  return [
    ...numberMatches.map(match => ({...match, includesLeadingNumber: true})),
    ...(specificationMatches ? [] : matcher.findMatches(query, options)),
  ];
}

/** Returns the units, of any branch and status unless `code` is short, whose serial ends with it. */
async function findMatchedUnits(
  index: ProductIndex,
  code: string,
  branchId: string,
): Promise<StockUnit[]> {
  if (code.length < MIN_SERIAL_SUFFIX_LENGTH) {
    return [];
  }
  const units = await index.findUnitsBySerial(code);
  return isShortSuffix(code)
    ? units.filter(unit => unit.status === 'in_stock' && unit.branchId === branchId)
    : units;
}

/** A model number such as `5060` ends one serial in ten thousand by chance. */
function isShortSuffix(code: string): boolean {
  return code.length === MIN_SERIAL_SUFFIX_LENGTH;
}

function removeRepeatedEntries(matches: EntryMatch[]): EntryMatch[] {
  const matchesByEntry = new Map<IndexEntry, EntryMatch>();
  for (const match of matches) {
    if (!matchesByEntry.has(match.item)) {
      matchesByEntry.set(match.item, match);
    }
  }
  return [...matchesByEntry.values()];
}

/** Returns one page of matching products, best first. Codes are matched only as they are typed. */
export async function searchProducts(
  database: ShopDatabase,
  search: ProductSearch,
  {offset, limit}: PageRange = FIRST_PAGE,
): Promise<ProductSearchResult[]> {
  const {branchId, category, isArchived = false, isSerializedOnly, leadingProductIds = []} = search;
  const {quantity, query} = search.allowsQuantityPrefix
    ? parseSearchInput(search.query)
    : {quantity: null, query: search.query.trim()};
  const code = normalizeCode(query);
  const getStockCount = (entry: IndexEntry): number => entry.stockByBranchId[branchId]?.count ?? 0;
  const options: RankingOptions<IndexEntry> = {
    limit: offset + limit,
    isIncluded: entry =>
      entry.product.isArchived === isArchived &&
      (!category || entry.product.category === category) &&
      !(search.excludesServices && entry.product.isService) &&
      (!search.isLowStockOnly || isLowOnStock(entry.product, getStockCount(entry))) &&
      (!isSerializedOnly || entry.product.serialized),
    isInStock: entry => entry.product.isService || getStockCount(entry) > 0,
  };

  function listMatches(index: ProductIndex, units: StockUnit[]): EntryMatch[] {
    const matchProducts = (productIds: string[]): EntryMatch[] =>
      productIds.flatMap(productId => index.getEntry(productId) ?? []).map(createLiteralMatch);
    if (query === '') {
      const entriesByName = index.matcher.listItemsByName(options);
      return [...matchProducts(leadingProductIds), ...entriesByName.map(createLiteralMatch)];
    }
    const serialMatches = matchProducts(units.map(unit => unit.productId));
    const partialBarcodeEntries = PARTIAL_BARCODE_PATTERN.test(query)
      ? index.listEntriesByPartialBarcode(code)
      : [];
    const text = {input: search.query, query, hasQuantity: quantity !== null};
    return [
      ...(isShortSuffix(code) ? [] : serialMatches),
      ...index.listEntriesByBarcode(code).map(createLiteralMatch),
      ...findNameMatches(index, text, options),
      ...serialMatches,
      ...partialBarcodeEntries.map(createLiteralMatch),
    ];
  }

  return getProductIndex(database).readIndex(async index => {
    const units = NAME_ONLY_PATTERN.test(query)
      ? []
      : await findMatchedUnits(index, code, branchId);
    const matches = removeRepeatedEntries(listMatches(index, units))
      .filter(match => options.isIncluded(match.item))
      .slice(offset, offset + limit);
    return matches.map(({item, correctedQuery, matchedWords, includesLeadingNumber}) => {
      const {product} = item;
      const stock = item.stockByBranchId[branchId];
      return {
        product,
        stockCount: stock?.count ?? 0,
        unitPricesMinor: stock?.unitPricesMinor,
        prefillQuantity: includesLeadingNumber ? null : quantity,
        matchedUnits: units.filter(unit => unit.productId === product.id),
        correctedQuery,
        matchedWords,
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
    const entry = index.getEntry(productId);
    const stockCount = entry?.stockByBranchId[branchId]?.count ?? 0;
    return entry ? {product: entry.product, stockCount} : null;
  });
}
