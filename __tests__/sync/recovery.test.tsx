import {screen, waitFor} from '@testing-library/react-native';
import {OWNER_EMAIL} from '../../dev/devices';
import {openTab, pressButton, renderApp, runInApp, signInWithEmail} from '../support/appDriver';
import {findTile, openSell, pressTile} from '../support/sellDriver';
import {setUpStockedShop} from '../support/stockedShop';

const SESSION_ENDED_MESSAGE =
  'Sign in again to continue. Sales waiting to sync are safe on this phone.';

let shop;
let device;

beforeEach(async () => {
  shop = await setUpStockedShop();
  device = shop.device;
});

afterEach(() => jest.restoreAllMocks());

async function addCableToCart() {
  await openSell(device);
  await pressTile('Type-C cable');
  await pressButton('Add · ৳50.00');
}

async function expectCableInCart() {
  await openTab('Sell');
  expect(await screen.findByRole('button', {name: /^Cart, .*৳50\.00/})).toBeOnTheScreen();
}

describe('after a 401 and a new sign-in', () => {
  beforeEach(async () => {
    device.setConnected(false);
    await shop.sellCable();
    await addCableToCart();
    shop.server.setMode('unauthorized');
    await runInApp(() => device.setConnected(true));
    await screen.findByText(SESSION_ENDED_MESSAGE);
    shop.server.setMode('normal');
    await signInWithEmail(device, OWNER_EMAIL);
  });

  test('the queued sale reaches the server', async () => {
    await waitFor(async () => expect(await shop.listServerRows('sales')).toHaveLength(1));
  });

  test('the cart is kept', async () => {
    await expectCableInCart();
  });
});

test('a 410 deletes the database and its key, and says so', async () => {
  await device.session.apiClient.sendRequest('DELETE', '/account');

  await renderApp(device);

  expect(await screen.findByText(/^The shop has been deleted/)).toBeOnTheScreen();
  expect(device.sqlite.listFileNames()).toEqual([]);
  expect(
    await device.platform.secureStorage.getItem(`databaseKey.${device.session.businessId}`),
  ).toBeNull();
});

test.each([
  ['the Keychain', 'secureStorage', 'getItem'],
  ['the database file', 'sqlite', 'openDatabase'],
])('Retry opens the shop after a failure of %s', async (_description, storageName, methodName) => {
  jest.spyOn(console, 'warn').mockImplementation();
  jest
    .spyOn(device.platform[storageName], methodName)
    .mockRejectedValueOnce(new Error('I/O error'));
  await renderApp(device);
  await screen.findByText('The shop’s data could not be opened');

  await pressButton('Retry');
  await openTab('Sell');

  expect(await findTile('Type-C cable')).toBeOnTheScreen();
});

test('Restart after a render error keeps the cart', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  device.setConnected(false);
  await addCableToCart();
  await openTab('Home');
  // History reads the clock while it renders.
  const clockSpy = jest.spyOn(device.clock, 'getCurrentTime').mockImplementation(() => {
    throw new Error('getCurrentTime failed');
  });
  await pressButton('History');
  await screen.findByText('Something went wrong');
  clockSpy.mockRestore();

  await pressButton('Restart');

  await expectCableInCart();
});
