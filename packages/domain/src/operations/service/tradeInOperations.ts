import {z} from 'zod';
import {getDhakaDate} from '../../dates/dhakaTime';
import type {StockUnit} from '../../entities/inventory';
import {PAYOUT_METHODS} from '../../entities/payments';
import {PHONE_VERIFICATION_METHODS, TRADE_IN_GRADES} from '../../entities/service';
import {normalizeSerial} from '../../text/identifiers';
import {
  amountSchema,
  idSchema,
  nameSchema,
  nidSchema,
  phoneSchema,
  photoIdsSchema,
  positiveAmountSchema,
  warrantyMonthsSchema,
} from '../../validation/fields';
import {createIssueParams} from '../../validation/validationCodes';
import {defineOperation, type OperationContext} from '../definition';
import {checkReference, createUnitIssue} from '../issues';
import {appendPayments} from '../ledger';
import {createOutcome, deferOperation} from '../outcome';
import {productSchema} from '../stock/productOperations';
import {assertStockType, unitSerialsSchema} from '../stock/stockOperations';
import {
  insertUnit,
  listUnitsBySerials,
  NO_SALE_LINK,
  updateUnit,
  type UnitEventFields,
} from '../stock/stockUnits';
import {assertNewRow, insertNewRow, type TenantStore} from '../tenantStore';
import {cancelClaims, listOpenDeviceClaims} from './openClaims';

export const MIN_TRADE_IN_PHOTO_COUNT = 2;

export const tradeInPayloadSchema = unitSerialsSchema.extend({
  id: idSchema,
  branchId: idSchema,
  productId: idSchema,
  /** The product `productId`, when the shop has not stocked this model before. */
  newProduct: productSchema.nullable(),
  grade: z.enum(TRADE_IN_GRADES),
  photoIds: photoIdsSchema.min(MIN_TRADE_IN_PHOTO_COUNT, createIssueParams('too_few_photos')),
  sellerName: nameSchema,
  /** Written to no synced row. The server stores it encrypted, with `nidPhotoId`. */
  sellerNid: nidSchema,
  nidPhotoId: idSchema,
  sellerPhone: phoneSchema,
  phoneVerified: z.enum(PHONE_VERIFICATION_METHODS),
  priceMinor: positiveAmountSchema,
  payoutMethod: z.enum(PAYOUT_METHODS),
  resalePriceMinor: amountSchema,
  resaleWarrantyMonths: warrantyMonthsSchema,
});

type TradeInPayload = z.output<typeof tradeInPayloadSchema>;

/** Returns the unit's id. A unit that the shop once sold continues its timeline. */
async function receiveUsedUnit(
  context: OperationContext,
  payload: TradeInPayload,
  knownUnit: StockUnit | undefined,
): Promise<string> {
  const event: UnitEventFields = {eventType: 'traded_in', referenceId: payload.id};
  const fields = {
    productId: payload.productId,
    branchId: payload.branchId,
    source: 'trade_in',
    supplier: null,
    costMinor: payload.priceMinor,
    resalePriceMinor: payload.resalePriceMinor,
    resaleWarrantyMonths: payload.resaleWarrantyMonths,
  } as const;
  if (!knownUnit) {
    return insertUnit(
      context,
      {...fields, serial: payload.serial, secondarySerial: payload.secondarySerial},
      event,
    );
  }
  const otherSerial = [payload.serial, payload.secondarySerial]
    .map(serial => serial && normalizeSerial(serial))
    .find(serial => serial !== normalizeSerial(knownUnit.serial));
  const secondarySerial = knownUnit.secondarySerial ?? otherSerial ?? null;
  await updateUnit(
    context,
    knownUnit.id,
    {
      ...fields,
      ...NO_SALE_LINK,
      secondarySerial,
      status: 'in_stock',
      receivedAt: context.createdAt,
    },
    event,
  );
  return knownUnit.id;
}

/** Returns a unit that the trade-in must not put into stock. */
async function findConflictingUnit(
  store: TenantStore,
  knownUnits: StockUnit[],
  createdAt: string,
): Promise<StockUnit | undefined> {
  for (const unit of knownUnits) {
    const sale =
      unit.currentSaleId === null ? null : await store.getRow('sales', unit.currentSaleId);
    // Another device recorded the same trade-in and has sold the unit since.
    const isResold = unit.source === 'trade_in' && sale !== null && sale.createdAt > createdAt;
    if (unit.status === 'in_stock' || isResold) {
      return unit;
    }
  }
  // Serials that belong to two different units also conflict, as neither timeline can continue.
  return knownUnits.at(1);
}

/** The row has the id of the trade-in, so that a migration can compute it in SQL. */
async function appendPayout(
  context: OperationContext,
  {id, branchId, payoutMethod, priceMinor}: TradeInPayload,
): Promise<void> {
  await assertNewRow(context.store, 'payments', id);
  await appendPayments(context, [
    {
      id,
      paymentType: 'trade_in_payout',
      referenceId: id,
      branchId,
      method: payoutMethod,
      creditId: payoutMethod === 'credit' ? id : null,
      amountMinor: -priceMinor,
    },
  ]);
}

/** The seller has been paid, so the trade-in is stored even when its serial is in stock. */
export const createTradeInOperation = defineOperation({
  requiredRole: 'buyer',
  payloadSchema: tradeInPayloadSchema.refine(
    ({productId, newProduct}) => newProduct === null || newProduct.id === productId,
    'newProduct.id must equal productId',
  ),
  async applyPayload(context, payload) {
    const {store, authorId, createdAt} = context;
    if (payload.newProduct) {
      await insertNewRow(store, 'products', payload.newProduct);
    }
    await assertStockType(store, payload.productId, 'serialized');
    await appendPayout(context, payload);
    const subject = {detail: payload.serial, amountMinor: payload.priceMinor};
    if (!(await store.hasRow('products', 'id', payload.productId))) {
      return deferOperation({tableName: 'products', rowId: payload.productId}, subject);
    }
    const knownUnits = await listUnitsBySerials(store, payload);
    const conflictingUnit = await findConflictingUnit(store, knownUnits, createdAt);
    await insertNewRow(store, 'tradeIns', {
      id: payload.id,
      stockUnitId:
        conflictingUnit?.id ?? (await receiveUsedUnit(context, payload, knownUnits.at(0))),
      branchId: payload.branchId,
      staffId: authorId,
      sellerName: payload.sellerName,
      sellerPhone: payload.sellerPhone,
      phoneVerified: payload.phoneVerified,
      photoIds: payload.photoIds,
      grade: payload.grade,
      priceMinor: payload.priceMinor,
      payoutMethod: payload.payoutMethod,
      productId: payload.productId,
      resalePriceMinor: payload.resalePriceMinor,
      resaleWarrantyMonths: payload.resaleWarrantyMonths,
      createdAt,
      tradeInDate: getDhakaDate(createdAt),
    });
    const issues = await checkReference(store, 'branches', payload.branchId, subject);
    if (conflictingUnit) {
      const issue = await createUnitIssue(store, 'serial_already_exists', conflictingUnit);
      issues.push({...issue, amountMinor: payload.priceMinor});
    } else {
      const serials = [payload.serial, payload.secondarySerial];
      const claims = await listOpenDeviceClaims(store, knownUnits.at(0)?.id ?? null, serials);
      await cancelClaims(context, claims, 'traded_in');
    }
    return createOutcome(issues);
  },
});
