import {z} from 'zod';
import {getDhakaDate} from '../../dates/dhakaTime';
import {deriveChildId} from '../../entities/ids';
import {isTenderMethod, type Payment, type PaymentKey, type Sale} from '../../entities/sales';
import {hasRole, type Staff} from '../../entities/shop';
import {calculateChange, isSameTender, sumPaymentsByMethod} from '../../sales/payments';
import {idSchema} from '../../validation/fields';
import {defineOperation, type OperationContext} from '../definition';
import {appendPayments, reversePayments} from '../ledger';
import {createOutcome, deferOperation, OperationRejectedError} from '../outcome';
import {requireRow} from '../tenantStore';
import {findTrxIdPayment, tenderSchema} from './paymentRules';
import {endConflictIfResolved, listSalePayments, recordCorrection} from './saleRows';

/** An owner may at any time, and a cashier for their own sale on its Dhaka date. */
export function canCorrectPayment(sale: Sale, staff: Staff, date: string): boolean {
  return hasRole(staff.roles, 'owner') || (sale.staffId === staff.id && sale.saleDate === date);
}

/** Keeps the change that the receipt shows, for as long as the sale has a cash payment. */
async function updateCashTendered(
  {store}: OperationContext,
  {id, cashTenderedMinor}: Sale,
  previousPayments: Payment[],
): Promise<void> {
  const changeMinor = calculateChange(previousPayments, cashTenderedMinor);
  const cashMinor = sumPaymentsByMethod(await listSalePayments(store, id), 'cash');
  await store.updateRow('sales', id, {
    cashTenderedMinor: cashMinor > 0 && changeMinor > 0 ? cashMinor + changeMinor : null,
  });
}

/**
 * Reverses `payment` and appends its replacement. No money moves, so both rows keep the payment's
 * branch and date, and the replacement matches the statement of the month in which it was paid.
 */
export async function replacePayment(
  context: OperationContext,
  saleId: string,
  payment: Payment,
  tender: PaymentKey,
): Promise<void> {
  const {store, operationId} = context;
  const {branchId, paymentDate, paymentIndex, amountMinor} = payment;
  const id = deriveChildId(operationId, `payment/${paymentIndex}`);
  const cause = {
    paymentType: 'sale',
    referenceId: saleId,
    saleId,
    branchId,
    paymentDate,
    paymentIndex,
  } as const;
  const voidRows = await store.findRows('payments', 'reversedPaymentId', payment.id);
  await reversePayments(context, [payment], cause);
  await appendPayments(context, [{...cause, ...tender, id, amountMinor}]);
  // Another device's void then reverses the replacement, as it would if it had synced later.
  for (const voidRow of voidRows) {
    await store.updateRow('payments', voidRow.id, {reversedPaymentId: id});
  }
  if (!isSameTender(payment, tender)) {
    const previousTender = {method: payment.method, trxId: payment.trxId};
    await recordCorrection(context, saleId, {correctionType: 'payment', previousTender, tender});
  }
}

/** Of two concurrent corrections, the later to sync wins, and the sale lists both. */
export const correctPaymentOperation = defineOperation({
  requiredRole: 'cashier',
  payloadSchema: z.object({
    saleId: idSchema,
    paymentIndex: z.int().min(0),
    /** The payment as the device knew it. */
    previousTender: tenderSchema,
    tender: tenderSchema,
  }),
  async applyPayload(context, {saleId, paymentIndex, previousTender, tender}) {
    const {store, authorId, createdAt} = context;
    const sale = await store.getRow('sales', saleId);
    if (!sale) {
      return deferOperation({tableName: 'sales', rowId: saleId}, {detail: tender.trxId});
    }
    const author = await requireRow(store, 'staff', authorId);
    if (!canCorrectPayment(sale, author, getDhakaDate(createdAt))) {
      throw new OperationRejectedError(
        'role_required',
        `authorId ${authorId} may not correct sale ${saleId} at ${createdAt}`,
      );
    }
    const payments = await listSalePayments(store, saleId);
    const payment = payments.find(candidate => candidate.paymentIndex === paymentIndex);
    if (!payment || !isTenderMethod(payment.method)) {
      throw new OperationRejectedError(
        'invalid_operation',
        `sale ${saleId} has no tender with paymentIndex ${paymentIndex}`,
      );
    }
    const subject = {detail: tender.trxId, amountMinor: payment.amountMinor};
    const trxIdPayment = await findTrxIdPayment(store, tender);
    if (trxIdPayment && trxIdPayment.id !== payment.id) {
      return createOutcome([{...subject, reason: 'corrected_trx_id_used'}]);
    }
    await replacePayment(context, saleId, payment, tender);
    await updateCashTendered(context, sale, payments);
    await endConflictIfResolved(store, sale);
    const isStale =
      sale.voided || !(isSameTender(payment, previousTender) || isSameTender(payment, tender));
    return createOutcome(isStale ? [{...subject, reason: 'payment_already_changed'}] : []);
  },
});
