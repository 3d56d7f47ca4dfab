import {screen} from '@testing-library/react-native';
import {pressButton, selectOption} from '../../../__tests__/support/appDriver';
import {
  completeSale,
  pressDigitKeys,
  renderCheckout,
  setUpShopWithCart,
} from '../../../__tests__/support/checkoutDriver';
import {buildCustomer} from '../../../dev/fixtures';

test('Keep as due states the amount that is not paid', async () => {
  const {device} = await setUpShopWithCart({priceMinor: 24_500_00, customer: buildCustomer()});
  await renderCheckout(device);

  await pressDigitKeys('20000');
  await pressButton('Keep as due');

  expect(screen.getByLabelText('Kept as due: ৳4,500.00')).toBeOnTheScreen();
});

test('the whole total is kept as due until a chosen date', async () => {
  const {device} = await setUpShopWithCart({customer: buildCustomer()});
  await renderCheckout(device);

  await selectOption('Due');
  await selectOption('7 days');
  await pressButton('Increase Days from today');
  await completeSale();

  expect(await device.listRows('instalments')).toMatchObject([
    {amountMinor: 850_00, dueDate: '2027-01-15'},
  ]);
});

test('a due cannot be confirmed for a customer without a phone', async () => {
  const {device} = await setUpShopWithCart({customer: buildCustomer({phone: null})});
  await renderCheckout(device);

  await selectOption('Due');
  await pressButton('Close');

  expect(screen.getByText('A due needs a customer with a phone')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Confirm sale'})).toBeDisabled();
});
