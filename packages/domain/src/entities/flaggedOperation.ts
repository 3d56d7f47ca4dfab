import type {ConflictReason, IssueItem} from '../operations/outcome';

/** `former_role`: the author was demoted or deactivated before the operation arrived. */
export type FlagReason = ConflictReason | 'former_role';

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
