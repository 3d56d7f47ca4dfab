// A .tsx file, so that it runs under the React Native preset as the app's tests do.
import {
  callApi,
  createShopOnServer,
  pushOp,
  sendRequest,
  stockShop,
} from '../../__tests__/support/server';
import {createFakeServer, type FakeServer} from '.';

let server: FakeServer;

beforeEach(async () => {
  server = await createFakeServer({slowResponseDelayMs: 50});
});
afterEach(() => server.close());

test('numbers the sale of a new shop', async () => {
  const owner = await createShopOnServer(server);
  const {buildPhoneSale} = await stockShop(owner);

  const result = await pushOp(owner, 'sale.create', buildPhoneSale('A1'));

  expect(result).toMatchObject({status: 'applied', documentNo: 'BR1-2026-27-000001'});
});

test('rejects like a failed fetch in mode offline', async () => {
  server.setMode('offline');

  await expect(callApi({server}, 'GET /health')).rejects.toThrow('Network request failed');
});

test.each([
  ['slow', 200],
  ['unauthorized', 401],
  ['conflict', 409],
] as const)('answers in mode %s with status %i', async (mode, expectedStatus) => {
  server.setMode(mode);

  const {status} = await sendRequest({server}, 'GET /health');

  expect(status).toBe(expectedStatus);
});

test('rejects when the signal aborts', async () => {
  server.setMode('slow');
  const controller = new AbortController();

  const response = server.sendHttpRequest(`${server.baseUrl}/health`, {signal: controller.signal});
  controller.abort();

  await expect(response).rejects.toMatchObject({name: 'AbortError'});
});
