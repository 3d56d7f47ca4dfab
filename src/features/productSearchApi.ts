import type {ProductCategory} from '@torit/domain';
import {listBestSellerIds} from '../services/bestSeller.service';
import {listUsedCategories} from '../services/category.service';
import type {PageRange} from '../services/pagination';
import {
  getStockedProduct,
  searchProducts,
  type ProductSearch,
  type ProductSearchResult,
  type StockedProduct,
} from '../services/productSearch.service';
import {api, createQueryFn, OFFSET_PAGINATION} from './api';

export const PRODUCT_SEARCH_TABLES = ['products', 'bulkStocks', 'stockUnits'] as const;

export const {
  useSearchProductsInfiniteQuery,
  useGetStockedProductQuery,
  useListBestSellerIdsQuery,
  useListUsedCategoriesQuery,
} = api.injectEndpoints({
  endpoints: builder => ({
    searchProducts: builder.infiniteQuery<ProductSearchResult[], ProductSearch, PageRange>({
      infiniteQueryOptions: OFFSET_PAGINATION,
      queryFn: createQueryFn(({database}, {queryArg, pageParam}) =>
        searchProducts(database, queryArg, pageParam),
      ),
      providesTags: PRODUCT_SEARCH_TABLES,
    }),
    getStockedProduct: builder.query<StockedProduct | null, string>({
      queryFn: createQueryFn(({database, branchId}, productId) =>
        getStockedProduct(database, productId, branchId),
      ),
      providesTags: PRODUCT_SEARCH_TABLES,
    }),
    listBestSellerIds: builder.query<string[], void>({
      queryFn: createQueryFn(({database, branchId}) => listBestSellerIds(database.orm, branchId)),
      providesTags: ['sales', 'saleLines'],
    }),
    listUsedCategories: builder.query<ProductCategory[], void>({
      queryFn: createQueryFn(({database}) => listUsedCategories(database.orm)),
      providesTags: ['products'],
    }),
  }),
});
