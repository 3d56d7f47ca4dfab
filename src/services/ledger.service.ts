import {TENDER_METHODS, type TenderMethod} from '@torit/domain';
import {and, inArray, sql, type SQL} from 'drizzle-orm';
import {payments} from '../database/schema';
import type {Orm} from '../database/shopDatabase';
import type {LedgerTotal} from '../reports/ledgerTotals';
import {matchTotalsFilter, sumColumn, type TotalsFilter} from './totalsQuery';

/** The source of every figure about money received or paid out. `sumMoneyFlow` adds its rows up. */
export function sumLedger(orm: Orm, filter: TotalsFilter, condition?: SQL): Promise<LedgerTotal[]> {
  // The reversal in a correction paid nothing out: it lowers the money received.
  const isInflow = sql`${payments.amountMinor} > 0 or ${payments.paymentType} = 'sale'`;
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
