import {z} from 'zod';
import {deriveId} from '../../entities/ids';
import type {Product} from '../../entities/inventory';
import {amountSchema, createIntegerSchema, idSchema} from '../../validation/fields';
import {LIMITS} from '../../validation/limits';
import {defineOperation, type OperationContext} from '../definition';
import {checkReference, describeStockItem} from '../issues';
import {createOutcome, deferOperation, type IssueItem, type OperationIssue} from '../outcome';
import {recordMovements, type MovementFields} from './bulkStock';
import {productSchema, updateProductOperation} from './productOperations';
import {assertStockType, unitSerialsSchema} from './stockOperations';
import {findUnitBySerials, insertUnit} from './stockUnits';

const openingStockSchema = z.object({
  productId: idSchema,
  pieceCount: createIntegerSchema(1, LIMITS.movementPieceCount),
  totalCostMinor: amountSchema,
});
const importedUnitSchema = unitSerialsSchema.extend({productId: idSchema, costMinor: amountSchema});

const importBatchSchema = z.object({
  branchId: idSchema,
  newProducts: z.array(productSchema).max(LIMITS.importBatchSize),
  updates: z.array(updateProductOperation.payloadSchema).max(LIMITS.importBatchSize),
  openingStocks: z.array(openingStockSchema).max(LIMITS.importBatchSize),
  units: z.array(importedUnitSchema).max(LIMITS.importBatchSize),
});
export type ImportBatch = z.output<typeof importBatchSchema>;

async function insertMissingProducts(
  {store}: OperationContext,
  products: Product[],
): Promise<void> {
  const missingProducts: Product[] = [];
  for (const product of products) {
    if (!(await store.hasRow('products', 'id', product.id))) {
      missingProducts.push(product);
    }
  }
  await store.insertRows('products', missingProducts);
}

/** A product has at most one opening stock in a branch, whichever device imports it first. */
async function recordOpeningStocks(
  context: OperationContext,
  {branchId, openingStocks}: ImportBatch,
): Promise<void> {
  const movements: MovementFields[] = [];
  for (const {productId, pieceCount, totalCostMinor} of openingStocks) {
    await assertStockType(context.store, productId, 'bulk');
    const id = deriveId(productId, `openingStock/${branchId}`);
    if (!(await context.store.hasRow('stockMovements', 'id', id))) {
      movements.push({
        id,
        productId,
        branchId,
        movementType: 'received',
        pieceDelta: pieceCount,
        totalCostMinor,
      });
    }
  }
  await recordMovements(context, movements);
}

/** Returns one issue for the serials that belong to another product. */
async function receiveMissingUnits(
  context: OperationContext,
  {branchId, units}: ImportBatch,
): Promise<OperationIssue[]> {
  const {store} = context;
  const items: IssueItem[] = [];
  for (const unit of units) {
    await assertStockType(store, unit.productId, 'serialized');
    const storedUnit = await findUnitBySerials(store, unit);
    if (!storedUnit) {
      await insertUnit(
        context,
        {
          ...unit,
          branchId,
          source: 'purchase',
          supplier: null,
          resalePriceMinor: null,
          resaleWarrantyMonths: null,
        },
        {eventType: 'received'},
      );
    } else if (storedUnit.productId !== unit.productId) {
      items.push(await describeStockItem(store, unit.productId, unit));
    }
  }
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
  for (const productId of productIds) {
    if (!(await store.hasRow('products', 'id', productId))) {
      return productId;
    }
  }
  return null;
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
    await insertMissingProducts(context, batch.newProducts);
    for (const update of batch.updates) {
      await updateProductOperation.applyPayload(context, update);
    }
    await recordOpeningStocks(context, batch);
    return createOutcome([
      ...(await receiveMissingUnits(context, batch)),
      ...(await checkReference(context.store, 'branches', batch.branchId, {})),
    ]);
  },
});
