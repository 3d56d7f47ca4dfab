import {screen} from '@testing-library/react-native';
import {
  pressButton,
  pressElement,
  renderApp,
  runInApp,
  selectOption,
} from '../../../__tests__/support/appDriver';
import {setUpShop} from '../../../__tests__/support/fakeShop';
import {choosePrinter, renderWholeRaster} from '../../../__tests__/support/printing';
import {openReprint} from '../../../__tests__/support/receiptDriver';
import {sellLines, type SignedInDevice} from '../../../dev/devices';
import {stockBulkLine} from '../../../dev/sampleDocuments/sampleShop';
import {buildTestSlip} from '../../printing/documents/testSlip';
import {loadPrinterSettings} from '../../printing/printerSettings';

async function openPrinterSettings(device: SignedInDevice) {
  await sellLines(device, [await stockBulkLine(device, 1)]);
  await renderApp(device);
  await openReprint();
  await pressButton('Printer settings');
}

test('turns auto-print on once a printer is chosen', async () => {
  await openPrinterSettings((await setUpShop()).device);

  await selectOption('RPP02N');

  expect(await screen.findByRole('switch', {name: 'Print after each sale'})).toBeChecked();
});

test('stores each setting on the device', async () => {
  const {device} = await setUpShop();
  await openPrinterSettings(device);

  await selectOption('RPP02N');
  await selectOption('80 mm');
  await pressElement('switch', 'Print after each sale');
  await pressElement('switch', 'Slow printing');

  await screen.findByRole('switch', {name: 'Slow printing', checked: true});
  expect(await loadPrinterSettings(device.platform)).toEqual({
    printer: {address: '00:11:22:33:44:55', name: 'RPP02N'},
    paperWidth: '80mm',
    isAutoPrintEnabled: false,
    isSlowModeEnabled: true,
  });
});

test('prints a test slip that equals the rendered raster', async () => {
  const {device} = await setUpShop();
  await choosePrinter(device, {paperWidth: '80mm'});
  const expectedRaster = await renderWholeRaster({
    blocks: buildTestSlip('Nodi Gadgets'),
    paperWidth: '80mm',
  });
  await openPrinterSettings(device);

  await pressButton('Test print');

  await screen.findByText('Test slip printed');
  expect(device.printer.printedSlips).toEqual([expectedRaster]);
});

test.each([
  ['bluetooth_off', /Bluetooth is off/],
  ['not_paired', 'No printer is paired'],
] as const)(
  'lists the printer after %s is fixed in the system settings',
  async (fault, message) => {
    const {device} = await setUpShop();
    device.printer.setFault(fault);
    await openPrinterSettings(device);
    await screen.findByText(message);

    device.printer.setFault(null);
    await runInApp(() => device.setForeground(true));

    expect(await screen.findByRole('radio', {name: 'RPP02N'})).toBeOnTheScreen();
  },
);

test('says that the chosen printer is no longer paired', async () => {
  const {device} = await setUpShop();
  await choosePrinter(device);
  device.printer.setFault('not_paired');

  await openPrinterSettings(device);

  expect(await screen.findByText(/^RPP02N is no longer paired/)).toBeOnTheScreen();
});

test('says why a device without generic printers uses PDF', async () => {
  const {device} = await setUpShop();
  device.printer.supportsGenericPrinters = false;

  await openPrinterSettings(device);

  expect(
    await screen.findByText(/cannot connect to ordinary Bluetooth receipt printers/),
  ).toBeOnTheScreen();
});
