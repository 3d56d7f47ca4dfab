import {
  formatBin,
  formatPhone,
  hasInvalidImeiChecksum,
  isCardNumber,
  isRetailBarcode,
  normalizeSerial,
  parsePhone,
  requiresSerialConfirmation,
} from './identifiers';

test.each([
  [' sn-a1 ', 'SN-A1'],
  ['a১ ২', 'A12'],
  ['A1\uDCF1', 'A1'],
  ['A\u200B1\u0000\r\n', 'A1'],
  ['49-015420-323751-8', '490154203237518'],
  ['490154/20/323751/8', '490154203237518'],
  ['490154203237518/01', '490154203237518'],
  ['IMEI1: 490154203237518', '490154203237518'],
  ['imei 2 490154203237519', '490154203237519'],
  ['12345-67890-12345', '12345-67890-12345'],
  ['SN-490154203237518', 'SN-490154203237518'],
  ['2024/05/01', '2024/05/01'],
])('normalizeSerial(%j) is %s', (input, expectedSerial) => {
  expect(normalizeSerial(input)).toBe(expectedSerial);
});

test.each(['+880 1712-345678', '০১৭১২৩৪৫৬৭৮', '8801712345678', '00880 (1712) 345678'])(
  'parsePhone reads %s',
  input => {
    expect(parsePhone(input)).toBe('01712345678');
  },
);

test.each(['', '01212345678', '0171234567', '017123456789', '+911712345678'])(
  'parsePhone refuses %j',
  input => {
    expect(parsePhone(input)).toBeNull();
  },
);

test('formatPhone puts a dash after five digits', () => {
  expect(formatPhone('01712345678')).toBe('01712-345678');
});

test('formatBin puts a dash after nine digits', () => {
  expect(formatBin('0001234560101')).toBe('000123456-0101');
});

test.each([
  ['490154203237518', false],
  ['490154203237519', true],
  ['49015420323751', false],
  ['A1', false],
])('hasInvalidImeiChecksum(%j) is %p', (serial, expectedResult) => {
  expect(hasInvalidImeiChecksum(serial)).toBe(expectedResult);
});

test.each([
  ['4006381333931', true],
  ['4006381333932', false],
  ['194253401179', true],
  ['194253401178', false],
  ['490154203237518', false],
])('isRetailBarcode(%j) is %p', (code, expectedResult) => {
  expect(isRetailBarcode(code)).toBe(expectedResult);
});

test.each([
  ['490154203237519', true],
  ['49-015420-323751-9', true],
  ['4006381333931', true],
  ['194253401179', true],
  ['490154203237518', false],
  ['194253401178', false],
])('requiresSerialConfirmation(%j) is %p', (serial, expectedResult) => {
  expect(requiresSerialConfirmation(serial)).toBe(expectedResult);
});

test.each([
  ['4111 1111 1111 1111', true],
  ['VISA 4111-1111-1111-1111', true],
  ['4111111111111112', false],
  ['701512345678', false],
  ['APPROVED', false],
])('isCardNumber(%j) is %p', (input, expectedResult) => {
  expect(isCardNumber(input)).toBe(expectedResult);
});
