import {
  barcodeSchema,
  convertToAsciiDigits,
  hasImeiFormat,
  isRoundedIdentifier,
  removeNumberFormat,
  requiresSerialConfirmation,
  serialInputSchema,
  type StockUnit,
} from '@torit/domain';
import {splitSerials} from '../splitSerials';
import type {ErrorReporter} from './importErrors';

const IDENTIFIER_SCHEMAS = {barcode: barcodeSchema, serial: serialInputSchema};
const SECOND_IMEI_LABEL_PATTERN = /[,;]?\s?imei ?2[:\s-]+/gi;
/** The two IMEIs of one dual-SIM phone. */
const IMEI_PAIR_PATTERN = /^(?:imei ?1?\W+)?(\d{15}) ?\/ ?(\d{15})$/i;

export type UnitSerials = Pick<StockUnit, 'serial' | 'secondarySerial'>;

/** Returns null, and reports why, unless `cell` is an intact barcode or serial. */
export function parseIdentifier(
  cell: string,
  identifierType: keyof typeof IDENTIFIER_SCHEMAS,
  reportError: ErrorReporter,
): string | null {
  const text = removeNumberFormat(convertToAsciiDigits(cell));
  if (isRoundedIdentifier(text)) {
    reportError(`rounded_${identifierType}`, cell);
    return null;
  }
  const {data: identifier} = IDENTIFIER_SCHEMAS[identifierType].safeParse(text);
  if (identifier === undefined) {
    reportError(`invalid_${identifierType}`, cell);
  }
  return identifier ?? null;
}

/** Returns the entries between commas, semicolons and line breaks. */
function splitList(cell: string): string[] {
  if (cell === '') {
    return [];
  }
  const text = convertToAsciiDigits(cell);
  // A comma can also group the digits of one number, or be its decimal separator.
  const numberText = removeNumberFormat(text).replace(',', '.');
  return hasImeiFormat(numberText) || isRoundedIdentifier(numberText)
    ? [numberText]
    : text.split(/[,;|\n]/);
}

/** Returns one or two serials for each unit. `quantity` tells two units from one with two IMEIs. */
function listUnitTexts(serialCell: string, quantity: number): string[][] {
  const entries = splitList(serialCell.replace(SECOND_IMEI_LABEL_PATTERN, '/'));
  const allowsPairs = entries.flatMap(splitSerials).length !== quantity;
  return entries.flatMap(entry => {
    const pair = allowsPairs && IMEI_PAIR_PATTERN.exec(entry.trim());
    return pair ? [pair.slice(1)] : splitSerials(entry).map(serial => [serial]);
  });
}

export function parseUnitCells(
  serialCell: string,
  secondarySerialCell: string,
  quantity: number,
  reportError: ErrorReporter,
): UnitSerials[] {
  if (serialCell === '' && secondarySerialCell === '') {
    return [];
  }
  const unitTexts = listUnitTexts(serialCell, quantity);
  const secondaryTexts = splitList(secondarySerialCell).flatMap(splitSerials);
  const isPaired = secondaryTexts.length === unitTexts.length;
  if (!isPaired && secondaryTexts.length > 0) {
    reportError('unpaired_serials', secondarySerialCell);
  }

  function parseSerial(text: string | undefined): string | null {
    const serial = text === undefined ? null : parseIdentifier(text, 'serial', reportError);
    if (serial !== null && requiresSerialConfirmation(serial)) {
      reportError('suspect_serial', serial);
    }
    return serial;
  }

  return unitTexts.flatMap(([serialText, pairedText], index) => {
    const serial = parseSerial(serialText);
    return serial === null
      ? []
      : [{serial, secondarySerial: parseSerial(isPaired ? secondaryTexts[index] : pairedText)}];
  });
}
