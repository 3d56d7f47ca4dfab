import {
  assignNameByScript,
  formatTableRow,
  nameTextSchema,
  type DecimalSeparator,
} from '@torit/domain';
import {parseIdentifier, parseUnitCells, type UnitSerials} from './identifierCells';
import type {ErrorReporter, ImportError} from './importErrors';
import {
  parsePriceCell,
  parseQuantityCell,
  parseVatRateCell,
  parseWarrantyCell,
} from './numberCells';
import type {ProductIdentity} from './productIdentity';
import type {ProductRecord} from './productRecords';

/** Bytes that are not UTF-8, or Bengali that a spreadsheet saved in a Latin encoding. */
const UNREADABLE_TEXT_PATTERN = /\uFFFD|\?{3}/;

export interface ImportedUnit extends UnitSerials {
  rowNumber: number;
  costMinor: number | null;
}

/** A product as a file describes it. A null value is absent or unreadable there. */
export interface ImportedProduct extends ProductIdentity {
  /** Its first row. */
  rowNumber: number;
  categoryName: string;
  priceMinor: number;
  costMinor: number | null;
  vatRatePct: number | null;
  warrantyMonths: number | null;
  quantity: number;
  units: ImportedUnit[];
  /** Also true if every serial was unreadable. */
  hasSerials: boolean;
  isUntracked: boolean;
}

export interface ProductFormat {
  decimalSeparator: DecimalSeparator;
  warrantyColumnName: string;
  parseText: typeof parseTextCell;
}

type ProductTexts = Omit<ProductIdentity, 'barcode'> & Pick<ImportedProduct, 'categoryName'>;

/** Returns null if `cell` is too long for a name. */
export function parseTextCell(cell: string): string | null {
  return nameTextSchema.safeParse(cell.replace(/\s+/g, ' ')).data ?? null;
}

function parseProductTexts(
  record: ProductRecord,
  {parseText}: ProductFormat,
  reportError: ErrorReporter,
): ProductTexts | null {
  const {texts} = record;
  const values: string[] = [];
  for (const cell of [
    texts.name,
    texts.nameBn,
    texts.brand,
    texts.model,
    texts.variant,
    texts.category,
  ]) {
    const value = parseText(cell);
    if (value === null || UNREADABLE_TEXT_PATTERN.test(value)) {
      reportError(value === null ? 'text_too_long' : 'unreadable_text', cell);
      return null;
    }
    values.push(value);
  }
  const [name, nameBn, brand, model, variant, categoryName] = values;
  const modelName = model && (nameTextSchema.safeParse(`${brand} ${model}`).data ?? model);
  const names = nameBn === '' ? assignNameByScript(name || modelName) : {nameEn: name, nameBn};
  if (names.nameEn === '' && names.nameBn === '') {
    reportError('missing_name', formatTableRow(record));
    return null;
  }
  return {
    ...names,
    brand: brand || null,
    model: model || null,
    variant: variant || null,
    categoryName,
  };
}

/** A price of zero counts as missing, because the product would be given away with one tap. */
function parsePrice(
  record: ProductRecord,
  decimalSeparator: DecimalSeparator,
  reportError: ErrorReporter,
): number | null {
  const {texts} = record;
  const isVariable = texts.price.toLowerCase() === 'variable';
  const priceMinor =
    texts.price === '' || isVariable ? 0 : parsePriceCell(texts.price, decimalSeparator);
  if (typeof priceMinor !== 'number') {
    reportError(priceMinor, texts.price);
    return null;
  }
  if (priceMinor === 0) {
    reportError(
      isVariable ? 'variable_price' : 'missing_price',
      texts.name || formatTableRow(record),
    );
    return null;
  }
  return priceMinor;
}

/** Returns null, after one error, for a row that is skipped. */
export function parseProductRow(
  record: ProductRecord,
  format: ProductFormat,
  reportError: ErrorReporter,
): ImportedProduct | null {
  const {rowNumber, texts, isUntracked} = record;
  const {decimalSeparator, warrantyColumnName} = format;
  if (record.hasExtraCells) {
    reportError('extra_cells', formatTableRow(record));
    return null;
  }
  const productTexts = parseProductTexts(record, format, reportError);
  const priceMinor = productTexts && parsePrice(record, decimalSeparator, reportError);
  if (productTexts === null || priceMinor === null) {
    return null;
  }

  function parseOptionalNumber(
    cell: string,
    errorCode: ImportError['code'],
    parseCell: (cell: string) => number | string | null,
  ): number | null {
    if (cell === '') {
      return null;
    }
    const value = parseCell(cell);
    if (typeof value !== 'number') {
      reportError(errorCode, cell);
      return null;
    }
    return value;
  }

  // Loyverse writes an unknown cost as 0, which must not replace a stored cost.
  const costMinor =
    parseOptionalNumber(texts.cost, 'invalid_cost', cell =>
      parsePriceCell(cell, decimalSeparator),
    ) || null;
  const quantity = parseOptionalNumber(texts.quantity, 'invalid_quantity', parseQuantityCell) ?? 0;
  const units = parseUnitCells(texts.serial, texts.secondarySerial, quantity, reportError);
  return {
    rowNumber,
    ...productTexts,
    barcode: texts.barcode === '' ? null : parseIdentifier(texts.barcode, 'barcode', reportError),
    priceMinor,
    costMinor,
    vatRatePct: parseOptionalNumber(texts.vatRate, 'invalid_vat_rate', parseVatRateCell),
    warrantyMonths: parseOptionalNumber(texts.warranty, 'invalid_warranty', cell =>
      parseWarrantyCell(cell, warrantyColumnName),
    ),
    quantity,
    units: units.map(serials => ({rowNumber, costMinor, ...serials})),
    hasSerials: texts.serial !== '',
    isUntracked,
  };
}
