import type {ReactNode} from 'react';
import {QueryView} from '../../../components';
import {OpenCredits} from '../../../components/payments/OpenCredits';
import {useShopProfile} from '../../../context/ShopProfileContext';
import {selectDataAndError} from '../../../features/api';
import {useListLatestSalesQuery} from '../../../features/historyApi';
import {useGetHomeTotalsQuery} from '../../../features/reportApi';
import {useIsTabHidden} from '../../../hooks/useIsTabHidden';
import {CashDrawerCard} from './CashDrawerCard';
import {ImportOffer} from './ImportOffer';
import {LatestSalesCard} from './LatestSalesCard';
import {MoneyFlowCard} from './MoneyFlowCard';
import {NoSalesCard} from './NoSalesCard';
import {PaymentSplitCard} from './PaymentSplitCard';
import {Shortcuts} from './Shortcuts';
import {TodayCard} from './TodayCard';

const LATEST_SALE_COUNT = 3;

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
          <OpenCredits />
          <ImportOffer />
          <TodayCard totals={totals} />
          {totals.saleCount > 0 ? <PaymentSplitCard totals={totals} /> : <NoSalesCard />}
          <Shortcuts />
          <CashDrawerCard />
          <MoneyFlowCard ledgerTotals={totals.ledgerTotals} />
          <QueryView query={salesQuery}>
            {sales => <LatestSalesCard sales={sales} currentDate={date} />}
          </QueryView>
        </>
      )}
    </QueryView>
  );
}
