import {sumBy, sumPaymentsByMethod, type SalePayload, type SalePaymentInput} from '@torit/domain';
import {calculateCartTotals, type Cart} from '../cart/cart';
import {getTenderedAmount, type CashEntry} from './cashEntry';
import type {TenderIssue, TenderValidation} from './tenderInput';

export type SaleSettlement = Pick<SalePayload, 'payments' | 'cashTenderedMinor' | 'emiTenure'>;

/** How the cart's remainder is paid. It holds no amount due, so it stays right when that changes. */
export type PaymentDraft =
  | {type: 'cash'; entry: CashEntry}
  | {type: 'walletOrCard'; validation: TenderValidation}
  | {type: 'emi'; tenure: SalePayload['emiTenure']};

export type CheckoutBlocker =
  | {reason: 'insufficient_cash'; shortfallMinor: number}
  | {
      reason:
        TenderIssue | 'stock_shortage' | 'overpaid' | 'missing_tenure' | 'missing_customer_phone';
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
  {partialPayments}: Cart,
  {payment, changeMinor = 0, emiTenure = null}: FinalPayment,
): SettlementResult {
  const payments: SalePaymentInput[] = [
    ...partialPayments.map(({tender, amountMinor}) => ({...tender, amountMinor})),
    ...(payment ? [payment] : []),
  ];
  const totalChangeMinor = changeMinor + sumBy(partialPayments, partial => partial.changeMinor);
  const cashTenderedMinor =
    totalChangeMinor === 0 ? null : sumPaymentsByMethod(payments, 'cash') + totalChangeMinor;
  return {settlement: {payments, cashTenderedMinor, emiTenure}, blocker: null};
}

/** Returns the payments that settle `cart`, or the reason that it cannot be confirmed yet. */
export function buildSettlement(cart: Cart, draft: PaymentDraft): SettlementResult {
  const {remainderMinor: amountMinor} = calculateCartTotals(cart);
  if (amountMinor < 0) {
    return createBlockedResult({reason: 'overpaid'});
  }
  if (amountMinor === 0) {
    return createSettledResult(cart, {});
  }
  switch (draft.type) {
    case 'cash': {
      const changeMinor = getTenderedAmount(draft.entry, amountMinor) - amountMinor;
      if (changeMinor < 0) {
        return createBlockedResult({reason: 'insufficient_cash', shortfallMinor: -changeMinor});
      }
      return createSettledResult(cart, {
        payment: {method: 'cash', trxId: null, amountMinor},
        changeMinor,
      });
    }
    case 'walletOrCard': {
      const {tender, issue} = draft.validation;
      if (tender === null) {
        return createBlockedResult({reason: issue});
      }
      return createSettledResult(cart, {payment: {...tender, amountMinor}});
    }
    case 'emi': {
      if (draft.tenure === null) {
        return createBlockedResult({reason: 'missing_tenure'});
      }
      if (!cart.customer?.phone) {
        return createBlockedResult({reason: 'missing_customer_phone'});
      }
      const {months, markupPct} = draft.tenure;
      return createSettledResult(cart, {
        payment: {method: 'emi', trxId: null, amountMinor},
        emiTenure: {months, markupPct},
      });
    }
  }
}
