import {PAYMENT_PROVIDERS, type PaymentProvider} from '@torit/domain';
import type {Platform} from '../platform';
import {migrateDatabase} from './migrate';
import {ShopDatabase} from './shopDatabase';

const ENCRYPTION_KEY_BYTE_COUNT = 32;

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

function getSlugEntryName(slug: string): string {
  return `businessIdBySlug.${slug}`;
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

export function getColumnMappingEntryName(businessId: string, provider: PaymentProvider): string {
  return `columnMapping.${businessId}.${provider}`;
}

/** Deletes a closed database with its key, its preferences and all cached files. */
export async function deleteShopData(
  platform: Platform,
  {businessId, slug}: TenantKey,
): Promise<void> {
  await platform.sqlite.deleteDatabase(getFileName(businessId));
  await platform.temporaryFiles.deleteAllDirectories();
  for (const provider of PAYMENT_PROVIDERS) {
    await platform.preferences.removeItem(getColumnMappingEntryName(businessId, provider));
  }
  await platform.preferences.removeItem(getSlugEntryName(slug));
  await platform.secureStorage.removeItem(getEncryptionKeyName(businessId));
}

/** Opens and migrates a database, after deleting that of an earlier business with the same slug. */
export async function openShopDatabase(
  platform: Platform,
  {businessId, slug}: TenantKey,
): Promise<ShopDatabase> {
  const cachedBusinessId = await platform.preferences.getItem(getSlugEntryName(slug));
  if (cachedBusinessId !== null && cachedBusinessId !== businessId) {
    await deleteShopData(platform, {businessId: cachedBusinessId, slug});
  }
  const encryptionKey = await loadEncryptionKey(
    platform,
    businessId,
    cachedBusinessId === businessId,
  );
  await platform.preferences.setItem(getSlugEntryName(slug), businessId);

  const connection = await platform.sqlite.openDatabase(getFileName(businessId), encryptionKey);
  try {
    await connection.executeStatement('PRAGMA journal_mode = WAL', []);
    // FULL flushes each commit, so a confirmed sale survives a loss of power.
    await connection.executeStatement('PRAGMA synchronous = FULL', []);
    await migrateDatabase(connection);
  } catch (error) {
    await connection.closeConnection();
    throw error;
  }
  return new ShopDatabase(connection);
}
