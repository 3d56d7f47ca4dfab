import {execFileSync} from 'node:child_process';

// Clocks skip 02:00 on 2027-03-14 in New York, and 00:00 on 2027-03-28 in Beirut.
const SCRIPT = `
  const dates = {...require('./calendarDates'), ...require('./dhakaTime')};
  JSON.stringify({
    offsetMinutes: -new Date('2027-01-01T00:00Z').getTimezoneOffset(),
    timeInSkippedHour: dates.getDhakaTime('2027-03-13T20:30Z'),
    date: dates.getDhakaDate('2026-06-30T18:05Z'),
    fiscalYear: dates.getFiscalYear(new Date('2026-06-30T18:05Z')),
    dayStartInSkippedHour: dates.getDhakaDayStart('2027-03-28'),
    nextMidnight: dates.getNextDhakaMidnight(new Date('2027-03-14T07:30Z')),
    dayAfterClockChange: dates.addCalendarDays('2027-11-07', 1),
    dueDate: dates.addCalendarMonths('2027-01-28', 2),
    monthRange: dates.getMonthRange('2027-03'),
  });
`;

// Jest gives tests a copy of process.env, so only a child process can have another time zone.
function runScript(timeZone) {
  const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--print', SCRIPT], {
    cwd: __dirname,
    env: {...process.env, TZ: timeZone},
    encoding: 'utf8',
  });
  return JSON.parse(output);
}

test.each([
  ['America/New_York', -300],
  ['Asia/Beirut', 120],
  ['Asia/Dhaka', 360],
  ['Pacific/Kiritimati', 840],
  ['Pacific/Pago_Pago', -660],
])('dates are the same on a device in %s', (timeZone, offsetMinutes) => {
  expect(runScript(timeZone)).toEqual({
    offsetMinutes,
    timeInSkippedHour: '02:30',
    date: '2026-07-01',
    fiscalYear: '2026-27',
    dayStartInSkippedHour: '2027-03-27T18:00:00.000Z',
    nextMidnight: '2027-03-14T18:00:00.000Z',
    dayAfterClockChange: '2027-11-08',
    dueDate: '2027-03-28',
    monthRange: {firstDate: '2027-03-01', lastDate: '2027-03-31'},
  });
});
