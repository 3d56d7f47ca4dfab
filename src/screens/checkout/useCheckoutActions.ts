import {useCallback, useState} from 'react';
import type {PartialPayment} from '../../cart/cart';
import {EXACT_CASH, getTenderedAmount, type CashEntry} from '../../checkout/cashEntry';
import {addCashPayment} from '../../checkout/partialAmounts';
import {setPartialPayments} from '../../features/cartSlice';
import {useAppDispatch} from '../../hooks/useAppStore';
import type {
  CheckoutMethod,
  CheckoutState,
  PaymentInput,
  SetPaymentInput,
} from './useCheckoutState';

export type CheckoutSheet = 'customer' | 'total' | 'split' | 'partialPayments';

/** `updateCashEntry` and `openSheet` keep their identity between renders, for memoized components. */
export interface CheckoutActions {
  updateInput(changes: Partial<PaymentInput>): void;
  updateCashEntry(update: (entry: CashEntry) => CashEntry): void;
  /** Cash that was typed short of the remainder becomes a partial payment. */
  selectMethod(method: CheckoutMethod): void;
  addPartialPayment(payment: PartialPayment): void;
  openSheet(sheet: CheckoutSheet): void;
  closeSheet(): void;
}

/** Returns the open sheet, and Checkout's response to the cashier's taps. */
export function useCheckoutActions(
  {cart, totals, input}: CheckoutState,
  setInput: SetPaymentInput,
): [CheckoutSheet | null, CheckoutActions] {
  const dispatch = useAppDispatch();
  const [sheet, setSheet] = useState<CheckoutSheet | null>(null);
  const updateCashEntry = useCallback<CheckoutActions['updateCashEntry']>(
    update =>
      setInput(previousInput => ({...previousInput, cashEntry: update(previousInput.cashEntry)})),
    [setInput],
  );

  function updateInput(changes: Partial<PaymentInput>): void {
    setInput(previousInput => ({...previousInput, ...changes}));
  }

  function selectMethod(method: CheckoutMethod): void {
    const cashMinor = getTenderedAmount(input.cashEntry, totals.remainderMinor);
    if (input.method === 'cash' && method !== 'cash' && cashMinor < totals.remainderMinor) {
      if (cashMinor > 0) {
        dispatch(setPartialPayments(addCashPayment(cart.partialPayments, cashMinor)));
      }
      updateInput({cashEntry: EXACT_CASH});
    }
    updateInput({method});
    if (method === 'due' && !cart.customer?.phone) {
      setSheet('customer');
    }
  }

  function addPartialPayment(payment: PartialPayment): void {
    const {method} = payment.tender;
    dispatch(setPartialPayments([...cart.partialPayments, payment]));
    // The method's input has become this payment, so it must not also pay the remainder.
    updateInput({
      method: method === input.method ? 'cash' : input.method,
      cashEntry: EXACT_CASH,
      trxIdTextByMethod: {...input.trxIdTextByMethod, [method]: ''},
    });
    setSheet(null);
  }

  return [
    sheet,
    {
      updateInput,
      updateCashEntry,
      selectMethod,
      addPartialPayment,
      openSheet: setSheet,
      closeSheet: () => setSheet(null),
    },
  ];
}
