import {
  requireRow,
  UNIT_STATUSES,
  type PriceChange,
  type Product,
  type StockMovement,
  type StockUnit,
  type UnitStatus,
} from '@torit/domain';
import {and, count, desc, eq, inArray, isNull, ne, or, sql} from 'drizzle-orm';
import {bulkStocks, priceChanges, products, stockMovements, stockUnits} from '../database/schema';
import type {Orm} from '../database/shopDatabase';
import {createSqliteTenantStore} from '../database/sqliteTenantStore';
import {listEquivalentBarcodes} from './codeLookup.service';
import type {PageRange} from './pagination';

interface BranchStock {
  branchId: string;
  /** In-stock units, or pieces of a bulk product. Pieces can be negative. */
  stockCount: number;
}

export interface ProductDetail {
  product: Product;
  /** A branch that has never had the product is absent. */
  stockCountsByBranchId: Partial<Record<string, number>>;
  otherVariants: Product[];
}

export interface UnitStatusCount {
  status: UnitStatus;
  unitCount: number;
}

export type UnitFilter = Pick<StockUnit, 'productId' | 'status'>;

function listBranchStocks(orm: Orm, product: Product): Promise<BranchStock[]> {
  if (product.serialized) {
    return orm
      .select({branchId: stockUnits.branchId, stockCount: count()})
      .from(stockUnits)
      .where(and(eq(stockUnits.productId, product.id), eq(stockUnits.status, 'in_stock')))
      .groupBy(stockUnits.branchId);
  }
  return orm
    .select({branchId: bulkStocks.branchId, stockCount: bulkStocks.qty})
    .from(bulkStocks)
    .where(eq(bulkStocks.productId, product.id));
}

/** Variants share a brand and a model or, when they have no model, their names. */
function listOtherVariants(orm: Orm, product: Product): Promise<Product[]> {
  const {id, brand, model, nameEn, nameBn} = product;
  const modelCondition =
    model === null
      ? and(isNull(products.model), eq(products.nameEn, nameEn), eq(products.nameBn, nameBn))
      : eq(products.model, model);
  return orm
    .select()
    .from(products)
    .where(
      and(
        modelCondition,
        sql`${products.brand} is ${brand}`,
        ne(products.id, id),
        eq(products.isArchived, false),
      ),
    )
    .orderBy(products.priceMinor, products.variant);
}

export async function getProductDetail(orm: Orm, productId: string): Promise<ProductDetail> {
  const product = await requireRow(createSqliteTenantStore(orm), 'products', productId);
  const branchStocks = await listBranchStocks(orm, product);
  return {
    product,
    stockCountsByBranchId: Object.fromEntries(
      branchStocks.map(({branchId, stockCount}) => [branchId, stockCount]),
    ),
    otherVariants: await listOtherVariants(orm, product),
  };
}

/** Includes archived products, because restoring one must not make a barcode ambiguous. */
export function listProductsByBarcode(orm: Orm, barcode: string): Promise<Product[]> {
  return orm
    .select()
    .from(products)
    .where(inArray(products.barcode, listEquivalentBarcodes(barcode)));
}

/** Returns another unarchived product with one of the names, unless `variant` tells them apart. */
export async function findProductWithSameName(
  orm: Orm,
  {id, nameEn, nameBn, variant}: Product,
): Promise<Product | null> {
  const names = [nameEn, nameBn].filter(name => name !== '');
  const [product] = await orm
    .select()
    .from(products)
    .where(
      and(
        or(
          inArray(sql`${products.nameEn} collate nocase`, names),
          inArray(sql`${products.nameBn} collate nocase`, names),
        ),
        variant === null ? undefined : sql`${products.variant} = ${variant} collate nocase`,
        ne(products.id, id),
        eq(products.isArchived, false),
      ),
    )
    .limit(1);
  return product ?? null;
}

/** Counts the product's units in all branches, for every status in display order. */
export async function countUnitsByStatus(orm: Orm, productId: string): Promise<UnitStatusCount[]> {
  const rows = await orm
    .select({status: stockUnits.status, unitCount: count()})
    .from(stockUnits)
    .where(eq(stockUnits.productId, productId))
    .groupBy(stockUnits.status);
  return UNIT_STATUSES.map(
    status => rows.find(row => row.status === status) ?? {status, unitCount: 0},
  );
}

/** Returns one page of units from all branches, newest first. */
export function listProductUnits(
  orm: Orm,
  {productId, status}: UnitFilter,
  {offset, limit}: PageRange,
): Promise<StockUnit[]> {
  return orm
    .select()
    .from(stockUnits)
    .where(and(eq(stockUnits.productId, productId), eq(stockUnits.status, status)))
    .orderBy(desc(stockUnits.receivedAt), stockUnits.serial)
    .limit(limit)
    .offset(offset);
}

/** Returns one page of a bulk product's movements in a branch, newest first. */
export function listStockMovements(
  orm: Orm,
  {productId, branchId}: Pick<StockMovement, 'productId' | 'branchId'>,
  {offset, limit}: PageRange,
): Promise<StockMovement[]> {
  return orm
    .select()
    .from(stockMovements)
    .where(and(eq(stockMovements.productId, productId), eq(stockMovements.branchId, branchId)))
    .orderBy(desc(stockMovements.createdAt), stockMovements.id)
    .limit(limit)
    .offset(offset);
}

/** Returns one page of a product's price changes, newest first. */
export function listPriceChanges(
  orm: Orm,
  productId: string,
  {offset, limit}: PageRange,
): Promise<PriceChange[]> {
  return orm
    .select()
    .from(priceChanges)
    .where(eq(priceChanges.productId, productId))
    .orderBy(desc(priceChanges.createdAt), desc(priceChanges.sellUnit), desc(priceChanges.id))
    .limit(limit)
    .offset(offset);
}
