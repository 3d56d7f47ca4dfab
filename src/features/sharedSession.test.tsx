import {waitFor} from '@testing-library/react-native';
import {CASHIER_PIN, OWNER_PIN, setUpSharedShop} from '../../__tests__/support/sharedShop';
import {createFakeDevice, signInDevice} from '../../dev/devices';
import {registerBackgroundSync} from './backgroundSync';
import {SessionController} from './sessionController';

let shop;
let device;
let controller;

async function restoreSessionAs(staffId, pin) {
  await controller.restoreSession();
  const {session} = controller.getState();
  await session.accounts.unlockAccount(staffId, pin);
  await session.syncEngine.syncNow();
  return session;
}

async function deactivateCashier() {
  const {session} = await signInDevice(createFakeDevice(device.server));
  await session.apiClient.sendRequest('PATCH', `/staff/${shop.cashierId}`, {active: false});
}

beforeEach(async () => {
  shop = await setUpSharedShop();
  device = shop.device;
  controller = new SessionController(device.platform);
});

afterEach(() => controller.releaseResources());

test('the background task pushes while the device is locked', async () => {
  await shop.sellCable();
  registerBackgroundSync(device.platform, controller);

  await device.backgroundTask.runTask();

  expect(await shop.listServerRows('sales')).toMatchObject([{staffId: shop.cashierId}]);
});

test('a switch keeps the store, which holds the cart and the print queue', async () => {
  const session = await restoreSessionAs(shop.cashierId, CASHIER_PIN);
  const {store} = controller.getState();
  const {printQueue} = store.getState();

  await session.accounts.unlockAccount(shop.ownerId, OWNER_PIN);

  expect(controller.getState().store.getState().printQueue).toBe(printQueue);
});

test("the active cashier's 401 locks the device and leaves the owner signed in", async () => {
  const session = await restoreSessionAs(shop.cashierId, CASHIER_PIN);
  await deactivateCashier();

  await expect(session.syncEngine.syncNow()).rejects.toMatchObject({code: 'unauthorized'});

  await waitFor(() =>
    expect(session.accounts.getState()).toMatchObject({isLocked: true, staffIds: [shop.ownerId]}),
  );
});

test('a pull signs out a deactivated cashier without interrupting the owner', async () => {
  const session = await restoreSessionAs(shop.ownerId, OWNER_PIN);
  await deactivateCashier();

  await session.syncEngine.syncNow();

  await waitFor(() =>
    expect(session.accounts.getState()).toMatchObject({isLocked: false, staffIds: [shop.ownerId]}),
  );
});

test("the cashier's request is refused on an owner's route", async () => {
  const session = await restoreSessionAs(shop.cashierId, CASHIER_PIN);

  await expect(session.apiClient.sendRequest('GET', '/credentials')).rejects.toMatchObject({
    code: 'forbidden',
  });
});
