import {addCalendarDays, addCalendarMonths, getMonthRange} from './calendarDates';

test.each([
  ['2026-12-31', 1, '2027-01-01'],
  ['2028-03-01', -1, '2028-02-29'],
])('%s plus %i days is %s', (date, dayCount, expectedDate) => {
  expect(addCalendarDays(date, dayCount)).toBe(expectedDate);
});

test.each([
  ['2027-01-31', 1, '2027-02-28'],
  ['2028-01-31', 1, '2028-02-29'],
  ['2027-01-15', -2, '2026-11-15'],
])('%s plus %i months is %s', (date, monthCount, expectedDate) => {
  expect(addCalendarMonths(date, monthCount)).toBe(expectedDate);
});

test('the range of a leap February ends on the 29th', () => {
  expect(getMonthRange('2028-02')).toEqual({firstDate: '2028-02-01', lastDate: '2028-02-29'});
});
