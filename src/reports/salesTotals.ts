import {sumBy} from '@torit/domain';

/** The totals of a period. Voided sales are excluded and sales in conflict are included. */
export interface SalesTotals {
  saleCount: number;
  /** After discounts, including VAT. Returns do not reduce it. */
  grossMinor: number;
  vatMinor: number;
  /** Paid back by any method, on the date of the return. */
  refundMinor: number;
  cashSaleMinor: number;
  cashInstalmentMinor: number;
  cashRefundMinor: number;
  cashPayoutMinor: number;
}

export interface DailyTotals extends SalesTotals {
  date: string;
}

export function sumSalesTotals(periods: readonly SalesTotals[]): SalesTotals {
  const sumField = (field: keyof SalesTotals): number => sumBy(periods, totals => totals[field]);
  return {
    saleCount: sumField('saleCount'),
    grossMinor: sumField('grossMinor'),
    vatMinor: sumField('vatMinor'),
    refundMinor: sumField('refundMinor'),
    cashSaleMinor: sumField('cashSaleMinor'),
    cashInstalmentMinor: sumField('cashInstalmentMinor'),
    cashRefundMinor: sumField('cashRefundMinor'),
    cashPayoutMinor: sumField('cashPayoutMinor'),
  };
}

export const ZERO_SALES_TOTALS = sumSalesTotals([]);

/** Returns the change in the cash drawer, which can be negative. */
export function calculateNetCash(totals: SalesTotals): number {
  const receivedMinor = totals.cashSaleMinor + totals.cashInstalmentMinor;
  return receivedMinor - totals.cashRefundMinor - totals.cashPayoutMinor;
}
