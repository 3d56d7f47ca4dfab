import {ApiError} from '@torit/domain';
import {deleteShopData, listStoredTenantKeys, type TenantKey} from '../database/databaseFiles';
import type {Platform} from '../platform';
import {createApiClient} from '../sync/apiClient';

/**
 * Returns true only if the server confirms the deletion. It does so before it checks the token, so
 * the request needs none, and a business that exists answers 401.
 */
export async function isBusinessDeleted(
  platform: Platform,
  tenantKey: TenantKey,
  signal?: AbortSignal,
): Promise<boolean> {
  try {
    await createApiClient(platform, {tenantKey, signal}).sendRequest('GET', '/devices');
    return false;
  } catch (error) {
    return error instanceof ApiError && error.code === 'business_deleted';
  }
}

/**
 * Deletes the data of an earlier business that had the slug of `tenantKey`. A business that lost its
 * slug in a restore is not deleted, and this device may hold its only copy.
 */
export async function deleteReplacedBusinesses(
  platform: Platform,
  {businessId, slug}: TenantKey,
): Promise<void> {
  for (const storedKey of await listStoredTenantKeys(platform)) {
    if (storedKey.slug === slug && storedKey.businessId !== businessId) {
      await platform.temporaryFiles.deleteAllDirectories();
      if (await isBusinessDeleted(platform, storedKey)) {
        await deleteShopData(platform, storedKey.businessId);
      }
    }
  }
}
