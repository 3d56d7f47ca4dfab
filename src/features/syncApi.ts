import {getSyncSummary, type SyncSummary} from '../services/syncSummary.service';
import {api, createQueryFn} from './api';

export const {useGetSyncSummaryQuery, useSyncNowMutation} = api.injectEndpoints({
  endpoints: builder => ({
    getSyncSummary: builder.query<SyncSummary, void>({
      queryFn: createQueryFn(({database}) => getSyncSummary(database.orm)),
      providesTags: ['outbox', 'photos', 'deviceState'],
    }),
    syncNow: builder.mutation<void, void>({
      queryFn: createQueryFn(({syncEngine}) => syncEngine.syncNow()),
    }),
  }),
});
