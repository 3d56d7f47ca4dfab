/** The file yields no rows. */
type FileErrorCode =
  | 'file_too_large'
  | 'not_csv'
  | 'not_utf8'
  | 'too_many_rows'
  | 'no_rows'
  | 'malformed_quotes'
  | 'columns_not_recognized'
  | 'duplicate_column'
  | 'ambiguous_date_order';

/** One row is omitted, and the others are read. */
type RowErrorCode =
  | 'extra_cells'
  | 'failed_transaction'
  | 'rounded_trx_id'
  | 'invalid_trx_id'
  | 'missing_amount'
  | 'invalid_amount'
  | 'ambiguous_amount'
  | 'missing_date'
  | 'invalid_date';

export interface StatementError {
  code: FileErrorCode | RowErrorCode;
  /** The line of the file, from 1; null if no single line is the cause. */
  lineNumber: number | null;
  /** The offending cell, or the whole row if that cell is empty. */
  value: string | null;
}

const MAX_VALUE_LENGTH = 80;

export function createStatementError(
  code: StatementError['code'],
  lineNumber: number | null = null,
  value: string | null = null,
): StatementError {
  const isTooLong = value !== null && value.length > MAX_VALUE_LENGTH;
  return {code, lineNumber, value: isTooLong ? `${value.slice(0, MAX_VALUE_LENGTH)}…` : value};
}
