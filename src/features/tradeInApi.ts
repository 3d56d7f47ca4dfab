import type {SellerCodeRequest, SellerCodeVerification, SellerIdentity} from '@torit/domain';
import type {PageRange} from '../services/pagination';
import {
  checkTradeInSerials,
  fetchSellerIdentity,
  getTradeInRecord,
  listTradeIns,
  requestSellerCode,
  verifySellerCode,
  type SerialCheck,
  type SerialInputs,
  type TradeInFilter,
  type TradeInRecord,
  type TradeInSummary,
} from '../services/tradeIn.service';
import {api, createQueryFn, OFFSET_PAGINATION} from './api';

export const {
  useListTradeInsInfiniteQuery,
  useGetTradeInRecordQuery,
  useCheckTradeInSerialsQuery,
  useFetchSellerIdentityQuery,
  useRequestSellerCodeMutation,
  useVerifySellerCodeMutation,
} = api.injectEndpoints({
  endpoints: builder => ({
    listTradeIns: builder.infiniteQuery<TradeInSummary[], TradeInFilter, PageRange>({
      infiniteQueryOptions: OFFSET_PAGINATION,
      queryFn: createQueryFn(({database}, {queryArg, pageParam}) =>
        listTradeIns(database.orm, queryArg, pageParam),
      ),
      providesTags: ['tradeIns', 'stockUnits', 'products'],
    }),
    getTradeInRecord: builder.query<TradeInRecord, string>({
      queryFn: createQueryFn(({database}, tradeInId) => getTradeInRecord(database.orm, tradeInId)),
      providesTags: ['tradeIns', 'stockUnits', 'products', 'staff', 'payments'],
    }),
    checkTradeInSerials: builder.query<SerialCheck, SerialInputs>({
      queryFn: createQueryFn(({database}, inputs) => checkTradeInSerials(database.orm, inputs)),
      providesTags: ['stockUnits', 'products', 'rmaClaims'],
    }),
    fetchSellerIdentity: builder.query<SellerIdentity, string>({
      queryFn: createQueryFn(fetchSellerIdentity),
    }),
    requestSellerCode: builder.mutation<void, SellerCodeRequest>({
      queryFn: createQueryFn(requestSellerCode),
    }),
    verifySellerCode: builder.mutation<void, SellerCodeVerification>({
      queryFn: createQueryFn(verifySellerCode),
    }),
  }),
});
