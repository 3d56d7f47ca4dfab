import {
  createTableError,
  getPiecesPerUnit,
  getStockType,
  isSerializedByDefault,
  LIMITS,
  listUnitSerials,
  type ImportBatch,
  type Product,
  type ProductCategory,
  type StockType,
} from '@torit/domain';
import type {ErrorReporter, ImportError} from './importErrors';
import type {ImportedProduct} from './parseProductRow';
import {getImportedName} from './productIdentity';

type StockedProduct = Pick<
  Product,
  'id' | 'category' | 'serialized' | 'isService' | 'sellUnit' | 'packSize' | 'costMinor'
>;

export interface StoredStock {
  /** Of the counted products that the branch has ever stocked. */
  pieceCountsByProductId: Map<string, number>;
  /** Covers at least the serials of the file. */
  productIdsBySerial: Map<string, string>;
  /** The serials of the file that a unit had before a correction. */
  correctedSerials: Set<string>;
}

/** Returns how a new product is stocked. */
export function inferStockType(
  {hasSerials, quantity, isUntracked}: ImportedProduct,
  category: ProductCategory,
): StockType {
  if (hasSerials || (quantity === 0 && isSerializedByDefault(category))) {
    return 'serialized';
  }
  return isUntracked && quantity === 0 ? 'service' : 'bulk';
}

/** Returns the units that the shop does not have, and adds them to `productIdsBySerial`. */
function planUnits(
  imported: ImportedProduct,
  product: StockedProduct,
  {productIdsBySerial, correctedSerials}: StoredStock,
  errors: ImportError[],
): ImportBatch['units'] {
  if (imported.quantity > imported.units.length) {
    errors.push(createTableError('missing_serials', imported.rowNumber, getImportedName(imported)));
  }
  const listedSerials = new Set<string>();
  return imported.units.flatMap(({serial, secondarySerial, costMinor, rowNumber}) => {
    const serials = listUnitSerials({serial, secondarySerial});
    const correctedSerial = serials.find(value => correctedSerials.has(value));
    if (correctedSerial) {
      errors.push(createTableError('corrected_serial', rowNumber, correctedSerial));
      return [];
    }
    const knownSerial = serials.find(value => productIdsBySerial.has(value));
    // A stored unit of the same product comes from an earlier import of the file.
    if (
      knownSerial &&
      (listedSerials.has(knownSerial) || productIdsBySerial.get(knownSerial) !== product.id)
    ) {
      errors.push(createTableError('duplicate_serial', rowNumber, knownSerial));
    }
    serials.forEach(value => listedSerials.add(value));
    if (knownSerial) {
      return [];
    }
    serials.forEach(value => productIdsBySerial.set(value, product.id));
    return [
      {productId: product.id, serial, secondarySerial, costMinor: costMinor ?? product.costMinor},
    ];
  });
}

/** A quantity is an opening stock: it applies only if the branch has no `storedPieceCount`. */
function planOpeningStock(
  imported: ImportedProduct,
  product: StockedProduct,
  storedPieceCount: number | undefined,
  reportError: ErrorReporter,
): ImportBatch['openingStocks'] {
  const {quantity, hasSerials} = imported;
  const name = getImportedName(imported);
  const pieceCount = quantity * getPiecesPerUnit(product, product.sellUnit);
  const totalCostMinor = quantity * (imported.costMinor ?? product.costMinor);
  if (hasSerials) {
    reportError('unexpected_serials', name);
  }
  if (storedPieceCount !== undefined) {
    if (quantity > 0 && pieceCount !== storedPieceCount) {
      reportError('stock_unchanged', name);
    }
    return [];
  }
  if (quantity === 0) {
    return [];
  }
  if (pieceCount > LIMITS.movementPieceCount || totalCostMinor > LIMITS.amountMinor) {
    reportError('invalid_quantity', String(quantity));
    return [];
  }
  if (isSerializedByDefault(product.category) && !hasSerials) {
    reportError('counted_without_serials', name);
  }
  return [{productId: product.id, pieceCount, totalCostMinor}];
}

/** Returns the stock that `imported` adds to `product`, and appends what it omits to `errors`. */
export function planStock(
  imported: ImportedProduct,
  product: StockedProduct,
  stock: StoredStock,
  errors: ImportError[],
): Pick<ImportBatch, 'units' | 'openingStocks'> {
  const reportError: ErrorReporter = (code, value) =>
    errors.push(createTableError(code, imported.rowNumber, value));
  const storedPieceCount = stock.pieceCountsByProductId.get(product.id);
  switch (getStockType(product)) {
    case 'serialized':
      return {units: planUnits(imported, product, stock, errors), openingStocks: []};
    case 'bulk':
      return {
        units: [],
        openingStocks: planOpeningStock(imported, product, storedPieceCount, reportError),
      };
    case 'service':
      if (imported.isUntracked || imported.hasSerials || imported.quantity > 0) {
        reportError('service_without_stock', getImportedName(imported));
      }
      return {units: [], openingStocks: []};
  }
}
