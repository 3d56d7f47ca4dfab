import {screen, waitFor} from '@testing-library/react-native';
import {fillField, pressButton, selectOption} from '../../../__tests__/support/appDriver';
import {setUpShop} from '../../../__tests__/support/fakeShop';
import {openInventoryOffline, saveProduct} from '../../../__tests__/support/inventoryDriver';
import {getListPrice} from '@torit/domain';
import {stockBulkProduct} from '../../../dev/devices';

let device;

beforeEach(async () => {
  ({device} = await setUpShop());
  await stockBulkProduct(device, 20, {priceMinor: 60_00, packSize: 10});
  await openInventoryOffline(device);
});

describe('editing a ৳60 cable in packs of 10', () => {
  beforeEach(async () => {
    await pressButton(/^Type-C cable/);
    await pressButton('Edit');
  });

  test('keeps the pack price derived after a switch to Pack and back', async () => {
    await selectOption('Pack');
    await selectOption('Piece');
    await fillField('Price per piece', '80');

    await saveProduct();

    const [product] = await device.listRows('products');
    expect(getListPrice(product, 'pack')).toBe(800_00);
  });

  test('lists a price change with its time and author', async () => {
    await fillField('Price per pack', '550');
    await saveProduct();

    await selectOption('Details');

    expect(await screen.findByText('৳600 to ৳550 · Pack')).toBeVisible();
    expect(await screen.findByText(/^7 Jan 2027, 12:00 PM · \w+/)).toBeVisible();
  });

  test('saves the low stock threshold', async () => {
    await fillField('Low stock at', '25');

    await saveProduct();

    expect(await device.listRows('products')).toMatchObject([{lowStockThreshold: 25}]);
  });

  test('states the range of a number that is too large', async () => {
    await fillField('Warranty in months', '500');

    await pressButton('Save');

    expect(await screen.findByText('Enter a number from 0 to 120')).toBeVisible();
  });

  test('clears an error that is corrected through another field', async () => {
    await fillField('Name in English', '');
    await fillField('Name in Bengali', '');
    await pressButton('Save');
    await screen.findByText('This is required');

    await fillField('Name in Bengali', 'কেবল');

    await waitFor(() => expect(screen.queryByText('This is required')).toBeNull());
  });
});

describe.each([
  ['a price of 0', 'Sticker', '0', 'The price is 0, so this will be sold for free.'],
  ['a repeated name', 'type-c CABLE', '70', 'You already have a product named Type-C cable.'],
])('a new product with %s', (_description, name, price, expectedMessage) => {
  beforeEach(async () => {
    await pressButton('Add product');
    await fillField('Name in English', name);
    await fillField('Price', price);
    await pressButton('Save');
    await screen.findByText(expectedMessage);
  });

  test('is saved after a confirmation', async () => {
    await pressButton('Save anyway');

    await screen.findByText('Product saved');
    expect(await device.listRows('products')).toHaveLength(2);
  });

  test('is not saved after Cancel', async () => {
    await pressButton('Cancel');

    await screen.findByRole('button', {name: 'Save', busy: false});
    expect(await device.listRows('products')).toHaveLength(1);
  });
});
