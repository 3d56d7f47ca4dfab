import {POISHA_PER_TAKA, type Customer} from '@torit/domain';

/** Above this total, a Mushak 6.3 invoice should carry the buyer's name and address. */
export const BUYER_DETAILS_THRESHOLD_TAKA = 25_000;

export function findMissingBuyerDetail(
  totalMinor: number,
  customer: Customer | null,
): 'customer' | 'address' | null {
  if (totalMinor <= BUYER_DETAILS_THRESHOLD_TAKA * POISHA_PER_TAKA || customer?.address) {
    return null;
  }
  return customer ? 'address' : 'customer';
}
