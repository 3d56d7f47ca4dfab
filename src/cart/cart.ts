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

/** A snapshot of the product, so that a pull never changes the total during a sale. */
export interface CartLine extends SaleLineInput {
  id: string;
  /** The price that `refreshLine` replaced, until the cashier has seen the change. */
  previousPriceMinor?: number;
}

export type CartDiscount =
  | {type: 'amount'; amountMinor: number}
  | {type: 'percent'; ratePct: number}
  /** An agreed total. `subtotalMinor` is the cart's subtotal at the time of the agreement. */
  | {type: 'total'; totalMinor: number; subtotalMinor: number};

/** One part of a split payment or of an EMI down payment. */
export interface PartialPayment {
  id: string;
  tender: Tender;
  amountMinor: number;
  /** Cash received beyond `amountMinor`. Zero for the other methods. */
  changeMinor: number;
}

/** The balance of a return's or trade-in's credit. The ledger owns it, and this is a copy. */
export interface CartCredit {
  creditId: string;
  amountMinor: number;
}

export interface Cart {
  /** Becomes the id of the sale. */
  id: string;
  lines: CartLine[];
  customer: Customer | null;
  discount: CartDiscount | null;
  /** Money already taken, so it is stored and held with the cart. */
  partialPayments: PartialPayment[];
  credits: CartCredit[];
}

export interface CartTotals extends SaleTotals {
  discountMinor: number;
  /** The sum of the partial payments and credits. */
  paidMinor: number;
  /** Negative when the total has fallen below `paidMinor`. */
  remainderMinor: number;
}

export function createEmptyCart(): Cart {
  return {
    id: generateId(),
    lines: [],
    customer: null,
    discount: null,
    partialPayments: [],
    credits: [],
  };
}

/** Returns whether `cart` holds anything that discarding it would lose. */
export function hasCartContent({lines, customer, partialPayments, credits}: Cart): boolean {
  return lines.length > 0 || partialPayments.length > 0 || credits.length > 0 || customer !== null;
}

/** Returns `cart` with `lines`. The discount ends with the last line. */
export function replaceCartLines(cart: Cart, lines: CartLine[]): Cart {
  return {...cart, lines, discount: lines.length > 0 ? cart.discount : null};
}

/** Returns the agreed total if the subtotal has changed since the agreement, or else null. */
export function findOutdatedAgreedTotal({lines, discount}: Cart): number | null {
  return discount?.type === 'total' && discount.subtotalMinor !== calculateSubtotal(lines)
    ? discount.totalMinor
    : null;
}

function calculateDiscount(discount: CartDiscount, subtotalMinor: number): number {
  switch (discount.type) {
    case 'percent':
      return calculatePercentage(subtotalMinor, discount.ratePct);
    case 'amount':
      return Math.min(discount.amountMinor, subtotalMinor);
    case 'total':
      // Added lines are charged in full. Removed lines and gifts reduce the discount first.
      return Math.max(Math.min(subtotalMinor, discount.subtotalMinor) - discount.totalMinor, 0);
  }
}

export function calculateCartTotals({lines, discount, partialPayments, credits}: Cart): CartTotals {
  const discountMinor = discount ? calculateDiscount(discount, calculateSubtotal(lines)) : 0;
  const saleTotals = calculateSaleTotals(lines, discountMinor);
  const paidMinor = sumBy([...partialPayments, ...credits], payment => payment.amountMinor);
  return {
    ...saleTotals,
    discountMinor,
    paidMinor,
    remainderMinor: saleTotals.totalMinor - paidMinor,
  };
}
