import type {PaymentMethod} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {SegmentedControl} from '..';

interface MethodSelectorProps<Method> {
  methods: readonly Method[];
  value: Method;
  onChange(method: Method): void;
}

export function MethodSelector<Method extends PaymentMethod>({
  methods,
  value,
  onChange,
}: MethodSelectorProps<Method>): ReactNode {
  const {t} = useTranslation();
  const getLabel = (method: PaymentMethod): string => t(`labels.paymentMethod.${method}`);
  return (
    <SegmentedControl
      label={t('checkout.paymentMethod')}
      options={methods.map(method => ({value: method, label: getLabel(method)}))}
      value={value}
      onChange={onChange}
    />
  );
}
