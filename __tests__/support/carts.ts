import {generateId, type SaleLineInput} from '@torit/domain';
import {createEmptyCart, type Cart, type PartialPayment} from '../../src/cart/cart';

export function buildCart(lines: SaleLineInput[], overrides: Partial<Cart> = {}): Cart {
  return {
    ...createEmptyCart(),
    lines: lines.map(line => ({...line, id: generateId()})),
    ...overrides,
  };
}

/** Returns an exact cash payment, unless `overrides` says otherwise. */
export function buildPartialPayment(
  amountMinor: number,
  overrides: Partial<PartialPayment> = {},
): PartialPayment {
  return {
    id: generateId(),
    tender: {method: 'cash', trxId: null},
    amountMinor,
    changeMinor: 0,
    ...overrides,
  };
}
