import {deriveId, type Product, type StockType} from '@torit/domain';
import type {ImportedProduct} from './parseProductRow';
import {getIdentityKey, IdentityIndex} from './productIdentity';

/** An imported product with the values that it gets if it is new. */
export interface ImportCandidate
  extends ImportedProduct, Pick<Product, 'id' | 'category' | 'serialized' | 'isService'> {}

/** Two devices that import the same file offline create one product. */
export function deriveProductId(
  businessId: string,
  product: ImportedProduct,
  stockType: StockType,
): string {
  return deriveId(businessId, `product/${stockType}/${getIdentityKey(product)}`);
}

export function indexByBarcode(products: Product[]): Map<string | null, Product> {
  return new Map(
    products.filter(({barcode}) => barcode !== null).map(product => [product.barcode, product]),
  );
}

/** Returns the stored product of each candidate that has one. No two candidates share a product. */
export function matchProducts(
  candidates: ImportCandidate[],
  storedProducts: Product[],
): Map<ImportCandidate, Product> {
  const activeIndex = new IdentityIndex<Product>();
  const archivedIndex = new IdentityIndex<Product>();
  storedProducts.forEach(product =>
    (product.isArchived ? archivedIndex : activeIndex).addEntry(product),
  );
  const productsById = new Map(storedProducts.map(product => [product.id, product]));
  const productsByBarcode = indexByBarcode(storedProducts);

  // Strictest first. The id finds a product that was renamed after an earlier import.
  const lookups: ((candidate: ImportCandidate) => Product | undefined)[] = [
    candidate => activeIndex.findIdentical(candidate),
    candidate => productsById.get(candidate.id),
    candidate => activeIndex.findByName(candidate),
    candidate => productsByBarcode.get(candidate.barcode),
    candidate => archivedIndex.findByName(candidate),
  ];
  const matches = new Map<ImportCandidate, Product>();
  const unmatchedProducts = new Set(storedProducts);
  for (const findProduct of lookups) {
    for (const candidate of candidates) {
      const product =
        unmatchedProducts.size > 0 && !matches.has(candidate) && findProduct(candidate);
      if (product && unmatchedProducts.has(product)) {
        matches.set(candidate, product);
        unmatchedProducts.delete(product);
      }
    }
  }
  return matches;
}
