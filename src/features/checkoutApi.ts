import type {Tender} from '@torit/domain';
import {isTenderUsed} from '../services/checkout.service';
import {api, createQueryFn} from './api';

export const {useIsTenderUsedQuery} = api.injectEndpoints({
  endpoints: builder => ({
    isTenderUsed: builder.query<boolean, Tender>({
      queryFn: createQueryFn(isTenderUsed),
      providesTags: ['payments', 'carts'],
    }),
  }),
});
