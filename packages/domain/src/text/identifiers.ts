import {convertToAsciiDigits} from './digits';
import {removeUnpairedSurrogates} from './surrogates';

const INVISIBLE_CHARACTER_PATTERN = /[\s\p{Cc}\p{Cf}]/gu;

/** Returns a serial or transaction ID without whitespace, in upper case and ASCII digits. */
export function normalizeSerial(input: string): string {
  return convertToAsciiDigits(removeUnpairedSurrogates(input))
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .toUpperCase();
}

/** Returns a typed number such as a BIN or NID without its whitespace, dashes and parentheses. */
export function normalizeDigitString(input: string): string {
  return normalizeSerial(input).replace(/[-–()]/g, '');
}

/** Returns a Bangladeshi mobile number as `01XXXXXXXXX`, or null if `input` is not one. */
export function parsePhone(input: string): string | null {
  return /^(?:\+88|0088|88)?(01[3-9]\d{8})$/.exec(normalizeDigitString(input))?.[1] ?? null;
}

export function formatPhone(phone: string): string {
  return `${phone.slice(0, 5)}-${phone.slice(5)}`;
}

export function formatBin(bin: string): string {
  return `${bin.slice(0, 9)}-${bin.slice(9)}`;
}

function listDigitsFromRight(digitString: string): number[] {
  return [...digitString].map(Number).reverse();
}

function passesLuhnCheck(digitString: string): boolean {
  const checksum = listDigitsFromRight(digitString).reduce((sum, digit, index) => {
    const weightedDigit = index % 2 === 0 ? digit : digit * 2;
    return sum + (weightedDigit > 9 ? weightedDigit - 9 : weightedDigit);
  }, 0);
  return checksum % 10 === 0;
}

export function hasImeiFormat(serial: string): boolean {
  return /^\d{15}$/.test(serial);
}

/** Returns whether `serial` has 15 digits and a wrong check digit, which suggests a typing error. */
export function hasInvalidImeiChecksum(serial: string): boolean {
  return hasImeiFormat(serial) && !passesLuhnCheck(serial);
}

function passesGtinCheck(digitString: string): boolean {
  const checksum = listDigitsFromRight(digitString).reduce(
    (sum, digit, index) => sum + digit * (index % 2 === 0 ? 1 : 3),
    0,
  );
  return checksum % 10 === 0;
}

export function isEan13(code: string): boolean {
  return /^\d{13}$/.test(code) && passesGtinCheck(code);
}

function isUpcA(code: string): boolean {
  return /^\d{12}$/.test(code) && passesGtinCheck(code);
}

/** Returns whether `code` is a valid EAN-13 or UPC-A, which identifies a model and not a unit. */
export function isRetailBarcode(code: string): boolean {
  return isEan13(code) || isUpcA(code);
}

/**
 * Returns whether a valid `serial` is probably a mistyped IMEI or a product's barcode. A UPC-A
 * cannot be refused, because one in ten 12-digit serials has its check digit by chance.
 */
export function requiresSerialConfirmation(serial: string): boolean {
  return hasInvalidImeiChecksum(serial) || isUpcA(serial);
}

/** Ignores text around the digits, such as the name of the card network. */
export function isCardNumber(input: string): boolean {
  return normalizeDigitString(input)
    .split(/\D+/)
    .some(digitString => /^\d{13,19}$/.test(digitString) && passesLuhnCheck(digitString));
}
