import {
  calculateLineRefund,
  sumBy,
  sumPaymentsByMethod,
  TENDER_METHODS,
  type SaleLine,
  type TenderMethod,
} from '@torit/domain';
import type {SaleDetail} from '../../services/saleHistory.service';

/** What the customer brings back of one line. A `qty` of 0 leaves the line out. */
export interface LineReturn {
  qty: number;
  isFaulty: boolean;
}

export function getReturnableQty(line: SaleLine): number {
  return line.qty - line.returnedQty;
}

/** Returns what the customer has paid through each method, instalments included. */
export function listReceivedAmounts(
  detail: SaleDetail,
): {method: TenderMethod; amountMinor: number}[] {
  const payments = [...detail.payments, ...detail.instalmentPayments];
  return TENDER_METHODS.map(method => ({
    method,
    amountMinor: sumPaymentsByMethod(payments, method),
  })).filter(({amountMinor}) => amountMinor > 0);
}

export function calculateRefund(
  detail: SaleDetail,
  getLineReturn: (line: SaleLine) => LineReturn,
): number {
  return (
    detail.emiCollectedMinor ??
    sumBy(detail.lines, line => calculateLineRefund(line, getLineReturn(line).qty).totalMinor)
  );
}
