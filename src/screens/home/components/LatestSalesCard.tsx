import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, SaleRow} from '../../../components';
import type {SaleSummary} from '../../../services/saleHistory.service';

interface LatestSalesCardProps {
  sales: SaleSummary[];
  currentDate: string;
}

export function LatestSalesCard({sales, currentDate}: LatestSalesCardProps): ReactNode {
  const {t} = useTranslation();
  return (
    sales.length > 0 && (
      <Card isList title={t('home.latestSales')}>
        {sales.map(sale => (
          <SaleRow key={sale.id} sale={sale} isDateShown={sale.saleDate !== currentDate} />
        ))}
      </Card>
    )
  );
}
