import {isTenderMethod, type Payment, type PaymentMethod} from '../entities/sales';
import {sumBy} from '../money/arithmetic';

type PaymentAmount = Pick<Payment, 'method' | 'amountMinor'>;

export function sumPaymentsByMethod(
  payments: readonly PaymentAmount[],
  method: PaymentMethod,
): number {
  return sumBy(payments, payment => (payment.method === method ? payment.amountMinor : 0));
}

/** Returns the money received less the money paid out. */
export function sumTenderPayments(payments: readonly PaymentAmount[]): number {
  return sumBy(payments, payment => (isTenderMethod(payment.method) ? payment.amountMinor : 0));
}

/** Returns the cash tendered less the cash due. Null `cashTenderedMinor` means exact cash. */
export function calculateChange(
  payments: readonly PaymentAmount[],
  cashTenderedMinor: number | null,
): number {
  return cashTenderedMinor === null ? 0 : cashTenderedMinor - sumPaymentsByMethod(payments, 'cash');
}
