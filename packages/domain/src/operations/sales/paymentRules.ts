import {z} from 'zod';
import {
  isWalletMethod,
  WALLET_METHODS,
  type Payment,
  type PaymentKey,
} from '../../entities/payments';
import {cardReferenceSchema, trxIdSchema} from '../../validation/fields';
import {isPaymentReversed} from '../ledger';
import type {TenantStore} from '../tenantStore';

/** A method with the transaction ID or reference that it takes. */
export const tenderSchema = z.discriminatedUnion('method', [
  z.object({method: z.literal('cash'), trxId: z.null()}),
  z.object({method: z.enum(WALLET_METHODS), trxId: trxIdSchema}),
  z.object({method: z.literal('card'), trxId: cardReferenceSchema.nullable()}),
]);

export type Tender = z.output<typeof tenderSchema>;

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
