import type {Tender} from '@torit/domain';
import {createEmptyCart, type Cart} from '../cart/cart';
import type {SaleSettlement} from '../checkout/settlement';
import {confirmSale, isTenderUsed} from '../services/checkout.service';
import {api, createQueryFn} from './api';
import {replaceCart} from './cartSlice';
import type {AppThunk} from './store';

export const {useIsTenderUsedQuery} = api.injectEndpoints({
  endpoints: builder => ({
    isTenderUsed: builder.query<boolean, Tender>({
      queryFn: createQueryFn(isTenderUsed),
      providesTags: ['payments', 'carts'],
    }),
  }),
});

/** Saves `cart` as a sale and starts an empty cart. If the write fails, nothing changes. */
export function sellCart(cart: Cart, settlement: SaleSettlement): AppThunk<Promise<void>> {
  return async (dispatch, _getState, session) => {
    await confirmSale(session, cart, settlement);
    dispatch(replaceCart(createEmptyCart()));
  };
}
