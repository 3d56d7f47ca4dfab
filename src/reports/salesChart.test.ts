import {buildSalesChart} from './salesChart';

test.each([
  ['2027-01', 31],
  ['2027-02', 28],
])('has a bar for each date of %s', (month, expectedBarCount) => {
  expect(buildSalesChart(month, []).bars).toHaveLength(expectedBarCount);
});

test.each([
  [950_00, 950, 'taka'],
  [43_500_00, 43.5, 'thousand'],
  [250_000_00, 2.5, 'lakh'],
])('shows %d poisha as %d in the unit %s', (grossMinor, expectedGross, expectedUnit) => {
  const {unit, bars} = buildSalesChart('2027-01', [{date: '2027-01-02', grossMinor}]);

  expect(unit).toBe(expectedUnit);
  expect(bars[1]).toEqual({dayOfMonth: 2, gross: expectedGross});
});
