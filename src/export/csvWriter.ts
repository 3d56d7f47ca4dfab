import Papa from 'papaparse';
import type {TemporaryFiles} from '../platform/files';

export const CSV_MIME_TYPE = 'text/csv';

/** The result of `preserveText` for text that resembles a number. */
interface NumericText {
  numericText: string;
}

/**
 * CSV has no text type, so a spreadsheet rounds a string of digits and removes its leading zeros.
 * Pass an identifier in a form that is not numeric, as `formatPhone` returns, or use `preserveText`.
 */
export type CsvCell = string | number | boolean | null | NumericText;

interface CsvWriter {
  appendRows(rows: CsvCell[][]): Promise<void>;
}

/** Without it, Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_ENDING = '\r\n';

// Papa Parse's default pattern matches a negative amount and misses a formula of several lines.
const FORMULA_PATTERN = /^(?!-\d+(\.\d+)?$)([\t\r\n]|\s*[=+\-@])/;

/** Such as `0171`, `7E12` or `4/64`. A formula's string literal holds at most 255 characters. */
const NUMERIC_TEXT_PATTERN = /^\d[\d.,:/ eE+-]{0,254}$/;

/** Makes a spreadsheet show `text` as it is, by writing `="0171"` where it would read a number. */
export function preserveText(text: string): CsvCell {
  return NUMERIC_TEXT_PATTERN.test(text) ? {numericText: text} : text;
}

function formatCell(cell: CsvCell): Exclude<CsvCell, NumericText> {
  if (typeof cell === 'string') {
    return FORMULA_PATTERN.test(cell) ? `'${cell}` : cell;
  }
  return cell && typeof cell === 'object' ? `="${cell.numericText}"` : cell;
}

/** Creates a CSV file. Text that a spreadsheet would run as a formula gets a leading apostrophe. */
export async function createCsvWriter(files: TemporaryFiles, filePath: string): Promise<CsvWriter> {
  await files.appendFile(filePath, BYTE_ORDER_MARK, 'utf8');
  return {
    async appendRows(rows) {
      if (rows.length > 0) {
        const csvText = Papa.unparse(
          rows.map(row => row.map(formatCell)),
          {newline: LINE_ENDING, quotes: value => String(value).startsWith("'")},
        );
        await files.appendFile(filePath, csvText + LINE_ENDING, 'utf8');
      }
    },
  };
}
