import {
  getMatchingRange,
  isStatementForMonth,
  LIMITS,
  matchStatements,
  sumBy,
  type DateRange,
  type MatchablePayment,
  type MatchEntry,
  type MatchResult,
  type Payment,
  type PaymentProvider,
  type StatementRow,
  type StatementSummary,
} from '@torit/domain';
import {and, between, eq, exists, sql, type SQL} from 'drizzle-orm';
import {alias, type SQLiteColumn} from 'drizzle-orm/sqlite-core';
import {payments, sales} from '../database/schema';
import type {Orm} from '../database/shopDatabase';
import type {ShopSession} from '../session/shopSession';
import {selectJsonBoolean, selectJsonObject} from './jsonRows';
import {matchCurrentPayments} from './ledger.service';
import {commitOperation} from './operation.service';
import {fetchStatement, fetchStatementSummaries} from './statement.service';
import {sumColumn} from './totalsQuery';

export interface ReconciliationScope {
  provider: PaymentProvider;
  /** `yyyy-MM` */
  month: string;
}

export interface RecordedPayment
  extends
    MatchablePayment,
    Pick<
      Payment,
      | 'method'
      | 'paymentIndex'
      | 'paymentType'
      | 'referenceId'
      | 'saleId'
      | 'collectionId'
      | 'reconciled'
    > {
  /** The final or provisional number of the sale; null if the device has no such sale. */
  receiptNo: string | null;
  /** The ledger rows, of which a collection has one for each plan that it pays. */
  paymentIds: string[];
}

export type ReconciliationEntry = MatchEntry<RecordedPayment>;

export interface Reconciliation extends ReconciliationScope {
  /** The provider's statements of all months, so that one with wrong dates can be deleted too. */
  statements: StatementSummary[];
  /** The rows of each statement whose dates are near the month. */
  statementRows: StatementRow[][];
  hasMonthStatement: boolean;
  groups: MatchResult<RecordedPayment>;
}

export function hasOverlap(left: DateRange, right: DateRange): boolean {
  return left.firstDate <= right.lastDate && right.firstDate <= left.lastDate;
}

export function sumEntries(entries: ReconciliationEntry[]): {
  recordedMinor: number;
  statementMinor: number;
} {
  return {
    recordedMinor: sumBy(entries, entry => entry.payment?.amountMinor ?? 0),
    statementMinor: sumBy(entries, entry => entry.row?.amountMinor ?? 0),
  };
}

/** Returns the provider's transactions in and near the month. The rows of a collection are one. */
export async function listProviderPayments(
  orm: Orm,
  {provider, month}: ReconciliationScope,
): Promise<RecordedPayment[]> {
  const {firstDate, lastDate} = getMatchingRange(month);
  const reversals = alias(payments, 'reversals');
  const rowReversals = orm
    .select({id: reversals.id})
    .from(reversals)
    .where(eq(reversals.reversedPaymentId, payments.id));
  const fields: Record<keyof RecordedPayment, SQLiteColumn | SQL> = {
    id: sql`min(${payments.id})`,
    paymentIds: sql`json_group_array(${payments.id})`,
    method: payments.method,
    paymentIndex: payments.paymentIndex,
    trxId: payments.trxId,
    amountMinor: sumColumn(payments.amountMinor),
    paymentDate: payments.paymentDate,
    reconciled: payments.reconciled,
    saleId: payments.saleId,
    collectionId: payments.collectionId,
    paymentType: payments.paymentType,
    referenceId: payments.referenceId,
    reversedPaymentId: sql`min(${payments.reversedPaymentId})`,
    // A void reverses only its own sale's row of a collection.
    isReversed: selectJsonBoolean(sql`min(${exists(rowReversals)})`),
    receiptNo: sql`coalesce(${sales.receiptNo}, ${sales.provisionalNo})`,
  };
  const rows = await orm
    .select({json: selectJsonObject(fields)})
    .from(payments)
    .leftJoin(sales, eq(sales.id, payments.saleId))
    .where(
      and(
        between(payments.paymentDate, firstDate, lastDate),
        eq(payments.method, provider),
        matchCurrentPayments(orm),
      ),
    )
    .groupBy(
      sql`coalesce(${payments.collectionId}, ${payments.id})`,
      payments.paymentType,
      payments.createdAt,
    )
    .orderBy(payments.paymentDate, payments.createdAt, payments.id);
  return rows.map(({json}) => JSON.parse(json));
}

/** Sets `reconciled` on those payments of `entries` that have the other value. */
async function updateReconciledFlags(
  session: ShopSession,
  entries: ReconciliationEntry[],
  reconciled: boolean,
): Promise<void> {
  const changedIds = entries.flatMap(({payment}) =>
    payment && payment.reconciled !== reconciled ? payment.paymentIds : [],
  );
  for (let offset = 0; offset < changedIds.length; offset += LIMITS.reconciledPaymentCount) {
    const paymentIds = changedIds.slice(offset, offset + LIMITS.reconciledPaymentCount);
    await commitOperation(session, {
      operationType: 'payment.reconcile',
      payload: {paymentIds, reconciled},
    });
  }
}

/** Syncs, matches the month's payments in all branches, and marks exactly the matched ones. */
export async function reconcileMonth(
  session: ShopSession,
  {provider, month}: ReconciliationScope,
): Promise<Reconciliation> {
  await session.syncEngine.syncNow();
  const range = getMatchingRange(month);
  const summaries = await fetchStatementSummaries(session, provider);
  const statements: StatementRow[][] = [];
  for (const summary of summaries.filter(candidate => hasOverlap(candidate, range))) {
    statements.push((await fetchStatement(session, summary)).rows);
  }
  const groups = matchStatements({
    provider,
    month,
    statements,
    payments: await listProviderPayments(session.database.orm, {provider, month}),
  });
  await updateReconciledFlags(session, groups.matched, true);
  await updateReconciledFlags(session, [...groups.amountDiffers, ...groups.onlyRecorded], false);

  return {
    provider,
    month,
    statements: summaries,
    statementRows: statements,
    hasMonthStatement: statements.some(rows => isStatementForMonth(rows, month)),
    groups,
  };
}
