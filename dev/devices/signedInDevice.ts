import type {
  NewBusiness,
  Operation,
  OperationPayload,
  OperationType,
  Role,
  Row,
  SignInResult,
  TableName,
} from '@torit/domain';
import {getSyncedTable} from '../../src/database/syncedTables';
import {commitOperation} from '../../src/services/operation.service';
import {openStoredSession, type ShopSession} from '../../src/session/shopSession';
import {
  createBusiness,
  registerDevice,
  requestSignInCode,
  verifySignInCode,
} from '../../src/session/signIn';
import {buildNewBusiness} from '../fixtures';
import {createFakeDevice, type FakeDevice} from './fakeDevice';

export const OWNER_EMAIL = 'owner@example.com';

/**
 * A device with a session that has no UI and syncs only on `syncNow`. It can read while the app is
 * rendered on the same device, but the app is not notified of its writes.
 */
export interface SignedInDevice extends FakeDevice {
  session: ShopSession;
  commitOperation<Type extends OperationType>(
    operationType: Type,
    payload: OperationPayload<Type>,
  ): Promise<void>;
  syncNow(): Promise<void>;
  listRows<Name extends TableName>(tableName: Name): Promise<Row<Name>[]>;
}

/** Opens the stored session, as launching the app does. */
export async function openDeviceSession(device: FakeDevice): Promise<SignedInDevice> {
  const session = await openStoredSession(device.platform);
  if (!session) {
    throw new Error('device has no stored session');
  }
  // Without a UI, the time that a test or script has set is the answer to the clock prompt.
  session.clock.subscribeToChanges(() => {
    if (session.clock.isPromptOpen()) {
      session.clock.answerPrompt({source: 'device'});
    }
  });
  return {
    ...device,
    session,
    commitOperation: (operationType, payload) =>
      commitOperation(session, {operationType, payload} as Operation),
    syncNow: () => session.syncEngine.syncNow(),
    async listRows<Name extends TableName>(tableName: Name) {
      const rows: unknown[] = await session.database.orm.select().from(getSyncedTable(tableName));
      return rows as Row<Name>[];
    },
  };
}

export async function verifyEmail(
  {platform, server}: FakeDevice,
  email: string,
): Promise<SignInResult> {
  await requestSignInCode(platform, {email, language: 'en'});
  return verifySignInCode(platform, {email, code: await server.getSignInCode(email)});
}

async function openSyncedSession(device: FakeDevice): Promise<SignedInDevice> {
  const signedInDevice = await openDeviceSession(device);
  await signedInDevice.syncNow();
  return signedInDevice;
}

/** Creates a business and signs `device` in as its owner. */
export async function createShopOnDevice(
  device: FakeDevice,
  {email = OWNER_EMAIL, ...businessFields}: Partial<NewBusiness> & {email?: string} = {},
): Promise<SignedInDevice> {
  const {token} = await verifyEmail(device, email);
  const membership = await createBusiness(device.platform, token, buildNewBusiness(businessFields));
  await registerDevice(device.platform, {token, membership, branchId: membership.branches[0].id});
  return openSyncedSession(device);
}

/** Signs `device` in to the first business of `email`, by default in its first branch, and syncs. */
export async function signInDevice(
  device: FakeDevice,
  {email = OWNER_EMAIL, branchId}: {email?: string; branchId?: string} = {},
): Promise<SignedInDevice> {
  const {
    token,
    memberships: [membership],
  } = await verifyEmail(device, email);
  await registerDevice(device.platform, {
    token,
    membership,
    branchId: branchId ?? membership.branches[0].id,
  });
  return openSyncedSession(device);
}

/** Adds Karim Hossain to the shop's staff with `roles`, and returns his email. */
export async function createStaffMember(
  ownerDevice: SignedInDevice,
  roles: Role[],
): Promise<string> {
  const email = `staff.${roles.join('.')}@example.com`;
  await ownerDevice.session.apiClient.sendRequest('POST', '/staff', {
    name: 'Karim Hossain',
    email,
    roles,
  });
  return email;
}

/** Syncs `ownerDevice`, then signs a new device in as the owner or as a new staff member with `roles`. */
export async function addDevice(
  ownerDevice: SignedInDevice,
  {roles, branchId = ownerDevice.session.branchId}: {roles?: Role[]; branchId?: string} = {},
): Promise<SignedInDevice> {
  const email = roles ? await createStaffMember(ownerDevice, roles) : OWNER_EMAIL;
  await ownerDevice.syncNow();
  return signInDevice(createFakeDevice(ownerDevice.server), {email, branchId});
}
