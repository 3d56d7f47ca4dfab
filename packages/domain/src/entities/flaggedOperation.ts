import type {ConflictReason, IssueItem} from '../operations/outcome';

/**
 * `former_role`: the author was demoted or deactivated before the operation arrived.
 * `unverified_author`: the push had no token of the author.
 * `unverified_approver`: the push had no token of the approver, or they are no longer an owner.
 * `dated_in_future`: its time is after the server's.
 * `backdated`: its time is before a server time that the device had already received.
 * `large_reduction`: someone other than an owner sold beyond `Business.reductionLimitPct`.
 * `staff_correction`: someone other than an owner corrected a sale.
 */
export type FlagReason =
  | ConflictReason
  | 'former_role'
  | 'unverified_author'
  | 'unverified_approver'
  | 'dated_in_future'
  | 'backdated'
  | 'large_reduction'
  | 'staff_correction';

/**
 * An operation that the server committed and that the owner should review. The conflict of a
 * sale is not flagged, because the sale itself records it.
 */
export interface FlaggedOperation {
  id: string;
  operationType: string;
  reason: FlagReason;
  /** The serial, transaction ID or provisional number that the owner can recognize. */
  detail: string | null;
  /** The money in question. `reason` says which way it moved. */
  amountMinor: number | null;
  items: IssueItem[];
  /** The sale, payment, claim, trade-in, product or unit that the operation concerned. */
  referenceId: string | null;
  staffId: string;
  createdAt: string;
  isReviewed: boolean;
}
