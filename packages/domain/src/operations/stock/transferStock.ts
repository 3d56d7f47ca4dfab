import {z} from 'zod';
import type {StockUnit, TransferredItem} from '../../entities/inventory';
import {createIntegerSchema, idSchema, serialSchema} from '../../validation/fields';
import {LIMITS} from '../../validation/limits';
import {defineOperation, type OperationContext} from '../definition';
import {checkReference, createUnitIssue, describeStockItem} from '../issues';
import {isAfterOperation} from '../operationOrder';
import {createOutcome, deferOperation, type IssueItem, type OperationIssue} from '../outcome';
import {recordMovements, type MovementFields} from './bulkStock';
import {isConcurrentTransfer, listSimilarTransfers} from './repeatedTransfers';
import {assertStockType} from './stockOperations';
import {resolveUnit, updateUnit} from './stockUnits';

const transferPayloadSchema = z
  .object({
    sourceBranchId: idSchema,
    targetBranchId: idSchema,
    units: z
      .array(z.object({stockUnitId: idSchema, serial: serialSchema}))
      .max(LIMITS.transferItemCount),
    quantities: z
      .array(
        z.object({
          productId: idSchema,
          pieceCount: createIntegerSchema(1, LIMITS.movementPieceCount),
        }),
      )
      .max(LIMITS.transferItemCount),
  })
  .refine(
    ({units, quantities}) => units.length + quantities.length > 0,
    'units and quantities are both empty',
  )
  .refine(
    ({sourceBranchId, targetBranchId}) => sourceBranchId !== targetBranchId,
    'targetBranchId equals sourceBranchId',
  );

type Transfer = z.output<typeof transferPayloadSchema> & {sourceName: string; targetName: string};

interface TransferResult {
  /** The goods whose branch changed. */
  items: TransferredItem[];
  issues: OperationIssue[];
}

async function describeItem(
  {store}: OperationContext,
  productId: string,
  fields: Partial<IssueItem>,
): Promise<TransferredItem> {
  const product = await store.getRow('products', productId);
  return {
    ...(await describeStockItem(store, productId, fields)),
    variant: product?.variant ?? null,
  };
}

async function hasLaterBranchChange(context: OperationContext, unit: StockUnit): Promise<boolean> {
  const events = await context.store.findRows('unitEvents', 'stockUnitId', unit.id);
  return events.some(
    ({eventType, createdAt}) =>
      ['transferred', 'sale_voided', 'returned', 'replaced', 'traded_in'].includes(eventType) &&
      isAfterOperation(context, createdAt),
  );
}

async function transferUnits(
  context: OperationContext,
  transfer: Transfer,
): Promise<TransferResult> {
  const {store, operationId} = context;
  const {targetBranchId, sourceName, targetName} = transfer;
  const result: TransferResult = {items: [], issues: []};
  for (const reference of transfer.units) {
    const unit = await resolveUnit(store, reference);
    if (!unit) {
      result.issues.push({reason: 'missing_reference', detail: reference.serial});
      continue;
    }
    // Both branches can record the same transfer, and the unit can have moved again since.
    if (unit.branchId === targetBranchId || (await hasLaterBranchChange(context, unit))) {
      continue;
    }
    if (unit.currentSaleId !== null) {
      result.issues.push(await createUnitIssue(store, 'sold_unit_changed', unit));
      continue;
    }
    await updateUnit(
      context,
      unit.id,
      {branchId: targetBranchId},
      {eventType: 'transferred', referenceId: operationId, note: `${sourceName} → ${targetName}`},
    );
    result.items.push(await describeItem(context, unit.productId, unit));
  }
  return result;
}

/** Skips a quantity that another transfer has moved together with one of `skippedSerials`. */
async function transferQuantities(
  context: OperationContext,
  transfer: Transfer,
  skippedSerials: string[],
): Promise<TransferResult> {
  const {store, operationId} = context;
  const result: TransferResult = {items: [], issues: []};
  const movements: MovementFields[] = [];
  for (const {productId, pieceCount} of transfer.quantities) {
    await assertStockType(store, productId, 'bulk');
    const similarTransfers = await listSimilarTransfers(context, transfer, {productId, pieceCount});
    const similarSerials = similarTransfers.flatMap(({items}) => items.map(({serial}) => serial));
    if (skippedSerials.some(serial => similarSerials.includes(serial))) {
      continue;
    }
    const item = await describeItem(context, productId, {pieceCount});
    if (similarTransfers.some(similarTransfer => isConcurrentTransfer(context, similarTransfer))) {
      result.issues.push({reason: 'transfer_repeated', items: [item]});
    }
    result.items.push(item);
    result.issues.push(...(await checkReference(store, 'products', productId, {items: [item]})));
    movements.push(
      {
        productId,
        branchId: transfer.sourceBranchId,
        movementType: 'transferred_out',
        pieceDelta: -pieceCount,
        referenceId: operationId,
        note: transfer.targetName,
      },
      {
        productId,
        branchId: transfer.targetBranchId,
        movementType: 'transferred_in',
        pieceDelta: pieceCount,
        referenceId: operationId,
        note: transfer.sourceName,
      },
    );
  }
  await recordMovements(context, movements);
  return result;
}

/** The goods have left, so each item that can be transferred is, whatever became of the others. */
export const transferStockOperation = defineOperation({
  requiredRole: 'stock_clerk',
  payloadSchema: transferPayloadSchema,
  async applyPayload(context, payload) {
    const {store, operationId, authorId, createdAt} = context;
    const {sourceBranchId, targetBranchId} = payload;
    const sourceBranch = await store.getRow('branches', sourceBranchId);
    const targetBranch = await store.getRow('branches', targetBranchId);
    if (!sourceBranch || !targetBranch) {
      return deferOperation({
        tableName: 'branches',
        rowId: sourceBranch ? targetBranchId : sourceBranchId,
      });
    }
    const transfer = {...payload, sourceName: sourceBranch.name, targetName: targetBranch.name};
    const unitResult = await transferUnits(context, transfer);
    const skippedSerials = payload.units
      .map(unit => unit.serial)
      .filter(serial => !unitResult.items.some(item => item.serial === serial));
    const results = [unitResult, await transferQuantities(context, transfer, skippedSerials)];
    const items = results.flatMap(result => result.items);
    if (items.length > 0) {
      await store.insertRows('stockTransfers', [
        {id: operationId, sourceBranchId, targetBranchId, items, staffId: authorId, createdAt},
      ]);
    }
    return createOutcome(results.flatMap(result => result.issues));
  },
});
