import type {StockUnit} from '@torit/domain';
import type {CartLine} from '../cart/cart';

export interface CartStockKeys {
  productIds: string[];
  stockUnitIds: string[];
}

/** The branch's current stock of the products and units in a cart. */
export interface CartStock {
  pieceCountByProductId: Partial<Record<string, number>>;
  inStockUnits: StockUnit[];
  archivedProductIds: string[];
}

export function collectStockKeys(lines: readonly CartLine[]): CartStockKeys {
  return {
    productIds: lines.flatMap(line => line.productId ?? []),
    stockUnitIds: lines.flatMap(line => line.stockUnitId ?? []),
  };
}

/** Returns whether the unit of `line` has been sold and traded in since the line was added. */
export function isUnitLineOutdated(line: CartLine, {inStockUnits}: CartStock): boolean {
  const unit = inStockUnits.find(({id}) => id === line.stockUnitId);
  return (
    unit?.source === 'trade_in' &&
    (!line.isUsed ||
      line.listPriceMinor !== (unit.resalePriceMinor ?? line.listPriceMinor) ||
      line.warrantyMonths !== (unit.resaleWarrantyMonths ?? line.warrantyMonths))
  );
}

export function isLineArchived(line: CartLine, {archivedProductIds}: CartStock): boolean {
  return archivedProductIds.some(productId => productId === line.productId);
}

function isUnitAvailable(line: CartLine, stock: CartStock): boolean {
  return (
    stock.inStockUnits.some(({id}) => id === line.stockUnitId) && !isUnitLineOutdated(line, stock)
  );
}

/**
 * Maps the id of each line that exceeds `stock` to the quantity that is still available to it.
 * Earlier lines of a product take its pieces first.
 */
export function findStockShortages(
  lines: readonly CartLine[],
  stock: CartStock,
): Map<string, number> {
  const remainingPieceCounts = {...stock.pieceCountByProductId};
  const availableQtyByLineId = new Map<string, number>();
  for (const line of lines) {
    const {id, productId, stockUnitId, qty, piecesPerUnit} = line;
    if (line.isService || productId === null) {
      continue;
    }
    if (stockUnitId === null) {
      const pieceCount = Math.max(remainingPieceCounts[productId] ?? 0, 0);
      const availableQty = Math.min(Math.floor(pieceCount / piecesPerUnit), qty);
      remainingPieceCounts[productId] = pieceCount - availableQty * piecesPerUnit;
      if (availableQty < qty) {
        availableQtyByLineId.set(id, availableQty);
      }
    } else if (!isUnitAvailable(line, stock)) {
      availableQtyByLineId.set(id, 0);
    }
  }
  return availableQtyByLineId;
}

export type StockIssue = 'archived_product' | 'stock_shortage';

/** Returns why `lines` cannot be sold, or null. */
export function findStockIssue(lines: readonly CartLine[], stock: CartStock): StockIssue | null {
  if (lines.some(line => isLineArchived(line, stock))) {
    return 'archived_product';
  }
  return findStockShortages(lines, stock).size > 0 ? 'stock_shortage' : null;
}
