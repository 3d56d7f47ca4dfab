import {screen} from '@testing-library/react-native';
import {
  fillField,
  openTab,
  pressButton,
  restartApp,
  runInApp,
  selectOption,
} from '../../../__tests__/support/appDriver';
import {setUpShop} from '../../../__tests__/support/fakeShop';
import {
  openInventoryOffline,
  openInventoryOnSecondDevice,
  openInventoryTab,
  saveProduct,
} from '../../../__tests__/support/inventoryDriver';
import {stockSerializedProduct, type SignedInDevice} from '../../../dev/devices';
import {refreshCatalog} from '../../services/catalog.service';

async function openCachedCatalog(device: SignedInDevice) {
  await refreshCatalog(device.session);
  await openInventoryOffline(device);
  await pressButton('From catalog');
}

test('a variant adopted offline appears on a second device with its spec sheet', async () => {
  const {device} = await setUpShop();
  await openCachedCatalog(device);
  await fillField('Brand or model', 'a55 samsung');
  await pressButton('8/256 GB');
  await fillField('Price', '43500');
  await selectOption('5%');
  await saveProduct();

  await openInventoryOnSecondDevice(device);
  await pressButton('Samsung Galaxy A55');
  await selectOption('Details');

  expect(screen.getByLabelText('Variant: 8/256 GB')).toBeVisible();
  expect(screen.getByLabelText('VAT rate: 5%')).toBeVisible();
  expect(screen.getByLabelText('Chipset: Exynos 1480')).toBeVisible();
});

test('a catalog item can be tracked by count', async () => {
  const {device} = await setUpShop();
  await openCachedCatalog(device);
  await fillField('Brand or model', 'a55 samsung');
  await pressButton('8/256 GB');
  await fillField('Price', '43500');

  await selectOption('By count');
  await saveProduct();

  expect(await device.listRows('products')).toMatchObject([{serialized: false}]);
});

test('a phone starts with a warranty of 12 months', async () => {
  const {device} = await setUpShop();
  await openCachedCatalog(device);
  await fillField('Brand or model', 'a55 samsung');

  await pressButton('8/256 GB');

  expect(await screen.findByLabelText('Warranty in months')).toHaveDisplayValue('12');
});

test('a variant that the shop has opens its product', async () => {
  const {device} = await setUpShop();
  await stockSerializedProduct(device, ['A1'], {catalogItemId: 'samsung-galaxy-a55-8-256'});
  await openCachedCatalog(device);
  await fillField('Brand or model', 'a55');

  await pressButton('In your shop');

  expect(await screen.findByLabelText('Mirpur: 1 in stock')).toBeVisible();
});

test('filters by brand', async () => {
  const {device} = await setUpShop();
  await openCachedCatalog(device);

  await selectOption('Symphony');

  expect(await screen.findByRole('heading', {name: 'Symphony Z70'})).toBeVisible();
  expect(screen.queryByRole('heading', {name: /^Samsung/})).toBeNull();
});

test('needs a connection until the first download', async () => {
  const {device} = await setUpShop();
  await openInventoryOffline(device);
  await pressButton('From catalog');
  expect(await screen.findByText('Needs connection')).toBeVisible();

  await runInApp(() => device.setConnected(true));

  expect(await screen.findByRole('radio', {name: 'Samsung'})).toBeVisible();
});

test('works offline after the first read and a restart', async () => {
  const {device} = await setUpShop();
  await openInventoryTab(device);
  await pressButton('From catalog');
  await screen.findByRole('radio', {name: 'Samsung'});
  await runInApp(() => device.setConnected(false));

  await restartApp(device);
  await openTab('Inventory');
  await pressButton('From catalog');

  expect(await screen.findByRole('radio', {name: 'Samsung'})).toBeVisible();
});

test('shows the cache when the refresh fails', async () => {
  const {device, server} = await setUpShop();
  await refreshCatalog(device.session);
  server.setMode('offline');
  await openInventoryTab(device);

  await pressButton('From catalog');

  expect(await screen.findByRole('radio', {name: 'Samsung'})).toBeVisible();
});

test('retries a failed first download', async () => {
  const {device, server} = await setUpShop();
  server.setMode('offline');
  await openInventoryTab(device);
  await pressButton('From catalog');
  await screen.findByText('Needs connection');
  server.setMode('normal');

  await pressButton('Retry');

  expect(await screen.findByRole('radio', {name: 'Samsung'})).toBeVisible();
});
