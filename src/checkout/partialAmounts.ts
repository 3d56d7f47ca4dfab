import {
  amountSchema,
  createMoneyInputSchema,
  createOptionalInputSchema,
  generateId,
  LIMITS,
  positiveAmountSchema,
} from '@torit/domain';
import {z} from 'zod';
import type {PartialPayment} from '../cart/cart';

/** One payment is reserved for the remainder. */
export const MAX_PARTIAL_PAYMENT_COUNT = LIMITS.paymentCount - 1;

export const AMOUNT_EXCEEDS_REMAINDER = 'amount_exceeds_remainder';
export const CASH_BELOW_AMOUNT = 'cash_below_amount';

/** Parses the typed amounts of a partial payment. Blank `cashReceived` is the exact amount. */
export function createPartialAmountsSchema(
  remainderMinor: number,
): z.ZodType<
  Pick<PartialPayment, 'amountMinor' | 'changeMinor'>,
  {amount: string; cashReceived: string}
> {
  return z
    .object({
      amount: createMoneyInputSchema(
        positiveAmountSchema.max(remainderMinor, AMOUNT_EXCEEDS_REMAINDER),
      ),
      cashReceived: createOptionalInputSchema(createMoneyInputSchema(amountSchema)),
    })
    .transform(({amount, cashReceived}) => ({
      amountMinor: amount,
      changeMinor: (cashReceived ?? amount) - amount,
    }))
    .refine(({changeMinor}) => changeMinor >= 0, {
      path: ['cashReceived'],
      error: CASH_BELOW_AMOUNT,
    });
}

/** Returns `payments` with `amountMinor` more in cash, which joins an earlier cash payment. */
export function addCashPayment(payments: PartialPayment[], amountMinor: number): PartialPayment[] {
  const cashPayment = payments.find(({tender}) => tender.method === 'cash');
  if (!cashPayment) {
    const tender = {method: 'cash', trxId: null} as const;
    return [...payments, {id: generateId(), tender, amountMinor, changeMinor: 0}];
  }
  return payments.map(payment =>
    payment === cashPayment
      ? {...payment, amountMinor: payment.amountMinor + amountMinor}
      : payment,
  );
}

/**
 * Returns `payments` with up to `excessMinor` of their cash converted to change. A wallet or card
 * payment stays whole, because it must match the provider's statement.
 */
export function convertExcessToChange(
  payments: PartialPayment[],
  excessMinor: number,
): PartialPayment[] {
  let remainingMinor = excessMinor;
  return payments.map(payment => {
    const {tender, amountMinor, changeMinor} = payment;
    const convertedMinor = tender.method === 'cash' ? Math.min(amountMinor, remainingMinor) : 0;
    remainingMinor -= convertedMinor;
    return {
      ...payment,
      amountMinor: amountMinor - convertedMinor,
      changeMinor: changeMinor + convertedMinor,
    };
  });
}
