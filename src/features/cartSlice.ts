import {createSelector, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Customer} from '@torit/domain';
import {
  calculateCartTotals,
  createEmptyCart,
  type Cart,
  type CartDiscount,
  type CartLine,
} from '../cart/cart';
import {findExceededLimit, type CartLimit} from '../cart/cartLimits';
import type {AppThunk} from './store';

/** The active cart. The store saves each change to the database. */
export const cartSlice = createSlice({
  name: 'cart',
  initialState: createEmptyCart,
  reducers: {
    replaceCart: (_cart, action: PayloadAction<Cart>) => action.payload,
    removeLine(cart, action: PayloadAction<string>) {
      cart.lines = cart.lines.filter(line => line.id !== action.payload);
    },
    setCustomer(cart, action: PayloadAction<Customer | null>) {
      cart.customer = action.payload;
    },
    setDiscount(cart, action: PayloadAction<CartDiscount | null>) {
      cart.discount = action.payload;
    },
  },
});

export const {replaceCart, removeLine, setCustomer, setDiscount} = cartSlice.actions;

export const selectCart = cartSlice.selectSlice;
export const selectCartTotals = createSelector(selectCart, calculateCartTotals);

/** Sets the cart's lines. If they exceed a limit, this changes nothing and returns that limit. */
export function setLinesWithinLimits(lines: CartLine[]): AppThunk<CartLimit | null> {
  return (dispatch, getState) => {
    const exceededLimit = findExceededLimit(lines);
    if (exceededLimit === null) {
      dispatch(replaceCart({...selectCart(getState()), lines}));
    }
    return exceededLimit;
  };
}
