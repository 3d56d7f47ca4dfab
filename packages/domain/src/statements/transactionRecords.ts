import {
  getCell,
  hasExtraCells,
  normalizeColumnName,
  type MappedTable,
} from '../tabular/tableHeader';
import {
  isSummaryLabel,
  listFilledCells,
  startsWithSummaryLabel,
  type TableRow,
} from '../tabular/tableRows';
import {normalizeSearchText} from '../text/search';
import {parseDateReadings, type DateReadings} from './statementDates';
import type {StatementField} from './statementLayout';

const FOOTER_PATTERN = /^(# |(generated|printed|exported|downloaded|page|note|source|end of)\b)/;
const SENTENCE_PATTERN = /^[^\d ]+ \D+$/;
const RULE_PATTERN = /^[-=_*]+$/;

/** A row below the header, with the cells of the mapped columns. */
export interface TransactionRecord extends TableRow {
  trxIdText: string;
  amountText: string;
  debitText: string;
  directionText: string;
  dateText: string;
  /** Null if the statement has no status column. */
  statusText: string | null;
  dateReadings: DateReadings;
  hasExtraCells: boolean;
}

function joinCells(row: TableRow): string {
  return listFilledCells(row).map(normalizeColumnName).join();
}

function hasValidDate({dateReadings}: TransactionRecord): boolean {
  return dateReadings.dayFirst !== null || dateReadings.monthFirst !== null;
}

// A label in any other column can be a name, such as "Total Electronics".
function isSummaryRecord({trxIdText, dateText, cells}: TransactionRecord): boolean {
  const labelCells = trxIdText === '' && dateText === '' ? cells : [trxIdText, dateText];
  return (
    labelCells.some(startsWithSummaryLabel) || (trxIdText === '' && cells.some(isSummaryLabel))
  );
}

/** Returns whether `record` is a footer, a rule, or a repeat of a title or the header. */
function isLayoutRecord(record: TransactionRecord, headingTexts: Set<string>): boolean {
  if (hasValidDate(record)) {
    return false;
  }
  const cells = listFilledCells(record).map(normalizeSearchText);
  return (
    headingTexts.has(joinCells(record)) ||
    (cells.length === 1 && SENTENCE_PATTERN.test(cells[0])) ||
    ((cells.length === 1 || record.amountText === '') && FOOTER_PATTERN.test(cells[0])) ||
    cells.every(cell => RULE_PATTERN.test(cell))
  );
}

export function listTransactionRecords(table: MappedTable<StatementField>): TransactionRecord[] {
  const {rows, header, mapping} = table;
  const headingTexts = new Set(
    rows.filter(row => row.rowNumber <= header.rowNumber).map(joinCells),
  );

  return rows
    .filter(row => row.rowNumber > header.rowNumber)
    .map(row => ({
      rowNumber: row.rowNumber,
      cells: row.cells,
      trxIdText: getCell(table, row, 'trxId'),
      amountText: getCell(table, row, 'amount'),
      debitText: getCell(table, row, 'debit'),
      directionText: getCell(table, row, 'direction'),
      dateText: getCell(table, row, 'date'),
      statusText: mapping.status ? getCell(table, row, 'status') : null,
      dateReadings: parseDateReadings(getCell(table, row, 'date')),
      hasExtraCells: hasExtraCells(table, row, 'amount'),
    }))
    .filter(record => !isSummaryRecord(record) && !isLayoutRecord(record, headingTexts));
}
