import {screen} from '@testing-library/react-native';
import {fillField, pressButton} from '../../../__tests__/support/appDriver';
import {setUpShop} from '../../../__tests__/support/fakeShop';
import {
  loadCartLines,
  openSell,
  scanWithCamera,
  submitSearch,
  typeSearch,
} from '../../../__tests__/support/sellDriver';
import {addDevice, stockSerializedProduct, type SignedInDevice} from '../../../dev/devices';

const IMEI = '490154203237518';
const INVALID_IMEI = '490154203237519';

let device: SignedInDevice;

beforeEach(async () => {
  ({device} = await setUpShop());
  await stockSerializedProduct(device, [], {costMinor: 39_000_00});
});

test.each([
  ['typed', () => submitSearch(IMEI)],
  ['scanned', () => scanWithCamera(device, IMEI)],
])('receives a %s IMEI at the product cost and adds it to the cart', async (_source, enterImei) => {
  await openSell(device);
  await enterImei();

  await pressButton('Receive and sell');
  await pressButton('Galaxy A55 8/256 GB');
  await screen.findByRole('button', {name: 'Pay'});

  expect(await loadCartLines(device)).toMatchObject([{serial: IMEI}]);
  expect(await device.listRows('stockUnits')).toMatchObject([{serial: IMEI, costMinor: 39_000_00}]);
});

test('asks before receiving an IMEI with a wrong check digit', async () => {
  await openSell(device);
  await submitSearch(INVALID_IMEI);

  await pressButton('Receive and sell');
  await pressButton('Galaxy A55 8/256 GB');

  expect(await screen.findByText(/^A digit may be wrong/)).toBeVisible();
  expect(await device.listRows('stockUnits')).toEqual([]);
});

test('returns to the picker from the product form', async () => {
  await openSell(device);
  await submitSearch(IMEI);
  await pressButton('Receive and sell');
  await fillField('Name, brand or model', 'Pixel 9');
  await pressButton('Add it as a new model');

  await pressButton('Back');

  expect(await screen.findByText(`${IMEI} goes into stock and the cart`)).toBeVisible();
});

test('is not offered to a cashier who may not receive stock', async () => {
  await openSell(await addDevice(device, {roles: ['cashier']}));

  await submitSearch(IMEI);

  expect(await screen.findByText(`${IMEI} was never received`)).toBeVisible();
  expect(screen.queryByRole('button', {name: 'Receive and sell'})).toBeNull();
});

test('Add product does not copy an unknown IMEI into the form', async () => {
  await openSell(device);
  await typeSearch(IMEI);

  await pressButton('Add product');
  await screen.findByLabelText('Barcode');

  expect(screen.queryByDisplayValue(IMEI)).toBeNull();
});
