import {convertToAsciiDigits} from './digits';
import {removeUnpairedSurrogates} from './surrogates';

const INVISIBLE_CHARACTER_PATTERN = /[\s\p{Cc}\p{Cf}]/gu;

/** Returns a barcode or transaction ID without whitespace, in upper case and ASCII digits. */
export function normalizeCode(input: string): string {
  return convertToAsciiDigits(removeUnpairedSurrogates(input))
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .toUpperCase();
}

/** Returns the 15 digits in `code`, without separators, a label or a software version such as `/01`. */
function extractImeiDigits(code: string): string | undefined {
  const text = code.replace(/\/\d\d$/, '').replace(/[-–/:]/g, '');
  return /^(?:IMEI[12]?)?(\d{15})$/.exec(text)?.[1];
}

/**
 * Like `normalizeCode`, but returns an IMEI as its 15 digits, however it is written. Digits with no
 * label and a wrong check digit are another kind of serial, which keeps its separators.
 */
export function normalizeSerial(input: string): string {
  const code = normalizeCode(input);
  const imei = extractImeiDigits(code);
  return imei && (code.startsWith('IMEI') || passesLuhnCheck(imei)) ? imei : code;
}

/**
 * Returns the serials that a unit named by `input` may have, as written first. An IMEI that was
 * received as two units keeps its separators in one of them, because serials are unique.
 */
export function listSerialForms(input: string): string[] {
  return [...new Set([normalizeCode(input), normalizeSerial(input)])];
}

/** Returns a typed number such as a BIN or NID without its whitespace, dashes and parentheses. */
export function normalizeDigitString(input: string): string {
  return normalizeCode(input).replace(/[-–()]/g, '');
}

/** Returns a Bangladeshi mobile number as `01XXXXXXXXX`, or null if `input` is not one. */
export function parsePhone(input: string): string | null {
  return /^(?:\+88|0088|88)?(01[3-9]\d{8})$/.exec(normalizeDigitString(input))?.[1] ?? null;
}

/** Like `parsePhone`, but also reads a landline or IP phone with its area code. */
export function parseCustomerPhone(input: string): string | null {
  const landline = /^(?:\+88|0088|88)?(0[2-9]\d{6,9})$/.exec(normalizeDigitString(input))?.[1];
  return landline ?? parsePhone(input);
}

/** Area codes other than 02 vary in length, so those landlines get no dash. */
export function formatPhone(phone: string): string {
  return phone.replace(/^(01\d{3}|02)/, '$1-');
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
  const imei = extractImeiDigits(serial);
  return imei !== undefined && !passesLuhnCheck(imei);
}

function passesGtinCheck(digitString: string): boolean {
  const checksum = listDigitsFromRight(digitString).reduce(
    (sum, digit, index) => sum + digit * (index % 2 === 0 ? 1 : 3),
    0,
  );
  return checksum % 10 === 0;
}

/** Returns whether `code` is a valid EAN-13 or UPC-A, which identifies a model and not a unit. */
export function isRetailBarcode(code: string): boolean {
  return /^\d{12,13}$/.test(code) && passesGtinCheck(code);
}

/**
 * Returns whether a valid `serial` is probably a mistyped IMEI or a product's barcode. A barcode
 * cannot be refused, because one in ten serials of 12 or 13 digits has its check digit by chance.
 */
export function requiresSerialConfirmation(serial: string): boolean {
  return hasInvalidImeiChecksum(serial) || isRetailBarcode(serial);
}

/** Ignores text around the digits, such as the name of the card network. */
export function isCardNumber(input: string): boolean {
  return normalizeDigitString(input)
    .replace(/\d{4}(\/\d{4}){3}/, digitGroups => digitGroups.replaceAll('/', ''))
    .split(/\D+/)
    .some(digitString => /^\d{13,19}$/.test(digitString) && passesLuhnCheck(digitString));
}

/** Release 1.0.0 required a BIN, so its invoices from unregistered shops have this one. */
export const ZERO_BIN = '0000000000000';
