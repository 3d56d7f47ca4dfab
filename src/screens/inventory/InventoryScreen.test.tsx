import {screen, waitFor} from '@testing-library/react-native';
import {fillField, pressButton, runInApp, selectOption} from '../../../__tests__/support/appDriver';
import {setUpShop} from '../../../__tests__/support/fakeShop';
import {
  enterSerial,
  INVENTORY_SEARCH_LABEL,
  openInventoryOffline,
} from '../../../__tests__/support/inventoryDriver';
import {stockBulkProduct, stockSerializedProduct} from '../../../dev/devices';

async function openStockedInventory() {
  const {device} = await setUpShop();
  await stockBulkProduct(device, 10, {brand: 'Baseus', barcode: '4006381333931'});
  await stockSerializedProduct(device, ['490154203237518', 'A-55555', 'B-55555']);
  await openInventoryOffline(device);
  await screen.findByText('Galaxy A55');
  return device;
}

test('shows an empty state in a new shop', async () => {
  const {device} = await setUpShop();

  await openInventoryOffline(device);

  expect(await screen.findByText('No products yet')).toBeVisible();
});

test.each(['cable', 'কেবল', 'baseus', '4006381333931'])('finds a product by "%s"', async text => {
  await openStockedInventory();

  await fillField(INVENTORY_SEARCH_LABEL, text);

  await waitFor(() => expect(screen.queryByText('Galaxy A55')).not.toBeOnTheScreen());
  expect(screen.getByText('Type-C cable')).toBeVisible();
});

test('filters by category', async () => {
  await openStockedInventory();

  await selectOption('Accessories');

  await waitFor(() => expect(screen.queryByText('Galaxy A55')).not.toBeOnTheScreen());
  expect(screen.getByText('Type-C cable')).toBeVisible();
});

test('opens the unit of a scanned serial', async () => {
  const device = await openStockedInventory();
  await pressButton('Scan');

  await runInApp(() => device.camera.scanCode('490154203237518'));

  expect(await screen.findByRole('heading', {name: 'Timeline'})).toBeVisible();
});

test('opens the only unit with a submitted suffix', async () => {
  await openStockedInventory();

  await enterSerial('37518', INVENTORY_SEARCH_LABEL);

  expect(await screen.findByRole('heading', {name: 'Timeline'})).toBeVisible();
});

test('lists the units that share a submitted suffix', async () => {
  await openStockedInventory();

  await enterSerial('55555', INVENTORY_SEARCH_LABEL);

  expect(await screen.findAllByRole('button', {name: /-55555/})).toHaveLength(2);
});

test.each([
  ['Pixel 9', 'Name in English'],
  ['পাওয়ার ব্যাংক', 'Name in Bengali'],
  ['2001000000012', 'Barcode'],
])('starts a new product from the search text %s', async (searchText, label) => {
  await openStockedInventory();
  await fillField(INVENTORY_SEARCH_LABEL, searchText);

  await pressButton('Add product');

  expect(await screen.findByLabelText(label)).toHaveDisplayValue(searchText);
});
