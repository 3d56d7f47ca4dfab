import type {ApiError} from '@torit/domain';
import {openShopDatabase, type TenantKey} from '../database/databaseFiles';
import {getDeviceState} from '../database/deviceState';
import type {ShopDatabase} from '../database/shopDatabase';
import {createSqliteTenantStore} from '../database/sqliteTenantStore';
import type {Platform} from '../platform';
import {createApiClient, type ApiClient} from '../sync/apiClient';
import {listQueuedStaffIds} from '../sync/outbox';
import {PhotoUploader} from '../sync/photoUpload';
import {pushOutbox} from '../sync/push';
import {SessionClock} from '../sync/sessionClock';
import {SyncEngine} from '../sync/syncEngine';
import {ApprovalPrompt} from './approvalPrompt';
import {loadCredentials} from './credentials';
import {listSignedOutTokens, revokeSignedOutTokens} from './signedOutTokens';
import {StaffAccounts} from './staffAccounts';

/** The use of one business on this device. Services take it as a parameter. */
export interface ShopSession extends TenantKey {
  /** The branch that this device is in. */
  branchId: string;
  /** The active staff member. It changes when staff switch. */
  readonly staffId: string;
  accounts: StaffAccounts;
  approvalPrompt: ApprovalPrompt;
  /** A recovery can change it. */
  readonly deviceNumber: number;
  platform: Platform;
  /** The time of everything dated. `platform.clock` can be wrong. */
  clock: SessionClock;
  database: ShopDatabase;
  /** Acts as the active staff member, and proves the others who are signed in. */
  apiClient: ApiClient;
  syncEngine: SyncEngine;
  photoUploader: PhotoUploader;
  /** Aborts requests, stops syncing and closes the database. The outbox stays in the file. */
  closeSession(): Promise<void>;
}

/** Opens the session of the stored credentials, offline too. Returns null if nobody is signed in. */
export async function openStoredSession(
  platform: Platform,
  onApiError?: (error: ApiError, bearerToken: string) => void,
): Promise<ShopSession | null> {
  const credentials = await loadCredentials(platform);
  if (!credentials) {
    return null;
  }
  const {businessId, slug, branchId} = credentials;
  const tenantKey = {businessId, slug};
  const database = await openShopDatabase(platform, tenantKey);
  let deviceState = await getDeviceState(database.orm).catch(async error => {
    await database.closeDatabase();
    throw error;
  });
  const {deviceNumber} = deviceState;
  if (deviceNumber === null) {
    // The iOS Keychain outlives an uninstall, so credentials can exist without their database.
    await database.closeDatabase();
    return null;
  }

  const abortController = new AbortController();
  const accounts = new StaffAccounts(platform, credentials);
  const approvalPrompt = new ApprovalPrompt(accounts);

  /** The first of `listTokens` is the bearer token. They are read again for each request. */
  function createSessionClient(listTokens: () => Promise<string[]>): ApiClient {
    return {
      async sendRequest(...request) {
        const [token, ...staffTokens] = await listTokens();
        return createApiClient(platform, {
          token,
          staffTokens,
          tenantKey,
          checkpoint: deviceState.checkpoint,
          signal: abortController.signal,
          onApiError: error => onApiError?.(error, token),
        }).sendRequest(...request);
      },
    };
  }

  /** A sync request must present the checkpoint that was stored with the previous response. */
  function createSyncClient(client: ApiClient): ApiClient {
    return {
      async sendRequest(...request) {
        deviceState = await getDeviceState(database.orm);
        return client.sendRequest(...request);
      },
    };
  }

  const apiClient = createSessionClient(async () => accounts.listTokens());
  const pushClient = createSessionClient(async () => [
    ...accounts.listTokens(),
    ...(await listSignedOutTokens(platform, businessId)).map(({token}) => token),
  ]);

  async function deliverOutbox(): Promise<void> {
    await pushOutbox(database, createSyncClient(pushClient));
    await revokeSignedOutTokens(
      platform,
      businessId,
      async staffId => (await listQueuedStaffIds(database.orm)).includes(staffId),
      abortController.signal,
    );
  }

  const clock = new SessionClock(platform.clock, deviceState);
  const unsubscribeFromForeground = platform.subscribeToForeground(() => clock.notifyListeners());
  const syncEngine = new SyncEngine(
    platform,
    database,
    createSyncClient(apiClient),
    clock,
    deliverOutbox,
  );
  const photoUploader = new PhotoUploader(platform.clock, database, apiClient);
  syncEngine.subscribeToEvents(event => {
    if (event.type === 'pageStored') {
      photoUploader.requestUpload();
    }
  });
  return {
    ...tenantKey,
    branchId,
    get staffId() {
      return accounts.getState().activeStaffId;
    },
    accounts,
    approvalPrompt,
    get deviceNumber() {
      return deviceState.deviceNumber ?? deviceNumber;
    },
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
      approvalPrompt.closePrompt();
      await syncEngine.stopAutomaticSync();
      await photoUploader.waitUntilIdle();
      await database.closeDatabase();
    },
  };
}

/** Returns the signed-in staff whom a pull has deactivated or deleted, or all if it deleted the branch. */
export function listInvalidStaffIds({
  database,
  branchId,
  accounts,
}: ShopSession): Promise<string[]> {
  return database.runTransaction(async orm => {
    const store = createSqliteTenantStore(orm);
    const hasBranch = await store.hasRow('branches', 'id', branchId);
    const invalidStaffIds: string[] = [];
    for (const staffId of accounts.getState().staffIds) {
      if (!hasBranch || !(await store.getRow('staff', staffId))?.active) {
        invalidStaffIds.push(staffId);
      }
    }
    return invalidStaffIds;
  });
}
