import type {
  Business,
  DeviceRegistration,
  RegisteredDevice,
  Role,
  SignInResult,
} from '@torit/domain';
import {createApiClient, type ApiClient} from '../../src/sync/apiClient';
import {DEMO_LOGINS} from './logins';

export interface DemoServer {
  baseUrl: string;
  sendHttpRequest(url: string, init: RequestInit): Promise<Response>;
  /** Returns the code that the server has just mailed to `email`. */
  readSignInCode(email: string): string | Promise<string>;
}

interface DeviceSession {
  token: string;
  client: ApiClient;
  deviceNumber: number;
}

export function createClient(
  {baseUrl, sendHttpRequest}: DemoServer,
  token?: string,
  business?: Business,
  staffTokens?: string[],
): ApiClient {
  const tenantKey = business && {businessId: business.id, slug: business.slug};
  return createApiClient({apiBaseUrl: baseUrl, sendHttpRequest}, {token, staffTokens, tenantKey});
}

export async function signInAsRole(server: DemoServer, role: Role): Promise<SignInResult> {
  const {email} = DEMO_LOGINS[role];
  const client = createClient(server);
  await client.sendRequest('POST', '/auth/otp/request', {email});
  const code = await server.readSignInCode(email);
  return client.sendRequest('POST', '/auth/otp/verify', {email, code});
}

export async function registerDemoDevice(
  server: DemoServer,
  business: Business,
  role: Role,
  registration: DeviceRegistration,
): Promise<DeviceSession> {
  const {token} = await signInAsRole(server, role);
  const client = createClient(server, token, business);
  const device = await client.sendRequest<RegisteredDevice>('POST', '/devices', registration);
  return {token, client, deviceNumber: device.deviceNumber};
}
