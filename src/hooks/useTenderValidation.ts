import {skipToken} from '@reduxjs/toolkit/query';
import type {PartialPayment} from '../cart/cart';
import {
  validateTenderInput,
  type TenderInput,
  type TenderValidation,
} from '../checkout/tenderInput';
import {useIsTenderUsedQuery} from '../features/checkoutApi';

/**
 * Validates `input`, and refuses a transaction ID in `partialPayments`, a stored cart or a stored
 * payment. Returns null if there is no `input`.
 */
export function useTenderValidation(
  input: TenderInput,
  partialPayments?: readonly PartialPayment[],
): TenderValidation;
export function useTenderValidation(
  input: TenderInput | null,
  partialPayments: readonly PartialPayment[],
): TenderValidation | null;
export function useTenderValidation(
  input: TenderInput | null,
  partialPayments: readonly PartialPayment[] = [],
): TenderValidation | null {
  const otherTenders = partialPayments.map(payment => payment.tender);
  const validation = input && validateTenderInput(input, otherTenders);
  // The operation repeats this check, so a pending or failed query need not block the save.
  const {currentData: isUsed} = useIsTenderUsedQuery(
    validation?.tender?.trxId ? validation.tender : skipToken,
  );
  return isUsed ? {tender: null, issue: 'duplicate_trx_id'} : validation;
}
