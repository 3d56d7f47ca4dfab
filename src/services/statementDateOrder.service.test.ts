import {setUpShop} from '../../__tests__/support/fakeShop';
import {sellLines, stockBulkProduct} from '../../dev/devices';
import {buildBulkLine} from '../../dev/fixtures';
import {inferDateOrder} from './statementDateOrder.service';

const PAYMENT_DATE = '2027-01-07';
const SWAPPED_DATE = '2027-07-01';
let device;

beforeEach(async () => {
  ({device} = await setUpShop());
  await sellLines(device, [buildBulkLine(await stockBulkProduct(device, 2), {qty: 2})], {
    payments: [
      {method: 'walletA', trxId: 'BK000001', amountMinor: 50_00},
      {method: 'card', trxId: null, amountMinor: 50_00},
    ],
  });
});

function inferOrderOfRow(datesByOrder, {provider = 'walletA', month, trxId}) {
  const alternatives = Object.entries(datesByOrder).map(([dateOrder, date]) => ({
    dateOrder,
    rows: [{trxId, amountMinor: 50_00, date}],
  }));
  return inferDateOrder(device.session.database.orm, {provider, month, alternatives});
}

test.each([
  ['dayFirst', {dayFirst: PAYMENT_DATE, monthFirst: SWAPPED_DATE}],
  ['monthFirst', {dayFirst: SWAPPED_DATE, monthFirst: PAYMENT_DATE}],
])('infers %s from a payment with the same ID, in any month', async (expectedOrder, dates) => {
  expect(await inferOrderOfRow(dates, {month: '2027-07', trxId: 'BK000001'})).toBe(expectedOrder);
});

test('infers the order from the amount of a card payment', async () => {
  const dates = {dayFirst: SWAPPED_DATE, monthFirst: PAYMENT_DATE};

  const dateOrder = await inferOrderOfRow(dates, {provider: 'card', month: '2027-01', trxId: ''});

  expect(dateOrder).toBe('monthFirst');
});

test.each([
  ['2027-01', 'dayFirst'],
  ['2027-07', null],
  ['2027-03', null],
])('without a payment, 07/01/2027 in the month %s is %s', async (month, expectedOrder) => {
  const dates = {dayFirst: PAYMENT_DATE, monthFirst: SWAPPED_DATE};

  expect(await inferOrderOfRow(dates, {month, trxId: 'UNKNOWN1'})).toBe(expectedOrder);
});

test('does not infer day first from the month if that omits a row', async () => {
  const rows = ['2026-12-12', '2026-12-14'].map(date => ({trxId: '', amountMinor: 50_00, date}));

  const dateOrder = await inferDateOrder(device.session.database.orm, {
    provider: 'card',
    month: '2026-12',
    alternatives: [
      {dateOrder: 'dayFirst', rows: [rows[0]]},
      {dateOrder: 'monthFirst', rows},
    ],
  });

  expect(dateOrder).toBeNull();
});
