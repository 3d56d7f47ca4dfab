import {TENDER_METHODS, type Payment, type TenderMethod} from '../entities/payments';
import type {SaleLine} from '../entities/sales';
import {sumBy} from '../money/arithmetic';
import {sumHeldValue, sumPaymentsByMethod, sumTenderPayments} from './payments';
import {sumCollections} from './planBalance';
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

type ReturnedQuantities = readonly {saleLine: SaleLine; qty: number}[];

/** Returns the price of `lines` after the sale's discount. */
export function calculateReturnValue(lines: ReturnedQuantities): number {
  return sumBy(lines, ({saleLine, qty}) => calculateLineRefund(saleLine, qty).totalMinor);
}

/** Returns what is still owed of a sale's due; 0 if the sale has none. */
export function calculateDueBalance(saleLedger: readonly Payment[]): number {
  return Math.max(0, sumPaymentsByMethod(saleLedger, 'due') - sumCollections(saleLedger));
}

/**
 * Returns the price of `lines` less what is still owed for the sale or, for an EMI sale,
 * everything that has been collected.
 */
export function calculateRefundDue(
  saleLedger: readonly Payment[],
  lines: ReturnedQuantities,
): number {
  return sumPaymentsByMethod(saleLedger, 'emi') > 0
    ? sumHeldValue(saleLedger)
    : Math.max(0, calculateReturnValue(lines) - calculateDueBalance(saleLedger));
}

/** Splits `refundMinor` among the methods that paid for the sale, cash first. */
export function suggestRefunds(
  saleLedger: readonly Payment[],
  refundMinor: number,
): TenderAmount[] {
  const heldAmounts = listHeldAmounts(saleLedger);
  // Cash covers the part that exchange credit paid, or that a double refund has already paid back.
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
