import {screen} from '@testing-library/react-native';
import {pressButton} from '../../../__tests__/support/appDriver';
import {setUpShop} from '../../../__tests__/support/fakeShop';
import {
  openSell,
  pressTile,
  scanWithCamera,
  typeSearch,
} from '../../../__tests__/support/sellDriver';
import {stockBulkProduct, stockSerializedProduct} from '../../../dev/devices';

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
