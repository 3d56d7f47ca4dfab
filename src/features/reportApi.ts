import type {DateRange, DeviceSummary, Sale} from '@torit/domain';
import {fetchOtherDevices} from '../export/nbr/unsyncedDevices';
import type {DailyTotals} from '../reports/salesTotals';
import {getHomeTotals, listDailyTotals, type HomeTotals} from '../services/dailyTotals.service';
import {listConflictedSales} from '../services/taxDocument.service';
import type {TotalsFilter} from '../services/totalsQuery';
import {api, createQueryFn} from './api';

const TOTALS_TABLE_NAMES = ['sales', 'payments', 'creditNotes'] as const;

export const {
  useGetHomeTotalsQuery,
  useListDailyTotalsQuery,
  useListMonthConflictsQuery,
  useListOtherDevicesQuery,
} = api.injectEndpoints({
  endpoints: builder => ({
    getHomeTotals: builder.query<HomeTotals, {branchId: string; date: string}>({
      queryFn: createQueryFn(({database}, {branchId, date}) =>
        getHomeTotals(database.orm, branchId, date),
      ),
      providesTags: [...TOTALS_TABLE_NAMES, 'rmaClaims'],
    }),
    listDailyTotals: builder.query<DailyTotals[], TotalsFilter>({
      queryFn: createQueryFn(({database}, filter) => listDailyTotals(database.orm, filter)),
      providesTags: TOTALS_TABLE_NAMES,
    }),
    listMonthConflicts: builder.query<Sale[], DateRange>({
      queryFn: createQueryFn(({database}, range) => listConflictedSales(database.orm, range)),
      providesTags: ['sales'],
    }),
    listOtherDevices: builder.query<DeviceSummary[], void>({
      queryFn: createQueryFn(fetchOtherDevices),
    }),
  }),
});
