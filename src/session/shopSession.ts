import type {ApiError} from '@torit/domain';
import {openShopDatabase} from '../database/databaseFiles';
import {getDeviceState} from '../database/deviceState';
import type {ShopDatabase} from '../database/shopDatabase';
import {createSqliteTenantStore} from '../database/sqliteTenantStore';
import type {Platform} from '../platform';
import {createApiClient, type ApiClient} from '../sync/apiClient';
import {PhotoUploader} from '../sync/photoUpload';
import {SessionClock} from '../sync/sessionClock';
import {SyncEngine} from '../sync/syncEngine';
import {loadCredentials, type SessionCredentials} from './credentials';

/** One staff member's use of one business on this device. Services take it as a parameter. */
export interface ShopSession extends Omit<SessionCredentials, 'token'> {
  deviceNumber: number;
  platform: Platform;
  /** The time of everything dated. `platform.clock` can be wrong. */
  clock: SessionClock;
  database: ShopDatabase;
  apiClient: ApiClient;
  syncEngine: SyncEngine;
  photoUploader: PhotoUploader;
  /** Aborts requests, stops syncing and closes the database. The outbox stays in the file. */
  closeSession(): Promise<void>;
}

/** Opens the session of the stored credentials, offline too. Returns null if nobody is signed in. */
export async function openStoredSession(
  platform: Platform,
  onApiError?: (error: ApiError) => void,
): Promise<ShopSession | null> {
  const credentials = await loadCredentials(platform);
  if (!credentials) {
    return null;
  }
  const {token, ...identity} = credentials;
  const database = await openShopDatabase(platform, identity);
  const {deviceNumber, ...deviceState} = await getDeviceState(database.orm).catch(async error => {
    await database.closeDatabase();
    throw error;
  });
  if (deviceNumber === null) {
    // The iOS Keychain outlives an uninstall, so credentials can exist without their database.
    await database.closeDatabase();
    return null;
  }

  const abortController = new AbortController();
  const apiClient = createApiClient(platform, {
    token,
    tenantKey: identity,
    signal: abortController.signal,
    onApiError,
  });
  const clock = new SessionClock(platform.clock, deviceState);
  const unsubscribeFromForeground = platform.subscribeToForeground(() => clock.notifyListeners());
  const syncEngine = new SyncEngine(platform, database, apiClient, clock);
  const photoUploader = new PhotoUploader(platform.clock, database, apiClient);
  syncEngine.subscribeToEvents(event => {
    if (event.type === 'succeeded') {
      photoUploader.requestUpload();
    }
  });
  return {
    ...identity,
    deviceNumber,
    platform,
    clock,
    database,
    apiClient,
    syncEngine,
    photoUploader,
    async closeSession() {
      abortController.abort();
      unsubscribeFromForeground();
      clock.closePrompt();
      await syncEngine.stopAutomaticSync();
      await photoUploader.waitUntilIdle();
      await database.closeDatabase();
    },
  };
}

/** Returns false if a pull has deleted the session's branch or staff member. A sale needs both. */
export function hasSessionRows({database, branchId, staffId}: ShopSession): Promise<boolean> {
  return database.runTransaction(async orm => {
    const store = createSqliteTenantStore(orm);
    return (await store.hasRow('branches', 'id', branchId)) && store.hasRow('staff', 'id', staffId);
  });
}
