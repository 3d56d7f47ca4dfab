import {SELL_UNITS, type SellUnit} from '@torit/domain';
import type {ReactNode} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card, Field, FormTextField, SegmentedControl, SwitchRow} from '../../../components';
import {useIsVatRegistered} from '../../../context/ShopProfileContext';
import {useFormatters} from '../../../hooks/useFormatters';
import {convertPricing} from '../convertPricing';
import type {ProductForm} from '../productForm';
import type {EditorMode} from '../useProductEditor';
import {VatRateField} from './VatRateField';

/** The terms on which the shop sells a product: price, VAT, packs, cost and warranty. */
export function PricingFields({form, mode}: {form: ProductForm; mode: EditorMode}): ReactNode {
  const {t} = useTranslation();
  const isVatRegistered = useIsVatRegistered();
  const {language} = useFormatters();
  const isSerialized = useWatch({control: form.control, name: 'serialized'});
  const isService = useWatch({control: form.control, name: 'isService'});
  const {field: hasPacks} = useController({control: form.control, name: 'hasPacks'});
  const {field: sellUnit} = useController({control: form.control, name: 'sellUnit'});
  const alternateUnit = sellUnit.value === 'pack' ? 'piece' : 'pack';

  function selectSellUnit(value: SellUnit): void {
    // A new product's price is usually typed before its unit is chosen, so it is not converted.
    if (mode === 'update' && value !== sellUnit.value) {
      const pricing = convertPricing(form.getValues(), value, language);
      form.setValue('priceMinor', pricing.priceMinor);
      form.setValue('alternateUnitPriceMinor', pricing.alternateUnitPriceMinor);
      form.setValue('costMinor', pricing.costMinor);
    }
    sellUnit.onChange(value);
  }

  function setHasPacks(isEnabled: boolean): void {
    selectSellUnit('piece');
    hasPacks.onChange(isEnabled);
  }

  return (
    <>
      <Card>
        <FormTextField
          form={form}
          name="priceMinor"
          inputType="money"
          label={t(
            hasPacks.value
              ? `inventory.product.pricePer.${sellUnit.value}`
              : 'inventory.product.price',
          )}
          hint={isVatRegistered ? t('inventory.form.priceHint') : undefined}
        />
        <VatRateField form={form} name="vatRatePct" />
        {!isSerialized && !isService && (
          <SwitchRow
            label={t('inventory.form.hasPacks')}
            value={hasPacks.value}
            onChange={setHasPacks}
          />
        )}
        {hasPacks.value && (
          <>
            <FormTextField
              form={form}
              name="packSize"
              inputType="integer"
              label={t('inventory.product.packSize')}
            />
            <Field
              label={t('inventory.form.sellUnit')}
              hint={t(`inventory.form.sellUnitHint.${sellUnit.value}`)}>
              <SegmentedControl
                label={t('inventory.form.sellUnit')}
                options={SELL_UNITS.map(value => ({value, label: t(`labels.sellUnit.${value}`)}))}
                value={sellUnit.value}
                onChange={selectSellUnit}
              />
            </Field>
            <FormTextField
              isOptional
              form={form}
              name="alternateUnitPriceMinor"
              inputType="money"
              label={t(`inventory.product.pricePer.${alternateUnit}`)}
              hint={t('inventory.form.alternatePriceHint')}
            />
          </>
        )}
      </Card>
      <Card>
        <FormTextField
          isOptional
          form={form}
          name="warrantyMonths"
          nextName="warrantyTermsText"
          inputType="integer"
          label={t('inventory.form.warrantyMonths')}
        />
        <FormTextField
          isOptional
          form={form}
          name="warrantyTermsText"
          inputType="note"
          label={t('inventory.product.warrantyTerms')}
          hint={t('inventory.form.warrantyTermsHint')}
        />
        <FormTextField
          isOptional
          form={form}
          name="costMinor"
          inputType="money"
          label={t(
            hasPacks.value
              ? `inventory.product.costPer.${sellUnit.value}`
              : 'inventory.product.cost',
          )}
        />
        {!isService && (
          <FormTextField
            isOptional
            form={form}
            name="lowStockThreshold"
            inputType="integer"
            label={t('inventory.product.lowStockThreshold')}
            hint={t('inventory.form.lowStockHint')}
          />
        )}
      </Card>
    </>
  );
}
