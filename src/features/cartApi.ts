import type {Cart} from '../cart/cart';
import type {CartStock, CartStockKeys} from '../checkout/stockShortages';
import {
  deleteHeldCart,
  getCartStock,
  listHeldCarts,
  refreshCart,
  swapActiveCart,
  type HeldCart,
} from '../services/cart.service';
import {api, createQueryFn} from './api';
import {replaceCart, selectCart} from './cartSlice';
import type {AppThunk} from './store';

export const {useListHeldCartsQuery, useDeleteHeldCartMutation, useGetCartStockQuery} =
  api.injectEndpoints({
    endpoints: builder => ({
      listHeldCarts: builder.query<HeldCart[], void>({
        queryFn: createQueryFn(listHeldCarts),
        providesTags: ['carts'],
      }),
      deleteHeldCart: builder.mutation<void, string>({queryFn: createQueryFn(deleteHeldCart)}),
      getCartStock: builder.query<CartStock, CartStockKeys>({
        queryFn: createQueryFn(getCartStock),
        providesTags: ['products', 'bulkStocks', 'stockUnits'],
      }),
    }),
  });

/** Holds the active cart and continues with `nextCart`, refreshed. A failure changes nothing. */
export function switchToCart(nextCart: Cart): AppThunk<Promise<void>> {
  return async (dispatch, getState, session) => {
    const refreshedCart = await refreshCart(session.database.orm, nextCart);
    await swapActiveCart(session, selectCart(getState()), refreshedCart);
    dispatch(replaceCart(refreshedCart));
  };
}
