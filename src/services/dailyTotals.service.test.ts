import {setUpShop} from '../../__tests__/support/fakeShop';
import {addUttaraDevice, returnFirstLine, sellAtPrice} from '../../__tests__/support/reportShop';
import {collectInstalment, stockSerializedProduct} from '../../dev/devices';
import {buildCustomer, buildTradeInPayload} from '../../dev/fixtures';
import {sumMoneyFlow} from '../reports/ledgerTotals';
import {calculateNetCash} from '../reports/salesTotals';
import {getHomeTotals} from './dailyTotals.service';

let device;

beforeEach(async () => {
  ({device} = await setUpShop());
});

function getTotals(date = '2027-01-07') {
  return getHomeTotals(device.session.database.orm, device.session.branchId, date);
}

/** Sells for 7,000.00: 1,000.00 down in cash and six instalments of 1,000.00. */
async function sellOnEmi() {
  const customer = buildCustomer();
  await device.commitOperation('customer.create', customer);
  return sellAtPrice(device, 7_000_00, {
    customer,
    emiTenure: {months: 6, markupPct: 0},
    payments: [
      {method: 'cash', amountMinor: 1_000_00, trxId: null},
      {method: 'emi', amountMinor: 6_000_00, trxId: null},
    ],
  });
}

test('splits an EMI sale into its down payment and the financed part', async () => {
  await sellOnEmi();

  expect((await getTotals()).amountsByMethod).toEqual({cash: 1_000_00, emi: 6_000_00});
});

test('counts a cash instalment as cash and not as a sale', async () => {
  const saleId = await sellOnEmi();
  device.clock.setTime('2027-02-07T12:00+06:00');

  await collectInstalment(device, saleId, 0);

  const totals = await getTotals('2027-02-07');
  expect(calculateNetCash(totals)).toBe(1_000_00);
  expect(totals.amountsByMethod).toEqual({});
});

test.each([
  ['cash', -1_150_00],
  ['walletA', 0],
])('counts a refund by %s on the date of the return', async (method, expectedNetCashMinor) => {
  const saleId = await sellAtPrice(device, 1_150_00);
  device.clock.setTime('2027-01-08T12:00+06:00');

  await returnFirstLine(device, saleId, {refunds: [{method, amountMinor: 1_150_00}]});

  const totals = await getTotals('2027-01-08');
  expect(sumMoneyFlow(totals.ledgerTotals, {method}).outMinor).toBe(1_150_00);
  expect(calculateNetCash(totals)).toBe(expectedNetCashMinor);
});

test.each([
  ['cash', -18_000_00],
  ['walletB', 0],
])('gives a trade-in paid by %s a net cash of %d', async (payoutMethod, expectedNetCashMinor) => {
  const {id: productId} = await stockSerializedProduct(device, []);
  const {branchId} = device.session;

  await device.commitOperation(
    'tradeIn.create',
    buildTradeInPayload({branchId, productId, payoutMethod, priceMinor: 18_000_00}),
  );

  expect(calculateNetCash(await getTotals())).toBe(expectedNetCashMinor);
});

test('excludes the sales of another branch', async () => {
  const uttaraDevice = await addUttaraDevice(device);
  await sellAtPrice(uttaraDevice, 1_150_00);
  await uttaraDevice.syncNow();

  await device.syncNow();

  expect(await getTotals()).toMatchObject({grossMinor: 0, ledgerTotals: []});
});

test('counts an instalment by bKash in the day’s bKash figure', async () => {
  const saleId = await sellOnEmi();

  await collectInstalment(device, saleId, 0, {method: 'walletA', trxId: 'BK7A2C9D1E'});

  expect(sumMoneyFlow((await getTotals()).ledgerTotals, {method: 'walletA'})).toEqual({
    inMinor: 1_000_00,
    outMinor: 0,
    netMinor: 1_000_00,
  });
});

test('does not count the financed part of an EMI sale as money received', async () => {
  await sellOnEmi();

  expect(sumMoneyFlow((await getTotals()).ledgerTotals, {}).inMinor).toBe(1_000_00);
});
