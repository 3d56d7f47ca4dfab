import {
  amountSchema,
  createMoneyInputSchema,
  createOptionalInputSchema,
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
