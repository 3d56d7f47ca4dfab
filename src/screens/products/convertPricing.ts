import {formatMoneyInput, getListPrice, type Language, type SellUnit} from '@torit/domain';
import type {z} from 'zod';
import {calculateUnitCost} from '../inventory/deliveryForms';
import {formatCostInput, packedFieldsSchema} from './productForm';

const pricingSchema = packedFieldsSchema.pick({
  sellUnit: true,
  packSize: true,
  priceMinor: true,
  alternateUnitPriceMinor: true,
  costMinor: true,
});

type PricingInput = z.input<typeof pricingSchema>;

/**
 * Restates the amounts for the other sell unit, `sellUnit`, so that a piece and a pack each keep
 * their price. The amounts stay as typed while one of the fields is invalid.
 */
export function convertPricing(
  input: PricingInput,
  sellUnit: SellUnit,
  language: Language,
): PricingInput {
  const pricing = pricingSchema.safeParse(input).data;
  if (!pricing) {
    return {...input, sellUnit};
  }
  const priceMinor = getListPrice(pricing, sellUnit);
  const derivedPricing = {...pricing, sellUnit, priceMinor, alternateUnitPriceMinor: null};
  // A price that follows from the other stays blank, so that it also follows the next edit.
  const isDerived = getListPrice(derivedPricing, pricing.sellUnit) === pricing.priceMinor;
  return {
    sellUnit,
    packSize: input.packSize,
    priceMinor: formatMoneyInput(priceMinor, language),
    alternateUnitPriceMinor: isDerived ? '' : input.priceMinor,
    costMinor: formatCostInput(calculateUnitCost(pricing, sellUnit), language),
  };
}
