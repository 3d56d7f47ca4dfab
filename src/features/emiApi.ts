import {
  getEmiPlanDetail,
  listEmiPlans,
  type EmiPlanDetail,
  type EmiPlanSummary,
} from '../services/emiPlan.service';
import type {PageRange} from '../services/pagination';
import {api, createQueryFn, OFFSET_PAGINATION} from './api';

const PLAN_TABLE_NAMES = ['emiPlans', 'instalments', 'sales', 'customers'] as const;

export const {useListEmiPlansInfiniteQuery, useGetEmiPlanDetailQuery} = api.injectEndpoints({
  endpoints: builder => ({
    listEmiPlans: builder.infiniteQuery<EmiPlanSummary[], string, PageRange>({
      infiniteQueryOptions: OFFSET_PAGINATION,
      queryFn: createQueryFn(({database}, {queryArg, pageParam}) =>
        listEmiPlans(database.orm, queryArg, pageParam),
      ),
      providesTags: PLAN_TABLE_NAMES,
    }),
    getEmiPlanDetail: builder.query<EmiPlanDetail, string>({
      queryFn: createQueryFn(({database}, emiPlanId) => getEmiPlanDetail(database.orm, emiPlanId)),
      providesTags: [...PLAN_TABLE_NAMES, 'payments'],
    }),
  }),
});
