import {screen} from '@testing-library/react-native';
import {fillField, pressButton} from '../../../__tests__/support/appDriver';
import {setUpShop} from '../../../__tests__/support/fakeShop';
import {openSell, pressTile, scanWithCamera} from '../../../__tests__/support/sellDriver';
import {stockBulkProduct} from '../../../dev/devices';
import {createBulkCartLine} from '../../cart/cartLines';

test('receives stock from an out-of-stock tile and keeps the cart', async () => {
  const {device} = await setUpShop();
  const cable = await stockBulkProduct(device, 10);
  await stockBulkProduct(device, 0, {nameEn: 'Mouse'});
  await openSell(device, [createBulkCartLine(cable, 'piece', 2)]);
  await pressTile('Mouse');

  await pressButton('Receive stock');
  await fillField('Quantity', '5');
  await pressButton(/^Save/);

  expect(await screen.findByRole('button', {name: 'Mouse, ৳50, 5 pcs'})).toBeVisible();
  expect(screen.getByRole('button', {name: 'Cart, 2 items, ৳100.00'})).toBeVisible();
});

test('opens the product form with an unknown barcode', async () => {
  const {device} = await setUpShop();
  await stockBulkProduct(device, 10);
  await openSell(device);
  await scanWithCamera(device, '2001000000012');

  await pressButton('Add product');

  expect(await screen.findByLabelText('Barcode')).toHaveDisplayValue('2001000000012');
});
