import {screen, waitFor} from '@testing-library/react-native';
import {pressButton, renderApp, selectOption} from '../../../__tests__/support/appDriver';
import {setUpShop} from '../../../__tests__/support/fakeShop';
import {
  addUttaraDevice,
  returnFirstLine,
  sellAtPrice,
  sellUnitTwice,
} from '../../../__tests__/support/reportShop';
import {buildCustomer} from '../../../dev/fixtures';

let device;
let server;
let serverClock;

beforeEach(async () => {
  ({device, server, serverClock} = await setUpShop());
});

async function openReports() {
  await renderApp(device);
  await pressButton('Reports');
}

async function openNbrExport() {
  await openReports();
  await pressButton('NBR export');
}

describe('Sales by day', () => {
  test('shows the month and its days offline', async () => {
    const saleId = await sellAtPrice(device, 1_150_00, {timestamp: '2027-01-06T12:00+06:00'});
    await sellAtPrice(device, 4_600_00, {timestamp: '2027-01-07T12:00+06:00'});
    await returnFirstLine(device, saleId);
    device.setConnected(false);

    await openReports();

    expect(await screen.findByLabelText('Gross sales: ৳5,750.00')).toBeOnTheScreen();
    expect(
      screen.getAllByLabelText(/^Net cash/).map(element => element.props['aria-label']),
    ).toEqual(['Net cash: ৳4,600', 'Net cash: ৳3,450', 'Net cash: ৳1,150']);
  });

  test('shows the return of an EMI sale on which nothing was collected', async () => {
    const customer = buildCustomer();
    await device.commitOperation('customer.create', customer);
    const saleId = await sellAtPrice(device, 23_000_00, {
      customer,
      emiTenure: {months: 2, markupPct: 0},
      payments: [{method: 'emi', trxId: null, amountMinor: 23_000_00}],
    });
    await returnFirstLine(device, saleId);

    await openReports();

    // Once for the month and once for the day.
    expect(await screen.findAllByLabelText('Returned: ৳23,000')).toHaveLength(2);
    expect(screen.getAllByLabelText('Net sales: ৳0')).toHaveLength(2);
    expect(screen.getAllByLabelText('Net VAT: ৳0')).toHaveLength(2);
  });

  test('steps to the previous month', async () => {
    await sellAtPrice(device, 1_150_00, {timestamp: '2026-12-31T23:59+06:00'});
    device.clock.setTime('2027-01-07T12:00+06:00');
    await openReports();
    await screen.findByText('No sales in this month');

    await pressButton('Previous month');

    expect(await screen.findByText('Thu, 31 Dec 2026')).toBeOnTheScreen();
  });

  test.each([
    ['Uttara', '৳200.00'],
    ['All branches', '৳300.00'],
  ])('filters by %s', async (optionLabel, expectedGross) => {
    const uttaraDevice = await addUttaraDevice(device);
    await sellAtPrice(uttaraDevice, 200_00);
    await uttaraDevice.syncNow();
    await sellAtPrice(device, 100_00);
    await openReports();

    await selectOption(optionLabel);

    expect(await screen.findByLabelText(`Gross sales: ${expectedGross}`)).toBeOnTheScreen();
  });
});

describe('NBR export', () => {
  test('shares the CSV and the PDF in one action', async () => {
    await sellAtPrice(device, 1_150_00);
    await openNbrExport();

    await pressButton('Export and share');

    await waitFor(() =>
      expect(device.files.sharedFiles.map(file => file.fileName)).toEqual([
        'nbr-nodi-gadgets-2027-01.csv',
        'nbr-nodi-gadgets-2027-01.pdf',
      ]),
    );
  });

  test('needs a connection', async () => {
    device.setConnected(false);

    await openNbrExport();

    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Export and share'})).toBeDisabled();
  });

  test('shares nothing when the sync fails', async () => {
    await openNbrExport();
    await waitFor(() => expect(screen.queryByText(/^Checking the shop/)).not.toBeOnTheScreen());
    server.setMode('offline');

    await pressButton('Export and share');

    expect(await screen.findByRole('alert')).toHaveTextContent('Needs connection');
    expect(device.files.sharedFiles).toEqual([]);
  });

  test('names an unresolved conflict', async () => {
    await sellUnitTwice(device);

    await openNbrExport();

    expect(await screen.findByText('BR1-2026-27-P2-1')).toBeOnTheScreen();
  });

  test('shows the last sync of a device that synced an hour ago, for the current month', async () => {
    await addUttaraDevice(device);
    serverClock.setTime('2027-01-07T13:00+06:00');
    device.clock.setTime('2027-01-07T13:00+06:00');

    await openNbrExport();

    expect(await screen.findByText('Last synced 7 Jan 2027, 12:00 PM')).toBeOnTheScreen();
    expect(screen.queryByText('All other devices have synced.')).not.toBeOnTheScreen();
  });

  test('names a device that has not synced since the month ended', async () => {
    await addUttaraDevice(device);
    serverClock.setTime('2027-02-02T12:00+06:00');
    device.clock.setTime('2027-02-02T12:00+06:00');
    await openNbrExport();

    await pressButton('Previous month');

    expect(await screen.findByText('Device 2 · Uttara')).toBeOnTheScreen();
    expect(screen.getByText('Last synced 7 Jan 2027, 12:00 PM')).toBeOnTheScreen();
  });
});
