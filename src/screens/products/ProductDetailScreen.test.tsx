import {screen} from '@testing-library/react-native';
import {fillField, pressButton, selectOption} from '../../../__tests__/support/appDriver';
import {setUpShop} from '../../../__tests__/support/fakeShop';
import {
  openInventoryOffline,
  openInventoryOnSecondDevice,
} from '../../../__tests__/support/inventoryDriver';
import {
  IN_STOCK_IMEI,
  setUpShopWithSoldUnit,
  SOLD_IMEI,
} from '../../../__tests__/support/serviceDriver';
import {stockBulkProduct, stockSerializedProduct} from '../../../dev/devices';

async function openBulkProduct() {
  const {device} = await setUpShop();
  await stockBulkProduct(device, 10);
  await openInventoryOffline(device);
  await pressButton('Type-C cable');
  return device;
}

async function submitCount(countText: string) {
  await pressButton('Adjust count');
  await fillField('Pieces counted', countText);
  await fillField('Reason', 'Monthly count');
  await pressButton('Save');
}

test('a count adjusted offline appears on a second device as a difference', async () => {
  const device = await openBulkProduct();
  await submitCount('7');
  await screen.findByText('Saved');

  await openInventoryOnSecondDevice(device);
  await pressButton('Type-C cable');

  expect(await screen.findByLabelText('Mirpur: 7 pcs')).toBeVisible();
  expect(await screen.findByText('Monthly count')).toBeVisible();
  expect(screen.getByText('-3')).toBeVisible();
});

test('a count equal to the stock is recorded with no difference', async () => {
  const device = await openBulkProduct();

  await submitCount('10');

  expect(await screen.findByText('The count already matches')).toBeVisible();
  expect(await device.listRows('stockMovements')).toMatchObject([
    {movementType: 'received'},
    {countedPieceCount: 10, pieceDelta: 0},
  ]);
});

test('a product archived offline is listed as archived on a second device', async () => {
  const device = await openBulkProduct();
  await selectOption('Details');
  await pressButton('Archive product');
  await pressButton('Archive');
  await screen.findByText('Product saved');

  await openInventoryOnSecondDevice(device);
  await screen.findByText('No products yet');
  await selectOption('Archived');

  expect(await screen.findByText('Type-C cable')).toBeVisible();
});

test('a product restored offline is listed on a second device', async () => {
  const {device} = await setUpShop();
  await stockBulkProduct(device, 0, {isArchived: true});
  await openInventoryOffline(device);
  await selectOption('Archived');
  await pressButton('Type-C cable');
  await pressButton('Restore product');
  await screen.findByText('Product saved');

  await openInventoryOnSecondDevice(device);

  expect(await screen.findByText('Type-C cable')).toBeVisible();
});

test('lists units by status', async () => {
  const {device} = await setUpShopWithSoldUnit();
  await openInventoryOffline(device);
  await pressButton('Galaxy A55');

  await selectOption('Sold (1)');

  expect(await screen.findByRole('button', {name: SOLD_IMEI})).toBeVisible();
  expect(screen.queryByText(IN_STOCK_IMEI)).toBeNull();
});

test('opens another variant of the model', async () => {
  const {device} = await setUpShop();
  await stockSerializedProduct(device, []);
  await stockSerializedProduct(device, [], {variant: '8/128 GB'});
  await openInventoryOffline(device);
  await pressButton('Samsung · 8/256 GB');
  await selectOption('Details');

  await pressButton('8/128 GB');

  expect(await screen.findByText('Samsung · 8/128 GB')).toBeVisible();
});
