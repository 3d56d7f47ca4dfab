import {addDevice, sellLines, signInDevice} from '../../dev/devices';
import {buildBulkLine} from '../../dev/fixtures';
import {outbox} from '../../src/database/schema';
import {setUpPostgresStore} from '../support/postgresStore';
import {
  interceptRequests,
  loseNextResponse,
  runDuringNextRequest,
} from '../support/interceptRequests';
import {
  countQueuedOperations,
  getSales,
  listRejectedOperations,
  restartDevice,
  setUpStockedShop,
} from '../support/stockedShop';

describe('on PostgreSQL', () => {
  const getStore = setUpPostgresStore();

  test('two concurrent requests with one sale get the same number', async () => {
    const {device, sellCable} = await setUpStockedShop({store: getStore()});
    await sellCable();
    let bodies;
    interceptRequests(device, 'POST /sync/outbox', async sendRequest => {
      const responses = await Promise.all([sendRequest(), sendRequest()]);
      bodies = await Promise.all(responses.map(response => response.json()));
      return Response.json(bodies[0]);
    });

    await device.syncNow();

    expect(bodies.map(body => body.results[0].documentNo)).toEqual([
      'BR1-2026-27-000001',
      'BR1-2026-27-000001',
    ]);
  });

  test('a sale sent again after a lost response is stored once', async () => {
    const {device, sellCable, listServerRows} = await setUpStockedShop({store: getStore()});
    await sellCable();
    loseNextResponse(device, 'POST /sync/outbox');
    await expect(device.syncNow()).rejects.toThrow('Network request failed');

    await device.syncNow();

    expect(await listServerRows('sales')).toMatchObject([{receiptNo: 'BR1-2026-27-000001'}]);
    expect(await listRejectedOperations(device)).toEqual([]);
  });

  test('a sale with NUL in its text arrives, and so does the next', async () => {
    const {device, cable, sellCable, listServerRows} = await setUpStockedShop({store: getStore()});
    await sellLines(device, [buildBulkLine(cable, {nameEn: 'Type-C\u0000 cable'})]);
    await sellCable();

    await device.syncNow();

    expect(await listServerRows('sales')).toHaveLength(2);
  });

  test('a NUL that the device did not remove loses no sale', async () => {
    const {device, sellCable, listServerRows} = await setUpStockedShop({store: getStore()});
    const {orm} = device.session.database;
    await sellCable();
    const {payload} = await orm.select().from(outbox).get();
    payload.lines[0].nameEn = 'Type-C\u0000 cable';
    await orm.update(outbox).set({payload});
    await sellCable();

    await device.syncNow();

    expect(await listServerRows('sales')).toHaveLength(2);
  });
});

test('offline sales arrive after a restart', async () => {
  const {device, queueCableSales, listServerRows} = await setUpStockedShop();
  await queueCableSales(3);
  const restartedDevice = await restartDevice(device);

  await restartedDevice.syncNow();

  expect(await listServerRows('sales')).toHaveLength(3);
});

test('sales that got a 401 arrive after the next sign-in', async () => {
  const {server, device, queueCableSales, listServerRows} = await setUpStockedShop();
  await queueCableSales(3);
  server.setMode('unauthorized');
  await expect(device.syncNow()).rejects.toMatchObject({code: 'unauthorized'});
  server.setMode('normal');

  await signInDevice(device);

  expect(await listServerRows('sales')).toHaveLength(3);
});

test('a sale made during an upload arrives in the same sync', async () => {
  const {device, sellCable, listServerRows} = await setUpStockedShop();
  await sellCable();
  runDuringNextRequest(device, 'POST /sync/outbox', () => sellCable());

  await device.syncNow();

  expect(await listServerRows('sales')).toHaveLength(2);
});

test("a deactivated cashier's sales arrive flagged when the owner signs in on that device", async () => {
  const {device: ownerDevice, sellCable, listServerRows} = await setUpStockedShop();
  const cashierDevice = await addDevice(ownerDevice, {roles: ['cashier']});
  const {staffId} = cashierDevice.session;
  const saleId = await sellCable(cashierDevice);
  await ownerDevice.session.apiClient.sendRequest('PATCH', `/staff/${staffId}`, {active: false});
  await expect(cashierDevice.syncNow()).rejects.toMatchObject({code: 'unauthorized'});

  await signInDevice(cashierDevice);

  expect(await listServerRows('sales')).toMatchObject([{id: saleId, staffId, seq: 1}]);
  expect(await listServerRows('flaggedOperations')).toMatchObject([
    {reason: 'former_role', referenceId: saleId},
  ]);
});

test('a sale whose result the device could not store is not applied twice', async () => {
  const {device, sellCable, listServerRows} = await setUpStockedShop();
  await sellCable();
  device.sqlite.failStatements(/^delete from "outbox"/);
  await expect(device.syncNow()).rejects.toThrow('Failed query: delete from "outbox"');
  device.sqlite.failStatements(null);

  await device.syncNow();

  expect(await listServerRows('bulkStocks')).toMatchObject([{qty: 199}]);
});

test('a sale that cannot be queued is not saved', async () => {
  const {device, sellCable} = await setUpStockedShop();
  device.sqlite.failStatements(/^insert into "outbox"/);

  await expect(sellCable()).rejects.toThrow('Failed query: insert into "outbox"');

  expect(await device.listRows('sales')).toEqual([]);
});

test.each([
  ['status 500', () => new Response(null, {status: 500}), 'HTTP status 500'],
  ['status 429', () => new Response(null, {status: 429}), 'HTTP status 429'],
  ['status 413 at any size', () => new Response(null, {status: 413}), 'HTTP status 413'],
  ["a captive portal's page", () => new Response('<h1>Log in to Wi-Fi</h1>'), 'without JSON'],
  ["another service's JSON", () => Response.json({ok: true}), 'results has no entry'],
  ['a response without its result', () => Response.json({results: []}), 'results has no entry'],
])('a sale stays queued after %s', async (_description, createResponse, expectedMessage) => {
  const {device, sellCable} = await setUpStockedShop();
  await sellCable();
  interceptRequests(device, 'POST /sync/outbox', async () => createResponse());

  await expect(device.syncNow()).rejects.toThrow(expectedMessage);

  expect(await countQueuedOperations(device)).toBe(1);
});

test('a sale has its final number although the pull fails', async () => {
  const {device, sellCable} = await setUpStockedShop();
  const saleId = await sellCable();
  loseNextResponse(device, 'GET /sync/changes');

  await expect(device.syncNow()).rejects.toThrow('Network request failed');

  expect(await getSales(device, [saleId])).toMatchObject([
    {receiptNo: 'BR1-2026-27-000001', seq: 1, syncState: 'synced'},
  ]);
});

test('an operation counts its failed pushes', async () => {
  const {device, sellCable} = await setUpStockedShop();
  await sellCable();
  loseNextResponse(device, 'POST /sync/outbox');

  await expect(device.syncNow()).rejects.toThrow('Network request failed');

  expect(await device.session.database.orm.select().from(outbox)).toMatchObject([
    {attemptCount: 1},
  ]);
});
