import {
  amountSchema,
  createMoneyInputSchema,
  createNumberInputSchema,
  createOptionalInputSchema,
  ratePctSchema,
} from '@torit/domain';
import {z} from 'zod';
import type {CartDiscount} from '../cart/cart';

export interface DiscountInput {
  type: CartDiscount['type'];
  value: string;
}

export const DISCOUNT_EXCEEDS_SUBTOTAL = 'discount_exceeds_subtotal';

/** Parses to null if `value` takes nothing off. Only an agreed total must not be blank. */
export function createDiscountSchema(
  subtotalMinor: number,
): z.ZodType<CartDiscount | null, DiscountInput> {
  const cappedAmountSchema = amountSchema.max(subtotalMinor, DISCOUNT_EXCEEDS_SUBTOTAL);
  return z
    .discriminatedUnion('type', [
      z.object({type: z.literal('total'), value: createMoneyInputSchema(cappedAmountSchema)}),
      z.object({
        type: z.literal('amount'),
        value: createOptionalInputSchema(createMoneyInputSchema(cappedAmountSchema)),
      }),
      z.object({
        type: z.literal('percent'),
        value: createOptionalInputSchema(createNumberInputSchema(ratePctSchema)),
      }),
    ])
    .transform(({type, value}): CartDiscount | null => {
      if (type === 'total') {
        return value === subtotalMinor ? null : {type, totalMinor: value, subtotalMinor};
      }
      if (value === null || value === 0) {
        return null;
      }
      return type === 'amount' ? {type, amountMinor: value} : {type, ratePct: value};
    });
}
