import {
  branchFieldsSchema,
  contactPhoneSchema,
  createOptionalInputSchema,
  qrPayloadSchema,
} from '@torit/domain';
import {z} from 'zod';

export const branchFormSchema = branchFieldsSchema
  .extend({
    phone: createOptionalInputSchema(contactPhoneSchema),
    walletQrPayload: createOptionalInputSchema(qrPayloadSchema),
    walletBQrPayload: createOptionalInputSchema(qrPayloadSchema),
    /** Whether the QR of `walletA` also accepts `walletB`. */
    isQrShared: z.boolean(),
  })
  .transform(({isQrShared, ...fields}) =>
    isQrShared ? {...fields, walletBQrPayload: fields.walletQrPayload} : fields,
  );

export type BranchFormValues = z.input<typeof branchFormSchema>;
export type BranchFields = z.output<typeof branchFormSchema>;

export function convertToFormValues(fields: BranchFields): BranchFormValues {
  const isQrShared =
    fields.walletQrPayload !== null && fields.walletQrPayload === fields.walletBQrPayload;
  return {
    ...fields,
    isQrShared,
    phone: fields.phone ?? '',
    walletQrPayload: fields.walletQrPayload ?? '',
    walletBQrPayload: isQrShared ? '' : (fields.walletBQrPayload ?? ''),
  };
}
