import {screen} from '@testing-library/react-native';
import {
  fillField,
  pressButton,
  renderApp,
  restartApp,
  runInApp,
  selectOption,
} from '../../../__tests__/support/appDriver';
import {
  pressDigitKeys,
  renderCheckout,
  setUpShopWithCart,
} from '../../../__tests__/support/checkoutDriver';
import {setUpShop} from '../../../__tests__/support/fakeShop';
import {findPreviewText} from '../../../__tests__/support/receiptDriver';
import {setUpShopWithSoldUnit} from '../../../__tests__/support/serviceDriver';

const RESET_TIME = '2010-01-01T06:00:00+06:00';

/** Takes ৳1,000 for ৳850 on a phone whose clock was reset, and presses Confirm sale. */
async function confirmWithResetClock({isConnected}: {isConnected: boolean}) {
  const {device} = await setUpShopWithCart();
  device.setConnected(isConnected);
  device.clock.setTime(RESET_TIME);
  await renderCheckout(device);
  await pressDigitKeys('1000');
  await pressButton('Confirm sale');
  return device;
}

async function submitMorningTime(day: string) {
  await fillField('Day', day);
  await fillField('Hour (1–12)', '10');
  await fillField('Minute', '30');
  await selectOption('AM');
  await pressButton('Use this time');
}

test('online, the sheet shows both times', async () => {
  await confirmWithResetClock({isConnected: true});

  expect(await screen.findByLabelText('Correct time: 7 Jan 2027, 12:00 PM')).toBeVisible();
  expect(screen.getByLabelText('Phone’s time: 1 Jan 2010, 6:00 AM')).toBeVisible();
});

test('the sale continues after the answer, with its typed cash', async () => {
  await confirmWithResetClock({isConnected: true});

  await pressButton('Use the correct time');

  expect(await findPreviewText(/BR1-\d{4}-\d{2}-\d{6}/)).toContain('BR1-2026-27-000001');
  expect(screen.getByText('Give ৳150.00 change')).toBeVisible();
});

test('closing the sheet keeps the typed cash and says that nothing was saved', async () => {
  await confirmWithResetClock({isConnected: true});

  await pressButton('Close');

  expect(await screen.findByText(/^Nothing was saved/)).toBeVisible();
  expect(screen.getByLabelText('Cash received: ৳1,000')).toBeVisible();
});

test('offline, the sale gets the typed date and time', async () => {
  const device = await confirmWithResetClock({isConnected: false});

  await submitMorningTime('8');

  await findPreviewText(/BR1-2026-27-P1-1/);
  expect(await device.listRows('sales')).toMatchObject([{createdAt: '2027-01-08T04:30:00.000Z'}]);
});

test('offline, a time before the last server time is refused', async () => {
  await confirmWithResetClock({isConnected: false});

  await submitMorningTime('7');

  expect(
    await screen.findByText('It cannot be earlier than the last sync, 7 Jan 2027, 12:00 PM'),
  ).toBeVisible();
});

test('Home’s date follows the answer, also after an offline restart', async () => {
  const {device} = await setUpShop();
  device.clock.setTime(RESET_TIME);
  await renderApp(device);

  await pressButton('Set time');
  await pressButton('Use the correct time');
  await screen.findByText('Mirpur · Thu, 7 Jan 2027');
  await runInApp(() => device.setConnected(false));
  await restartApp(device);

  expect(await screen.findByText('Mirpur · Thu, 7 Jan 2027')).toBeVisible();
});

test('setting the clock back does not void last month’s sale', async () => {
  const {device, serverClock} = await setUpShopWithSoldUnit();
  serverClock.setTime('2027-02-10T12:00:00+06:00');
  await renderApp(device);
  await pressButton(/BR1-2026-27-000001/);
  await pressButton('Void');
  await fillField('Reason', 'Wrong model');
  await pressButton('Void sale');

  await pressButton('Use the correct time');

  expect(await screen.findByText(/^A sale can be voided only on its own day/)).toBeVisible();
  expect(await device.listRows('sales')).toMatchObject([{voided: false}]);
});
