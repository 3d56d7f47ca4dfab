import {
  applyOperation,
  generateId,
  getRequiredRole,
  hasRole,
  OperationRejectedError,
  parseOperation,
  PAYLOAD_VERSION,
  requireRow,
  summarizeConflict,
  trackChanges,
  type Operation,
  type OutboxOp,
} from '@torit/domain';
import type {Orm} from '../database/shopDatabase';
import {createSqliteTenantStore} from '../database/sqliteTenantStore';
import type {ShopSession} from '../session/shopSession';
import {getCorrectedTime} from '../sync/clockState';
import {appendToOutbox} from '../sync/outbox';

async function applyAndEnqueue(
  {businessId, staffId}: ShopSession,
  orm: Orm,
  operation: Operation,
  {createdAt, lastServerTime}: Pick<OutboxOp, 'createdAt' | 'lastServerTime'>,
): Promise<void> {
  const store = trackChanges(createSqliteTenantStore(orm));
  const author = await requireRow(store, 'staff', staffId);
  const requiredRole = getRequiredRole(operation.operationType);
  if (!hasRole(author.roles, requiredRole)) {
    throw new OperationRejectedError(
      'role_required',
      `${operation.operationType} requires role ${requiredRole}`,
    );
  }
  const operationId = generateId();
  const outcome = await applyOperation(
    {store, businessId, operationId, authorId: staffId, createdAt},
    operation,
  );
  if (outcome.status === 'conflict') {
    const {reason, detail} = summarizeConflict(outcome);
    throw new OperationRejectedError(
      reason,
      `${operation.operationType} conflicts with local rows`,
      detail,
    );
  }
  await appendToOutbox(orm, {
    ...operation,
    id: operationId,
    payloadVersion: PAYLOAD_VERSION,
    authorId: staffId,
    createdAt,
    lastServerTime,
    changedKeys: store.getChangedKeys(),
  });
}

/**
 * Like `commitOperation`, for an operation that needs other local writes in its transaction, such
 * as a provisional number or photos. `prepareOperation` makes them through `orm`.
 */
export async function commitPreparedOperation(
  session: ShopSession,
  prepareOperation: (orm: Orm, createdAt: Date) => Promise<Operation>,
): Promise<void> {
  const clockState = await session.clock.confirmState(() => session.syncEngine.syncIfReachable());
  const createdAt = getCorrectedTime(clockState);
  await session.database.runTransaction(async orm => {
    const operation = parseOperation(await prepareOperation(orm, createdAt));
    await applyAndEnqueue(session, orm, operation, {
      createdAt: createdAt.toISOString(),
      lastServerTime: new Date(clockState.lastServerTimeMs).toISOString(),
    });
    await session.clock.saveState(orm);
  });
  session.syncEngine.requestSync();
}

/**
 * Applies `operation` and appends it to the outbox in one transaction. If it is invalid or
 * conflicts, this throws `OperationRejectedError` and saves nothing. While the device's clock is in
 * doubt, it first waits for the user's answer; see `SessionClock.confirmState`.
 */
export function commitOperation(session: ShopSession, operation: Operation): Promise<void> {
  return commitPreparedOperation(session, async () => operation);
}
