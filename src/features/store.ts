import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {loadActiveCart, saveActiveCart} from '../services/cart.service';
import type {ShopSession} from '../session/shopSession';
import {api, reportError} from './api';
import {cartSlice} from './cartSlice';
import {refreshCartCredits} from './creditApi';
import {loadPrintQueue, printQueueSlice} from './printQueueSlice';
import {convertToStatusChanges, syncStatusSlice, updateSyncStatus} from './syncStatusSlice';

const rootReducer = combineSlices(api, cartSlice, printQueueSlice, syncStatusSlice);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ShopSession, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ShopSession, UnknownAction>;

/** Creates the store of one session. No state outlives it, so none can reach another business. */
export async function createSessionStore(session: ShopSession): Promise<Store<RootState>> {
  const listenerMiddleware = createListenerMiddleware<RootState>({onError: reportError});
  listenerMiddleware.startListening({
    predicate: (_action, state, previousState) => state.cart !== previousState.cart,
    effect: (_action, {getState}) => saveActiveCart(session, getState().cart),
  });

  const store = configureStore({
    reducer: rootReducer,
    preloadedState: {
      cart: await loadActiveCart(session),
      printQueue: await loadPrintQueue(session),
    },
    // Both debug checks walk every cached row on every action, which delays each keystroke.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: session},
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listenerMiddleware.middleware)
        .concat(api.middleware),
  });

  session.database.subscribeToChanges(tableNames => {
    store.dispatch(api.util.invalidateTags(tableNames));
    if (tableNames.includes('payments')) {
      store.dispatch(refreshCartCredits()).catch(reportError);
    }
  });
  session.syncEngine.subscribeToEvents(event =>
    store.dispatch(updateSyncStatus(convertToStatusChanges(event))),
  );
  return store;
}
