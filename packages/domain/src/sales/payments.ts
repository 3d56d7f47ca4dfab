import {
  CORRECTABLE_PAYMENT_TYPES,
  CORRECTABLE_PAYOUT_TYPES,
  isTenderMethod,
  type Payment,
  type PaymentKey,
  type LedgerMethod,
} from '../entities/payments';
import {sumBy} from '../money/arithmetic';

type PaymentAmount = Pick<Payment, 'method' | 'amountMinor'>;

export function sumPaymentsByMethod(
  payments: readonly PaymentAmount[],
  method: LedgerMethod,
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

/** Returns the money and exchange credit received, less what was paid back in either form. */
export function sumNetValue(saleLedger: readonly PaymentAmount[]): number {
  return sumTenderPayments(saleLedger) + sumPaymentsByMethod(saleLedger, 'credit');
}

/** Returns the money and exchange credit that the shop holds for a sale. */
export function sumHeldValue(saleLedger: readonly PaymentAmount[]): number {
  return Math.max(0, sumNetValue(saleLedger));
}

/** A void also reverses a row, but only a correction has the opposite sign of its type. */
function hasReversedSign({paymentType, amountMinor}: Payment): boolean {
  return (amountMinor < 0 ? CORRECTABLE_PAYMENT_TYPES : CORRECTABLE_PAYOUT_TYPES).includes(
    paymentType,
  );
}

/** Returns `payments` without each corrected row and its reversal. The replacements remain. */
export function excludeCorrectedPayments(payments: readonly Payment[]): Payment[] {
  const excludedIds = new Set(
    payments.flatMap(payment =>
      payment.reversedPaymentId !== null && hasReversedSign(payment)
        ? [payment.id, payment.reversedPaymentId]
        : [],
    ),
  );
  return payments.filter(({id}) => !excludedIds.has(id));
}

/** Returns the payments that settled a sale, as corrected, in the order in which they were taken. */
export function selectSalePayments(saleLedger: readonly Payment[]): Payment[] {
  return excludeCorrectedPayments(saleLedger)
    .filter(payment => payment.paymentType === 'sale')
    .sort((left, right) => left.paymentIndex - right.paymentIndex);
}

export function isSameTender(left: PaymentKey, right: PaymentKey): boolean {
  return left.method === right.method && left.trxId === right.trxId;
}
