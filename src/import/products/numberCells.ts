// Each parser returns null for a cell that it cannot read.
import {
  convertToAsciiDigits,
  LIMITS,
  parseAmountCell,
  parseNumber,
  ratePctSchema,
  removeNumberFormat,
  warrantyMonthsSchema,
  type DecimalSeparator,
} from '@torit/domain';

/** The result of a formula, such as `1083.3333`. `1.250` is excluded, as it can mean 1250. */
const UNROUNDED_PATTERN = /^(\d+\.\d{4,}|\d{4,}\.\d{3})$/;
const NO_WARRANTY_PATTERN = /^(no|nil|no warranty|নেই|নাই)$/i;
const WARRANTY_PATTERN = /^([\d.]+) ?(?:(m|months?|মাস)|(y|yrs?|years?|বছর))?(?: warranty)?$/i;
const PIECE_UNIT_PATTERN = / ?(pcs?|pieces?|nos?|units?|টি|টা|পিস)\.?$/i;

/** Returns a non-negative amount in poisha, or the reason why `cell` has none. */
export function parsePriceCell(
  cell: string,
  decimalSeparator: DecimalSeparator,
): ReturnType<typeof parseAmountCell> {
  const amountText = UNROUNDED_PATTERN.test(cell) ? Number(cell).toFixed(2) : cell;
  const amountMinor = parseAmountCell(amountText, decimalSeparator);
  return typeof amountMinor === 'number' && amountMinor < 0 ? 'invalid_amount' : amountMinor;
}

/** A worksheet stores 15% as 0.15, and no VAT rate is below 1%. */
export function parseVatRateCell(cell: string): number | null {
  const rate = parseNumber(cell.replace('%', '').replace(',', '.')) ?? NaN;
  const ratePct = rate < 1 && !cell.includes('%') ? Number((rate * 100).toFixed(4)) : rate;
  return ratePctSchema.safeParse(ratePct).data ?? null;
}

/** Returns months. A bare number is in months unless `columnName` names years or days. */
export function parseWarrantyCell(cell: string, columnName: string): number | null {
  if (NO_WARRANTY_PATTERN.test(cell)) {
    return 0;
  }
  const [, numberText, monthUnit, yearUnit] =
    WARRANTY_PATTERN.exec(convertToAsciiDigits(cell)) ?? [];
  if (!monthUnit && !yearUnit && /day|দিন/i.test(columnName)) {
    return null;
  }
  const isInYears = yearUnit || (!monthUnit && /year|বছর/i.test(columnName));
  return warrantyMonthsSchema.safeParse(Number(numberText) * (isInYears ? 12 : 1)).data ?? null;
}

export function parseQuantityCell(cell: string): number | null {
  const digits = removeNumberFormat(convertToAsciiDigits(cell).replace(PIECE_UNIT_PATTERN, ''));
  return /^\d+$/.test(digits) && Number(digits) <= LIMITS.movementPieceCount
    ? Number(digits)
    : null;
}
