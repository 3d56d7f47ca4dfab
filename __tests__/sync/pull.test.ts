import {addDevice, sellUnit} from '../../dev/devices';
import {getDeviceState} from '../../src/database/deviceState';
import {setUpShop} from '../support/fakeShop';
import {
  interceptRequests,
  loseNextResponse,
  runDuringNextRequest,
} from '../support/interceptRequests';
import {getUnit, restartDevice, setUpStockedShop} from '../support/stockedShop';

test('a unit sold offline is still sold after a restart and a pull', async () => {
  const {device, phone} = await setUpStockedShop();
  await sellUnit(device, phone, 'A1');

  const restartedDevice = await restartDevice(device);
  await restartedDevice.syncNow();

  expect(await getUnit(restartedDevice, 'A1')).toMatchObject({status: 'sold'});
});

test('a page does not overwrite a sale made during its request', async () => {
  const {device, phone} = await setUpStockedShop();
  const correction = {stockUnitId: (await getUnit(device, 'A1')).id, reason: 'Stock count'};
  await device.commitOperation('stock.writeOffUnit', correction);
  await device.commitOperation('stock.restockUnit', correction);
  // The page has A1 in stock. Losing the next response keeps a later page from hiding an overwrite.
  runDuringNextRequest(device, 'GET /sync/changes', async () => {
    await sellUnit(device, phone, 'A1');
    loseNextResponse(device, 'POST /sync/outbox');
  });

  await expect(device.syncNow()).rejects.toThrow('Network request failed');

  expect(await getUnit(device, 'A1')).toMatchObject({status: 'sold'});
});

test('pulling its own sale writes none of the sale’s tables', async () => {
  const {device, sellCable} = await setUpStockedShop();
  await sellCable();
  const onChange = jest.fn();
  runDuringNextRequest(device, 'GET /sync/changes', async () => {
    device.session.database.subscribeToChanges(onChange);
  });

  await device.syncNow();

  expect(onChange.mock.calls).toEqual([[['deviceState']]]);
});

test('a page that fails to apply is downloaded again', async () => {
  const {device, sellCable} = await setUpStockedShop();
  const otherDevice = await addDevice(device);
  await sellCable();
  await device.syncNow();
  otherDevice.sqlite.failStatements(/^insert into "payments"/);
  await expect(otherDevice.syncNow()).rejects.toThrow('Failed query: insert into "payments"');
  otherDevice.sqlite.failStatements(null);

  await otherDevice.syncNow();

  expect(await otherDevice.listRows('payments')).toHaveLength(1);
});

test('a table that this build lacks is skipped', async () => {
  const {device} = await setUpStockedShop();
  interceptRequests(device, 'GET /sync/changes', async sendRequest => {
    const page = await (await sendRequest()).json();
    return Response.json({
      ...page,
      changes: [{tableName: 'vouchers', rows: [{id: 'v1'}], deletedIds: []}],
    });
  });

  await expect(device.syncNow()).resolves.toBeUndefined();
});

test('a page of a server that states no payload version is not stored', async () => {
  const {device, sellCable} = await setUpStockedShop();
  const otherDevice = await addDevice(device);
  await sellCable();
  await device.syncNow();
  interceptRequests(otherDevice, 'GET /sync/changes', async sendRequest => {
    const {payloadVersion, ...page} = await (await sendRequest()).json();
    return Response.json(page);
  });

  await expect(otherDevice.syncNow()).rejects.toMatchObject({code: 'server_outdated'});

  expect(await otherDevice.listRows('sales')).toEqual([]);
});

describe('an empty page', () => {
  const MINUTE_MS = 60_000;
  let device;
  let serverClock;

  function advanceTime(durationMs: number) {
    serverClock.advanceTime(durationMs);
    device.clock.advanceTime(durationMs);
  }

  beforeEach(async () => {
    ({device, serverClock} = await setUpShop());
    // The last stored page is from the start of a minute.
    advanceTime(MINUTE_MS - (serverClock.getCurrentTime().getTime() % MINUTE_MS));
    await device.syncNow();
  });

  test('writes nothing in the minute of the last stored page', async () => {
    const onChange = jest.fn();
    device.session.database.subscribeToChanges(onChange);
    advanceTime(MINUTE_MS / 2);

    await device.syncNow();

    expect(onChange).not.toHaveBeenCalled();
  });

  test('stores the server time in a later minute', async () => {
    advanceTime(MINUTE_MS);

    await device.syncNow();

    const serverTime = serverClock.getCurrentTime();
    expect(await getDeviceState(device.session.database.orm)).toMatchObject({
      lastSyncedAt: serverTime.toISOString(),
      lastServerTimeMs: serverTime.getTime(),
    });
  });

  test.each([
    [5, 'trusted'],
    [60, 'suspect'],
  ])('stores a new clock offset of %d minutes as %s', async (minuteCount, expectedStatus) => {
    device.clock.advanceTime(minuteCount * MINUTE_MS);

    await device.syncNow();

    expect(await getDeviceState(device.session.database.orm)).toMatchObject({
      clockOffsetMs: minuteCount * MINUTE_MS,
      clockStatus: expectedStatus,
    });
  });
});
