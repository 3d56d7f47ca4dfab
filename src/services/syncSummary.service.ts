import {eq} from 'drizzle-orm';
import {getDeviceState} from '../database/deviceState';
import {outbox, photos, sales} from '../database/schema';
import type {Orm} from '../database/shopDatabase';

export interface SyncSummary {
  /** All queued operations, sales included. */
  pendingOperationCount: number;
  pendingSaleCount: number;
  pendingPhotoCount: number;
  /** Sales with neither a number nor a conflict. A pushed sale's conflict arrives with a pull. */
  undecidedSaleCount: number;
  /** Null until the first download is complete. */
  lastSyncedAt: string | null;
}

export async function getSyncSummary(orm: Orm): Promise<SyncSummary> {
  const {lastSyncedAt} = await getDeviceState(orm);
  return {
    pendingOperationCount: await orm.$count(outbox),
    pendingSaleCount: await orm.$count(outbox, eq(outbox.operationType, 'sale.create')),
    pendingPhotoCount: await orm.$count(photos, eq(photos.isUploaded, false)),
    undecidedSaleCount: await orm.$count(sales, eq(sales.syncState, 'local')),
    lastSyncedAt,
  };
}
