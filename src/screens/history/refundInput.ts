import {
  parseMoney,
  suggestRefunds,
  sumTenderPayments,
  TENDER_METHODS,
  type Payment,
  type PayoutMethod,
  type TenderMethod,
} from '@torit/domain';

export type RefundMode = PayoutMethod | 'split';

/** What the user has changed. Everything else follows the way in which the sale was paid. */
export interface RefundInput {
  mode?: RefundMode;
  amountTexts?: Partial<Record<TenderMethod, string>>;
}

export interface RefundSelection {
  mode: RefundMode;
  refunds: {method: PayoutMethod; amountMinor: number}[];
  /** The methods whose text is not an amount. */
  invalidMethods: TenderMethod[];
  /** The sum of `refunds` less the amount due. */
  differenceMinor: number;
}

export function resolveRefundInput(
  input: RefundInput,
  saleLedger: Payment[],
  dueMinor: number,
): RefundSelection {
  const suggestions = suggestRefunds(saleLedger, dueMinor);
  const mode =
    input.mode ?? (suggestions.length > 1 ? 'split' : (suggestions.at(0)?.method ?? 'cash'));
  if (mode === 'credit') {
    const credits = dueMinor > 0 ? [{method: mode, amountMinor: dueMinor}] : [];
    return {mode, refunds: credits, invalidMethods: [], differenceMinor: 0};
  }

  function getAmount(method: TenderMethod): number | null {
    if (mode !== 'split') {
      return method === mode ? dueMinor : 0;
    }
    const amountText = input.amountTexts?.[method];
    if (amountText === undefined) {
      return suggestions.find(refund => refund.method === method)?.amountMinor ?? 0;
    }
    return amountText.trim() === '' ? 0 : parseMoney(amountText);
  }

  const refunds = TENDER_METHODS.map(method => ({
    method,
    amountMinor: getAmount(method) ?? 0,
  })).filter(({amountMinor}) => amountMinor > 0);
  return {
    mode,
    refunds,
    invalidMethods: TENDER_METHODS.filter(method => getAmount(method) === null),
    differenceMinor: sumTenderPayments(refunds) - dueMinor,
  };
}
