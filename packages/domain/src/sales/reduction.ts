import type {SaleLine} from '../entities/sales';
import {calculatePercentage, sumBy} from '../money/arithmetic';

export const DEFAULT_REDUCTION_LIMIT_PCT = 10;

interface PricedSale {
  lines: readonly Pick<SaleLine, 'listPriceMinor' | 'unitPriceMinor' | 'qty'>[];
  discountMinor: number;
}

export interface Reduction {
  listValueMinor: number;
  totalMinor: number;
  /** Lowered prices, gifts and the discount together. Negative above the list value. */
  reductionMinor: number;
}

export function calculateReduction({lines, discountMinor}: PricedSale): Reduction {
  const listValueMinor = sumBy(lines, line => line.listPriceMinor * line.qty);
  const totalMinor = sumBy(lines, line => line.unitPriceMinor * line.qty) - discountMinor;
  return {listValueMinor, totalMinor, reductionMinor: listValueMinor - totalMinor};
}

/** Returns the reduction of `sale` if it exceeds `limitPct` percent of the list value. */
export function findLargeReduction(sale: PricedSale, limitPct: number): Reduction | null {
  const reduction = calculateReduction(sale);
  const limitMinor = calculatePercentage(reduction.listValueMinor, limitPct);
  return reduction.reductionMinor > limitMinor ? reduction : null;
}
