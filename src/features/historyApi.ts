import type {PageRange} from '../services/pagination';
import {
  getSaleDetail,
  listSales,
  type SaleDetail,
  type SaleSummary,
} from '../services/saleHistory.service';
import {returnSale, type ReturnRequest} from '../services/saleReturn.service';
import {voidSale, type VoidRequest} from '../services/saleVoid.service';
import {api, createQueryFn, OFFSET_PAGINATION} from './api';

export const {
  useListSalesInfiniteQuery,
  useListLatestSalesQuery,
  useGetSaleDetailQuery,
  useReturnSaleMutation,
  useVoidSaleMutation,
} = api.injectEndpoints({
  endpoints: builder => ({
    listSales: builder.infiniteQuery<SaleSummary[], string, PageRange>({
      infiniteQueryOptions: OFFSET_PAGINATION,
      queryFn: createQueryFn(({database, branchId}, {queryArg, pageParam}) =>
        listSales(database.orm, {branchId, searchText: queryArg}, pageParam),
      ),
      providesTags: ['sales', 'creditNotes', 'saleLines', 'payments', 'stockUnits', 'rmaClaims'],
    }),
    listLatestSales: builder.query<SaleSummary[], number>({
      queryFn: createQueryFn(({database, branchId}, saleCount) =>
        listSales(database.orm, {branchId}, {offset: 0, limit: saleCount}),
      ),
      providesTags: ['sales', 'creditNotes'],
    }),
    getSaleDetail: builder.query<SaleDetail, string>({
      queryFn: createQueryFn(({database}, saleId) => getSaleDetail(database.orm, saleId)),
      providesTags: [
        'sales',
        'saleLines',
        'payments',
        'emiPlans',
        'instalments',
        'creditNotes',
        'stockUnits',
      ],
    }),
    returnSale: builder.mutation<string, ReturnRequest>({queryFn: createQueryFn(returnSale)}),
    voidSale: builder.mutation<void, VoidRequest>({queryFn: createQueryFn(voidSale)}),
  }),
});
