import type {StockType} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Field, SegmentedControl} from '../../../components';

interface StockTypeFieldProps {
  stockTypes: readonly StockType[];
  value: StockType;
  onChange(stockType: StockType): void;
}

export function StockTypeField({stockTypes, value, onChange}: StockTypeFieldProps): ReactNode {
  const {t} = useTranslation();
  return (
    <Field
      label={t('inventory.form.tracking')}
      hint={t(value === 'service' ? 'inventory.form.serviceHint' : 'inventory.form.trackingHint')}>
      <SegmentedControl
        label={t('inventory.form.tracking')}
        options={stockTypes.map(stockType => ({
          value: stockType,
          label: t(`inventory.form.stockTypes.${stockType}`),
        }))}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}
