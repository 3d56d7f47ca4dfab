import {z} from 'zod';
import {UNIT_SOURCES, type CorrectableUnitFields, type StockUnit} from '../../entities/inventory';
import {
  amountSchema,
  idSchema,
  nameSchema,
  serialInputSchema,
  serialSchema,
  timestampSchema,
  warrantyMonthsSchema,
} from '../../validation/fields';
import {defineOperation, type OperationContext} from '../definition';
import {createChangesSchema, hasFieldChanges, pickChangedFields} from '../fieldChanges';
import {createUnitIssue} from '../issues';
import {acceptLatestChanges, isAfterOperation} from '../operationOrder';
import {APPLIED, createOutcome, deferOperation} from '../outcome';
import type {TenantStore} from '../tenantStore';
import {assertStockType} from './stockOperations';
import {findUnitBySerial, findUnitBySerials, insertUnit, updateUnit} from './stockUnits';

const correctableFieldsSchema = z.object({
  productId: idSchema,
  serial: serialInputSchema,
  secondarySerial: serialInputSchema.nullable(),
  costMinor: amountSchema,
  resalePriceMinor: amountSchema,
  resaleWarrantyMonths: warrantyMonthsSchema,
});

const previousUnitSchema = z.object({
  productId: idSchema,
  branchId: idSchema,
  serial: serialSchema,
  secondarySerial: serialSchema.nullable(),
  source: z.enum(UNIT_SOURCES),
  supplier: nameSchema.nullable(),
  costMinor: amountSchema,
  resalePriceMinor: amountSchema.nullable(),
  resaleWarrantyMonths: warrantyMonthsSchema.nullable(),
  receivedAt: timestampSchema,
});

type PreviousUnit = z.output<typeof previousUnitSchema>;

interface CorrectionTarget {
  unit: StockUnit | null;
  /** Whether the device's own unit was never stored, because `unit` already had its serial. */
  isDuplicate: boolean;
}

/** A later trade-in or restock replaces `unit.receivedAt`, but the timeline keeps every time. */
async function wasReceivedAt(
  store: TenantStore,
  unit: StockUnit,
  timestamp: string,
): Promise<boolean> {
  const events = await store.findRows('unitEvents', 'stockUnitId', unit.id);
  return unit.receivedAt === timestamp || events.some(event => event.createdAt === timestamp);
}

/** The serial is what may be wrong here, so the time of receipt decides between it and the id. */
async function findCorrectionTarget(
  store: TenantStore,
  stockUnitId: string,
  previousUnit: PreviousUnit | undefined,
): Promise<CorrectionTarget> {
  const unitWithId = await store.getRow('stockUnits', stockUnitId);
  if (!previousUnit) {
    return {unit: unitWithId, isDuplicate: false};
  }
  const unitWithSerial = await findUnitBySerials(store, previousUnit);
  for (const unit of [unitWithId, unitWithSerial]) {
    if (unit && (await wasReceivedAt(store, unit, previousUnit.receivedAt))) {
      return {unit, isDuplicate: false};
    }
  }
  return {unit: unitWithSerial ?? unitWithId, isDuplicate: unitWithSerial !== null};
}

/** Only a used unit has a price and a warranty of its own. */
function applyChanges<Unit extends PreviousUnit>(
  unit: Unit,
  changes: Partial<CorrectableUnitFields> | null,
): Unit {
  const correctedUnit = {...unit, ...changes};
  return {
    ...correctedUnit,
    ...(correctedUnit.secondarySerial === correctedUnit.serial && {secondarySerial: null}),
    ...(unit.source !== 'trade_in' && {resalePriceMinor: null, resaleWarrantyMonths: null}),
  };
}

/** A later trade-in of the unit has replaced every correctable field but the serials. */
async function omitSupersededChanges(
  context: OperationContext,
  stockUnitId: string,
  changes: Partial<CorrectableUnitFields>,
): Promise<Partial<CorrectableUnitFields>> {
  const events = await context.store.findRows('unitEvents', 'stockUnitId', stockUnitId);
  const hasLaterTradeIn = events.some(
    ({eventType, eventIndex, createdAt}) =>
      eventType === 'traded_in' && eventIndex > 0 && isAfterOperation(context, createdAt),
  );
  const serialEntries = Object.entries(changes).filter(([fieldName]) =>
    ['serial', 'secondarySerial'].includes(fieldName),
  );
  return hasLaterTradeIn ? Object.fromEntries(serialEntries) : changes;
}

/**
 * The unit keeps its id, so other devices' queued operations still refer to it. If one of them has
 * sold it, the unit is corrected and the sale keeps what its receipt says.
 */
export const correctUnitOperation = defineOperation({
  requiredRole: 'stock_clerk',
  payloadSchema: z.object({
    stockUnitId: idSchema,
    /** The unit as the device knew it. */
    previousUnit: previousUnitSchema.optional(),
    changes: createChangesSchema(correctableFieldsSchema),
  }),
  async applyPayload(context, {stockUnitId, previousUnit, changes}) {
    const {store} = context;
    const {unit, isDuplicate} = await findCorrectionTarget(store, stockUnitId, previousUnit);
    if (!unit) {
      return deferOperation(
        {tableName: 'stockUnits', rowId: stockUnitId},
        {detail: changes.serial},
      );
    }
    const {productId = unit.productId} = changes;
    if (!(await store.hasRow('products', 'id', productId))) {
      return deferOperation({tableName: 'products', rowId: productId}, {detail: unit.serial});
    }
    await assertStockType(store, productId, 'serialized');
    for (const serial of [changes.serial, changes.secondarySerial]) {
      const otherUnit = serial ? await findUnitBySerial(store, serial) : null;
      if (serial && otherUnit && otherUnit.id !== unit.id) {
        return createOutcome([
          await createUnitIssue(store, 'serial_already_exists', {...otherUnit, serial}),
          await createUnitIssue(store, 'duplicate_serial_corrected', unit),
        ]);
      }
    }

    const deviceUnit = previousUnit && applyChanges(previousUnit, changes);
    if (isDuplicate && deviceUnit && !(await findUnitBySerials(store, deviceUnit))) {
      // There are two units, as there would be had this device synced first.
      await insertUnit({...context, createdAt: deviceUnit.receivedAt}, deviceUnit, {
        eventType: 'received',
        note: deviceUnit.supplier,
      });
      return createOutcome([await createUnitIssue(store, 'duplicate_serial_corrected', unit)]);
    }

    const currentChanges = await omitSupersededChanges(context, unit.id, changes);
    const correctedUnit = applyChanges(
      unit,
      await acceptLatestChanges(context, unit.id, currentChanges),
    );
    const changedFields = pickChangedFields(unit, correctedUnit);
    if (!hasFieldChanges(changedFields)) {
      return APPLIED;
    }
    const previousFields = pickChangedFields(correctedUnit, unit);
    await updateUnit(context, unit.id, changedFields, {eventType: 'corrected', previousFields});
    return unit.currentSaleId === null
      ? APPLIED
      : createOutcome([await createUnitIssue(store, 'sold_unit_changed', correctedUnit)]);
  },
});
