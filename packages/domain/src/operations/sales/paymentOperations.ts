import {z} from 'zod';
import {amountSchema, idSchema} from '../../validation/fields';
import {LIMITS} from '../../validation/limits';
import {defineOperation} from '../definition';
import {checkReference} from '../issues';
import {appendPayments, type PaymentFields} from '../ledger';
import {
  APPLIED,
  createOutcome,
  deferOperation,
  OperationRejectedError,
  type OperationIssue,
} from '../outcome';
import {assertNewRow, requireRow} from '../tenantStore';
import {isTrxIdUsed, tenderSchema} from './paymentRules';

/** The customer has paid, so the collection is stored even when it conflicts. */
export const collectInstalmentOperation = defineOperation({
  requiredRole: 'cashier',
  payloadSchema: z.object({
    id: idSchema,
    instalmentId: idSchema,
    branchId: idSchema,
    tender: tenderSchema,
    amountMinor: amountSchema,
  }),
  async applyPayload(context, {id, instalmentId, branchId, tender, amountMinor}) {
    const {store, createdAt} = context;
    await assertNewRow(store, 'payments', id);
    const collection: PaymentFields = {
      ...tender,
      id,
      paymentType: 'collection',
      branchId,
      amountMinor,
      hasConflict: await isTrxIdUsed(store, tender),
    };
    const instalment = await store.getRow('instalments', instalmentId);
    if (!instalment) {
      await appendPayments(context, [collection]);
      return deferOperation({tableName: 'instalments', rowId: instalmentId}, {amountMinor});
    }
    if (amountMinor !== instalment.amountMinor) {
      throw new OperationRejectedError(
        'invalid_operation',
        `amountMinor ${amountMinor} differs from the instalment's ${instalment.amountMinor}`,
      );
    }
    const emiPlan = await requireRow(store, 'emiPlans', instalment.emiPlanId);
    const earlierPayments = await store.findRows('payments', 'instalmentId', instalmentId);
    await appendPayments(context, [
      {
        ...collection,
        referenceId: emiPlan.id,
        saleId: emiPlan.saleId,
        instalmentId,
        paymentIndex: earlierPayments.length,
      },
    ]);

    const issues: OperationIssue[] = [];
    if (instalment.paidAt === null) {
      await store.updateRow('instalments', instalmentId, {paidAt: createdAt});
    } else {
      issues.push({reason: 'instalment_already_paid', amountMinor});
    }
    if (emiPlan.isCancelled && instalment.paidAt === null) {
      issues.push({reason: 'emi_plan_cancelled', amountMinor});
    }
    if (collection.hasConflict) {
      issues.push({reason: 'duplicate_trx_id', detail: tender.trxId, amountMinor});
    }
    issues.push(...(await checkReference(store, 'branches', branchId, {amountMinor})));
    return createOutcome(issues);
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
