import {getMonthRange} from '@torit/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  EmptyState,
  ListCard,
  MonthSelector,
  QueryView,
  Row,
  Screen,
} from '../../components';
import {useIsVatRegistered, useShopProfile} from '../../context/ShopProfileContext';
import {useListDailyTotalsQuery} from '../../features/reportApi';
import {useDhakaMonth} from '../../hooks/useDhakaMonth';
import type {RootScreenProps} from '../../navigation/types';
import {hasVat, sumSalesTotals} from '../../reports/salesTotals';
import {BranchSelector} from './components/BranchSelector';
import {DayCard} from './components/DayCard';
import {MonthTotalsCard} from './components/MonthTotalsCard';
import {ProfitCards} from './components/ProfitCards';
import {SalesChartCard} from './components/SalesChartCard';
import {StockValueCard} from './components/StockValueCard';

export function ReportsScreen({navigation}: RootScreenProps<'Reports'>): ReactNode {
  const {t} = useTranslation();
  const isVatRegistered = useIsVatRegistered();
  const {branch} = useShopProfile();
  const currentMonth = useDhakaMonth();
  const [month, setMonth] = useState(currentMonth);
  const [branchId, setBranchId] = useState<string | null>(branch.id);
  const filter = {branchId, ...getMonthRange(month)};
  const daysQuery = useListDailyTotalsQuery(filter);

  return (
    <Screen
      title={t('reports.title')}
      toolbar={<MonthSelector month={month} onChange={setMonth} />}
      footer={
        <Row gap="sm">
          {(isVatRegistered || daysQuery.currentData?.some(hasVat)) && (
            <Button
              variant="secondary"
              label={t('reports.nbr.title')}
              isFlexible
              onPress={() => navigation.navigate('NbrExport', {month})}
            />
          )}
          <Button
            variant="secondary"
            label={t('reports.reconciliation')}
            isFlexible
            onPress={() => navigation.navigate('Reconciliation', {month})}
          />
        </Row>
      }>
      <BranchSelector branchId={branchId} onChange={setBranchId} />
      <ListCard
        icon="cash-outline"
        title={t('drawer.closes')}
        onPress={() => navigation.navigate('DayCloses', {month, branchId})}
      />
      {/* `data` would show the previous selection's figures while the next ones load. */}
      <QueryView query={{...daysQuery, data: daysQuery.currentData}}>
        {days =>
          days.length === 0 ? (
            <>
              <StockValueCard branchId={branchId} />
              <EmptyState
                icon="bar-chart-outline"
                title={t('reports.noSales')}
                message={t('reports.noSalesMessage')}
              />
            </>
          ) : (
            <>
              <MonthTotalsCard totals={sumSalesTotals(days)} />
              <SalesChartCard month={month} days={days} />
              <ProfitCards filter={filter} />
              <StockValueCard branchId={branchId} />
              {days.map(day => (
                <DayCard
                  key={day.date}
                  day={day}
                  onPress={() => navigation.navigate('History', {date: day.date, branchId})}
                />
              ))}
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
