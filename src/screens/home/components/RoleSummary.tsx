import {sumBy} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, DetailRow, QueryView, Statistic} from '../../../components';
import {useHasRole} from '../../../context/ShopProfileContext';
import {
  useCountOpenClaimsByStatusQuery,
  useGetBranchStockSummaryQuery,
  useGetTradeInTotalsQuery,
} from '../../../features/roleSummaryApi';
import {useFormatters} from '../../../hooks/useFormatters';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import {ImportOffer} from './ImportOffer';
import {Shortcuts} from './Shortcuts';

function StockCard(): ReactNode {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const query = useGetBranchStockSummaryQuery();
  return (
    <QueryView query={query}>
      {({unitCount, pieceCount, returnedUnitCount}) => (
        <Card title={t('home.stock.title')}>
          <DetailRow label={t('home.stock.units')} value={formatNumber(unitCount)} />
          <DetailRow label={t('home.stock.pieces')} value={formatNumber(pieceCount)} />
          <DetailRow label={t('home.stock.returned')} value={formatNumber(returnedUnitCount)} />
        </Card>
      )}
    </QueryView>
  );
}

function ClaimsCard(): ReactNode {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const {navigate} = useRootNavigation();
  const query = useCountOpenClaimsByStatusQuery();
  return (
    <QueryView query={query}>
      {statusCounts => (
        <Card>
          <Statistic
            label={t('home.openClaims')}
            value={formatNumber(sumBy(statusCounts, ({claimCount}) => claimCount))}
            valueSize="display"
            onPress={() => navigate('Tabs', {screen: 'Service', params: {section: 'warranty'}})}
          />
          {statusCounts.map(({status, claimCount}) => (
            <DetailRow
              key={status}
              label={t(`labels.claimStatus.${status}`)}
              value={formatNumber(claimCount)}
            />
          ))}
        </Card>
      )}
    </QueryView>
  );
}

function TradeInsCard({date}: {date: string}): ReactNode {
  const {t} = useTranslation();
  const {formatMoney, formatNumber} = useFormatters();
  const {navigate} = useRootNavigation();
  const query = useGetTradeInTotalsQuery(date);
  return (
    <QueryView query={query}>
      {({tradeInCount, paidMinor}) => (
        <Card>
          <Statistic
            label={t('home.tradeIns.count')}
            value={formatNumber(tradeInCount)}
            valueSize="display"
            onPress={() => navigate('Tabs', {screen: 'Service', params: {section: 'tradeIn'}})}
          />
          <DetailRow label={t('home.tradeIns.paid')} value={formatMoney(paidMinor)} />
        </Card>
      )}
    </QueryView>
  );
}

/** Home for staff who do not sell: the work of their own roles, and none of the day's takings. */
export function RoleSummary({date}: {date: string}): ReactNode {
  const isStockClerk = useHasRole('stock_clerk');
  const isServiceDesk = useHasRole('service_desk');
  const isBuyer = useHasRole('buyer');
  return (
    <>
      <ImportOffer />
      <Shortcuts />
      {isStockClerk && <StockCard />}
      {isServiceDesk && <ClaimsCard />}
      {isBuyer && <TradeInsCard date={date} />}
    </>
  );
}
