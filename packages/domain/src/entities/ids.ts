import {v5 as createNamedUuid, v7 as createTimeOrderedUuid} from 'uuid';

/** The digits before this index of a UUID v7 are its timestamp. */
const VERSION_DIGIT_INDEX = 14;

/** Ids ascend with time, so that an insert writes the last page of an index and not a random one. */
export function generateId(): string {
  return createTimeOrderedUuid();
}

/** Returns the same id for the same `parentId` and `name` on every device and on the server. */
export function deriveId(parentId: string, name: string): string {
  return createNamedUuid(name, parentId);
}

/** Like `deriveId`, but returns a UUID v8 that keeps the timestamp of `parentId` and sorts beside it. */
export function deriveChildId(parentId: string, name: string): string {
  const hashDigits = deriveId(parentId, name).slice(VERSION_DIGIT_INDEX + 1);
  return `${parentId.slice(0, VERSION_DIGIT_INDEX)}8${hashDigits}`;
}

/**
 * Returns the id of the first row that reverses `paymentId`: the same digits with version 6, which
 * no other id has. It uses no hash, so that a migration can compute it in SQL.
 */
export function deriveReversalId(paymentId: string): string {
  return `${paymentId.slice(0, VERSION_DIGIT_INDEX)}6${paymentId.slice(VERSION_DIGIT_INDEX + 1)}`;
}

/** Returns the id of the row that corrects the payout `paymentId`. */
export function deriveReplacementId(paymentId: string): string {
  return deriveChildId(paymentId, 'replacement');
}

/** Two devices that receive the same normalized `serial` offline refer to one unit. */
export function deriveStockUnitId(businessId: string, serial: string): string {
  return deriveId(businessId, serial);
}

export function deriveBulkStockId(productId: string, branchId: string): string {
  return deriveId(productId, branchId);
}

export function deriveOpeningStockId(productId: string, branchId: string): string {
  return deriveId(productId, `openingStock/${branchId}`);
}

export function deriveSaleLineId(saleId: string, lineIndex: number): string {
  return deriveChildId(saleId, `saleLine/${lineIndex}`);
}

export function deriveEmiPlanId(saleId: string): string {
  return deriveChildId(saleId, 'emiPlan');
}

export function deriveInstalmentId(saleId: string, instalmentIndex: number): string {
  return deriveChildId(saleId, `instalment/${instalmentIndex}`);
}
