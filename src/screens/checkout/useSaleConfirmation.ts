import {useState} from 'react';
import {calculateCashReturned} from '../../checkout/settlement';
import {sellCart} from '../../features/checkoutApi';
import {useAppDispatch} from '../../hooks/useAppStore';
import {useAsyncAction, type AsyncAction} from '../../hooks/useAsyncAction';
import {useRootNavigation} from '../../hooks/useRootNavigation';
import type {FirstCopy} from '../../printing/firstCopy';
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
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const [submittedState, setSubmittedState] = useState<CheckoutState | null>(null);

  function resetToReceipt(saleId: string, firstCopy: FirstCopy, changeMinor: number): void {
    const stackState = navigation.getState();
    navigation.reset({
      ...stackState,
      index: 1,
      routes: [
        // The tabs keep their route key and nested state, so they stay mounted.
        {...stackState.routes[0], params: {screen: 'Sell' as const}},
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
      await dispatch(sellCart(cart, result.settlement));
    } catch (error) {
      setSubmittedState(null);
      throw error;
    }
    // Passed as a parameter, so that the next screen shows it before any query has run.
    const changeMinor = calculateCashReturned(result.settlement);
    resetToReceipt(cart.id, firstCopy, changeMinor);
  });

  return {confirmAction, submittedState};
}
