import type {PriceChange, StockMovement, StockTransfer, StockUnit} from '@torit/domain';
import type {PageRange} from '../services/pagination';
import {
  countUnitsByStatus,
  getProductDetail,
  listPriceChanges,
  listProductUnits,
  listStockMovements,
  type ProductDetail,
  type UnitFilter,
  type UnitStatusCount,
} from '../services/product.service';
import {listStockTransfers} from '../services/stockTransfer.service';
import {getUnitDetail, type UnitDetail} from '../services/unitDetail.service';
import {api, createQueryFn, OFFSET_PAGINATION} from './api';

export const {
  useGetProductDetailQuery,
  useCountUnitsByStatusQuery,
  useListProductUnitsInfiniteQuery,
  useListStockMovementsInfiniteQuery,
  useGetUnitDetailQuery,
  useListPriceChangesInfiniteQuery,
  useListStockTransfersInfiniteQuery,
} = api.injectEndpoints({
  endpoints: builder => ({
    getProductDetail: builder.query<ProductDetail, string>({
      queryFn: createQueryFn(({database}, productId) => getProductDetail(database.orm, productId)),
      providesTags: ['products', 'bulkStocks', 'stockUnits'],
    }),
    countUnitsByStatus: builder.query<UnitStatusCount[], string>({
      queryFn: createQueryFn(({database}, productId) =>
        countUnitsByStatus(database.orm, productId),
      ),
      providesTags: ['stockUnits'],
    }),
    listProductUnits: builder.infiniteQuery<StockUnit[], UnitFilter, PageRange>({
      infiniteQueryOptions: OFFSET_PAGINATION,
      queryFn: createQueryFn(({database}, {queryArg, pageParam}) =>
        listProductUnits(database.orm, queryArg, pageParam),
      ),
      providesTags: ['stockUnits'],
    }),
    listStockMovements: builder.infiniteQuery<StockMovement[], string, PageRange>({
      infiniteQueryOptions: OFFSET_PAGINATION,
      queryFn: createQueryFn(({database, branchId}, {queryArg: productId, pageParam}) =>
        listStockMovements(database.orm, {productId, branchId}, pageParam),
      ),
      providesTags: ['stockMovements'],
    }),
    getUnitDetail: builder.query<UnitDetail, string>({
      queryFn: createQueryFn(({database}, stockUnitId) => getUnitDetail(database.orm, stockUnitId)),
      providesTags: [
        'stockUnits',
        'unitEvents',
        'products',
        'branches',
        'sales',
        'rmaClaims',
        'creditNotes',
        'tradeIns',
      ],
    }),
    listPriceChanges: builder.infiniteQuery<PriceChange[], string, PageRange>({
      infiniteQueryOptions: OFFSET_PAGINATION,
      queryFn: createQueryFn(({database}, {queryArg: productId, pageParam}) =>
        listPriceChanges(database.orm, productId, pageParam),
      ),
      providesTags: ['priceChanges'],
    }),
    listStockTransfers: builder.infiniteQuery<StockTransfer[], void, PageRange>({
      infiniteQueryOptions: OFFSET_PAGINATION,
      queryFn: createQueryFn(({database, branchId}, {pageParam}) =>
        listStockTransfers(database.orm, branchId, pageParam),
      ),
      providesTags: ['stockTransfers'],
    }),
  }),
});
