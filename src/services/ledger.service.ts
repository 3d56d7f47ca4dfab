import {
  CORRECTABLE_PAYMENT_TYPES,
  CORRECTABLE_PAYOUT_TYPES,
  TENDER_METHODS,
  type TenderMethod,
} from '@torit/domain';
import {and, eq, inArray, notExists, sql, type SQL} from 'drizzle-orm';
import {alias} from 'drizzle-orm/sqlite-core';
import {payments} from '../database/schema';
import type {Orm} from '../database/shopDatabase';
import type {LedgerTotal} from '../reports/ledgerTotals';
import {matchTotalsFilter, sumColumn, type TotalsFilter} from './totalsQuery';

const IS_CORRECTION_REVERSAL = sql`(${payments.reversedPaymentId} is not null and iif(
  ${payments.amountMinor} < 0,
  ${inArray(payments.paymentType, CORRECTABLE_PAYMENT_TYPES)},
  ${inArray(payments.paymentType, CORRECTABLE_PAYOUT_TYPES)}))`;

/** The SQL form of `excludeCorrectedPayments`. */
export function matchCurrentPayments(orm: Orm): SQL | undefined {
  const corrections = alias(payments, 'corrections');
  const rowCorrections = orm
    .select({id: corrections.id})
    .from(corrections)
    .where(
      and(
        eq(corrections.reversedPaymentId, payments.id),
        eq(corrections.paymentType, payments.paymentType),
      ),
    );
  return and(sql`not ${IS_CORRECTION_REVERSAL}`, notExists(rowCorrections));
}

/** The source of every figure about money received or paid out. `sumMoneyFlow` adds its rows up. */
export function sumLedger(orm: Orm, filter: TotalsFilter, condition?: SQL): Promise<LedgerTotal[]> {
  // The reversal in a correction moved no money: it lowers the sum that has the corrected row.
  const isInflow = sql`(${payments.amountMinor} > 0) <> ${IS_CORRECTION_REVERSAL}`;
  return orm
    .select({
      date: payments.paymentDate,
      method: sql<TenderMethod>`${payments.method}`,
      paymentType: payments.paymentType,
      inMinor: sumColumn(sql`iif(${isInflow}, ${payments.amountMinor}, 0)`),
      outMinor: sumColumn(sql`iif(${isInflow}, 0, -${payments.amountMinor})`),
    })
    .from(payments)
    .where(
      and(
        matchTotalsFilter(filter, payments.paymentDate, payments.branchId),
        inArray(payments.method, TENDER_METHODS),
        condition,
      ),
    )
    .groupBy(payments.paymentDate, payments.method, payments.paymentType);
}
