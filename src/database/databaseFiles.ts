import {PAYMENT_PROVIDERS, type PaymentProvider} from '@torit/domain';
import type {Platform} from '../platform';
import {migrateDatabase} from './migrate';
import {ShopDatabase} from './shopDatabase';

const ENCRYPTION_KEY_BYTE_COUNT = 32;
const TENANT_KEYS_PREFERENCE = 'storedTenantKeys';

/** A slug can be reused after deletion, so only the pair identifies a tenant. */
export interface TenantKey {
  businessId: string;
  slug: string;
}

function getFileName(businessId: string): string {
  return `shop-${businessId}.db`;
}

function getEncryptionKeyName(businessId: string): string {
  return `databaseKey.${businessId}`;
}

/** Returns the tenant key of each business that has a database on this device. */
export async function listStoredTenantKeys({preferences}: Platform): Promise<TenantKey[]> {
  return JSON.parse((await preferences.getItem(TENANT_KEYS_PREFERENCE)) ?? '[]');
}

function saveTenantKeys({preferences}: Platform, tenantKeys: TenantKey[]): Promise<void> {
  return preferences.setItem(TENANT_KEYS_PREFERENCE, JSON.stringify(tenantKeys));
}

async function loadEncryptionKey(
  platform: Platform,
  businessId: string,
  hasDatabase: boolean,
): Promise<string> {
  const storedKey = await platform.secureStorage.getItem(getEncryptionKeyName(businessId));
  if (storedKey !== null) {
    return storedKey;
  }
  if (hasDatabase) {
    throw new Error(
      `secureStorage has no key for the existing database of businessId ${businessId}`,
    );
  }
  const newKey = Array.from(platform.getRandomBytes(ENCRYPTION_KEY_BYTE_COUNT), byte =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
  await platform.secureStorage.setItem(getEncryptionKeyName(businessId), newKey);
  return newKey;
}

export function getDeviceIdEntryName(businessId: string): string {
  return `deviceId.${businessId}`;
}

export function getColumnMappingEntryName(businessId: string, provider: PaymentProvider): string {
  return `columnMapping.${businessId}.${provider}`;
}

/** Deletes the closed database of `businessId`, if there is one, with its key and preferences. */
export async function deleteShopData(platform: Platform, businessId: string): Promise<void> {
  const tenantKeys = await listStoredTenantKeys(platform);
  const otherTenantKeys = tenantKeys.filter(tenantKey => tenantKey.businessId !== businessId);
  if (otherTenantKeys.length === tenantKeys.length) {
    return;
  }
  await platform.sqlite.deleteDatabase(getFileName(businessId));
  for (const provider of PAYMENT_PROVIDERS) {
    await platform.preferences.removeItem(getColumnMappingEntryName(businessId, provider));
  }
  await saveTenantKeys(platform, otherTenantKeys);
  await platform.secureStorage.removeItem(getDeviceIdEntryName(businessId));
  await platform.secureStorage.removeItem(getEncryptionKeyName(businessId));
}

/** Opens and migrates the database of a business, and creates it if there is none. */
export async function openShopDatabase(
  platform: Platform,
  {businessId, slug}: TenantKey,
): Promise<ShopDatabase> {
  const tenantKeys = await listStoredTenantKeys(platform);
  const hasDatabase = tenantKeys.some(tenantKey => tenantKey.businessId === businessId);
  const encryptionKey = await loadEncryptionKey(platform, businessId, hasDatabase);
  if (!hasDatabase) {
    await saveTenantKeys(platform, [...tenantKeys, {businessId, slug}]);
  }

  const connection = await platform.sqlite.openDatabase(getFileName(businessId), encryptionKey);
  try {
    await connection.executeStatement('PRAGMA journal_mode = WAL', []);
    // FULL flushes each commit, so a confirmed sale survives a loss of power.
    await connection.executeStatement('PRAGMA synchronous = FULL', []);
    // In KiB. op-sqlite's default is 2,000, and SQLCipher decrypts a page again on each cache miss.
    await connection.executeStatement('PRAGMA cache_size = -16000', []);
    await migrateDatabase(connection);
  } catch (error) {
    await connection.closeConnection();
    throw error;
  }
  return new ShopDatabase(connection);
}

/** Opens the database of a business that has no open session for the duration of `task`. */
export async function runWithShopDatabase<Result>(
  platform: Platform,
  tenantKey: TenantKey,
  task: (database: ShopDatabase) => Promise<Result>,
): Promise<Result> {
  const database = await openShopDatabase(platform, tenantKey);
  try {
    return await task(database);
  } finally {
    await database.closeDatabase();
  }
}
