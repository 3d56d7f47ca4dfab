import {
  getEmiPlanDetail,
  listEmiPlans,
  sumBalances,
  type EmiPlanDetail,
  type EmiPlanSummary,
} from '../services/emiPlan.service';
import type {PageRange} from '../services/pagination';
import {api, createQueryFn, OFFSET_PAGINATION} from './api';

const PLAN_TABLE_NAMES = ['emiPlans', 'instalments', 'customers'] as const;

export const {useListEmiPlansInfiniteQuery, useGetTotalOwedQuery, useGetEmiPlanDetailQuery} =
  api.injectEndpoints({
    endpoints: builder => ({
      listEmiPlans: builder.infiniteQuery<EmiPlanSummary[], string, PageRange>({
        infiniteQueryOptions: OFFSET_PAGINATION,
        queryFn: createQueryFn(({database}, {queryArg, pageParam}) =>
          listEmiPlans(database.orm, queryArg, pageParam),
        ),
        providesTags: PLAN_TABLE_NAMES,
      }),
      getTotalOwed: builder.query<number, void>({
        queryFn: createQueryFn(({database}) => sumBalances(database.orm)),
        providesTags: ['emiPlans'],
      }),
      getEmiPlanDetail: builder.query<EmiPlanDetail, string>({
        queryFn: createQueryFn(({database}, emiPlanId) =>
          getEmiPlanDetail(database.orm, emiPlanId),
        ),
        providesTags: [...PLAN_TABLE_NAMES, 'sales', 'payments'],
      }),
    }),
  });
