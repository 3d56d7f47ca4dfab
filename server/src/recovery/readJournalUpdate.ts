import type {JournalUpdate, OutboxOp} from '@torit/domain';
import type {Session} from '../auth/sessions';
import {getTimestamp, type ServerContext} from '../serverContext';
import type {JournalHead} from '../store/recoveryRows';
import {createCheckpoint} from './checkpoints';
import {encryptEnvelope, type Checkpoint} from './envelopes';
import {createRetainedOperation} from './retainedOperations';

/** Bounds a response after a long absence. The devices that wrote the earlier entries hold them. */
const MAX_ENTRY_COUNT = 500;

export function hasNewCommit(head: JournalHead | null, checkpoint: Checkpoint | null): boolean {
  return (
    head !== null &&
    (head.commitId !== checkpoint?.commitId || head.entryIndex !== checkpoint.entryIndex)
  );
}

/**
 * Returns what the session's device must keep, or null if nothing is new. Call it after the work of
 * the request, so that the checkpoint covers everything in the response.
 */
export function readJournalUpdate(
  {store, cipher, clock}: ServerContext,
  {businessId, deviceId, checkpoint}: Session,
  pushedOperations: OutboxOp[] = [],
): Promise<JournalUpdate | null> {
  return store.readSnapshot(businessId, async transaction => {
    const head = await transaction.getRow('journalHeads', businessId);
    if (!head || (pushedOperations.length === 0 && !hasNewCommit(head, checkpoint))) {
      return null;
    }
    const latestEntries = await transaction.listLatestEntries(
      checkpoint?.entryIndex ?? 0,
      MAX_ENTRY_COUNT,
    );
    const entriesById = new Map(latestEntries.map(entry => [entry.id, entry]));
    // The entry of a resent operation can be older than `latestEntries`.
    const missingIds = pushedOperations.map(({id}) => id).filter(id => !entriesById.has(id));
    for (const entry of await transaction.getRows('journalEntries', missingIds)) {
      entriesById.set(entry.id, entry);
    }
    return {
      checkpoint: createCheckpoint(cipher, head, deviceId),
      encryptedRecord: encryptEnvelope(cipher, businessId, 'record', {
        commitId: head.commitId,
        entries: [...entriesById.values()],
        operations: pushedOperations
          .filter(({id}) => entriesById.has(id))
          .map(createRetainedOperation),
      }),
      serverTime: getTimestamp(clock),
    };
  });
}
