import {parseMoney, TENDER_METHODS} from '@torit/domain';
import type {ReactNode} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card, Field, FormTextField, SegmentedControl, SwitchRow} from '../../../components';
import {useHasRole, useIsVatRegistered} from '../../../context/ShopProfileContext';
import type {AsyncAction} from '../../../hooks/useAsyncAction';
import type {StepForm} from '../intakeSchemas';
import {StepFrame} from './StepFrame';

interface PriceStepProps {
  form: StepForm<'price'>;
  submission: AsyncAction<[]>;
}

export function PriceStep({form, submission}: PriceStepProps): ReactNode {
  const {t} = useTranslation();
  const vatHint = useIsVatRegistered() ? t('tradeIn.price.resalePriceHint') : undefined;
  const isCashier = useHasRole('cashier');
  const {field: payoutMethod} = useController({control: form.control, name: 'payoutMethod'});
  const priceTexts = useWatch({control: form.control, name: ['priceMinor', 'resalePriceMinor']});
  const [priceMinor, resalePriceMinor] = priceTexts.map(parseMoney);
  const isBelowCost =
    priceMinor !== null && resalePriceMinor !== null && resalePriceMinor < priceMinor;
  return (
    <StepFrame stepName="price" form={form} submission={submission}>
      <Card>
        <FormTextField
          form={form}
          name="priceMinor"
          nextName="resalePriceMinor"
          inputType="money"
          label={t('tradeIn.price.paid')}
        />
        <SwitchRow
          label={t('history.exchange.switch')}
          hint={t(isCashier ? 'history.exchange.switchHint' : 'history.exchange.buyerHint')}
          value={payoutMethod.value === 'credit'}
          onChange={isCredit => payoutMethod.onChange(isCredit ? 'credit' : 'cash')}
        />
        {payoutMethod.value !== 'credit' && (
          <Field label={t('tradeIn.price.payoutMethod')}>
            <SegmentedControl
              label={t('tradeIn.price.payoutMethod')}
              options={TENDER_METHODS.map(value => ({
                value,
                label: t(`labels.paymentMethod.${value}`),
              }))}
              value={payoutMethod.value}
              onChange={payoutMethod.onChange}
            />
          </Field>
        )}
      </Card>
      <Card>
        <FormTextField
          form={form}
          name="resalePriceMinor"
          nextName="resaleWarrantyMonths"
          inputType="money"
          label={t('tradeIn.price.resalePrice')}
          hint={isBelowCost ? t('tradeIn.price.belowCost') : vatHint}
        />
        <FormTextField
          form={form}
          name="resaleWarrantyMonths"
          inputType="digits"
          selectTextOnFocus
          label={t('tradeIn.price.warrantyMonths')}
          hint={t('tradeIn.price.warrantyMonthsHint')}
        />
      </Card>
    </StepFrame>
  );
}
