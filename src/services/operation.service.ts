import {
  applyOperation,
  calculateReduction,
  generateId,
  getRequiredRole,
  hasRole,
  OperationRejectedError,
  parseOperation,
  PAYLOAD_VERSION,
  requireRow,
  requiresApproval,
  summarizeConflict,
  trackChanges,
  type Operation,
  type OutboxOp,
  type Role,
  type Staff,
  type TenantStore,
} from '@torit/domain';
import type {Orm} from '../database/shopDatabase';
import {createSqliteTenantStore} from '../database/sqliteTenantStore';
import {ApprovalRequiredError, type ApprovalRequest} from '../session/approvalPrompt';
import type {ShopSession} from '../session/shopSession';
import {getCorrectedTime} from '../sync/clockState';
import {appendToOutbox} from '../sync/outbox';
import {assertRestrictedFieldsStored} from '../sync/withheldFields';
import {getOperationSubject} from './operationSubject.service';

/** Makes the operation's other local writes through `orm`. It runs again after an approval. */
type PrepareOperation = (orm: Orm, createdAt: Date) => Promise<Operation>;

type OperationHeader = Pick<OutboxOp, 'authorId' | 'approverId' | 'createdAt' | 'lastServerTime'>;

async function requireStaffWithRole(
  store: TenantStore,
  staffId: string,
  role: Role,
): Promise<Staff> {
  const staff = await requireRow(store, 'staff', staffId);
  if (!hasRole(staff.roles, role)) {
    throw new OperationRejectedError('role_required', `staff ${staffId} lacks role ${role}`);
  }
  return staff;
}

async function buildApprovalRequest(
  store: TenantStore,
  operation: Operation,
): Promise<ApprovalRequest> {
  const {operationType, payload} = operation;
  if (operationType === 'sale.create') {
    return {operationType, amountMinor: calculateReduction(payload).reductionMinor};
  }
  const {amountMinor = null} = await getOperationSubject(store, operation);
  return {operationType, amountMinor};
}

async function applyAndEnqueue(
  businessId: string,
  orm: Orm,
  operation: Operation,
  header: OperationHeader,
): Promise<void> {
  const store = trackChanges(createSqliteTenantStore(orm));
  const authorRole = getRequiredRole(operation.operationType, {isApproved: true});
  const author = await requireStaffWithRole(store, header.authorId, authorRole);
  if (header.approverId) {
    await requireStaffWithRole(store, header.approverId, 'owner');
  }
  await assertRestrictedFieldsStored(orm, getRequiredRole(operation.operationType));
  const operationId = generateId();
  const context = {...header, store, businessId, operationId};
  const outcome = await applyOperation(context, operation);
  if (outcome.status === 'conflict') {
    const {reason, detail} = summarizeConflict(outcome);
    throw new OperationRejectedError(
      reason,
      `${operation.operationType} conflicts with local rows`,
      detail,
    );
  }
  // Checked last, so that no owner is asked to approve an operation that would fail.
  if (
    !header.approverId &&
    !hasRole(author.roles, 'owner') &&
    (await requiresApproval(context, operation))
  ) {
    throw new ApprovalRequiredError(await buildApprovalRequest(store, operation));
  }
  await appendToOutbox(orm, {
    ...operation,
    ...header,
    id: operationId,
    payloadVersion: PAYLOAD_VERSION,
    changedKeys: store.getChangedKeys(),
  });
}

async function saveOperation(
  session: ShopSession,
  prepareOperation: PrepareOperation,
  approverId: string | null,
): Promise<void> {
  const authorId = session.staffId;
  const clockState = await session.clock.confirmState(() => session.syncEngine.syncIfReachable());
  const createdAt = getCorrectedTime(clockState);
  await session.database.runTransaction(async orm => {
    const operation = parseOperation(await prepareOperation(orm, createdAt));
    if (session.staffId !== authorId) {
      throw new OperationRejectedError(
        'unverified_author',
        `authorId ${authorId} is no longer active`,
      );
    }
    await applyAndEnqueue(session.businessId, orm, operation, {
      authorId,
      approverId,
      createdAt: createdAt.toISOString(),
      lastServerTime: new Date(clockState.lastServerTimeMs).toISOString(),
    });
    await session.clock.saveState(orm);
  });
}

/**
 * Like `commitOperation`, for an operation that needs other local writes in its transaction, such
 * as a provisional number or photos.
 */
export async function commitPreparedOperation(
  session: ShopSession,
  prepareOperation: PrepareOperation,
): Promise<void> {
  try {
    await saveOperation(session, prepareOperation, null);
  } catch (error) {
    const approverId =
      error instanceof ApprovalRequiredError &&
      (await session.approvalPrompt.requestApproval(error.request));
    if (!approverId) {
      throw error;
    }
    await saveOperation(session, prepareOperation, approverId);
  }
  session.syncEngine.requestSync();
}

/**
 * Applies `operation` and appends it to the outbox in one transaction. If it is invalid or
 * conflicts, this throws `OperationRejectedError` and saves nothing. While the device's clock is in
 * doubt, it first waits for the user's answer; see `SessionClock.confirmState`. If the operation
 * needs an owner's PIN, it asks for one, and throws `ApprovalRequiredError` if none is given.
 */
export function commitOperation(session: ShopSession, operation: Operation): Promise<void> {
  return commitPreparedOperation(session, async () => operation);
}
