import type {FlaggedOperation, Payment} from '@torit/domain';
import type {Orm} from '../database/shopDatabase';
import {createSqliteTenantStore} from '../database/sqliteTenantStore';
import {findInstalmentPlan} from './instalmentPlan.service';

export interface FlagReview {
  flag: FlaggedOperation;
  /** The plan of a flagged instalment. */
  emiPlanId: string | null;
  /** The payment of a flagged instalment and those that it duplicates, oldest first. */
  payments: Payment[];
}

export async function describeFlag(orm: Orm, flag: FlaggedOperation): Promise<FlagReview> {
  const store = createSqliteTenantStore(orm);
  const payment =
    flag.referenceId === null ? null : await store.getRow('payments', flag.referenceId);
  if (!payment?.instalmentId) {
    return {flag, emiPlanId: null, payments: []};
  }
  const emiPlan = await findInstalmentPlan(store, payment.instalmentId);
  const payments =
    flag.reason === 'duplicate_trx_id' && payment.trxId !== null
      ? await store.findRows('payments', 'trxId', payment.trxId)
      : await store.findRows('payments', 'instalmentId', payment.instalmentId);
  payments.sort((left, right) => Date.parse(left.createdAt) - Date.parse(right.createdAt));
  return {flag, emiPlanId: emiPlan?.id ?? null, payments};
}
