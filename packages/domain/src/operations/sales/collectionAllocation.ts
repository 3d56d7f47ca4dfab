import {getDhakaDate} from '../../dates/dhakaTime';
import type {EmiPlan} from '../../entities/emi';
import type {TenantStore} from '../tenantStore';
import {listOwedInstalments} from './emiPlans';

interface Debt {
  emiPlanId: string;
  /** The date of a due's sale, or the due date of an EMI instalment. */
  startDate: string;
  remainingMinor: number;
}

interface Allocation {
  /** Has no entry for a plan that receives nothing. */
  amountsByPlanId: Map<string, number>;
  /** The part of the amount that exceeds the balance of all the plans. */
  excessMinor: number;
}

async function listDebts(store: TenantStore, plans: EmiPlan[]): Promise<Debt[]> {
  const debts: Debt[] = [];
  for (const plan of plans) {
    for (const {dueDate, remainingMinor} of await listOwedInstalments(store, plan)) {
      const startDate = plan.planType === 'emi' && dueDate ? dueDate : getDhakaDate(plan.createdAt);
      debts.push({emiPlanId: plan.id, startDate, remainingMinor});
    }
  }
  return debts.sort((left, right) => left.startDate.localeCompare(right.startDate));
}

/** Divides `amountMinor` among `plans`, oldest debt first. Equal dates follow the order of `plans`. */
export async function allocateCollection(
  store: TenantStore,
  plans: EmiPlan[],
  amountMinor: number,
): Promise<Allocation> {
  const amountsByPlanId = new Map<string, number>();
  let excessMinor = amountMinor;
  for (const {emiPlanId, remainingMinor} of await listDebts(store, plans)) {
    const paidMinor = Math.min(remainingMinor, excessMinor);
    if (paidMinor > 0) {
      amountsByPlanId.set(emiPlanId, (amountsByPlanId.get(emiPlanId) ?? 0) + paidMinor);
      excessMinor -= paidMinor;
    }
  }
  return {amountsByPlanId, excessMinor};
}
