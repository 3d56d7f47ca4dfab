import {normalizeSearchText} from '../text/search';
import {COLUMN_NAMES, normalizeColumnName} from './columnNames';
import {listFilledCells, type CsvRecord} from './csvRecords';
import {parseDateReadings, type DateReadings} from './statementDates';
import {findColumnName, type StatementHeader} from './statementHeader';

const SUMMARY_LABEL_PATTERN =
  /^((grand |sub[ -]?|page |daily |net )?totals?|sum|(opening|closing) balance|(সর্ব ?|উপ)?মোট)($|[ :(])/i;
const FOOTER_PATTERN = /^(# |(generated|printed|exported|downloaded|page|note|source|end of)\b)/;
const SENTENCE_PATTERN = /^[^\d ]+ \D+$/;
const RULE_PATTERN = /^[-=_*]+$/;

/** A record below the header, with the cells of the mapped columns. */
export interface TransactionRecord extends CsvRecord {
  trxIdText: string;
  amountText: string;
  dateText: string;
  statusText: string;
  dateReadings: DateReadings;
  /** An unquoted delimiter, as in `1,250.00`, has shifted the cells after it. */
  hasExtraCells: boolean;
}

function joinCells(record: CsvRecord): string {
  return listFilledCells(record).map(normalizeColumnName).join();
}

function hasValidDate({dateReadings}: TransactionRecord): boolean {
  return dateReadings.dayFirst !== null || dateReadings.monthFirst !== null;
}

// A label in any other column can be a name, such as "Total Electronics".
function isSummaryRecord(record: TransactionRecord): boolean {
  const {trxIdText, dateText, cells} = record;
  const labelCells = trxIdText === '' && dateText === '' ? cells : [trxIdText, dateText];
  return (
    labelCells.some(cell => SUMMARY_LABEL_PATTERN.test(cell)) ||
    (trxIdText === '' && cells.some(cell => SUMMARY_LABEL_PATTERN.exec(cell)?.[0] === cell))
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

export function listTransactionRecords(
  records: CsvRecord[],
  header: StatementHeader,
): TransactionRecord[] {
  const {mapping, cells: columnNames} = header;
  const [trxIdIndex, amountIndex, dateIndex, statusIndex] = [
    mapping.trxId,
    mapping.amount,
    mapping.date,
    findColumnName(header, COLUMN_NAMES.status),
  ].map(columnName => (columnName ? columnNames.indexOf(columnName) : -1));
  const headingTexts = new Set(
    records.filter(record => record.lineNumber <= header.lineNumber).map(joinCells),
  );

  function hasExtraCells(cells: string[]): boolean {
    const extraCells = cells.slice(columnNames.length);
    const isAmountSplit = /^\D*\d{1,3},(\d{2},)*\d{3}\b/.test(
      cells.slice(amountIndex, amountIndex + extraCells.length + 1).join(),
    );
    return (
      extraCells.some(cell => cell !== '') || (isAmountSplit && !cells[amountIndex].includes(','))
    );
  }

  return records
    .filter(record => record.lineNumber > header.lineNumber)
    .map(({lineNumber, cells, hasMalformedQuotes}) => ({
      lineNumber,
      cells,
      hasMalformedQuotes,
      trxIdText: cells[trxIdIndex] ?? '',
      amountText: cells[amountIndex] ?? '',
      dateText: cells[dateIndex] ?? '',
      statusText: cells[statusIndex] ?? '',
      dateReadings: parseDateReadings(cells[dateIndex] ?? ''),
      hasExtraCells: cells.length > columnNames.length && hasExtraCells(cells),
    }))
    .filter(record => !isSummaryRecord(record) && !isLayoutRecord(record, headingTexts));
}
