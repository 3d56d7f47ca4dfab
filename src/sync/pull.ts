import {ApiError, PAYLOAD_VERSION, TABLE_NAMES, type ChangesPage} from '@torit/domain';
import {getDeviceState, updateDeviceState} from '../database/deviceState';
import {deleteRows, replaceRows} from '../database/serverRows';
import type {Orm, ShopDatabase} from '../database/shopDatabase';
import type {ApiClient} from './apiClient';
import {isOutboxEmpty} from './outbox';
import type {SessionClock} from './sessionClock';

export interface PullProgress {
  isComplete: boolean;
  /** The device's cursor over the server's latest version, from 0 to 1. */
  completedFraction: number;
}

/** A server of payload version 1 ignores the version header, and its rows lack later columns. */
function assertCurrentPage({payloadVersion}: ChangesPage): void {
  if (payloadVersion !== PAYLOAD_VERSION) {
    throw new ApiError(
      'server_outdated',
      `payloadVersion ${payloadVersion} of the page differs from this build's ${PAYLOAD_VERSION}`,
    );
  }
}

async function applyChanges(orm: Orm, page: ChangesPage): Promise<void> {
  // A newer server may send tables that this build lacks.
  for (const {tableName, rows, deletedIds} of page.changes.filter(changes =>
    TABLE_NAMES.includes(changes.tableName),
  )) {
    await replaceRows(orm, tableName, rows);
    await deleteRows(orm, tableName, deletedIds);
  }
}

/**
 * Downloads the next page and stores it with its cursor. A page that arrives after a new local
 * write is discarded, because it could overwrite that write; the caller pushes and asks again.
 */
export async function pullNextPage(
  database: ShopDatabase,
  apiClient: ApiClient,
  clock: SessionClock,
  timeoutMs: number,
): Promise<PullProgress> {
  const {pullCursor, lastSyncedAt} = await getDeviceState(database.orm);
  const page = await clock.measureRequest(() =>
    apiClient.sendRequest<ChangesPage>(
      'GET',
      `/sync/changes?cursor=${pullCursor}`,
      undefined,
      timeoutMs,
    ),
  );

  assertCurrentPage(page);

  return database.runTransaction(async orm => {
    await clock.saveState(orm);
    if (!(await isOutboxEmpty(orm))) {
      return {isComplete: false, completedFraction: pullCursor / page.latestVersion};
    }
    const isComplete = page.cursor >= page.latestVersion;
    await applyChanges(orm, page);
    await updateDeviceState(orm, {
      pullCursor: page.cursor,
      lastSyncedAt: isComplete ? page.serverTime : lastSyncedAt,
    });
    return {isComplete, completedFraction: page.cursor / page.latestVersion};
  });
}
