import {
  calculateChange,
  LIMITS,
  sumBy,
  sumPaymentsByMethod,
  type SalePayload,
  type SalePaymentInput,
} from '@torit/domain';
import {calculateCartTotals, type Cart, type CartCredit} from '../cart/cart';
import {getTenderedAmount, type CashEntry} from './cashEntry';
import {convertExcessToChange} from './partialAmounts';
import type {StockIssue} from './stockShortages';
import type {TenderIssue, TenderValidation} from './tenderInput';

export type SaleSettlement = Pick<
  SalePayload,
  'payments' | 'cashTenderedMinor' | 'emiTenure' | 'creditPayouts'
>;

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
  creditPayouts?: SalePayload['creditPayouts'];
}

export function createBlockedResult(blocker: CheckoutBlocker): SettlementResult {
  return {settlement: null, blocker};
}

function createSettledResult(
  {partialPayments, credits}: Pick<Cart, 'partialPayments' | 'credits'>,
  {payment, changeMinor = 0, emiTenure = null, creditPayouts}: FinalPayment,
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
  const creditPayments = credits
    .filter(({amountMinor}) => amountMinor > 0)
    .map<SalePaymentInput>(credit => ({...credit, method: 'credit', trxId: null}));
  return {
    settlement: {
      payments: [...creditPayments, ...payments],
      cashTenderedMinor,
      emiTenure,
      creditPayouts,
    },
    blocker: null,
  };
}

/** Splits each credit into a used part and a rest. The rests add up to at most `excessMinor`. */
function splitCredits(
  credits: CartCredit[],
  excessMinor: number,
): {usedCredits: CartCredit[]; rests: CartCredit[]} {
  const usedCredits: CartCredit[] = [];
  const rests: CartCredit[] = [];
  let remainingMinor = excessMinor;
  for (const {creditId, amountMinor} of credits) {
    const restMinor = Math.min(amountMinor, remainingMinor);
    remainingMinor -= restMinor;
    usedCredits.push({creditId, amountMinor: amountMinor - restMinor});
    if (restMinor > 0) {
      rests.push({creditId, amountMinor: restMinor});
    }
  }
  return {usedCredits, rests};
}

/** What was paid beyond the total becomes change, and then a cash payout of the credits. */
function settlePaidCart({partialPayments, credits}: Cart, excessMinor: number): SettlementResult {
  const cashMinor = sumBy(partialPayments, ({tender, amountMinor}) =>
    tender.method === 'cash' ? amountMinor : 0,
  );
  const {usedCredits, rests} = splitCredits(credits, Math.max(0, excessMinor - cashMinor));
  const returnableMinor = cashMinor + sumBy(rests, rest => rest.amountMinor);
  if (excessMinor > returnableMinor) {
    return createBlockedResult({reason: 'overpaid', excessMinor: excessMinor - returnableMinor});
  }
  return createSettledResult(
    {partialPayments: convertExcessToChange(partialPayments, excessMinor), credits: usedCredits},
    rests.length > 0 ? {creditPayouts: rests.map(rest => ({...rest, method: 'cash'}))} : {},
  );
}

/** Returns the cash that the customer gets back: the change and the rest of any credit. */
export function calculateCashReturned({
  payments,
  cashTenderedMinor,
  creditPayouts = [],
}: SaleSettlement): number {
  return calculateChange(payments, cashTenderedMinor) + sumPaymentsByMethod(creditPayouts, 'cash');
}

/** Returns the payments that settle `cart`, or the reason that it cannot be confirmed yet. */
export function buildSettlement(cart: Cart, draft: PaymentDraft): SettlementResult {
  const {remainderMinor: amountMinor} = calculateCartTotals(cart);
  if (amountMinor <= 0) {
    return settlePaidCart(cart, Math.abs(amountMinor));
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
    case 'due':
      if (!cart.customer?.phone) {
        return createBlockedResult({reason: 'missing_due_customer'});
      }
      return createSettledResult(cart, {
        payment: {method: 'due', trxId: null, amountMinor, dueDate: draft.dueDate},
      });
  }
}
