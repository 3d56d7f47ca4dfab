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
  restartDevice,
  setUpStockedShop,
} from '../support/stockedShop';

describe('on PostgreSQL', () => {
  const getStore = setUpPostgresStore();

  test('a sale sent twice at once, then again after a lost response, has one row and one number', async () => {
    const {device, sellCable, listServerRows} = await setUpStockedShop({store: getStore()});
    await sellCable();
    const documentNumbers = [];
    interceptRequests(device, 'POST /sync/outbox', async sendRequest => {
      const response = await sendRequest();
      documentNumbers.push((await response.clone().json()).results[0].documentNo);
      return response;
    });
    const sendTwice = async sendRequest => (await Promise.all([sendRequest(), sendRequest()]))[0];
    interceptRequests(device, 'POST /sync/outbox', sendTwice, 1);
    loseNextResponse(device, 'POST /sync/outbox');

    await expect(device.syncNow()).rejects.toThrow('Network request failed');
    await device.syncNow();

    expect(await listServerRows('sales')).toHaveLength(1);
    expect(documentNumbers).toEqual(Array(3).fill('BR1-2026-27-000001'));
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

test('three offline sales survive a restart and a 401, and a fourth during the upload also arrives', async () => {
  const {server, device, queueCableSales, sellCable, listServerRows} = await setUpStockedShop();
  await queueCableSales(3);
  const restartedDevice = await restartDevice(device);
  server.setMode('unauthorized');
  await expect(restartedDevice.syncNow()).rejects.toMatchObject({code: 'unauthorized'});
  server.setMode('normal');
  runDuringNextRequest(device, 'POST /sync/outbox', () => sellCable(restartedDevice));

  await signInDevice(device);

  expect(await listServerRows('sales')).toHaveLength(4);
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
  await expect(device.syncNow()).rejects.toThrow();
  device.sqlite.failStatements(null);

  await device.syncNow();

  expect(await listServerRows('bulkStocks')).toMatchObject([{qty: 199}]);
});

test('a sale that cannot be queued is not saved', async () => {
  const {device, sellCable} = await setUpStockedShop();
  device.sqlite.failStatements(/^insert into "outbox"/);

  await expect(sellCable()).rejects.toThrow();

  expect(await device.listRows('sales')).toEqual([]);
});

test.each([
  ['status 500', () => new Response(null, {status: 500})],
  ['status 429', () => new Response(null, {status: 429})],
  ['status 413 at any size', () => new Response(null, {status: 413})],
  ["a captive portal's page", () => new Response('<h1>Log in to Wi-Fi</h1>')],
  ["another service's JSON", () => Response.json({ok: true})],
  ['a response without its result', () => Response.json({results: []})],
])('a sale stays queued after %s', async (_description, createResponse) => {
  const {device, sellCable} = await setUpStockedShop();
  await sellCable();
  interceptRequests(device, 'POST /sync/outbox', async () => createResponse());

  await expect(device.syncNow()).rejects.toThrow();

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
