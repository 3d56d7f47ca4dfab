import {MAX_STATEMENT_ROW_COUNT, type StatementRow} from '../api/statements';
import {detectDecimalSeparator, parseAmountCell} from '../tabular/amountCells';
import {findDuplicateColumn, type MappedTable} from '../tabular/tableHeader';
import {createTableError} from '../tabular/tableRows';
import {listPossibleDateOrders} from './dateOrder';
import {parseStatementRow, type RowFormat} from './parseStatementRow';
import type {DateOrder} from './statementDates';
import type {StatementError} from './statementErrors';
import type {StatementField} from './statementLayout';
import {listTransactionRecords, type TransactionRecord} from './transactionRecords';

export interface StatementContent {
  rows: StatementRow[];
  errors: StatementError[];
  /** The distinct status values of the `unknown_status` errors. */
  unknownStatuses: string[];
}

export interface StatementAlternative extends StatementContent {
  dateOrder: DateOrder;
}

export interface ParsedStatement extends StatementContent {
  /** The content in each possible order, if the error is `ambiguous_date_order`. */
  alternatives?: StatementAlternative[];
}

interface ParseOptions {
  /** `yyyy-MM-dd` */
  currentDate: string;
  /** The unknown status values that the owner counts as success. */
  acceptedStatuses?: string[];
}

function rejectFile(error: StatementError): ParsedStatement {
  return {rows: [], errors: [error], unknownStatuses: []};
}

function parseTransactions(records: TransactionRecord[], format: RowFormat): StatementContent {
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

/** Returns a row or an error for each transaction, or one error if the whole table is unusable. */
export function parseStatement(
  table: MappedTable<StatementField>,
  {currentDate, acceptedStatuses = []}: ParseOptions,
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

  const decimalSeparator = detectDecimalSeparator(
    records.map(record => record.amountText || record.debitText),
  );
  const parseInOrder = (dateOrder: DateOrder): StatementContent =>
    parseTransactions(records, {dateOrder, decimalSeparator, acceptedStatuses});
  const dateOrders = listPossibleDateOrders(
    records.map(record => record.dateReadings),
    currentDate,
  );
  const ambiguousRecord = records.find(({dateReadings}) =>
    dateOrders.some(dateOrder => dateReadings[dateOrder] !== dateReadings[dateOrders[0]]),
  );
  if (!ambiguousRecord) {
    return parseInOrder(dateOrders[0]);
  }
  const {rowNumber, dateText} = ambiguousRecord;
  return {
    ...rejectFile(createTableError('ambiguous_date_order', rowNumber, dateText)),
    alternatives: dateOrders.map(dateOrder => ({...parseInOrder(dateOrder), dateOrder})),
  };
}
