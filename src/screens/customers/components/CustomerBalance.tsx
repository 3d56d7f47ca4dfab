import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../../components';
import {useGetCustomerDetailQuery} from '../../../features/customerApi';
import {useFormatters} from '../../../hooks/useFormatters';

/** A badge with what the customer owes. It renders nothing for a customer who owes nothing. */
export function CustomerBalance({customerId}: {customerId: string}): ReactNode {
  const {t} = useTranslation();
  const {formatPrice} = useFormatters();
  const balanceMinor = useGetCustomerDetailQuery(customerId).currentData?.balanceMinor ?? 0;
  return (
    balanceMinor > 0 && (
      <Badge tone="warning" label={t('customers.owes', {amount: formatPrice(balanceMinor)})} />
    )
  );
}
