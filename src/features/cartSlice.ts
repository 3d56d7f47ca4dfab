import {createSelector, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Customer} from '@torit/domain';
import {
  calculateCartTotals,
  createEmptyCart,
  replaceCartLines,
  type Cart,
  type CartCredit,
  type CartDiscount,
  type CartLine,
  type PartialPayment,
} from '../cart/cart';
import {findExceededLimit, type CartLimit} from '../cart/cartLimits';
import {resolvePriceChange, type PriceChoice} from '../cart/lineRefresh';
import type {AppThunk} from './store';

/** The active cart. The store saves each change to the database. */
export const cartSlice = createSlice({
  name: 'cart',
  initialState: createEmptyCart,
  reducers: {
    replaceCart: (_cart, action: PayloadAction<Cart>) => action.payload,
    removeLine(cart, action: PayloadAction<string>) {
      const lines = cart.lines.filter(line => line.id !== action.payload);
      return replaceCartLines(cart, lines);
    },
    resolvePriceChanges(cart, action: PayloadAction<PriceChoice>) {
      cart.lines = cart.lines.map(line => resolvePriceChange(line, action.payload));
    },
    setPartialPayments(cart, action: PayloadAction<PartialPayment[]>) {
      cart.partialPayments = action.payload;
    },
    setCredits(cart, action: PayloadAction<CartCredit[]>) {
      cart.credits = action.payload;
    },
    setCustomer(cart, action: PayloadAction<Customer | null>) {
      cart.customer = action.payload;
    },
    setDiscount(cart, action: PayloadAction<CartDiscount | null>) {
      cart.discount = action.payload;
    },
  },
});

export const {
  replaceCart,
  removeLine,
  resolvePriceChanges,
  setPartialPayments,
  setCredits,
  setCustomer,
  setDiscount,
} = cartSlice.actions;

export const selectCart = cartSlice.selectSlice;
export const selectCartTotals = createSelector(selectCart, calculateCartTotals);

/** Sets the cart's lines. If they exceed a limit, this changes nothing and returns that limit. */
export function setLinesWithinLimits(lines: CartLine[]): AppThunk<CartLimit | null> {
  return (dispatch, getState) => {
    const exceededLimit = findExceededLimit(lines);
    if (exceededLimit === null) {
      dispatch(replaceCart(replaceCartLines(selectCart(getState()), lines)));
    }
    return exceededLimit;
  };
}
