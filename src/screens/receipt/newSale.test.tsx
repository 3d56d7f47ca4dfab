import {screen, waitFor} from '@testing-library/react-native';
import {pressButton, runInApp} from '../../../__tests__/support/appDriver';
import {
  completeSale,
  pressDigitKeys,
  renderCheckout,
  setUpShopWithCart,
} from '../../../__tests__/support/checkoutDriver';
import {
  buildNumberRow,
  choosePrinter,
  countPrintedBlocks,
} from '../../../__tests__/support/printing';
import {
  findPreviewText,
  sharePdf,
  waitForPrintedSlip,
} from '../../../__tests__/support/receiptDriver';
import {setUpShop} from '../../../__tests__/support/fakeShop';
import {openSell, submitSearch} from '../../../__tests__/support/sellDriver';
import {addDevice, sellUnit, stockSerializedProduct} from '../../../dev/devices';
import type {PrinterFault} from '../../../dev/fakes/fakePrinter';

async function renderCheckoutWithPrinter(fault: PrinterFault | null = null) {
  const {device} = await setUpShopWithCart();
  await choosePrinter(device);
  device.printer.setFault(fault);
  await renderCheckout(device);
  return device;
}

/** Returns to Sell at once, and waits until the print has failed. */
async function sellWithDisconnectingPrinter() {
  const device = await renderCheckoutWithPrinter('disconnected');
  await completeSale();
  await pressButton('New sale');
  await screen.findByText('BR1-2026-27-000001 was not printed');
  return device;
}

test('shows the change to give', async () => {
  await renderCheckout((await setUpShopWithCart({priceMinor: 850_00})).device);
  await pressDigitKeys('1000');

  await completeSale();

  await findPreviewText(/000001/);
  expect(screen.getByRole('heading', {name: 'Give ৳150.00 change'})).toBeOnTheScreen();
});

test('renders one slip for the preview and the printer', async () => {
  const {device} = await setUpShopWithCart({priceMinor: 777_00});
  await choosePrinter(device);
  // Each render loads Skia once.
  const loadSkia = jest.spyOn(device.platform, 'loadSkia');
  await renderCheckout(device);

  await completeSale();

  await findPreviewText(/000001/);
  await waitFor(() => expect(device.printer.hasOpenConnection()).toBe(true));
  expect(loadSkia).toHaveBeenCalledTimes(1);
  await waitForPrintedSlip(device);
});

test('says that the sale conflicts with a sale on another device', async () => {
  const {device} = await setUpShop();
  const phone = await stockSerializedProduct(device, ['A1']);
  const otherDevice = await addDevice(device);
  device.setConnected(false);
  await sellUnit(otherDevice, phone, 'A1');
  await otherDevice.syncNow();
  await openSell(device);
  await submitSearch('A1');
  await pressButton('Pay');
  await completeSale();

  await runInApp(() => device.setConnected(true));

  expect(
    await screen.findByText(
      'This unit is no longer in stock. The sale is saved, and the owner must resolve it.',
    ),
  ).toBeOnTheScreen();
});

test('prints the final number although the cashier starts a new sale at once', async () => {
  const device = await renderCheckoutWithPrinter();
  await completeSale();

  await pressButton('New sale');

  const slip = await waitForPrintedSlip(device);
  expect(await countPrintedBlocks(slip, buildNumberRow('BR1-2026-27-000001'))).toBe(1);
});

test('prints the provisional number when the phone is online and the server is unreachable', async () => {
  const device = await renderCheckoutWithPrinter();
  device.server.sendHttpRequest = () => Promise.reject(new TypeError('Network request failed'));

  await completeSale();

  const slip = await waitForPrintedSlip(device);
  expect(await countPrintedBlocks(slip, buildNumberRow('BR1-2026-27-P1-1'))).toBe(1);
});

test('retries from Sell after a disconnect, without stray characters', async () => {
  const device = await sellWithDisconnectingPrinter();
  device.printer.setFault(null);

  await pressButton('Retry');

  await waitForPrintedSlip(device);
  expect(device.printer.unrecognizedBytes).toEqual([]);
});

test('clears the failure on Sell once a PDF is shared instead', async () => {
  const device = await sellWithDisconnectingPrinter();

  await sharePdf(device);

  await waitFor(() => expect(screen.queryByText(/was not printed/)).toBeNull());
});
