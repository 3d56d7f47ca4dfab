import {
  amountSchema,
  createMoneyInputSchema,
  createOptionalInputSchema,
  noteSchema,
  outsideDeviceSchema,
  serialInputSchema,
} from '@torit/domain';
import type {UseFormReturn} from 'react-hook-form';
import {z} from 'zod';
import {photoDraftsSchema} from '../../services/photo.service';

export const chargeInputSchema = createMoneyInputSchema(amountSchema);

export const faultFormSchema = z.object({
  fault: noteSchema,
  photos: photoDraftsSchema,
  chargeMinor: createOptionalInputSchema(chargeInputSchema),
});

export const deviceFormSchema = outsideDeviceSchema.extend({
  deviceSerial: createOptionalInputSchema(serialInputSchema),
});

export type SchemaForm<Schema extends z.ZodObject> = UseFormReturn<
  z.input<Schema>,
  unknown,
  z.output<Schema>
>;
