import {memo, type ReactNode} from 'react';
import {QueryView} from '../../../components';
import {OpenCredits} from '../../../components/payments/OpenCredits';
import {useShopProfile} from '../../../context/ShopProfileContext';
import {selectDataAndError} from '../../../features/api';
import {useListLatestSalesQuery} from '../../../features/historyApi';
import {useGetHomeTotalsQuery} from '../../../features/reportApi';
import {useIsTabHidden} from '../../../hooks/useIsTabHidden';
import type {HomeTotals} from '../../../services/dailyTotals.service';
import {CashDrawerCard} from './CashDrawerCard';
import {ImportOffer} from './ImportOffer';
import {LatestSalesCard} from './LatestSalesCard';
import {MoneyFlowCard} from './MoneyFlowCard';
import {NoSalesCard} from './NoSalesCard';
import {PaymentSplitCard} from './PaymentSplitCard';
import {Shortcuts} from './Shortcuts';
import {TodayCard} from './TodayCard';

const LATEST_SALE_COUNT = 3;

// Memoized, because each change of the selected tab renders `DaySummary`.
const MemoizedLatestSalesCard = memo(LatestSalesCard);
const TotalsCards = memo(({totals}: {totals: HomeTotals}): ReactNode => (
  <>
    <OpenCredits />
    <ImportOffer />
    <TodayCard totals={totals} />
    {totals.saleCount > 0 ? <PaymentSplitCard totals={totals} /> : <NoSalesCard />}
    <Shortcuts />
    <CashDrawerCard />
    <MoneyFlowCard ledgerTotals={totals.ledgerTotals} />
  </>
));

export function DaySummary({date}: {date: string}): ReactNode {
  const {branch} = useShopProfile();
  const skip = useIsTabHidden();
  const totalsQuery = useGetHomeTotalsQuery(
    {branchId: branch.id, date},
    {skip, selectFromResult: selectDataAndError},
  );
  const salesQuery = useListLatestSalesQuery(LATEST_SALE_COUNT, {
    skip,
    selectFromResult: selectDataAndError,
  });
  return (
    <QueryView query={totalsQuery}>
      {totals => (
        <>
          <TotalsCards totals={totals} />
          <QueryView query={salesQuery}>
            {sales => <MemoizedLatestSalesCard sales={sales} currentDate={date} />}
          </QueryView>
        </>
      )}
    </QueryView>
  );
}
