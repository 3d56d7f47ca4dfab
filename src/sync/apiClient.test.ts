import {createFakeNetwork} from '../../dev/fakes/fakeNetwork';
import {ConnectionError, createApiClient} from './apiClient';

function createClient(sendHttpRequest, options = {}) {
  return createApiClient(
    {apiBaseUrl: 'https://api.torit.test', ...createFakeNetwork(sendHttpRequest)},
    options,
  );
}

function waitForAbort(_url, {signal}) {
  return new Promise((_resolve, reject) =>
    signal.addEventListener('abort', () => reject(signal.reason)),
  );
}

beforeEach(() => jest.useFakeTimers({now: 0}));
afterEach(() => jest.useRealTimers());

test('sends the token, the tenant key and the payload version', async () => {
  const sendHttpRequest = jest.fn(async () => Response.json({}));
  const options = {token: 'secret', tenantKey: {businessId: 'x', slug: 'nodi-gadgets'}};

  await createClient(sendHttpRequest, options).sendRequest('GET', '/devices');

  expect(sendHttpRequest.mock.calls[0][1].headers).toEqual({
    authorization: 'Bearer secret',
    'x-business-id': 'x',
    'x-business-slug': 'nodi-gadgets',
    'x-payload-version': '2',
  });
});

test('accepts status 204 without a body', async () => {
  const client = createClient(async () => new Response(null, {status: 204}));

  await expect(client.sendRequest('DELETE', '/account')).resolves.toBeUndefined();
});

test.each([
  ['no body', undefined, 30_000],
  ['400,000 characters', ['x'.repeat(399_996)], 130_000],
])('times out a request with %s', async (_description, body, expectedTimeoutMs) => {
  const errorPromise = createClient(waitForAbort)
    .sendRequest('POST', '/sync/outbox', body)
    .catch(error => error);

  await jest.runAllTimersAsync();

  expect(await errorPromise).toBeInstanceOf(ConnectionError);
  expect(Date.now()).toBe(expectedTimeoutMs);
});

test.each([
  ["a captive portal's page", '<h1>Log in to Wi-Fi</h1>', 'text/html'],
  ['truncated JSON', '{"results": [', 'application/json'],
])('reports %s as a connection error', async (_description, body, contentType) => {
  const client = createClient(
    async () => new Response(body, {headers: {'content-type': contentType}}),
  );

  await expect(client.sendRequest('GET', '/devices')).rejects.toBeInstanceOf(ConnectionError);
});

test.each([
  [401, 'unauthorized'],
  [409, 'internal_error'],
  [410, 'internal_error'],
  [413, 'payload_too_large'],
  [429, 'rate_limited'],
  [502, 'internal_error'],
])("reports a proxy's status %i as %s", async (status, expectedCode) => {
  const client = createClient(async () => new Response('<h1>Error</h1>', {status}));

  await expect(client.sendRequest('GET', '/devices')).rejects.toMatchObject({code: expectedCode});
});

test("passes the API's error code to onApiError", async () => {
  const onApiError = jest.fn();
  const body = {code: 'business_deleted', message: 'business x was deleted'};
  const client = createClient(async () => Response.json(body, {status: 410}), {onApiError});

  await expect(client.sendRequest('GET', '/devices')).rejects.toThrow('business x was deleted');

  expect(onApiError).toHaveBeenCalledWith(expect.objectContaining({code: 'business_deleted'}));
});

test('aborts a pending request when signal aborts', async () => {
  const controller = new AbortController();
  const request = createClient(waitForAbort, {signal: controller.signal}).sendRequest(
    'GET',
    '/devices',
  );

  controller.abort();

  await expect(request).rejects.toBeInstanceOf(ConnectionError);
});

test('sends nothing after signal has aborted', async () => {
  const client = createClient(async () => Response.json({}), {signal: AbortSignal.abort()});

  await expect(client.sendRequest('GET', '/devices')).rejects.toThrow('was not sent');
});
