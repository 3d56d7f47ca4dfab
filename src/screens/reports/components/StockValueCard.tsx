import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, Notice, QueryView, Statistic} from '../../../components';
import {useGetStockValueQuery} from '../../../features/profitApi';
import {useFormatters} from '../../../hooks/useFormatters';

export function StockValueCard({branchId}: {branchId: string | null}): ReactNode {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const query = useGetStockValueQuery(branchId);
  return (
    <QueryView query={{...query, data: query.currentData}}>
      {({costMinor, uncostedPieceCount}) => (
        <Card>
          <Statistic
            label={t('reports.profit.stockValue')}
            value={formatMoney(costMinor)}
            valueSize="title"
          />
          {uncostedPieceCount > 0 && (
            <Notice
              tone="warning"
              message={t('reports.profit.uncostedPieces', {count: uncostedPieceCount})}
            />
          )}
        </Card>
      )}
    </QueryView>
  );
}
