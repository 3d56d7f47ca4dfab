import {getSaleNumber, type Sale, type StockUnit} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Column, DetailRow} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';

interface SaleRowsProps {
  sale: Sale;
  /** The unit that carries the sale's warranty, if the customer still holds one. */
  coveredUnit: StockUnit | null | undefined;
}

export function SaleRows({sale, coveredUnit}: SaleRowsProps): ReactNode {
  const {t} = useTranslation();
  const {formatDate, formatPhone} = useFormatters();
  return (
    <Column gap="sm">
      <DetailRow
        label={t('warranty.sale.customer')}
        value={sale.customerName ?? t('common.walkInCustomer')}
      />
      {sale.customerPhone !== null && (
        <DetailRow label={t('warranty.sale.phone')} value={formatPhone(sale.customerPhone)} />
      )}
      <DetailRow label={t('warranty.sale.receipt')} value={getSaleNumber(sale)} />
      <DetailRow label={t('warranty.sale.soldOn')} value={formatDate(sale.saleDate)} />
      {coveredUnit && (
        <DetailRow
          label={t('warranty.sale.warrantyUntil')}
          value={
            coveredUnit.warrantyUntil
              ? formatDate(coveredUnit.warrantyUntil)
              : t('warranty.sale.noWarranty')
          }
        />
      )}
    </Column>
  );
}
