import {readFileSync} from 'node:fs';
import path from 'node:path';
import {
  formatVariant,
  parseMoney,
  productSchema,
  type CatalogItem,
  type Product,
} from '@torit/domain';
import Papa from 'papaparse';
import {
  buildBulkProduct,
  buildServiceProduct,
  generateImei,
  type RandomGenerator,
} from '../fixtures';
import type {DemoProduct, PlanContext} from './plan';

const DEVICE_WARRANTY_TERMS =
  'Official warranty on parts and service. Physical and water damage are not covered.';
const ACCESSORY_WARRANTY_TERMS = 'Replaced if faulty. Bring the box and this receipt.';
const CODE_CHARACTERS = [...'0123456789ABCDEFGHJKLMNPQRSTUVWXYZ'];

function getCatalogFields(catalogItemId: string, catalogItems: CatalogItem[]): Partial<Product> {
  const item = catalogItems.find(({id}) => id === catalogItemId);
  if (!item) {
    throw new Error(`catalogItemId ${catalogItemId} in products.csv is not in the catalog`);
  }
  const {id, variant, ...fields} = item;
  return {...fields, catalogItemId, variant: formatVariant(variant) || null};
}

function parseProduct(
  row: Record<string, string>,
  id: string,
  catalogItems: CatalogItem[],
): Product {
  const modelFields: Partial<Product> = row.catalogItemId
    ? getCatalogFields(row.catalogItemId, catalogItems)
    : {brand: row.brand || null, variant: row.variant || null};
  const warrantyMonths = Number(row.warrantyMonths);
  const warrantyTerms = modelFields.serialized ? DEVICE_WARRANTY_TERMS : ACCESSORY_WARRANTY_TERMS;
  return productSchema.parse({
    ...buildBulkProduct({id, ...modelFields}),
    nameEn: row.nameEn,
    nameBn: row.nameBn,
    category: row.category,
    barcode: row.barcode || null,
    sellUnit: row.sellUnit,
    packSize: Number(row.packSize),
    priceMinor: parseMoney(row.price),
    alternateUnitPriceMinor: parseMoney(row.alternatePrice),
    costMinor: parseMoney(row.cost),
    vatRatePct: Number(row.vatRatePct),
    warrantyMonths,
    warrantyTermsText: warrantyMonths > 0 ? warrantyTerms : '',
  });
}

export function readDemoProducts(
  random: RandomGenerator,
  catalogItems: CatalogItem[],
): DemoProduct[] {
  const csvText = readFileSync(path.join(__dirname, 'products.csv'), 'utf8');
  const {data} = Papa.parse<Record<string, string>>(csvText, {header: true, skipEmptyLines: true});
  const goods = data.map(row => ({
    product: parseProduct(row, random.generateId(), catalogItems),
    stockCount: Number(row.stockCount),
    salesWeight: Number(row.salesWeight),
  }));
  const service = buildServiceProduct({id: random.generateId()});
  return [...goods, {product: service, stockCount: 0, salesWeight: 6}];
}

export function getProduct({products}: PlanContext, nameEn: string): Product {
  const demoProduct = products.find(({product}) => product.nameEn === nameEn);
  if (!demoProduct) {
    throw new Error(`nameEn ${nameEn} is not in products.csv`);
  }
  return demoProduct.product;
}

/** Returns ten characters that serve as a serial or a transaction ID. */
export function generateCode(random: RandomGenerator): string {
  return Array.from({length: 10}, () => random.pickItem(CODE_CHARACTERS)).join('');
}

export function generateSerial(random: RandomGenerator, {category}: Product): string {
  return category === 'phone'
    ? generateImei(random.generateInteger(0, 99_999_999))
    : generateCode(random);
}
