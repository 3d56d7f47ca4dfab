const MAX_EXCERPT_LENGTH = 80;

/** Requires a decimal separator or a plus sign, because `7E123456` is a valid transaction ID. */
const SCIENTIFIC_NOTATION_PATTERN = /^\d+([.,]\d+E\+?|E\+)\d+$/i;
/** What `4.80002E+12` becomes when a spreadsheet writes it in full again. */
const ZERO_PADDED_PATTERN = /^[1-9]\d{5}0{6,}$/;
const FORMATTED_INTEGER_PATTERN =
  /^(\d+|\d{1,3}(?:(?:,\d{2,3})*,\d{3}|(?:\s\d{3})+|(?:\.\d{3}){2,}))(?:\.0+)?$/;
const SUMMARY_LABEL_PATTERN =
  /^((grand |sub[ -]?|page |daily |net )?totals?|sum|(opening|closing) balance|(সর্ব ?|উপ)?মোট)($|[ :(])/i;

/** A row of a CSV file or worksheet that has at least one filled cell. */
export interface TableRow {
  /** From 1, as a spreadsheet numbers it. */
  rowNumber: number;
  cells: string[];
}

/** A problem with a file or with one of its rows. */
export interface TableError<Code extends string> {
  code: Code;
  /** Null if no single row is the cause. */
  rowNumber: number | null;
  /** The offending cell, or the whole row if that cell is empty. */
  value: string | null;
}

export function createTableError<Code extends string>(
  code: Code,
  rowNumber: number | null = null,
  value: string | null = null,
): TableError<Code> {
  const isTooLong = value !== null && value.length > MAX_EXCERPT_LENGTH;
  return {code, rowNumber, value: isTooLong ? `${value.slice(0, MAX_EXCERPT_LENGTH)}…` : value};
}

/** Removes the spreadsheet notations for text, `="0012"` and `'0012`, and invisible marks. */
export function unwrapCell(cell: string): string {
  return cell
    .replace(/[\u200B\u200E\u200F\uFEFF]/g, '')
    .trim()
    .replace(/^="(.*)"$|^'(.*?)'?$/, '$1$2');
}

export function listFilledCells({cells}: TableRow): string[] {
  return cells.filter(cell => cell !== '');
}

/** Quotes a row in an error. */
export function formatTableRow(row: TableRow): string {
  return listFilledCells(row).join(', ');
}

/** Returns whether `cell` is empty or holds a placeholder such as `-` or `N/A`. */
export function isBlankCell(cell: string): boolean {
  return cell === '' || /^([-–—]+|#?n\/?a|null|none)$/i.test(cell);
}

/** Removes a spreadsheet's number format from an identifier: `12,345,678.00` is `12345678`. */
export function removeNumberFormat(identifier: string): string {
  return FORMATTED_INTEGER_PATTERN.exec(identifier)?.[1].replace(/\D/g, '') ?? identifier;
}

/** Returns whether a spreadsheet has discarded digits of `identifier`. */
export function isRoundedIdentifier(identifier: string): boolean {
  return SCIENTIFIC_NOTATION_PATTERN.test(identifier) || ZERO_PADDED_PATTERN.test(identifier);
}

/** Also true for a name such as `Total Electronics`. */
export function startsWithSummaryLabel(cell: string): boolean {
  return SUMMARY_LABEL_PATTERN.test(cell);
}

export function isSummaryLabel(cell: string): boolean {
  return SUMMARY_LABEL_PATTERN.exec(cell)?.[0] === cell;
}
