import {z} from 'zod';
import type {CorrectableUnitFields, StockUnit} from '../../entities/inventory';
import {
  amountSchema,
  idSchema,
  serialInputSchema,
  warrantyMonthsSchema,
} from '../../validation/fields';
import {defineOperation, type OperationContext} from '../definition';
import {createChangesSchema, hasFieldChanges, pickChangedFields} from '../fieldChanges';
import {createUnitIssue} from '../issues';
import {acceptLatestChanges, isAfterOperation} from '../operationOrder';
import {APPLIED, createOutcome, deferOperation} from '../outcome';
import {assertStockType} from './stockOperations';
import {findUnitBySerial, updateUnit} from './stockUnits';

const correctableFieldsSchema = z.object({
  productId: idSchema,
  serial: serialInputSchema,
  secondarySerial: serialInputSchema.nullable(),
  costMinor: amountSchema,
  resalePriceMinor: amountSchema,
  resaleWarrantyMonths: warrantyMonthsSchema,
});

/** Only a used unit has a price and a warranty of its own. */
function applyChanges(unit: StockUnit, changes: Partial<CorrectableUnitFields> | null): StockUnit {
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
    changes: createChangesSchema(correctableFieldsSchema),
  }),
  async applyPayload(context, {stockUnitId, changes}) {
    const {store} = context;
    const unit = await store.getRow('stockUnits', stockUnitId);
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
      if (serial && otherUnit && otherUnit.id !== stockUnitId) {
        return createOutcome([
          await createUnitIssue(store, 'serial_already_exists', {...otherUnit, serial}),
        ]);
      }
    }

    const currentChanges = await omitSupersededChanges(context, stockUnitId, changes);
    const correctedUnit = applyChanges(
      unit,
      await acceptLatestChanges(context, stockUnitId, currentChanges),
    );
    const changedFields = pickChangedFields(unit, correctedUnit);
    if (!hasFieldChanges(changedFields)) {
      return APPLIED;
    }
    const previousFields = pickChangedFields(correctedUnit, unit);
    await updateUnit(context, stockUnitId, changedFields, {eventType: 'corrected', previousFields});
    return unit.currentSaleId === null
      ? APPLIED
      : createOutcome([await createUnitIssue(store, 'sold_unit_changed', correctedUnit)]);
  },
});
