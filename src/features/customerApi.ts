import type {Customer} from '@torit/domain';
import {listCustomerCollections, type CollectionSummary} from '../services/collection.service';
import {findCustomerByPhone, searchCustomers} from '../services/customer.service';
import {getCustomerDetail, type CustomerDetail} from '../services/customerDetail.service';
import type {PageRange} from '../services/pagination';
import {listCustomerSales, type SaleSummary} from '../services/saleHistory.service';
import {api, createQueryFn, OFFSET_PAGINATION} from './api';

export const {
  useSearchCustomersInfiniteQuery,
  useFindCustomerByPhoneQuery,
  useGetCustomerDetailQuery,
  useListCustomerSalesInfiniteQuery,
  useListCustomerCollectionsInfiniteQuery,
} = api.injectEndpoints({
  endpoints: builder => ({
    searchCustomers: builder.infiniteQuery<Customer[], string, PageRange>({
      infiniteQueryOptions: OFFSET_PAGINATION,
      queryFn: createQueryFn(({database}, {queryArg, pageParam}) =>
        searchCustomers(database.orm, queryArg, pageParam),
      ),
      providesTags: ['customers'],
    }),
    findCustomerByPhone: builder.query<Customer | null, string>({
      queryFn: createQueryFn(({database}, phone) => findCustomerByPhone(database.orm, phone)),
      providesTags: ['customers'],
    }),
    getCustomerDetail: builder.query<CustomerDetail, string>({
      queryFn: createQueryFn(({database}, customerId) =>
        getCustomerDetail(database.orm, customerId),
      ),
      providesTags: ['customers', 'emiPlans', 'instalments'],
    }),
    listCustomerSales: builder.infiniteQuery<SaleSummary[], string, PageRange>({
      infiniteQueryOptions: OFFSET_PAGINATION,
      queryFn: createQueryFn(({database}, {queryArg, pageParam}) =>
        listCustomerSales(database.orm, queryArg, pageParam),
      ),
      providesTags: ['sales', 'saleLines', 'payments'],
    }),
    listCustomerCollections: builder.infiniteQuery<CollectionSummary[], string, PageRange>({
      infiniteQueryOptions: OFFSET_PAGINATION,
      queryFn: createQueryFn(({database}, {queryArg, pageParam}) =>
        listCustomerCollections(database.orm, queryArg, pageParam),
      ),
      providesTags: ['emiPlans', 'payments'],
    }),
  }),
});
