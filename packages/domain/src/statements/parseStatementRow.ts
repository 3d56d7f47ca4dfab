import type {StatementRow} from '../api/statements';
import {parseAmountCell, type DecimalSeparator} from '../tabular/amountCells';
import {
  createTableError,
  formatTableRow,
  isBlankCell,
  isRoundedIdentifier,
  removeNumberFormat,
} from '../tabular/tableRows';
import {normalizeSerial} from '../text/identifiers';
import {LIMITS} from '../validation/limits';
import type {DateOrder} from './statementDates';
import type {StatementError} from './statementErrors';
import type {TransactionRecord} from './transactionRecords';
import {classifyStatus} from './transactionStatus';

/** `Debit` must be the whole cell, because `Debit card` is a payment to the shop. */
const OUTGOING_PATTERN =
  /^(d|dr|db|debit|out|void|ডেবিট)\.?$|refund|reversal|chargeback|withdraw|ফেরত|রিফান্ড/i;

export interface RowFormat {
  dateOrder: DateOrder;
  decimalSeparator: DecimalSeparator;
  /** The unknown status values that the owner counts as success. */
  acceptedStatuses: string[];
}

/** Returns a negative amount for money that left the shop. */
function parseSignedAmount(
  {amountText, debitText, directionText}: TransactionRecord,
  decimalSeparator: DecimalSeparator,
): ReturnType<typeof parseAmountCell> {
  const [amountMinor, debitMinor] = [amountText, debitText].map(cell =>
    isBlankCell(cell) ? 0 : parseAmountCell(cell, decimalSeparator),
  );
  if (typeof amountMinor !== 'number') {
    return amountMinor;
  }
  if (typeof debitMinor !== 'number') {
    return debitMinor;
  }
  // A debit beside a different amount is the provider's charge on that payment.
  if (debitMinor !== 0 && (amountMinor === 0 || amountMinor === Math.abs(debitMinor))) {
    return -Math.abs(debitMinor);
  }
  return amountMinor > 0 && OUTGOING_PATTERN.test(directionText) ? -amountMinor : amountMinor;
}

export function parseStatementRow(
  record: TransactionRecord,
  {dateOrder, decimalSeparator, acceptedStatuses}: RowFormat,
): StatementRow | StatementError {
  const {rowNumber, trxIdText, dateText, statusText} = record;
  const createError = (code: StatementError['code'], cell?: string | null): StatementError =>
    createTableError(code, rowNumber, cell || formatTableRow(record));

  if (record.hasExtraCells) {
    return createError('extra_cells');
  }
  const status =
    statusText === null || acceptedStatuses.includes(statusText)
      ? 'success'
      : classifyStatus(statusText);
  if (status === 'failure') {
    return createError('failed_transaction', statusText);
  }
  const trxId = isBlankCell(trxIdText) ? '' : removeNumberFormat(normalizeSerial(trxIdText));
  if (trxId.length > LIMITS.nameLength || trxId.includes('\uFFFD')) {
    return createError('invalid_trx_id', trxIdText);
  }
  if (isRoundedIdentifier(trxId)) {
    return createError('rounded_trx_id', trxIdText);
  }
  const amountCells = [record.amountText, record.debitText].filter(cell => !isBlankCell(cell));
  if (amountCells.length === 0) {
    return createError('missing_amount');
  }
  const amountMinor = parseSignedAmount(record, decimalSeparator);
  if (typeof amountMinor !== 'number') {
    return createError(amountMinor, amountCells.join(', '));
  }
  const date = record.dateReadings[dateOrder];
  if (date === null) {
    return dateText === '' ? createError('missing_date') : createError('invalid_date', dateText);
  }
  return status === 'unknown'
    ? createError('unknown_status', statusText)
    : {trxId, amountMinor, date};
}
