import {isExists} from 'date-fns/isExists';
import {addCalendarDays} from '../dates/calendarDates';
import {getDhakaDate} from '../dates/dhakaTime';
import {normalizeSearchText} from '../text/search';

const MAX_DATE_LENGTH = 80;
const SPREADSHEET_EPOCH = '1899-12-30';
const MONTH_PATTERNS = [
  /^(jan|জানু)/,
  /^(feb|ফেব)/,
  /^(mar|মার্চ)/,
  /^(apr|এপ্রি)/,
  /^(may|মে)/,
  /^(jun|জুন)/,
  /^(jul|জুল)/,
  /^(aug|আগ)/,
  /^(sep|সেপ)/,
  /^(oct|অক্টো)/,
  /^(nov|নভে)/,
  /^(dec|ডিসে)/,
];
const TIME_PATTERN =
  /(?:^|t| at | )(\d{1,2}):(\d{2})(?::\d{2}(?:[.:]\d+)?)? ?(?:([ap])\.?m\.?)? ?(z|utc|gmt)? ?(?:([+-])(\d{1,2}):?(\d{2})?)?(?=$|[ ,])/;
const DOTTED_TIME_PATTERN = / \d{1,2}\.\d{2}(\.\d{2})?( ?[ap]m)?$/;
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /;
const ORDINAL_PATTERN = /(\d)(?:st|nd|rd|th|লা|রা|ঠা|ই|শে)/;
const COMPACT_DATE_PATTERN = /^(20\d{2})(\d{2})(\d{2})(?:\d{6})?$/;

export type DateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';

/** A cell's `yyyy-MM-dd` date under each order; null where it is not a valid date. */
export type DateReadings = Record<DateOrder, string | null>;

const INVALID_READINGS: DateReadings = {dayFirst: null, monthFirst: null, yearFirst: null};

function isNumeric(text: string): boolean {
  return /^\d+$/.test(text);
}

function buildDate(yearText: string, monthText: string, dayText: string): string | null {
  const year = yearText.length === 2 ? `20${yearText}` : yearText;
  const month = isNumeric(monthText)
    ? Number(monthText)
    : MONTH_PATTERNS.findIndex(pattern => pattern.test(monthText)) + 1;
  const day = Number(dayText);
  return /^20\d{2}$/.test(year) && isExists(Number(year), month - 1, day)
    ? `${year}-${padNumber(month)}-${padNumber(day)}`
    : null;
}

function padNumber(value: number | string): string {
  return String(value).padStart(2, '0');
}

function createEqualReadings(date: string | null): DateReadings {
  return {dayFirst: date, monthFirst: date, yearFirst: date};
}

function parseCalendarDate(text: string): DateReadings {
  // A spreadsheet's serial number for a day from 2009 to 2064.
  if (/^[45]\d{4}([.,]\d+)?$/.test(text)) {
    return createEqualReadings(addCalendarDays(SPREADSHEET_EPOCH, parseInt(text, 10)));
  }
  const parts = text.replace(COMPACT_DATE_PATTERN, '$1-$2-$3').match(/\d+|[^\d\s,./'–-]+/g);
  if (parts?.length !== 3) {
    return INVALID_READINGS;
  }
  const [first, second, third] = parts;
  if (!isNumeric(first)) {
    return createEqualReadings(buildDate(third, first, second));
  }
  if (first.length === 4) {
    return createEqualReadings(buildDate(first, second, third));
  }
  const dayFirst = buildDate(third, second, first);
  return {
    dayFirst,
    monthFirst: isNumeric(second) ? buildDate(third, first, second) : dayFirst,
    yearFirst: third.length === 4 ? null : buildDate(first, second, third),
  };
}

/** A time without a zone is Dhaka time, which leaves `date` unchanged. */
function convertToDhakaDate(date: string | null, timeMatch: string[]): string | null {
  const [, hourText, minuteText, meridiem, zoneName, offsetSign, offsetHours, offsetMinutes] =
    timeMatch;
  if (date === null || !(zoneName || offsetSign)) {
    return date;
  }
  const hour = meridiem ? (Number(hourText) % 12) + (meridiem === 'p' ? 12 : 0) : hourText;
  const offset = offsetSign
    ? `${offsetSign}${padNumber(offsetHours)}:${offsetMinutes ?? '00'}`
    : 'Z';
  const timestamp = new Date(`${date}T${padNumber(hour)}:${minuteText}:00${offset}`);
  return Number.isNaN(timestamp.getTime()) ? null : getDhakaDate(timestamp);
}

export function parseDateReadings(cell: string): DateReadings {
  if (cell.length > MAX_DATE_LENGTH) {
    return INVALID_READINGS;
  }
  const text = normalizeSearchText(cell)
    .replace(WEEKDAY_PATTERN, '')
    .replace(ORDINAL_PATTERN, '$1');
  const timeMatch = TIME_PATTERN.exec(text);
  if (!timeMatch) {
    return parseCalendarDate(text.replace(DOTTED_TIME_PATTERN, ''));
  }
  const readings = parseCalendarDate(text.replace(timeMatch[0], ' ').trim());
  return {
    dayFirst: convertToDhakaDate(readings.dayFirst, timeMatch),
    monthFirst: convertToDhakaDate(readings.monthFirst, timeMatch),
    yearFirst: convertToDhakaDate(readings.yearFirst, timeMatch),
  };
}
