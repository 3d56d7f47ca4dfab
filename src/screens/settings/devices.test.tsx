import {screen, waitFor} from '@testing-library/react-native';
import {pressButton, runInApp} from '../../../__tests__/support/appDriver';
import {openSettings} from '../../../__tests__/support/settingsDriver';
import {setUpStockedShop} from '../../../__tests__/support/stockedShop';
import {addDevice} from '../../../dev/devices';

let shop;

beforeEach(async () => {
  shop = await setUpStockedShop();
});

test('shows another phone with its branch and staff', async () => {
  await addDevice(shop.device, {roles: ['cashier']});

  await openSettings(shop.device, /^Devices/);

  expect(await screen.findByText('Device 2 · Mirpur')).toBeOnTheScreen();
  expect(screen.getByText('Karim Hossain')).toBeOnTheScreen();
});

test('retires another phone', async () => {
  await addDevice(shop.device);
  await openSettings(shop.device, /^Devices/);

  await pressButton('Retire');
  await pressButton('Retire this device');

  expect(await screen.findByText('Retired')).toBeOnTheScreen();
});

test('signs out this phone after delivering its sale without a flag', async () => {
  await openSettings(shop.device, /^Devices/, 'Sign out');
  await shop.sellCable();

  await pressButton('Sign out and remove data');

  expect(await screen.findByText(/^An owner signed this phone out/)).toBeOnTheScreen();
  await waitFor(async () => expect(await shop.device.listRows('sales')).toEqual([]));
  expect(await shop.listServerRows('sales')).toHaveLength(1);
  expect(await shop.listServerRows('flaggedOperations')).toEqual([]);
});

test('says that the list needs a connection', async () => {
  await openSettings(shop.device, /^Devices/);

  await runInApp(() => shop.device.setConnected(false));

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
});
