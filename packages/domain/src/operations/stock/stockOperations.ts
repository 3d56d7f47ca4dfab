import {z} from 'zod';
import type {UnitStatus} from '../../entities/inventory';
import {
  amountSchema,
  createIntegerSchema,
  idSchema,
  nameSchema,
  noteSchema,
  serialSchema,
} from '../../validation/fields';
import {LIMITS} from '../../validation/limits';
import {defineOperation} from '../definition';
import {APPLIED, createConflict, OperationRejectedError} from '../outcome';
import {requireRow, type TenantStore} from '../tenantStore';
import {recordMovements} from './bulkStock';
import {findUnitBySerials, insertUnit, updateUnit} from './stockUnits';

export const WRITE_OFF_SOURCE_STATUSES: UnitStatus[] = ['in_stock', 'returned'];
export const RESTOCK_SOURCE_STATUSES: UnitStatus[] = ['returned', 'written_off'];

const stockKeySchema = z.object({productId: idSchema, branchId: idSchema});
const unitCorrectionSchema = z.object({stockUnitId: idSchema, reason: noteSchema});

export const unitSerialsSchema = z.object({
  serial: serialSchema,
  secondarySerial: serialSchema.nullable(),
});

/** Rejects the operation unless the branch exists and the product is stocked as `stockType`. */
export async function assertStockType(
  store: TenantStore,
  {productId, branchId}: z.output<typeof stockKeySchema>,
  stockType: 'serialized' | 'bulk',
): Promise<void> {
  await requireRow(store, 'branches', branchId);
  const product = await requireRow(store, 'products', productId);
  if (product.serialized !== (stockType === 'serialized')) {
    throw new OperationRejectedError(
      'wrong_stock_type',
      `product ${productId} is not ${stockType}`,
    );
  }
}

async function assertUnitStatus(
  store: TenantStore,
  stockUnitId: string,
  allowedStatuses: UnitStatus[],
): Promise<void> {
  const unit = await requireRow(store, 'stockUnits', stockUnitId);
  if (!allowedStatuses.includes(unit.status)) {
    throw new OperationRejectedError(
      'invalid_unit_status',
      `unit ${stockUnitId} has status ${unit.status}`,
      unit.serial,
    );
  }
}

/** Never changes an existing unit. A known serial is a conflict, and the other units are received. */
export const receiveUnitsOperation = defineOperation({
  requiredRole: 'stock_clerk',
  payloadSchema: stockKeySchema.extend({
    supplier: nameSchema.nullable(),
    unitCostMinor: amountSchema,
    units: z.array(unitSerialsSchema).min(1).max(LIMITS.receivedUnitCount),
  }),
  async applyPayload(context, {units, supplier, unitCostMinor, ...stockKey}) {
    await assertStockType(context.store, stockKey, 'serialized');
    const duplicateSerials: string[] = [];
    for (const serials of units) {
      if (await findUnitBySerials(context.store, serials)) {
        duplicateSerials.push(serials.serial);
        continue;
      }
      await insertUnit(
        context,
        {
          ...stockKey,
          ...serials,
          source: 'purchase',
          supplier,
          costMinor: unitCostMinor,
          resalePriceMinor: null,
          resaleWarrantyMonths: null,
        },
        {eventType: 'received', note: supplier},
      );
    }
    return duplicateSerials.length > 0
      ? createConflict('serial_already_exists', duplicateSerials.join(', '))
      : APPLIED;
  },
});

export const receiveBulkOperation = defineOperation({
  requiredRole: 'stock_clerk',
  payloadSchema: stockKeySchema.extend({
    supplier: nameSchema.nullable(),
    totalCostMinor: amountSchema,
    pieceCount: createIntegerSchema(1, LIMITS.movementPieceCount),
  }),
  async applyPayload(context, {pieceCount, supplier, totalCostMinor, ...stockKey}) {
    await assertStockType(context.store, stockKey, 'bulk');
    await recordMovements(context, [
      {
        ...stockKey,
        movementType: 'received',
        pieceDelta: pieceCount,
        note: supplier,
        totalCostMinor,
      },
    ]);
    return APPLIED;
  },
});

/** Takes a difference and not a count, so that other devices' offline sales still apply. */
export const adjustBulkOperation = defineOperation({
  requiredRole: 'stock_clerk',
  payloadSchema: stockKeySchema.extend({
    pieceDelta: createIntegerSchema(-LIMITS.movementPieceCount, LIMITS.movementPieceCount),
    reason: noteSchema,
  }),
  async applyPayload(context, {pieceDelta, reason, ...stockKey}) {
    await assertStockType(context.store, stockKey, 'bulk');
    await recordMovements(context, [
      {...stockKey, movementType: 'adjusted', pieceDelta, note: reason},
    ]);
    return APPLIED;
  },
});

export const writeOffUnitOperation = defineOperation({
  requiredRole: 'stock_clerk',
  payloadSchema: unitCorrectionSchema,
  async applyPayload(context, {stockUnitId, reason}) {
    await assertUnitStatus(context.store, stockUnitId, WRITE_OFF_SOURCE_STATUSES);
    await updateUnit(
      context,
      stockUnitId,
      {status: 'written_off'},
      {eventType: 'written_off', note: reason},
    );
    return APPLIED;
  },
});

/** A serial cannot be received twice, so a repaired or recovered unit is restocked instead. */
export const restockUnitOperation = defineOperation({
  requiredRole: 'stock_clerk',
  payloadSchema: unitCorrectionSchema,
  async applyPayload(context, {stockUnitId, reason}) {
    await assertUnitStatus(context.store, stockUnitId, RESTOCK_SOURCE_STATUSES);
    await updateUnit(
      context,
      stockUnitId,
      {status: 'in_stock'},
      {eventType: 'restocked', note: reason},
    );
    return APPLIED;
  },
});
