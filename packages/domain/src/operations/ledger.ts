// Every row of the money ledger is written through this module.
import {getDhakaDate} from '../dates/dhakaTime';
import {deriveChildId, deriveReplacementId, deriveReversalId} from '../entities/ids';
import {CORRECTABLE_PAYMENT_TYPES, type Payment, type PaymentKey} from '../entities/payments';
import {excludeCorrectedPayments} from '../sales/payments';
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
  Partial<Pick<Payment, 'trxId' | 'hasConflict' | 'reversedPaymentId' | 'staffId' | 'createdAt'>>;

/** Appends rows, by default with the author and the time of the operation. */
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
    const isRepeated =
      (await isPaymentReversed(context.store, id)) ||
      (await context.store.hasRow('payments', 'id', deriveReversalId(id)));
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

/**
 * Reverses `payment` and appends its replacement. No money moves, so both rows keep the payment's
 * branch and date. The replacement also keeps its author and time, and the reversal has those of
 * the correction.
 */
export async function replacePayment(
  context: OperationContext,
  payment: Payment,
  replacement: PaymentKey & Pick<Payment, 'id'>,
): Promise<void> {
  const {store} = context;
  const {paymentType, referenceId, saleId, collectionId, branchId, paymentDate, paymentIndex} =
    payment;
  const cause = {
    paymentType,
    referenceId,
    saleId,
    collectionId,
    branchId,
    paymentDate,
    paymentIndex,
  };
  const {amountMinor, creditId, reversedPaymentId, staffId, createdAt} = payment;
  const voidRows = await store.findRows('payments', 'reversedPaymentId', payment.id);
  await reversePayments(context, [payment], cause);
  await appendPayments(context, [
    {...cause, ...replacement, amountMinor, creditId, reversedPaymentId, staffId, createdAt},
  ]);
  // Another device's void then reverses the replacement, as it would if it had synced later.
  for (const voidRow of voidRows) {
    await store.updateRow('payments', voidRow.id, {reversedPaymentId: replacement.id});
  }
}

/**
 * An interrupted pull can leave a device with a correction's replacement but not its reversal. The
 * payment and its replacement are the same money, so only one of them is returned.
 */
function omitDuplicatedPayments(payments: Payment[]): Payment[] {
  const currentRows = excludeCorrectedPayments(payments).filter(({paymentType}) =>
    CORRECTABLE_PAYMENT_TYPES.includes(paymentType),
  );
  const keys = currentRows.map(({collectionId, paymentIndex}) => `${collectionId}/${paymentIndex}`);
  const duplicatedRows = currentRows.filter((_row, index) => keys.includes(keys[index], index + 1));
  return payments.filter(payment => !duplicatedRows.includes(payment));
}

/** Returns the rows of a collection as corrected, one for each plan that it paid. */
export async function listCollectionPayments(
  store: TenantStore,
  collectionId: string,
): Promise<Payment[]> {
  const payments = await store.findRows('payments', 'collectionId', collectionId);
  return excludeCorrectedPayments(omitDuplicatedPayments(payments))
    .filter(payment => payment.paymentType === 'collection')
    .sort((left, right) => left.paymentIndex - right.paymentIndex);
}

/** Returns the row `payoutId`, followed by the reversal and the replacement of each correction. */
export async function listPayoutRows(store: TenantStore, payoutId: string): Promise<Payment[]> {
  const rows: Payment[] = [];
  let payout = await store.getRow('payments', payoutId);
  while (payout) {
    rows.push(payout, ...(await store.findRows('payments', 'reversedPaymentId', payout.id)));
    payout = await store.getRow('payments', deriveReplacementId(payout.id));
  }
  return rows;
}

export async function isCollectionReversed(
  store: TenantStore,
  collectionId: string,
): Promise<boolean> {
  const payments = await store.findRows('payments', 'collectionId', collectionId);
  return payments.some(payment => payment.paymentType === 'collection_reversal');
}

/** Returns a sale's payments, collections, refunds and reversals, oldest first. */
export async function listSaleLedger(store: TenantStore, saleId: string): Promise<Payment[]> {
  const payments = await store.findRows('payments', 'saleId', saleId);
  return omitDuplicatedPayments(payments).sort(
    (left, right) =>
      Date.parse(left.createdAt) - Date.parse(right.createdAt) ||
      left.paymentIndex - right.paymentIndex,
  );
}
