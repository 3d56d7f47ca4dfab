import {waitFor} from '@testing-library/react-native';
import {API_ERROR_STATUSES, generateId, TABLE_NAMES} from '@torit/domain';
import {addDevice, shareDevice, signInDevice} from '../../dev/devices';
import {buildBulkLine} from '../../dev/fixtures';
import {createEmptyCart} from '../../src/cart/cart';
import {outbox} from '../../src/database/schema';
import {registerBackgroundSync} from '../../src/features/backgroundSync';
import {SessionController} from '../../src/features/sessionController';
import {fetchOtherDevices} from '../../src/export/nbr/unsyncedDevices';
import {loadActiveCart, saveActiveCart} from '../../src/services/cart.service';
import {fetchDevices, updateDevice} from '../../src/services/device.service';
import {updateStaff} from '../../src/services/staff.service';
import {interceptRequests} from '../support/interceptRequests';
import {
  countQueuedOperations,
  listRejectedOperations,
  setUpStockedShop,
} from '../support/stockedShop';
import {listStoredPhotos, savePhoto} from '../support/storedPhotos';

let shop;
let ownerDevice;
let device;
let controller;

async function setUpSecondDevice(options = {}) {
  shop = await setUpStockedShop();
  ownerDevice = shop.device;
  device = await addDevice(ownerDevice, options);
  controller = new SessionController(device.platform);
  registerBackgroundSync(device.platform, controller);
}

afterEach(() => controller.releaseResources());

function setStatus(status) {
  return updateDevice(ownerDevice.session, {deviceNumber: 2, changes: {status}});
}

async function getListedDevice() {
  return (await fetchDevices(ownerDevice.session))[1];
}

async function listNonEmptyTables() {
  const tableNames = [];
  for (const tableName of TABLE_NAMES) {
    if ((await device.listRows(tableName)).length > 0) {
      tableNames.push(tableName);
    }
  }
  return tableNames;
}

function refuseRequests(route, code, requestCount) {
  const buildErrorResponse = async () => Response.json({code}, {status: API_ERROR_STATUSES[code]});
  interceptRequests(device, route, buildErrorResponse, requestCount);
}

describe('a device that an owner signs out', () => {
  beforeEach(() => setUpSecondDevice());

  test.each(['signed_out', 'retired'])('as %s delivers a queued sale with a flag', async status => {
    const saleId = await shop.sellCable(device);
    await setStatus(status);

    await device.backgroundTask.runTask();

    expect(await shop.listServerRows('sales')).toMatchObject([{id: saleId, seq: 1}]);
    expect(await shop.listServerRows('flaggedOperations')).toMatchObject([
      {referenceId: saleId, reason: 'signed_out_device'},
    ]);
  });

  test('delivers a queued photo', async () => {
    const photoId = await savePhoto(device);
    await setStatus('signed_out');

    await device.backgroundTask.runTask();

    expect(await shop.listServerRows('photos')).toMatchObject([{id: photoId}]);
  });

  test("cannot change the shop's settings", async () => {
    await device.commitOperation('business.update', {changes: {name: 'Renamed'}});
    await setStatus('signed_out');

    await device.backgroundTask.runTask();

    expect(await shop.listServerRows('businesses')).toMatchObject([{name: 'Nodi Gadgets'}]);
  });

  test('erases its copy of the shop', async () => {
    await shop.sellCable(device);
    await savePhoto(device);
    await setStatus('signed_out');

    await device.backgroundTask.runTask();

    expect(await listNonEmptyTables()).toEqual([]);
    expect(await listStoredPhotos(device)).toEqual([]);
  });

  test('signs everyone out and erases its copy while it is locked', async () => {
    await shareDevice(device, ['cashier']);
    await setStatus('signed_out');

    await controller.restoreSession();

    await waitFor(async () => expect(await getListedDevice()).toMatchObject({undeliveredCount: 0}));
    expect(controller.getState()).toEqual({status: 'signedOut', reason: 'device_signed_out'});
  });

  test('keeps its copy while the outbox cannot be delivered', async () => {
    await shop.sellCable(device);
    await device.session.accounts.removeAllAccounts();
    await setStatus('signed_out');
    refuseRequests('POST /sync/outbox', 'internal_error');

    expect(await device.backgroundTask.runTask()).toEqual({needsRetry: true});
    expect(await device.listRows('sales')).toHaveLength(1);
  });

  test('uploads a photo on the retry after a server error', async () => {
    const photoId = await savePhoto(device);
    await setStatus('signed_out');
    refuseRequests(`PUT /photos/${photoId}`, 'internal_error', 1);
    await device.backgroundTask.runTask();

    await device.backgroundTask.runTask();

    expect(await shop.listServerRows('photos')).toMatchObject([{id: photoId}]);
  });

  test('keeps a photo for which the server has no space', async () => {
    const photoId = await savePhoto(device);
    await setStatus('signed_out');
    refuseRequests(`PUT /photos/${photoId}`, 'storage_limit_reached');

    await device.backgroundTask.runTask();

    expect(await listStoredPhotos(device)).toEqual([{id: photoId, isUploaded: false}]);
    expect(await getListedDevice()).toMatchObject({undeliveredCount: 1});
  });

  test('keeps a rejected sale, and tells the owner', async () => {
    const saleId = await shop.sellCable(device);
    await device.session.database.orm.update(outbox).set({authorId: generateId()});
    await setStatus('signed_out');

    await device.backgroundTask.runTask();

    expect(await listRejectedOperations(device)).toMatchObject([{payload: {id: saleId}}]);
    expect(await getListedDevice()).toMatchObject({status: 'signed_out', undeliveredCount: 1});
  });

  test('keeps its cart', async () => {
    const line = {...buildBulkLine(shop.cable), id: generateId()};
    await saveActiveCart(device.session, {...createEmptyCart(), lines: [line]});
    await setStatus('signed_out');

    await device.backgroundTask.runTask();

    expect(await loadActiveCart(device.session)).toMatchObject({lines: [{id: line.id}]});
  });

  test('downloads the shop at the next sign-in and repeats no provisional number', async () => {
    await shop.sellCable(device);
    await setStatus('signed_out');
    await device.backgroundTask.runTask();

    const signedInDevice = await signInDevice(device);
    await shop.sellCable(signedInDevice);

    const sales = await signedInDevice.listRows('sales');
    expect(new Set(sales.map(sale => sale.provisionalNo)).size).toBe(2);
  });

  test.each([
    ['signed_out', [{deviceNumber: 2}]],
    ['retired', []],
  ])('as %s leaves %j to name before an export', async (status, expectedDevices) => {
    await setStatus(status);

    expect(await fetchOtherDevices(ownerDevice.session)).toMatchObject(expectedDevices);
  });
});

test('a signed-out device without a valid token erases its copy and keeps its outbox', async () => {
  await setUpSecondDevice({roles: ['cashier']});
  await shop.sellCable(device);
  await updateStaff(ownerDevice.session, {
    staffId: device.session.staffId,
    changes: {active: false},
  });
  await device.backgroundTask.runTask();
  await setStatus('signed_out');

  await device.backgroundTask.runTask();

  expect(await listNonEmptyTables()).toEqual([]);
  expect(await countQueuedOperations(device)).toBe(1);
});

describe('after the last person signs out offline', () => {
  beforeEach(async () => {
    await setUpSecondDevice();
    device.setConnected(false);
    await shop.sellCable(device);
    await controller.restoreSession();
    await controller.signOut('user_request');
  });

  test('the next connection revokes the token', async () => {
    device.setConnected(true);

    await waitFor(() =>
      expect(fetchDevices(device.session)).rejects.toMatchObject({code: 'unauthorized'}),
    );
  });

  test('the queued sale arrives without a flag', async () => {
    device.setConnected(true);

    await device.backgroundTask.runTask();

    expect(await shop.listServerRows('sales')).toHaveLength(1);
    expect(await shop.listServerRows('flaggedOperations')).toEqual([]);
  });

  test('the copy of the shop stays', async () => {
    device.setConnected(true);

    await device.backgroundTask.runTask();

    expect(await device.listRows('products')).toHaveLength(2);
  });

  test('leaving the foreground requests a background run', async () => {
    device.setForeground(false);

    await waitFor(() => expect(device.backgroundTask.isRunRequested()).toBe(true));
  });
});
