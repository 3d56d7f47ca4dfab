import {z} from 'zod';
import type {Product, StockUnit, UnitEventType, UnitStatus} from '../../entities/inventory';
import {getStockType, type StockType} from '../../stock/products';
import {
  amountSchema,
  createIntegerSchema,
  idSchema,
  nameSchema,
  noteSchema,
  pieceCountSchema,
  serialSchema,
  warrantyMonthsSchema,
} from '../../validation/fields';
import {LIMITS} from '../../validation/limits';
import {defineOperation, type OperationContext} from '../definition';
import {checkReference, createUnitIssue, describeStockItem} from '../issues';
import {
  APPLIED,
  createOutcome,
  deferOperation,
  OperationRejectedError,
  type IssueItem,
  type OperationOutcome,
} from '../outcome';
import type {TenantStore} from '../tenantStore';
import {getRecordedPieceCount, recordMovements, type MovementFields} from './bulkStock';
import {findUnitBySerials, insertUnit, resolveUnit, updateUnit} from './stockUnits';

export const WRITE_OFF_SOURCE_STATUSES: UnitStatus[] = ['in_stock', 'returned'];
export const RESTOCK_SOURCE_STATUSES: UnitStatus[] = ['returned', 'written_off'];

const stockKeySchema = z.object({productId: idSchema, branchId: idSchema});
const statusChangeSchema = z.object({
  stockUnitId: idSchema,
  serial: serialSchema.optional(),
  reason: noteSchema,
});

export const unitSerialsSchema = z.object({
  serial: serialSchema,
  secondarySerial: serialSchema.nullable(),
});

/** Rejects the operation if the product is not stocked as `stockType`, which never changes. */
export async function assertStockType(
  store: TenantStore,
  productId: string,
  stockType: StockType,
): Promise<void> {
  const product = await store.getRow('products', productId);
  if (product) {
    assertProductStockType(product, stockType);
  }
}

export function assertProductStockType(product: Product, stockType: StockType): void {
  if (getStockType(product) !== stockType) {
    throw new OperationRejectedError(
      'wrong_stock_type',
      `product ${product.id} is not ${stockType}`,
    );
  }
}

/** Like a sale, a movement is stored even if its product or branch is missing. */
async function moveBulkStock(
  context: OperationContext,
  movement: MovementFields,
): Promise<OperationOutcome> {
  const {store} = context;
  const {productId, branchId, pieceDelta} = movement;
  await assertStockType(store, productId, 'bulk');
  await recordMovements(context, [movement]);
  const items = [await describeStockItem(store, productId, {pieceCount: pieceDelta})];
  return createOutcome([
    ...(await checkReference(store, 'products', productId, {items})),
    ...(await checkReference(store, 'branches', branchId, {items})),
  ]);
}

interface UnitStatusChange {
  sourceStatuses: UnitStatus[];
  status: UnitStatus;
  eventType: UnitEventType;
  otherChanges?: Partial<StockUnit>;
}

/** Leaves a unit unchanged if a customer holds it or another device made the same change. */
async function changeUnitStatus(
  context: OperationContext,
  {stockUnitId, serial, reason}: z.output<typeof statusChangeSchema>,
  {sourceStatuses, status, eventType, otherChanges}: UnitStatusChange,
): Promise<OperationOutcome> {
  const unit = await resolveUnit(context.store, {stockUnitId, serial});
  if (!unit) {
    return deferOperation({tableName: 'stockUnits', rowId: stockUnitId}, {detail: serial});
  }
  if (unit.status === status) {
    return APPLIED;
  }
  if (!sourceStatuses.includes(unit.status)) {
    return createOutcome([await createUnitIssue(context.store, 'invalid_unit_status', unit)]);
  }
  await updateUnit(context, unit.id, {...otherChanges, status}, {eventType, note: reason});
  return APPLIED;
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
    const {store} = context;
    const {productId, branchId} = stockKey;
    await assertStockType(store, productId, 'serialized');
    const productItem = await describeStockItem(store, productId, {});
    const items = units.map(({serial}) => ({...productItem, serial}));
    if (!(await store.hasRow('products', 'id', productId))) {
      return deferOperation({tableName: 'products', rowId: productId}, {items});
    }
    const duplicateItems: IssueItem[] = [];
    for (const serials of units) {
      if (await findUnitBySerials(store, serials)) {
        duplicateItems.push({...productItem, serial: serials.serial});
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
    const issues = await checkReference(store, 'branches', branchId, {items});
    if (duplicateItems.length > 0) {
      const detail = duplicateItems.map(item => item.serial).join(', ');
      issues.push({reason: 'serial_already_exists', detail, items: duplicateItems});
    }
    return createOutcome(issues);
  },
});

export const receiveBulkOperation = defineOperation({
  requiredRole: 'stock_clerk',
  payloadSchema: stockKeySchema.extend({
    supplier: nameSchema.nullable(),
    totalCostMinor: amountSchema,
    pieceCount: createIntegerSchema(1, LIMITS.movementPieceCount),
  }),
  applyPayload: (context, {pieceCount, supplier, totalCostMinor, ...stockKey}) =>
    moveBulkStock(context, {
      ...stockKey,
      movementType: 'received',
      pieceDelta: pieceCount,
      note: supplier,
      totalCostMinor,
    }),
});

/** States the stock at the operation's time, in whatever order the other movements sync. */
export const adjustBulkOperation = defineOperation({
  requiredRole: 'stock_clerk',
  payloadSchema: stockKeySchema.extend({countedPieceCount: pieceCountSchema, reason: noteSchema}),
  applyPayload: async (context, {countedPieceCount, reason, ...stockKey}) =>
    moveBulkStock(context, {
      ...stockKey,
      movementType: 'adjusted',
      pieceDelta: countedPieceCount - (await getRecordedPieceCount(context, stockKey)),
      countedPieceCount,
      note: reason,
    }),
});

export const writeOffUnitOperation = defineOperation({
  requiredRole: 'stock_clerk',
  payloadSchema: statusChangeSchema,
  applyPayload: (context, payload) =>
    changeUnitStatus(context, payload, {
      sourceStatuses: WRITE_OFF_SOURCE_STATUSES,
      status: 'written_off',
      eventType: 'written_off',
    }),
});

const resaleTermsSchema = z.object({
  resalePriceMinor: amountSchema,
  resaleWarrantyMonths: warrantyMonthsSchema,
});

/** A serial cannot be received twice, so a repaired or recovered unit is restocked instead. */
export const restockUnitOperation = defineOperation({
  requiredRole: 'stock_clerk',
  payloadSchema: statusChangeSchema.extend({
    /** Makes it a used unit. */
    resaleTerms: resaleTermsSchema.optional(),
  }),
  applyPayload: (context, payload) =>
    changeUnitStatus(context, payload, {
      sourceStatuses: RESTOCK_SOURCE_STATUSES,
      status: 'in_stock',
      eventType: 'restocked',
      otherChanges: payload.resaleTerms && {
        ...payload.resaleTerms,
        source: 'trade_in',
        receivedAt: context.createdAt,
      },
    }),
});
