import {
  countOpenClaimsByStatus,
  getStockSummary,
  getTradeInTotals,
  type ClaimStatusCount,
  type StockSummary,
  type TradeInTotals,
} from '../services/roleSummary.service';
import {api, createQueryFn} from './api';

export const {
  useGetBranchStockSummaryQuery,
  useCountOpenClaimsByStatusQuery,
  useGetTradeInTotalsQuery,
} = api.injectEndpoints({
  endpoints: builder => ({
    getBranchStockSummary: builder.query<StockSummary, void>({
      queryFn: createQueryFn(({database, branchId}) => getStockSummary(database.orm, branchId)),
      providesTags: ['products', 'stockUnits', 'bulkStocks'],
    }),
    countOpenClaimsByStatus: builder.query<ClaimStatusCount[], void>({
      queryFn: createQueryFn(({database, branchId}) =>
        countOpenClaimsByStatus(database.orm, branchId),
      ),
      providesTags: ['rmaClaims'],
    }),
    getTradeInTotals: builder.query<TradeInTotals, string>({
      queryFn: createQueryFn(({database, branchId}, date) =>
        getTradeInTotals(database.orm, branchId, date),
      ),
      providesTags: ['tradeIns'],
    }),
  }),
});
