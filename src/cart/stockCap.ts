import type {Product} from '@torit/domain';
import type {CartLine} from './cart';
import {countPieces, listProductLines} from './cartLines';

export function isOutOfStock(product: Product, stockCount: number): boolean {
  return !product.isService && stockCount <= 0;
}

/**
 * Returns the largest `qty` of the bulk `line` that `stockCount` pieces allow, after the product's
 * other lines in `cartLines`. `line` need not be in the cart yet. A service has no cap.
 */
export function calculateStockCap(
  line: CartLine,
  cartLines: CartLine[],
  stockCount: number,
): number {
  if (line.isService) {
    return Infinity;
  }
  const otherLines = listProductLines(cartLines, line.productId).filter(({id}) => id !== line.id);
  return Math.max(Math.floor((stockCount - countPieces(otherLines)) / line.piecesPerUnit), 0);
}

/** Returns whether pieces remain for `line`, but too few for one of its packs. */
export function hasOnlyLoosePieces(
  line: CartLine,
  cartLines: CartLine[],
  stockCount: number,
): boolean {
  const pieceCount = calculateStockCap({...line, piecesPerUnit: 1}, cartLines, stockCount);
  return pieceCount > 0 && pieceCount < line.piecesPerUnit;
}
