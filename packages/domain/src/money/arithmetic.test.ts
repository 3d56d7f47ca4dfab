import fc from 'fast-check';
import {LIMITS} from '../validation/limits';
import {allocateAmount, calculateIncludedVat, calculatePercentage, scaleAmount} from './arithmetic';

test.each([
  [115_00, 15, 15_00],
  [150_00, 15, 19_57],
  [1_500_00, 15, 195_65],
  [107_50, 7.5, 7_50],
  [100_00, 0, 0],
  [1, 100, 1],
  [99_99_99_999_99, 15, 13_04_34_782_61],
])('%i poisha at %f%% includes %i poisha of VAT', (amountMinor, vatRatePct, expectedMinor) => {
  expect(calculateIncludedVat(amountMinor, vatRatePct)).toBe(expectedMinor);
});

test.each([
  [25, 2_000_00, 500_00],
  [1.15, 10_00, 12],
  [10, 4, 0],
  [10, 5, 1],
])('%f%% of %i poisha rounds half up to %i', (ratePct, amountMinor, expectedMinor) => {
  expect(calculatePercentage(amountMinor, ratePct)).toBe(expectedMinor);
});

test('scaleAmount is exact when the product exceeds 2^53', () => {
  expect(scaleAmount(99_999_999_998, 50_000_000_000, 99_999_999_999)).toBe(49_999_999_999);
});

describe('allocateAmount', () => {
  test.each([
    ['gives a tie to the lowest index', 10, [1, 1, 1], [4, 3, 3]],
    ['rounds up the largest remainder', 10, [1, 2], [3, 7]],
    ['gives nothing to a zero weight', 1, [0, 1, 1], [0, 1, 0]],
    ['splits zero among zero weights', 0, [0, 0], [0, 0]],
  ])('%s', (_description, amountMinor, weights, expectedShares) => {
    expect(allocateAmount(amountMinor, weights)).toEqual(expectedShares);
  });

  test('gives equal weights shares that differ by at most one poisha', () => {
    const weightCounts = fc.integer({min: 1, max: LIMITS.cartLineCount});
    const property = fc.property(fc.nat(), weightCounts, (amountMinor, weightCount) => {
      const shares = allocateAmount(amountMinor, Array(weightCount).fill(7));

      expect(Math.max(...shares) - Math.min(...shares)).toBeLessThanOrEqual(1);
    });

    fc.assert(property, {seed: 1});
  });
});
