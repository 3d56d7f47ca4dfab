import {MAX_STATEMENT_ROW_COUNT, type StatementRow} from '../api/statements';
import {detectDecimalSeparator, parseAmountCell} from '../tabular/amountCells';
import {findDuplicateColumn, type MappedTable} from '../tabular/tableHeader';
import {createTableError} from '../tabular/tableRows';
import {detectDateOrder} from './dateOrder';
import {parseStatementRow, type RowFormat} from './parseStatementRow';
import type {StatementError} from './statementErrors';
import type {StatementField} from './statementLayout';
import {listTransactionRecords, type TransactionRecord} from './transactionRecords';

export interface ParsedStatement {
  rows: StatementRow[];
  errors: StatementError[];
  /** The distinct status values of the `unknown_status` errors. */
  unknownStatuses: string[];
}

function rejectFile(error: StatementError): ParsedStatement {
  return {rows: [], errors: [error], unknownStatuses: []};
}

function parseTransactions(records: TransactionRecord[], format: RowFormat): ParsedStatement {
  const rows: StatementRow[] = [];
  const errors: StatementError[] = [];
  const unknownStatuses = new Set<string>();
  let totalMinor = 0;
  const isUnlabelledTotal = (record: TransactionRecord): boolean =>
    record === records[records.length - 1] &&
    record.trxIdText === '' &&
    record.dateText === '' &&
    parseAmountCell(record.amountText, format.decimalSeparator) === totalMinor;

  for (const record of records) {
    const result = parseStatementRow(record, format);
    if ('amountMinor' in result) {
      rows.push(result);
      totalMinor += result.amountMinor;
    } else if (!isUnlabelledTotal(record)) {
      errors.push(result);
      if (result.code === 'unknown_status') {
        unknownStatuses.add(record.statusText ?? '');
      }
    }
  }
  return {rows, errors, unknownStatuses: [...unknownStatuses]};
}

/**
 * Returns a row or an error for each transaction, or one error if the whole table is unusable.
 * `acceptedStatuses` are the unknown status values that the owner counts as success.
 */
export function parseStatement(
  table: MappedTable<StatementField>,
  acceptedStatuses: string[] = [],
): ParsedStatement {
  const duplicateColumn = findDuplicateColumn(table);
  if (duplicateColumn) {
    return rejectFile(
      createTableError('duplicate_column', table.header.rowNumber, duplicateColumn),
    );
  }
  const records = listTransactionRecords(table);
  if (records.length === 0) {
    return rejectFile(createTableError('no_rows'));
  }
  if (records.length > MAX_STATEMENT_ROW_COUNT) {
    return rejectFile(createTableError('too_many_rows'));
  }

  const dateReadings = records.map(record => record.dateReadings);
  const dateOrder = detectDateOrder(dateReadings);
  if (typeof dateOrder !== 'string') {
    const {rowNumber, dateText} = records[dateReadings.indexOf(dateOrder)];
    return rejectFile(createTableError('ambiguous_date_order', rowNumber, dateText));
  }
  const decimalSeparator = detectDecimalSeparator(
    records.map(record => record.amountText || record.debitText),
  );
  return parseTransactions(records, {dateOrder, decimalSeparator, acceptedStatuses});
}
