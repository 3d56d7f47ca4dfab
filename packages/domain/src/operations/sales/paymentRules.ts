import {z} from 'zod';
import {getDhakaDate} from '../../dates/dhakaTime';
import {
  isWalletMethod,
  WALLET_METHODS,
  type Payment,
  type PaymentKey,
} from '../../entities/payments';
import {hasRole, type Staff} from '../../entities/shop';
import {cardReferenceSchema, trxIdSchema} from '../../validation/fields';
import type {OperationContext} from '../definition';
import {isPaymentReversed} from '../ledger';
import {OperationRejectedError} from '../outcome';
import {requireRow, type TenantStore} from '../tenantStore';

/** A method with the transaction ID or reference that it takes. */
export const tenderSchema = z.discriminatedUnion('method', [
  z.object({method: z.literal('cash'), trxId: z.null()}),
  z.object({method: z.enum(WALLET_METHODS), trxId: trxIdSchema}),
  z.object({method: z.literal('card'), trxId: cardReferenceSchema.nullable()}),
]);

export type Tender = z.output<typeof tenderSchema>;

/** A payout's transaction ID is optional, and can be that of the payment that it refunds. */
export const payoutTenderSchema = tenderSchema.or(
  z.object({method: z.enum(WALLET_METHODS), trxId: z.null()}),
);

export type PayoutTender = z.output<typeof payoutTenderSchema>;

/** Returns the unreversed payment of the same wallet that holds `trxId`. Card references may repeat. */
export async function findTrxIdPayment(
  store: TenantStore,
  {method, trxId}: PaymentKey,
): Promise<Payment | null> {
  if (!isWalletMethod(method) || trxId === null) {
    return null;
  }
  for (const payment of await store.findRows('payments', 'trxId', trxId)) {
    if (
      payment.method === method &&
      payment.amountMinor > 0 &&
      !payment.hasConflict &&
      !(await isPaymentReversed(store, payment.id))
    ) {
      return payment;
    }
  }
  return null;
}

export async function isTrxIdUsed(store: TenantStore, key: PaymentKey): Promise<boolean> {
  return (await findTrxIdPayment(store, key)) !== null;
}

/** An owner may at any time, and a cashier for money that they took or paid, on its Dhaka date. */
export function canCorrectPayment(
  {staffId, paymentDate}: Pick<Payment, 'staffId' | 'paymentDate'>,
  staff: Staff,
  date: string,
): boolean {
  return hasRole(staff.roles, 'owner') || (staffId === staff.id && paymentDate === date);
}

export async function assertAuthorCanCorrect(
  {store, authorId, createdAt}: OperationContext,
  payment: Payment,
): Promise<void> {
  const author = await requireRow(store, 'staff', authorId);
  if (!canCorrectPayment(payment, author, getDhakaDate(createdAt))) {
    throw new OperationRejectedError(
      'role_required',
      `authorId ${authorId} may not correct payment ${payment.id} at ${createdAt}`,
    );
  }
}
