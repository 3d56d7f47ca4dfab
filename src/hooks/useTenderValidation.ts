import {skipToken} from '@reduxjs/toolkit/query';
import type {PartialPayment} from '../cart/cart';
import {
  validateTenderInput,
  type TenderInput,
  type TenderValidation,
} from '../checkout/tenderInput';
import {useIsTenderUsedQuery} from '../features/checkoutApi';

/** Validates `input`, and refuses a transaction ID in `partialPayments` or a stored payment. */
export function useTenderValidation(
  input: TenderInput,
  partialPayments: readonly PartialPayment[] = [],
): TenderValidation {
  const validation = validateTenderInput(
    input,
    partialPayments.map(payment => payment.tender),
  );
  // The operation repeats this check, so a pending or failed query need not block the save.
  const {currentData: isUsed} = useIsTenderUsedQuery(
    validation.tender?.trxId ? validation.tender : skipToken,
  );
  return isUsed ? {tender: null, issue: 'duplicate_trx_id'} : validation;
}
