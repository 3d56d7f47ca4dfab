import {isOperationType, PAYLOAD_VERSION, type Operation} from '@torit/domain';
import {and, eq, ne} from 'drizzle-orm';
import {outbox, rejectedOperations} from '../database/schema';
import type {Orm} from '../database/shopDatabase';
import {createSqliteTenantStore} from '../database/sqliteTenantStore';
import type {ShopSession} from '../session/shopSession';
import {getOperationSubject, type OperationSubject} from './operationSubject.service';

type RejectedOperation = typeof rejectedOperations.$inferSelect;

export interface Rejection {
  operation: RejectedOperation;
  subject: OperationSubject;
}

export async function describeRejection(
  orm: Orm,
  operation: RejectedOperation,
): Promise<Rejection> {
  // The payload was validated when it was queued, but by the schemas of its own version.
  const isReadable =
    isOperationType(operation.operationType) && operation.payloadVersion === PAYLOAD_VERSION;
  const subject = isReadable
    ? await getOperationSubject(createSqliteTenantStore(orm), operation as Operation)
    : {};
  return {operation, subject};
}

/**
 * Moves `operationId`, or every rejected operation if it is omitted, back to the outbox. Each keeps
 * its id and `queueIndex`, and so its order. The next pull brings the resulting rows.
 */
export async function retryRejectedOperations(
  {database, syncEngine}: ShopSession,
  {operationId}: {operationId?: string},
): Promise<void> {
  const isSelected = operationId === undefined ? undefined : eq(rejectedOperations.id, operationId);
  await database.runTransaction(async orm => {
    const operations = await orm.delete(rejectedOperations).where(isSelected).returning();
    for (const {reason, detail, ...queuedOperation} of operations) {
      await orm.insert(outbox).values(queuedOperation);
    }
  });
  syncEngine.requestSync();
}

/** Never deletes a sale, of which the rejected operation is the only record. */
export async function discardRejectedOperation(orm: Orm, operationId: string): Promise<void> {
  await orm
    .delete(rejectedOperations)
    .where(
      and(
        eq(rejectedOperations.id, operationId),
        ne(rejectedOperations.operationType, 'sale.create'),
      ),
    );
}
