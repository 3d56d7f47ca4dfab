import {LIMITS, RECORD_RETENTION_MS, type JournalUpdate} from '@torit/domain';
import {desc, lt} from 'drizzle-orm';
import {updateDeviceState} from '../database/deviceState';
import {recoveryRecords} from '../database/schema';
import type {Orm} from '../database/shopDatabase';

/** Small enough for a 2G uplink and for any proxy's body limit. */
const MAX_BATCH_LENGTH = 64 * 1024;

type RecoveryRecord = typeof recoveryRecords.$inferSelect;

/** Stores the checkpoint and the record of a response, and deletes the records past their retention. */
export async function saveJournalUpdate(orm: Orm, update: JournalUpdate | null): Promise<void> {
  if (!update) {
    return;
  }
  const {checkpoint, encryptedRecord, serverTime} = update;
  const cutoffTime = new Date(Date.parse(serverTime) - RECORD_RETENTION_MS).toISOString();
  await orm.delete(recoveryRecords).where(lt(recoveryRecords.createdAt, cutoffTime));
  await orm.insert(recoveryRecords).values({encryptedRecord, createdAt: serverTime});
  await updateDeviceState(orm, {checkpoint});
}

/** Returns a list of at most one record. */
export function readFirstRecord(orm: Orm): Promise<RecoveryRecord[]> {
  return orm.select().from(recoveryRecords).orderBy(recoveryRecords.recordIndex).limit(1);
}

/** Returns the newest records below `beforeIndex` that fit in one request, or one larger record. */
export async function readRecordBatch(
  orm: Orm,
  beforeIndex: number | null,
): Promise<RecoveryRecord[]> {
  const candidates = await orm
    .select()
    .from(recoveryRecords)
    .where(beforeIndex === null ? undefined : lt(recoveryRecords.recordIndex, beforeIndex))
    .orderBy(desc(recoveryRecords.recordIndex))
    .limit(LIMITS.pushOperationCount);
  let batchLength = 0;
  return candidates.filter(({encryptedRecord}, index) => {
    batchLength += encryptedRecord.length;
    return index === 0 || batchLength <= MAX_BATCH_LENGTH;
  });
}
