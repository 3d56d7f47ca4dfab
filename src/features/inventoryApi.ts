import type {Product, StockMovement, StockUnit} from '@torit/domain';
import type {PageRange} from '../services/pagination';
import {
  countUnitsByStatus,
  getProductDetail,
  listProductsByBarcode,
  listProductUnits,
  listStockMovements,
  type ProductDetail,
  type UnitFilter,
  type UnitStatusCount,
} from '../services/product.service';
import {identifyUnits} from '../services/stockUnit.service';
import {getUnitDetail, isSerialStored, type UnitDetail} from '../services/unitDetail.service';
import {api, createQueryFn, OFFSET_PAGINATION} from './api';

export const {
  useGetProductDetailQuery,
  useCountUnitsByStatusQuery,
  useListProductUnitsInfiniteQuery,
  useListStockMovementsInfiniteQuery,
  useGetUnitDetailQuery,
  useListProductsByBarcodeMutation,
  useIsSerialStoredMutation,
  useIdentifyUnitsMutation,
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
    // These three only read. As mutations, every call reaches the database and none is cached.
    listProductsByBarcode: builder.mutation<Product[], string>({
      queryFn: createQueryFn(({database}, barcode) => listProductsByBarcode(database.orm, barcode)),
    }),
    isSerialStored: builder.mutation<boolean, string>({
      queryFn: createQueryFn(({database}, serial) => isSerialStored(database.orm, serial)),
    }),
    identifyUnits: builder.mutation<StockUnit[], string>({
      queryFn: createQueryFn(({database}, input) => identifyUnits(database.orm, input)),
    }),
  }),
});
