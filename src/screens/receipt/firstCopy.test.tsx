import {screen} from '@testing-library/react-native';
import {pressButton, pressElement, selectOption} from '../../../__tests__/support/appDriver';
import {
  completeSale,
  renderCheckout,
  setUpShopWithCart,
} from '../../../__tests__/support/checkoutDriver';
import {
  buildNumberRow,
  choosePrinter,
  countPrintedBlocks,
} from '../../../__tests__/support/printing';
import {sharePdf, waitForPrintedSlip} from '../../../__tests__/support/receiptDriver';
import {buildCustomer} from '../../../dev/fixtures';

async function renderCheckoutWithPrinter() {
  const {device} = await setUpShopWithCart();
  await device.commitOperation('customer.create', buildCustomer({bin: '0009876540202'}));
  await choosePrinter(device);
  await renderCheckout(device);
  return device;
}

async function attachBuyerWithBin() {
  await pressButton(/Add customer/);
  await pressButton(/Rafi Traders/);
}

test('after auto-print, the A4 preview and its PDF both say Duplicate', async () => {
  const device = await renderCheckoutWithPrinter();
  await completeSale();
  await waitForPrintedSlip(device);

  await selectOption('A4');

  expect(await screen.findByText('Duplicate')).toBeOnTheScreen();
  expect((await sharePdf(device)).bodyHtml).toContain('Duplicate');
});

test('issues the original on A4 when A4 is chosen at Checkout', async () => {
  const device = await renderCheckoutWithPrinter();
  await pressElement('switch', 'A4 invoice');
  await pressButton('Confirm sale');
  await screen.findByText('BR1-2026-27-000001');

  const pdf = await sharePdf(device);

  expect(pdf).toMatchObject({
    pageWidthPoints: 595,
    bodyHtml: expect.not.stringContaining('Duplicate'),
  });
});

test('preselects A4 instead of the slip for a buyer with a BIN', async () => {
  await renderCheckoutWithPrinter();

  await attachBuyerWithBin();

  expect(await screen.findByRole('switch', {name: 'A4 invoice', checked: true})).toBeOnTheScreen();
  expect(screen.getByRole('switch', {name: 'Print the receipt'})).not.toBeChecked();
});

test('prints the slip for a buyer with a BIN when the cashier turns it on', async () => {
  const device = await renderCheckoutWithPrinter();
  await attachBuyerWithBin();

  await pressElement('switch', 'Print the receipt');
  await completeSale();

  const slip = await waitForPrintedSlip(device);
  expect(await countPrintedBlocks(slip, buildNumberRow('BR1-2026-27-000001'))).toBe(1);
});
