import type {EmiPlan, Instalment} from '../../entities/emi';
import {deriveEmiPlanId, deriveInstalmentId} from '../../entities/ids';
import type {Sale} from '../../entities/sales';
import {sumBy} from '../../money/arithmetic';
import {buildEmiSchedule} from '../../sales/emiSchedule';
import {sumPaymentsByMethod} from '../../sales/payments';
import {calculateInstalmentBalances, type InstalmentBalance} from '../../sales/planBalance';
import {listSaleLedger} from '../ledger';
import type {TenantStore} from '../tenantStore';
import type {SalePayload} from './salePayload';

interface PlanTerms extends Pick<EmiPlan, 'planType' | 'months' | 'markupPct' | 'downMinor'> {
  schedule: Pick<Instalment, 'dueDate' | 'amountMinor'>[];
}

function buildPlanTerms(
  {totalMinor, saleDate}: Sale,
  {payments, emiTenure}: SalePayload,
): PlanTerms | null {
  if (emiTenure) {
    const downMinor = totalMinor - sumPaymentsByMethod(payments, 'emi');
    const schedule = buildEmiSchedule({...emiTenure, totalMinor, downMinor, saleDate});
    return {...emiTenure, planType: 'emi', downMinor, schedule};
  }
  const duePayment = payments.find(payment => payment.method === 'due');
  if (!duePayment) {
    return null;
  }
  const {dueDate, amountMinor} = duePayment;
  return {
    planType: 'due',
    months: 0,
    markupPct: 0,
    downMinor: totalMinor - amountMinor,
    schedule: [{dueDate, amountMinor}],
  };
}

/** Does nothing if the sale has neither an `emi` nor a `due` payment. */
export async function insertEmiPlan(
  store: TenantStore,
  sale: Sale,
  payload: SalePayload,
): Promise<void> {
  const planTerms = buildPlanTerms(sale, payload);
  if (!planTerms || sale.customerId === null) {
    return;
  }
  const {schedule, ...terms} = planTerms;
  const emiPlanId = deriveEmiPlanId(sale.id);
  await store.insertRows('emiPlans', [
    {
      ...terms,
      id: emiPlanId,
      saleId: sale.id,
      customerId: sale.customerId,
      isCancelled: false,
      balanceMinor: sumBy(schedule, instalment => instalment.amountMinor),
      nextDueDate: schedule[0].dueDate,
      createdAt: sale.createdAt,
    },
  ]);
  await store.insertRows(
    'instalments',
    schedule.map((instalment, instalmentIndex) => ({
      ...instalment,
      id: deriveInstalmentId(sale.id, instalmentIndex),
      emiPlanId,
      instalmentIndex,
    })),
  );
}

export async function findEmiPlan(store: TenantStore, saleId: string): Promise<EmiPlan | null> {
  const [emiPlan] = await store.findRows('emiPlans', 'saleId', saleId);
  return emiPlan ?? null;
}

/** Returns the plans in the order of `emiPlanIds`, or the first id that has no row. */
export async function loadPlans(
  store: TenantStore,
  emiPlanIds: string[],
): Promise<{plans: EmiPlan[]; missingPlanId: string | null}> {
  const plans: EmiPlan[] = [];
  for (const emiPlanId of emiPlanIds) {
    const plan = await store.getRow('emiPlans', emiPlanId);
    if (!plan) {
      return {plans: [], missingPlanId: emiPlanId};
    }
    plans.push(plan);
  }
  return {plans, missingPlanId: null};
}

/** Returns the instalments of a sale in due order; none if the sale has no plan. */
export async function listInstalments(store: TenantStore, saleId: string): Promise<Instalment[]> {
  const instalments = await store.findRows('instalments', 'emiPlanId', deriveEmiPlanId(saleId));
  return instalments.sort((left, right) => left.instalmentIndex - right.instalmentIndex);
}

/** Returns the instalments of `plan` on which something is owed, in due order. */
export async function listOwedInstalments(
  store: TenantStore,
  {saleId, isCancelled}: EmiPlan,
): Promise<InstalmentBalance[]> {
  if (isCancelled) {
    return [];
  }
  return calculateInstalmentBalances(
    await listInstalments(store, saleId),
    await listSaleLedger(store, saleId),
  ).filter(instalment => instalment.remainingMinor > 0);
}

/** Recomputes the derived fields of `plan`. Call it after each ledger row that changes what is owed. */
export async function refreshPlan(store: TenantStore, plan: EmiPlan): Promise<void> {
  const owedInstalments = await listOwedInstalments(store, plan);
  await store.updateRow('emiPlans', plan.id, {
    balanceMinor: sumBy(owedInstalments, instalment => instalment.remainingMinor),
    nextDueDate: owedInstalments.at(0)?.dueDate ?? null,
  });
}

/** Does nothing if the sale has no plan. */
export async function cancelEmiPlan(store: TenantStore, saleId: string): Promise<void> {
  const emiPlan = await findEmiPlan(store, saleId);
  if (emiPlan) {
    await store.updateRow('emiPlans', emiPlan.id, {
      isCancelled: true,
      balanceMinor: 0,
      nextDueDate: null,
    });
  }
}
