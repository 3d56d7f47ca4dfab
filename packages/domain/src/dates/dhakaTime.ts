import {fromZonedTime} from 'date-fns-tz/fromZonedTime';
import {getTimezoneOffset} from 'date-fns-tz/getTimezoneOffset';
import {addCalendarDays} from './calendarDates';

// Bangladesh has no daylight saving time, and an offset needs no platform time zone data.
const DHAKA_OFFSET = '+06:00';
const DHAKA_OFFSET_MS = getTimezoneOffset(DHAKA_OFFSET);
const FISCAL_YEAR_START_MONTH = 7;

export interface Clock {
  getCurrentTime(): Date;
}

// `formatInTimeZone` is an hour off inside the daylight saving gap of the device's own zone.
function formatDhakaIsoString(timestamp: Date | string): string {
  return new Date(new Date(timestamp).getTime() + DHAKA_OFFSET_MS).toISOString();
}

/** Returns the date of `timestamp` in Dhaka as `yyyy-MM-dd`. */
export function getDhakaDate(timestamp: Date | string): string {
  return formatDhakaIsoString(timestamp).slice(0, 10);
}

/** Returns the month of `timestamp` in Dhaka as `yyyy-MM`. */
export function getDhakaMonth(timestamp: Date | string): string {
  return formatDhakaIsoString(timestamp).slice(0, 7);
}

/** Returns the time of `timestamp` in Dhaka as `HH:mm`. */
export function getDhakaTime(timestamp: Date | string): string {
  return formatDhakaIsoString(timestamp).slice(11, 16);
}

/** Returns the instant at which `date` (`yyyy-MM-dd`) begins in Dhaka. */
export function getDhakaDayStart(date: string): Date {
  return fromZonedTime(`${date}T00:00:00`, DHAKA_OFFSET);
}

export function getNextDhakaMidnight(timestamp: Date): Date {
  return getDhakaDayStart(addCalendarDays(getDhakaDate(timestamp), 1));
}

/** Returns the July–June fiscal year of `timestamp` in Dhaka, such as `2026-27`. */
export function getFiscalYear(timestamp: Date): string {
  const month = getDhakaMonth(timestamp);
  const year = Number(month.slice(0, 4));
  const startYear = Number(month.slice(5)) >= FISCAL_YEAR_START_MONTH ? year : year - 1;
  return `${startYear}-${String(startYear + 1).slice(-2)}`;
}
