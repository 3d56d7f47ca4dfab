import {ApiError} from '@torit/domain';
import type {TenantKey} from '../database/databaseFiles';
import type {Platform} from '../platform';
import {createApiClient} from '../sync/apiClient';

/**
 * Returns true only if the server confirms the deletion. It does so before it checks the token, so
 * the request needs none, and a business that exists answers 401.
 */
export async function isBusinessDeleted(
  platform: Platform,
  tenantKey: TenantKey,
): Promise<boolean> {
  try {
    await createApiClient(platform, {tenantKey}).sendRequest('GET', '/devices');
    return false;
  } catch (error) {
    return error instanceof ApiError && error.code === 'business_deleted';
  }
}
