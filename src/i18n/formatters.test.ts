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
  [bn, '১ জুলাই ২০২৬, ১২:০৫ AM'],
])('formats a timestamp in Dhaka time (%#)', (formatters, expectedText) => {
  expect(formatters.formatDateTime('2026-06-30T18:05:00.000Z')).toBe(expectedText);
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
