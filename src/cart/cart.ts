import {
  calculatePercentage,
  calculateSaleTotals,
  generateId,
  sumBy,
  type Customer,
  type SaleLineInput,
  type SaleTotals,
  type Tender,
} from '@torit/domain';
import {calculateSubtotal} from './cartLines';

/** A snapshot of the product when it was added, so that a pull never changes the total. */
export interface CartLine extends SaleLineInput {
  id: string;
}

export type CartDiscount =
  {type: 'amount'; amountMinor: number} | {type: 'percent'; ratePct: number};

/** One part of a split payment or of an EMI down payment. */
export interface PartialPayment {
  id: string;
  tender: Tender;
  amountMinor: number;
  /** Cash received beyond `amountMinor`. Zero for the other methods. */
  changeMinor: number;
}

export interface Cart {
  /** Becomes the id of the sale. */
  id: string;
  lines: CartLine[];
  customer: Customer | null;
  discount: CartDiscount | null;
  /** Money already taken, so it is stored and held with the cart. */
  partialPayments: PartialPayment[];
}

export interface CartTotals extends SaleTotals {
  discountMinor: number;
  /** The sum of the partial payments. */
  paidMinor: number;
  /** Negative when the total has fallen below `paidMinor`. */
  remainderMinor: number;
}

export function createEmptyCart(): Cart {
  return {id: generateId(), lines: [], customer: null, discount: null, partialPayments: []};
}

/** Returns whether `cart` holds anything that discarding it would lose. */
export function hasCartContent({lines, customer, discount, partialPayments}: Cart): boolean {
  return lines.length > 0 || partialPayments.length > 0 || customer !== null || discount !== null;
}

/** An amount is capped at `subtotalMinor`, which can fall below it when a line is removed. */
function calculateDiscount(discount: CartDiscount | null, subtotalMinor: number): number {
  if (discount === null) {
    return 0;
  }
  return discount.type === 'percent'
    ? calculatePercentage(subtotalMinor, discount.ratePct)
    : Math.min(discount.amountMinor, subtotalMinor);
}

export function calculateCartTotals({lines, discount, partialPayments}: Cart): CartTotals {
  const discountMinor = calculateDiscount(discount, calculateSubtotal(lines));
  const saleTotals = calculateSaleTotals(lines, discountMinor);
  const paidMinor = sumBy(partialPayments, payment => payment.amountMinor);
  return {
    ...saleTotals,
    discountMinor,
    paidMinor,
    remainderMinor: saleTotals.totalMinor - paidMinor,
  };
}
