import {eq} from 'drizzle-orm';
import {getDeviceState} from '../database/deviceState';
import {outbox, photos} from '../database/schema';
import type {Orm} from '../database/shopDatabase';

export interface SyncSummary {
  /** All queued operations, sales included. */
  pendingOperationCount: number;
  pendingSaleCount: number;
  pendingPhotoCount: number;
  /** Null until the first download is complete. */
  lastSyncedAt: string | null;
}

export async function getSyncSummary(orm: Orm): Promise<SyncSummary> {
  const {lastSyncedAt} = await getDeviceState(orm);
  return {
    pendingOperationCount: await orm.$count(outbox),
    pendingSaleCount: await orm.$count(outbox, eq(outbox.operationType, 'sale.create')),
    pendingPhotoCount: await orm.$count(photos, eq(photos.isUploaded, false)),
    lastSyncedAt,
  };
}
