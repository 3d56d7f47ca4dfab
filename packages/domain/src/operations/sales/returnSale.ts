import {z} from 'zod';
import {getDhakaDate, getFiscalYear} from '../../dates/dhakaTime';
import type {EmiPlan} from '../../entities/emi';
import {deriveChildId} from '../../entities/ids';
import {TENDER_METHODS, type SaleLine} from '../../entities/sales';
import {sumBy} from '../../money/arithmetic';
import {calculateLineRefund} from '../../sales/saleTotals';
import {amountSchema, idSchema, lineQuantitySchema, noteSchema} from '../../validation/fields';
import {LIMITS} from '../../validation/limits';
import {defineOperation, type OperationContext} from '../definition';
import {createConflict, OperationRejectedError} from '../outcome';
import {recordMovements} from '../stock/bulkStock';
import {insertNewRow, requireRow, type TenantStore} from '../tenantStore';
import {findEmiPlan, listInstalmentPayments} from './emiPlans';
import {releaseUnits} from './releaseUnits';
import {provisionalNumberSchema, sellerSnapshotSchema} from './salePayload';
import {listSaleLines} from './saleRows';

const returnPayloadSchema = z.object({
  id: idSchema,
  saleId: idSchema,
  branchId: idSchema,
  provisionalNo: provisionalNumberSchema,
  seller: sellerSnapshotSchema,
  reason: noteSchema,
  refundMethod: z.enum(TENDER_METHODS),
  /**
   * The amount paid back on an EMI sale: `sumEmiCollections` on the device. The server's sum is
   * larger if another device has collected an instalment meanwhile.
   */
  emiRefundMinor: amountSchema.optional(),
  lines: z
    .array(z.object({saleLineId: idSchema, qty: lineQuantitySchema, isFaulty: z.boolean()}))
    .min(1)
    .max(LIMITS.cartLineCount)
    .refine(
      lines => new Set(lines.map(line => line.saleLineId)).size === lines.length,
      'lines repeat a saleLineId',
    ),
});

type ReturnPayload = z.output<typeof returnPayloadSchema>;

interface ReturnedLine {
  saleLine: SaleLine;
  qty: number;
  isFaulty: boolean;
}

/** Returns the down payment plus the instalments collected, which an EMI return refunds. */
export async function sumEmiCollections(store: TenantStore, emiPlan: EmiPlan): Promise<number> {
  const payments = await listInstalmentPayments(store, emiPlan.id);
  return emiPlan.downMinor + sumBy(payments, payment => payment.amountMinor);
}

function matchReturnedLines(payload: ReturnPayload, saleLines: SaleLine[]): ReturnedLine[] {
  return payload.lines.map(({saleLineId, qty, isFaulty}) => {
    const saleLine = saleLines.find(line => line.id === saleLineId);
    if (!saleLine || saleLine.returnedQty + qty > saleLine.qty) {
      throw new OperationRejectedError(
        'return_exceeds_sale',
        `qty ${qty} exceeds the returnable quantity of line ${saleLineId}`,
      );
    }
    return {saleLine, qty, isFaulty};
  });
}

/** Returns the amount collected under the sale's EMI plan, or null if it has no plan. */
async function cancelEmiPlan(
  store: TenantStore,
  {saleId, lines}: ReturnPayload,
  saleLines: SaleLine[],
): Promise<number | null> {
  const emiPlan = await findEmiPlan(store, saleId);
  if (!emiPlan) {
    return null;
  }
  if (sumBy(lines, line => line.qty) < sumBy(saleLines, line => line.qty)) {
    throw new OperationRejectedError(
      'emi_return_incomplete',
      `lines do not cover all of EMI sale ${saleId}`,
    );
  }
  await store.updateRow('emiPlans', emiPlan.id, {isCancelled: true});
  return sumEmiCollections(store, emiPlan);
}

async function insertCreditNote(
  {store, authorId, createdAt}: OperationContext,
  payload: ReturnPayload,
  returnedLines: ReturnedLine[],
  emiRefundMinor: number | null,
): Promise<void> {
  const creditNoteLines = returnedLines.map(({saleLine, qty, isFaulty}) => ({
    ...calculateLineRefund(saleLine, qty),
    id: deriveChildId(payload.id, saleLine.id),
    creditNoteId: payload.id,
    saleLineId: saleLine.id,
    qty,
    isFaulty,
  }));
  const totalMinor = sumBy(creditNoteLines, line => line.totalMinor);
  await insertNewRow(store, 'creditNotes', {
    id: payload.id,
    saleId: payload.saleId,
    branchId: payload.branchId,
    staffId: authorId,
    fiscalYear: getFiscalYear(new Date(createdAt)),
    seq: null,
    creditNoteNo: null,
    provisionalNo: payload.provisionalNo,
    seller: payload.seller,
    reason: payload.reason,
    totalMinor,
    vatMinor: sumBy(creditNoteLines, line => line.vatMinor),
    refundMinor: emiRefundMinor ?? totalMinor,
    refundMethod: payload.refundMethod,
    createdAt,
    issueDate: getDhakaDate(createdAt),
  });
  await store.insertRows('creditNoteLines', creditNoteLines);
}

/** Faulty pieces are refunded but not restocked. */
function restoreBulkStock(
  context: OperationContext,
  payload: ReturnPayload,
  returnedLines: ReturnedLine[],
): Promise<void> {
  return recordMovements(
    context,
    returnedLines
      .filter(({saleLine, isFaulty}) => saleLine.stockUnitId === null && !isFaulty)
      .map(({saleLine, qty}) => ({
        productId: saleLine.productId,
        branchId: payload.branchId,
        movementType: 'returned',
        pieceDelta: qty * saleLine.piecesPerUnit,
        referenceId: payload.id,
      })),
  );
}

export const returnSaleOperation = defineOperation({
  requiredRole: 'owner',
  payloadSchema: returnPayloadSchema,
  async applyPayload(context, payload) {
    const {store} = context;
    await requireRow(store, 'branches', payload.branchId);
    const sale = await requireRow(store, 'sales', payload.saleId);
    if (sale.voided) {
      throw new OperationRejectedError('sale_voided', `sale ${sale.id} is voided`);
    }
    const saleLines = await listSaleLines(store, sale.id);
    const returnedLines = matchReturnedLines(payload, saleLines);
    const collectedMinor = await cancelEmiPlan(store, payload, saleLines);
    const emiRefundMinor =
      collectedMinor === null ? null : (payload.emiRefundMinor ?? collectedMinor);
    await insertCreditNote(context, payload, returnedLines, emiRefundMinor);
    for (const {saleLine, qty} of returnedLines) {
      // A returned line needs no unit, which ends its conflict.
      await store.updateRow('saleLines', saleLine.id, {
        returnedQty: saleLine.returnedQty + qty,
        hasConflict: false,
      });
    }
    await restoreBulkStock(context, payload, returnedLines);
    const outcome = await releaseUnits(context, {
      saleId: sale.id,
      branchId: payload.branchId,
      lines: returnedLines,
      event: {eventType: 'returned', referenceId: payload.id, note: payload.reason},
    });
    return emiRefundMinor === collectedMinor ? outcome : createConflict('emi_plan_cancelled');
  },
});
