import {calculateChange, sumPaymentsByMethod} from './payments';

const PAYMENTS = [
  {method: 'cash', amountMinor: 800_00},
  {method: 'card', amountMinor: 300_00},
  {method: 'cash', amountMinor: 50_00},
];

test.each([
  ['cash', 850_00],
  ['emi', 0],
])('the %s payments sum to %i poisha', (method, expectedMinor) => {
  expect(sumPaymentsByMethod(PAYMENTS, method)).toBe(expectedMinor);
});

test.each([
  [1_000_00, 150_00],
  [null, 0],
  [800_00, -50_00],
])('tendering %p for 850.00 in cash gives change of %i', (cashTenderedMinor, expectedMinor) => {
  expect(calculateChange(PAYMENTS, cashTenderedMinor)).toBe(expectedMinor);
});
