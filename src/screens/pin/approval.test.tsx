import {fireEvent, screen} from '@testing-library/react-native';
import {fillField, pressButton, renderApp, runInApp} from '../../../__tests__/support/appDriver';
import {enterPin, unlockAs} from '../../../__tests__/support/pinDriver';
import {CASHIER_PIN, OWNER_PIN, setUpSharedShop} from '../../../__tests__/support/sharedShop';
import {openSaleOffline} from '../../../__tests__/support/syncScreens';

let shop;
let device;

async function openSaleAsCashier() {
  await renderApp(device);
  await unlockAs('Karim Hossain', CASHIER_PIN);
  await pressButton('History');
  await pressButton(/BR1-2026-27/);
}

async function submitVoid() {
  await pressButton('Void');
  await fillField('Reason', 'Wrong item');
  await pressButton('Void sale');
}

beforeEach(async () => {
  shop = await setUpSharedShop();
  device = shop.device;
  device.setConnected(false);
  await shop.sellCable();
});

test("a cashier's void takes the owner's PIN, and the sale names both", async () => {
  await openSaleAsCashier();
  await submitVoid();

  await enterPin(OWNER_PIN);

  expect(await screen.findByText('By Karim Hossain, approved by Nadia Rahman')).toBeOnTheScreen();
});

test("a cashier's return takes the owner's PIN", async () => {
  await openSaleAsCashier();
  await pressButton('Return');
  await fillField('Reason', 'Wrong item');
  await pressButton('Confirm return');

  await enterPin(OWNER_PIN);

  await screen.findByRole('heading', {name: 'Credit note'});
  expect(await device.listRows('approvals')).toMatchObject([{operationType: 'sale.return'}]);
});

test('closing the prompt keeps the typed reason', async () => {
  await openSaleAsCashier();
  await submitVoid();
  await screen.findByText('Owner’s approval');

  await runInApp(() => fireEvent.press(screen.getAllByRole('button', {name: 'Close'}).at(-1)));

  await screen.findByText(/An owner must approve this/);
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Wrong item');
});

test('says what to do if no owner is signed in on the device', async () => {
  await device.session.accounts.removeAccount(shop.ownerId);
  await openSaleOffline(device);

  await submitVoid();

  expect(await screen.findByText(/No owner is signed in on this phone/)).toBeOnTheScreen();
});
