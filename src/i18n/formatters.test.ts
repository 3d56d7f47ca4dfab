import {buildSerializedProduct} from '../../dev/fixtures';
import {FORMATTERS_BY_LANGUAGE} from './formatters';

const {bn, en} = FORMATTERS_BY_LANGUAGE;

test.each([
  [en, 'Thu, 7 Jan 2027'],
  [bn, 'বৃহ, ৭ জানু ২০২৭'],
])('formats a date with its weekday (%#)', (formatters, expectedText) => {
  expect(formatters.formatDateWithWeekday('2027-01-07')).toBe(expectedText);
});

test.each([
  [en, '1 Jul 2026, 12:05 AM'],
  [bn, '১ জুলাই ২০২৬, রাত ১২:০৫'],
])('formats a timestamp in Dhaka time (%#)', (formatters, expectedText) => {
  expect(formatters.formatDateTime('2026-06-30T18:05:00.000Z')).toBe(expectedText);
});

test.each([
  ['00:00', '12:00 AM', 'রাত ১২:০০'],
  ['03:59', '3:59 AM', 'রাত ৩:৫৯'],
  ['04:00', '4:00 AM', 'ভোর ৪:০০'],
  ['06:00', '6:00 AM', 'সকাল ৬:০০'],
  ['11:59', '11:59 AM', 'সকাল ১১:৫৯'],
  ['12:00', '12:00 PM', 'দুপুর ১২:০০'],
  ['15:00', '3:00 PM', 'বিকাল ৩:০০'],
  ['18:00', '6:00 PM', 'সন্ধ্যা ৬:০০'],
  ['20:00', '8:00 PM', 'রাত ৮:০০'],
  ['23:59', '11:59 PM', 'রাত ১১:৫৯'],
])('formats %s in Dhaka as %s and %s', (time, expectedEnglish, expectedBengali) => {
  const timestamp = `2027-01-07T${time}:00+06:00`;

  expect([en.formatTime(timestamp), bn.formatTime(timestamp)]).toEqual([
    expectedEnglish,
    expectedBengali,
  ]);
});

test('formats a month in Bengali', () => {
  expect(bn.formatMonth('2026-12')).toBe('ডিসেম্বর ২০২৬');
});

test('formats a BIN with its dash in Bengali digits', () => {
  expect(bn.formatBin('0001234560101')).toBe('০০০১২৩৪৫৬-০১০১');
});

test.each([
  ['Galaxy A55', 'Samsung · 8/256 GB'],
  ['Samsung Galaxy A55', '8/256 GB'],
])('formats the details of %s as %s', (nameEn, expectedText) => {
  expect(en.formatProductDetails(buildSerializedProduct({nameEn}))).toBe(expectedText);
});

test.each([
  ['৳24,999', en, 24_999_00],
  ['৳12.50', en, 12_50],
  ['৳১,০০০', bn, 1_000_00],
])('formats the price %s', (expectedText, formatters, amountMinor) => {
  expect(formatters.formatPrice(amountMinor)).toBe(expectedText);
});
