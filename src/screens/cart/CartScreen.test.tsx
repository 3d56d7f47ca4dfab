import {screen} from '@testing-library/react-native';
import {
  fillField,
  pressButton,
  pressElement,
  restartApp,
  runInApp,
  selectOption,
} from '../../../__tests__/support/appDriver';
import {buildPartialPayment} from '../../../__tests__/support/carts';
import {
  completeSale,
  openCart,
  renderCart,
  setUpShopWithCart,
} from '../../../__tests__/support/checkoutDriver';
import {loadCartLines, pressTile} from '../../../__tests__/support/sellDriver';
import {addDevice, sellLines} from '../../../dev/devices';
import {buildBulkLine} from '../../../dev/fixtures';

async function renderCableCart(overrides = {}) {
  const shop = await setUpShopWithCart({priceMinor: 50_00, qty: 3, ...overrides});
  await renderCart(shop.device);
  return shop;
}

describe('Cart lines', () => {
  test('shows the VAT included in the total', async () => {
    await renderCableCart();

    expect(screen.getByLabelText('VAT included: ৳19.57')).toBeOnTheScreen();
  });

  test('caps a quantity at the stock, with a notice', async () => {
    await renderCableCart();

    await fillField('Type-C cable quantity', '25');

    expect(screen.getByLabelText('Type-C cable quantity')).toHaveDisplayValue('10');
    expect(screen.getByText('Only 10 pcs available')).toBeOnTheScreen();
  });

  test('keeps the list price of a line whose price is edited', async () => {
    const {device} = await renderCableCart();

    await pressButton(/^Type-C cable/);
    await fillField('Price each', '45');
    await pressButton('Update · ৳135.00');
    await pressButton('Checkout');
    await completeSale();

    expect(await device.listRows('saleLines')).toMatchObject([
      {unitPriceMinor: 45_00, listPriceMinor: 50_00},
    ]);
  });

  test('restores a removed line and its discount with Undo', async () => {
    await renderCableCart({qty: 1, discount: {type: 'amount', amountMinor: 5_00}});
    await pressButton('Remove Type-C cable');

    await pressButton('Undo');

    expect(screen.getByLabelText('Total: ৳45.00')).toBeOnTheScreen();
  });

  test('makes a line a gift in its sheet', async () => {
    const {device} = await renderCableCart();

    await pressButton(/^Type-C cable/);
    await pressElement('checkbox', 'Free');
    await pressButton('Update · ৳0.00');

    expect(await loadCartLines(device)).toMatchObject([{unitPriceMinor: 0, listPriceMinor: 50_00}]);
  });

  test('removes a line in its sheet', async () => {
    await renderCableCart();

    await pressButton(/^Type-C cable/);
    await pressButton('Remove');

    expect(screen.getByText('The cart is empty')).toBeOnTheScreen();
  });

  test('stays reachable from Sell while it has a payment but no line', async () => {
    await renderCableCart({qty: 1, partialPayments: [buildPartialPayment(100_00)]});
    await pressButton('Remove Type-C cable');

    await pressButton('Add products');

    expect(screen.getByRole('button', {name: 'Cart, 0 items, ৳0.00'})).toBeOnTheScreen();
  });

  test('keeps an edit after a restart', async () => {
    const {device} = await renderCableCart();

    await pressButton('Increase Type-C cable quantity');
    await restartApp(device);
    await openCart();

    expect(screen.getByLabelText('Total: ৳200.00')).toBeOnTheScreen();
  });

  test('marks a line whose stock a pull has reduced', async () => {
    const {device, product} = await setUpShopWithCart({qty: 3});
    const otherDevice = await addDevice(device);
    await renderCart(device);

    await runInApp(async () => {
      await sellLines(otherDevice, [buildBulkLine(product, {qty: 8})]);
      await otherDevice.syncNow();
      device.setForeground(true);
    });

    expect(
      await screen.findByText('Only 2 pcs left in stock. Lower the quantity.'),
    ).toBeOnTheScreen();
  });

  test('names the money already taken before the cart is discarded', async () => {
    await renderCableCart({partialPayments: [buildPartialPayment(100_00)]});

    await pressButton('Discard cart');

    expect(screen.getByText(/^৳100.00 has already been paid/)).toBeOnTheScreen();
  });
});

describe('Cart discount', () => {
  test.each([
    ['Amount', 'Discount in taka', '১০', 'Total: ৳140.00'],
    ['Percent', 'Discount in percent', '10', 'Total: ৳135.00'],
  ])('applies a discount of type %s', async (type, label, text, expectedLabel) => {
    await renderCableCart();

    await pressButton('Add discount');
    await selectOption(type);
    await fillField(label, text);
    await pressButton('Apply discount');

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test('follows from an agreed total', async () => {
    await renderCableCart();

    await pressButton('Total: ৳150.00');
    await fillField('The customer pays', '১৪০');
    await pressButton('Set total');

    expect(screen.getByRole('button', {name: '৳10 off'})).toBeOnTheScreen();
  });

  test('says that the items changed after a total was agreed', async () => {
    await renderCableCart({discount: {type: 'total', totalMinor: 140_00, subtotalMinor: 150_00}});

    await pressButton('Increase Type-C cable quantity');

    expect(screen.getByText('Items changed after ৳140 was agreed')).toBeOnTheScreen();
  });

  test.each([
    ['Checkout', 'Total due: ৳140.00, after ৳10 off'],
    ['Back', 'Cart, 3 items, ৳140.00, ৳10 off'],
  ])('stays in view after %s', async (buttonName, expectedName) => {
    await renderCableCart({discount: {type: 'amount', amountMinor: 10_00}});

    await pressButton(buttonName);

    expect(screen.getByRole('button', {name: expectedName})).toBeOnTheScreen();
  });

  test('ends with the last line', async () => {
    await renderCableCart({
      qty: 1,
      priceMinor: 2_350_00,
      discount: {type: 'amount', amountMinor: 1_500_00},
    });
    await pressButton('Remove Type-C cable');

    await pressButton('Add products');
    await pressTile('Type-C cable');
    await pressButton(/^Add · /);

    expect(screen.getByRole('button', {name: 'Cart, 1 item, ৳2,350.00'})).toBeOnTheScreen();
  });

  test('refuses a discount above the subtotal', async () => {
    await renderCableCart();

    await pressButton('Add discount');
    await fillField('Discount in taka', '150.01');

    expect(screen.getByRole('alert')).toHaveTextContent('The discount can be at most ৳150.00');
    expect(screen.getByRole('button', {name: 'Apply discount'})).toBeDisabled();
  });

  test('removes the discount', async () => {
    await renderCableCart({discount: {type: 'percent', ratePct: 10}});

    await pressButton('10% off · ৳15');
    await pressButton('Remove');

    expect(screen.getByLabelText('Total: ৳150.00')).toBeOnTheScreen();
  });
});
