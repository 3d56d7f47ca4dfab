import {convertToAsciiDigits, formatNumber, localizeDigits} from './digits';

test('convertToAsciiDigits changes only Bengali digits', () => {
  expect(convertToAsciiDigits('কেবল ০১২৩৪৫৬৭৮৯')).toBe('কেবল 0123456789');
});

test.each([
  ['bn', '০১২৩৪-৫৬৭৮৯'],
  ['en', '01234-56789'],
])('localizeDigits writes the digits of %s', (language, expectedText) => {
  expect(localizeDigits('01234-56789', language)).toBe(expectedText);
});

test.each([
  [999, 'en', '999'],
  [1000, 'en', '1,000'],
  [12345678, 'en', '1,23,45,678'],
  [-1234.5678, 'en', '-1,234.5678'],
  [100000, 'bn', '১,০০,০০০'],
])('formatNumber writes %f in %s as %s', (value, language, expectedText) => {
  expect(formatNumber(value, language)).toBe(expectedText);
});
