import {zodResolver} from '@hookform/resolvers/zod';
import {
  createMoneyInputSchema,
  createNumberInputSchema,
  nameSchema,
  positiveAmountSchema,
  ratePctSchema,
} from '@torit/domain';
import type {ReactNode} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import type {CartLine} from '../../../cart/cart';
import {changeOneOffLine} from '../../../cart/cartLines';
import {FormSheet, FormTextField} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {VatRateField} from '../../products/components/VatRateField';
import type {QuantitySheetProps} from './QuantitySheet';
import {SaveLinesButton} from './SaveLinesButton';

const chargeSchema = z.object({
  name: nameSchema,
  priceMinor: createMoneyInputSchema(positiveAmountSchema),
  vatRatePct: createNumberInputSchema(ratePctSchema),
});

interface OneOffSheetProps extends Pick<QuantitySheetProps, 'onSaved' | 'onRemove' | 'onClose'> {
  /** The initial values. The saved line keeps its `id` and `qty`. */
  line: CartLine;
  isEditing: boolean;
}

/** Adds or changes a line that has no product. */
export function OneOffSheet({line, isEditing, onClose, ...handlers}: OneOffSheetProps): ReactNode {
  const {t} = useTranslation();
  const {formatDigits, formatMoneyInput, formatProductName} = useFormatters();
  const form = useForm({
    mode: 'onChange',
    resolver: zodResolver(chargeSchema),
    defaultValues: {
      name: formatProductName(line),
      priceMinor: isEditing ? formatMoneyInput(line.unitPriceMinor) : '',
      vatRatePct: formatDigits(line.vatRatePct),
    },
  });
  const {data: charge} = chargeSchema.safeParse(useWatch({control: form.control}));
  return (
    <FormSheet
      title={t('sell.oneOff.title')}
      hasUnsavedInput={form.formState.isDirty}
      onClose={onClose}
      footer={
        <SaveLinesButton
          lines={charge ? [changeOneOffLine(line, charge)] : []}
          isEditing={isEditing}
          disabledLabel={charge ? undefined : t('sell.oneOff.incomplete')}
          {...handlers}
        />
      }>
      <FormTextField form={form} name="name" nextName="priceMinor" label={t('sell.oneOff.name')} />
      <FormTextField
        autoFocus={!isEditing}
        form={form}
        name="priceMinor"
        inputType="money"
        label={t('sell.sheet.price')}
      />
      <VatRateField form={form} name="vatRatePct" />
    </FormSheet>
  );
}
