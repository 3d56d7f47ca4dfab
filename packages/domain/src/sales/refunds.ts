import {TENDER_METHODS, type Payment, type SaleLine, type TenderMethod} from '../entities/sales';
import {sumBy} from '../money/arithmetic';
import {sumPaymentsByMethod, sumTenderPayments} from './payments';
import {calculateLineRefund} from './saleTotals';

export interface TenderAmount {
  method: TenderMethod;
  amountMinor: number;
}

/** Returns what the shop holds of a sale's money through each method. */
export function listHeldAmounts(saleLedger: readonly Payment[]): TenderAmount[] {
  return TENDER_METHODS.map(method => ({
    method,
    amountMinor: sumPaymentsByMethod(saleLedger, method),
  })).filter(({amountMinor}) => amountMinor > 0);
}

/** Returns the price paid for `lines` or, for an EMI sale, everything that has been collected. */
export function calculateRefundDue(
  saleLedger: readonly Payment[],
  lines: readonly {saleLine: SaleLine; qty: number}[],
): number {
  return sumPaymentsByMethod(saleLedger, 'emi') > 0
    ? Math.max(0, sumTenderPayments(saleLedger))
    : sumBy(lines, ({saleLine, qty}) => calculateLineRefund(saleLine, qty).totalMinor);
}

/** Splits `refundMinor` among the methods that paid for the sale, cash first. */
export function suggestRefunds(
  saleLedger: readonly Payment[],
  refundMinor: number,
): TenderAmount[] {
  const heldAmounts = listHeldAmounts(saleLedger);
  // The shop holds less than is due only after a double refund. Cash makes up the difference.
  const shortfallMinor = Math.max(0, refundMinor - sumTenderPayments(heldAmounts));
  const refunds: TenderAmount[] = [];
  for (const method of TENDER_METHODS) {
    const availableMinor =
      sumPaymentsByMethod(heldAmounts, method) + (method === 'cash' ? shortfallMinor : 0);
    const amountMinor = Math.min(availableMinor, refundMinor - sumTenderPayments(refunds));
    if (amountMinor > 0) {
      refunds.push({method, amountMinor});
    }
  }
  return refunds;
}

export function getReturnableQty(line: SaleLine): number {
  return line.qty - line.returnedQty;
}
