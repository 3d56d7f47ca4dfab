import {
  buildProductUpdate,
  createDraftProduct,
  createTableError,
  generateId,
  hasFieldChanges,
  pickChangedFields,
  type ImportBatch,
  type Product,
} from '@torit/domain';
import {createCategoryResolver} from '../../i18n/categories';
import {isSkipError, type ErrorReporter, type ImportError} from './importErrors';
import {
  deriveProductId,
  indexByBarcode,
  matchProducts,
  type ImportCandidate,
} from './matchProducts';
import type {ImportedProduct} from './parseProductRow';
import type {ParsedProducts} from './parseProducts';
import {inferStockType, planStock, type StoredStock} from './planStock';
import {getImportedName} from './productIdentity';

const DRAFT_PRODUCT = createDraftProduct('');

/** The values of a new product for which the file has none. */
export type ImportDefaults = Pick<Product, 'vatRatePct' | 'warrantyMonths'>;

type NewProduct = Omit<Product, keyof ImportDefaults> & Pick<ImportedProduct, keyof ImportDefaults>;

export interface StoredInventory extends StoredStock {
  businessId: string;
  products: Product[];
}

/** Everything that an import would save, and everything that it would not. */
export interface ImportPlan extends Omit<ImportBatch, 'branchId' | 'newProducts'> {
  newProducts: NewProduct[];
  changedProductCount: number;
  unchangedProductCount: number;
  skippedRowCount: number;
  /** Those of skipped rows first, and then in row order. */
  errors: ImportError[];
}

function listCandidates(
  products: ImportedProduct[],
  inventory: StoredInventory,
): ImportCandidate[] {
  const resolveCategory = createCategoryResolver(inventory.products.map(({category}) => category));
  return products.map(product => {
    const category = resolveCategory(product.categoryName);
    const stockType = inferStockType(product, category);
    return {
      id: deriveProductId(inventory.businessId, product, stockType),
      category,
      serialized: stockType === 'serialized',
      isService: stockType === 'service',
      ...product,
    };
  });
}

function buildNewProduct(candidate: ImportCandidate): NewProduct {
  const {rowNumber, categoryName, quantity, units, hasSerials, isUntracked, ...fields} = candidate;
  return {...DRAFT_PRODUCT, ...fields, costMinor: candidate.costMinor ?? 0};
}

/** The file's numbers replace the stored ones. Its texts only fill empty fields. */
function listChanges(stored: Product, candidate: ImportCandidate): Partial<Product> {
  return pickChangedFields(stored, {
    priceMinor: candidate.priceMinor,
    costMinor: candidate.costMinor ?? stored.costMinor,
    vatRatePct: candidate.vatRatePct ?? stored.vatRatePct,
    warrantyMonths: candidate.warrantyMonths ?? stored.warrantyMonths,
    nameEn: stored.nameEn || candidate.nameEn,
    nameBn: stored.nameBn || candidate.nameBn,
    brand: stored.brand ?? candidate.brand,
    model: stored.model ?? candidate.model,
    barcode: stored.barcode ?? candidate.barcode,
    category: stored.category === 'other' ? candidate.category : stored.category,
  });
}

function isMatchedByBarcode(stored: Product, candidate: ImportCandidate): boolean {
  const hasSameName = [stored.nameEn, stored.nameBn].includes(getImportedName(candidate));
  return !hasSameName && stored.barcode !== null && stored.barcode === candidate.barcode;
}

/** Compares the products of a file with the stored ones. Saves nothing. */
export function planImport(parsed: ParsedProducts, inventory: StoredInventory): ImportPlan {
  const errors = [...parsed.errors];
  const plan: Omit<ImportPlan, 'skippedRowCount' | 'errors'> = {
    newProducts: [],
    updates: [],
    openingStocks: [],
    units: [],
    changedProductCount: 0,
    unchangedProductCount: 0,
  };
  const candidates = listCandidates(parsed.products, inventory);
  const matches = matchProducts(candidates, inventory.products);
  const storedIds = new Set(inventory.products.map(product => product.id));
  const usedBarcodes = new Set(indexByBarcode(inventory.products).keys());
  const stock = {...inventory, productIdsBySerial: new Map(inventory.productIdsBySerial)};

  for (const candidate of candidates) {
    const reportError: ErrorReporter = (code, value) =>
      errors.push(createTableError(code, candidate.rowNumber, value));
    const stored = matches.get(candidate);
    if (stored?.isArchived) {
      reportError('archived_product', getImportedName(stored));
      continue;
    }
    if (stored && isMatchedByBarcode(stored, candidate)) {
      reportError('matched_by_barcode', getImportedName(stored));
    }
    if (
      candidate.barcode !== null &&
      candidate.barcode !== stored?.barcode &&
      usedBarcodes.has(candidate.barcode)
    ) {
      reportError('duplicate_barcode', candidate.barcode);
      candidate.barcode = null;
    }
    usedBarcodes.add(candidate.barcode);

    // The derived id is in use if its product was renamed and another row has the new name.
    const product =
      stored ??
      buildNewProduct(storedIds.has(candidate.id) ? {...candidate, id: generateId()} : candidate);
    const {units, openingStocks} = planStock(candidate, product, stock, errors);
    units.forEach(unit => plan.units.push(unit));
    plan.openingStocks.push(...openingStocks);

    const changes = stored ? listChanges(stored, candidate) : {};
    if (stored && hasFieldChanges(changes)) {
      plan.updates.push(buildProductUpdate(stored, changes));
    }
    if (!stored) {
      plan.newProducts.push(product);
    } else if (hasFieldChanges(changes) || units.length + openingStocks.length > 0) {
      plan.changedProductCount += 1;
    } else {
      plan.unchangedProductCount += 1;
    }
  }

  errors.sort((left, right) => (left.rowNumber ?? 0) - (right.rowNumber ?? 0));
  const skipErrors = errors.filter(isSkipError);
  return {
    ...plan,
    skippedRowCount: skipErrors.length,
    errors: [...skipErrors, ...errors.filter(error => !isSkipError(error))],
  };
}
