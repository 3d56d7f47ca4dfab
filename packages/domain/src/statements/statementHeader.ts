import {convertToAsciiDigits} from '../text/digits';
import {COLUMN_NAMES, normalizeColumnName} from './columnNames';
import {
  listDelimiters,
  listFilledCells,
  normalizeCsvText,
  readCsvRecords,
  type CsvRecord,
} from './csvRecords';

export const HEADER_SEARCH_RECORD_COUNT = 100;

/** The header text of each column. `trxId` is null for a statement without references. */
export interface ColumnMapping {
  trxId: string | null;
  amount: string;
  date: string;
}

interface HeaderCandidate extends CsvRecord {
  delimiter: string;
}

export interface StatementHeader extends HeaderCandidate {
  mapping: ColumnMapping;
}

interface StatementColumns {
  /** Empty if the file has no header row. */
  columnNames: string[];
  /** The columns that were mapped or recognized. */
  mapping: Partial<ColumnMapping>;
}

/** Returns whether each field has a column of its own. */
export function isCompleteMapping(mapping: Partial<ColumnMapping>): mapping is ColumnMapping {
  const columnNames = [mapping.trxId, mapping.amount, mapping.date];
  return !columnNames.includes(undefined) && new Set(columnNames).size === columnNames.length;
}

/** Returns the cell that has the earliest of `normalizedNames`. */
export function findColumnName({cells}: CsvRecord, normalizedNames: string[]): string | undefined {
  const cellsByName = new Map(cells.map(cell => [normalizeColumnName(cell), cell]));
  return normalizedNames.map(name => cellsByName.get(name)).find(cell => cell !== undefined);
}

function recognizeColumns(record: CsvRecord): Partial<ColumnMapping> {
  return {
    trxId: findColumnName(record, COLUMN_NAMES.trxId),
    amount: findColumnName(record, COLUMN_NAMES.amount),
    date: findColumnName(record, COLUMN_NAMES.date),
  };
}

function findMappedColumns(
  record: CsvRecord,
  {trxId, amount, date}: ColumnMapping,
): Partial<ColumnMapping> {
  const findCell = (name: string): string | undefined =>
    findColumnName(record, [normalizeColumnName(name)]);
  return {
    trxId: trxId === null ? null : findCell(trxId),
    amount: findCell(amount),
    date: findCell(date),
  };
}

// Title rows mislead Papa Parse's delimiter detection, so each delimiter is tried.
function listHeaderCandidates(normalizedText: string): HeaderCandidate[] {
  return listDelimiters(normalizedText).flatMap(delimiter =>
    readCsvRecords(normalizedText, delimiter, HEADER_SEARCH_RECORD_COUNT)
      .filter(record => listFilledCells(record).length > 1)
      .map(record => ({...record, delimiter})),
  );
}

function selectHeader(
  candidates: HeaderCandidate[],
  findColumns: (record: CsvRecord) => Partial<ColumnMapping>,
): StatementHeader | null {
  for (const candidate of candidates) {
    const mapping = findColumns(candidate);
    if (isCompleteMapping(mapping)) {
      return {...candidate, mapping};
    }
  }
  return null;
}

/** Returns the first row with the columns of `columnMapping`, or else with recognized columns. */
export function findHeader(
  normalizedText: string,
  columnMapping?: ColumnMapping,
): StatementHeader | null {
  const candidates = listHeaderCandidates(normalizedText);
  const mappedHeader =
    columnMapping && selectHeader(candidates, record => findMappedColumns(record, columnMapping));
  return mappedHeader ?? selectHeader(candidates, recognizeColumns);
}

/** Returns the name of a mapped column that occurs twice in `header`. */
export function findDuplicateColumn({cells, mapping}: StatementHeader): string | undefined {
  const names = cells.map(normalizeColumnName);
  return cells.find(
    (cell, index) => Object.values(mapping).includes(cell) && names.indexOf(names[index]) !== index,
  );
}

/** Returns the widest row that holds no number, date or code. */
function guessHeader(normalizedText: string): CsvRecord | undefined {
  return listHeaderCandidates(normalizedText)
    .filter(({cells}) => !cells.some(cell => /^\d|\d{3}/.test(convertToAsciiDigits(cell))))
    .sort((left, right) => listFilledCells(right).length - listFilledCells(left).length)[0];
}

/** Returns the columns from which a user can build a `ColumnMapping`. */
export function readStatementColumns(
  csvText: string,
  columnMapping?: ColumnMapping,
): StatementColumns {
  const normalizedText = normalizeCsvText(csvText);
  const header = findHeader(normalizedText, columnMapping);
  const record = header ?? guessHeader(normalizedText);
  if (!record) {
    return {columnNames: [], mapping: {}};
  }
  return {
    columnNames: [...new Set(listFilledCells(record))],
    mapping: header?.mapping ?? recognizeColumns(record),
  };
}
