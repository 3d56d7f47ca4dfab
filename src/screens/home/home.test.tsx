import {deriveStockUnitId, generateId} from '@torit/domain';
import {fireEvent, screen} from '@testing-library/react-native';
import {RefreshControl} from 'react-native';
import {
  pressButton,
  renderApp,
  runInApp,
  signInWithEmail,
} from '../../../__tests__/support/appDriver';
import {setUpShop} from '../../../__tests__/support/fakeShop';
import {returnFirstLine, sellAtPrice, sellUnitTwice} from '../../../__tests__/support/reportShop';
import {
  addDevice,
  createFakeDevice,
  OWNER_EMAIL,
  sellUnit,
  stockSerializedProduct,
  voidSale,
} from '../../../dev/devices';
import {buildTradeInPayload} from '../../../dev/fixtures';

const SHORTCUT_LABELS = [
  'History',
  'Dues and EMI',
  'Reports',
  'Receive stock',
  'Add product',
  'New claim',
  'New trade-in',
];

let device;
let server;

beforeEach(async () => {
  ({device, server} = await setUpShop());
});

describe('today’s totals', () => {
  test('are split by payment method', async () => {
    await sellAtPrice(device, 1_150_00, {
      payments: [
        {method: 'cash', amountMinor: 150_00, trxId: null},
        {method: 'walletA', amountMinor: 1_000_00, trxId: 'AB12345678'},
      ],
    });

    await renderApp(device);

    expect(await screen.findByLabelText('Cash: ৳150.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('bKash: ৳1,000.00')).toBeOnTheScreen();
  });

  test('exclude a voided sale', async () => {
    await sellAtPrice(device, 1_150_00);
    const saleId = await sellAtPrice(device, 500_00);
    await voidSale(device, saleId, 'Entered twice');

    await renderApp(device);

    expect(await screen.findByLabelText('Today’s sales: ৳1,150.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('VAT: ৳150.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Net cash: ৳1,150.00')).toBeOnTheScreen();
  });

  test('include a sale in conflict', async () => {
    await sellUnitTwice(device);

    await renderApp(device);

    expect(await screen.findByLabelText('Today’s sales: ৳87,000.00')).toBeOnTheScreen();
  });

  test('show a wallet’s money in, out and net', async () => {
    const saleId = await sellAtPrice(device, 500_00);
    await sellAtPrice(device, 2_000_00, {
      payments: [{method: 'walletA', trxId: 'BK7A2C9D1E', amountMinor: 2_000_00}],
    });
    await returnFirstLine(device, saleId, {refunds: [{method: 'walletA', amountMinor: 500_00}]});

    await renderApp(device);

    expect(await screen.findByLabelText('Net bKash: ৳1,500.00')).toHaveTextContent(
      /In ৳2,000\.00.*Out ৳500\.00/,
    );
  });

  test('itemize the net cash', async () => {
    await returnFirstLine(device, await sellAtPrice(device, 500_00));
    await renderApp(device);

    await pressButton('Net cash: ৳0.00');

    expect(screen.getByLabelText('Sales: ৳500.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Refunds: -৳500.00')).toBeOnTheScreen();
  });

  test('include another device’s sale after a pull to refresh', async () => {
    const secondDevice = await addDevice(device);
    await renderApp(device);
    await screen.findByText('No sales today');
    await runInApp(async () => {
      await sellAtPrice(secondDevice, 1_150_00);
      await secondDevice.syncNow();
    });

    // The gesture has no role or label.
    await runInApp(() => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));

    expect(await screen.findByLabelText('Today’s sales: ৳1,150.00')).toBeOnTheScreen();
  });

  test('are replaced by progress until the first download is complete', async () => {
    const newDevice = createFakeDevice({
      ...server,
      sendHttpRequest: (url, init) =>
        url.includes('/sync/changes')
          ? Promise.reject(new TypeError('Network request failed'))
          : server.sendHttpRequest(url, init),
    });
    await renderApp(newDevice);

    await signInWithEmail(newDevice, OWNER_EMAIL);

    expect(
      await screen.findByRole('progressbar', {name: 'Downloading the shop’s data'}),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Today’s sales')).not.toBeOnTheScreen();
  });
});

describe('at Dhaka midnight', () => {
  afterEach(() => {
    jest.useRealTimers();
  });

  async function renderAfterSale(timestamp) {
    await sellAtPrice(device, 1_150_00, {timestamp});
    device.setConnected(false);
    await renderApp(device);
    await screen.findByLabelText('Today’s sales: ৳1,150.00');
  }

  test('an open Home starts the new day', async () => {
    jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate']});
    await renderAfterSale('2027-01-07T17:00:00Z');

    device.clock.advanceTime(3_600_000);
    await runInApp(() => jest.advanceTimersByTime(3_600_000));

    expect(await screen.findByText('No sales today')).toBeOnTheScreen();
    expect(screen.getByText('Mirpur · Fri, 8 Jan 2027')).toBeOnTheScreen();
  });

  test('a suspended app starts the new day when it resumes', async () => {
    await renderAfterSale('2027-01-07T12:00:00Z');
    await runInApp(() => device.setForeground(false));

    device.clock.setTime('2027-01-07T18:05:00Z');
    await runInApp(() => device.setForeground(true));

    expect(await screen.findByText('No sales today')).toBeOnTheScreen();
    expect(screen.getByText('Mirpur · Fri, 8 Jan 2027')).toBeOnTheScreen();
  });
});

test.each([11, -11])('warns when the clock is %d minutes from the server’s', async minuteCount => {
  device.clock.advanceTime(minuteCount * 60_000);

  await renderApp(device);

  expect(await screen.findByText(/clock is more than 10 minutes off/)).toBeOnTheScreen();
});

test('does not warn when the clock is 10 minutes from the server’s', async () => {
  device.clock.advanceTime(10 * 60_000);
  await device.syncNow();

  await renderApp(device);

  await screen.findByText('No sales today');
  expect(screen.queryByText(/clock is more than/)).not.toBeOnTheScreen();
});

test('opens the Service tab from the open claims', async () => {
  const {businessId, branchId} = device.session;
  const saleId = await sellUnit(device, await stockSerializedProduct(device, ['A1']), 'A1');
  await device.commitOperation('rma.create', {
    id: generateId(),
    stockUnitId: deriveStockUnitId(businessId, 'A1'),
    saleId,
    branchId,
    fault: 'No display',
    photoIds: [],
  });
  await renderApp(device);

  await pressButton('Open claims: 1');

  expect(await screen.findByRole('tab', {name: 'Service', selected: true})).toBeOnTheScreen();
});

test.each([
  ['owner', ['History', 'Dues and EMI', 'Reports', 'Receive stock']],
  ['cashier', ['History', 'Dues and EMI']],
  ['stock_clerk', ['Receive stock', 'Add product']],
  ['service_desk', ['New claim']],
  ['buyer', ['New trade-in']],
])('offers the %s role %j', async (role, expectedLabels) => {
  await renderApp(await addDevice(device, {roles: [role]}));

  await screen.findByRole('button', {name: expectedLabels[0]});
  expect(SHORTCUT_LABELS.filter(name => screen.queryByRole('button', {name}))).toEqual(
    expectedLabels,
  );
});

test.each([
  ['stock_clerk', 'With a serial: 2'],
  ['service_desk', 'Open claims: 0'],
  ['buyer', 'Paid to sellers: ৳9,000.00'],
])('shows the %s role "%s" instead of the takings', async (role, expectedLabel) => {
  const phone = await stockSerializedProduct(device, ['A1', 'A2']);
  await sellUnit(device, phone, 'A1');
  await device.commitOperation(
    'tradeIn.create',
    buildTradeInPayload({
      branchId: device.session.branchId,
      productId: phone.id,
      priceMinor: 9_000_00,
    }),
  );

  await renderApp(await addDevice(device, {roles: [role]}));

  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
  expect(screen.queryByText(/43,500/)).not.toBeOnTheScreen();
});
