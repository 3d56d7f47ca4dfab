import {screen, waitFor} from '@testing-library/react-native';
import {
  fillField,
  openTab,
  pressButton,
  renderApp,
  runInApp,
  signInWithEmail,
} from '../../../__tests__/support/appDriver';
import {setUpShop} from '../../../__tests__/support/fakeShop';
import {
  enterPin,
  findActiveStaffButton,
  openStaffList,
  unlockAs,
} from '../../../__tests__/support/pinDriver';
import {
  CASHIER_PIN,
  OWNER_PIN,
  setUpSharedShop,
  WRONG_PIN,
} from '../../../__tests__/support/sharedShop';
import {createStaffMember, OWNER_EMAIL} from '../../../dev/devices';
import {createEmptyCart} from '../../cart/cart';
import {createBulkCartLine} from '../../cart/cartLines';
import {saveActiveCart} from '../../services/cart.service';

const OWNER_NAME = 'Nadia Rahman';
const CASHIER_NAME = 'Karim Hossain';

let device;

async function setNewPin(pin) {
  await enterPin(pin);
  await screen.findByText('Enter it once more');
  await enterPin(pin);
}

function advanceIdleTime() {
  return runInApp(() => {
    device.clock.advanceTime(300_000);
    device.setForeground(true);
  });
}

describe('a device with one account', () => {
  let cashierEmail;

  async function startAddingStaff() {
    await openStaffList();
    await pressButton(/Add a person/);
  }

  beforeEach(async () => {
    ({device} = await setUpShop());
    cashierEmail = await createStaffMember(device, ['cashier']);
    await renderApp(device);
  });

  test('does not lock an idle owner', async () => {
    await advanceIdleTime();

    expect(await findActiveStaffButton(OWNER_NAME)).toBeOnTheScreen();
  });

  test("adds a cashier after the owner's PIN, an email code and the cashier's PIN", async () => {
    await startAddingStaff();

    await setNewPin(OWNER_PIN);
    await signInWithEmail(device, cashierEmail);
    await screen.findByText(`New PIN for ${CASHIER_NAME}`);
    await setNewPin(CASHIER_PIN);

    expect(await findActiveStaffButton(CASHIER_NAME)).toBeOnTheScreen();
  });

  test('asks again if the two PINs differ', async () => {
    await startAddingStaff();

    await enterPin(OWNER_PIN);
    await enterPin(WRONG_PIN);

    expect(await screen.findByText(/The two PINs were different/)).toBeOnTheScreen();
  });

  test("refuses an email that is not on the shop's staff", async () => {
    await startAddingStaff();
    await setNewPin(OWNER_PIN);

    await signInWithEmail(device, 'stranger@example.com');

    expect(await screen.findByText(/not on this shop’s staff/)).toBeOnTheScreen();
  });
});

describe('a shared device, offline', () => {
  let shop;

  async function enterWrongOwnerPins(failureCount) {
    for (let index = 0; index < failureCount; index += 1) {
      device.clock.advanceTime(device.session.accounts.getPinStatus(shop.ownerId).remainingDelayMs);
      await device.session.accounts.verifyPin(shop.ownerId, WRONG_PIN);
    }
  }

  async function lockWithTypedShopName() {
    await renderApp(device);
    await unlockAs(OWNER_NAME, OWNER_PIN);
    await pressButton('Settings');
    await pressButton(/^Name and /);
    await fillField('Shop name', 'Typed name');
    await advanceIdleTime();
  }

  beforeEach(async () => {
    shop = await setUpSharedShop();
    device = shop.device;
    device.setConnected(false);
  });

  test('shows no tab at launch', async () => {
    await renderApp(device);

    expect(await screen.findByText('Who is working?')).toBeOnTheScreen();
    expect(screen.queryByRole('tab')).toBeNull();
  });

  test('switches with two taps and the PIN, and keeps Sell with its cart', async () => {
    await saveActiveCart(device.session, {
      ...createEmptyCart(),
      lines: [createBulkCartLine(shop.cable, 'piece', 3)],
    });
    await renderApp(device);
    await unlockAs(OWNER_NAME, OWNER_PIN);
    await openTab('Sell');

    await openStaffList();
    await unlockAs(CASHIER_NAME, CASHIER_PIN);

    await findActiveStaffButton(CASHIER_NAME);
    expect(await screen.findByText(/৳150/)).toBeOnTheScreen();
  });

  test.each([
    [0, 'Wrong PIN. Tries left: 9'],
    [4, 'Too many wrong PINs. Wait 30 s with the screen on.'],
  ])('after %i wrong PINs, another one shows "%s"', async (failureCount, expectedMessage) => {
    await enterWrongOwnerPins(failureCount);
    await renderApp(device);

    await unlockAs(OWNER_NAME, WRONG_PIN);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('unlocks by email code after ten wrong PINs', async () => {
    await enterWrongOwnerPins(10);
    device.setConnected(true);
    await renderApp(device);
    await pressButton(new RegExp(OWNER_NAME));
    await screen.findByText(/A new PIN needs a code by email/);

    await pressButton('Forgot PIN');
    await signInWithEmail(device, OWNER_EMAIL);
    await setNewPin('4826');

    expect(await findActiveStaffButton(OWNER_NAME)).toBeOnTheScreen();
  });

  test('accepts a changed PIN after Lock', async () => {
    await renderApp(device);
    await unlockAs(CASHIER_NAME, CASHIER_PIN);
    await openStaffList();
    await pressButton('Change PIN');
    await enterPin(CASHIER_PIN);
    await setNewPin('4826');
    await openStaffList();
    await pressButton('Lock');

    await unlockAs(CASHIER_NAME, '4826');

    expect(await findActiveStaffButton(CASHIER_NAME)).toBeOnTheScreen();
  });

  test('does not lock an idle cashier', async () => {
    await renderApp(device);
    await unlockAs(CASHIER_NAME, CASHIER_PIN);
    await findActiveStaffButton(CASHIER_NAME);

    await advanceIdleTime();

    expect(screen.queryByText('Who is working?')).toBeNull();
  });

  test("hides an idle owner's screen", async () => {
    await lockWithTypedShopName();

    expect(screen.queryByLabelText('Shop name')).toBeNull();
  });

  test('keeps the typed text for the same owner', async () => {
    await lockWithTypedShopName();

    await unlockAs(OWNER_NAME, OWNER_PIN);

    expect(await screen.findByLabelText('Shop name')).toHaveDisplayValue('Typed name');
  });

  test("closes the owner's screen when a cashier unlocks", async () => {
    await lockWithTypedShopName();

    await unlockAs(CASHIER_NAME, CASHIER_PIN);

    await findActiveStaffButton(CASHIER_NAME);
    await waitFor(() =>
      expect(screen.queryByLabelText('Shop name', {includeHiddenElements: true})).toBeNull(),
    );
  });
});
