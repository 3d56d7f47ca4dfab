import {calculateWarrantyUntil, isWarrantyValid} from './warranty';

test.each([
  ['2027-01-07', 12, '2028-01-07'],
  ['2026-08-31', 6, '2027-02-28'],
  ['2027-01-07', 0, null],
])('a sale on %s with %i months has a warranty until %p', (saleDate, months, expectedDate) => {
  expect(calculateWarrantyUntil(saleDate, months)).toBe(expectedDate);
});

test.each([
  ['2028-01-07', '2028-01-07', true],
  ['2028-01-07', '2028-01-08', false],
  [null, '2027-01-07', false],
])('isWarrantyValid(%p, %p) is %p', (warrantyUntil, date, expectedResult) => {
  expect(isWarrantyValid(warrantyUntil, date)).toBe(expectedResult);
});
