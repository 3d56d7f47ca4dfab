import Papa from 'papaparse';

const DELIMITERS = [',', ';', '\t', '|'];

export interface CsvRecord {
  /** The line on which the record starts, from 1. */
  lineNumber: number;
  cells: string[];
  /** Such a record can contain the lines that follow it. */
  hasMalformedQuotes: boolean;
}

/** Returns the candidate delimiters, starting with that of a leading `sep=` line. */
export function listDelimiters(csvText: string): string[] {
  const declaredDelimiter = /^\uFEFF?"?sep=(.)/i.exec(csvText)?.[1];
  return declaredDelimiter ? [declaredDelimiter, ...DELIMITERS] : DELIMITERS;
}

/** Papa Parse needs one kind of line break, and no space or `=` before an opening quote. */
export function normalizeCsvText(csvText: string): string {
  return csvText.replace(/\r\n?/g, '\n').replace(/([\n,;\t|])[ =]+"/g, '$1"');
}

/** Removes the spreadsheet notations for text, `="0012"` and `'0012`, and invisible marks. */
function unwrapCell(cell: string): string {
  return cell
    .replace(/[\u200B\u200E\u200F]/g, '')
    .trim()
    .replace(/^="(.*)"$|^'(.*?)'?$/, '$1$2');
}

/** Returns the first `maxRecordCount` non-empty records of text from `normalizeCsvText`. */
export function readCsvRecords(
  normalizedText: string,
  delimiter: string,
  maxRecordCount: number,
): CsvRecord[] {
  const records: CsvRecord[] = [];
  let lineNumber = 1;
  Papa.parse<string[]>(normalizedText, {
    delimiter,
    newline: '\n',
    // Fast mode splits the whole text into lines before it returns the first record.
    fastMode: false,
    step({data, errors}, parser) {
      const cells = data.map(unwrapCell);
      if (cells.some(cell => cell !== '')) {
        records.push({lineNumber, cells, hasMalformedQuotes: errors.length > 0});
      }
      lineNumber += data.join('').split('\n').length;
      if (records.length >= maxRecordCount) {
        parser.abort();
      }
    },
  });
  return records;
}

export function listFilledCells({cells}: CsvRecord): string[] {
  return cells.filter(cell => cell !== '');
}
