import {
  convertToAsciiDigits,
  findUnitBySerials,
  hasImeiFormat,
  normalizeCode,
  normalizeSerial,
  type Product,
  type StockUnit,
} from '@torit/domain';
import {eq, inArray} from 'drizzle-orm';
import {branches, products, sales, stockUnits} from '../database/schema';
import type {Orm} from '../database/shopDatabase';
import {createSqliteTenantStore} from '../database/sqliteTenantStore';
import type {ShopSession} from '../session/shopSession';
import {getStockedProduct, type StockedProduct} from './productSearch.service';

export interface UnitMatch {
  type: 'unit';
  product: Product;
  unit: StockUnit;
  branchName: string | null;
  soldAt: string | null;
}

type CodeMatch = UnitMatch | ({type: 'product'} & StockedProduct) | {type: 'ambiguous'};

/** One word with at least six digits. A model name such as `note13` or `rtx4060` has fewer. */
const CODE_PATTERN = /^(?:[^\s\d]*\d){6}\S*$/;

export function hasCodeFormat(text: string): boolean {
  return hasImeiFormat(normalizeSerial(text)) || CODE_PATTERN.test(convertToAsciiDigits(text));
}

/** A scanner reports a UPC-A either as its 12 digits or as an EAN-13 with a leading zero. */
export function listEquivalentBarcodes(code: string): string[] {
  const upcDigits = /^0?(\d{12})$/.exec(code)?.[1];
  return upcDigits ? [upcDigits, `0${upcDigits}`] : [code];
}

async function findUnitMatch(orm: Orm, serial: string): Promise<UnitMatch | null> {
  const store = createSqliteTenantStore(orm);
  const unit = await findUnitBySerials(store, {serial, secondarySerial: null});
  if (!unit) {
    return null;
  }
  const [row] = await orm
    .select({product: products, branchName: branches.name, soldAt: sales.createdAt})
    .from(stockUnits)
    .innerJoin(products, eq(products.id, stockUnits.productId))
    .leftJoin(branches, eq(branches.id, stockUnits.branchId))
    .leftJoin(sales, eq(sales.id, stockUnits.currentSaleId))
    .where(eq(stockUnits.id, unit.id));
  return row ? {type: 'unit', unit, ...row} : null;
}

/** Returns the unit whose full serial is `input`, or else the product with that barcode, or null. */
export async function findCodeMatch(
  {database, branchId}: ShopSession,
  input: string,
): Promise<CodeMatch | null> {
  const code = normalizeCode(input);
  const unitMatch = await findUnitMatch(database.orm, code);
  if (unitMatch) {
    return unitMatch;
  }

  const [firstRow, secondRow] = await database.orm
    .select({id: products.id, isArchived: products.isArchived})
    .from(products)
    .where(inArray(products.barcode, listEquivalentBarcodes(code)))
    .orderBy(products.isArchived);
  if (secondRow && !secondRow.isArchived) {
    return {type: 'ambiguous'};
  }
  const stockedProduct = firstRow && (await getStockedProduct(database, firstRow.id, branchId));
  return stockedProduct ? {type: 'product', ...stockedProduct} : null;
}
