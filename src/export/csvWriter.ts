import Papa from 'papaparse';
import type {TemporaryFiles} from '../platform/files';

export const CSV_MIME_TYPE = 'text/csv';

/**
 * CSV has no text type, so a spreadsheet reads a string of digits as a number. Every marker that
 * prevents this alters the value for other readers, so none is added. For a file meant for people,
 * pass a form that is not numeric, such as `formatPhone` and `formatBin` return.
 */
export type CsvCell = string | number | boolean | null;

interface CsvWriter {
  appendRows(rows: CsvCell[][]): Promise<void>;
}

/** Without it, Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_ENDING = '\r\n';

// Papa Parse's default pattern matches a negative amount and misses a formula of several lines.
const FORMULA_PATTERN = /^(?!-\d+(\.\d+)?$)([\t\r\n]|\s*[=+\-@])/;

/** Creates a CSV file. Text that a spreadsheet would run as a formula gets a leading apostrophe. */
export async function createCsvWriter(files: TemporaryFiles, filePath: string): Promise<CsvWriter> {
  await files.appendFile(filePath, BYTE_ORDER_MARK, 'utf8');
  return {
    async appendRows(rows) {
      if (rows.length > 0) {
        const csvText = Papa.unparse(rows, {newline: LINE_ENDING, escapeFormulae: FORMULA_PATTERN});
        await files.appendFile(filePath, csvText + LINE_ENDING, 'utf8');
      }
    },
  };
}
