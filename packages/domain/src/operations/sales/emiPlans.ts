import type {EmiPlan, EmiTenure, Instalment} from '../../entities/emi';
import {deriveChildId, deriveInstalmentId} from '../../entities/ids';
import type {Sale} from '../../entities/sales';
import {buildEmiSchedule} from '../../sales/emiSchedule';
import type {TenantStore} from '../tenantStore';

export async function insertEmiPlan(
  store: TenantStore,
  sale: Sale,
  tenure: Pick<EmiTenure, 'months' | 'markupPct'>,
  downMinor: number,
): Promise<void> {
  const emiPlanId = deriveChildId(sale.id, 'emiPlan');
  const schedule = buildEmiSchedule({
    ...tenure,
    totalMinor: sale.totalMinor,
    downMinor,
    saleDate: sale.saleDate,
  });
  await store.insertRows('emiPlans', [
    {...tenure, id: emiPlanId, saleId: sale.id, downMinor, isCancelled: false},
  ]);
  await store.insertRows(
    'instalments',
    schedule.map((instalment, instalmentIndex) => ({
      ...instalment,
      id: deriveInstalmentId(sale.id, instalmentIndex),
      emiPlanId,
      instalmentIndex,
      paidAt: null,
    })),
  );
}

export async function findEmiPlan(store: TenantStore, saleId: string): Promise<EmiPlan | null> {
  const [emiPlan] = await store.findRows('emiPlans', 'saleId', saleId);
  return emiPlan ?? null;
}

/** Returns the instalments of a sale in due order; none if the sale has no EMI plan. */
export async function listInstalments(store: TenantStore, saleId: string): Promise<Instalment[]> {
  const emiPlan = await findEmiPlan(store, saleId);
  const instalments = emiPlan ? await store.findRows('instalments', 'emiPlanId', emiPlan.id) : [];
  return instalments.sort((left, right) => left.instalmentIndex - right.instalmentIndex);
}

/** Does nothing if the sale has no EMI plan. */
export async function cancelEmiPlan(store: TenantStore, saleId: string): Promise<void> {
  const emiPlan = await findEmiPlan(store, saleId);
  if (emiPlan) {
    await store.updateRow('emiPlans', emiPlan.id, {isCancelled: true});
  }
}
