import type {CreditSource} from '@torit/domain';
import {createSqliteTenantStore} from '../database/sqliteTenantStore';
import {
  getCreditSource,
  listOpenCredits,
  payOutCredits,
  refreshCredits,
  type OpenCredit,
  type PayoutRequest,
} from '../services/credit.service';
import {prepareExchangeCart} from '../services/exchange.service';
import {api, createQueryFn} from './api';
import {switchToCart} from './cartApi';
import {selectCart, setCredits} from './cartSlice';
import type {AppThunk} from './store';

const SOURCE_TABLE_NAMES = ['tradeIns', 'stockUnits', 'products', 'creditNotes', 'sales'] as const;

export const {useListOpenCreditsQuery, useGetCreditSourceQuery, usePayOutCreditsMutation} =
  api.injectEndpoints({
    endpoints: builder => ({
      listOpenCredits: builder.query<OpenCredit[], void>({
        queryFn: createQueryFn(({database, branchId}) => listOpenCredits(database.orm, branchId)),
        providesTags: ['payments', ...SOURCE_TABLE_NAMES],
      }),
      getCreditSource: builder.query<CreditSource, string>({
        queryFn: createQueryFn(({database}, creditId) =>
          getCreditSource(createSqliteTenantStore(database.orm), creditId),
        ),
        providesTags: SOURCE_TABLE_NAMES,
      }),
      payOutCredits: builder.mutation<void, PayoutRequest>({queryFn: createQueryFn(payOutCredits)}),
    }),
  });

export function addCreditToCart(creditId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, session) =>
    dispatch(switchToCart(await prepareExchangeCart(session, selectCart(getState()), creditId)));
}

/** Updates the active cart's credits from the ledger, as another device can use or pay out one. */
export function refreshCartCredits(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {database}) => {
    const {credits} = selectCart(getState());
    if (credits.length === 0) {
      return;
    }
    const currentCredits = await refreshCredits(database.orm, credits);
    if (selectCart(getState()).credits === credits) {
      dispatch(setCredits(currentCredits));
    }
  };
}
