import type {LedgerMethod} from '@torit/domain';
import {and, count, eq, type SQL} from 'drizzle-orm';
import {creditNotes, payments, sales} from '../database/schema';
import type {Orm} from '../database/shopDatabase';
import {
  sumSalesTotals,
  ZERO_SALES_TOTALS,
  type DailyTotals,
  type DocumentTotals,
  type SalesTotals,
} from '../reports/salesTotals';
import {sumLedger} from './ledger.service';
import {countOpenClaims} from './rmaClaim.service';
import {matchTotalsFilter, sumColumn, type TotalsFilter} from './totalsQuery';

export interface HomeTotals extends SalesTotals {
  /** The payments of the day's sales, which add up to `grossMinor`. */
  amountsByMethod: Partial<Record<LedgerMethod, number>>;
  openClaimCount: number;
}

type PartialDailyTotals = Partial<DocumentTotals> & {date: string};

function matchCountedSales(filter: TotalsFilter): SQL | undefined {
  return and(matchTotalsFilter(filter, sales.saleDate, sales.branchId), eq(sales.voided, false));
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
    .where(matchCountedSales(filter))
    .groupBy(sales.saleDate);
}

function sumCreditNotes(orm: Orm, filter: TotalsFilter): Promise<PartialDailyTotals[]> {
  return orm
    .select({
      date: creditNotes.issueDate,
      returnedMinor: sumColumn(creditNotes.totalMinor),
      returnedVatMinor: sumColumn(creditNotes.vatMinor),
    })
    .from(creditNotes)
    .where(matchTotalsFilter(filter, creditNotes.issueDate, creditNotes.branchId))
    .groupBy(creditNotes.issueDate);
}

/** Returns the dates that have a sale, a return or a movement of money, newest first. */
export async function listDailyTotals(orm: Orm, filter: TotalsFilter): Promise<DailyTotals[]> {
  const [saleRows, creditNoteRows, ledgerTotals] = await Promise.all([
    sumSales(orm, filter),
    sumCreditNotes(orm, filter),
    sumLedger(orm, filter),
  ]);
  const dates = new Set([...saleRows, ...creditNoteRows, ...ledgerTotals].map(row => row.date));
  return [...dates]
    .sort((left, right) => right.localeCompare(left))
    .map(date => ({
      ...ZERO_SALES_TOTALS,
      ...saleRows.find(row => row.date === date),
      ...creditNoteRows.find(row => row.date === date),
      ledgerTotals: ledgerTotals.filter(total => total.date === date),
      date,
    }));
}

export async function getHomeTotals(orm: Orm, branchId: string, date: string): Promise<HomeTotals> {
  const filter = {branchId, firstDate: date, lastDate: date};
  const [days, methodRows, openClaimCount] = await Promise.all([
    listDailyTotals(orm, filter),
    orm
      .select({method: payments.method, amountMinor: sumColumn(payments.amountMinor)})
      .from(sales)
      .innerJoin(payments, eq(payments.saleId, sales.id))
      .where(and(matchCountedSales(filter), eq(payments.paymentType, 'sale')))
      .groupBy(payments.method),
    countOpenClaims(orm, branchId),
  ]);
  return {
    ...sumSalesTotals(days),
    amountsByMethod: Object.fromEntries(methodRows.map(row => [row.method, row.amountMinor])),
    openClaimCount,
  };
}
