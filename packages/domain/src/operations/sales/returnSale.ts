import {z} from 'zod';
import {getDhakaDate, getFiscalYear} from '../../dates/dhakaTime';
import type {EmiPlan} from '../../entities/emi';
import {deriveId} from '../../entities/ids';
import {TENDER_METHODS, type SaleLine} from '../../entities/sales';
import {sumBy} from '../../money/arithmetic';
import {calculateLineRefund} from '../../sales/saleTotals';
import {idSchema, lineQuantitySchema, noteSchema} from '../../validation/fields';
import {LIMITS} from '../../validation/limits';
import {defineOperation, type OperationContext} from '../definition';
import {APPLIED, createConflict, OperationRejectedError, type OperationOutcome} from '../outcome';
import {recordMovements} from '../stock/bulkStock';
import {NO_SALE_LINK, updateUnit} from '../stock/stockUnits';
import {insertNewRow, requireRow, type TenantStore} from '../tenantStore';
import {findEmiPlan, listInstalmentPayments} from './emiPlans';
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

async function insertCreditNote(
  {store, authorId, createdAt}: OperationContext,
  payload: ReturnPayload,
  returnedLines: ReturnedLine[],
  emiPlan: EmiPlan | null,
): Promise<void> {
  const creditNoteLines = returnedLines.map(({saleLine, qty, isFaulty}) => ({
    ...calculateLineRefund(saleLine, qty),
    id: deriveId(payload.id, saleLine.id),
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
    refundMinor: emiPlan ? await sumEmiCollections(store, emiPlan) : totalMinor,
    refundMethod: payload.refundMethod,
    createdAt,
    issueDate: getDhakaDate(createdAt),
  });
  await store.insertRows('creditNoteLines', creditNoteLines);
}

/** Returns a conflict if the customer no longer holds a unit, for example after a trade-in. */
async function restoreUnits(
  context: OperationContext,
  payload: ReturnPayload,
  returnedLines: ReturnedLine[],
): Promise<OperationOutcome> {
  const heldUnits = await context.store.findRows('stockUnits', 'currentSaleId', payload.saleId);
  let outcome = APPLIED;
  for (const {saleLine, isFaulty} of returnedLines) {
    // After a warranty replacement, this is the replacement and not saleLine.stockUnitId.
    const unit = heldUnits.find(({currentSaleLineId}) => currentSaleLineId === saleLine.id);
    if (unit) {
      await updateUnit(
        context,
        unit.id,
        {...NO_SALE_LINK, status: isFaulty ? 'returned' : 'in_stock', branchId: payload.branchId},
        {eventType: 'returned', referenceId: payload.id, note: payload.reason},
      );
    } else if (saleLine.stockUnitId !== null && !saleLine.hasConflict) {
      outcome = createConflict('unit_not_with_customer', saleLine.serial);
    }
  }
  return outcome;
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
    const sale = await requireRow(store, 'sales', payload.saleId);
    if (sale.voided) {
      throw new OperationRejectedError('sale_voided', `sale ${sale.id} is voided`);
    }
    const saleLines = await listSaleLines(store, sale.id);
    const returnedLines = matchReturnedLines(payload, saleLines);
    const emiPlan = await findEmiPlan(store, sale.id);
    if (emiPlan) {
      if (sumBy(returnedLines, line => line.qty) < sumBy(saleLines, line => line.qty)) {
        throw new OperationRejectedError(
          'emi_return_incomplete',
          `lines do not cover all of EMI sale ${sale.id}`,
        );
      }
      await store.updateRow('emiPlans', emiPlan.id, {isCancelled: true});
    }
    await insertCreditNote(context, payload, returnedLines, emiPlan);
    for (const {saleLine, qty} of returnedLines) {
      // A returned line needs no unit, which ends its conflict.
      await store.updateRow('saleLines', saleLine.id, {
        returnedQty: saleLine.returnedQty + qty,
        hasConflict: false,
      });
    }
    await restoreBulkStock(context, payload, returnedLines);
    return restoreUnits(context, payload, returnedLines);
  },
});
