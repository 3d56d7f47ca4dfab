import {LIMITS} from '@torit/domain';
import type {CartLine} from './cart';
import {calculateSubtotal} from './cartLines';

export type CartLimit = 'cartLineCount' | 'lineQuantity' | 'amountMinor';

/** Returns the key of the first of `LIMITS` that a cart with `lines` exceeds, or null. */
export function findExceededLimit(lines: CartLine[]): CartLimit | null {
  if (lines.length > LIMITS.cartLineCount) {
    return 'cartLineCount';
  }
  if (lines.some(line => line.qty > LIMITS.lineQuantity)) {
    return 'lineQuantity';
  }
  const amountsMinor = [calculateSubtotal(lines), ...lines.map(line => line.listPriceMinor)];
  return Math.max(...amountsMinor) > LIMITS.amountMinor ? 'amountMinor' : null;
}
