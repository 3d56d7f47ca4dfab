import {z} from 'zod';
import {getDhakaDate} from '../../dates/dhakaTime';
import {idSchema} from '../../validation/fields';
import {LIMITS} from '../../validation/limits';
import {defineOperation} from '../definition';
import {APPLIED, createConflict} from '../outcome';
import {insertNewRow, requireRow} from '../tenantStore';
import {isTrxIdUsed, tenderSchema} from './paymentRules';

/** Money has changed hands, so the payment is stored even when it conflicts. */
export const collectInstalmentOperation = defineOperation({
  requiredRole: 'cashier',
  payloadSchema: z.object({
    id: idSchema,
    instalmentId: idSchema,
    branchId: idSchema,
    tender: tenderSchema,
  }),
  async applyPayload({store, createdAt}, {id, instalmentId, branchId, tender}) {
    await requireRow(store, 'branches', branchId);
    const instalment = await requireRow(store, 'instalments', instalmentId);
    const emiPlan = await requireRow(store, 'emiPlans', instalment.emiPlanId);
    const earlierPayments = await store.findRows('payments', 'instalmentId', instalmentId);
    const hasDuplicateTrxId = await isTrxIdUsed(store, tender);

    await insertNewRow(store, 'payments', {
      ...tender,
      id,
      saleId: null,
      instalmentId,
      paymentIndex: earlierPayments.length,
      branchId,
      amountMinor: instalment.amountMinor,
      createdAt,
      paymentDate: getDhakaDate(createdAt),
      reconciled: false,
      hasConflict: hasDuplicateTrxId,
      voided: false,
    });
    if (instalment.paidAt !== null) {
      return createConflict('instalment_already_paid');
    }
    await store.updateRow('instalments', instalmentId, {paidAt: createdAt});
    if (emiPlan.isCancelled) {
      return createConflict('emi_plan_cancelled');
    }
    return hasDuplicateTrxId ? createConflict('duplicate_trx_id', tender.trxId) : APPLIED;
  },
});

export const reconcilePaymentsOperation = defineOperation({
  requiredRole: 'owner',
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
