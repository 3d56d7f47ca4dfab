import {TABLE_NAMES} from '@torit/domain';
import type {PageRange} from '../services/pagination';
import {
  discardRejectedOperation,
  retryRejectedOperations,
} from '../services/rejectedOperation.service';
import {
  countSyncIssues,
  listSyncIssues,
  type SyncIssue,
  type SyncIssueCounts,
} from '../services/syncIssue.service';
import {api, createQueryFn, OFFSET_PAGINATION} from './api';

export const {
  useCountSyncIssuesQuery,
  useListSyncIssuesInfiniteQuery,
  useRetryRejectedOperationsMutation,
  useDiscardRejectedOperationMutation,
} = api.injectEndpoints({
  endpoints: builder => ({
    countSyncIssues: builder.query<SyncIssueCounts, void>({
      queryFn: createQueryFn(({database, deviceNumber}) =>
        countSyncIssues(database.orm, deviceNumber),
      ),
      providesTags: ['sales', 'rejectedOperations', 'flaggedOperations', 'bulkStocks'],
    }),
    listSyncIssues: builder.infiniteQuery<SyncIssue[], void, PageRange>({
      infiniteQueryOptions: OFFSET_PAGINATION,
      queryFn: createQueryFn(({database}, {pageParam}) => listSyncIssues(database.orm, pageParam)),
      // A rejected operation can concern a row of any synced table.
      providesTags: [...TABLE_NAMES, 'rejectedOperations'],
    }),
    retryRejectedOperations: builder.mutation<void, {operationId?: string}>({
      queryFn: createQueryFn(retryRejectedOperations),
    }),
    discardRejectedOperation: builder.mutation<void, string>({
      queryFn: createQueryFn(({database}, operationId) =>
        discardRejectedOperation(database.orm, operationId),
      ),
    }),
  }),
});
