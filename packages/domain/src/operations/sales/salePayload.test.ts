import {
  buildBulkLine,
  buildBulkProduct,
  buildCustomer,
  buildSalePayload,
  buildSerializedLine,
  buildSerializedProduct,
} from '../../../../../dev/fixtures';
import {generateId} from '../../entities/ids';
import {salePayloadSchema} from './salePayload';

const CABLE_LINE = buildBulkLine(buildBulkProduct());
const PHONE_LINE = buildSerializedLine(buildSerializedProduct(), generateId(), 'A1');
const EMI_TENURE = {months: 6, markupPct: 0};

function buildPayments(method, trxId = null, amountMinor = 50_00) {
  return [{method, trxId, amountMinor}];
}

function parseSale(overrides) {
  return salePayloadSchema.parse(
    buildSalePayload({branchId: generateId(), lines: [CABLE_LINE], ...overrides}),
  );
}

test.each([
  ['200 lines', {lines: Array(200).fill(CABLE_LINE)}],
  ['the largest total', {lines: [{...CABLE_LINE, unitPriceMinor: 99_99_99_999_99}]}],
  ['a card payment without a reference', {payments: buildPayments('card')}],
])('accepts %s', (_description, overrides) => {
  expect(parseSale(overrides)).toMatchObject(overrides);
});

test('removes U+0000 from a name instead of refusing the sale', () => {
  const {lines} = parseSale({lines: [{...CABLE_LINE, nameEn: '\u0000'}]});

  expect(lines[0].nameEn).toBe('');
});

test.each([
  ['no lines', {lines: []}, 'too_small'],
  ['201 lines', {lines: Array(201).fill(CABLE_LINE)}, 'too_big'],
  ['an underpayment', {payments: buildPayments('cash', null, 49_99)}, 'payments sum to 4999'],
  ['an overpayment', {payments: buildPayments('cash', null, 50_01)}, 'payments sum to 5001'],
  ['a discount above the subtotal', {discountMinor: 50_01}, 'totalMinor is -1'],
  ['too little cash tendered', {cashTenderedMinor: 49_99}, 'cashTenderedMinor 4999'],
  ['an empty wallet ID', {payments: buildPayments('walletA', '')}, 'invalid_trx_id'],
  [
    'a card number',
    {payments: buildPayments('card', '4111111111111111')},
    'invalid_card_reference',
  ],
  ['one unit on two lines', {lines: [PHONE_LINE, PHONE_LINE]}, 'repeat a stockUnitId'],
  ['two of one unit', {lines: [{...PHONE_LINE, qty: 2}]}, 'must have qty 1'],
  ['a tenure without an EMI payment', {emiTenure: EMI_TENURE}, 'require each other'],
  ['an EMI payment without a tenure', {payments: buildPayments('emi')}, 'require each other'],
  [
    'EMI for a customer without a phone',
    {payments: buildPayments('emi'), emiTenure: EMI_TENURE, customer: buildCustomer({phone: null})},
    'requires customer.phone',
  ],
  [
    'a subtotal above the limit',
    {lines: [{...CABLE_LINE, qty: 2, unitPriceMinor: 50_00_00_000_00}], discountMinor: 1},
    'subtotalMinor 100000000000 exceeds',
  ],
])('refuses %s', (_description, overrides, expectedMessage) => {
  expect(() => parseSale(overrides)).toThrow(expectedMessage);
});
