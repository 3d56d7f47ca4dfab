import type {
  CodeRequest,
  CodeVerification,
  Membership,
  NewBusiness,
  RegisteredDevice,
  SignInResult,
} from '@torit/domain';
import {runWithShopDatabase, type TenantKey} from '../database/databaseFiles';
import {updateDeviceState} from '../database/deviceState';
import {branches, businesses} from '../database/schema';
import {replaceRows} from '../database/serverRows';
import type {Orm, ShopDatabase} from '../database/shopDatabase';
import type {Platform} from '../platform';
import {createApiClient} from '../sync/apiClient';
import {createCredentials, saveCredentials} from './credentials';
import {deleteReplacedBusinesses} from './deletedBusinesses';
import {copyDeviceId, listDeviceKeys} from './deviceKeys';
import type {ShopSession} from './shopSession';

/** A membership, with the token that its holder got for an email code. */
export interface VerifiedMembership {
  token: string;
  membership: Membership;
}

export interface ShopSelection extends VerifiedMembership {
  branchId: string;
}

export async function requestSignInCode(platform: Platform, request: CodeRequest): Promise<void> {
  const body: CodeRequest = {...request, deviceKeys: await listDeviceKeys(platform)};
  await createApiClient(platform).sendRequest('POST', '/auth/otp/request', body);
}

export async function verifySignInCode(
  platform: Platform,
  verification: CodeVerification,
): Promise<SignInResult> {
  const body: CodeVerification = {...verification, deviceKeys: await listDeviceKeys(platform)};
  return createApiClient(platform).sendRequest('POST', '/auth/otp/verify', body);
}

/**
 * A repeat with the same `token` corrects the business. It needs the `earlierMembership` that a call
 * has returned, because `token` may be bound to that business by now.
 */
export function createBusiness(
  platform: Platform,
  token: string,
  newBusiness: NewBusiness,
  earlierMembership?: Membership,
): Promise<Membership> {
  const tenantKey = earlierMembership && getTenantKey(earlierMembership);
  return createApiClient(platform, {token, tenantKey}).sendRequest(
    'POST',
    '/businesses',
    newBusiness,
  );
}

/** Stores the rows that screens need before the first pull. Unsynced local edits stay. */
async function saveMembership(orm: Orm, membership: Membership): Promise<void> {
  await orm.insert(businesses).values(membership.business).onConflictDoNothing();
  await orm.insert(branches).values(membership.branches).onConflictDoNothing();
  await replaceRows(orm, 'staff', [membership.staff]);
}

function getTenantKey({business}: Membership): TenantKey {
  return {businessId: business.id, slug: business.slug};
}

/** Has the server bind `token` to the device of `database`. */
async function bindToken(
  platform: Platform,
  database: ShopDatabase,
  {token, membership, branchId}: ShopSelection,
): Promise<void> {
  const deviceId = await copyDeviceId(platform, membership.business.id, database);
  const apiClient = createApiClient(platform, {token, tenantKey: getTenantKey(membership)});
  const {deviceNumber} = await apiClient.sendRequest<RegisteredDevice>('POST', '/devices', {
    deviceId,
    branchId,
  });
  await database.runTransaction(async orm => {
    await updateDeviceState(orm, {deviceNumber});
    await saveMembership(orm, membership);
  });
}

/** Registers the business's local database and stores its first account for `openStoredSession`. */
export async function registerDevice(platform: Platform, selection: ShopSelection): Promise<void> {
  const {token, membership, branchId} = selection;
  const tenantKey = getTenantKey(membership);
  await deleteReplacedBusinesses(platform, tenantKey);
  await runWithShopDatabase(platform, tenantKey, database =>
    bindToken(platform, database, selection),
  );
  await saveCredentials(
    platform,
    createCredentials({...tenantKey, branchId, staffId: membership.staff.id, token}),
  );
}

/** Signs a staff member of the session's business in beside the others, and switches to them. */
export async function addStaffAccount(
  {platform, database, branchId, accounts, syncEngine}: ShopSession,
  {token, membership}: VerifiedMembership,
  pin: string | null,
): Promise<void> {
  await bindToken(platform, database, {token, membership, branchId});
  await accounts.addAccount(membership.staff.id, token, pin);
  syncEngine.requestSync();
}
