import {
  amountSchema,
  barcodeSchema,
  createIntegerSchema,
  createMoneyInputSchema,
  createNumberInputSchema,
  createOptionalInputSchema,
  formatMoneyInput,
  hasImeiFormat,
  hasProductName,
  isRetailBarcode,
  LIMITS,
  localizeDigits,
  nameSchema,
  NO_PACKS,
  normalizeSerial,
  pieceCountSchema,
  productFieldsSchema,
  productSchema,
  createIssueParams,
  type Language,
  type Product,
  type ProductPrefill,
} from '@torit/domain';
import type {UseFormReturn} from 'react-hook-form';
import {z} from 'zod';
import {convertToPhotoDrafts, listPhotoIds, photoDraftsSchema} from '../../services/photo.service';

const fields = productFieldsSchema.shape;
const optionalNameSchema = createOptionalInputSchema(nameSchema);
const optionalAmountSchema = createOptionalInputSchema(createMoneyInputSchema(amountSchema));

/** A blank cost is stored as 0. */
export const costInputSchema = optionalAmountSchema.transform(costMinor => costMinor ?? 0);

const commonFieldsSchema = z.object({
  nameEn: fields.nameEn,
  nameBn: fields.nameBn,
  category: fields.category,
  serialized: z.boolean(),
  isService: z.boolean(),
  priceMinor: createMoneyInputSchema(fields.priceMinor),
  vatRatePct: createNumberInputSchema(fields.vatRatePct),
  sellUnit: fields.sellUnit,
  costMinor: costInputSchema,
  warrantyMonths: createOptionalInputSchema(
    createNumberInputSchema(fields.warrantyMonths),
  ).transform(warrantyMonths => warrantyMonths ?? 0),
  warrantyTermsText: fields.warrantyTermsText,
  lowStockThreshold: createOptionalInputSchema(createNumberInputSchema(pieceCountSchema)).transform(
    threshold => threshold ?? 0,
  ),
  brand: optionalNameSchema,
  model: optionalNameSchema,
  variant: optionalNameSchema,
  barcode: createOptionalInputSchema(barcodeSchema),
  photos: photoDraftsSchema,
});

export const packedFieldsSchema = commonFieldsSchema.extend({
  hasPacks: z.literal(true),
  packSize: createNumberInputSchema(createIntegerSchema(2, LIMITS.packSize)),
  alternateUnitPriceMinor: optionalAmountSchema,
});

/** Without `hasPacks`, the hidden pack fields keep their text and are not validated. */
export const productFormSchema = z
  .discriminatedUnion('hasPacks', [
    commonFieldsSchema.extend({
      hasPacks: z.literal(false),
      packSize: z.string(),
      alternateUnitPriceMinor: z.string(),
    }),
    packedFieldsSchema,
  ])
  // `when` reports a missing name together with the errors of other fields.
  .refine(hasProductName, {...createIssueParams('required'), path: ['nameEn'], when: () => true});

type ProductFormInput = z.input<typeof productFormSchema>;
type ProductFormValues = z.output<typeof productFormSchema>;
export type ProductForm = UseFormReturn<ProductFormInput, unknown, ProductFormValues>;

export function formatCostInput(costMinor: number, language: Language): string {
  return costMinor === 0 ? '' : formatMoneyInput(costMinor, language);
}

export function formatWarrantyInput(warrantyMonths: number, language: Language): string {
  return warrantyMonths === 0 ? '' : localizeDigits(warrantyMonths, language);
}

/** An IMEI identifies one unit, so it is neither the name nor the barcode of a product. */
export function convertSearchToPrefill(searchText: string): ProductPrefill {
  const code = normalizeSerial(searchText);
  if (hasImeiFormat(code)) {
    return {};
  }
  return isRetailBarcode(code) ? {initialBarcode: code} : {initialName: searchText.trim()};
}

export function convertToFormInput(product: Product, language: Language): ProductFormInput {
  const {packSize, alternateUnitPriceMinor, warrantyMonths} = product;
  return {
    nameEn: product.nameEn,
    nameBn: product.nameBn,
    category: product.category,
    serialized: product.serialized,
    isService: product.isService,
    priceMinor: formatMoneyInput(product.priceMinor, language),
    vatRatePct: localizeDigits(product.vatRatePct, language),
    hasPacks: packSize > 1,
    packSize: packSize > 1 ? localizeDigits(packSize, language) : '',
    sellUnit: product.sellUnit,
    alternateUnitPriceMinor:
      alternateUnitPriceMinor === null ? '' : formatMoneyInput(alternateUnitPriceMinor, language),
    costMinor: formatCostInput(product.costMinor, language),
    warrantyMonths: formatWarrantyInput(warrantyMonths, language),
    warrantyTermsText: product.warrantyTermsText,
    lowStockThreshold: localizeDigits(product.lowStockThreshold, language),
    brand: product.brand ?? '',
    model: product.model ?? '',
    variant: product.variant ?? '',
    barcode: product.barcode ?? '',
    photos: convertToPhotoDrafts(product.photoIds),
  };
}

export function applyFormValues(product: Product, values: ProductFormValues): Product {
  // Parsing drops `hasPacks` and `photos`, which exist only in the form.
  return productSchema.parse({
    ...product,
    ...values,
    ...(!values.hasPacks && NO_PACKS),
    photoIds: listPhotoIds(values.photos),
  });
}
