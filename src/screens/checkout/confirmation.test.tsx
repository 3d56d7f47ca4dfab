import {fireEvent, screen} from '@testing-library/react-native';
import {
  fillField,
  openTab,
  pressButton,
  pressElement,
  renderApp,
  runInApp,
  selectOption,
} from '../../../__tests__/support/appDriver';
import {buildCart, buildPartialPayment} from '../../../__tests__/support/carts';
import {
  completeSale,
  renderCart,
  renderCheckout,
  setUpShopWithCart,
} from '../../../__tests__/support/checkoutDriver';
import {setUpShop} from '../../../__tests__/support/fakeShop';
import {choosePrinter} from '../../../__tests__/support/printing';
import {findPreviewText, waitForPrintedSlip} from '../../../__tests__/support/receiptDriver';
import {SEARCH_LABEL} from '../../../__tests__/support/sellDriver';
import {addDevice, sellUnit, stockSerializedProduct} from '../../../dev/devices';
import {buildSerializedLine} from '../../../dev/fixtures';
import {saveActiveCart} from '../../services/cart.service';

describe('Confirm', () => {
  test('makes one sale of two immediate taps', async () => {
    const {device} = await setUpShopWithCart();
    await renderCheckout(device);
    const button = screen.getByRole('button', {name: 'Confirm sale'});

    await runInApp(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await findPreviewText();

    expect(await device.listRows('sales')).toHaveLength(1);
  });

  test('empties the cart', async () => {
    const {device} = await setUpShopWithCart();
    await renderCheckout(device);

    await completeSale();
    await pressButton('New sale');

    expect(screen.getByRole('tab', {name: 'Sell'})).toBeSelected();
    expect(screen.queryByRole('button', {name: 'Pay'})).toBeNull();
  });

  test('removes Cart and Checkout from the stack', async () => {
    const {device} = await setUpShopWithCart();
    await renderCart(device);

    await pressButton('Checkout');
    await completeSale();

    expect(
      screen.queryByRole('heading', {name: /^(Cart|Checkout)$/, includeHiddenElements: true}),
    ).toBeNull();
  });

  test('keeps the tabs mounted', async () => {
    const {device} = await setUpShopWithCart();
    await renderApp(device);
    await openTab('Sell');
    const searchField = await screen.findByLabelText(SEARCH_LABEL);

    await pressButton('Pay');
    await completeSale();
    await pressButton('New sale');

    expect(searchField).toBeOnTheScreen();
  });

  test('saves a sale with a 100% discount and no payment', async () => {
    const {device} = await setUpShopWithCart({
      priceMinor: 1_300_00,
      discount: {type: 'percent', ratePct: 100},
    });
    await renderCheckout(device);

    await pressButton('Confirm sale');
    await pressButton('Sell for ৳0');
    await findPreviewText();

    expect(await device.listRows('sales')).toMatchObject([{totalMinor: 0, vatMinor: 0}]);
    expect(await device.listRows('payments')).toEqual([]);
  });

  test('stays enabled while the buyer hint shows', async () => {
    const {device} = await setUpShopWithCart({priceMinor: 25_001_00});

    await renderCheckout(device);

    expect(screen.getByText('Advised over ৳25,000')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Confirm sale'})).toBeEnabled();
  });
});

describe('A unit that another device has sold', () => {
  async function renderSoldUnit() {
    const {device} = await setUpShop();
    const product = await stockSerializedProduct(device, ['A1']);
    const line = buildSerializedLine(product, device.session.businessId, 'A1');
    await saveActiveCart(device.session, buildCart([line]));
    const otherDevice = await addDevice(device);
    await renderCheckout(device);
    await runInApp(async () => {
      await sellUnit(otherDevice, product, 'A1');
      await otherDevice.syncNow();
      device.setForeground(true);
    });
    await screen.findByText('An item in the cart is no longer in stock');
  }

  test('disables Confirm', async () => {
    await renderSoldUnit();

    expect(screen.getByRole('button', {name: 'Confirm sale'})).toBeDisabled();
  });

  test('is marked in the cart that Checkout opens', async () => {
    await renderSoldUnit();

    await pressButton('Open cart');

    expect(await screen.findByText('No longer in stock. Remove it to continue.')).toBeOnTheScreen();
  });
});

describe('A failed write', () => {
  async function failConfirmation() {
    const {device} = await setUpShopWithCart({partialPayments: [buildPartialPayment(500_00)]});
    await renderCheckout(device);
    await selectOption('bKash');
    await fillField('Transaction ID', 'ABCD1234');
    device.sqlite.failStatements(/^insert into "outbox/);
    await pressButton('Confirm sale');
    await screen.findByText(/^This phone is full/);
    return device;
  }

  test('saves nothing', async () => {
    const device = await failConfirmation();

    expect(await device.listRows('sales')).toEqual([]);
    expect(await device.listRows('bulkStocks')).toMatchObject([{qty: 10}]);
  });

  test('keeps the cart and the payments', async () => {
    await failConfirmation();

    expect(screen.getByLabelText('Amount to pay: ৳350.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Transaction ID')).toHaveDisplayValue('ABCD1234');
  });

  test('leaves the first provisional number for the retry', async () => {
    const device = await failConfirmation();

    device.sqlite.failStatements(null);
    await completeSale();

    expect(await device.listRows('sales')).toMatchObject([{provisionalNo: 'BR1-2026-27-P1-1'}]);
  });
});

describe('Print toggle', () => {
  async function renderWithPrinter(isAutoPrintEnabled) {
    const {device} = await setUpShopWithCart();
    await choosePrinter(device, {isAutoPrintEnabled});
    await renderCheckout(device);
    return device;
  }

  test('is hidden without a printer', async () => {
    const {device} = await setUpShopWithCart();

    await renderCheckout(device);

    expect(screen.queryByRole('switch', {name: 'Print the receipt'})).toBeNull();
  });

  test.each([true, false])('starts from isAutoPrintEnabled %s', async isAutoPrintEnabled => {
    await renderWithPrinter(isAutoPrintEnabled);

    expect(
      await screen.findByRole('switch', {name: 'Print the receipt', checked: isAutoPrintEnabled}),
    ).toBeOnTheScreen();
  });

  test('prints the receipt once it is switched on', async () => {
    const device = await renderWithPrinter(false);

    await pressElement('switch', 'Print the receipt');
    await completeSale();
    await waitForPrintedSlip(device);

    expect(device.printer.printedSlips).toHaveLength(1);
  });
});
