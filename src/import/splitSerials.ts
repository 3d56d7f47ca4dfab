import {hasImeiFormat, hasInvalidImeiChecksum, normalizeSerial} from '@torit/domain';

const SEPARATOR_PATTERN = /[\r\n\t,;]|IMEI(?:\s?[12])?[\s:]+/i;
/** Shorter words, and words without a digit, are parts of one serial that is printed in groups. */
const WHOLE_SERIAL_PATTERN = /^(?=.*\d).{5,}$/;
/** A row number, a column heading or punctuation that was copied with a list. */
const LABEL_PATTERN = /^(\d{1,4}|SERIAL|S\/?N|SL|NO|NUMBER)?[-–/.:)]*$/;

function isValidImei(serial: string): boolean {
  return hasImeiFormat(serial) && !hasInvalidImeiChecksum(serial);
}

/** A single-line field turns pasted line breaks into spaces, which can also be inside a serial. */
function splitLine(line: string): string[] {
  const serial = normalizeSerial(line);
  if (hasImeiFormat(serial)) {
    return [serial];
  }
  const imeis = serial.replace(/[-/]/g, '').match(/.{1,15}/g);
  if (imeis?.every(isValidImei)) {
    return imeis;
  }
  const tokens = line.trim().split(/\s+/).map(normalizeSerial);
  const isList =
    tokens.some(hasImeiFormat) || tokens.every(token => WHOLE_SERIAL_PATTERN.test(token));
  return isList ? tokens.filter(token => !LABEL_PATTERN.test(token)) : [serial];
}

/** Returns the normalized serials of a typed, scanned or pasted `text`. */
export function splitSerials(text: string): string[] {
  return text.split(SEPARATOR_PATTERN).flatMap(splitLine).filter(Boolean);
}
