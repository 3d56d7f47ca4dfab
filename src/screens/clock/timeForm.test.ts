import {findTimeRangeError, timeFormSchema} from './timeForm';

const VALUES = {day: '8', month: '1', year: '2027', hour: '10', minute: '30', period: 'am'};

test.each([
  [{}, '2027-01-08T10:30+06:00'],
  [{day: '০৯', hour: '৩', minute: '০৫', period: 'pm'}, '2027-01-09T15:05+06:00'],
  [{hour: '12'}, '2027-01-08T00:30+06:00'],
  [{hour: '12', period: 'pm'}, '2027-01-08T12:30+06:00'],
])('reads %j as %s', (changes, expectedTimestamp) => {
  expect(timeFormSchema.parse({...VALUES, ...changes})).toEqual(new Date(expectedTimestamp));
});

test.each([
  [{day: '29', month: '2'}, 'day'],
  [{month: '13'}, 'month'],
  [{year: '27'}, 'year'],
  [{hour: '15'}, 'hour'],
  [{minute: ''}, 'minute'],
  [{period: undefined}, 'period'],
])('rejects %j at the field %s', (changes, expectedField) => {
  const {error} = timeFormSchema.safeParse({...VALUES, ...changes});

  expect(error.issues[0].path).toEqual([expectedField]);
});

test.each([
  ['2027-01-07T05:59Z', 'tooEarly'],
  ['2027-01-07T06:00Z', null],
  ['2028-01-07T06:00Z', 'tooLate'],
])('after a sync at 06:00:40, the range error of %s is %s', (timestamp, expectedError) => {
  const lastServerTimeMs = Date.parse('2027-01-07T06:00:40Z');

  expect(findTimeRangeError(new Date(timestamp), lastServerTimeMs)).toBe(expectedError);
});
