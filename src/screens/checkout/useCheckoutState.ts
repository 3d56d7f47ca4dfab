import type {EmiTenure, PaymentMethod} from '@torit/domain';
import {useState} from 'react';
import type {Cart} from '../../cart/cart';
import {EXACT_CASH, type CashEntry} from '../../checkout/cashEntry';
import {
  buildSettlement,
  createBlockedResult,
  type PaymentDraft,
  type SettlementResult,
} from '../../checkout/settlement';
import type {TenderIssue} from '../../checkout/tenderInput';
import {selectCart} from '../../features/cartSlice';
import {useListEmiTenuresQuery} from '../../features/shopApi';
import {useAppSelector} from '../../hooks/useAppStore';
import {useCartStock} from '../cart/useCartStock';
import {useTenderValidation} from '../../hooks/useTenderValidation';

/** What the cashier has entered. Each method keeps its input while another is selected. */
export interface PaymentInput {
  method: Exclude<PaymentMethod, 'due'>;
  cashEntry: CashEntry;
  trxIdTextByMethod: Partial<Record<PaymentMethod, string>>;
  tenureId: string | null;
}

/** Everything that Checkout renders. */
export interface CheckoutState {
  cart: Cart;
  input: PaymentInput;
  /** Of the selected method. */
  trxIdText: string;
  tenderIssue: TenderIssue | null;
  tenure: EmiTenure | null;
  result: SettlementResult;
}

export type UpdatePaymentInput = (changes: Partial<PaymentInput>) => void;

const INITIAL_INPUT: PaymentInput = {
  method: 'cash',
  cashEntry: EXACT_CASH,
  trxIdTextByMethod: {},
  tenureId: null,
};

export function useCheckoutState(): [CheckoutState, UpdatePaymentInput] {
  const cart = useAppSelector(selectCart);
  const [input, setInput] = useState(INITIAL_INPUT);
  const {method} = input;
  const {shortages} = useCartStock(cart.lines);
  const {data: tenures = []} = useListEmiTenuresQuery();
  const tenure = tenures.find(({id}) => id === input.tenureId) ?? tenures.at(0) ?? null;
  const trxIdText = input.trxIdTextByMethod[method] ?? '';
  const validation = useTenderValidation(
    // Like cash, EMI has no transaction ID to validate.
    {method: method === 'emi' ? 'cash' : method, trxIdText},
    cart.partialPayments,
  );

  function buildDraft(): PaymentDraft {
    if (method === 'cash') {
      return {type: 'cash', entry: input.cashEntry};
    }
    return method === 'emi' ? {type: 'emi', tenure} : {type: 'walletOrCard', validation};
  }

  const result =
    shortages.size > 0
      ? createBlockedResult({reason: 'stock_shortage'})
      : buildSettlement(cart, buildDraft());
  return [
    {cart, input, trxIdText, tenderIssue: validation.issue, tenure, result},
    changes => setInput(previousInput => ({...previousInput, ...changes})),
  ];
}
