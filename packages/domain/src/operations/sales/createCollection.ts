import {z} from 'zod';
import {deriveChildId} from '../../entities/ids';
import {idSchema, positiveAmountSchema} from '../../validation/fields';
import {LIMITS} from '../../validation/limits';
import {defineOperation} from '../definition';
import {checkReference} from '../issues';
import {appendPayments} from '../ledger';
import {
  createOutcome,
  deferOperation,
  OperationRejectedError,
  type OperationIssue,
} from '../outcome';
import {allocateCollection} from './collectionAllocation';
import {loadPlans, refreshPlan} from './emiPlans';
import {isTrxIdUsed, tenderSchema} from './paymentRules';

/**
 * The customer has paid, so the collection is stored even when it conflicts. The server divides it
 * again, because another device may have paid the oldest plan meanwhile.
 */
export const createCollectionOperation = defineOperation({
  requiredRole: 'cashier',
  payloadSchema: z.object({
    id: idSchema,
    /** One plan, or all the open plans of a customer, oldest first. */
    emiPlanIds: z
      .array(idSchema)
      .min(1)
      .max(LIMITS.collectionPlanCount)
      .refine(ids => new Set(ids).size === ids.length, 'emiPlanIds repeat an id'),
    branchId: idSchema,
    tender: tenderSchema,
    amountMinor: positiveAmountSchema,
  }),
  async applyPayload(context, {id, emiPlanIds, branchId, tender, amountMinor}) {
    const {store} = context;
    if (await store.hasRow('payments', 'collectionId', id)) {
      throw new OperationRejectedError('already_exists', `payments has collectionId ${id}`);
    }
    const sharedFields = {
      ...tender,
      paymentType: 'collection',
      collectionId: id,
      branchId,
      hasConflict: await isTrxIdUsed(store, tender),
    } as const;
    const {plans, missingPlanId} = await loadPlans(store, emiPlanIds);
    if (missingPlanId) {
      await appendPayments(context, [
        {...sharedFields, id, referenceId: missingPlanId, amountMinor},
      ]);
      return deferOperation({tableName: 'emiPlans', rowId: missingPlanId}, {amountMinor});
    }

    const issues: OperationIssue[] = [];
    const {amountsByPlanId, excessMinor} = await allocateCollection(store, plans, amountMinor);
    if (excessMinor > 0) {
      const overpaidPlan = plans.find(plan => plan.isCancelled) ?? plans[0];
      amountsByPlanId.set(
        overpaidPlan.id,
        (amountsByPlanId.get(overpaidPlan.id) ?? 0) + excessMinor,
      );
      const reason = overpaidPlan.isCancelled ? 'emi_plan_cancelled' : 'balance_exceeded';
      issues.push({reason, amountMinor: excessMinor});
    }
    const paidPlans = plans.filter(plan => amountsByPlanId.has(plan.id));
    await appendPayments(
      context,
      paidPlans.map(plan => ({
        ...sharedFields,
        // The first plan's row has the id of the collection, so that a migration can compute it in SQL.
        id: plan === plans[0] ? id : deriveChildId(id, plan.id),
        referenceId: plan.id,
        saleId: plan.saleId,
        amountMinor: amountsByPlanId.get(plan.id) ?? 0,
      })),
    );
    for (const plan of paidPlans) {
      await refreshPlan(store, plan);
    }
    if (sharedFields.hasConflict) {
      issues.push({reason: 'duplicate_trx_id', detail: tender.trxId, amountMinor});
    }
    issues.push(...(await checkReference(store, 'branches', branchId, {amountMinor})));
    return createOutcome(issues);
  },
});
