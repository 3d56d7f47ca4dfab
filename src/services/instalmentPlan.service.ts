import type {EmiPlan, TenantStore} from '@torit/domain';

/** Returns null until both the instalment and its plan have been downloaded. */
export async function findInstalmentPlan(
  store: TenantStore,
  instalmentId: string,
): Promise<EmiPlan | null> {
  const instalment = await store.getRow('instalments', instalmentId);
  return instalment && store.getRow('emiPlans', instalment.emiPlanId);
}
