import {MAX_STATEMENT_ROW_COUNT, type StatementRow} from '../api/statements';
import {LIMITS} from '../validation/limits';
import {normalizeCsvText, readCsvRecords} from './csvRecords';
import {detectDateOrder} from './dateOrder';
import {parseStatementRow} from './parseStatementRow';
import {detectDecimalSeparator, parseStatementAmount} from './statementAmounts';
import {createStatementError, type StatementError} from './statementErrors';
import {
  findDuplicateColumn,
  findHeader,
  HEADER_SEARCH_RECORD_COUNT,
  type ColumnMapping,
} from './statementHeader';
import {listTransactionRecords, type TransactionRecord} from './transactionRecords';

/** The signatures of ZIP (XLSX, ODS), PDF and markup files. */
const NON_CSV_PREFIXES = ['pk\u0003\u0004', '%pdf-', '<?xml', '<!doctype', '<html', '<table'];
const SIGNATURE_LENGTH = 1_000;
const MIN_UTF16_NUL_COUNT = 4;
const MAX_RECORD_COUNT = MAX_STATEMENT_ROW_COUNT + HEADER_SEARCH_RECORD_COUNT;

export interface ParsedStatement {
  rows: StatementRow[];
  errors: StatementError[];
}

function rejectFile(...errorFields: Parameters<typeof createStatementError>): ParsedStatement {
  return {rows: [], errors: [createStatementError(...errorFields)]};
}

function findContentError(csvText: string): StatementError['code'] | null {
  if (csvText.length > LIMITS.statementBytes) {
    return 'file_too_large';
  }
  const leadingText = csvText.trimStart().slice(0, SIGNATURE_LENGTH).toLowerCase();
  if (NON_CSV_PREFIXES.some(prefix => leadingText.startsWith(prefix))) {
    return 'not_csv';
  }
  // UTF-16 that was decoded as UTF-8 has a NUL beside each ASCII character.
  if (leadingText.split('\0').length > MIN_UTF16_NUL_COUNT) {
    return 'not_utf8';
  }
  return leadingText === '' ? 'no_rows' : null;
}

function parseTransactions(records: TransactionRecord[]): ParsedStatement {
  const dateReadings = records.map(record => record.dateReadings);
  const dateOrder = detectDateOrder(dateReadings);
  if (typeof dateOrder !== 'string') {
    const {lineNumber, dateText} = records[dateReadings.indexOf(dateOrder)];
    return rejectFile('ambiguous_date_order', lineNumber, dateText);
  }
  const decimalSeparator = detectDecimalSeparator(records.map(record => record.amountText));

  const statement: ParsedStatement = {rows: [], errors: []};
  let totalMinor = 0;
  const isUnlabelledTotal = (record: TransactionRecord): boolean =>
    record === records[records.length - 1] &&
    record.trxIdText === '' &&
    record.dateText === '' &&
    parseStatementAmount(record.amountText, decimalSeparator) === totalMinor;

  for (const record of records) {
    const result = parseStatementRow(record, dateOrder, decimalSeparator);
    if ('amountMinor' in result) {
      statement.rows.push(result);
      totalMinor += result.amountMinor;
    } else if (!isUnlabelledTotal(record)) {
      statement.errors.push(result);
    }
  }
  return statement;
}

/**
 * Returns a row or an error for each transaction, or one error if the whole file is unusable.
 * `columnMapping` takes precedence over the recognized names if the file has its columns.
 */
export function parseStatementCsv(csvText: string, columnMapping?: ColumnMapping): ParsedStatement {
  const contentError = findContentError(csvText);
  if (contentError) {
    return rejectFile(contentError);
  }
  const normalizedText = normalizeCsvText(csvText);
  const header = findHeader(normalizedText, columnMapping);
  if (!header) {
    return rejectFile('columns_not_recognized');
  }
  const duplicateColumn = findDuplicateColumn(header);
  if (duplicateColumn) {
    return rejectFile('duplicate_column', header.lineNumber, duplicateColumn);
  }

  const records = readCsvRecords(normalizedText, header.delimiter, MAX_RECORD_COUNT + 1);
  const malformedRecord = records.find(record => record.hasMalformedQuotes);
  if (malformedRecord) {
    const [firstLine] = malformedRecord.cells.join(', ').split('\n', 1);
    return rejectFile('malformed_quotes', malformedRecord.lineNumber, firstLine);
  }
  if (records.length > MAX_RECORD_COUNT) {
    return rejectFile('too_many_rows');
  }
  const transactionRecords = listTransactionRecords(records, header);
  if (transactionRecords.length > MAX_STATEMENT_ROW_COUNT) {
    return rejectFile('too_many_rows');
  }
  return transactionRecords.length === 0
    ? rejectFile('no_rows')
    : parseTransactions(transactionRecords);
}
