import {screen} from '@testing-library/react-native';
import {fillField, pressButton} from '../../../__tests__/support/appDriver';
import {
  completeSale,
  pressDigitKeys,
  renderCheckout,
  setUpShopWithCart,
} from '../../../__tests__/support/checkoutDriver';
import {setUpShop} from '../../../__tests__/support/fakeShop';
import {
  openSell,
  pressTile,
  scanWithCamera,
  typeSearch,
} from '../../../__tests__/support/sellDriver';
import {stockBulkProduct, stockSerializedProduct} from '../../../dev/devices';
import {buildCustomer} from '../../../dev/fixtures';

test('reaches the receipt in 4 taps after typing "3 cable"', async () => {
  const {device} = await setUpShop();
  await stockBulkProduct(device, 10);
  await openSell(device);
  await typeSearch('3 cable');

  await pressTile('Type-C cable');
  await pressButton('Add · ৳150.00');
  await pressButton('Pay');
  await pressButton('Confirm sale');

  expect(await screen.findByRole('button', {name: 'New sale'})).toBeVisible();
  expect(await device.listRows('saleLines')).toMatchObject([{qty: 3, totalMinor: 150_00}]);
});

test('reaches the receipt in 3 taps for a phone by camera', async () => {
  const {device} = await setUpShop();
  await stockSerializedProduct(device, ['490154203237518', '356938035643809']);
  await openSell(device);

  await scanWithCamera(device, '490154203237518');
  await pressButton('Pay');
  await pressButton('Confirm sale');

  expect(await screen.findByRole('button', {name: 'New sale'})).toBeVisible();
  expect(await device.listRows('saleLines')).toMatchObject([{serial: '490154203237518'}]);
});

test('an agreed total adds 2 taps between Pay and Confirm', async () => {
  const {device} = await setUpShopWithCart({priceMinor: 25_349_00});
  await renderCheckout(device);

  await pressButton('Total due: ৳25,349.00');
  expect(screen.getByLabelText('The customer pays')).toHaveProp('autoFocus', true);
  await fillField('The customer pays', '24500');
  await pressButton('Set total');
  await completeSale();

  expect(await device.listRows('sales')).toMatchObject([{discountMinor: 849_00}]);
});

test('a due for a known customer adds 2 taps between Pay and Confirm', async () => {
  const {device} = await setUpShopWithCart({priceMinor: 24_500_00});
  await device.commitOperation('customer.create', buildCustomer());
  await renderCheckout(device);
  await pressDigitKeys('20000');

  await pressButton('Keep as due');
  await pressButton(/^Rafi Traders/);
  await completeSale();

  expect(await device.listRows('instalments')).toMatchObject([
    {amountMinor: 4_500_00, dueDate: null},
  ]);
});
