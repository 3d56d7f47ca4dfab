// The Keychain holds a copy of each database's `deviceId`, so that reading it opens no database.
import {MAX_DEVICE_KEY_COUNT, type DeviceKey} from '@torit/domain';
import {Mutex} from 'async-mutex';
import {
  getDeviceIdEntryName,
  listStoredTenantKeys,
  runWithShopDatabase,
  type TenantKey,
} from '../database/databaseFiles';
import {getDeviceState} from '../database/deviceState';
import type {ShopDatabase} from '../database/shopDatabase';
import type {Platform} from '../platform';

/** Keeps two callers from migrating one database at the same time. */
const loadMutex = new Mutex();

/** Copies the `deviceId` of `database` to the Keychain, and returns it. */
export async function copyDeviceId(
  {secureStorage}: Platform,
  businessId: string,
  database: ShopDatabase,
): Promise<string> {
  const entryName = getDeviceIdEntryName(businessId);
  const {deviceId} = await getDeviceState(database.orm);
  if ((await secureStorage.getItem(entryName)) !== deviceId) {
    await secureStorage.setItem(entryName, deviceId);
  }
  return deviceId;
}

/** Opens the database only if the Keychain has no copy, as after a build with payload version 1. */
export function loadDeviceId(platform: Platform, tenantKey: TenantKey): Promise<string> {
  const {businessId} = tenantKey;
  return loadMutex.runExclusive(
    async () =>
      (await platform.secureStorage.getItem(getDeviceIdEntryName(businessId))) ??
      runWithShopDatabase(platform, tenantKey, database =>
        copyDeviceId(platform, businessId, database),
      ),
  );
}

/** Omits a database that cannot be read, so that it does not prevent a sign-in. */
export async function listDeviceKeys(platform: Platform): Promise<DeviceKey[]> {
  const deviceKeys: DeviceKey[] = [];
  for (const tenantKey of (await listStoredTenantKeys(platform)).slice(-MAX_DEVICE_KEY_COUNT)) {
    const deviceId = await loadDeviceId(platform, tenantKey).catch(() => null);
    if (deviceId) {
      deviceKeys.push({businessId: tenantKey.businessId, deviceId});
    }
  }
  return deviceKeys;
}
