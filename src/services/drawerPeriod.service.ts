import {
  CASH_MOVEMENT_TYPES,
  getDhakaDate,
  PLAN_TYPES,
  type DayClose,
  type Payment,
} from '@torit/domain';
import {and, count, desc, eq, inArray, sql, type SQL} from 'drizzle-orm';
import type {SQLiteColumn} from 'drizzle-orm/sqlite-core';
import {payments, saleLines, sales, staff} from '../database/schema';
import type {Orm} from '../database/shopDatabase';
import type {DrawerActivity, DrawerPeriod} from '../reports/drawer';
import {sumLedger} from './ledger.service';
import {matchTotalsFilter, sumColumn, type TotalsFilter} from './totalsQuery';

interface SalesSum {
  saleCount: number;
  totalMinor: number;
}

/** Only `voids` includes voided sales. */
export interface PeriodSales {
  /** What was sold on due or EMI, without the markup. */
  newDueMinor: number;
  /** Discounts, lowered prices and gifts. */
  discountMinor: number;
  voids: SalesSum;
  staffSales: (SalesSum & {staffName: string})[];
}

const SALES_SUM_COLUMNS = {saleCount: count(), totalMinor: sumColumn(sales.totalMinor)};

/** The reversal in a correction is written later, but counts at the time of the corrected row. */
const MONEY_MOVED_AT = sql`coalesce(
  (select corrected.created_at from ${payments} corrected
    where corrected.id = ${payments.reversedPaymentId}
      and corrected.payment_type = ${payments.paymentType}),
  ${payments.createdAt})`;

function getTotalsFilter({branchId, startedAt, endedAt}: DrawerPeriod): TotalsFilter {
  return {branchId, firstDate: getDhakaDate(startedAt), lastDate: getDhakaDate(endedAt)};
}

function matchPeriodTime({startedAt, endedAt}: DrawerPeriod, timestamp: SQLiteColumn | SQL): SQL {
  return sql`${timestamp} > ${startedAt} and ${timestamp} <= ${endedAt}`;
}

function matchPeriodSales(period: DrawerPeriod): SQL | undefined {
  return and(
    matchTotalsFilter(getTotalsFilter(period), sales.saleDate, sales.branchId),
    matchPeriodTime(period, sales.createdAt),
  );
}

export async function getDrawerActivity(
  orm: Orm,
  previousClose: DayClose | null,
  period: DrawerPeriod,
): Promise<DrawerActivity> {
  return {
    previousClose,
    period,
    ledgerTotals: await sumLedger(
      orm,
      getTotalsFilter(period),
      matchPeriodTime(period, MONEY_MOVED_AT),
    ),
    saleCount: await orm.$count(sales, matchPeriodSales(period)),
  };
}

/** Returns the rows of Cash in and Cash out, newest first. */
export function listCashMovements(orm: Orm, period: DrawerPeriod): Promise<Payment[]> {
  return orm
    .select()
    .from(payments)
    .where(
      and(
        matchTotalsFilter(getTotalsFilter(period), payments.paymentDate, payments.branchId),
        matchPeriodTime(period, payments.createdAt),
        inArray(payments.paymentType, CASH_MOVEMENT_TYPES),
      ),
    )
    .orderBy(desc(payments.createdAt), desc(payments.id));
}

export async function getPeriodSales(orm: Orm, period: DrawerPeriod): Promise<PeriodSales> {
  const isValidSale = and(matchPeriodSales(period), eq(sales.voided, false));
  const reductionMinor = sql`max(${saleLines.listPriceMinor} - ${saleLines.unitPriceMinor}, 0) * ${saleLines.qty}`;
  const [[{newDueMinor}], [{discountMinor}], [voids], staffSales] = await Promise.all([
    orm
      .select({newDueMinor: sumColumn(payments.amountMinor)})
      .from(sales)
      .innerJoin(payments, eq(payments.saleId, sales.id))
      .where(
        and(isValidSale, eq(payments.paymentType, 'sale'), inArray(payments.method, PLAN_TYPES)),
      ),
    orm
      .select({discountMinor: sumColumn(sql`${saleLines.discountMinor} + ${reductionMinor}`)})
      .from(sales)
      .innerJoin(saleLines, eq(saleLines.saleId, sales.id))
      .where(isValidSale),
    orm
      .select(SALES_SUM_COLUMNS)
      .from(sales)
      .where(and(matchPeriodSales(period), eq(sales.voided, true))),
    orm
      .select({...SALES_SUM_COLUMNS, staffName: staff.name})
      .from(sales)
      .innerJoin(staff, eq(staff.id, sales.staffId))
      .where(isValidSale)
      .groupBy(sales.staffId)
      .orderBy(desc(SALES_SUM_COLUMNS.totalMinor)),
  ]);
  return {newDueMinor, discountMinor, voids, staffSales};
}
