import type {StatementRow} from '../api/statements';
import {normalizeSerial} from '../text/identifiers';
import {LIMITS} from '../validation/limits';
import {listFilledCells} from './csvRecords';
import {parseStatementAmount, type DecimalSeparator} from './statementAmounts';
import type {DateOrder} from './statementDates';
import {createStatementError, type StatementError} from './statementErrors';
import type {TransactionRecord} from './transactionRecords';

const FAILED_STATUS_PATTERN =
  /^(fail|declined|cancel|rejected|reversed|void|expired|unsuccessful|ব্যর্থ|বাতিল)/i;
const NO_REFERENCE_PATTERN = /^([-–—]+|#?N\/?A|NULL|NONE)$/;
/** Requires a decimal separator or a plus sign, because `7E123456` is a valid transaction ID. */
const SCIENTIFIC_NOTATION_PATTERN = /^\d+([.,]\d+E\+?|E\+)\d+$/;
const FORMATTED_INTEGER_PATTERN = /^(\d[\d,]*)(?:\.0+)?$/;

/** Normalizes as checkout does, and removes a spreadsheet's number format: `12,345,678.00`. */
function normalizeTrxId(cell: string): string {
  const trxId = normalizeSerial(cell).replace(NO_REFERENCE_PATTERN, '');
  return FORMATTED_INTEGER_PATTERN.exec(trxId)?.[1].replace(/,/g, '') ?? trxId;
}

export function parseStatementRow(
  record: TransactionRecord,
  dateOrder: DateOrder,
  decimalSeparator: DecimalSeparator,
): StatementRow | StatementError {
  const {lineNumber, trxIdText, amountText, dateText, statusText} = record;
  const createError = (code: StatementError['code'], cell?: string): StatementError =>
    createStatementError(code, lineNumber, cell ?? listFilledCells(record).join(', '));

  if (record.hasExtraCells) {
    return createError('extra_cells');
  }
  if (FAILED_STATUS_PATTERN.test(statusText)) {
    return createError('failed_transaction', statusText);
  }
  const trxId = normalizeTrxId(trxIdText);
  if (trxId.length > LIMITS.nameLength || trxId.includes('\uFFFD')) {
    return createError('invalid_trx_id', trxIdText);
  }
  if (SCIENTIFIC_NOTATION_PATTERN.test(trxId)) {
    return createError('rounded_trx_id', trxIdText);
  }
  const amountMinor = parseStatementAmount(amountText, decimalSeparator);
  if (typeof amountMinor !== 'number') {
    return amountText === '' ? createError('missing_amount') : createError(amountMinor, amountText);
  }
  const date = record.dateReadings[dateOrder];
  if (date === null) {
    return dateText === '' ? createError('missing_date') : createError('invalid_date', dateText);
  }
  return {trxId, amountMinor, date};
}
