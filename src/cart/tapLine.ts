import {generateId, type Product, type SellUnit} from '@torit/domain';
import type {CartLine} from './cart';
import {
  countPieces,
  createBulkCartLine,
  findLatestLine,
  isGift,
  listProductLines,
} from './cartLines';

/**
 * Returns the unit that a tap sells: pieces when less than a pack is left beyond `cartLines`, or else
 * the unit of the product's latest line, or else the product's own.
 */
export function getTapUnit(product: Product, stockCount: number, cartLines: CartLine[]): SellUnit {
  const remainingCount = stockCount - countPieces(listProductLines(cartLines, product.id));
  if (remainingCount > 0 && remainingCount < product.packSize) {
    return 'piece';
  }
  return findLatestLine(cartLines, product.id)?.sellUnit ?? product.sellUnit;
}

export function findLatestLineInUnit(
  cartLines: CartLine[],
  productId: string | null,
  sellUnit: SellUnit,
): CartLine | undefined {
  return findLatestLine(
    cartLines.filter(line => line.sellUnit === sellUnit),
    productId,
  );
}

/** Returns the price of one more of `line`. A bargained price repeats, and a gift does not. */
export function getRepeatPrice(line: CartLine): number {
  return isGift(line) ? line.listPriceMinor : line.unitPriceMinor;
}

/** Returns a new line of one `sellUnit`, at its price in `cartLines` or else at the list price. */
export function createTapLine(
  product: Product,
  sellUnit: SellUnit,
  cartLines: CartLine[],
): CartLine {
  const latestLine = findLatestLineInUnit(cartLines, product.id, sellUnit);
  return latestLine
    ? {...latestLine, id: generateId(), qty: 1, unitPriceMinor: getRepeatPrice(latestLine)}
    : createBulkCartLine(product, sellUnit, 1);
}

/** Returns `unitPricesMinor` without the price of each unit in the product's `lines`. */
export function listRemainingPrices(unitPricesMinor: number[], lines: CartLine[]): number[] {
  return lines.reduce((prices, line) => {
    const lineIndex = prices.indexOf(line.listPriceMinor);
    return prices.filter((_price, index) => index !== lineIndex);
  }, unitPricesMinor);
}
