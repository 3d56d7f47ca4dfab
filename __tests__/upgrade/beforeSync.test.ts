import {parseOperation, PAYLOAD_VERSION} from '@torit/domain';
import {calculateCartTotals} from '../../src/cart/cart';
import {outbox, rejectedOperations} from '../../src/database/schema';
import {loadPrinterSettings} from '../../src/printing/printerSettings';
import {listHeldCarts, loadActiveCart} from '../../src/services/cart.service';
import {confirmSale} from '../../src/services/checkout.service';
import {getHomeTotals} from '../../src/services/dailyTotals.service';
import {loadDisplayPreferences} from '../../src/services/preferences.service';
import {getSyncSummary} from '../../src/services/syncSummary.service';
import {openReleasedDevice, RELEASED_IDS} from '../support/releasedDevice';
import {
  MIRPUR_AMOUNTS_BY_METHOD,
  MIRPUR_DAILY_SALES,
  OWNER_DEVICE_SALES,
  PULLED_RECEIPT_NUMBERS,
  readMirpurDailyTotals,
  readPieceCounts,
  readReceiptNumbers,
  readSales,
  readSerialsByStatus,
  SERIALS_BY_STATUS,
} from './expectedData';

let device;
let orm;

beforeAll(async () => {
  device = await openReleasedDevice('ownerDevice');
  orm = device.session.database.orm;
});

test.each([
  [
    'ownerDevice',
    {staffId: RELEASED_IDS.staff.owner, branchId: RELEASED_IDS.branches.mirpur, deviceNumber: 1},
  ],
  [
    'cashierDevice',
    {staffId: RELEASED_IDS.staff.cashier, branchId: RELEASED_IDS.branches.uttara, deviceNumber: 3},
  ],
])('%s stays signed in', async (deviceName, expected) => {
  const {session} = await openReleasedDevice(deviceName);

  expect(session).toMatchObject(expected);
});

test('keeps the display preferences', async () => {
  expect(await loadDisplayPreferences(device.platform)).toMatchObject({
    language: 'en',
    themeMode: 'dark',
  });
});

test('keeps the printer settings', async () => {
  expect(await loadPrinterSettings(device.platform)).toMatchObject({
    printer: {name: 'RPP02N'},
    paperWidth: '80mm',
  });
});

test('keeps every sale', async () => {
  expect(await readSales(device)).toEqual(OWNER_DEVICE_SALES);
});

test('keeps every receipt number', async () => {
  expect(await readReceiptNumbers(device)).toEqual(PULLED_RECEIPT_NUMBERS);
});

test('keeps the status of every unit', async () => {
  expect(await readSerialsByStatus(device)).toEqual(SERIALS_BY_STATUS);
});

test('keeps every piece count', async () => {
  expect(await readPieceCounts(device)).toEqual({
    'cable in mirpur': 83,
    'cable in uttara': 38,
    'charger in mirpur': 17,
    'earphones in mirpur': 12,
  });
});

test('keeps the sales count, gross and VAT of each day', async () => {
  expect(await readMirpurDailyTotals(device)).toMatchObject(MIRPUR_DAILY_SALES);
});

test.each(MIRPUR_AMOUNTS_BY_METHOD)('keeps the split by method of %s', async (date, expected) => {
  const {amountsByMethod} = await getHomeTotals(orm, RELEASED_IDS.branches.mirpur, date);

  expect(amountsByMethod).toEqual(expected);
});

test('keeps the queued operations and photos, and adds the rejected refund', async () => {
  expect(await getSyncSummary(orm)).toMatchObject({
    pendingOperationCount: 28,
    pendingSaleCount: 4,
    pendingPhotoCount: 3,
  });
});

test('keeps the rejected setting', async () => {
  expect(await orm.select().from(rejectedOperations)).toMatchObject([
    {operationType: 'branch.create', reason: 'branch_code_taken'},
  ]);
});

describe.each([
  ['queued', outbox],
  ['rejected', rejectedOperations],
])('every %s operation', (_description, table) => {
  test('has the payload version of this build', async () => {
    const versions = await orm.selectDistinct({payloadVersion: table.payloadVersion}).from(table);

    expect(versions).toEqual([{payloadVersion: PAYLOAD_VERSION}]);
  });

  test('parses without losing a field', async () => {
    const operations = await orm
      .select({operationType: table.operationType, payload: table.payload})
      .from(table);

    expect(operations.map(parseOperation)).toMatchObject(operations);
  });
});

test('keeps the active cart with its customer and discount', async () => {
  const cart = await loadActiveCart(device.session);

  expect(cart.customer.name).toBe('Rafi Traders');
  expect(cart.lines.reduce((count, line) => count + line.qty, 0)).toBe(3);
  expect(calculateCartTotals(cart)).toMatchObject({
    discountMinor: 135_00,
    totalMinor: 1_215_00,
  });
});

test('marks the line of the active cart whose price a queued edit has changed', async () => {
  const cart = await loadActiveCart(device.session);

  expect(cart.lines[1]).toMatchObject({previousPriceMinor: 1_200_00, unitPriceMinor: 1_250_00});
});

test('keeps the held cart with its part payment', async () => {
  const heldCarts = await listHeldCarts(device.session);

  expect(heldCarts.map(({cart}) => calculateCartTotals(cart))).toMatchObject([
    {totalMinor: 43_500_00, paidMinor: 10_000_00},
  ]);
});

test("sells the active cart under the device's next provisional number", async () => {
  const {session, listRows} = await openReleasedDevice('ownerDevice');
  const cart = await loadActiveCart(session);

  await confirmSale(session, cart, {
    payments: [{method: 'cash', trxId: null, amountMinor: 1_215_00}],
    cashTenderedMinor: null,
    emiTenure: null,
  });

  const sale = (await listRows('sales')).find(({id}) => id === cart.id);
  expect(sale.provisionalNo).toBe('BR1-2026-27-P1-18');
});
