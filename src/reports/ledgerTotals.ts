import {sumBy, type PaymentType, type TenderMethod} from '@torit/domain';

/** `inMinor` and `outMinor` are never negative. */
export interface MoneyFlow {
  inMinor: number;
  outMinor: number;
  netMinor: number;
}

/** The sum of the ledger rows of one date, method and type. */
export interface LedgerTotal extends Omit<MoneyFlow, 'netMinor'> {
  date: string;
  method: TenderMethod;
  paymentType: PaymentType;
}

/** Sums the totals of `method` and `paymentType`. An omitted field matches every value. */
export function sumMoneyFlow(
  totals: readonly LedgerTotal[],
  {method, paymentType}: Partial<Pick<LedgerTotal, 'method' | 'paymentType'>>,
): MoneyFlow {
  const matchingTotals = totals.filter(
    total =>
      (method === undefined || total.method === method) &&
      (paymentType === undefined || total.paymentType === paymentType),
  );
  const inMinor = sumBy(matchingTotals, total => total.inMinor);
  const outMinor = sumBy(matchingTotals, total => total.outMinor);
  return {inMinor, outMinor, netMinor: inMinor - outMinor};
}
