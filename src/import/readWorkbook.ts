import {legacyHookDecode} from '@exodus/bytes/encoding-lite.js';
import {
  createTableError,
  LIMITS,
  MAX_FILE_ROW_COUNT,
  sumBy,
  unwrapCell,
  type TableError,
  type TableRow,
} from '@torit/domain';
import {unzipSync, zipSync, type UnzipFileInfo} from 'fflate';
import readXlsxFile, {type Row} from 'read-excel-file/universal';

/** Pictures and printer settings stay compressed. */
const XML_ENTRY_PATTERN = /\.xml(\.rels)?$/;
/** The opening tag of a cell that has content, with its column letters and row number. */
const FILLED_CELL_PATTERN = /[<:]c [^<>]*?\br="([A-Z]+)(\d+)"[^<>/]*>/g;
const SPREADSHEET_DIGIT_COUNT = 15;

export type WorkbookError = TableError<
  'unsupported_format' | 'workbook_too_large' | 'too_many_rows'
>;

export interface Worksheet {
  /** Null for a CSV file. */
  sheetName: string | null;
  rows: TableRow[];
}

/** Reads the ZIP directory and inflates nothing. */
function listXmlEntries(bytes: Uint8Array): UnzipFileInfo[] {
  const entries: UnzipFileInfo[] = [];
  unzipSync(bytes, {
    filter(entry) {
      entries.push(entry);
      return false;
    },
  });
  return entries.filter(entry => XML_ENTRY_PATTERN.test(entry.name));
}

/** `A` is 1 and `AA` is 27. */
function parseColumnNumber(letters: string): number {
  return [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);
}

/** read-excel-file allocates every cell up to the last filled row and column, empty ones too. */
function findDimensionError(sheetXml: string): WorkbookError | null {
  let rowCount = 0;
  const columnLetters = new Set<string>();
  for (const match of sheetXml.matchAll(FILLED_CELL_PATTERN)) {
    columnLetters.add(match[1]);
    rowCount = Math.max(rowCount, Number(match[2]));
  }
  if (rowCount > MAX_FILE_ROW_COUNT) {
    return createTableError('too_many_rows');
  }
  const columnCount = Math.max(0, ...[...columnLetters].map(parseColumnNumber));
  return rowCount * columnCount > LIMITS.worksheetCellCount
    ? createTableError('workbook_too_large')
    : null;
}

function formatCell(value: Row[number]): string {
  if (typeof value === 'number') {
    // A longer number has lost digits, which its exponent shows to `isRoundedIdentifier`.
    return Math.abs(value) < 10 ** SPREADSHEET_DIGIT_COUNT
      ? String(Number(value.toPrecision(SPREADSHEET_DIGIT_COUNT)))
      : value.toExponential();
  }
  if (value instanceof Date) {
    // A cell's time has no zone, although the library marks it as UTC.
    return Number.isNaN(value.getTime()) ? '' : value.toISOString().replace('Z', '');
  }
  return value === null ? '' : unwrapCell(String(value));
}

/**
 * Returns the workbook without compression, because read-excel-file would inflate a large entry in
 * a `Worker`, which Hermes lacks.
 */
function inflateWorkbook(bytes: Uint8Array): Uint8Array | WorkbookError {
  if (sumBy(listXmlEntries(bytes), entry => entry.originalSize) > LIMITS.unzippedWorkbookBytes) {
    return createTableError('workbook_too_large');
  }
  const entries = unzipSync(bytes, {filter: entry => XML_ENTRY_PATTERN.test(entry.name)});
  for (const entryBytes of Object.values(entries)) {
    const dimensionError = findDimensionError(legacyHookDecode(entryBytes, 'utf-8'));
    if (dimensionError) {
      return dimensionError;
    }
  }
  return zipSync(entries, {level: 0});
}

async function readWorksheets(bytes: Uint8Array): Promise<Worksheet[] | WorkbookError> {
  const workbook = inflateWorkbook(bytes);
  if ('code' in workbook) {
    return workbook;
  }
  const sheets = await readXlsxFile(workbook);
  return sheets.map(({sheet, data}) => ({
    sheetName: sheet,
    rows: data
      .map((values, index) => ({rowNumber: index + 1, cells: values.map(formatCell)}))
      .filter(row => row.cells.some(cell => cell !== '')),
  }));
}

/** Reads an .xlsx file. A damaged one, or any other ZIP file, is `unsupported_format`. */
export function readWorkbook(bytes: Uint8Array): Promise<Worksheet[] | WorkbookError> {
  return readWorksheets(bytes).catch(() => createTableError('unsupported_format'));
}
