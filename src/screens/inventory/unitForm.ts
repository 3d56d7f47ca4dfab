import {
  amountSchema,
  createMoneyInputSchema,
  createNumberInputSchema,
  createOptionalInputSchema,
  formatMoneyInput,
  idSchema,
  localizeDigits,
  pickChangedFields,
  serialInputSchema,
  warrantyMonthsSchema,
  type Language,
  type OperationPayload,
  type StockUnit,
} from '@torit/domain';
import {z} from 'zod';
import {costInputSchema, formatCostInput} from '../products/productForm';

/** A new unit's resale fields are hidden, and keep their initial text of 0. */
export const unitFormSchema = z.object({
  productId: idSchema,
  serial: serialInputSchema,
  secondarySerial: createOptionalInputSchema(serialInputSchema),
  costMinor: costInputSchema,
  resalePriceMinor: createMoneyInputSchema(amountSchema),
  resaleWarrantyMonths: createNumberInputSchema(warrantyMonthsSchema),
});

export type UnitChanges = OperationPayload<'stock.correctUnit'>['changes'];

export function convertToUnitInput(
  unit: StockUnit,
  language: Language,
): z.input<typeof unitFormSchema> {
  return {
    productId: unit.productId,
    serial: unit.serial,
    secondarySerial: unit.secondarySerial ?? '',
    costMinor: formatCostInput(unit.costMinor, language),
    resalePriceMinor: formatMoneyInput(unit.resalePriceMinor ?? 0, language),
    resaleWarrantyMonths: localizeDigits(unit.resaleWarrantyMonths ?? 0, language),
  };
}

export function pickUnitChanges(
  unit: StockUnit,
  values: z.output<typeof unitFormSchema>,
): UnitChanges {
  return pickChangedFields(unitFormSchema.parse(convertToUnitInput(unit, 'en')), values);
}
