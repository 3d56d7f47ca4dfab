import {z} from 'zod';
import {isWalletMethod, WALLET_METHODS, type Payment} from '../../entities/sales';
import {cardReferenceSchema, trxIdSchema} from '../../validation/fields';
import type {TenantStore} from '../tenantStore';

/** A method with the transaction ID or reference that it takes. */
export const tenderSchema = z.discriminatedUnion('method', [
  z.object({method: z.literal('cash'), trxId: z.null()}),
  z.object({method: z.enum(WALLET_METHODS), trxId: trxIdSchema}),
  z.object({method: z.literal('card'), trxId: cardReferenceSchema.nullable()}),
]);

export type Tender = z.output<typeof tenderSchema>;

/** Returns whether a stored payment of the same wallet holds `trxId`. Card references may repeat. */
export async function isTrxIdUsed(
  store: TenantStore,
  {method, trxId}: Pick<Payment, 'method' | 'trxId'>,
): Promise<boolean> {
  if (!isWalletMethod(method) || trxId === null) {
    return false;
  }
  const payments = await store.findRows('payments', 'trxId', trxId);
  return payments.some(
    payment => payment.method === method && !payment.voided && !payment.hasConflict,
  );
}
