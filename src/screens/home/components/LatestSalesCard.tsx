import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, QueryView} from '../../../components';
import {useListLatestSalesQuery} from '../../../features/historyApi';
import {SaleRow} from '../../history/components/SaleRow';

const SALE_COUNT = 3;

export function LatestSalesCard({currentDate}: {currentDate: string}): ReactNode {
  const {t} = useTranslation();
  const salesQuery = useListLatestSalesQuery(SALE_COUNT);
  return (
    <QueryView query={salesQuery}>
      {sales =>
        sales.length > 0 && (
          <Card isList title={t('home.latestSales')}>
            {sales.map(sale => (
              <SaleRow key={sale.id} sale={sale} isDateShown={sale.saleDate !== currentDate} />
            ))}
          </Card>
        )
      }
    </QueryView>
  );
}
