import {parseNumber} from '@torit/domain';
import {useState, type ReactNode} from 'react';
import {
  useController,
  type FieldPathByValue,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AppText, ChipGroup, Field, INPUT_PRESETS, InputBox} from '../../../components';
import {useIsVatRegistered} from '../../../context/ShopProfileContext';
import {useErrorMessages} from '../../../hooks/useErrorMessages';
import {useFormatters} from '../../../hooks/useFormatters';

const PRESET_RATES_PCT = [15, 10, 7.5, 5, 0];

type RateOption = number | 'other';

interface VatRateFieldProps<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/**
 * Sets the text of a rate from a preset, or lets the user type any other rate. An unregistered shop
 * is not asked, and the form keeps its initial rate.
 */
export function VatRateField<Values extends FieldValues, Output>({
  form,
  name,
}: VatRateFieldProps<Values, Output>): ReactNode {
  const {t} = useTranslation();
  const isVatRegistered = useIsVatRegistered();
  const {formatDigits, formatPercent} = useFormatters();
  const {getValidationMessage} = useErrorMessages();
  const {field, fieldState} = useController({control: form.control, name});
  const [selectedOption, setSelectedOption] = useState<RateOption>(
    PRESET_RATES_PCT.find(ratePct => ratePct === parseNumber(field.value)) ?? 'other',
  );

  function selectOption(option: RateOption): void {
    setSelectedOption(option);
    if (option !== 'other') {
      field.onChange(formatDigits(option));
    }
  }

  if (!isVatRegistered) {
    return null;
  }
  return (
    <Field
      label={t('inventory.product.vatRate')}
      errorMessage={getValidationMessage(fieldState.error)}>
      <ChipGroup<RateOption>
        label={t('inventory.product.vatRate')}
        options={[
          ...PRESET_RATES_PCT.map(ratePct => ({value: ratePct, label: formatPercent(ratePct)})),
          {value: 'other', label: t('inventory.form.otherRate')},
        ]}
        value={selectedOption}
        onChange={selectOption}
      />
      {selectedOption === 'other' && (
        <InputBox
          {...INPUT_PRESETS.decimal}
          ref={field.ref}
          aria-label={t('inventory.form.vatRatePct')}
          returnKeyType="done"
          leading={<AppText color="textSecondary">%</AppText>}
          hasError={fieldState.invalid}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
        />
      )}
    </Field>
  );
}
