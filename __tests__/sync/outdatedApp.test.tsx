import {screen} from '@testing-library/react-native';
import {PAYLOAD_VERSION, PAYLOAD_VERSION_HEADER} from '@torit/domain';
import {addDevice, sellUnit, stockSerializedProduct} from '../../dev/devices';
import {outbox} from '../../src/database/schema';
import {renderApp} from '../support/appDriver';
import {setUpShop} from '../support/fakeShop';
import {openSyncStatus} from '../support/syncScreens';

const SIXTY_DAYS_MS = 60 * 24 * 60 * 60 * 1000;

let device;
let serverClock;
let phone;

beforeEach(async () => {
  ({device, serverClock} = await setUpShop());
  phone = await stockSerializedProduct(device, ['A1']);
  await device.syncNow();
});

/** Makes the device send `payloadVersion`, or no header for null. Returns the undo function. */
function overridePayloadVersion(payloadVersion) {
  const {platform} = device;
  const {sendHttpRequest} = platform;
  platform.sendHttpRequest = (url, init) => {
    const headers = {...init.headers, [PAYLOAD_VERSION_HEADER]: String(payloadVersion)};
    if (payloadVersion === null) {
      delete headers[PAYLOAD_VERSION_HEADER];
    }
    return sendHttpRequest(url, {...init, headers});
  };
  return () => {
    platform.sendHttpRequest = sendHttpRequest;
  };
}

test.each([
  [null, 'app_outdated'],
  [PAYLOAD_VERSION - 1, 'app_outdated'],
  [PAYLOAD_VERSION + 1, 'server_outdated'],
  ['two', 'invalid_request'],
])('a pull with payload version %s fails with %s', async (payloadVersion, code) => {
  overridePayloadVersion(payloadVersion);

  await expect(device.syncNow()).rejects.toMatchObject({code});
});

test('an outdated app keeps its sale queued', async () => {
  overridePayloadVersion(null);
  await sellUnit(device, phone, 'A1');

  await expect(device.syncNow()).rejects.toMatchObject({code: 'app_outdated'});

  expect(await device.session.database.orm.select().from(outbox)).toMatchObject([
    {operationType: 'sale.create'},
  ]);
});

test('the requests of an outdated app keep its token from expiring', async () => {
  const restorePayloadVersion = overridePayloadVersion(null);
  serverClock.advanceTime(SIXTY_DAYS_MS);
  await expect(device.syncNow()).rejects.toMatchObject({code: 'app_outdated'});
  serverClock.advanceTime(SIXTY_DAYS_MS);

  restorePayloadVersion();

  await expect(device.syncNow()).resolves.toBeUndefined();
});

test('an outdated app is still told that its business was deleted', async () => {
  const otherDevice = await addDevice(device);
  await otherDevice.session.apiClient.sendRequest('DELETE', '/account');
  overridePayloadVersion(null);

  await expect(device.syncNow()).rejects.toMatchObject({code: 'business_deleted'});
});

test('the badge asks for an update even while a sale is queued', async () => {
  overridePayloadVersion(PAYLOAD_VERSION - 1);
  await sellUnit(device, phone, 'A1');

  await renderApp(device);

  expect(await screen.findByRole('button', {name: 'Sync status: Update Torit'})).toBeOnTheScreen();
});

test('the sync status says to update without uninstalling', async () => {
  overridePayloadVersion(PAYLOAD_VERSION - 1);

  await openSyncStatus(device);

  expect(await screen.findByText(/Install the update without removing the app/)).toBeOnTheScreen();
});
