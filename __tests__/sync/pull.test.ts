import {addDevice, sellUnit} from '../../dev/devices';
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
