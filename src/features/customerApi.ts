import type {Customer} from '@torit/domain';
import {findCustomerByPhone, searchCustomers} from '../services/customer.service';
import type {PageRange} from '../services/pagination';
import {api, createQueryFn, OFFSET_PAGINATION} from './api';

export const {useSearchCustomersInfiniteQuery, useFindCustomerByPhoneQuery} = api.injectEndpoints({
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
  }),
});
