import type {TableError} from '@torit/domain';

/** The row, or the whole file, is not imported. */
const SKIP_CODES = [
  'no_rows',
  'too_many_products',
  'duplicate_column',
  'extra_cells',
  'missing_name',
  'text_too_long',
  'unreadable_text',
  'missing_price',
  'variable_price',
  'invalid_amount',
  'ambiguous_amount',
  'conflicting_price',
  'archived_product',
] as const;

/** The row is imported, although not exactly as written. */
type WarningCode =
  | 'invalid_cost'
  | 'invalid_vat_rate'
  | 'invalid_warranty'
  | 'invalid_quantity'
  | 'rounded_barcode'
  | 'invalid_barcode'
  | 'duplicate_barcode'
  | 'matched_by_barcode'
  | 'rounded_serial'
  | 'invalid_serial'
  | 'duplicate_serial'
  | 'corrected_serial'
  | 'suspect_serial'
  | 'unpaired_serials'
  | 'missing_serials'
  | 'unexpected_serials'
  | 'counted_without_serials'
  | 'repeated_product'
  | 'first_price_used'
  | 'stock_unchanged'
  | 'service_without_stock';

export type ImportError = TableError<(typeof SKIP_CODES)[number] | WarningCode>;

/** Records an error of the row that is being read. */
export type ErrorReporter = (code: ImportError['code'], value: string) => void;

export function isSkipError({code}: ImportError): boolean {
  return SKIP_CODES.some(skipCode => skipCode === code);
}
