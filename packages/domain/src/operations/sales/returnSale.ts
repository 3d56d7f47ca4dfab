import {z} from 'zod';
import type {EmiPlan} from '../../entities/emi';
import {deriveChildId} from '../../entities/ids';
import {PAYOUT_METHODS, TENDER_METHODS} from '../../entities/payments';
import type {Sale, SaleLine} from '../../entities/sales';
import {sumBy} from '../../money/arithmetic';
import {calculateRefundDue, calculateReturnValue, getReturnableQty} from '../../sales/refunds';
import {idSchema, lineQuantitySchema, noteSchema} from '../../validation/fields';
import {LIMITS} from '../../validation/limits';
import {defineOperation, type OperationContext} from '../definition';
import {checkReference, describeLineItem} from '../issues';
import {appendPayments, listSaleLedger} from '../ledger';
import {
  createOutcome,
  deferOperation,
  OperationRejectedError,
  type OperationIssue,
} from '../outcome';
import {assertNewRow, type TenantStore} from '../tenantStore';
import {issueCreditNote} from './creditNotes';
import {cancelEmiPlan, findEmiPlan, refreshPlan} from './emiPlans';
import {checkRefundAmount, refundSchema} from './refundRules';
import {heldUnitsSchema, type ReturnedLine} from './restockLines';
import {provisionalNumberSchema, sellerSnapshotSchema} from './salePayload';
import {endSaleConflict, listSaleLines, listSalePayments, needsResolution} from './saleRows';

const returnPayloadSchema = z.object({
  id: idSchema,
  saleId: idSchema,
  branchId: idSchema,
  provisionalNo: provisionalNumberSchema,
  seller: sellerSnapshotSchema,
  reason: noteSchema,
  refunds: z
    .array(refundSchema.extend({method: z.enum(PAYOUT_METHODS)}))
    .max(TENDER_METHODS.length)
    .refine(
      refunds => refunds.length === 1 || refunds.every(({method}) => method !== 'credit'),
      'a credit excludes any other refund',
    ),
  ...heldUnitsSchema.shape,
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

/**
 * A credit note cites the sale's final number, so the owner resolves or voids a conflict first. A
 * sale that has a return cannot be voided, so the rest of it can be returned instead.
 */
export function isReturnBlockedByConflict(sale: Sale, lines: readonly SaleLine[]): boolean {
  return sale.syncState === 'conflict' && lines.every(line => line.returnedQty === 0);
}

/** The first row has the id of the credit note, so that a migration can compute it in SQL. */
async function appendRefunds(
  context: OperationContext,
  {id, branchId, refunds}: ReturnPayload,
  sale: Sale | null,
): Promise<void> {
  await assertNewRow(context.store, 'payments', id);
  await appendPayments(
    context,
    refunds.map(({method, amountMinor}, index) => ({
      id: index === 0 ? id : deriveChildId(id, `payment/${index}`),
      paymentType: 'refund',
      referenceId: id,
      saleId: sale?.id ?? null,
      branchId,
      method,
      creditId: method === 'credit' ? id : null,
      amountMinor: -amountMinor,
    })),
  );
}

/** Takes `reductionMinor` off a due, with a ledger row that moves no money. */
async function reduceDue(
  context: OperationContext,
  {id, saleId, branchId}: ReturnPayload,
  plan: EmiPlan,
  reductionMinor: number,
): Promise<void> {
  if (reductionMinor <= 0) {
    return;
  }
  await appendPayments(context, [
    {
      id: deriveChildId(id, 'dueReduction'),
      paymentType: 'refund',
      paymentIndex: TENDER_METHODS.length,
      referenceId: id,
      saleId,
      branchId,
      method: 'due',
      amountMinor: -reductionMinor,
    },
  ]);
  await refreshPlan(context.store, plan);
}

/** Rejects lines that no device could have chosen, whatever other devices did. */
async function matchReturnedLines(
  store: TenantStore,
  {saleId, lines}: ReturnPayload,
): Promise<ReturnedLine[]> {
  const saleLines = await listSaleLines(store, saleId);
  const isPartial = sumBy(lines, line => line.qty) < sumBy(saleLines, line => line.qty);
  if (isPartial && (await findEmiPlan(store, saleId))?.planType === 'emi') {
    throw new OperationRejectedError(
      'emi_return_incomplete',
      `lines do not cover all of EMI sale ${saleId}`,
    );
  }
  return lines.map(({saleLineId, qty, isFaulty}) => {
    const saleLine = saleLines.find(line => line.id === saleLineId);
    if (!saleLine || qty > saleLine.qty) {
      throw new OperationRejectedError(
        'invalid_operation',
        `sale ${saleId} has no line ${saleLineId} with qty ${qty} or more`,
      );
    }
    return {saleLine, qty, isFaulty};
  });
}

/** Separates what is still returnable from what another device has already taken back. */
function splitReturnedLines(
  sale: Sale,
  lines: ReturnedLine[],
): {creditedLines: ReturnedLine[]; repeatedLines: ReturnedLine[]} {
  const getCreditedQty = ({saleLine, qty}: ReturnedLine): number =>
    sale.voided ? 0 : Math.min(qty, getReturnableQty(saleLine));
  const creditedLines = lines.map(line => ({...line, qty: getCreditedQty(line)}));
  const repeatedLines = lines.map(line => ({...line, qty: line.qty - getCreditedQty(line)}));
  return {
    creditedLines: creditedLines.filter(line => line.qty > 0),
    repeatedLines: repeatedLines.filter(line => line.qty > 0),
  };
}

/**
 * A device can return a sale before it learns of the sale's conflict. This ends the conflict if
 * nothing is left to correct, and reports a duplicate payment that was refunded with it.
 */
async function settleConflict(store: TenantStore, sale: Sale): Promise<OperationIssue[]> {
  if (sale.syncState !== 'conflict') {
    return [];
  }
  const lines = await listSaleLines(store, sale.id);
  const payments = await listSalePayments(store, sale.id);
  if ((await needsResolution(store, sale)) && sumBy(lines, getReturnableQty) > 0) {
    return [];
  }
  await endSaleConflict(store, sale);
  return payments
    .filter(payment => payment.hasConflict)
    .map(({trxId, amountMinor}) => ({reason: 'duplicate_trx_id', detail: trxId, amountMinor}));
}

/** The refund has been paid, so it is always stored. Each piece is credited and restocked once. */
export const returnSaleOperation = defineOperation({
  requiredRole: 'owner',
  movesMoneyOrGoods: true,
  roleWithApproval: 'cashier',
  payloadSchema: returnPayloadSchema,
  async applyPayload(context, payload) {
    const {store} = context;
    const {saleId, branchId} = payload;
    const refundMinor = sumBy(payload.refunds, refund => refund.amountMinor);
    const sale = await store.getRow('sales', saleId);
    const earlierPayments = await listSaleLedger(store, saleId);
    await appendRefunds(context, payload, sale);
    if (!sale) {
      return deferOperation(
        {tableName: 'sales', rowId: saleId},
        {detail: payload.provisionalNo, amountMinor: refundMinor},
      );
    }

    const lines = await matchReturnedLines(store, payload);
    const {creditedLines, repeatedLines} = splitReturnedLines(sale, lines);
    const plan = await findEmiPlan(store, saleId);
    let expectedRefundMinor = calculateRefundDue(earlierPayments, creditedLines);
    if (plan?.planType === 'due') {
      const valueMinor = calculateReturnValue(creditedLines);
      await reduceDue(context, payload, plan, valueMinor - refundMinor);
      // Value that was refunded instead of reducing the due is still owed, so it is no overpayment.
      expectedRefundMinor = Math.max(expectedRefundMinor, Math.min(refundMinor, valueMinor));
    } else {
      await cancelEmiPlan(store, saleId);
    }
    const issues: OperationIssue[] = [];
    if (repeatedLines.length > 0) {
      issues.push({
        reason: sale.voided ? 'sale_voided' : 'return_exceeds_sale',
        amountMinor: Math.max(0, refundMinor - expectedRefundMinor),
        items: repeatedLines.map(describeLineItem),
      });
    } else {
      issues.push(...checkRefundAmount(refundMinor, expectedRefundMinor, lines));
    }
    issues.push(...(await issueCreditNote(context, payload, creditedLines)));
    issues.push(...(await settleConflict(store, sale)));
    const subject = {amountMinor: refundMinor, items: lines.map(describeLineItem)};
    issues.push(...(await checkReference(store, 'branches', branchId, subject)));
    return createOutcome(issues);
  },
});
