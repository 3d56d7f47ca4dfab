import {
  createTableError,
  detectDecimalSeparator,
  findDuplicateColumn,
  LIMITS,
  memoizeFunction,
  type MappedTable,
} from '@torit/domain';
import type {ErrorReporter, ImportError} from './importErrors';
import {parseProductRow, parseTextCell, type ImportedProduct} from './parseProductRow';
import {buildIdentityKeys, getImportedName, IdentityIndex} from './productIdentity';
import type {ProductField} from './productLayout';
import {listProductRecords} from './productRecords';

export interface ParsedProducts {
  products: ImportedProduct[];
  errors: ImportError[];
}

function rejectFile(error: ImportError): ParsedProducts {
  return {products: [], errors: [error]};
}

/** Weights the costs by quantity. A unit with a serial keeps its own cost, so it has no weight. */
function calculateAverageCost(product: ImportedProduct, row: ImportedProduct): number | null {
  const quantity = product.quantity + row.quantity;
  if (row.hasSerials || quantity === 0 || product.costMinor === null || row.costMinor === null) {
    return product.costMinor ?? row.costMinor;
  }
  return Math.round(
    (product.quantity * product.costMinor + row.quantity * row.costMinor) / quantity,
  );
}

/** Adds a later row's stock to `product`, with the details that its earlier rows left empty. */
function mergeRow(
  product: ImportedProduct,
  row: ImportedProduct,
  reportError: ErrorReporter,
): void {
  const hasSamePrice = row.priceMinor === product.priceMinor;
  if (!row.hasSerials) {
    reportError(hasSamePrice ? 'repeated_product' : 'conflicting_price', getImportedName(row));
    if (!hasSamePrice) {
      return;
    }
  } else if (!hasSamePrice) {
    reportError('first_price_used', getImportedName(row));
  }
  product.costMinor = calculateAverageCost(product, row);
  // The row of each serial can repeat the product's whole quantity.
  product.quantity = row.hasSerials
    ? Math.max(product.quantity, row.quantity)
    : product.quantity + row.quantity;
  product.units.push(...row.units);
  product.hasSerials ||= row.hasSerials;
  product.nameBn ||= row.nameBn;
  product.categoryName ||= row.categoryName;
  product.brand ??= row.brand;
  product.model ??= row.model;
  product.barcode ??= row.barcode;
  product.vatRatePct ??= row.vatRatePct;
  product.warrantyMonths ??= row.warrantyMonths;
}

/** Returns the distinct products of `table`, and an error for everything that is not read as written. */
export function parseProducts(table: MappedTable<ProductField>): ParsedProducts {
  const {rows, header, mapping} = table;
  const duplicateColumn = findDuplicateColumn(table);
  if (duplicateColumn) {
    return rejectFile(createTableError('duplicate_column', header.rowNumber, duplicateColumn));
  }
  if (rows.length - rows.indexOf(header) - 1 > LIMITS.importRowCount) {
    return rejectFile(createTableError('too_many_products'));
  }
  const records = listProductRecords(table);
  if (records.length === 0) {
    return rejectFile(createTableError('no_rows'));
  }

  const format = {
    decimalSeparator: detectDecimalSeparator(records.map(record => record.texts.price)),
    warrantyColumnName: mapping.warranty ?? '',
    // Brands, variants and categories repeat in most rows.
    parseText: memoizeFunction(parseTextCell),
  };
  const products: ImportedProduct[] = [];
  const errors: ImportError[] = [];
  const index = new IdentityIndex<ImportedProduct>();
  for (const record of records) {
    const reportError: ErrorReporter = (code, value) =>
      errors.push(createTableError(code, record.rowNumber, value));
    const row = parseProductRow(record, format, reportError);
    if (!row) {
      continue;
    }
    const keys = buildIdentityKeys(row);
    const product =
      index.findIdentical(row, keys.identityKey) ?? index.findByName(row, keys.nameKeys);
    if (product) {
      mergeRow(product, row, reportError);
      index.addEntry(product);
    } else {
      products.push(row);
      index.addEntry(row, keys);
    }
  }
  return {products, errors};
}
