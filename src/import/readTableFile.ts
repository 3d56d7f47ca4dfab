import {legacyHookDecode} from '@exodus/bytes/encoding-lite.js';
import {
  createTableError,
  findHeaderRow,
  LIMITS,
  parseCsvRows,
  recognizeColumns,
  type CsvError,
  type MappedTable,
  type TableError,
  type TableLayout,
} from '@torit/domain';
import type {PickedFile} from '../platform/files';
import {readWorkbook, type WorkbookError, type Worksheet} from './readWorkbook';

const ZIP_SIGNATURE = 'PK\x03\x04';
const PDF_SIGNATURE = '%PDF';
/** Of an .xls file, and of an .xlsx file that has a password. */
const COMPOUND_FILE_SIGNATURE = '\xD0\xCF\x11\xE0';
/** Pictures and most other binary formats have a NUL within it. */
const BINARY_SIGNATURE_LENGTH = 16;
/** Many web portals give an HTML or XML table the extension .xls. */
const MARKUP_PATTERN = /^\s*<(\?xml|!doctype|html|table)/i;

export type TableFileError =
  | CsvError
  | WorkbookError
  | TableError<'file_too_large' | 'legacy_excel' | 'pdf' | 'empty_file' | 'no_header'>;

/** A sheet that has a header, with the columns that were recognized. */
export interface TableSheet<Field extends string> extends Worksheet, MappedTable<Field> {}

export interface TableFile<Field extends string> {
  fileName: string;
  /** Never empty. */
  sheets: TableSheet<Field>[];
}

export interface UnreadableFile {
  fileName: string;
  error: TableFileError;
}

// Neither the extension nor the MIME type is a guide: Android reports many CSV files as Excel's.
async function readWorksheets(
  file: PickedFile,
  layout: TableLayout<string>,
): Promise<Worksheet[] | TableFileError> {
  if (file.sizeBytes !== null && file.sizeBytes > LIMITS.tableFileBytes) {
    return createTableError('file_too_large');
  }
  const bytes = await file.readBytes();
  if (bytes.length > LIMITS.tableFileBytes) {
    return createTableError('file_too_large');
  }
  switch (String.fromCharCode(...bytes.subarray(0, 4))) {
    case ZIP_SIGNATURE:
      return readWorkbook(bytes);
    case PDF_SIGNATURE:
      return createTableError('pdf');
    case COMPOUND_FILE_SIGNATURE:
      return createTableError('legacy_excel');
  }
  const text = legacyHookDecode(bytes, 'utf-8');
  if (MARKUP_PATTERN.test(text)) {
    return createTableError('legacy_excel');
  }
  if (text.slice(0, BINARY_SIGNATURE_LENGTH).includes('\0')) {
    return createTableError('unsupported_format');
  }
  const rows = parseCsvRows(text, layout);
  return 'code' in rows ? rows : [{sheetName: null, rows}];
}

/** Reads an .xlsx or CSV file, and finds the header and the columns of `layout` in each sheet. */
export async function readTableFile<Field extends string>(
  file: PickedFile,
  layout: TableLayout<Field>,
): Promise<TableFile<Field> | UnreadableFile> {
  const {fileName} = file;
  const worksheets = await readWorksheets(file, layout);
  if ('code' in worksheets) {
    return {fileName, error: worksheets};
  }
  if (worksheets.every(({rows}) => rows.length === 0)) {
    return {fileName, error: createTableError('empty_file')};
  }
  const sheets = worksheets.flatMap(worksheet => {
    const header = findHeaderRow(worksheet.rows, layout);
    return header ? [{...worksheet, header, mapping: recognizeColumns(header, layout)}] : [];
  });
  return sheets.length > 0 ? {fileName, sheets} : {fileName, error: createTableError('no_header')};
}
