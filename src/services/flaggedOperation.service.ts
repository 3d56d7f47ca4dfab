import type {FlaggedOperation, Payment, Sale, TenantStore} from '@torit/domain';
import type {Orm} from '../database/shopDatabase';
import {createSqliteTenantStore} from '../database/sqliteTenantStore';

export interface FlagReview {
  flag: FlaggedOperation;
  /** The sale that the operation concerned, which names the customer. */
  sale: Sale | null;
  /** The plan of a flagged collection. */
  emiPlanId: string | null;
  /** A flagged collection with the others of its plan or transaction ID, oldest first. */
  payments: Payment[];
}

async function listRelatedPayments(
  store: TenantStore,
  {reason}: FlaggedOperation,
  collection: Payment,
): Promise<Payment[]> {
  if (reason === 'duplicate_trx_id' && collection.trxId !== null) {
    return store.findRows('payments', 'trxId', collection.trxId);
  }
  if (collection.saleId === null) {
    return [collection];
  }
  const saleLedger = await store.findRows('payments', 'saleId', collection.saleId);
  return saleLedger.filter(payment => payment.collectionId !== null);
}

export async function describeFlag(orm: Orm, flag: FlaggedOperation): Promise<FlagReview> {
  const {referenceId} = flag;
  if (referenceId === null) {
    return {flag, sale: null, emiPlanId: null, payments: []};
  }
  const store = createSqliteTenantStore(orm);
  const payment = (await store.findRows('payments', 'collectionId', referenceId)).find(
    ({paymentType}) => paymentType === 'collection',
  );
  const claim = await store.getRow('rmaClaims', referenceId);
  const creditRow = await store.getRow('payments', referenceId);
  const sale = await store.getRow('sales', (payment ?? claim ?? creditRow)?.saleId ?? referenceId);
  if (!payment) {
    return {flag, sale, emiPlanId: null, payments: []};
  }
  const payments = await listRelatedPayments(store, flag, payment);
  payments.sort((left, right) => Date.parse(left.createdAt) - Date.parse(right.createdAt));
  return {flag, sale, emiPlanId: payment.referenceId, payments};
}
