import type {Product, ProductCategory} from '../entities/inventory';
import type {ProductNames} from './products';

export const STANDARD_VAT_RATE_PCT = 15;
export const DEFAULT_LOW_STOCK_THRESHOLD = 2;
const STANDARD_WARRANTY_MONTHS = 12;
const BENGALI_LETTER_PATTERN = /[অ-হ]/;
const SERIALIZED_CATEGORIES = ['phone', 'laptop', 'tablet', 'wearable'];

export const NO_PACKS = {sellUnit: 'piece', packSize: 1, alternateUnitPriceMinor: null} as const;

export interface ProductPrefill {
  initialName?: string;
  initialBarcode?: string;
}

export function isSerializedByDefault(category: ProductCategory): boolean {
  return SERIALIZED_CATEGORIES.includes(category);
}

export function getDefaultWarrantyMonths(isSerialized: boolean): number {
  return isSerialized ? STANDARD_WARRANTY_MONTHS : 0;
}

export function assignNameByScript(name: string): ProductNames {
  return BENGALI_LETTER_PATTERN.test(name)
    ? {nameEn: '', nameBn: name}
    : {nameEn: name, nameBn: ''};
}

/** Returns the starting values of a new product. */
export function createDraftProduct(
  id: string,
  {initialName = '', initialBarcode}: ProductPrefill = {},
): Product {
  return {
    ...NO_PACKS,
    id,
    catalogItemId: null,
    ...assignNameByScript(initialName),
    category: 'phone',
    brand: null,
    model: null,
    variant: null,
    barcode: initialBarcode ?? null,
    serialized: true,
    isService: false,
    priceMinor: 0,
    costMinor: 0,
    vatRatePct: STANDARD_VAT_RATE_PCT,
    warrantyMonths: STANDARD_WARRANTY_MONTHS,
    warrantyTermsText: '',
    lowStockThreshold: DEFAULT_LOW_STOCK_THRESHOLD,
    specs: {},
    photoUrls: [],
    photoIds: [],
    isArchived: false,
  };
}
