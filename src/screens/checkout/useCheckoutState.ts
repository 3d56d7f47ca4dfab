import {skipToken} from '@reduxjs/toolkit/query';
import {PLAN_TYPES, TENDER_METHODS, type EmiTenure} from '@torit/domain';
import {useState, type Dispatch, type SetStateAction} from 'react';
import type {Cart, CartTotals} from '../../cart/cart';
import {EXACT_CASH, type CashEntry} from '../../checkout/cashEntry';
import {
  buildSettlement,
  createBlockedResult,
  type PaymentDraft,
  type SettlementResult,
} from '../../checkout/settlement';
import {collectStockKeys, findStockIssue} from '../../checkout/stockShortages';
import type {TenderInput, TenderIssue, TenderValidation} from '../../checkout/tenderInput';
import {useGetCartStockQuery} from '../../features/cartApi';
import {selectCart, selectCartTotals} from '../../features/cartSlice';
import {useListEmiTenuresQuery} from '../../features/shopApi';
import {useAppSelector} from '../../hooks/useAppStore';
import {useTenderValidation} from '../../hooks/useTenderValidation';

/** The methods that can pay a cart's remainder. */
export const CHECKOUT_METHODS = [...TENDER_METHODS, ...PLAN_TYPES] as const;
export type CheckoutMethod = (typeof CHECKOUT_METHODS)[number];

/** What the cashier has entered. Each method keeps its input while another is selected. */
export interface PaymentInput {
  method: CheckoutMethod;
  cashEntry: CashEntry;
  trxIdTextByMethod: Partial<Record<CheckoutMethod, string>>;
  tenureId: string | null;
  dueDate: string | null;
}

/** Everything that Checkout renders. */
export interface CheckoutState {
  cart: Cart;
  totals: CartTotals;
  input: PaymentInput;
  tenderIssue: TenderIssue | null;
  tenure: EmiTenure | null;
  result: SettlementResult;
}

export type SetPaymentInput = Dispatch<SetStateAction<PaymentInput>>;

const INITIAL_INPUT: PaymentInput = {
  method: 'cash',
  cashEntry: EXACT_CASH,
  trxIdTextByMethod: {},
  tenureId: null,
  dueDate: null,
};

/** Returns null unless the selected method takes a transaction ID or a reference. */
function getTenderInput({method, trxIdTextByMethod}: PaymentInput): TenderInput | null {
  return method === 'cash' || method === 'emi' || method === 'due'
    ? null
    : {method, trxIdText: trxIdTextByMethod[method] ?? ''};
}

function buildDraft(
  {method, cashEntry, dueDate}: PaymentInput,
  validation: TenderValidation | null,
  tenure: EmiTenure | null,
): PaymentDraft {
  if (validation) {
    return {type: 'walletOrCard', validation};
  }
  if (method === 'emi') {
    return {type: 'emi', tenure};
  }
  return method === 'due' ? {type: 'due', dueDate} : {type: 'cash', entry: cashEntry};
}

export function useCheckoutState(): [CheckoutState, SetPaymentInput] {
  const cart = useAppSelector(selectCart);
  const totals = useAppSelector(selectCartTotals);
  const [input, setInput] = useState(INITIAL_INPUT);
  // Selects only the issue, so that sufficient stock arrives without a render.
  const {stockIssue} = useGetCartStockQuery(collectStockKeys(cart.lines), {
    selectFromResult: ({currentData: stock}) => ({
      stockIssue: stock ? findStockIssue(cart.lines, stock) : null,
    }),
  });
  const {data: tenures = []} = useListEmiTenuresQuery(
    input.method === 'emi' ? undefined : skipToken,
  );
  const tenure = tenures.find(({id}) => id === input.tenureId) ?? tenures.at(0) ?? null;
  const validation = useTenderValidation(getTenderInput(input), cart.partialPayments);
  const result = stockIssue
    ? createBlockedResult({reason: stockIssue})
    : buildSettlement(cart, buildDraft(input, validation, tenure));
  return [{cart, totals, input, tenderIssue: validation?.issue ?? null, tenure, result}, setInput];
}
