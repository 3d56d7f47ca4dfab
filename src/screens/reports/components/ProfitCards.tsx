import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, Column, DetailRow, ListRow, Notice, QueryView, Statistic} from '../../../components';
import {useIsVatRegistered} from '../../../context/ShopProfileContext';
import {useGetProfitReportQuery} from '../../../features/profitApi';
import {useFormatters} from '../../../hooks/useFormatters';
import {joinDetails} from '../../../i18n/joinDetails';
import type {BestProduct, ProfitReport} from '../../../services/profit.service';
import type {TotalsFilter} from '../../../services/totalsQuery';

function GrossProfitCard({report}: {report: ProfitReport}): ReactNode {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const isVatRegistered = useIsVatRegistered();
  return (
    <Card>
      <Statistic
        label={t('reports.profit.title')}
        value={formatMoney(report.profitMinor)}
        valueSize="title"
      />
      <Column gap="sm">
        <DetailRow
          label={t(isVatRegistered ? 'reports.profit.revenueWithoutVat' : 'reports.profit.revenue')}
          value={formatMoney(report.revenueMinor)}
        />
        <DetailRow label={t('reports.profit.cost')} value={formatMoney(report.costMinor)} />
      </Column>
      {report.uncostedLineCount > 0 && (
        <Notice
          tone="warning"
          message={t('reports.profit.uncostedLines', {count: report.uncostedLineCount})}
        />
      )}
    </Card>
  );
}

function BestProductsCard({bestProducts}: {bestProducts: BestProduct[]}): ReactNode {
  const {t} = useTranslation();
  const {formatModelName, formatPrice} = useFormatters();
  return (
    <Card isList title={t('reports.profit.bestProducts')}>
      {bestProducts.map(({product, pieceCount, revenueMinor, profitMinor, uncostedLineCount}) => (
        <ListRow
          key={product.id}
          title={formatModelName(product)}
          subtitle={joinDetails(
            t('common.pieceCount', {count: pieceCount}),
            formatPrice(revenueMinor),
            uncostedLineCount > 0
              ? t('reports.profit.costMissing')
              : t('reports.profit.productProfit', {amount: formatPrice(profitMinor)}),
          )}
        />
      ))}
    </Card>
  );
}

export function ProfitCards({filter}: {filter: TotalsFilter}): ReactNode {
  const query = useGetProfitReportQuery(filter);
  return (
    <QueryView query={{...query, data: query.currentData}}>
      {report => (
        <>
          <GrossProfitCard report={report} />
          {report.bestProducts.length > 0 && (
            <BestProductsCard bestProducts={report.bestProducts} />
          )}
        </>
      )}
    </QueryView>
  );
}
