import {
  BUSINESS_ID_HEADER,
  BUSINESS_SLUG_HEADER,
  CHECKPOINT_HEADER,
  PAYLOAD_VERSION,
  PAYLOAD_VERSION_HEADER,
  STAFF_TOKENS_HEADER,
  type Business,
} from '@torit/domain';
import type {FakeServer} from '../../../dev/fakeServer';

export type ApiServer = Pick<FakeServer, 'baseUrl' | 'sendHttpRequest'> & {
  getSignInCode(email: string): string | Promise<string>;
};

export interface ApiClient {
  server: ApiServer;
  token?: string;
  staffTokens?: string[];
  checkpoint?: string;
  business?: Pick<Business, 'id' | 'slug'>;
}

/** `route` is a method and a path, such as `GET /devices`. */
export async function sendRequest(
  {server, token, staffTokens, checkpoint, business}: ApiClient,
  route: string,
  body?: unknown,
) {
  const [method, path] = route.split(' ');
  const response = await server.sendHttpRequest(server.baseUrl + path, {
    method,
    headers: {
      [PAYLOAD_VERSION_HEADER]: String(PAYLOAD_VERSION),
      ...(body !== undefined && {'content-type': 'application/json'}),
      ...(token && {authorization: `Bearer ${token}`}),
      ...(staffTokens && {[STAFF_TOKENS_HEADER]: staffTokens.join(',')}),
      ...(checkpoint && {[CHECKPOINT_HEADER]: checkpoint}),
      ...(business && {[BUSINESS_ID_HEADER]: business.id, [BUSINESS_SLUG_HEADER]: business.slug}),
    },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  return {status: response.status, body: text === '' ? null : JSON.parse(text)};
}

/** Returns the body of the response, or throws if the request fails. */
export async function callApi(client: ApiClient, route: string, body?: unknown) {
  const response = await sendRequest(client, route, body);
  if (response.status >= 400) {
    throw new Error(`${response.status} ${response.body.code}: ${response.body.message}`);
  }
  return response.body;
}
