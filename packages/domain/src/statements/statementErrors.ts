import type {TableError} from '../tabular/tableRows';

/** The file yields no rows. */
type FileErrorCode = 'too_many_rows' | 'no_rows' | 'duplicate_column' | 'ambiguous_date_order';

/** One row is omitted, and the others are read. */
type RowErrorCode =
  | 'extra_cells'
  | 'failed_transaction'
  | 'unknown_status'
  | 'rounded_trx_id'
  | 'invalid_trx_id'
  | 'missing_amount'
  | 'invalid_amount'
  | 'ambiguous_amount'
  | 'missing_date'
  | 'invalid_date';

export type StatementError = TableError<FileErrorCode | RowErrorCode>;
