import {z} from 'zod';
import {deriveChildId} from '../../entities/ids';
import {isTenderMethod, type Payment, type PaymentKey} from '../../entities/payments';
import type {Sale} from '../../entities/sales';
import {calculateChange, isSameTender, sumPaymentsByMethod} from '../../sales/payments';
import {idSchema} from '../../validation/fields';
import {defineOperation, type OperationContext} from '../definition';
import {replacePayment} from '../ledger';
import {
  createOutcome,
  deferOperation,
  OperationRejectedError,
  type OperationOutcome,
} from '../outcome';
import {correctPayout, payoutCorrectionSchema} from './correctPayout';
import {assertAuthorCanCorrect, findTrxIdPayment, tenderSchema} from './paymentRules';
import {endConflictIfResolved, listSalePayments, recordCorrection} from './saleRows';

const paymentCorrectionSchema = z.object({
  saleId: idSchema,
  paymentIndex: z.int().min(0),
  /** The payment as the device knew it. */
  previousTender: tenderSchema,
  tender: tenderSchema,
  /** Whether the device knew that the sale is void. */
  isVoided: z.boolean().optional(),
});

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

export async function replaceSalePayment(
  context: OperationContext,
  saleId: string,
  payment: Payment,
  tender: PaymentKey,
): Promise<void> {
  const id = deriveChildId(context.operationId, `payment/${payment.paymentIndex}`);
  await replacePayment(context, payment, {...tender, id});
  if (!isSameTender(payment, tender)) {
    const previousTender = {method: payment.method, trxId: payment.trxId};
    await recordCorrection(context, saleId, {correctionType: 'payment', previousTender, tender});
  }
}

async function correctSalePayment(
  context: OperationContext,
  {
    saleId,
    paymentIndex,
    previousTender,
    tender,
    isVoided,
  }: z.output<typeof paymentCorrectionSchema>,
): Promise<OperationOutcome> {
  const {store} = context;
  const sale = await store.getRow('sales', saleId);
  if (!sale) {
    return deferOperation({tableName: 'sales', rowId: saleId}, {detail: tender.trxId});
  }
  const payments = await listSalePayments(store, saleId);
  const payment = payments.find(candidate => candidate.paymentIndex === paymentIndex);
  if (!payment || !isTenderMethod(payment.method)) {
    throw new OperationRejectedError(
      'invalid_operation',
      `sale ${saleId} has no tender with paymentIndex ${paymentIndex}`,
    );
  }
  await assertAuthorCanCorrect(context, payment);
  const subject = {detail: tender.trxId, amountMinor: payment.amountMinor};
  const trxIdPayment = await findTrxIdPayment(store, tender);
  if (trxIdPayment && trxIdPayment.id !== payment.id) {
    return createOutcome([{...subject, reason: 'corrected_trx_id_used'}]);
  }
  await replaceSalePayment(context, saleId, payment, tender);
  await updateCashTendered(context, sale, payments);
  await endConflictIfResolved(store, sale);
  const isStale =
    (sale.voided && !isVoided) ||
    !(isSameTender(payment, previousTender) || isSameTender(payment, tender));
  return createOutcome(isStale ? [{...subject, reason: 'payment_already_changed'}] : []);
}

/** Corrects a sale's payment or any payout. Of two concurrent corrections, the later to sync wins. */
export const correctPaymentOperation = defineOperation({
  requiredRole: 'cashier',
  payloadSchema: z.union([paymentCorrectionSchema, payoutCorrectionSchema]),
  applyPayload: (context, payload) =>
    'payout' in payload ? correctPayout(context, payload) : correctSalePayment(context, payload),
});
