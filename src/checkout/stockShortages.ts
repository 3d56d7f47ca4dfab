import type {CartLine} from '../cart/cart';

export interface CartStockKeys {
  bulkProductIds: string[];
  stockUnitIds: string[];
}

/** The branch's current stock of the products and units in a cart. */
export interface CartStock {
  pieceCountByProductId: Partial<Record<string, number>>;
  inStockUnitIds: string[];
}

export function collectStockKeys(lines: readonly CartLine[]): CartStockKeys {
  return {
    bulkProductIds: lines.filter(line => line.stockUnitId === null).map(line => line.productId),
    stockUnitIds: lines.flatMap(line => line.stockUnitId ?? []),
  };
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
  for (const {id, productId, stockUnitId, qty, piecesPerUnit} of lines) {
    if (stockUnitId === null) {
      const pieceCount = Math.max(remainingPieceCounts[productId] ?? 0, 0);
      const availableQty = Math.min(Math.floor(pieceCount / piecesPerUnit), qty);
      remainingPieceCounts[productId] = pieceCount - availableQty * piecesPerUnit;
      if (availableQty < qty) {
        availableQtyByLineId.set(id, availableQty);
      }
    } else if (!stock.inStockUnitIds.includes(stockUnitId)) {
      availableQtyByLineId.set(id, 0);
    }
  }
  return availableQtyByLineId;
}
