import {
  calculateInstalmentBalances,
  excludeCorrectedPayments,
  findCurrentCustomer,
  listInstalments,
  listSaleLedger,
  OperationRejectedError,
  sumBy,
  type Customer,
  type Payment,
  type PlanType,
} from '@torit/domain';
import {and, eq, exists, gt, lte, or} from 'drizzle-orm';
import {emiPlans, payments} from '../database/schema';
import type {Orm} from '../database/shopDatabase';
import {createSqliteTenantStore} from '../database/sqliteTenantStore';
import {listOpenPlans, type EmiPlanSummary} from './emiPlan.service';

export interface CustomerDetail {
  customer: Customer;
  openPlans: EmiPlanSummary[];
  balanceMinor: number;
}

/** If `customerId` has been merged, this describes the customer that replaced it. */
export async function getCustomerDetail(orm: Orm, customerId: string): Promise<CustomerDetail> {
  const customer = await findCurrentCustomer(createSqliteTenantStore(orm), customerId);
  if (!customer) {
    throw new OperationRejectedError('missing_reference', `customers has no id ${customerId}`);
  }
  const openPlans = await listOpenPlans(orm, customer.id);
  return {customer, openPlans, balanceMinor: sumBy(openPlans, plan => plan.balanceMinor)};
}

/** A void cancels any plan, and a return cancels an EMI plan. */
function hasPlanCancellation(saleLedger: Payment[], planType: PlanType): boolean {
  return saleLedger.some(
    ({paymentType}) => paymentType === 'void' || (paymentType === 'refund' && planType === 'emi'),
  );
}

/** Returns what a customer owed at `timestamp`, so that later payments do not change a reprint. */
export async function getBalanceAtTime(
  orm: Orm,
  customerId: string,
  timestamp: string,
): Promise<number> {
  const store = createSqliteTenantStore(orm);
  const laterPayments = orm
    .select({id: payments.id})
    .from(payments)
    .where(and(eq(payments.saleId, emiPlans.saleId), gt(payments.createdAt, timestamp)));
  const plans = await orm
    .select({saleId: emiPlans.saleId, planType: emiPlans.planType})
    .from(emiPlans)
    .where(
      and(
        eq(emiPlans.customerId, customerId),
        lte(emiPlans.createdAt, timestamp),
        // A closed plan without a later ledger row was already closed.
        or(gt(emiPlans.balanceMinor, 0), exists(laterPayments)),
      ),
    );
  let balanceMinor = 0;
  for (const {saleId, planType} of plans) {
    const earlierPayments = excludeCorrectedPayments(await listSaleLedger(store, saleId)).filter(
      payment => payment.createdAt <= timestamp,
    );
    if (hasPlanCancellation(earlierPayments, planType)) {
      continue;
    }
    const instalments = calculateInstalmentBalances(
      await listInstalments(store, saleId),
      earlierPayments,
    );
    balanceMinor += sumBy(instalments, instalment => instalment.remainingMinor);
  }
  return balanceMinor;
}
