import {addCalendarMonths} from '../dates/calendarDates';
import {CLOSED_CLAIM_STATUSES, type ClaimStatus, type ClaimStep} from '../entities/service';

export const NEXT_CLAIM_STATUSES: Record<ClaimStatus, readonly ClaimStep[]> = {
  received: ['diagnosing', 'sent_to_vendor', 'rejected'],
  diagnosing: ['sent_to_vendor', 'repaired', 'replaced', 'rejected'],
  sent_to_vendor: ['repaired', 'replaced', 'rejected'],
  repaired: ['returned_to_customer'],
  replaced: ['returned_to_customer'],
  rejected: ['returned_to_customer'],
  returned_to_customer: [],
  refunded: [],
  traded_in: [],
};

export function isClaimOpen({status}: {status: ClaimStatus}): boolean {
  return !CLOSED_CLAIM_STATUSES.includes(status);
}

/** Returns the last date of the warranty, or null when `warrantyMonths` is 0. */
export function calculateWarrantyUntil(saleDate: string, warrantyMonths: number): string | null {
  return warrantyMonths === 0 ? null : addCalendarMonths(saleDate, warrantyMonths);
}

/** A warranty is valid through the whole Dhaka day `warrantyUntil`. */
export function isWarrantyValid(warrantyUntil: string | null, date: string): boolean {
  return warrantyUntil !== null && date <= warrantyUntil;
}
