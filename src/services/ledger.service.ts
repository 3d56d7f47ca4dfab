import {CORRECTABLE_PAYMENT_TYPES, TENDER_METHODS, type TenderMethod} from '@torit/domain';
import {and, eq, inArray, notExists, sql, type SQL} from 'drizzle-orm';
import {alias} from 'drizzle-orm/sqlite-core';
import {payments} from '../database/schema';
import type {Orm} from '../database/shopDatabase';
import type {LedgerTotal} from '../reports/ledgerTotals';
import {matchTotalsFilter, sumColumn, type TotalsFilter} from './totalsQuery';

const HAS_CORRECTABLE_TYPE = inArray(payments.paymentType, CORRECTABLE_PAYMENT_TYPES);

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
  return and(
    sql`not (${HAS_CORRECTABLE_TYPE} and ${payments.amountMinor} < 0)`,
    notExists(rowCorrections),
  );
}

/** The source of every figure about money received or paid out. `sumMoneyFlow` adds its rows up. */
export function sumLedger(orm: Orm, filter: TotalsFilter, condition?: SQL): Promise<LedgerTotal[]> {
  // The reversal in a correction paid nothing out: it lowers the money received.
  const isInflow = sql`${payments.amountMinor} > 0 or ${HAS_CORRECTABLE_TYPE}`;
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
