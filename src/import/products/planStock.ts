import {
  createTableError,
  getPiecesPerUnit,
  isSerializedByDefault,
  LIMITS,
  type ImportBatch,
  type Product,
} from '@torit/domain';
import type {ErrorReporter, ImportError} from './importErrors';
import type {ImportedProduct} from './parseProductRow';
import {getImportedName} from './productIdentity';

type StockedProduct = Pick<
  Product,
  'id' | 'category' | 'serialized' | 'sellUnit' | 'packSize' | 'costMinor'
>;

/** Returns the units that the shop does not have, and adds them to `productIdsBySerial`. */
export function planUnits(
  imported: ImportedProduct,
  product: StockedProduct,
  productIdsBySerial: Map<string, string>,
  errors: ImportError[],
): ImportBatch['units'] {
  if (imported.quantity > imported.units.length) {
    errors.push(createTableError('missing_serials', imported.rowNumber, getImportedName(imported)));
  }
  const listedSerials = new Set<string>();
  return imported.units.flatMap(({serial, secondarySerial, costMinor, rowNumber}) => {
    const serials = secondarySerial === null ? [serial] : [serial, secondarySerial];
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
export function planOpeningStock(
  imported: ImportedProduct,
  product: StockedProduct,
  storedPieceCount: number | undefined,
  reportError: ErrorReporter,
): ImportBatch['openingStocks'] {
  const {quantity, hasSerials, isUntracked} = imported;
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
    if (isUntracked) {
      reportError('untracked_stock', name);
    }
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
