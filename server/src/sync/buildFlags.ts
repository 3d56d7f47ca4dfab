import {
  deriveId,
  type FlaggedOperation,
  type FlagReason,
  type Operation,
  type OperationOutcome,
  type OutboxOp,
} from '@torit/domain';
import type {Authorization} from './authorizeAuthor';

/** Returns the rows that ask the owner to review a committed operation. */
export function buildFlags(
  outboxOp: OutboxOp,
  {operationType, payload}: Operation,
  authorization: Authorization,
  outcome: OperationOutcome,
): FlaggedOperation[] {
  const buildFlag = (reason: FlagReason, detail: string | null): FlaggedOperation => ({
    id: deriveId(outboxOp.id, `flag/${reason}`),
    operationType,
    reason,
    detail,
    referenceId: 'id' in payload ? payload.id : null,
    staffId: outboxOp.authorId,
    createdAt: outboxOp.createdAt,
    isReviewed: false,
  });

  const flags: FlaggedOperation[] = [];
  if (authorization === 'former_role') {
    flags.push(
      buildFlag('former_role', operationType === 'sale.create' ? payload.provisionalNo : null),
    );
  }
  // A conflicting sale records its own conflict.
  if (outcome.status === 'conflict' && operationType !== 'sale.create') {
    flags.push(buildFlag(outcome.reason, outcome.detail));
  }
  return flags;
}
