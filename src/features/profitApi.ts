import {getProfitReport, type ProfitReport} from '../services/profit.service';
import {getStockValue, type StockValue} from '../services/stockValue.service';
import type {TotalsFilter} from '../services/totalsQuery';
import {api, createQueryFn} from './api';

export const {useGetProfitReportQuery, useGetStockValueQuery} = api.injectEndpoints({
  endpoints: builder => ({
    getProfitReport: builder.query<ProfitReport, TotalsFilter>({
      queryFn: createQueryFn(({database}, filter) => getProfitReport(database.orm, filter)),
      providesTags: ['sales', 'saleLines', 'creditNotes', 'creditNoteLines', 'products'],
    }),
    getStockValue: builder.query<StockValue, string | null>({
      queryFn: createQueryFn(({database}, branchId) => getStockValue(database.orm, branchId)),
      providesTags: ['stockUnits', 'bulkStocks', 'products', 'deliveryTotals'],
    }),
  }),
});
