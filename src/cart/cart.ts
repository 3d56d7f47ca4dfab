import {
  calculatePercentage,
  calculateSaleTotals,
  generateId,
  sumBy,
  type Customer,
  type SaleLineInput,
  type SaleTotals,
} from '@torit/domain';

/** A snapshot of the product when it was added, so that a pull never changes the total. */
export interface CartLine extends SaleLineInput {
  id: string;
}

export type CartDiscount =
  {type: 'amount'; amountMinor: number} | {type: 'percent'; ratePct: number};

export interface Cart {
  /** Becomes the id of the sale. */
  id: string;
  lines: CartLine[];
  customer: Customer | null;
  discount: CartDiscount | null;
}

export interface CartTotals extends SaleTotals {
  discountMinor: number;
  itemCount: number;
}

export function createEmptyCart(): Cart {
  return {id: generateId(), lines: [], customer: null, discount: null};
}

/** An amount is capped at `subtotalMinor`, which can fall below it when a line is removed. */
export function calculateDiscount(discount: CartDiscount | null, subtotalMinor: number): number {
  if (discount === null) {
    return 0;
  }
  return discount.type === 'percent'
    ? calculatePercentage(subtotalMinor, discount.ratePct)
    : Math.min(discount.amountMinor, subtotalMinor);
}

export function calculateCartTotals({lines, discount}: Cart): CartTotals {
  const discountMinor = calculateDiscount(
    discount,
    sumBy(lines, line => line.unitPriceMinor * line.qty),
  );
  return {
    ...calculateSaleTotals(lines, discountMinor),
    discountMinor,
    itemCount: sumBy(lines, line => line.qty),
  };
}
