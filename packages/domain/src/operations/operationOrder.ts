import {CLOCK_TOLERANCE_MS} from '../dates/clockTolerance';
import type {OperationContext} from './definition';

/**
 * Returns whether the stored change with `timestamp` was made after the operation, although it
 * reached the server first. On a device, an operation follows everything that is stored.
 */
export function isAfterOperation(
  {createdAt, serverTimes}: OperationContext,
  timestamp: string | undefined,
): boolean {
  if (!serverTimes || timestamp === undefined) {
    return false;
  }
  const createdAtMs = Date.parse(createdAt);
  const lastSyncedAtMs = Date.parse(serverTimes.lastSyncedAt ?? createdAt);
  const receivedAtMs = Date.parse(serverTimes.receivedAt);
  const timestampMs = Date.parse(timestamp);

  // A device's clock can be slow or fast by CLOCK_TOLERANCE_MS without a prompt.
  const lagMs = lastSyncedAtMs - createdAtMs;
  const operationTimeMs = lagMs > 0 && lagMs <= CLOCK_TOLERANCE_MS ? lastSyncedAtMs : createdAtMs;
  const changeTimeMs = timestampMs > receivedAtMs ? timestampMs - CLOCK_TOLERANCE_MS : timestampMs;

  // A time that is still in the future is wrong, and must not override every change until then.
  return operationTimeMs < changeTimeMs && changeTimeMs <= receivedAtMs;
}

/**
 * Records the time of each field of `changes` that has no later edit, and returns those fields, or
 * null if there are none. A later edit of one of `linkedFieldNames` supersedes all of them.
 */
export async function acceptLatestChanges<Changes extends object>(
  context: OperationContext,
  rowId: string,
  changes: Changes,
  linkedFieldNames: readonly string[] = [],
): Promise<Partial<Changes> | null> {
  const {store, createdAt} = context;
  const editTimes = await store.getRow('editTimes', rowId);
  const hasLaterEdit = (fieldName: string): boolean =>
    isAfterOperation(context, editTimes?.timesByFieldName[fieldName]);
  const isSuperseded = (fieldName: string): boolean =>
    (linkedFieldNames.includes(fieldName) ? linkedFieldNames : [fieldName]).some(hasLaterEdit);

  const entries = Object.entries(changes).filter(([fieldName]) => !isSuperseded(fieldName));
  if (entries.length === 0) {
    return null;
  }
  const timesByFieldName = {
    ...editTimes?.timesByFieldName,
    ...Object.fromEntries(entries.map(([fieldName]) => [fieldName, createdAt])),
  };
  if (editTimes) {
    await store.updateRow('editTimes', rowId, {timesByFieldName});
  } else {
    await store.insertRows('editTimes', [{id: rowId, timesByFieldName}]);
  }
  return Object.fromEntries(entries) as Partial<Changes>;
}
