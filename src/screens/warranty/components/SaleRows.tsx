import {getSaleNumber, type Sale} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Column, DetailRow} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';

interface CustomerRowsProps {
  contact: Pick<Sale, 'customerName' | 'customerPhone'>;
}

export function CustomerRows({
  contact: {customerName, customerPhone},
}: CustomerRowsProps): ReactNode {
  const {t} = useTranslation();
  const {formatPhone} = useFormatters();
  return (
    <>
      <DetailRow
        label={t('warranty.sale.customer')}
        value={customerName ?? t('common.walkInCustomer')}
      />
      {customerPhone !== null && (
        <DetailRow label={t('warranty.sale.phone')} value={formatPhone(customerPhone)} />
      )}
    </>
  );
}

interface SaleRowsProps {
  sale: Sale;
  /** The unit or line that carries the sale's warranty, if the customer still has one. */
  warrantySource: {warrantyUntil: string | null} | null;
}

export function SaleRows({sale, warrantySource}: SaleRowsProps): ReactNode {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  return (
    <Column gap="sm">
      <CustomerRows contact={sale} />
      <DetailRow label={t('warranty.sale.receipt')} value={getSaleNumber(sale)} />
      <DetailRow label={t('warranty.sale.soldOn')} value={formatDate(sale.saleDate)} />
      {warrantySource && (
        <DetailRow
          label={t('warranty.sale.warrantyUntil')}
          value={
            warrantySource.warrantyUntil
              ? formatDate(warrantySource.warrantyUntil)
              : t('warranty.sale.noWarranty')
          }
        />
      )}
    </Column>
  );
}
