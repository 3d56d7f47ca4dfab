import {
  LIMITS,
  sumBy,
  sumPaymentsByMethod,
  type SalePayload,
  type SalePaymentInput,
} from '@torit/domain';
import {calculateCartTotals, type Cart, type PartialPayment} from '../cart/cart';
import {getTenderedAmount, type CashEntry} from './cashEntry';
import {convertExcessToChange} from './partialAmounts';
import type {StockIssue} from './stockShortages';
import type {TenderIssue, TenderValidation} from './tenderInput';

export type SaleSettlement = Pick<SalePayload, 'payments' | 'cashTenderedMinor' | 'emiTenure'>;

/** How the cart's remainder is paid. It holds no amount due, so it stays right when that changes. */
export type PaymentDraft =
  | {type: 'cash'; entry: CashEntry}
  | {type: 'walletOrCard'; validation: TenderValidation}
  | {type: 'emi'; tenure: SalePayload['emiTenure']}
  | {type: 'due'; dueDate: string | null};

export type CheckoutBlocker =
  | {reason: 'insufficient_cash'; shortfallMinor: number}
  | {reason: 'overpaid'; excessMinor: number}
  | {
      reason:
        | TenderIssue
        | StockIssue
        | 'too_many_payments'
        | 'missing_tenure'
        | 'missing_customer_phone'
        | 'missing_due_customer';
    };

export type SettlementResult =
  {settlement: SaleSettlement; blocker: null} | {settlement: null; blocker: CheckoutBlocker};

interface FinalPayment {
  payment?: SalePaymentInput;
  changeMinor?: number;
  emiTenure?: SalePayload['emiTenure'];
}

export function createBlockedResult(blocker: CheckoutBlocker): SettlementResult {
  return {settlement: null, blocker};
}

function createSettledResult(
  partialPayments: PartialPayment[],
  {payment, changeMinor = 0, emiTenure = null}: FinalPayment,
): SettlementResult {
  const payments: SalePaymentInput[] = [
    ...partialPayments.map(({tender, amountMinor}) => ({...tender, amountMinor})),
    ...(payment ? [payment] : []),
  ].filter(({amountMinor}) => amountMinor > 0);
  if (payments.length > LIMITS.paymentCount) {
    return createBlockedResult({reason: 'too_many_payments'});
  }
  const totalChangeMinor = changeMinor + sumBy(partialPayments, partial => partial.changeMinor);
  const cashTenderedMinor =
    totalChangeMinor === 0 ? null : sumPaymentsByMethod(payments, 'cash') + totalChangeMinor;
  return {settlement: {payments, cashTenderedMinor, emiTenure}, blocker: null};
}

/** `excessMinor` is above zero if the total was lowered after `partialPayments` were taken. */
function settlePaidCart(partialPayments: PartialPayment[], excessMinor: number): SettlementResult {
  const cashMinor = sumBy(partialPayments, ({tender, amountMinor}) =>
    tender.method === 'cash' ? amountMinor : 0,
  );
  return excessMinor > cashMinor
    ? createBlockedResult({reason: 'overpaid', excessMinor: excessMinor - cashMinor})
    : createSettledResult(convertExcessToChange(partialPayments, excessMinor), {});
}

/** Returns the payments that settle `cart`, or the reason that it cannot be confirmed yet. */
export function buildSettlement(cart: Cart, draft: PaymentDraft): SettlementResult {
  const {partialPayments} = cart;
  const {remainderMinor: amountMinor} = calculateCartTotals(cart);
  if (amountMinor <= 0) {
    return settlePaidCart(partialPayments, Math.abs(amountMinor));
  }
  switch (draft.type) {
    case 'cash': {
      const changeMinor = getTenderedAmount(draft.entry, amountMinor) - amountMinor;
      if (changeMinor < 0) {
        return createBlockedResult({reason: 'insufficient_cash', shortfallMinor: -changeMinor});
      }
      return createSettledResult(partialPayments, {
        payment: {method: 'cash', trxId: null, amountMinor},
        changeMinor,
      });
    }
    case 'walletOrCard': {
      const {tender, issue} = draft.validation;
      if (tender === null) {
        return createBlockedResult({reason: issue});
      }
      return createSettledResult(partialPayments, {payment: {...tender, amountMinor}});
    }
    case 'emi': {
      if (draft.tenure === null) {
        return createBlockedResult({reason: 'missing_tenure'});
      }
      if (!cart.customer?.phone) {
        return createBlockedResult({reason: 'missing_customer_phone'});
      }
      const {months, markupPct} = draft.tenure;
      return createSettledResult(partialPayments, {
        payment: {method: 'emi', trxId: null, amountMinor},
        emiTenure: {months, markupPct},
      });
    }
    case 'due':
      if (!cart.customer?.phone) {
        return createBlockedResult({reason: 'missing_due_customer'});
      }
      return createSettledResult(partialPayments, {
        payment: {method: 'due', trxId: null, amountMinor, dueDate: draft.dueDate},
      });
  }
}
