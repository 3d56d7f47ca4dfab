import type {SaleLine} from '../entities/sales';
import {allocateAmount, calculateIncludedVat, scaleAmount, sumBy} from '../money/arithmetic';

type PricedLine = Pick<SaleLine, 'unitPriceMinor' | 'qty' | 'vatRatePct'>;
export type LineTotals = Pick<SaleLine, 'discountMinor' | 'totalMinor' | 'vatMinor'>;
type LineRefund = Pick<SaleLine, 'totalMinor' | 'vatMinor'>;
type RefundableLine = Pick<SaleLine, 'qty' | 'returnedQty' | 'totalMinor' | 'vatMinor'>;

export interface SaleTotals {
  lines: LineTotals[];
  subtotalMinor: number;
  vatMinor: number;
  totalMinor: number;
}

/** Allocates `discountMinor` to `lines`, then extracts each line's VAT from what remains. */
export function calculateSaleTotals(
  lines: readonly PricedLine[],
  discountMinor: number,
): SaleTotals {
  const lineSubtotals = lines.map(line => line.unitPriceMinor * line.qty);
  const subtotalMinor = sumBy(lineSubtotals, lineSubtotal => lineSubtotal);
  if (discountMinor < 0 || discountMinor > subtotalMinor) {
    throw new RangeError(
      `discountMinor ${discountMinor} is not between 0 and subtotalMinor ${subtotalMinor}`,
    );
  }
  const lineDiscounts = allocateAmount(discountMinor, lineSubtotals);
  const lineTotals = lines.map((line, index) => {
    const totalMinor = lineSubtotals[index] - lineDiscounts[index];
    return {
      discountMinor: lineDiscounts[index],
      totalMinor,
      vatMinor: calculateIncludedVat(totalMinor, line.vatRatePct),
    };
  });
  return {
    lines: lineTotals,
    subtotalMinor,
    vatMinor: sumBy(lineTotals, line => line.vatMinor),
    totalMinor: subtotalMinor - discountMinor,
  };
}

/** The VAT follows the amount and not `qty`, so no refund has more VAT than amount. */
function calculateCumulativeRefund(line: RefundableLine, qty: number): LineRefund {
  const totalMinor = scaleAmount(line.totalMinor, qty, line.qty);
  const vatMinor = totalMinor === 0 ? 0 : scaleAmount(line.vatMinor, totalMinor, line.totalMinor);
  return {totalMinor, vatMinor};
}

/**
 * Returns the refund for `qty` more units of `line`. Each refund is the difference of two
 * cumulative shares, so the refunds of a line sum to exactly the amount paid.
 */
export function calculateLineRefund(line: RefundableLine, qty: number): LineRefund {
  const previousRefund = calculateCumulativeRefund(line, line.returnedQty);
  const cumulativeRefund = calculateCumulativeRefund(line, line.returnedQty + qty);
  return {
    totalMinor: cumulativeRefund.totalMinor - previousRefund.totalMinor,
    vatMinor: cumulativeRefund.vatMinor - previousRefund.vatMinor,
  };
}
