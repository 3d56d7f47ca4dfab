import {zodResolver} from '@hookform/resolvers/zod';
import {STANDARD_VAT_RATE_PCT} from '@torit/domain';
import {useForm, type UseFormReturn} from 'react-hook-form';
import type {z} from 'zod';
import {useFormatters} from '../../hooks/useFormatters';
import type {ImportDefaults} from '../../import/products/planImport';
import {packedFieldsSchema} from '../products/productForm';

const defaultsSchema = packedFieldsSchema.pick({vatRatePct: true, warrantyMonths: true});

export type DefaultsForm = UseFormReturn<z.input<typeof defaultsSchema>, unknown, ImportDefaults>;

export function useDefaultsForm(): DefaultsForm {
  const {formatDigits} = useFormatters();
  return useForm({
    resolver: zodResolver(defaultsSchema),
    defaultValues: {vatRatePct: formatDigits(STANDARD_VAT_RATE_PCT), warrantyMonths: ''},
  });
}
