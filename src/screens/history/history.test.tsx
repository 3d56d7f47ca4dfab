import {setTimeout} from 'node:timers/promises';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {FlatList} from 'react-native';
import {
  fillField,
  pressButton,
  renderApp,
  runInApp,
  selectOption,
} from '../../../__tests__/support/appDriver';
import {setUpShop} from '../../../__tests__/support/fakeShop';
import {findPreviewText} from '../../../__tests__/support/receiptDriver';
import {returnFirstLine} from '../../../__tests__/support/reportShop';
import {openSaleOffline} from '../../../__tests__/support/syncScreens';
import {
  addDevice,
  sellLines,
  sellUnit,
  stockBulkProduct,
  stockSerializedProduct,
  type SignedInDevice,
} from '../../../dev/devices';
import {buildBulkLine, buildCustomer} from '../../../dev/fixtures';
import {SEARCH_DEBOUNCE_MS} from './useSaleSearch';

/** Sells to Rafi Traders on 6 January and to a walk-in customer on 7 January. */
async function setUpSales() {
  const {device} = await setUpShop();
  const phone = await stockSerializedProduct(device, ['SN-10001', 'SN-20002']);
  const customer = buildCustomer();
  await device.commitOperation('customer.create', customer);
  device.clock.setTime('2027-01-06T09:10:00.000Z');
  await sellUnit(device, phone, 'SN-10001', {
    customer,
    payments: [{method: 'walletA', trxId: 'BK7A2C9D1E', amountMinor: 43_500_00}],
  });
  device.clock.setTime('2027-01-07T06:00:00.000Z');
  await sellUnit(device, phone, 'SN-20002');
  await device.syncNow();
  return device;
}

async function openHistory() {
  const device = await setUpSales();
  device.setConnected(false);
  await renderApp(device);
  await pressButton('History');
  await screen.findByText('Rafi Traders');
  return device;
}

/** Records the parameters of the app's statements, and delays those that have `blockedValue`. */
function blockStatementsWith({platform: {sqlite}}: SignedInDevice, blockedValue: string) {
  const parameters: unknown[] = [];
  let releaseStatements!: () => void;
  const release = new Promise<void>(resolve => {
    releaseStatements = resolve;
  });
  const {openDatabase} = sqlite;
  sqlite.openDatabase = async (...connectionArguments) => {
    const connection = await openDatabase(...connectionArguments);
    return {
      ...connection,
      async executeStatement(sql, values) {
        parameters.push(...values);
        if (values.includes(blockedValue)) {
          await release;
        }
        return connection.executeStatement(sql, values);
      },
    };
  };
  return {parameters, releaseStatements};
}

describe('History', () => {
  test('offers to start a sale in a new shop', async () => {
    await renderApp((await setUpShop()).device);

    await pressButton('History');
    await pressButton('Start a sale');

    expect(await screen.findByRole('tab', {name: 'Sell', selected: true})).toBeOnTheScreen();
  });

  test('groups sales by day, newest first', async () => {
    await openHistory();

    const headings = screen.getAllByRole('heading').map(heading => heading.props.children);

    expect(headings).toEqual(['History', 'Today', 'Wed, 6 Jan 2027']);
  });

  test('names the goods, the total and the payment method in a row', async () => {
    await openHistory();

    expect(screen.getByRole('button', {name: /Rafi Traders/})).toHaveTextContent(
      /^Galaxy A55৳43,500Rafi TradersbKash/,
    );
  });

  test('marks a sale of which one piece of two came back', async () => {
    const {device} = await setUpShop();
    const lines = [buildBulkLine(await stockBulkProduct(device, 2), {qty: 2})];
    await returnFirstLine(device, await sellLines(device, lines));

    await openSaleOffline(device);

    expect(await screen.findByText('Part returned')).toBeOnTheScreen();
  });

  test('narrows the list to a chosen date', async () => {
    await openHistory();

    await pressButton('Choose a date');
    await selectOption('06');

    await waitFor(() =>
      expect(screen.getByRole('button', {name: /BR1/})).toHaveTextContent(/Rafi Traders/),
    );
  });

  test('opens on the day that was pressed in Reports', async () => {
    await renderApp(await setUpSales());

    await pressButton('Reports');
    await pressButton(/Wed, 6 Jan 2027/);

    expect(await screen.findByRole('button', {name: /BR1/})).toHaveTextContent(/Rafi Traders/);
  });

  test('loads the next page at the end of the list', async () => {
    const {device} = await setUpShop();
    const lines = [buildBulkLine(await stockBulkProduct(device, 41))];
    for (let saleIndex = 0; saleIndex < 41; saleIndex += 1) {
      await sellLines(device, lines);
    }
    device.setConnected(false);
    await renderApp(device);
    await pressButton('History');
    const list = screen.UNSAFE_getByType(FlatList);
    await waitFor(() => expect(list.props.data).toHaveLength(40));

    await runInApp(() => fireEvent(list, 'endReached'));

    await waitFor(() => expect(list.props.data).toHaveLength(41));
  });

  test('narrows the list to a typed phone number', async () => {
    await openHistory();

    await fillField('Product, receipt, name, IMEI', '+880 1712-345678');

    await waitFor(() =>
      expect(screen.getByRole('button', {name: /BR1/})).toHaveTextContent(/Rafi Traders/),
    );
  });

  test('narrows the list to a scanned serial', async () => {
    const device = await openHistory();

    await pressButton('Scan');
    await runInApp(() => device.camera.scanCode('SN-20002'));

    await waitFor(() =>
      expect(screen.getByRole('button', {name: /BR1/})).toHaveTextContent(/000002/),
    );
  });

  test('skips the searches typed while an earlier one waits for the database', async () => {
    const device = await setUpSales();
    const {parameters, releaseStatements} = blockStatementsWith(device, 'FIRST');
    await renderApp(device);
    await pressButton('History');

    await fillField('Product, receipt, name, IMEI', 'first');
    await waitFor(() => expect(parameters).toContain('FIRST'));
    await fillField('Product, receipt, name, IMEI', 'second');
    await runInApp(() => setTimeout(2 * SEARCH_DEBOUNCE_MS));
    await fillField('Product, receipt, name, IMEI', 'third');
    await runInApp(releaseStatements);

    await waitFor(() => expect(parameters).toContain('%third%'));
    expect(parameters).not.toContain('SECOND');
  });

  test('says when nothing matches', async () => {
    await openHistory();

    await fillField('Product, receipt, name, IMEI', 'nobody');

    expect(await screen.findByText('No sale found')).toBeOnTheScreen();
  });
});

describe('Sale detail', () => {
  test('shows the whole sale', async () => {
    await openSaleOffline(await setUpSales(), /Rafi Traders/);

    expect(await screen.findByLabelText('Total: ৳43,500.00')).toBeOnTheScreen();
    expect(screen.getByText('BR1-2026-27-000001')).toBeOnTheScreen();
    expect(screen.getByLabelText('Provisional no.: BR1-2026-27-P1-1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Time: 6 Jan 2027, 3:10 PM')).toBeOnTheScreen();
    expect(screen.getByLabelText('Sold by: Nadia Rahman')).toBeOnTheScreen();
    expect(screen.getByText('Serial SN-10001')).toBeOnTheScreen();
    expect(screen.getByText('Warranty until 6 Jan 2028')).toBeOnTheScreen();
    expect(screen.getByText('BK7A2C9D1E')).toBeOnTheScreen();
  });

  test('opens the receipt for a reprint', async () => {
    await openSaleOffline(await setUpSales(), /Rafi Traders/);

    await pressButton('Reprint');

    expect(await findPreviewText(/BR1-2026-27-000001/)).toContain('Rafi Traders');
  });

  test('offers a cashier Reprint, Void and Return', async () => {
    const cashierDevice = await addDevice(await setUpSales(), {roles: ['cashier']});

    await openSaleOffline(cashierDevice, /000002/);

    expect(await screen.findByRole('button', {name: 'Reprint'})).toBeOnTheScreen();
    expect(screen.getAllByRole('button', {name: /Void|Return/})).toHaveLength(2);
  });
});
