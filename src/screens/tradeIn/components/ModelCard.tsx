import {PRODUCT_CATEGORIES} from '@torit/domain';
import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card, ChipGroup, Field, FormTextField, SegmentedControl} from '../../../components';
import {VatRateField} from '../../products/components/VatRateField';
import type {StepForm} from '../intakeSchemas';
import {ProductField} from './ProductField';

const MODEL_SOURCES = ['existing', 'new'] as const;

export function ModelCard({form}: {form: StepForm<'device'>}): ReactNode {
  const {t} = useTranslation();
  const {field: modelSource} = useController({control: form.control, name: 'modelSource'});
  const {field: category} = useController({control: form.control, name: 'category'});

  function selectModelSource(value: (typeof MODEL_SOURCES)[number]): void {
    form.clearErrors(['productId', 'modelName', 'vatRatePct']);
    modelSource.onChange(value);
  }

  function startNewModel(modelName: string): void {
    form.setValue('modelName', modelName);
    selectModelSource('new');
  }

  return (
    <Card>
      <SegmentedControl
        label={t('tradeIn.device.model')}
        options={MODEL_SOURCES.map(value => ({
          value,
          label: t(`tradeIn.device.modelSource.${value}`),
        }))}
        value={modelSource.value}
        onChange={selectModelSource}
      />
      {modelSource.value === 'existing' ? (
        <ProductField form={form} onNewModel={startNewModel} />
      ) : (
        <>
          <FormTextField
            form={form}
            name="modelName"
            label={t('tradeIn.device.modelName')}
            hint={t('tradeIn.device.modelNameHint')}
          />
          <Field label={t('tradeIn.device.category')}>
            <ChipGroup
              isScrollable
              label={t('tradeIn.device.category')}
              options={PRODUCT_CATEGORIES.map(value => ({
                value,
                label: t(`labels.category.${value}`),
              }))}
              value={category.value}
              onChange={category.onChange}
            />
          </Field>
          <VatRateField form={form} name="vatRatePct" />
        </>
      )}
    </Card>
  );
}
