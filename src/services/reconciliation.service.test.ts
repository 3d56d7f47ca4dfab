import {setUpShop} from '../../__tests__/support/fakeShop';
import {returnFirstLine} from '../../__tests__/support/reportShop';
import {addDevice, sellLines, stockBulkProduct, voidSale} from '../../dev/devices';
import {buildBulkLine} from '../../dev/fixtures';
import {outbox} from '../database/schema';
import {reconcileMonth} from './reconciliation.service';
import {deleteStatement, uploadStatement} from './statement.service';

const SCOPE = {provider: 'walletA', month: '2027-01'};
let device;
let cable;

beforeEach(async () => {
  ({device} = await setUpShop());
  cable = await stockBulkProduct(device, 1_000);
});

/** Makes one sale with a bKash payment of ৳50 for each of `trxIds`. */
function sellByWallet(trxIds, sellingDevice = device) {
  return sellLines(sellingDevice, [buildBulkLine(cable, {qty: trxIds.length})], {
    payments: trxIds.map(trxId => ({method: 'walletA', trxId, amountMinor: 50_00})),
  });
}

function uploadRows(trxIds, {provider = 'walletA', date = '2027-01-07', amountMinor = 50_00} = {}) {
  const rows = trxIds.map(trxId => ({trxId, amountMinor, date}));
  return uploadStatement(device.session, {provider, fileName: 'bkash.csv', rows});
}

function listOutbox() {
  return device.session.database.orm.select().from(outbox);
}

test('downloads the payments of other devices first', async () => {
  const cashierDevice = await addDevice(device, {roles: ['cashier']});
  await sellByWallet(['BK000001'], cashierDevice);
  await cashierDevice.syncNow();
  await uploadRows(['BK000001']);

  expect((await reconcileMonth(device.session, SCOPE)).groups.matched).toHaveLength(1);
});

test('omits a voided payment that is in no statement', async () => {
  await voidSale(device, await sellByWallet(['BK000001']));

  expect((await reconcileMonth(device.session, SCOPE)).groups.onlyRecorded).toEqual([]);
});

test('expects the statement to pay back a voided payment that it received', async () => {
  await voidSale(device, await sellByWallet(['BK000001']));
  await uploadRows(['BK000001']);

  expect((await reconcileMonth(device.session, SCOPE)).groups).toMatchObject({
    matched: [{payment: {amountMinor: 50_00}}],
    onlyRecorded: [{payment: {amountMinor: -50_00}}],
  });
});

test('matches the second sale when a voided one is entered again', async () => {
  await voidSale(device, await sellByWallet(['BK000001']));
  const saleId = await sellByWallet(['BK000001']);
  await uploadRows(['BK000001']);

  expect((await reconcileMonth(device.session, SCOPE)).groups).toMatchObject({
    matched: [{payment: {saleId}}],
    onlyRecorded: [],
  });
});

test('matches a refund by its amount and date', async () => {
  await returnFirstLine(device, await sellByWallet(['BK000001']));
  await uploadRows(['BK000002'], {amountMinor: -50_00});

  expect((await reconcileMonth(device.session, SCOPE)).groups.matched).toMatchObject([
    {payment: {paymentType: 'refund'}, row: {trxId: 'BK000002'}},
  ]);
});

test("ignores another provider's statement", async () => {
  await sellByWallet(['BK000001']);
  await uploadRows(['BK000001'], {provider: 'walletB'});

  expect((await reconcileMonth(device.session, SCOPE)).groups.onlyRecorded).toHaveLength(1);
});

test("finds a payment in the next month's statement", async () => {
  device.clock.setTime('2027-01-31T17:50:00.000Z');
  await sellByWallet(['BK000001']);
  await uploadRows(['BK000001'], {date: '2027-02-01'});

  expect((await reconcileMonth(device.session, SCOPE)).groups.matched).toHaveLength(1);
});

test.each([
  [['2026-12-05', '2026-12-31', '2027-01-01'], false],
  [['2026-12-31', '2027-01-01'], false],
  [['2027-01-31', '2027-02-05', '2027-02-20'], false],
  [['2027-01-01'], true],
  [['2026-11-05', '2026-12-05', '2027-01-20'], true],
])('a statement of %j counts as one for January: %s', async (dates, expectedResult) => {
  const rows = dates.map(date => ({trxId: '', amountMinor: 50_00, date}));
  await uploadStatement(device.session, {provider: 'walletA', fileName: 'bkash.csv', rows});

  expect((await reconcileMonth(device.session, SCOPE)).hasMonthStatement).toBe(expectedResult);
});

test('marks payments in operations of at most 500', async () => {
  const trxIds = Array.from({length: 510}, (_, index) => `BK${100_000 + index}`);
  for (let offset = 0; offset < trxIds.length; offset += 10) {
    await sellByWallet(trxIds.slice(offset, offset + 10));
  }
  await uploadRows(trxIds);

  await reconcileMonth(device.session, SCOPE);

  expect((await listOutbox()).map(({payload}) => payload.paymentIds.length)).toEqual([500, 10]);
});

test('writes nothing for payments that are already reconciled', async () => {
  await sellByWallet(['BK000001']);
  await uploadRows(['BK000001']);
  await reconcileMonth(device.session, SCOPE);

  await reconcileMonth(device.session, SCOPE);

  expect(await listOutbox()).toEqual([]);
});

test('clears the flag of a payment whose statement was deleted', async () => {
  await sellByWallet(['BK000001']);
  const {id} = await uploadRows(['BK000001']);
  await reconcileMonth(device.session, SCOPE);
  await deleteStatement(device.session, id);

  await reconcileMonth(device.session, SCOPE);

  expect(await device.listRows('payments')).toMatchObject([{reconciled: false}]);
});
