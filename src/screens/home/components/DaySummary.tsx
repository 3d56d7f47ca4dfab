import type {ReactNode} from 'react';
import {QueryView} from '../../../components';
import {useHasRole, useShopProfile} from '../../../context/ShopProfileContext';
import {useGetHomeTotalsQuery} from '../../../features/reportApi';
import {LatestSalesCard} from './LatestSalesCard';
import {NetCashCard} from './NetCashCard';
import {NoSalesCard} from './NoSalesCard';
import {PaymentSplitCard} from './PaymentSplitCard';
import {Shortcuts} from './Shortcuts';
import {TodayCard} from './TodayCard';

export function DaySummary({date}: {date: string}): ReactNode {
  const {branch} = useShopProfile();
  const canSell = useHasRole('cashier');
  const totalsQuery = useGetHomeTotalsQuery({branchId: branch.id, date});
  return (
    <QueryView query={totalsQuery}>
      {totals => (
        <>
          {!canSell && <Shortcuts />}
          <TodayCard totals={totals} />
          {totals.saleCount > 0 ? <PaymentSplitCard totals={totals} /> : <NoSalesCard />}
          {canSell && (
            <>
              <Shortcuts />
              <NetCashCard totals={totals} />
              <LatestSalesCard currentDate={date} />
            </>
          )}
        </>
      )}
    </QueryView>
  );
}
