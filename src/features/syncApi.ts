import {getDeviceState} from '../database/deviceState';
import {getSyncSummary, type SyncSummary} from '../services/syncSummary.service';
import type {DownloadState} from '../sync/downloadState';
import {api, createQueryFn} from './api';

export const {
  useEndRecoveryMutation,
  useGetDownloadStateQuery,
  useGetSyncSummaryQuery,
  useSyncNowMutation,
} = api.injectEndpoints({
  endpoints: builder => ({
    getDownloadState: builder.query<DownloadState, void>({
      queryFn: createQueryFn(({database}) => getDeviceState(database.orm)),
      providesTags: ['deviceState'],
    }),
    getSyncSummary: builder.query<SyncSummary, void>({
      queryFn: createQueryFn(({database}) => getSyncSummary(database.orm)),
      providesTags: ['outbox', 'photos', 'sales', 'deviceState'],
    }),
    endRecovery: builder.mutation<void, void>({
      queryFn: createQueryFn(async ({apiClient, syncEngine}) => {
        await apiClient.sendRequest('POST', '/sync/recovery/end');
        await syncEngine.syncNow();
      }),
    }),
    syncNow: builder.mutation<void, void>({
      queryFn: createQueryFn(({syncEngine}) => syncEngine.syncNow()),
    }),
  }),
});
