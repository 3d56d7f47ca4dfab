// Every row of the money ledger is written through this module.
import {getDhakaDate} from '../dates/dhakaTime';
import {deriveChildId, deriveReversalId} from '../entities/ids';
import type {Payment} from '../entities/sales';
import type {OperationContext} from './definition';
import type {TenantStore} from './tenantStore';

/** What caused a row, and at which branch. */
type PaymentCause = Pick<Payment, 'paymentType' | 'branchId'> &
  Partial<
    Pick<
      Payment,
      'referenceId' | 'saleId' | 'collectionId' | 'note' | 'paymentIndex' | 'paymentDate'
    >
  >;

type ReversiblePayment = Pick<Payment, 'id' | 'method' | 'amountMinor'> &
  Partial<Pick<Payment, 'creditId'>>;

export type PaymentFields = PaymentCause &
  ReversiblePayment &
  Partial<Pick<Payment, 'trxId' | 'hasConflict' | 'reversedPaymentId'>>;

/** Appends rows with the author and the time of the operation. */
export function appendPayments(
  {store, authorId, createdAt}: OperationContext,
  payments: PaymentFields[],
): Promise<void> {
  return store.insertRows(
    'payments',
    payments.map((payment, paymentIndex) => ({
      referenceId: null,
      saleId: null,
      collectionId: null,
      creditId: null,
      reversedPaymentId: null,
      paymentIndex,
      staffId: authorId,
      trxId: null,
      note: null,
      createdAt,
      paymentDate: getDhakaDate(createdAt),
      reconciled: false,
      hasConflict: false,
      ...payment,
    })),
  );
}

export function isPaymentReversed(store: TenantStore, paymentId: string): Promise<boolean> {
  return store.hasRow('payments', 'reversedPaymentId', paymentId);
}

/**
 * Appends the opposite of each of `payments`. A payment that is already reversed gets a second
 * row, because two offline devices can each pay it back.
 */
export async function reversePayments(
  context: OperationContext,
  payments: ReversiblePayment[],
  cause: PaymentCause,
): Promise<void> {
  const reversals: PaymentFields[] = [];
  for (const {id, method, amountMinor, creditId = null} of payments) {
    const isRepeated = await isPaymentReversed(context.store, id);
    reversals.push({
      ...cause,
      id: isRepeated ? deriveChildId(context.operationId, `reversal/${id}`) : deriveReversalId(id),
      reversedPaymentId: id,
      method,
      creditId,
      amountMinor: -amountMinor,
    });
  }
  await appendPayments(context, reversals);
}

/** Returns a sale's payments, collections, refunds and reversals, oldest first. */
export async function listSaleLedger(store: TenantStore, saleId: string): Promise<Payment[]> {
  const payments = await store.findRows('payments', 'saleId', saleId);
  return payments.sort(
    (left, right) =>
      Date.parse(left.createdAt) - Date.parse(right.createdAt) ||
      left.paymentIndex - right.paymentIndex,
  );
}
