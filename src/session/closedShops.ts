// A closed shop has a database on this device, and nobody is signed in to it.
import {
  ApiError,
  type ApiErrorCode,
  type DeviceStatusResponse,
  type ErasureReport,
} from '@torit/domain';
import {
  deleteShopData,
  listStoredTenantKeys,
  runWithShopDatabase,
  type TenantKey,
} from '../database/databaseFiles';
import {getDeviceState} from '../database/deviceState';
import {countUndeliveredRecords, eraseShopCopy} from '../database/eraseShopCopy';
import type {ShopDatabase} from '../database/shopDatabase';
import type {Platform} from '../platform';
import {createApiClient, type ApiClient} from '../sync/apiClient';
import {PhotoUploader} from '../sync/photoUpload';
import {pushOutbox} from '../sync/push';
import {runRecovery} from '../sync/recovery';
import {loadCredentials} from './credentials';
import {isBusinessDeleted} from './deletedBusinesses';
import {loadDeviceId} from './deviceKeys';
import {deleteSignedOutTokens, listSignedOutTokens, revokeSignedOutTokens} from './signedOutTokens';

/** The refusals of an upload that a retry does not change. */
const PERMANENT_ERROR_CODES: ApiErrorCode[] = [
  'invalid_request',
  'payload_too_large',
  'storage_limit_reached',
];

interface ClosedShop {
  platform: Platform;
  tenantKey: TenantKey;
  signal: AbortSignal;
}

export async function listClosedShops(platform: Platform): Promise<TenantKey[]> {
  const credentials = await loadCredentials(platform);
  const tenantKeys = await listStoredTenantKeys(platform);
  return tenantKeys.filter(({businessId}) => businessId !== credentials?.businessId);
}

/** Returns whether a token of a closed shop awaits its revocation. */
export async function hasUnrevokedTokens(platform: Platform): Promise<boolean> {
  for (const {businessId} of await listClosedShops(platform)) {
    if ((await listSignedOutTokens(platform, businessId)).length > 0) {
      return true;
    }
  }
  return false;
}

/** The first of `tokens` is the bearer token. */
function createShopClient(
  {platform, tenantKey, signal}: ClosedShop,
  database: ShopDatabase,
  [token, ...staffTokens]: string[],
  onApiError?: (error: ApiError) => void,
): ApiClient {
  return {
    async sendRequest(...request) {
      return createApiClient(platform, {
        token,
        staffTokens,
        tenantKey,
        checkpoint: (await getDeviceState(database.orm)).checkpoint,
        signal,
        onApiError,
      }).sendRequest(...request);
    },
  };
}

async function deliverWithTokens(
  shop: ClosedShop,
  database: ShopDatabase,
  tokens: string[],
): Promise<void> {
  const apiErrors: ApiError[] = [];
  const apiClient = createShopClient(shop, database, tokens, error => apiErrors.push(error));
  await runRecovery(database, apiClient);
  await pushOutbox(database, apiClient);
  await new PhotoUploader(shop.platform.clock, database, apiClient).uploadAllPhotos();
  // The uploader skips a refused photo, but a later attempt needs the tokens.
  const retryableError = apiErrors.find(({code}) => !PERMANENT_ERROR_CODES.includes(code));
  if (retryableError) {
    throw retryableError;
  }
}

/** Delivers nothing if the server accepts none of `tokens`. Throws if a retry can deliver more. */
async function deliverQueuedWork(
  shop: ClosedShop,
  database: ShopDatabase,
  tokens: string[],
): Promise<void> {
  for (let bearerIndex = 0; bearerIndex < tokens.length; bearerIndex += 1) {
    try {
      return await deliverWithTokens(shop, database, tokens.slice(bearerIndex));
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'unauthorized')) {
        throw error;
      }
    }
  }
}

/** A restored server waits for this device's records. The checkpoint authorizes their upload. */
async function runRecoveryWithoutToken(shop: ClosedShop, database: ShopDatabase): Promise<void> {
  const {checkpoint} = await getDeviceState(database.orm);
  if (checkpoint !== null) {
    await runRecovery(database, createShopClient(shop, database, []));
  }
}

/**
 * Delivers what was queued at sign-out, reports to a recovery and revokes the tokens. Erases the copy
 * of the shop if an owner has signed the device out, and deletes the database of a deleted business.
 */
export async function syncClosedShop(shop: ClosedShop): Promise<void> {
  const {platform, tenantKey, signal} = shop;
  const {businessId} = tenantKey;
  if (await isBusinessDeleted(platform, tenantKey, signal)) {
    await deleteShopData(platform, businessId);
    await deleteSignedOutTokens(platform, businessId);
    return;
  }
  const anonymousClient = createApiClient(platform, {tenantKey, signal});
  const deviceId = await loadDeviceId(platform, tenantKey);
  const {isErasureRequired} = await anonymousClient.sendRequest<DeviceStatusResponse>(
    'POST',
    '/devices/status',
    {deviceId},
  );
  const tokens = (await listSignedOutTokens(platform, businessId)).map(({token}) => token);
  await runWithShopDatabase(platform, tenantKey, async database => {
    await deliverQueuedWork(shop, database, tokens);
    if (isErasureRequired) {
      await eraseShopCopy(database);
      const undeliveredCount = await countUndeliveredRecords(database.orm);
      const report: ErasureReport = {deviceId, undeliveredCount};
      await anonymousClient.sendRequest('POST', '/devices/erasure', report);
    }
    if (tokens.length === 0) {
      await runRecoveryWithoutToken(shop, database);
    }
  });
  // Operations remain queued only if every token is already invalid.
  await revokeSignedOutTokens(platform, businessId, () => false, signal);
}
