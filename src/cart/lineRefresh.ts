import {getListPrice, getPiecesPerUnit, type Product} from '@torit/domain';
import type {CartLine} from './cart';

function getCurrentListPrice(line: CartLine, product: Product): number {
  if (line.isUsed) {
    return line.listPriceMinor;
  }
  // A pack of a size that the product no longer has is priced by its pieces.
  return line.piecesPerUnit === getPiecesPerUnit(product, line.sellUnit)
    ? getListPrice(product, line.sellUnit)
    : getListPrice(product, 'piece') * line.piecesPerUnit;
}

/**
 * Returns `line` with the current names, price, VAT rate and warranty of `product`. A typed price
 * stays, as do the price and the warranty of a used unit.
 */
export function refreshLine(line: CartLine, product: Product): CartLine {
  const listPriceMinor = getCurrentListPrice(line, product);
  const isPriceTyped = line.unitPriceMinor !== line.listPriceMinor;
  const unitPriceMinor = isPriceTyped ? line.unitPriceMinor : listPriceMinor;
  const previousPriceMinor = line.previousPriceMinor ?? line.unitPriceMinor;
  return {
    ...line,
    nameBn: product.nameBn,
    nameEn: product.nameEn,
    brand: product.brand,
    variant: product.variant,
    vatRatePct: product.vatRatePct,
    warrantyMonths: line.isUsed ? line.warrantyMonths : product.warrantyMonths,
    warrantyTermsText: line.isUsed ? '' : product.warrantyTermsText,
    listPriceMinor,
    unitPriceMinor,
    previousPriceMinor: previousPriceMinor === unitPriceMinor ? undefined : previousPriceMinor,
  };
}

/** Returns whether `refreshLine` changed the price of `line`, and no price has been typed since. */
export function hasPriceChange(line: CartLine): line is CartLine & {previousPriceMinor: number} {
  return line.previousPriceMinor !== undefined && line.unitPriceMinor === line.listPriceMinor;
}

export type PriceChoice = 'previous' | 'current';

export function resolvePriceChange(line: CartLine, choice: PriceChoice): CartLine {
  const unitPriceMinor =
    choice === 'previous' && hasPriceChange(line) ? line.previousPriceMinor : line.unitPriceMinor;
  return {...line, unitPriceMinor, previousPriceMinor: undefined};
}
