import type {RowKey} from '../entities/tables';

export const CONFLICT_REASONS = [
  'serial_already_sold',
  'serial_already_exists',
  'duplicate_trx_id',
  'missing_reference',
  'unit_not_with_customer',
  'claim_already_open',
  // No handler raises this; flags stored by release 1.0.0 have it.
  'instalment_already_paid',
  'balance_exceeded',
  'collection_already_reversed',
  'later_collection_overpaid',
  'emi_plan_cancelled',
  'sale_voided',
  'sale_has_return',
  'void_period_ended',
  'return_exceeds_sale',
  'refund_too_small',
  'refund_too_large',
  'invalid_unit_status',
  'invalid_claim_transition',
  'surplus_replacement',
  'claim_exceeds_sale',
  'warranty_expired',
  'repair_already_charged',
  'repair_charge_changed',
  'payment_already_changed',
  'corrected_trx_id_used',
  'sale_has_customer',
  'unit_not_changed',
  'credit_exceeded',
  'sold_unit_changed',
  'duplicate_serial_corrected',
  'transfer_repeated',
] as const;
export type ConflictReason = (typeof CONFLICT_REASONS)[number];

export type RejectionReason =
  | ConflictReason
  | 'invalid_operation'
  | 'processing_failed'
  | 'payload_too_large'
  | 'unknown_author'
  | 'unverified_author'
  | 'role_required'
  | 'already_exists'
  | 'branch_code_taken'
  | 'branch_code_locked'
  | 'wrong_stock_type'
  | 'conflict_already_resolved'
  | 'resolution_incomplete'
  | 'emi_return_incomplete'
  | 'sale_in_conflict';

/** Goods that an issue concerns. The names are empty if the product is unknown. */
export interface IssueItem {
  nameBn: string;
  nameEn: string;
  serial: string | null;
  pieceCount: number;
}

/** One disagreement between an operation and the stored rows. */
export interface OperationIssue {
  reason: ConflictReason;
  /** The serial or transaction ID concerned. Users see it, so it is never an id. */
  detail?: string | null;
  /** The money in question, without a sign. */
  amountMinor?: number;
  items?: IssueItem[];
}

/**
 * The operation records something that has happened but disagrees with the stored rows. The
 * server commits it and flags each issue for the owner. A device rolls it back, because its user
 * can still correct the input.
 */
export interface ConflictOutcome {
  status: 'conflict';
  /** At least one, the most important first. */
  issues: OperationIssue[];
  /** Set by `deferOperation`. */
  missingKey?: RowKey;
}

export type OperationOutcome = {status: 'applied'} | ConflictOutcome;

export const APPLIED: OperationOutcome = {status: 'applied'};

export function createOutcome(issues: OperationIssue[]): OperationOutcome {
  return issues.length === 0 ? APPLIED : {status: 'conflict', issues};
}

export function createConflict(
  reason: ConflictReason,
  detail: string | null = null,
): OperationOutcome {
  return createOutcome([{reason, detail}]);
}

/**
 * For a handler that cannot continue without the row `missingKey`, whose own operation was
 * rejected. The handler must have written nothing but ledger rows. The server runs the operation
 * again when the row arrives.
 */
export function deferOperation(
  missingKey: RowKey,
  subject: Omit<OperationIssue, 'reason'> = {},
): ConflictOutcome {
  return {status: 'conflict', issues: [{...subject, reason: 'missing_reference'}], missingKey};
}

export interface ConflictSummary {
  status: 'conflict';
  reason: ConflictReason;
  detail: string | null;
}

/** Returns the first issue, as a push result and a device's error message report it. */
export function summarizeConflict({issues: [{reason, detail}]}: ConflictOutcome): ConflictSummary {
  return {status: 'conflict', reason, detail: detail ?? null};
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
