import {eq} from 'drizzle-orm';
import {rejectedOperations} from '../database/schema';
import type {ShopDatabase} from '../database/shopDatabase';
import {appendToOutbox} from './outbox';

/**
 * Moves a rejected operation to the end of the outbox. It keeps its id, so that a delayed copy of
 * the first request cannot apply it a second time.
 */
export function retryRejectedOperation(database: ShopDatabase, operationId: string): Promise<void> {
  return database.runTransaction(async orm => {
    const deletedRows = await orm
      .delete(rejectedOperations)
      .where(eq(rejectedOperations.id, operationId))
      .returning();
    for (const {queueIndex, reason, detail, ...outboxOp} of deletedRows) {
      await appendToOutbox(orm, outboxOp);
    }
  });
}
