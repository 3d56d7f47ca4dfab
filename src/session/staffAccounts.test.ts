import {setUpShop} from '../../__tests__/support/fakeShop';
import {
  CASHIER_PIN,
  OWNER_PIN,
  setUpSharedShop,
  WRONG_PIN,
} from '../../__tests__/support/sharedShop';
import {restartDevice} from '../../__tests__/support/stockedShop';
import {addAccountByEmail, ADDED_STAFF_PIN, OWNER_EMAIL} from '../../dev/devices';

describe('a device with one account', () => {
  test('is never locked, even with a PIN set', async () => {
    const {device} = await setUpShop();
    await device.session.accounts.setPin(OWNER_PIN);
    const {accounts} = (await restartDevice(device)).session;

    accounts.lockDevice();

    expect(accounts.getState().isLocked).toBe(false);
  });

  test('adds nobody until that account has a PIN', async () => {
    const {device} = await setUpShop();

    await expect(device.session.accounts.addAccount('cashier', 'token', '1234')).rejects.toThrow(
      'an account has no PIN',
    );
  });
});

describe('a shared device', () => {
  let shop;
  let device;

  const getState = () => device.session.accounts.getState();
  const unlockOwner = pin => device.session.accounts.unlockAccount(shop.ownerId, pin);

  async function enterWrongPins(failureCount) {
    for (let index = 0; index < failureCount; index += 1) {
      device.clock.advanceTime(600_000);
      await unlockOwner(WRONG_PIN);
    }
  }

  beforeEach(async () => {
    shop = await setUpSharedShop();
    device = shop.device;
    device.setConnected(false);
  });

  test('is locked at launch, with everyone still signed in', async () => {
    device = await restartDevice(device);

    expect(getState()).toMatchObject({isLocked: true, staffIds: [shop.ownerId, shop.cashierId]});
  });

  test('records each sale under the staff member who was active', async () => {
    await shop.sellCable();
    await unlockOwner(OWNER_PIN);
    await shop.sellCable();

    expect(await device.listRows('sales')).toMatchObject([
      {staffId: shop.cashierId},
      {staffId: shop.ownerId},
    ]);
  });

  test("refuses another account's PIN", async () => {
    await unlockOwner(CASHIER_PIN);

    expect(getState().activeStaffId).toBe(shop.cashierId);
  });

  test('stores no PIN as text', async () => {
    const storedJson = await device.platform.secureStorage.getItem('sessionCredentials');

    expect(storedJson).not.toContain(`"${OWNER_PIN}"`);
  });

  test.each([
    [4, 0, true],
    [5, 29_999, false],
    [5, 30_000, true],
    [9, 149_999, false],
    [9, 150_000, true],
    [10, 86_400_000, false],
  ])(
    'after %i wrong PINs and %i ms, the right PIN gives %s',
    async (failureCount, delayMs, expected) => {
      await enterWrongPins(failureCount);
      device.clock.advanceTime(delayMs);

      expect(await unlockOwner(OWNER_PIN)).toBe(expected);
    },
  );

  test('a restart does not skip the delay', async () => {
    await enterWrongPins(5);

    device = await restartDevice(device);

    expect(await unlockOwner(OWNER_PIN)).toBe(false);
  });

  test('a change of the clock does not skip the delay', async () => {
    await enterWrongPins(5);

    device.clock.setTime('2028-01-01T00:00:00.000Z');

    expect(await unlockOwner(OWNER_PIN)).toBe(false);
  });

  test('the right PIN resets the failure count', async () => {
    await enterWrongPins(4);

    await unlockOwner(OWNER_PIN);

    expect(device.session.accounts.getPinStatus(shop.ownerId).remainingAttemptCount).toBe(10);
  });

  test.each([OWNER_PIN, WRONG_PIN])('reveals no result for %s if the Keychain fails', async pin => {
    device.platform.secureStorage.setItem = () => Promise.reject(new Error('Keystore failure'));

    await expect(unlockOwner(pin)).rejects.toThrow('Keystore failure');
  });

  test('an email code sets a new PIN after ten wrong ones', async () => {
    await enterWrongPins(10);
    device.setConnected(true);

    await addAccountByEmail(device, OWNER_EMAIL);

    expect(await unlockOwner(ADDED_STAFF_PIN)).toBe(true);
  });

  test("stays locked across a restart when the cashier's sign-out leaves only the owner", async () => {
    await device.session.accounts.removeAccount(shop.cashierId);

    device = await restartDevice(device);

    expect(getState()).toMatchObject({isLocked: true, staffIds: [shop.ownerId]});
  });

  test('stops asking for a PIN once the last account is unlocked', async () => {
    await device.session.accounts.removeAccount(shop.cashierId);
    await unlockOwner(OWNER_PIN);

    device = await restartDevice(device);

    expect(getState().isLocked).toBe(false);
  });
});
