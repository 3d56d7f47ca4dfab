// One schema per step of the intake, so that each step validates only its own fields.
import {
  createMoneyInputSchema,
  createNumberInputSchema,
  createOptionalInputSchema,
  MIN_TRADE_IN_PHOTO_COUNT,
  nameSchema,
  PRODUCT_CATEGORIES,
  ratePctSchema,
  createIssueParams,
  serialInputSchema,
  TRADE_IN_GRADES,
  tradeInPayloadSchema,
} from '@torit/domain';
import type {UseFormReturn} from 'react-hook-form';
import {z} from 'zod';
import {photoDraftsSchema} from '../../services/photo.service';

const payloadFields = tradeInPayloadSchema.shape;

const deviceFieldsSchema = z.object({
  productId: z.string(),
  modelName: z.string(),
  category: z.enum(PRODUCT_CATEGORIES),
  vatRatePct: z.string(),
  serial: serialInputSchema,
  secondarySerial: createOptionalInputSchema(serialInputSchema),
});

/** The fields of the unselected `modelSource` keep their text and are not validated. */
export const deviceSchema = z.discriminatedUnion('modelSource', [
  deviceFieldsSchema.extend({
    modelSource: z.literal('existing'),
    productId: payloadFields.productId,
  }),
  deviceFieldsSchema.extend({
    modelSource: z.literal('new'),
    modelName: nameSchema,
    vatRatePct: createNumberInputSchema(ratePctSchema),
  }),
]);

export const conditionSchema = z.object({
  grade: z.string().pipe(z.enum(TRADE_IN_GRADES, createIssueParams('required'))),
  photos: photoDraftsSchema.min(MIN_TRADE_IN_PHOTO_COUNT, createIssueParams('too_few_photos')),
});

export const sellerSchema = z.object({
  sellerName: payloadFields.sellerName,
  sellerNid: payloadFields.sellerNid,
  nidPhotos: photoDraftsSchema.length(1, createIssueParams('required')),
  sellerPhone: payloadFields.sellerPhone,
  /** The phone to which an SMS code was last sent. */
  codeRecipient: z.string().nullable(),
  /** Null until `sellerPhone` is verified. */
  phoneVerified: payloadFields.phoneVerified.nullable().pipe(payloadFields.phoneVerified),
});

export const priceSchema = z.object({
  priceMinor: createMoneyInputSchema(payloadFields.priceMinor),
  payoutMethod: payloadFields.payoutMethod,
  resalePriceMinor: createMoneyInputSchema(payloadFields.resalePriceMinor),
  resaleWarrantyMonths: createNumberInputSchema(payloadFields.resaleWarrantyMonths),
});

export const intakeSchema = z.object({
  device: deviceSchema,
  condition: conditionSchema,
  seller: sellerSchema,
  price: priceSchema,
});

type IntakeInput = z.input<typeof intakeSchema>;
export type IntakeValues = z.output<typeof intakeSchema>;
export type StepName = keyof IntakeValues;
export type StepForm<Name extends StepName> = UseFormReturn<
  IntakeInput[Name],
  unknown,
  IntakeValues[Name]
>;

export const STEP_NAMES: StepName[] = ['device', 'condition', 'seller', 'price'];
