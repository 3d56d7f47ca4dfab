import type {
  CodeRequest,
  CodeVerification,
  Membership,
  NewBusiness,
  RegisteredDevice,
  SignInResult,
} from '@torit/domain';
import {openShopDatabase} from '../database/databaseFiles';
import {getDeviceState, updateDeviceState} from '../database/deviceState';
import {branches, businesses} from '../database/schema';
import {replaceRows} from '../database/serverRows';
import type {Orm} from '../database/shopDatabase';
import type {Platform} from '../platform';
import {createApiClient} from '../sync/apiClient';
import {loadCredentials, saveCredentials} from './credentials';

/** The business and branch that the holder of a verified `token` has chosen. */
export interface ShopSelection {
  token: string;
  membership: Membership;
  branchId: string;
}

export function requestSignInCode(platform: Platform, request: CodeRequest): Promise<void> {
  return createApiClient(platform).sendRequest('POST', '/auth/otp/request', request);
}

export function verifySignInCode(
  platform: Platform,
  verification: CodeVerification,
): Promise<SignInResult> {
  return createApiClient(platform).sendRequest('POST', '/auth/otp/verify', verification);
}

export function createBusiness(
  platform: Platform,
  token: string,
  newBusiness: NewBusiness,
): Promise<Membership> {
  return createApiClient(platform, {token}).sendRequest('POST', '/businesses', newBusiness);
}

/** Stores the rows that screens need before the first pull. Unsynced local edits stay. */
async function saveMembership(orm: Orm, membership: Membership): Promise<void> {
  await orm.insert(businesses).values(membership.business).onConflictDoNothing();
  await orm.insert(branches).values(membership.branches).onConflictDoNothing();
  await replaceRows(orm, 'staff', [membership.staff]);
}

/** Registers the business's local database and stores the credentials for `openStoredSession`. */
export async function registerDevice(
  platform: Platform,
  {token, membership, branchId}: ShopSelection,
): Promise<void> {
  const tenantKey = {businessId: membership.business.id, slug: membership.business.slug};
  const database = await openShopDatabase(platform, tenantKey);
  try {
    const {deviceId} = await getDeviceState(database.orm);
    const apiClient = createApiClient(platform, {token, tenantKey});
    const {deviceNumber} = await apiClient.sendRequest<RegisteredDevice>('POST', '/devices', {
      deviceId,
      branchId,
    });
    await database.runTransaction(async orm => {
      await updateDeviceState(orm, {deviceNumber});
      await saveMembership(orm, membership);
    });
  } finally {
    await database.closeDatabase();
  }
  await saveCredentials(platform, {...tenantKey, token, staffId: membership.staff.id, branchId});
}

/** Asks the server to revoke the stored token, without waiting: signing out also works offline. */
export async function requestTokenRevocation(platform: Platform): Promise<void> {
  const credentials = await loadCredentials(platform);
  if (credentials) {
    createApiClient(platform, {token: credentials.token, tenantKey: credentials})
      .sendRequest('POST', '/auth/sign-out')
      .catch(() => undefined);
  }
}
