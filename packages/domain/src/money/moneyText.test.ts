import fc from 'fast-check';
import {LIMITS} from '../validation/limits';
import {
  formatAmount,
  formatDecimalAmount,
  formatMoney,
  formatMoneyInput,
  parseMoney,
} from './moneyText';

describe('parseMoney', () => {
  test.each([
    ['1,250.5', 125050],
    ['৳1250.50', 125050],
    ['১,২৫০.৫০', 125050],
    [' Tk. 1,250/- ', 125000],
    ['১২৫০ টাকা', 125000],
    ['1,23,456', 12345600],
    ['123,456', 12345600],
    ['19.99', 1999],
    ['.5', 50],
    ['5.', 500],
    ['0', 0],
  ])('reads %j as %i poisha', (input, expectedMinor) => {
    expect(parseMoney(input)).toBe(expectedMinor);
  });

  test.each(['', '.', '৳', 'abc', '-5', '1.234', '12,50', '1.2.3', '1e3', '1 2', '9'.repeat(20)])(
    'refuses %j',
    input => {
      expect(parseMoney(input)).toBeNull();
    },
  );

  test.each([formatMoney, formatAmount, formatMoneyInput])('reads the output of %p', format => {
    const amounts = fc.integer({min: 0, max: LIMITS.amountMinor});
    const property = fc.property(amounts, fc.constantFrom('bn', 'en'), (amountMinor, language) => {
      expect(parseMoney(format(amountMinor, language))).toBe(amountMinor);
    });

    fc.assert(property, {seed: 1});
  });
});

test.each([
  [1_23_456_00, 'en', '৳1,23,456.00'],
  [1_23_456_00, 'bn', '৳১,২৩,৪৫৬.০০'],
  [99_99_99_999_99, 'en', '৳99,99,99,999.99'],
  [5, 'en', '৳0.05'],
  [-0, 'en', '৳0.00'],
  [-1_500_00, 'en', '-৳1,500.00'],
])('formatMoney writes %i poisha in %s as %s', (amountMinor, language, expectedText) => {
  expect(formatMoney(amountMinor, language)).toBe(expectedText);
});

test('formatDecimalAmount writes a sign and no separators', () => {
  expect(formatDecimalAmount(-1_250_50)).toBe('-1250.50');
});

test('formatMoneyInput omits zero poisha', () => {
  expect(formatMoneyInput(1_200_00, 'en')).toBe('1200');
});
