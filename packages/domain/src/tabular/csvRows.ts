import Papa from 'papaparse';
import {LIMITS} from '../validation/limits';
import {HEADER_SEARCH_ROW_COUNT, selectHeaderRow, type TableLayout} from './tableHeader';
import {createTableError, unwrapCell, type TableError, type TableRow} from './tableRows';

const DELIMITERS = [',', ';', '\t', '|'];

/** The rows of the largest table, with its header and titles. */
export const MAX_FILE_ROW_COUNT = LIMITS.tableRowCount + HEADER_SEARCH_ROW_COUNT;

export type CsvError = TableError<'malformed_quotes' | 'too_many_rows'>;

/** Papa Parse needs one kind of line break, and no space or `=` before an opening quote. */
function normalizeCsvText(csvText: string): string {
  return csvText.replace(/\r\n?/g, '\n').replace(/([\n,;\t|])[ =]+"/g, '$1"');
}

/** Returns the first `maxRowCount` non-empty rows of text from `normalizeCsvText`. */
function splitRows(
  normalizedText: string,
  delimiter: string,
  maxRowCount: number,
): {rows: TableRow[]; malformedRow?: TableRow} {
  const rows: TableRow[] = [];
  let malformedRow: TableRow | undefined;
  let rowNumber = 0;
  Papa.parse<string[]>(normalizedText, {
    delimiter,
    newline: '\n',
    // Fast mode splits the whole text into lines before it returns the first row.
    fastMode: false,
    step({data, errors}, parser) {
      rowNumber += 1;
      const row = {rowNumber, cells: data.map(unwrapCell)};
      if (row.cells.some(cell => cell !== '')) {
        rows.push(row);
      }
      if (errors.length > 0) {
        malformedRow ??= row;
      }
      if (rows.length >= maxRowCount) {
        parser.abort();
      }
    },
  });
  return {rows, malformedRow};
}

/** Title rows mislead Papa Parse's own detection, so the delimiter with the best header is used. */
function detectDelimiter(normalizedText: string, layout: TableLayout<string>): string {
  const declaredDelimiter = /^\uFEFF?"?sep=(.)/i.exec(normalizedText)?.[1];
  const samples = [...(declaredDelimiter ?? []), ...DELIMITERS].map(delimiter => ({
    delimiter,
    rows: splitRows(normalizedText, delimiter, HEADER_SEARCH_ROW_COUNT).rows,
  }));
  const header = selectHeaderRow(
    samples.flatMap(sample => sample.rows),
    layout,
  );
  return (samples.find(sample => header && sample.rows.includes(header)) ?? samples[0]).delimiter;
}

export function parseCsvRows(csvText: string, layout: TableLayout<string>): TableRow[] | CsvError {
  const normalizedText = normalizeCsvText(csvText);
  const delimiter = detectDelimiter(normalizedText, layout);
  const {rows, malformedRow} = splitRows(normalizedText, delimiter, MAX_FILE_ROW_COUNT + 1);
  // An unclosed quote puts the lines after it into one cell, so no row of the file is reliable.
  if (malformedRow) {
    const [firstLine] = malformedRow.cells.join(', ').split('\n', 1);
    return createTableError('malformed_quotes', malformedRow.rowNumber, firstLine);
  }
  return rows.length > MAX_FILE_ROW_COUNT ? createTableError('too_many_rows') : rows;
}
