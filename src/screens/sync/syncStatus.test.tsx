import {screen} from '@testing-library/react-native';
import {pressButton, renderApp, runInApp} from '../../../__tests__/support/appDriver';
import {setUpShop} from '../../../__tests__/support/fakeShop';
import {interceptRequests} from '../../../__tests__/support/interceptRequests';
import {openSyncStatus} from '../../../__tests__/support/syncScreens';
import {addDevice, sellUnit, stockSerializedProduct} from '../../../dev/devices';
import {buildCustomer} from '../../../dev/fixtures';
import {updateDeviceState} from '../../database/deviceState';
import {pushOutbox} from '../../sync/push';

async function setUpPendingSales() {
  const {device, server} = await setUpShop();
  const phone = await stockSerializedProduct(device, ['A1', 'A2']);
  const otherDevice = await addDevice(device);
  await sellUnit(device, phone, 'A1');
  await sellUnit(device, phone, 'A2');
  return {device, otherDevice, server};
}

test('the badge counts pending sales until the device reconnects', async () => {
  const {device} = await setUpPendingSales();
  device.setConnected(false);
  await renderApp(device);
  await screen.findByRole('button', {name: 'Sync status: 2 to sync'});

  await runInApp(() => device.setConnected(true));

  expect(await screen.findByRole('button', {name: 'Sync status: Synced'})).toBeOnTheScreen();
});

test('the badge says Offline when nothing is pending', async () => {
  const {device} = await setUpShop();
  device.setConnected(false);

  await renderApp(device);

  expect(await screen.findByRole('button', {name: 'Sync status: Offline'})).toBeOnTheScreen();
});

describe("after a cashier's sale of a unit that was already sold", () => {
  let cashierDevice;

  beforeEach(async () => {
    const {device} = await setUpShop();
    const phone = await stockSerializedProduct(device, ['A1']);
    cashierDevice = await addDevice(device, {roles: ['cashier']});
    for (const seller of [device, cashierDevice]) {
      await sellUnit(seller, phone, 'A1');
      await pushOutbox(seller.session.database, seller.session.apiClient);
    }
  });

  test.each([
    ['1 issue', true],
    ['Offline, 1 issue', false],
  ])('the badge says "%s"', async (expectedLabel, isConnected) => {
    await cashierDevice.syncNow();
    cashierDevice.setConnected(isConnected);

    await renderApp(cashierDevice);

    expect(
      await screen.findByRole('button', {name: `Sync status: ${expectedLabel}`}),
    ).toBeOnTheScreen();
  });

  test('the badge says Syncing until the conflict is pulled', async () => {
    let releasePull;
    const release = new Promise(resolve => {
      releasePull = resolve;
    });
    interceptRequests(cashierDevice, 'GET /sync/changes', sendRequest => release.then(sendRequest));

    await renderApp(cashierDevice);

    expect(await screen.findByRole('button', {name: 'Sync status: Syncing'})).toBeOnTheScreen();
    await runInApp(releasePull);
  });
});

test('counts sales apart from other changes', async () => {
  const {device} = await setUpPendingSales();
  await device.commitOperation('customer.create', buildCustomer());
  device.setConnected(false);

  await openSyncStatus(device);

  expect(await screen.findByText('2 sales waiting to sync')).toBeOnTheScreen();
  expect(screen.getByText('1 change waiting to sync')).toBeOnTheScreen();
});

test('disables Sync now offline', async () => {
  const {device} = await setUpShop();
  device.setConnected(false);

  await openSyncStatus(device);

  expect(await screen.findByRole('button', {name: 'Sync now'})).toBeDisabled();
});

test('shows the last error beside the last success', async () => {
  const {device, server} = await setUpShop();
  server.setMode('offline');

  await openSyncStatus(device);

  expect(await screen.findByText(/The server could not be reached/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Last synced: 7 Jan 2027, 12:00 PM')).toBeOnTheScreen();
});

test('Sync now uploads without waiting for the backoff', async () => {
  const {device, otherDevice, server} = await setUpPendingSales();
  server.setMode('offline');
  await openSyncStatus(device);
  await screen.findByText('Not synced');
  server.setMode('normal');

  await pressButton('Sync now');

  await screen.findByText('Nothing is waiting to sync.');
  await runInApp(otherDevice.syncNow);
  expect(await otherDevice.listRows('sales')).toHaveLength(2);
});

test('shows progress until the first download is complete', async () => {
  const {device} = await setUpShop();
  await updateDeviceState(device.session.database.orm, {pullCursor: 0, lastSyncedAt: null});
  device.setConnected(false);
  await openSyncStatus(device);
  await screen.findByRole('progressbar', {name: 'Downloaded'});

  await runInApp(() => device.setConnected(true));

  await screen.findByText('Synced');
  expect(screen.queryByRole('progressbar')).toBeNull();
});
