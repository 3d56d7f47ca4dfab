import {getFocusedRouteNameFromRoute} from '@react-navigation/native';
import {useState} from 'react';
import {createEmptyCart} from '../../cart/cart';
import {calculateCashReturned} from '../../checkout/settlement';
import {useSession} from '../../context/SessionContext';
import {replaceCart} from '../../features/cartSlice';
import {useAppDispatch} from '../../hooks/useAppStore';
import {useAsyncAction, type AsyncAction} from '../../hooks/useAsyncAction';
import {useRootNavigation} from '../../hooks/useRootNavigation';
import type {FirstCopy} from '../../printing/firstCopy';
import {confirmSale} from '../../services/checkout.service';
import type {CheckoutState} from './useCheckoutState';

export interface SaleConfirmation {
  confirmAction: AsyncAction<[firstCopy: FirstCopy]>;
  /**
   * The state at Confirm, to render until the screen has left. Once the sale is saved, the live
   * state has an empty cart, sold stock and a used transaction ID.
   */
  submittedState: CheckoutState | null;
}

export function useSaleConfirmation(state: CheckoutState): SaleConfirmation {
  const session = useSession();
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const [submittedState, setSubmittedState] = useState<CheckoutState | null>(null);

  function resetToReceipt(saleId: string, firstCopy: FirstCopy, changeMinor: number): void {
    const stackState = navigation.getState();
    const [tabsRoute] = stackState.routes;
    const isSellSelected = getFocusedRouteNameFromRoute(tabsRoute) === 'Sell';
    navigation.reset({
      ...stackState,
      index: 1,
      routes: [
        // The tabs keep their route key and nested state, so they stay mounted.
        isSellSelected ? tabsRoute : {...tabsRoute, params: {screen: 'Sell' as const}},
        {
          key: `Receipt-${saleId}`,
          name: 'Receipt',
          params: {saleId, newSale: {firstCopy, changeMinor}},
        },
      ],
    });
  }

  const confirmAction = useAsyncAction(async (firstCopy: FirstCopy) => {
    const {cart, result} = state;
    if (result.settlement === null) {
      return;
    }
    setSubmittedState(state);
    try {
      await confirmSale(session, cart, result.settlement);
    } catch (error) {
      setSubmittedState(null);
      throw error;
    }
    // React batches this with the navigation, so Checkout does not render the empty cart.
    dispatch(replaceCart(createEmptyCart()));
    // Passed as a parameter, so that the next screen shows it before any query has run.
    const changeMinor = calculateCashReturned(result.settlement);
    resetToReceipt(cart.id, firstCopy, changeMinor);
  });

  return {confirmAction, submittedState};
}
