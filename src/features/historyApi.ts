import type {PageRange} from '../services/pagination';
import {copySaleToCart} from '../services/saleCopy.service';
import {
  changeSaleUnit,
  resolveSale,
  type ResolutionRequest,
  type UnitChangeRequest,
} from '../services/saleCorrection.service';
import {
  getSaleDetail,
  listSales,
  type SaleDetail,
  type SaleFilter,
  type SaleSummary,
} from '../services/saleHistory.service';
import {returnSale, type ReturnRequest} from '../services/saleReturn.service';
import {voidSale, type VoidRequest} from '../services/saleVoid.service';
import {api, createQueryFn, OFFSET_PAGINATION} from './api';
import {switchToCart} from './cartApi';
import type {AppThunk} from './store';

export const {
  useListSalesInfiniteQuery,
  useListLatestSalesQuery,
  useGetSaleDetailQuery,
  useReturnSaleMutation,
  useVoidSaleMutation,
  useChangeSaleUnitMutation,
  useResolveSaleMutation,
} = api.injectEndpoints({
  endpoints: builder => ({
    listSales: builder.infiniteQuery<SaleSummary[], SaleFilter, PageRange>({
      infiniteQueryOptions: OFFSET_PAGINATION,
      queryFn: createQueryFn(({database}, {queryArg, pageParam}) =>
        listSales(database.orm, queryArg, pageParam),
      ),
      providesTags: [
        'sales',
        'creditNotes',
        'products',
        'saleLines',
        'payments',
        'stockUnits',
        'rmaClaims',
      ],
    }),
    listLatestSales: builder.query<SaleSummary[], number>({
      queryFn: createQueryFn(({database, branchId}, saleCount) =>
        listSales(database.orm, {branchId}, {offset: 0, limit: saleCount}),
      ),
      providesTags: ['sales', 'saleLines', 'payments'],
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
        'rmaClaims',
      ],
    }),
    returnSale: builder.mutation<string, ReturnRequest>({queryFn: createQueryFn(returnSale)}),
    voidSale: builder.mutation<void, VoidRequest>({queryFn: createQueryFn(voidSale)}),
    changeSaleUnit: builder.mutation<void, UnitChangeRequest>({
      queryFn: createQueryFn(changeSaleUnit),
    }),
    resolveSale: builder.mutation<void, ResolutionRequest>({queryFn: createQueryFn(resolveSale)}),
  }),
});

/** Holds the active cart and continues with a copy of the sale. */
export function switchToSaleCopy(saleId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {database}) =>
    dispatch(switchToCart(await copySaleToCart(database.orm, saleId)));
}
