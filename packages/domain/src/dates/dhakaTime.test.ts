import {
  getDhakaDate,
  getDhakaDayStart,
  getDhakaMonth,
  getDhakaTime,
  getFiscalYear,
  getNextDhakaMidnight,
} from './dhakaTime';

test.each([
  ['2026-06-30T17:59:59.999Z', '2026-06-30'],
  ['2026-06-30T18:00:00.000Z', '2026-07-01'],
])('the Dhaka date of %s is %s', (timestamp, expectedDate) => {
  expect(getDhakaDate(timestamp)).toBe(expectedDate);
});

test('the Dhaka month changes six hours before the UTC month', () => {
  expect(getDhakaMonth('2026-12-31T18:00:00.000Z')).toBe('2027-01');
});

test('the Dhaka time is six hours after UTC', () => {
  expect(getDhakaTime('2026-06-30T18:05:00.000Z')).toBe('00:05');
});

test('a Dhaka day starts at 18:00 UTC on the day before', () => {
  expect(getDhakaDayStart('2027-01-01').toISOString()).toBe('2026-12-31T18:00:00.000Z');
});

test.each([
  ['2027-01-07T17:59:59.999Z', '2027-01-07T18:00:00.000Z'],
  ['2027-01-07T18:00:00.000Z', '2027-01-08T18:00:00.000Z'],
])('the Dhaka midnight after %s is %s', (timestamp, expectedTimestamp) => {
  expect(getNextDhakaMidnight(new Date(timestamp)).toISOString()).toBe(expectedTimestamp);
});

test.each([
  ['2026-06-30T23:59+06:00', '2025-26'],
  ['2026-07-01T00:00+06:00', '2026-27'],
  ['2026-06-30T18:05Z', '2026-27'],
  ['2027-01-01T00:00+06:00', '2026-27'],
  ['2099-07-01T00:00+06:00', '2099-00'],
])('the fiscal year of %s is %s', (timestamp, expectedFiscalYear) => {
  expect(getFiscalYear(new Date(timestamp))).toBe(expectedFiscalYear);
});
