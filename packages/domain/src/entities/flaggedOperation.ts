import type {ConflictReason, IssueItem} from '../operations/outcome';

/** The `operationType` of a flag that concerns a restore and no single operation. */
export const RESTORE_OPERATION_TYPE = 'server.restore';

/**
 * `server_restored`: a recovery has run.
 * `number_lost`: no document has a number that was issued before the restore.
 * `number_issued_twice`: the restored server gave such a number to another document.
 * `operation_lost`: an operation without a number could not be replayed.
 * `identity_lost`: a replayed trade-in lacks its NID data and photos.
 * `photos_lost`: another replayed operation lacks its photos.
 * `staff_change_lost`: a change to a staff member could not be replayed.
 */
export type RecoveryFlagReason =
  | 'server_restored'
  | 'number_lost'
  | 'number_issued_twice'
  | 'operation_lost'
  | 'identity_lost'
  | 'photos_lost'
  | 'staff_change_lost';

/**
 * `former_role`: the author was demoted or deactivated before the operation arrived.
 * `unverified_author`: the push had no token of the author.
 * `unverified_approver`: the push had no token of the approver, or they are no longer an owner.
 * `signed_out_device`: an owner had signed the device out before the operation arrived.
 * `dated_in_future`: its time is after the server's.
 * `backdated`: its time is before a server time that the device had already received.
 * `large_reduction`: someone other than an owner sold beyond `Business.reductionLimitPct`.
 * `staff_correction`: someone other than an owner corrected a sale.
 */
export type FlagReason =
  | ConflictReason
  | RecoveryFlagReason
  | 'former_role'
  | 'unverified_author'
  | 'unverified_approver'
  | 'signed_out_device'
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
