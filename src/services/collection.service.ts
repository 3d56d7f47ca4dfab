import type {Payment} from '@torit/domain';
import {and, desc, eq, exists, sql, type SQL} from 'drizzle-orm';
import {alias} from 'drizzle-orm/sqlite-core';
import {emiPlans, payments} from '../database/schema';
import type {Orm} from '../database/shopDatabase';
import {matchCurrentPayments} from './ledger.service';
import type {PageRange} from './pagination';
import {sumColumn} from './totalsQuery';

export interface CollectionSummary extends Pick<
  Payment,
  'id' | 'method' | 'trxId' | 'staffId' | 'createdAt' | 'paymentDate' | 'hasConflict'
> {
  /** The part of `totalMinor` that paid the listed plans. */
  amountMinor: number;
  totalMinor: number;
  /** The part of `amountMinor` that a reversal or a void paid back. */
  reversedMinor: number;
  reversalReason: string | null;
}

function selectCollections(
  orm: Orm,
  planCondition: SQL,
  page?: PageRange,
): Promise<CollectionSummary[]> {
  const parts = alias(payments, 'parts');
  const reversals = alias(payments, 'reversals');
  const total = orm
    .select({amountMinor: sumColumn(parts.amountMinor)})
    .from(parts)
    .where(and(eq(parts.collectionId, payments.collectionId), eq(parts.paymentType, 'collection')));
  const reversalNotes = orm
    .select({note: reversals.note})
    .from(reversals)
    .where(eq(reversals.reversedPaymentId, payments.id));
  const query = orm
    .select({
      id: sql<string>`${payments.collectionId}`,
      method: payments.method,
      trxId: payments.trxId,
      staffId: payments.staffId,
      createdAt: payments.createdAt,
      paymentDate: payments.paymentDate,
      hasConflict: payments.hasConflict,
      amountMinor: sumColumn(payments.amountMinor),
      totalMinor: sql<number>`${total}`,
      reversedMinor: sumColumn(sql`iif(${exists(reversalNotes)}, ${payments.amountMinor}, 0)`),
      reversalReason: sql<string | null>`max(${reversalNotes})`,
    })
    .from(emiPlans)
    .innerJoin(payments, eq(payments.saleId, emiPlans.saleId))
    .where(and(planCondition, eq(payments.paymentType, 'collection'), matchCurrentPayments(orm)))
    .groupBy(payments.collectionId)
    .orderBy(desc(payments.createdAt), desc(payments.collectionId));
  return page ? query.limit(page.limit).offset(page.offset) : query;
}

/** Returns the collections that paid a plan, newest first. */
export function listPlanCollections(orm: Orm, emiPlanId: string): Promise<CollectionSummary[]> {
  return selectCollections(orm, eq(emiPlans.id, emiPlanId));
}

export function listCustomerCollections(
  orm: Orm,
  customerId: string,
  page: PageRange,
): Promise<CollectionSummary[]> {
  return selectCollections(orm, eq(emiPlans.customerId, customerId), page);
}
