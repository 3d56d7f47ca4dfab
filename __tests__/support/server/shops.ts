import {
  generateId,
  type Membership,
  type NewBusiness,
  type Role,
  type SignInResult,
  type Staff,
} from '@torit/domain';
import {buildNewBusiness} from '../../../dev/fixtures';
import {callApi, type ApiClient, type ApiServer} from './apiClient';

/** A staff member who is signed in on a registered device. */
export interface StaffClient extends ApiClient {
  business: Membership['business'];
  staff: Staff;
  branchId: string;
  deviceId: string;
}

export function generateEmail() {
  return `${generateId()}@example.com`;
}

export async function requestCodeByApi(server: ApiServer, email: string) {
  await callApi({server}, 'POST /auth/otp/request', {email});
  return server.getSignInCode(email);
}

export async function signIn(server: ApiServer, email = generateEmail()): Promise<SignInResult> {
  const code = await requestCodeByApi(server, email);
  return callApi({server}, 'POST /auth/otp/verify', {email, code});
}

async function registerDevice(client: StaffClient) {
  await callApi(client, 'POST /devices', {deviceId: client.deviceId, branchId: client.branchId});
  return client;
}

/** Returns the owner of a new business with a unique slug. */
export async function createShopOnServer(
  server: ApiServer,
  {email, ...overrides}: Partial<NewBusiness> & {email?: string} = {},
) {
  const {token} = await signIn(server, email);
  const newBusiness = buildNewBusiness({slug: generateId(), ...overrides});
  const {business, staff, branches} = await callApi(
    {server, token},
    'POST /businesses',
    newBusiness,
  );
  return registerDevice({
    server,
    token,
    business,
    staff,
    branchId: branches[0].id,
    deviceId: generateId(),
  });
}

export async function signInOnDevice(client: StaffClient, deviceId = generateId()) {
  const {token} = await signIn(client.server, client.staff.email);
  return registerDevice({...client, token, deviceId});
}

export async function addStaffClient(owner: StaffClient, roles: Role[], deviceId?: string) {
  const staff = await callApi(owner, 'POST /staff', {name: 'Tania', email: generateEmail(), roles});
  return signInOnDevice({...owner, staff}, deviceId);
}
