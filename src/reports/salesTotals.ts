import {sumBy} from '@torit/domain';
import {sumMoneyFlow, type LedgerTotal} from './ledgerTotals';

/** From invoices and credit notes. Voided sales are excluded and sales in conflict are included. */
export interface DocumentTotals {
  saleCount: number;
  /** After discounts, including VAT. Returns do not reduce it. */
  grossMinor: number;
  vatMinor: number;
  /** The value of the credit notes issued in the period, including VAT. */
  returnedMinor: number;
  returnedVatMinor: number;
}

/** The totals of a period. */
export interface SalesTotals extends DocumentTotals {
  ledgerTotals: LedgerTotal[];
}

export interface DailyTotals extends SalesTotals {
  date: string;
}

export function sumSalesTotals(periods: readonly SalesTotals[]): SalesTotals {
  const sumField = (field: keyof DocumentTotals): number => sumBy(periods, totals => totals[field]);
  return {
    saleCount: sumField('saleCount'),
    grossMinor: sumField('grossMinor'),
    vatMinor: sumField('vatMinor'),
    returnedMinor: sumField('returnedMinor'),
    returnedVatMinor: sumField('returnedVatMinor'),
    ledgerTotals: periods.flatMap(totals => totals.ledgerTotals),
  };
}

export const ZERO_SALES_TOTALS = sumSalesTotals([]);

export function calculateNetSales(totals: DocumentTotals): number {
  return totals.grossMinor - totals.returnedMinor;
}

export function hasVat(totals: DocumentTotals): boolean {
  return totals.vatMinor > 0 || totals.returnedVatMinor > 0;
}

export function calculateNetVat(totals: DocumentTotals): number {
  return totals.vatMinor - totals.returnedVatMinor;
}

/** Returns the change in the cash drawer, which can be negative. */
export function calculateNetCash({ledgerTotals}: SalesTotals): number {
  return sumMoneyFlow(ledgerTotals, {method: 'cash'}).netMinor;
}
