import {countSyncIssues, type SyncIssueCounts} from '../services/syncIssue.service';
import {api, createQueryFn} from './api';

export const {useCountSyncIssuesQuery} = api.injectEndpoints({
  endpoints: builder => ({
    countSyncIssues: builder.query<SyncIssueCounts, void>({
      queryFn: createQueryFn(({database}) => countSyncIssues(database.orm)),
      providesTags: ['sales', 'rejectedOperations', 'flaggedOperations', 'bulkStocks'],
    }),
  }),
});
