import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {FlatList} from 'react-native';
import {pressButton, renderApp, runInApp, selectOption} from '../../../__tests__/support/appDriver';
import {setUpShop} from '../../../__tests__/support/fakeShop';
import {choosePrinter} from '../../../__tests__/support/printing';
import {
  findPreviewText,
  openReprint,
  pressPrintSlip,
  sharePdf,
  waitForPrintedSlip,
} from '../../../__tests__/support/receiptDriver';
import {sellLines, stockBulkProduct} from '../../../dev/devices';
import {buildBulkLine} from '../../../dev/fixtures';

async function setUpSale({isSynced = true} = {}) {
  const {device} = await setUpShop();
  await sellLines(device, [buildBulkLine(await stockBulkProduct(device, 10))]);
  if (isSynced) {
    await device.syncNow();
  }
  device.setConnected(isSynced);
  return device;
}

test('replaces the provisional number when the sale syncs', async () => {
  const device = await setUpSale({isSynced: false});
  await renderApp(device);
  await openReprint();
  await findPreviewText(/Invoice no\. BR1-2026-27-P1-1/);

  await runInApp(() => device.setConnected(true));

  expect(await findPreviewText(/000001/)).toContain('Provisional no. BR1-2026-27-P1-1');
  expect(screen.getByText('BR1-2026-27-000001')).toBeOnTheScreen();
  expect(screen.queryByText('Provisional')).toBeNull();
});

test('switches the language of the receipt and not of the app', async () => {
  await renderApp(await setUpSale());
  await openReprint();

  await selectOption('বাংলা');

  expect(await findPreviewText(/কর চালানপত্র/)).toContain('সর্বমোট ৳৫০.০০');
  expect(screen.getByRole('button', {name: 'Print'})).toBeOnTheScreen();
});

describe('while the original prints', () => {
  async function startPrinting() {
    const device = await setUpSale();
    await choosePrinter(device);
    await renderApp(device);
    await openReprint();
    await findPreviewText();
    await pressButton('Print');
    await waitFor(() => expect(device.printer.hasOpenConnection()).toBe(true));
    return device;
  }

  test('previews the original', async () => {
    const device = await startPrinting();

    expect(await findPreviewText()).not.toContain('Duplicate');
    await waitForPrintedSlip(device);
  });

  test('shares no other copy', async () => {
    const device = await startPrinting();

    expect(screen.getByRole('button', {name: 'Share PDF'})).toBeDisabled();
    await waitForPrintedSlip(device);
  });
});

test('previews a duplicate once the original is shared', async () => {
  const device = await setUpSale();
  await renderApp(device);
  await openReprint();

  await sharePdf(device);

  expect(await findPreviewText(/Duplicate/)).toContain('BR1-2026-27-000001');
});

test('shares the slip as an image', async () => {
  const device = await setUpSale();
  await renderApp(device);
  await openReprint();

  await pressButton('Share image');

  await screen.findByText('Further copies say Duplicate.');
  expect(device.files.sharedFiles).toMatchObject([
    {fileName: 'BR1-2026-27-000001.png', mimeType: 'image/png'},
  ]);
});

test('zooms an A4 page in on the table of goods', async () => {
  const scrollToOffset = jest.spyOn(FlatList.prototype, 'scrollToOffset');
  await renderApp(await setUpSale());
  await openReprint();
  await selectOption('A4');

  await pressButton('Zoom in');
  fireEvent(screen.getByText('Tax Invoice'), 'layout', {nativeEvent: {layout: {height: 300}}});

  // The page's margin is 39.2 dp.
  expect(scrollToOffset).toHaveBeenCalledWith({offset: 339.2});
});

test.each([
  ['58 mm', 161],
  ['80 mm', 229],
  ['A4', 595],
])('shares %s as a PDF that is %i points wide', async (format, pageWidthPoints) => {
  const device = await setUpSale();
  await renderApp(device);
  await openReprint();

  await selectOption(format);

  expect(await sharePdf(device)).toMatchObject({
    fileName: 'BR1-2026-27-000001.pdf',
    pageWidthPoints,
  });
});

test.each([
  ['bluetooth_off', 'Bluetooth is off. Turn it on and try again'],
  ['permission_denied', 'Torit needs Bluetooth permission. Allow it in the phone’s settings'],
  ['not_paired', 'The printer is not paired. Pair it again in the phone’s Bluetooth settings'],
  ['no_paper', 'No paper. Put in a new roll and try again'],
  ['unreachable', 'The printer does not answer. Check that it is on and nearby'],
  ['disconnected', 'The printer disconnected while printing'],
] as const)('explains %s and offers Retry and a PDF', async (fault, expectedMessage) => {
  const device = await setUpSale();
  await choosePrinter(device);
  device.printer.setFault(fault);
  await renderApp(device);
  await openReprint();

  await pressButton('Print');

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  expect(screen.getByRole('button', {name: 'Retry'})).toBeEnabled();
  expect(screen.getByRole('button', {name: 'Share PDF'})).toBeEnabled();
});

test('leads from a missing printer through its settings to a printed slip', async () => {
  const device = await setUpSale();
  await renderApp(device);
  await openReprint();
  await pressButton('Print');

  await pressButton('Choose printer');
  await selectOption('RPP02N');
  await selectOption('80 mm');
  await pressButton('Back');

  expect(screen.queryByText('No printer is chosen')).toBeNull();
  expect((await pressPrintSlip(device, 'Retry')).widthDots).toBe(576);
});

test('defaults to an A4 PDF on a device without generic printers', async () => {
  const device = await setUpSale();
  device.printer.supportsGenericPrinters = false;
  await renderApp(device);
  await openReprint();

  const pdf = await sharePdf(device);

  expect(pdf.pageWidthPoints).toBe(595);
  expect(screen.queryByRole('button', {name: 'Print'})).toBeNull();
});
