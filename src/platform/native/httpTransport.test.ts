import {createHttpTransport} from './httpTransport';

function startRequest({maxTimeoutMs = Infinity, signal = undefined} = {}) {
  const request = {
    open: jest.fn(),
    setRequestHeader: jest.fn(),
    send: jest.fn(),
    abort: () => request.onabort(),
    getAllResponseHeaders: () => 'content-type: application/json\r\ndate: 06:00:00 GMT\r\n',
  };
  const sendHttpRequest = createHttpTransport({
    createRequest: () => request,
    getMaxTimeoutMs: () => maxTimeoutMs,
  });
  const responsePromise = sendHttpRequest('https://api.torit.test/sync/outbox', {
    method: 'POST',
    headers: {authorization: 'Bearer secret'},
    body: '{}',
    signal,
    timeoutMs: 30_000,
  });
  return {request, responsePromise};
}

function receiveResponse(status, responseText) {
  const {request, responsePromise} = startRequest();
  Object.assign(request, {status, responseText}).onload();
  return responsePromise;
}

// No test advances them, as on Android in the background.
beforeEach(() => jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask']}));
afterEach(() => jest.useRealTimers());

test('returns the status, the headers and the body', async () => {
  const response = await receiveResponse(409, '{"name":"তড়িৎ"}');

  expect([response.status, response.headers.get('date'), await response.json()]).toEqual([
    409,
    '06:00:00 GMT',
    {name: 'তড়িৎ'},
  ]);
});

test('accepts status 204 without a body', async () => {
  expect((await receiveResponse(204, '')).status).toBe(204);
});

test('sends the headers and disables the cache', () => {
  expect(startRequest().request.setRequestHeader.mock.calls).toEqual([
    ['authorization', 'Bearer secret'],
    ['cache-control', 'no-store'],
  ]);
});

test.each([
  ['onerror', 'the network request failed'],
  ['ontimeout', 'no response within 30000 ms'],
])('rejects after %s', async (handlerName, expectedMessage) => {
  const {request, responsePromise} = startRequest();

  request[handlerName]();

  await expect(responsePromise).rejects.toThrow(expectedMessage);
});

test('aborts the request when signal aborts', async () => {
  const controller = new AbortController();
  const {responsePromise} = startRequest({signal: controller.signal});

  controller.abort();

  await expect(responsePromise).rejects.toThrow('signal aborted the request');
});

test('limits the native timeout to the remaining time', () => {
  expect(startRequest({maxTimeoutMs: 4_000}).request.timeout).toBe(4_000);
});

test('sends nothing when no time remains', async () => {
  await expect(startRequest({maxTimeoutMs: 0}).responsePromise).rejects.toThrow('was not sent');
});
