import {screen} from '@testing-library/react-native';
import {
  fillField,
  pressButton,
  renderApp,
  selectOption,
} from '../../../__tests__/support/appDriver';
import {setUpShop} from '../../../__tests__/support/fakeShop';
import {sellWithDue} from '../../../dev/devices';
import {buildCustomer} from '../../../dev/fixtures';

/** Opens a customer who owes 3,000.00 of one sale and then 1,500.00 of another. */
async function openCustomer(fields = {}) {
  const {device} = await setUpShop();
  const customer = buildCustomer(fields);
  await device.commitOperation('customer.create', customer);
  await sellWithDue(device, customer, 3_000_00, {totalMinor: 9_000_00});
  device.clock.advanceTime(1_000);
  await sellWithDue(device, customer, 1_500_00);
  device.platform.dialPhone = jest.fn().mockResolvedValue(true);
  device.platform.composeSms = jest.fn().mockResolvedValue(true);
  device.setConnected(false);
  await renderApp(device);
  await pressButton('Dues and EMI');
  await pressButton(/৳3,000.00/);
  await pressButton(/Rafi Traders/);
  await screen.findByLabelText('Balance: ৳4,500.00');
  return device;
}

test('lists the purchases', async () => {
  await openCustomer();

  expect(await screen.findByRole('button', {name: '৳9,000'})).toBeOnTheScreen();
});

test('collects across the sales and lists one collection', async () => {
  await openCustomer();

  await pressButton('Record payment');
  await fillField('Amount', '4000');
  await pressButton('Confirm ৳4,000.00');
  await screen.findByLabelText('Balance: ৳500.00');
  await selectOption('Collections');

  expect(await screen.findByText('৳4,000.00')).toBeOnTheScreen();
});

test('calls the customer', async () => {
  const device = await openCustomer();

  await pressButton('Call');

  expect(device.platform.dialPhone).toHaveBeenCalledWith('01712345678');
});

test('says so when the device cannot call', async () => {
  const device = await openCustomer();
  device.platform.dialPhone.mockResolvedValue(false);

  await pressButton('Call');

  expect(await screen.findByText('This phone has no app for that.')).toBeOnTheScreen();
});

test('drafts a reminder with the balance', async () => {
  const device = await openCustomer();

  await pressButton('Remind by SMS');

  expect(device.platform.composeSms).toHaveBeenCalledWith(
    '01712345678',
    expect.stringContaining('your balance at Nodi Gadgets is Tk 4,500.00'),
  );
});

test('offers no reminder for a landline', async () => {
  await openCustomer({phone: '029661234'});

  expect(screen.queryByRole('button', {name: 'Remind by SMS'})).toBeNull();
});
