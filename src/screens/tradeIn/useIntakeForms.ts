import {zodResolver} from '@hookform/resolvers/zod';
import {STANDARD_VAT_RATE_PCT} from '@torit/domain';
import {useForm} from 'react-hook-form';
import {useFormatters} from '../../hooks/useFormatters';
import {
  conditionSchema,
  deviceSchema,
  priceSchema,
  sellerSchema,
  type StepForm,
  type StepName,
} from './intakeSchemas';

/** The screen holds every step's form, so that input survives moving between steps. */
export function useIntakeForms(): {[Name in StepName]: StepForm<Name>} {
  const {formatDigits} = useFormatters();
  return {
    device: useForm({
      resolver: zodResolver(deviceSchema),
      defaultValues: {
        modelSource: 'existing',
        productId: '',
        modelName: '',
        category: 'phone',
        vatRatePct: formatDigits(STANDARD_VAT_RATE_PCT),
        serial: '',
        secondarySerial: '',
      },
    }),
    condition: useForm({
      resolver: zodResolver(conditionSchema),
      defaultValues: {grade: '', photos: []},
    }),
    seller: useForm({
      resolver: zodResolver(sellerSchema),
      defaultValues: {
        sellerName: '',
        sellerNid: '',
        nidPhotos: [],
        sellerPhone: '',
        codeRecipient: null,
        phoneVerified: null,
      },
    }),
    price: useForm({
      resolver: zodResolver(priceSchema),
      defaultValues: {
        priceMinor: '',
        payoutMethod: 'cash',
        resalePriceMinor: '',
        resaleWarrantyMonths: formatDigits(0),
      },
    }),
  };
}
