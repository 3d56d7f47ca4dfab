import {
  calculateReduction,
  CLOCK_TOLERANCE_MS,
  deriveId,
  findLargeReduction,
  getReferenceId,
  requireRow,
  sumTenderPayments,
  type FlaggedOperation,
  type FlagReason,
  type Operation,
  type OperationIssue,
  type OperationOutcome,
  type OperationType,
  type OutboxOp,
} from '@torit/domain';
import type {TenantTransaction} from '../store/store';

/** These issues do not put a sale in conflict. */
const FLAGGED_SALE_REASONS: FlagReason[] = [
  'credit_exceeded',
  'repair_already_charged',
  'repair_charge_changed',
  'sold_unit_changed',
];

const STAFF_CORRECTION_TYPES: OperationType[] = [
  'sale.correctPayment',
  'sale.addCustomer',
  'collection.correct',
];

type FlagFields = Omit<OperationIssue, 'reason'> & {reason: FlagReason};

/** `issueIndex` distinguishes the flags of one operation that have the same reason. */
function buildFlag(
  outboxOp: OutboxOp,
  operation: Operation,
  {reason, detail, amountMinor, items}: FlagFields,
  issueIndex = 0,
): FlaggedOperation {
  return {
    id: deriveId(outboxOp.id, `flag/${reason}/${issueIndex}`),
    operationType: operation.operationType,
    reason,
    detail: detail ?? null,
    amountMinor: amountMinor ?? null,
    items: items ?? [],
    referenceId: getReferenceId(operation),
    staffId: outboxOp.authorId,
    createdAt: outboxOp.createdAt,
    isReviewed: false,
  };
}

function findClockFlagReason(
  {operationType, createdAt, lastServerTime}: OutboxOp,
  serverTime: Date,
): FlagReason | null {
  // A flagged review would replace each flag with a new one.
  if (operationType === 'flag.review') {
    return null;
  }
  const createdAtMs = Date.parse(createdAt);
  if (createdAtMs - serverTime.getTime() > CLOCK_TOLERANCE_MS) {
    return 'dated_in_future';
  }
  return lastServerTime && Date.parse(lastServerTime) - createdAtMs > CLOCK_TOLERANCE_MS
    ? 'backdated'
    : null;
}

function describeOperation({operationType, payload}: Operation): Omit<FlagFields, 'reason'> {
  switch (operationType) {
    case 'sale.create':
      return {detail: payload.provisionalNo};
    case 'sale.void':
      return {amountMinor: sumTenderPayments(payload.payments)};
    case 'sale.return':
      return {amountMinor: sumTenderPayments(payload.refunds)};
    default:
      return {};
  }
}

/** Returns the flags about who sent an operation and when, whatever its handler finds. */
export function buildArrivalFlags(
  outboxOp: OutboxOp,
  operation: Operation,
  authorizationFlagReason: FlagReason | null,
  serverTime: Date,
): FlaggedOperation[] {
  return [authorizationFlagReason, findClockFlagReason(outboxOp, serverTime)]
    .filter(reason => reason !== null)
    .map(reason => buildFlag(outboxOp, operation, {...describeOperation(operation), reason}));
}

/** Returns one flag unless an owner made the operation. */
async function buildStaffFlags(
  transaction: TenantTransaction,
  outboxOp: OutboxOp,
  operation: Operation,
  fields: FlagFields,
): Promise<FlaggedOperation[]> {
  const author = await requireRow(transaction, 'staff', outboxOp.authorId);
  return author.roles.includes('owner') ? [] : [buildFlag(outboxOp, operation, fields)];
}

/** Returns one flag if `operation` corrects a sale or a collection and no owner made it. */
export async function buildCorrectionFlags(
  transaction: TenantTransaction,
  outboxOp: OutboxOp,
  operation: Operation,
): Promise<FlaggedOperation[]> {
  return STAFF_CORRECTION_TYPES.includes(operation.operationType)
    ? buildStaffFlags(transaction, outboxOp, operation, {reason: 'staff_correction'})
    : [];
}

/** Returns one flag if `operation` is a sale with a large reduction that no owner made or approved. */
export async function buildReductionFlags(
  transaction: TenantTransaction,
  outboxOp: OutboxOp,
  operation: Operation,
): Promise<FlaggedOperation[]> {
  const {operationType, payload} = operation;
  // Most sales are at the list price, and need no query.
  if (operationType !== 'sale.create' || calculateReduction(payload).reductionMinor <= 0) {
    return [];
  }
  const business = await requireRow(transaction, 'businesses', transaction.businessId);
  const reduction = findLargeReduction(payload, business.reductionLimitPct);
  if (!reduction || outboxOp.approverId) {
    return [];
  }
  const fields: FlagFields = {reason: 'large_reduction', amountMinor: reduction.reductionMinor};
  return buildStaffFlags(transaction, outboxOp, operation, fields);
}

/** Returns one flag for each issue. A conflicting sale records its own conflict instead. */
export function buildIssueFlags(
  outboxOp: OutboxOp,
  operation: Operation,
  outcome: OperationOutcome,
): FlaggedOperation[] {
  if (outcome.status === 'applied') {
    return [];
  }
  return outcome.issues
    .filter(
      ({reason}) =>
        operation.operationType !== 'sale.create' || FLAGGED_SALE_REASONS.includes(reason),
    )
    .map((issue, issueIndex) => buildFlag(outboxOp, operation, issue, issueIndex));
}
