import {deriveReplacementId} from '../entities/ids';
import {CORRECTABLE_PAYOUT_TYPES, isTenderMethod, type Payment} from '../entities/payments';
import type {SaleCorrection} from '../entities/sales';
import {excludeCorrectedPayments} from './payments';

export type PayoutCorrection = Omit<
  Extract<SaleCorrection, {correctionType: 'payment'}>,
  'correctionType'
> & {correctionType: 'payout'};

/** Returns the money that refunds, voids and trade-ins paid out, as corrected. */
export function selectPayouts(payments: readonly Payment[]): Payment[] {
  return excludeCorrectedPayments(payments).filter(
    ({paymentType, method}) =>
      CORRECTABLE_PAYOUT_TYPES.includes(paymentType) && isTenderMethod(method),
  );
}

/** The reversal in a correction has its author and time. */
export function listPayoutCorrections(payments: readonly Payment[]): PayoutCorrection[] {
  return payments.flatMap(previousTender => {
    const reversal = payments.find(row => row.reversedPaymentId === previousTender.id);
    if (!reversal) {
      return [];
    }
    const replacementId = deriveReplacementId(previousTender.id);
    const tender = payments.find(row => row.id === replacementId);
    const {staffId, createdAt} = reversal;
    return tender && staffId
      ? {correctionType: 'payout', previousTender, tender, staffId, createdAt}
      : [];
  });
}
