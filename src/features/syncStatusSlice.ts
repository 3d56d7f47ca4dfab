import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {DeviceSummary} from '@torit/domain';
import type {AppError} from '../services/appError';
import {RecoveryPendingError} from '../sync/recovery';
import type {SyncEvent} from '../sync/syncEngine';
import {reportError} from './api';

export interface SyncStatus {
  isConnected: boolean;
  isSyncing: boolean;
  /** Why the latest sync failed; null once a later one has stored a page. */
  lastError: AppError | null;
  /** The devices whose reports a recovery waits for. */
  awaitedDevices: DeviceSummary[];
}

const initialState: SyncStatus = {
  isConnected: true,
  isSyncing: false,
  lastError: null,
  awaitedDevices: [],
};

export const syncStatusSlice = createSlice({
  name: 'syncStatus',
  initialState,
  reducers: {
    updateSyncStatus(status, action: PayloadAction<Partial<SyncStatus>>) {
      Object.assign(status, action.payload);
    },
  },
  selectors: {
    selectSyncStatus: status => status,
    selectIsConnected: status => status.isConnected,
  },
});

export const {updateSyncStatus} = syncStatusSlice.actions;
export const {selectSyncStatus, selectIsConnected} = syncStatusSlice.selectors;

export function convertToStatusChanges(event: SyncEvent): Partial<SyncStatus> {
  switch (event.type) {
    case 'connectivityChanged':
      return {isConnected: event.isConnected};
    case 'started':
      return {isSyncing: true};
    case 'pageStored':
      return {lastError: null, awaitedDevices: initialState.awaitedDevices};
    case 'succeeded':
      return {isSyncing: false, lastError: null};
    case 'failed':
      return {
        isSyncing: false,
        lastError: reportError(event.error),
        awaitedDevices:
          event.error instanceof RecoveryPendingError ? event.error.awaitedDevices : [],
      };
  }
}
