import {z} from 'zod';
import type {StockUnit} from '../../entities/inventory';
import type {Sale, SaleLine} from '../../entities/sales';
import {calculateWarrantyUntil} from '../../service/warranty';
import {idSchema, serialSchema} from '../../validation/fields';
import {defineOperation, type OperationContext} from '../definition';
import {createUnitIssue} from '../issues';
import {
  APPLIED,
  createOutcome,
  deferOperation,
  OperationRejectedError,
  type OperationIssue,
} from '../outcome';
import {getUnitCost} from '../stock/stockCosts';
import {
  markUnitSold,
  NO_SALE_LINK,
  resolveUnit,
  settleUnitConflict,
  updateUnit,
} from '../stock/stockUnits';
import {requireRow, type TenantStore} from '../tenantStore';
import {endConflictIfResolved, recordCorrection} from './saleRows';

/** A line keeps its unit once that has a claim or has been replaced, returned or bought back. */
export function canChangeUnit(line: SaleLine, heldUnits: readonly StockUnit[]): boolean {
  return heldUnits.some(
    ({id, currentSaleLineId, status}) =>
      id === line.stockUnitId && currentSaleLineId === line.id && status === 'sold',
  );
}

/** A used unit has its own warranty and none of the new model's terms. */
async function getLineWarranty(
  store: TenantStore,
  {saleDate}: Sale,
  line: SaleLine,
  unit: StockUnit,
): Promise<Pick<SaleLine, 'isUsed' | 'warrantyUntil' | 'warrantyTermsText'>> {
  const isUsed = unit.source === 'trade_in';
  if (!isUsed && !line.isUsed) {
    return {isUsed, warrantyUntil: line.warrantyUntil, warrantyTermsText: line.warrantyTermsText};
  }
  const product = await requireRow(store, 'products', unit.productId);
  const warrantyMonths = unit.resaleWarrantyMonths ?? product.warrantyMonths;
  return {
    isUsed,
    warrantyUntil: calculateWarrantyUntil(saleDate, warrantyMonths),
    warrantyTermsText: isUsed ? '' : product.warrantyTermsText,
  };
}

/** Another device can have corrected the product after the user chose the unit. */
async function hasEverHadProduct(
  store: TenantStore,
  unit: StockUnit,
  productId: string | null,
): Promise<boolean> {
  const events = await store.findRows('unitEvents', 'stockUnitId', unit.id);
  return (
    unit.productId === productId ||
    events.some(({previousFields}) => previousFields?.productId === productId)
  );
}

/** Sells the in-stock `unit` on `line`, at the line's price. It does not release the previous unit. */
export async function assignLineUnit(
  context: OperationContext,
  sale: Sale,
  line: SaleLine,
  unit: StockUnit,
): Promise<OperationIssue[]> {
  if (!(await hasEverHadProduct(context.store, unit, line.productId))) {
    throw new OperationRejectedError(
      'invalid_operation',
      `unit ${unit.id} is not of product ${line.productId}`,
      unit.serial,
    );
  }
  const changes = {
    ...(await getLineWarranty(context.store, sale, line, unit)),
    stockUnitId: unit.id,
    serial: unit.serial,
    secondarySerial: unit.secondarySerial,
    costMinor: getUnitCost(unit),
    hasConflict: false,
  };
  await markUnitSold(context, unit.id, {...line, ...changes});
  await context.store.updateRow('saleLines', line.id, changes);
  if (line.stockUnitId !== null && line.stockUnitId !== unit.id) {
    await recordCorrection(context, sale.id, {
      correctionType: 'unit',
      previousUnitId: line.stockUnitId,
      previousSerial: line.serial ?? '',
      serial: unit.serial,
    });
  }
  return unit.productId === line.productId
    ? []
    : [await createUnitIssue(context.store, 'sold_unit_changed', unit)];
}

export const changeSaleUnitOperation = defineOperation({
  requiredRole: 'owner',
  movesMoneyOrGoods: true,
  payloadSchema: z.object({
    saleId: idSchema,
    saleLineId: idSchema,
    /** The line's unit as the device knew it. */
    previousUnitId: idSchema,
    previousSerial: serialSchema.optional(),
    stockUnitId: idSchema,
    serial: serialSchema.optional(),
  }),
  async applyPayload(context, payload) {
    const {store} = context;
    const {saleId, saleLineId, previousUnitId, previousSerial, stockUnitId} = payload;
    const unit = await resolveUnit(store, payload);
    if (!unit) {
      return deferOperation({tableName: 'stockUnits', rowId: stockUnitId});
    }
    const sale = await store.getRow('sales', saleId);
    if (!sale) {
      return deferOperation({tableName: 'sales', rowId: saleId}, {detail: unit.serial});
    }
    const line = await requireRow(store, 'saleLines', saleLineId);
    if (line.stockUnitId === unit.id && unit.currentSaleLineId === saleLineId) {
      return APPLIED;
    }
    const heldUnits = await store.findRows('stockUnits', 'currentSaleId', saleId);
    // The device may not have known that its own sale is in conflict.
    const isLineInConflict = line.hasConflict && sale.syncState === 'conflict';
    const isLineChangeable =
      line.saleId === saleId &&
      (line.stockUnitId === previousUnitId || line.serial === previousSerial) &&
      (isLineInConflict || canChangeUnit(line, heldUnits));
    if (!isLineChangeable || unit.status !== 'in_stock') {
      return createOutcome([await createUnitIssue(store, 'unit_not_changed', unit)]);
    }
    const issues = await assignLineUnit(context, sale, line, unit);
    await endConflictIfResolved(store, sale);
    const previousUnit = heldUnits.find(({currentSaleLineId}) => currentSaleLineId === saleLineId);
    if (previousUnit) {
      await updateUnit(
        context,
        previousUnit.id,
        {...NO_SALE_LINK, status: 'in_stock'},
        {eventType: 'sale_corrected', referenceId: saleId},
      );
      await settleUnitConflict(context, previousUnit);
    }
    return createOutcome(issues);
  },
});
