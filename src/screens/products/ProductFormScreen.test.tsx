import {screen} from '@testing-library/react-native';
import type {Product} from '@torit/domain';
import {
  fillField,
  pressButton,
  pressElement,
  runInApp,
  selectOption,
} from '../../../__tests__/support/appDriver';
import {setUpShop} from '../../../__tests__/support/fakeShop';
import {
  enterSerial,
  openInventoryOffline,
  openInventoryOnSecondDevice,
  saveDelivery,
  saveProduct,
} from '../../../__tests__/support/inventoryDriver';
import {openSell, typeSearch} from '../../../__tests__/support/sellDriver';
import {addDevice, stockBulkProduct} from '../../../dev/devices';
import {createBulkCartLine} from '../../cart/cartLines';
import {outbox} from '../../database/schema';

async function openNewProductForm() {
  const {device} = await setUpShop();
  await openInventoryOffline(device);
  await pressButton('Add product');
  return device;
}

async function fillRequiredFields() {
  await fillField('Name in English', 'Pixel 9');
  await fillField('Price', '85,000');
}

async function fillNewProductFromSell() {
  const {device} = await setUpShop();
  await openSell(device, [createBulkCartLine(await stockBulkProduct(device, 10), 'piece', 2)]);
  await typeSearch('Pixel 9');
  await pressButton('Add product');
  await fillField('Price', '85,000');
}

async function openEditForm(overrides: Partial<Product> = {}) {
  const {device} = await setUpShop();
  const product = await stockBulkProduct(device, 0, overrides);
  const otherDevice = await addDevice(device);
  await openInventoryOffline(device);
  await pressButton('Type-C cable');
  await pressButton('Edit');
  await screen.findByLabelText('Name in English');
  return {device, otherDevice, product};
}

describe('adding a product', () => {
  test('in a new category adds that category to the filters', async () => {
    await openNewProductForm();
    await fillRequiredFields();
    await selectOption('+ New category');
    await fillField('Category name', 'Fridges');

    await saveProduct();

    expect(await screen.findByRole('radio', {name: 'Fridges'})).toBeOnTheScreen();
  });

  test('offline shows it on a second device with its photo', async () => {
    const device = await openNewProductForm();
    await fillRequiredFields();
    await selectOption('7.5%');
    await fillField('Warranty in months', '২৪');
    await pressButton('Add photo: Photos');
    await pressButton('Take photo');
    await pressButton('Done');
    await saveProduct();

    await openInventoryOnSecondDevice(device);
    await pressButton('Pixel 9');
    await selectOption('Details');

    expect(screen.getByLabelText('Price: ৳85,000.00')).toBeVisible();
    expect(screen.getByLabelText('VAT rate: 7.5%')).toBeVisible();
    expect(screen.getByLabelText('Warranty: 24 months')).toBeVisible();
    expect(await screen.findByRole('button', {name: 'Photo 1'})).toBeVisible();
  });

  test('reports a missing name and a missing price together', async () => {
    await openNewProductForm();

    await pressButton('Save');

    expect(await screen.findAllByText('This is required')).toHaveLength(2);
  });

  test('clears the name error when the Bengali name is typed', async () => {
    await openNewProductForm();
    await fillField('Price', '50');
    await pressButton('Save');
    await screen.findByText('This is required');

    await fillField('Name in Bengali', 'চার্জার');

    expect(screen.queryByText('This is required')).not.toBeOnTheScreen();
  });

  test('saves a VAT rate that is not a preset', async () => {
    const device = await openNewProductForm();
    await fillRequiredFields();
    await selectOption('Other rate');
    await fillField('VAT rate (%)', '2.4');

    await saveProduct();

    expect(await device.listRows('products')).toMatchObject([{vatRatePct: 2.4}]);
  });

  test.each([
    ['Laptops', '12'],
    ['Accessories', ''],
  ])('in %s starts the warranty months at %j', async (category, expectedText) => {
    await openNewProductForm();

    await selectOption(category);

    expect(screen.getByLabelText('Warranty in months')).toHaveDisplayValue(expectedText);
  });

  test('keeps a typed warranty when the category changes', async () => {
    await openNewProductForm();
    await fillField('Warranty in months', '6');

    await selectOption('Accessories');

    expect(screen.getByLabelText('Warranty in months')).toHaveDisplayValue('6');
  });

  test('saves packs with a separate piece price', async () => {
    const device = await openNewProductForm();
    await fillField('Name in English', 'AA battery');
    await selectOption('Accessories');
    await pressElement('switch', 'Comes in packs');
    await fillField('Pieces per pack', '4');
    await selectOption('Pack');
    await fillField('Price per pack', '120');
    await fillField('Price per piece', '35');

    await saveProduct();

    expect(await device.listRows('products')).toMatchObject([
      {
        serialized: false,
        sellUnit: 'pack',
        packSize: 4,
        priceMinor: 120_00,
        alternateUnitPriceMinor: 35_00,
      },
    ]);
  });

  test('ignores the pack fields of a product that becomes serialized', async () => {
    const device = await openNewProductForm();
    await fillRequiredFields();
    await selectOption('By count');
    await pressElement('switch', 'Comes in packs');
    await fillField('Pieces per pack', 'x');
    await selectOption('By serial or IMEI');

    await saveProduct();

    expect(await device.listRows('products')).toMatchObject([{serialized: true, packSize: 1}]);
  });

  test.each(['036000291452', '0036000291452'])('refuses the taken barcode %s', async barcode => {
    const {device} = await setUpShop();
    await stockBulkProduct(device, 0, {barcode: '036000291452'});
    await openInventoryOffline(device);
    await pressButton('Add product');
    await fillRequiredFields();
    await pressButton('Scan barcode');
    await runInApp(() => device.camera.scanCode(barcode));

    await pressButton('Save');

    expect(await screen.findByText('Type-C cable already has this barcode')).toBeVisible();
    expect(await device.listRows('products')).toHaveLength(1);
  });

  test.each([[['Add product']], [['Receive stock', 'Add product']]])(
    'through %j continues to receiving and ends on the list',
    async buttonNames => {
      const {device} = await setUpShop();
      await openInventoryOffline(device);
      for (const buttonName of buttonNames) {
        await pressButton(buttonName);
      }
      await fillRequiredFields();

      await pressButton('Save and receive');
      await enterSerial('A1');
      await saveDelivery();

      expect(await screen.findByText('1 in stock')).toBeVisible();
      expect(screen.getByRole('heading', {name: 'Inventory'})).toBeVisible();
    },
  );

  test('from Sell, with its stock, returns to Sell with the cart', async () => {
    await fillNewProductFromSell();

    await pressButton('Save and receive');
    await enterSerial('A1');
    await saveDelivery();

    expect(await screen.findByRole('button', {name: /^Pixel 9, .*1 pc$/})).toBeVisible();
    expect(screen.getByRole('button', {name: 'Cart, 2 items, ৳100.00'})).toBeVisible();
  });

  test('from Sell, without stock, returns to Sell with the cart', async () => {
    await fillNewProductFromSell();

    await saveProduct();

    expect(await screen.findByRole('button', {name: 'Cart, 2 items, ৳100.00'})).toBeVisible();
  });

  test('asks before leaving a half-filled form', async () => {
    await openNewProductForm();
    await fillField('Name in English', 'Pixel 9');

    await pressButton('Back');

    expect(await screen.findByText('Discard what you entered?')).toBeVisible();
  });
});

describe('editing a product', () => {
  test('offline shows the changes on a second device', async () => {
    const {device} = await openEditForm();
    await fillField('Name in English', 'Braided cable');
    await fillField('Price', '60');
    await saveProduct();

    await openInventoryOnSecondDevice(device);
    await pressButton('Braided cable');
    await selectOption('Details');

    expect(screen.getByLabelText('Price: ৳60.00')).toBeVisible();
  });

  test('saves when an archived product shares its unchanged barcode', async () => {
    const {device} = await openEditForm({barcode: 'CABLE-1'});
    await runInApp(() => stockBulkProduct(device, 0, {barcode: 'CABLE-1', isArchived: true}));
    await fillField('Price', '60');

    await saveProduct();

    expect(await screen.findByText('৳60.00')).toBeVisible();
  });

  test('keeps a field that another device changes while the form is open', async () => {
    const {device, otherDevice, product} = await openEditForm();
    await otherDevice.commitOperation('product.update', {
      id: product.id,
      changes: {brand: 'Baseus'},
    });
    await otherDevice.syncNow();
    await runInApp(() => device.setConnected(true));
    await screen.findAllByText('Baseus', {includeHiddenElements: true});

    await fillField('Price', '60');
    await saveProduct();

    expect(await device.listRows('products')).toMatchObject([{brand: 'Baseus', priceMinor: 60_00}]);
  });

  test('queues nothing when no field changes', async () => {
    const {device} = await openEditForm({
      sellUnit: 'pack',
      packSize: 5,
      alternateUnitPriceMinor: 12_50,
      vatRatePct: 2.4,
    });

    await pressButton('Save');
    await screen.findByRole('button', {name: 'Adjust count'});

    expect(await device.session.database.orm.$count(outbox)).toBe(0);
  });

  test('keeps each price with its unit when the usual unit changes', async () => {
    const {device} = await openEditForm({packSize: 5, alternateUnitPriceMinor: 225_00});

    await selectOption('Pack');
    await saveProduct();

    expect(await device.listRows('products')).toMatchObject([
      {sellUnit: 'pack', priceMinor: 225_00, alternateUnitPriceMinor: 50_00, costMinor: 150_00},
    ]);
  });

  test('takes the piece price when packs are turned off', async () => {
    const {device} = await openEditForm({sellUnit: 'pack', packSize: 5});

    await pressElement('switch', 'Comes in packs');
    await saveProduct();

    expect(await device.listRows('products')).toMatchObject([
      {sellUnit: 'piece', packSize: 1, priceMinor: 10_00, costMinor: 6_00},
    ]);
  });
});
