import {
  getDefaultWarrantyMonths,
  getStockType,
  isSerializedByDefault,
  STOCK_TYPES,
  type ProductCategory,
  type StockType,
} from '@torit/domain';
import {useEffect, useState, type ReactNode} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card, Field, FormTextField, SegmentedControl} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {formatWarrantyInput, type ProductForm} from '../productForm';
import type {EditorMode} from '../useProductEditor';
import {CategoryField} from './CategoryField';

export function ProductBasicsCard({form, mode}: {form: ProductForm; mode: EditorMode}): ReactNode {
  const {t} = useTranslation();
  const {language} = useFormatters();
  const {field: serialized} = useController({control: form.control, name: 'serialized'});
  const {field: isService} = useController({control: form.control, name: 'isService'});
  const nameBn = useWatch({control: form.control, name: 'nameBn'});
  const {isSubmitted} = form.formState;
  // Until the user chooses it, the tracking of a new product follows its category.
  const [isTrackingChosen, setIsTrackingChosen] = useState(mode === 'update');

  // The error for two empty names belongs to `nameEn`, which typing `nameBn` does not revalidate.
  useEffect(() => {
    if (isSubmitted) {
      void form.trigger('nameEn');
    }
  }, [form, isSubmitted, nameBn]);

  const formatDefaultWarranty = (isSerialized: boolean): string =>
    formatWarrantyInput(getDefaultWarrantyMonths(isSerialized), language);

  function setStockType(stockType: StockType): void {
    const isSerialized = stockType === 'serialized';
    // A warranty that the user typed stays.
    if (form.getValues('warrantyMonths') === formatDefaultWarranty(serialized.value)) {
      form.setValue('warrantyMonths', formatDefaultWarranty(isSerialized));
    }
    serialized.onChange(isSerialized);
    isService.onChange(stockType === 'service');
    if (stockType !== 'bulk') {
      form.setValue('hasPacks', false);
    }
    if (stockType === 'service' && !form.getFieldState('category').isDirty) {
      form.setValue('category', 'other');
    }
  }

  function applyCategoryTracking(category: ProductCategory): void {
    if (!isTrackingChosen) {
      setStockType(isSerializedByDefault(category) ? 'serialized' : 'bulk');
    }
  }

  return (
    <Card>
      <FormTextField
        form={form}
        name="nameEn"
        nextName="nameBn"
        label={t('inventory.form.nameEn')}
      />
      <FormTextField
        form={form}
        name="nameBn"
        label={t('inventory.form.nameBn')}
        hint={t('inventory.form.nameHint')}
      />
      <CategoryField form={form} onChange={applyCategoryTracking} />
      {mode === 'create' && (
        <Field
          label={t('inventory.form.tracking')}
          hint={t(isService.value ? 'inventory.form.serviceHint' : 'inventory.form.trackingHint')}>
          <SegmentedControl
            label={t('inventory.form.tracking')}
            options={STOCK_TYPES.map(value => ({
              value,
              label: t(`inventory.form.stockTypes.${value}`),
            }))}
            value={getStockType({serialized: serialized.value, isService: isService.value})}
            onChange={stockType => {
              setIsTrackingChosen(true);
              setStockType(stockType);
            }}
          />
        </Field>
      )}
    </Card>
  );
}
