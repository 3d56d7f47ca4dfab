import {z} from 'zod';
import {deriveChildId, deriveOpeningStockId, deriveStockUnitId} from '../../entities/ids';
import type {TableName} from '../../entities/tables';
import type {StockType} from '../../stock/products';
import {
  amountSchema,
  createIntegerSchema,
  idSchema,
  serialInputSchema,
} from '../../validation/fields';
import {LIMITS} from '../../validation/limits';
import {defineOperation, type OperationContext} from '../definition';
import {checkReference, describeStockItem} from '../issues';
import {createOutcome, deferOperation, type IssueItem, type OperationIssue} from '../outcome';
import {getRowsById, type TenantStore} from '../tenantStore';
import {recordMovements} from './bulkStock';
import {productSchema, updateProductOperation} from './productOperations';
import {assertProductStockType} from './stockOperations';
import {findReceivedUnits, insertUnits, listUnitSerials} from './stockUnits';

const openingStockSchema = z.object({
  productId: idSchema,
  pieceCount: createIntegerSchema(1, LIMITS.movementPieceCount),
  totalCostMinor: amountSchema,
});
const importedUnitSchema = z.object({
  productId: idSchema,
  serial: serialInputSchema,
  secondarySerial: serialInputSchema.nullable(),
  costMinor: amountSchema,
});
type ImportedUnit = z.output<typeof importedUnitSchema>;

const importBatchSchema = z.object({
  branchId: idSchema,
  newProducts: z.array(productSchema).max(LIMITS.importBatchSize),
  updates: z.array(updateProductOperation.payloadSchema).max(LIMITS.importBatchSize),
  openingStocks: z.array(openingStockSchema).max(LIMITS.importBatchSize),
  units: z.array(importedUnitSchema).max(LIMITS.importBatchSize),
});
export type ImportBatch = z.output<typeof importBatchSchema>;

async function omitStoredRows<Entry extends {id: string}>(
  store: TenantStore,
  tableName: TableName,
  entries: Entry[],
): Promise<Entry[]> {
  const storedRows = await getRowsById(
    store,
    tableName,
    entries.map(entry => entry.id),
  );
  return entries.filter(entry => !storedRows.has(entry.id));
}

async function assertStockTypes(
  store: TenantStore,
  entries: {productId: string}[],
  stockType: StockType,
): Promise<void> {
  const products = await store.getRows(
    'products',
    entries.map(entry => entry.productId),
  );
  products.forEach(product => assertProductStockType(product, stockType));
}

/** A product has at most one opening stock in a branch, whichever device imports it first. */
async function recordOpeningStocks(
  context: OperationContext,
  {branchId, openingStocks}: ImportBatch,
): Promise<void> {
  await assertStockTypes(context.store, openingStocks, 'bulk');
  const movements = openingStocks.map(({productId, pieceCount, totalCostMinor}) => ({
    id: deriveOpeningStockId(productId, branchId),
    productId,
    branchId,
    movementType: 'received' as const,
    pieceDelta: pieceCount,
    totalCostMinor,
  }));
  await recordMovements(context, await omitStoredRows(context.store, 'stockMovements', movements));
}

function isSameUnit(left: ImportedUnit, right: ImportedUnit): boolean {
  return (
    left.productId === right.productId &&
    listUnitSerials(left).some(serial => listUnitSerials(right).includes(serial))
  );
}

/** Returns one issue for the serials that belong to another product, or that have been corrected. */
async function receiveMissingUnits(
  context: OperationContext,
  {branchId, units}: ImportBatch,
): Promise<OperationIssue[]> {
  const {store, businessId} = context;
  await assertStockTypes(store, units, 'serialized');
  const unitsBySerial: Map<string, ImportedUnit> = await findReceivedUnits(
    context,
    units.flatMap(listUnitSerials),
  );
  const missingUnits: ImportedUnit[] = [];
  const items: IssueItem[] = [];
  for (const unit of units) {
    const serials = listUnitSerials(unit);
    const knownUnit = serials.map(serial => unitsBySerial.get(serial)).find(Boolean);
    if (!knownUnit) {
      missingUnits.push(unit);
      serials.forEach(serial => unitsBySerial.set(serial, unit));
    } else if (!isSameUnit(knownUnit, unit)) {
      items.push(await describeStockItem(store, unit.productId, unit));
    }
  }
  await insertUnits(
    context,
    missingUnits.map(unit => ({
      ...unit,
      id: deriveStockUnitId(businessId, unit.serial),
      branchId,
      source: 'purchase',
      supplier: null,
      resalePriceMinor: null,
      resaleWarrantyMonths: null,
    })),
    {eventType: 'received'},
  );
  const detail = items.map(item => item.serial).join(', ');
  return items.length === 0 ? [] : [{reason: 'serial_already_exists', detail, items}];
}

async function findMissingProductId(
  {store}: OperationContext,
  {newProducts, updates, openingStocks, units}: ImportBatch,
): Promise<string | null> {
  const productIds = new Set([
    ...updates.map(update => update.id),
    ...[...openingStocks, ...units].map(entry => entry.productId),
  ]);
  newProducts.forEach(product => productIds.delete(product.id));
  const [missingProduct] = await omitStoredRows(
    store,
    'products',
    [...productIds].map(id => ({id})),
  );
  return missingProduct?.id ?? null;
}

/** One part of a file. Repeating it, on this device or another, adds no product, piece or unit. */
export const importProductsOperation = defineOperation({
  requiredRole: 'stock_clerk',
  payloadSchema: importBatchSchema,
  async applyPayload(context, batch) {
    const missingProductId = await findMissingProductId(context, batch);
    if (missingProductId !== null) {
      return deferOperation({tableName: 'products', rowId: missingProductId});
    }
    const {store} = context;
    await store.insertRows('products', await omitStoredRows(store, 'products', batch.newProducts));
    for (const [index, update] of batch.updates.entries()) {
      const operationId = deriveChildId(context.operationId, `update/${index}`);
      await updateProductOperation.applyPayload({...context, operationId}, update);
    }
    await recordOpeningStocks(context, batch);
    return createOutcome([
      ...(await receiveMissingUnits(context, batch)),
      ...(await checkReference(store, 'branches', batch.branchId, {})),
    ]);
  },
});
