import {
  branchFieldsSchema,
  contactPhoneSchema,
  createOptionalInputSchema,
  qrPayloadSchema,
} from '@torit/domain';
import type {z} from 'zod';

export const branchFormSchema = branchFieldsSchema.extend({
  phone: createOptionalInputSchema(contactPhoneSchema),
  walletQrPayload: createOptionalInputSchema(qrPayloadSchema),
  walletBQrPayload: createOptionalInputSchema(qrPayloadSchema),
});

export type BranchFormValues = z.input<typeof branchFormSchema>;
export type BranchFields = z.output<typeof branchFormSchema>;

export function convertToFormValues(fields: BranchFields): BranchFormValues {
  return {
    ...fields,
    phone: fields.phone ?? '',
    walletQrPayload: fields.walletQrPayload ?? '',
    walletBQrPayload: fields.walletBQrPayload ?? '',
  };
}
