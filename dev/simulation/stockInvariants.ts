import {deriveOpeningStockId, getStockType, sumBy} from '@torit/domain';
import type {Tables} from './tables';

/**
 * Stock is the latest count plus the movements after it, whatever order they synced in. An opening
 * stock precedes every count.
 */
export function* checkCounts({bulkStocks, stockMovements}: Tables): Generator<string> {
  for (const {productId, branchId, qty} of bulkStocks) {
    const movements = stockMovements
      .filter(movement => movement.productId === productId && movement.branchId === branchId)
      .filter(movement => movement.id !== deriveOpeningStockId(productId, branchId))
      .toSorted((left, right) => left.createdAt.localeCompare(right.createdAt));
    const count = movements.findLast(movement => movement.countedPieceCount !== null);
    // Equal times are ordered by arrival, which the rows do not record.
    if (!count || movements.some(row => row !== count && row.createdAt === count.createdAt)) {
      continue;
    }
    const laterSum = sumBy(movements.slice(movements.indexOf(count) + 1), row => row.pieceDelta);
    if (qty - laterSum !== count.countedPieceCount) {
      yield `product ${productId} has qty ${qty} after a count of ${count.countedPieceCount} and movements of ${laterSum}`;
    }
  }
}

export function* checkTransfers({
  stockTransfers,
  stockMovements,
  unitEvents,
}: Tables): Generator<string> {
  for (const {id, sourceBranchId, targetBranchId, items} of stockTransfers) {
    const sumMovements = (branchId: string): number =>
      sumBy(stockMovements, row =>
        row.referenceId === id && row.branchId === branchId ? row.pieceDelta : 0,
      );
    const unitCount = unitEvents.filter(event => event.referenceId === id).length;
    const pieceCounts = [
      sumBy(items, item => item.pieceCount),
      unitCount - sumMovements(sourceBranchId),
      unitCount + sumMovements(targetBranchId),
    ];
    if (new Set(pieceCounts).size > 1) {
      yield `transfer ${id} has listed, sent and received piece counts ${pieceCounts}`;
    }
  }
}

/** Only bulk products have movements, and only serialized products have units. */
export function* checkStockTypes({
  products,
  stockMovements,
  stockUnits,
}: Tables): Generator<string> {
  for (const product of products) {
    const stockType = getStockType(product);
    if (stockType !== 'bulk' && stockMovements.some(row => row.productId === product.id)) {
      yield `product ${product.id} has stockType ${stockType} and a movement`;
    }
    if (stockType !== 'serialized' && stockUnits.some(row => row.productId === product.id)) {
      yield `product ${product.id} has stockType ${stockType} and a unit`;
    }
  }
}

export function* checkSerials({stockUnits}: Tables): Generator<string> {
  const serials = stockUnits.flatMap(unit => [unit.serial].concat(unit.secondarySerial ?? []));
  for (const [index, serial] of serials.entries()) {
    if (serials.indexOf(serial) !== index) {
      yield `serial ${serial} belongs to two units`;
    }
  }
}
