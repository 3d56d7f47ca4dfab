import {omitIfContained} from '@torit/domain';
import {useState, type ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Field, getCategoryIcon, ListRow} from '../../../components';
import {ProductPickerSheet} from '../../../components/stock/ProductPickerSheet';
import {useGetStockedProductQuery} from '../../../features/productSearchApi';
import {useErrorMessages} from '../../../hooks/useErrorMessages';
import {useFormatters} from '../../../hooks/useFormatters';
import type {StepForm} from '../intakeSchemas';

interface ProductFieldProps {
  form: StepForm<'device'>;
  onNewModel(modelName: string): void;
}

export function ProductField({form, onNewModel}: ProductFieldProps): ReactNode {
  const {t} = useTranslation();
  const {formatModelName} = useFormatters();
  const {getValidationMessage} = useErrorMessages();
  const {field, fieldState} = useController({control: form.control, name: 'productId'});
  const product = useGetStockedProductQuery(field.value, {skip: field.value === ''}).data?.product;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <Field label={t('tradeIn.device.model')} errorMessage={getValidationMessage(fieldState.error)}>
      <ListRow
        icon={product ? getCategoryIcon(product.category) : 'search-outline'}
        title={product ? formatModelName(product) : t('tradeIn.device.chooseModel')}
        subtitle={product && omitIfContained(product.brand, formatModelName(product))}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <ProductPickerSheet
          onNewModel={onNewModel}
          onClose={() => setIsPickerOpen(false)}
          onSelect={productId => {
            field.onChange(productId);
            setIsPickerOpen(false);
          }}
        />
      )}
    </Field>
  );
}
