import {normalizeSearchText} from '../text/search';
import {listFilledCells, type TableRow} from './tableRows';

export const HEADER_SEARCH_ROW_COUNT = 100;

/** A title such as `Date, 1 January` has one recognized name. */
const MIN_RECOGNIZED_COLUMN_COUNT = 2;
const CURRENCY_TOKENS = new Set(['bdt', 'tk', 'taka', 'in', 'টাকা', normalizeSearchText('টাকায়')]);
const QUALIFIED_NAME_PATTERN = /^([^([]+)(?:\((.*)\)|\[.*\])$/s;
/** `Amount (net)` is not the amount, and `Price (USD)` is not the price. */
const DISQUALIFYING_PATTERN = /\b(net|fees?|charges?|usd|cost|buying|purchase|wholesale)\b|\$/i;

/** The columns of one kind of file. */
export interface TableLayout<Field extends string> {
  /** The results of `parseColumnNames` for each field, most preferred first. */
  columnNames: Record<Field, string[]>;
  requiredFields: Field[];
  /** Optional fields that count as absent only once the user has said so. */
  expectedFields: Field[];
}

/** The header text of each field's column: null if the file has none, undefined if undecided. */
export type ColumnMapping<Field extends string> = Partial<Record<Field, string | null>>;

/** Removes letter case, punctuation and a currency unit: `Amount (Tk.)` is `amount`. */
export function normalizeColumnName(name: string): string {
  const tokens = normalizeSearchText(name).split(/[^\p{L}\p{M}\p{N}]+/u);
  return tokens.filter(token => !CURRENCY_TOKENS.has(token)).join('') || tokens.join('') || name;
}

/** Each of `nameLists` holds names that are separated by a comma and a space. */
export function parseColumnNames(...nameLists: string[]): string[] {
  return nameLists.flatMap(nameList => nameList.split(', ')).map(normalizeColumnName);
}

export function listLayoutFields<Field extends string>(layout: TableLayout<Field>): Field[] {
  return Object.keys(layout.columnNames) as Field[];
}

/** `Amount (gross)` is also indexed as `gross amount` and `amount`, unless a cell has that name. */
function indexCellsByName(row: TableRow): Map<string, string> {
  const cells = listFilledCells(row);
  const aliases = cells.flatMap(cell => {
    const [, name, qualifier = ''] = QUALIFIED_NAME_PATTERN.exec(cell) ?? [];
    if (name === undefined) {
      return [];
    }
    const qualifiedAlias = [`${qualifier} ${name}`, cell];
    return DISQUALIFYING_PATTERN.test(qualifier)
      ? [qualifiedAlias]
      : [qualifiedAlias, [name, cell]];
  });
  // The last entry of a name wins in a Map.
  const entries = [...cells.map(cell => [cell, cell]), ...aliases].reverse();
  return new Map(entries.map(([name, cell]) => [normalizeColumnName(name), cell]));
}

export function recognizeColumns<Field extends string>(
  header: TableRow,
  layout: TableLayout<Field>,
): ColumnMapping<Field> {
  const cellsByName = indexCellsByName(header);
  const mapping: ColumnMapping<Field> = {};
  for (const field of listLayoutFields(layout)) {
    const name = layout.columnNames[field].find(candidate => cellsByName.has(candidate));
    if (name !== undefined) {
      mapping[field] = cellsByName.get(name);
    } else if (![...layout.requiredFields, ...layout.expectedFields].includes(field)) {
      mapping[field] = null;
    }
  }
  return mapping;
}

export function listMappedColumns(mapping: ColumnMapping<string>): string[] {
  return Object.values(mapping).filter(columnName => typeof columnName === 'string');
}

/** Returns whether every field is decided and no two share a column. */
export function isCompleteMapping<Field extends string>(
  mapping: ColumnMapping<Field>,
  layout: TableLayout<Field>,
): boolean {
  const columnNames = listMappedColumns(mapping);
  return (
    listLayoutFields(layout).every(field => mapping[field] !== undefined) &&
    new Set(columnNames).size === columnNames.length
  );
}

/** Returns the row with the most recognized names, or else the widest without a number or date. */
export function selectHeaderRow(
  candidates: TableRow[],
  layout: TableLayout<string>,
): TableRow | undefined {
  return candidates
    .map(row => {
      const count = listMappedColumns(recognizeColumns(row, layout)).length;
      return {
        row,
        recognizedCount: count < MIN_RECOGNIZED_COLUMN_COUNT ? 0 : count,
        cellCount: listFilledCells(row).length,
        hasNumber: row.cells.some(cell => /^\p{N}|\p{N}{3}/u.test(cell)),
      };
    })
    .filter(score => score.recognizedCount > 0 || (score.cellCount > 1 && !score.hasNumber))
    .sort(
      (left, right) =>
        right.recognizedCount - left.recognizedCount ||
        right.cellCount - left.cellCount ||
        left.row.rowNumber - right.row.rowNumber,
    )[0]?.row;
}

export function findHeaderRow(rows: TableRow[], layout: TableLayout<string>): TableRow | undefined {
  return selectHeaderRow(rows.slice(0, HEADER_SEARCH_ROW_COUNT), layout);
}

/** The rows of a sheet, with the columns that are to be read. */
export interface MappedTable<Field extends string> {
  /** Includes `header` and the rows above it. */
  rows: TableRow[];
  header: TableRow;
  mapping: ColumnMapping<Field>;
}

/** Returns the name of a mapped column that occurs twice in the header. */
export function findDuplicateColumn({header, mapping}: MappedTable<string>): string | undefined {
  const names = header.cells.map(normalizeColumnName);
  return listMappedColumns(mapping).find(columnName => {
    const name = normalizeColumnName(columnName);
    return names.indexOf(name) !== names.lastIndexOf(name);
  });
}

/** Returns an empty string if the file has no column for `field`. */
export function getCell<Field extends string>(
  {header, mapping}: MappedTable<Field>,
  row: TableRow,
  field: Field,
): string {
  const columnName = mapping[field];
  return (columnName && row.cells[header.cells.indexOf(columnName)]) || '';
}

/** Returns whether an unquoted delimiter, as in `1,250.00`, has shifted the cells after it. */
export function hasExtraCells<Field extends string>(
  {header, mapping}: MappedTable<Field>,
  {cells}: TableRow,
  amountField: Field,
): boolean {
  const extraCells = cells.slice(header.cells.length);
  if (extraCells.length === 0) {
    return false;
  }
  const amountIndex = header.cells.indexOf(mapping[amountField] ?? '');
  const isAmountSplit = /^\D*\d{1,3},(\d{2},)*\d{3}\b/.test(
    cells.slice(amountIndex, amountIndex + extraCells.length + 1).join(),
  );
  return (
    extraCells.some(cell => cell !== '') || (isAmountSplit && !cells[amountIndex].includes(','))
  );
}
