import {z} from 'zod';
import {getDhakaDate} from '../../dates/dhakaTime';
import {deriveChildId, deriveReversalId} from '../../entities/ids';
import {isTenderMethod, type Payment} from '../../entities/payments';
import type {Sale, SaleLine} from '../../entities/sales';
import {
  excludeCorrectedPayments,
  selectSalePayments,
  sumHeldValue,
  sumTenderPayments,
} from '../../sales/payments';
import {getReturnableQty} from '../../sales/refunds';
import {getReturnVatIdentity} from '../../sales/vatIdentity';
import {idSchema, noteSchema} from '../../validation/fields';
import {defineOperation, type OperationContext} from '../definition';
import {checkReference, describeLineItem} from '../issues';
import {listSaleLedger, reversePayments} from '../ledger';
import {createOutcome, deferOperation, type OperationIssue} from '../outcome';
import type {TenantStore} from '../tenantStore';
import {issueCreditNote} from './creditNotes';
import {cancelEmiPlan} from './emiPlans';
import {checkRefundAmount, refundSchema} from './refundRules';
import {getHeldUnits, heldUnitsSchema, restockLines, type ReturnedLine} from './restockLines';
import {endSaleConflict, listSaleLines} from './saleRows';

const MAX_REVERSED_PAYMENT_COUNT = 500;

const voidPayloadSchema = z.object({
  saleId: idSchema,
  /** The branch that pays the money back and takes the goods. */
  branchId: idSchema,
  reason: noteSchema,
  /** The payments that the device paid back. It may not know of every collection. */
  payments: z
    .array(refundSchema.extend({id: idSchema}))
    .max(MAX_REVERSED_PAYMENT_COUNT)
    .refine(
      payments => new Set(payments.map(({id}) => id)).size === payments.length,
      'payments repeat an id',
    ),
  ...heldUnitsSchema.shape,
});

type VoidPayload = z.output<typeof voidPayloadSchema>;

/** Returns the payload that pays back all the money that `store` holds for the sale. */
export async function buildVoidPayload(
  store: TenantStore,
  fields: Pick<VoidPayload, 'saleId' | 'branchId' | 'reason'>,
): Promise<VoidPayload> {
  const saleLedger = await listSaleLedger(store, fields.saleId);
  // A void's row can refer to a replacement that an interrupted pull has not brought yet.
  const isReversed = (paymentId: string): boolean =>
    saleLedger.some(
      row => row.reversedPaymentId === paymentId || row.id === deriveReversalId(paymentId),
    );
  const payments = excludeCorrectedPayments(saleLedger)
    .filter(({id, amountMinor}) => amountMinor > 0 && !isReversed(id))
    .flatMap(({id, method, amountMinor}) =>
      isTenderMethod(method) ? {id, method, amountMinor} : [],
    );
  return {...fields, payments, ...(await getHeldUnits(store, fields.saleId))};
}

/** Returns why a device refuses to void `sale` on the Dhaka date `date`, or null if it does not. */
export function findVoidRejectionReason(
  sale: Sale,
  lines: readonly SaleLine[],
  date: string,
): 'sale_voided' | 'sale_has_return' | 'void_period_ended' | null {
  if (sale.voided) {
    return 'sale_voided';
  }
  if (lines.some(line => line.returnedQty > 0)) {
    return 'sale_has_return';
  }
  return sale.saleDate === date || sale.syncState === 'conflict' ? null : 'void_period_ended';
}

function selectLines(saleLines: SaleLine[], getQty: (line: SaleLine) => number): ReturnedLine[] {
  return saleLines
    .map(saleLine => ({saleLine, qty: getQty(saleLine), isFaulty: false}))
    .filter(line => line.qty > 0);
}

async function markSaleVoided(
  context: OperationContext,
  payload: VoidPayload,
  lines: ReturnedLine[],
): Promise<OperationIssue[]> {
  const {saleId, reason} = payload;
  await context.store.updateRow('sales', saleId, {voided: true, voidReason: reason});
  return restockLines(context, payload, lines, {eventType: 'sale_voided', referenceId: saleId});
}

/** Voiding a sale that has a credit note would credit its VAT twice, so the rest is returned. */
async function creditRemainingLines(
  context: OperationContext,
  payload: VoidPayload,
  {seller}: Sale,
  saleLines: SaleLine[],
): Promise<OperationIssue[]> {
  const {store, operationId, authorId} = context;
  const branch = await store.getRow('branches', payload.branchId);
  const author = await store.getRow('staff', authorId);
  const fields = {
    ...payload,
    id: deriveChildId(operationId, 'creditNote'),
    provisionalNo: '',
    seller: {
      ...seller,
      ...getReturnVatIdentity(seller),
      branchName: branch?.name ?? seller.branchName,
      branchCode: branch?.code ?? seller.branchCode,
      branchAddress: branch?.address ?? seller.branchAddress,
      staffName: author?.name ?? '',
    },
  };
  return issueCreditNote(context, fields, selectLines(saleLines, getReturnableQty));
}

/** Returns `payments` with the id of the replacement for each that another device has corrected. */
function followCorrections(
  payments: VoidPayload['payments'],
  saleLedger: Payment[],
): VoidPayload['payments'] {
  const currentRows = excludeCorrectedPayments(saleLedger);
  return payments.map(payment => {
    const row = saleLedger.find(({id}) => id === payment.id);
    const currentRow = currentRows.find(
      ({paymentType, collectionId, paymentIndex}) =>
        paymentType === row?.paymentType &&
        collectionId === row.collectionId &&
        paymentIndex === row.paymentIndex,
    );
    return {...payment, id: currentRow?.id ?? payment.id};
  });
}

/** Returns the sale's credit payments, up to the value that the shop holds after `refundMinor`. */
function listRestoredCredits(saleLedger: Payment[], refundMinor: number): Payment[] {
  let remainingMinor = sumHeldValue(saleLedger) - refundMinor;
  const credits: Payment[] = [];
  for (const payment of selectSalePayments(saleLedger)) {
    const isRestored = saleLedger.some(({reversedPaymentId}) => reversedPaymentId === payment.id);
    const amountMinor = Math.min(payment.amountMinor, remainingMinor);
    if (payment.method === 'credit' && !isRestored && amountMinor > 0) {
      credits.push({...payment, amountMinor});
      remainingMinor -= amountMinor;
    }
  }
  return credits;
}

/** The money has been paid back, so it is always stored. Each piece is restocked once. */
export const voidSaleOperation = defineOperation({
  requiredRole: 'owner',
  movesMoneyOrGoods: true,
  roleWithApproval: 'cashier',
  payloadSchema: voidPayloadSchema,
  async applyPayload(context, payload) {
    const {store, createdAt} = context;
    const {saleId, branchId} = payload;
    const refundMinor = sumTenderPayments(payload.payments);
    const saleLedger = await listSaleLedger(store, saleId);
    const payments = followCorrections(payload.payments, saleLedger);
    const credits = listRestoredCredits(saleLedger, refundMinor);
    const expectedRefundMinor = sumHeldValue(saleLedger) - sumHeldValue(credits);
    const sale = await store.getRow('sales', saleId);
    await reversePayments(context, [...payments, ...credits], {
      paymentType: 'void',
      referenceId: saleId,
      saleId: sale?.id ?? null,
      branchId,
      note: payload.reason,
    });
    if (!sale) {
      return deferOperation({tableName: 'sales', rowId: saleId}, {amountMinor: refundMinor});
    }

    const saleLines = await listSaleLines(store, saleId);
    const lines = selectLines(saleLines, line => line.qty);
    const subject = {amountMinor: refundMinor, items: lines.map(describeLineItem)};
    const excessMinor = Math.max(0, refundMinor - expectedRefundMinor);
    const reason = findVoidRejectionReason(sale, saleLines, getDhakaDate(createdAt));
    const issues: OperationIssue[] = [];
    if (reason === 'sale_voided') {
      issues.push({...subject, reason, amountMinor: excessMinor});
    } else if (reason === 'sale_has_return') {
      const items = selectLines(saleLines, line => line.returnedQty).map(describeLineItem);
      issues.push({reason, amountMinor: excessMinor, items});
      issues.push(...(await creditRemainingLines(context, payload, sale, saleLines)));
    } else {
      if (reason === 'void_period_ended') {
        issues.push({...subject, reason});
      }
      issues.push(...checkRefundAmount(refundMinor, expectedRefundMinor, lines));
      issues.push(...(await markSaleVoided(context, payload, lines)));
    }
    if (payments.some(({id}, index) => id !== payload.payments[index].id)) {
      issues.push({reason: 'payment_already_changed', amountMinor: refundMinor});
    }
    await cancelEmiPlan(store, saleId);
    await endSaleConflict(store, sale);
    issues.push(...(await checkReference(store, 'branches', branchId, subject)));
    return createOutcome(issues);
  },
});
