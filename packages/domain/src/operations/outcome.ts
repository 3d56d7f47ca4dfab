export const CONFLICT_REASONS = [
  'serial_already_sold',
  'serial_already_exists',
  'duplicate_trx_id',
  'missing_reference',
  'unit_not_with_customer',
  'claim_already_open',
  'instalment_already_paid',
  'emi_plan_cancelled',
] as const;
export type ConflictReason = (typeof CONFLICT_REASONS)[number];

export type RejectionReason =
  | ConflictReason
  | 'invalid_operation'
  | 'processing_failed'
  | 'payload_too_large'
  | 'unknown_author'
  | 'role_required'
  | 'already_exists'
  | 'branch_code_taken'
  | 'branch_code_locked'
  | 'wrong_stock_type'
  | 'invalid_unit_status'
  | 'sale_voided'
  | 'sale_has_return'
  | 'void_period_ended'
  | 'conflict_already_resolved'
  | 'resolution_incomplete'
  | 'return_exceeds_sale'
  | 'emi_return_incomplete'
  | 'invalid_claim_transition';

/**
 * The operation records something that has happened but disagrees with the stored rows. The
 * server commits it for the owner to review. A device rolls it back, because its user can still
 * correct the input.
 */
export interface ConflictOutcome {
  status: 'conflict';
  reason: ConflictReason;
  /** The serial or transaction ID concerned. Users see it, so it is never an id. */
  detail: string | null;
}

export type OperationOutcome = {status: 'applied'} | ConflictOutcome;

export const APPLIED: OperationOutcome = {status: 'applied'};

export function createConflict(
  reason: ConflictReason,
  detail: string | null = null,
): ConflictOutcome {
  return {status: 'conflict', reason, detail};
}

/** Thrown through the caller's transaction, which rolls back the operation's writes. */
export class OperationRejectedError extends Error {
  readonly reason: RejectionReason;
  /** The serial, transaction ID or branch code concerned. Users see it, so it is never an id. */
  readonly detail: string | null;

  constructor(reason: RejectionReason, message: string, detail: string | null = null) {
    super(`${reason}: ${message}`);
    this.name = 'OperationRejectedError';
    this.reason = reason;
    this.detail = detail;
  }
}
