import {z} from 'zod';
import type {EmiPlan} from '../../entities/emi';
import {sumBy} from '../../money/arithmetic';
import {sumNetValue} from '../../sales/payments';
import {sumSettledAmount} from '../../sales/planBalance';
import {idSchema, noteSchema} from '../../validation/fields';
import {defineOperation} from '../definition';
import {
  isPaymentReversed,
  listCollectionPayments,
  listSaleLedger,
  reversePayments,
} from '../ledger';
import {createOutcome, deferOperation, type OperationIssue} from '../outcome';
import type {TenantStore} from '../tenantStore';
import {listInstalments, loadPlans, refreshPlan} from './emiPlans';

/** An EMI return refunds the collections as money or credit, so a reversal pays one back twice. */
async function checkAlreadyRefunded(
  store: TenantStore,
  plans: EmiPlan[],
): Promise<OperationIssue[]> {
  let amountMinor = 0;
  for (const {saleId} of plans.filter(plan => plan.isCancelled)) {
    amountMinor += Math.max(0, -sumNetValue(await listSaleLedger(store, saleId)));
  }
  return amountMinor > 0 ? [{reason: 'collection_already_reversed', amountMinor}] : [];
}

/** A ledger row never moves, so an excess on one plan cannot pay another plan that has reopened. */
async function checkUnusableExcess(
  store: TenantStore,
  plans: EmiPlan[],
): Promise<OperationIssue[]> {
  let excessMinor = 0;
  let owedMinor = 0;
  for (const {saleId} of plans.filter(plan => !plan.isCancelled)) {
    const totalMinor = sumBy(await listInstalments(store, saleId), row => row.amountMinor);
    const settledMinor = sumSettledAmount(await listSaleLedger(store, saleId));
    excessMinor += Math.max(0, settledMinor - totalMinor);
    owedMinor += Math.max(0, totalMinor - settledMinor);
  }
  const amountMinor = Math.min(excessMinor, owedMinor);
  return amountMinor > 0 ? [{reason: 'later_collection_overpaid', amountMinor}] : [];
}

/**
 * Takes a whole collection back out of the branch that received it. A repeated reversal is stored
 * too, because each device may have paid the money back, but the debt returns only once.
 */
export const reverseCollectionOperation = defineOperation({
  requiredRole: 'owner',
  movesMoneyOrGoods: true,
  payloadSchema: z.object({id: idSchema, reason: noteSchema}),
  async applyPayload(context, {id, reason}) {
    const {store} = context;
    const payments = await listCollectionPayments(store, id);
    if (payments.length === 0) {
      return deferOperation({tableName: 'payments', rowId: id});
    }
    const amountMinor = sumBy(payments, payment => payment.amountMinor);
    let repeatedMinor = 0;
    for (const payment of payments) {
      if (await isPaymentReversed(store, payment.id)) {
        repeatedMinor += payment.amountMinor;
      }
      await reversePayments(context, [payment], {
        paymentType: 'collection_reversal',
        collectionId: id,
        referenceId: payment.referenceId,
        saleId: payment.saleId,
        branchId: payment.branchId,
        note: reason,
      });
    }
    const emiPlanIds = payments.flatMap(payment => payment.referenceId ?? []);
    const {plans, missingPlanId} = await loadPlans(store, emiPlanIds);
    if (missingPlanId) {
      return deferOperation({tableName: 'emiPlans', rowId: missingPlanId}, {amountMinor});
    }

    for (const plan of plans) {
      await refreshPlan(store, plan);
    }
    if (repeatedMinor > 0) {
      return createOutcome([{reason: 'collection_already_reversed', amountMinor: repeatedMinor}]);
    }
    return createOutcome([
      ...(await checkAlreadyRefunded(store, plans)),
      ...(await checkUnusableExcess(store, plans)),
    ]);
  },
});
