import {
  createDraftProduct,
  formatVariant,
  getDefaultWarrantyMonths,
  type CatalogItem,
  type Product,
} from '@torit/domain';
import type {CatalogEntry} from '../../services/catalog.service';
import {ProductMatcher} from '../../services/productSearch/productMatcher';

export interface CatalogModel {
  name: string;
  /** Never empty. */
  variants: CatalogEntry[];
}

interface CatalogFilter {
  /** Null selects every brand. */
  brand: string | null;
  searchText: string;
}

interface CatalogSearchResult {
  models: CatalogModel[];
  correctedQuery: string | null;
}

export function formatCatalogName({brand, model}: CatalogItem): string {
  return `${brand} ${model}`;
}

export function listBrands(entries: CatalogEntry[]): string[] {
  return [...new Set(entries.map(({item}) => item.brand))].sort((left, right) =>
    left.localeCompare(right),
  );
}

function groupByModel(entries: CatalogEntry[]): CatalogModel[] {
  const variantsByName = new Map<string, CatalogEntry[]>();
  for (const entry of entries) {
    const name = formatCatalogName(entry.item);
    variantsByName.set(name, [...(variantsByName.get(name) ?? []), entry]);
  }
  return [...variantsByName].map(([name, variants]) => ({name, variants}));
}

/** Indexes `entries`. The returned function lists their models, best match first. */
export function createCatalogSearch(
  entries: CatalogEntry[],
): (filter: CatalogFilter) => CatalogSearchResult {
  const matcher = new ProductMatcher<CatalogEntry>();
  entries.forEach((entry, index) => {
    // Equal matches are ordered by id, and variants should keep the catalog's order.
    const id = String(index).padStart(String(entries.length).length, '0');
    matcher.setItem(id, createCatalogDraft(id, entry.item), entry);
  });
  return ({brand, searchText}) => {
    const isIncluded = ({item}: CatalogEntry): boolean => brand === null || item.brand === brand;
    if (searchText.trim() === '') {
      return {models: groupByModel(entries.filter(isIncluded)), correctedQuery: null};
    }
    const options = {limit: entries.length, isIncluded, isInStock: () => true};
    const matches = matcher.findMatches(searchText, options);
    return {
      models: groupByModel(matches.map(match => match.item)),
      correctedQuery: matches[0]?.correctedQuery ?? null,
    };
  };
}

export function createCatalogDraft(productId: string, item: CatalogItem): Product {
  return {
    ...createDraftProduct(productId, {initialName: formatCatalogName(item)}),
    catalogItemId: item.id,
    category: item.category,
    serialized: item.serialized,
    warrantyMonths: getDefaultWarrantyMonths(item.serialized),
    brand: item.brand,
    model: item.model,
    variant: formatVariant(item.variant) || null,
    specs: item.specs,
    photoUrls: item.photoUrls,
  };
}
