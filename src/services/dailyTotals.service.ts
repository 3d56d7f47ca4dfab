import type {DateRange, PaymentMethod} from '@torit/domain';
import {and, between, count, eq, isNotNull, sql, type SQL} from 'drizzle-orm';
import type {SQLiteColumn} from 'drizzle-orm/sqlite-core';
import {creditNotes, payments, sales, tradeIns} from '../database/schema';
import type {Orm} from '../database/shopDatabase';
import {
  sumSalesTotals,
  ZERO_SALES_TOTALS,
  type DailyTotals,
  type SalesTotals,
} from '../reports/salesTotals';
import {countOpenClaims} from './rmaClaim.service';

export interface TotalsFilter extends DateRange {
  /** Null for all branches. */
  branchId: string | null;
}

export interface HomeTotals extends SalesTotals {
  /** The payments of the day's sales, which add up to `grossMinor`. */
  amountsByMethod: Partial<Record<PaymentMethod, number>>;
  openClaimCount: number;
}

type PartialDailyTotals = Partial<SalesTotals> & {date: string};

function sumColumn(column: SQLiteColumn, condition: SQL = sql`true`): SQL<number> {
  return sql<number>`coalesce(sum(${column}) filter (where ${condition}), 0)`;
}

function buildCondition(
  {firstDate, lastDate, branchId}: TotalsFilter,
  dateColumn: SQLiteColumn,
  branchColumn: SQLiteColumn,
): SQL | undefined {
  return and(
    between(dateColumn, firstDate, lastDate),
    branchId === null ? undefined : eq(branchColumn, branchId),
  );
}

function buildPaymentCondition(filter: TotalsFilter): SQL | undefined {
  return and(
    buildCondition(filter, payments.paymentDate, payments.branchId),
    eq(payments.voided, false),
  );
}

function sumSales(orm: Orm, filter: TotalsFilter): Promise<PartialDailyTotals[]> {
  return orm
    .select({
      date: sales.saleDate,
      saleCount: count(),
      grossMinor: sumColumn(sales.totalMinor),
      vatMinor: sumColumn(sales.vatMinor),
    })
    .from(sales)
    .where(and(buildCondition(filter, sales.saleDate, sales.branchId), eq(sales.voided, false)))
    .groupBy(sales.saleDate);
}

function sumCashPayments(orm: Orm, filter: TotalsFilter): Promise<PartialDailyTotals[]> {
  return orm
    .select({
      date: payments.paymentDate,
      cashSaleMinor: sumColumn(payments.amountMinor, isNotNull(payments.saleId)),
      cashInstalmentMinor: sumColumn(payments.amountMinor, isNotNull(payments.instalmentId)),
    })
    .from(payments)
    .where(and(buildPaymentCondition(filter), eq(payments.method, 'cash')))
    .groupBy(payments.paymentDate);
}

function sumRefunds(orm: Orm, filter: TotalsFilter): Promise<PartialDailyTotals[]> {
  return orm
    .select({
      date: creditNotes.issueDate,
      refundMinor: sumColumn(creditNotes.refundMinor),
      cashRefundMinor: sumColumn(creditNotes.refundMinor, eq(creditNotes.refundMethod, 'cash')),
    })
    .from(creditNotes)
    .where(buildCondition(filter, creditNotes.issueDate, creditNotes.branchId))
    .groupBy(creditNotes.issueDate);
}

function sumCashPayouts(orm: Orm, filter: TotalsFilter): Promise<PartialDailyTotals[]> {
  return orm
    .select({date: tradeIns.tradeInDate, cashPayoutMinor: sumColumn(tradeIns.priceMinor)})
    .from(tradeIns)
    .where(
      and(
        buildCondition(filter, tradeIns.tradeInDate, tradeIns.branchId),
        eq(tradeIns.payoutMethod, 'cash'),
      ),
    )
    .groupBy(tradeIns.tradeInDate);
}

/** Returns the dates that have a sale, a refund or a cash movement, newest first. */
export async function listDailyTotals(orm: Orm, filter: TotalsFilter): Promise<DailyTotals[]> {
  const rowLists = await Promise.all([
    sumSales(orm, filter),
    sumCashPayments(orm, filter),
    sumRefunds(orm, filter),
    sumCashPayouts(orm, filter),
  ]);
  const totalsByDate = new Map<string, DailyTotals>();
  for (const row of rowLists.flat()) {
    totalsByDate.set(row.date, {...(totalsByDate.get(row.date) ?? ZERO_SALES_TOTALS), ...row});
  }
  return [...totalsByDate.values()].sort((left, right) => right.date.localeCompare(left.date));
}

export async function getHomeTotals(orm: Orm, branchId: string, date: string): Promise<HomeTotals> {
  const filter = {branchId, firstDate: date, lastDate: date};
  const [days, methodRows, openClaimCount] = await Promise.all([
    listDailyTotals(orm, filter),
    orm
      .select({method: payments.method, amountMinor: sumColumn(payments.amountMinor)})
      .from(payments)
      .where(and(buildPaymentCondition(filter), isNotNull(payments.saleId)))
      .groupBy(payments.method),
    countOpenClaims(orm, branchId),
  ]);
  return {
    ...sumSalesTotals(days),
    amountsByMethod: Object.fromEntries(methodRows.map(row => [row.method, row.amountMinor])),
    openClaimCount,
  };
}
