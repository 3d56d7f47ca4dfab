import {formatVariant, normalizeSearchText, type CatalogItem, type Product} from '@torit/domain';
import type {CatalogEntry} from '../../services/catalog.service';
import {createDraftProduct, getDefaultWarrantyMonths} from '../products/productForm';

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

export function formatCatalogName({brand, model}: CatalogItem): string {
  return `${brand} ${model}`;
}

export function listBrands(entries: CatalogEntry[]): string[] {
  return [...new Set(entries.map(({item}) => item.brand))].sort((left, right) =>
    left.localeCompare(right),
  );
}

/** Groups by model the entries of `brand` that contain every term of `searchText`. */
export function listCatalogModels(
  entries: CatalogEntry[],
  {brand, searchText}: CatalogFilter,
): CatalogModel[] {
  const terms = normalizeSearchText(searchText).split(' ');
  const variantsByName = new Map<string, CatalogEntry[]>();
  for (const entry of entries) {
    const name = formatCatalogName(entry.item);
    const text = normalizeSearchText(`${name} ${formatVariant(entry.item.variant)}`);
    if (
      (brand === null || entry.item.brand === brand) &&
      terms.every(term => text.includes(term))
    ) {
      variantsByName.set(name, [...(variantsByName.get(name) ?? []), entry]);
    }
  }
  return [...variantsByName].map(([name, variants]) => ({name, variants}));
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
