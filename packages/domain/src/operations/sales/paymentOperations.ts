import {z} from 'zod';
import {idSchema} from '../../validation/fields';
import {LIMITS} from '../../validation/limits';
import {defineOperation} from '../definition';
import {APPLIED} from '../outcome';

export const reconcilePaymentsOperation = defineOperation({
  requiredRole: 'owner',
  movesMoneyOrGoods: false,
  payloadSchema: z.object({
    paymentIds: z.array(idSchema).min(1).max(LIMITS.reconciledPaymentCount),
    /** False clears the flag of payments that no longer match a statement. Defaults to true. */
    reconciled: z.boolean().optional(),
  }),
  async applyPayload({store}, {paymentIds, reconciled = true}) {
    for (const paymentId of paymentIds) {
      await store.updateRow('payments', paymentId, {reconciled});
    }
    return APPLIED;
  },
});
