import {gunzipSync} from 'node:zlib';
import {createFakeServer} from '../../dev/fakeServer';

let server;

beforeAll(async () => {
  server = await createFakeServer();
});
afterAll(() => server.close());

test.each([
  ['an unknown route', '/unknown', {}, 'not_found'],
  ['a malformed URL', '/photos/%E0', {}, 'invalid_request'],
  [
    'malformed JSON',
    '/auth/otp/request',
    {method: 'POST', headers: {'content-type': 'application/json'}, body: '{'},
    'invalid_request',
  ],
  ['a malformed business id', '/sync/changes', {headers: {'x-business-id': "'"}}, 'unauthorized'],
])('answers %s with an error body', async (_description, path, init, code) => {
  const response = await server.sendHttpRequest(server.baseUrl + path, init);

  expect(await response.json()).toEqual({code, message: expect.any(String)});
});

test.each([
  ['/sync/changes', 'no-store'],
  ['/health', 'no-store'],
  ['/catalog', 'public, max-age=3600'],
])('sends %s with cache-control %s', async (path, expected) => {
  const response = await server.sendHttpRequest(server.baseUrl + path);

  expect(response.headers.get('cache-control')).toBe(expected);
});

test('compresses a large response for a client that accepts gzip', async () => {
  const url = `${server.baseUrl}/catalog`;
  const plainResponse = await server.sendHttpRequest(url);

  const response = await server.sendHttpRequest(url, {headers: {'accept-encoding': 'gzip'}});

  expect(gunzipSync(await response.arrayBuffer()).toString()).toBe(await plainResponse.text());
});
