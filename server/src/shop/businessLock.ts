import {assertBusinessNotDeleted, createUnauthorizedError} from '../auth/requestCredentials';
import {journalRowChanges} from '../recovery/journal';
import type {Store, TransactionCallback} from '../store/store';

/**
 * Runs `callback` in a transaction that holds the business lock. Writers of one business are
 * serialized, so versions commit in ascending order and a check stays true until its write.
 */
export function runWithBusinessLock<Result>(
  store: Store,
  businessId: string,
  callback: TransactionCallback<Result>,
): Promise<Result> {
  return store.runQueuedTransaction(businessId, async transaction => {
    if (!(await transaction.lockBusiness())) {
      // A business that a restore has lost is not deleted, and its devices must keep their data.
      await assertBusinessNotDeleted(transaction);
      throw createUnauthorizedError();
    }
    return journalRowChanges(transaction, callback);
  });
}
