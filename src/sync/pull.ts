import {
  ApiError,
  isDownloadRunning,
  PAYLOAD_VERSION,
  TABLE_NAMES,
  type ChangesPage,
  type TableChanges,
} from '@torit/domain';
import {isSameMinute} from 'date-fns/isSameMinute';
import {getDeviceState, updateDeviceState} from '../database/deviceState';
import {outbox} from '../database/schema';
import {replaceRows} from '../database/serverRows';
import type {Orm, ShopDatabase} from '../database/shopDatabase';
import {deleteRows} from '../database/tableRows';
import type {ApiClient} from './apiClient';
import {advanceDownload, type DownloadState} from './downloadState';
import {isOutboxEmpty} from './outbox';
import {saveJournalUpdate} from './recoveryRecords';
import type {SessionClock} from './sessionClock';
import {hasUnverifiedRows, markRowsVerified, takeUnverifiedRows} from './unverifiedRows';
import {dropFieldGroups} from './withheldFields';

/** A request from cursor 0 has no download cursors, because its response decides whether to start one. */
function formatChangesPath(state: DownloadState): string {
  const {pullCursor: cursor, sellingCursor, restrictedCursor, historyCursor} = state;
  const query = cursor === 0 ? {cursor} : {cursor, sellingCursor, restrictedCursor, historyCursor};
  const parameters = Object.entries(query)
    .filter(([, value]) => value !== null)
    .map(([name, value]) => `${name}=${value}`);
  return `/sync/changes?${parameters.join('&')}`;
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

/**
 * Skips the rows that queued operations have changed. Pushing an operation gives those rows new
 * versions, whatever its result, so a later page brings them.
 */
async function applyChanges(orm: Orm, changes: TableChanges[]): Promise<void> {
  if (changes.length === 0) {
    return;
  }
  const operations = await orm.select({changedKeys: outbox.changedKeys}).from(outbox);
  const queuedKeys = operations.flatMap(operation => operation.changedKeys);
  // A newer server may send tables that this build lacks.
  const knownChanges = changes.filter(({tableName}) => TABLE_NAMES.includes(tableName));
  for (const {tableName, rows, deletedIds} of knownChanges) {
    const queuedIds = new Set(
      queuedKeys.filter(key => key.tableName === tableName).map(key => key.rowId),
    );
    await replaceRows(
      orm,
      tableName,
      rows.filter(row => !queuedIds.has(row.id)),
    );
    await deleteRows(
      orm,
      tableName,
      deletedIds.filter(rowId => !queuedIds.has(rowId)),
    );
  }
}

/** Returns whether `page` would only move `state.lastSyncedAt` within its minute, which no screen shows. */
function isRedundantPage(state: DownloadState, page: ChangesPage): boolean {
  return (
    page.cursor === state.pullCursor &&
    !isDownloadRunning(state) &&
    page.withheldFieldGroups.join() === state.withheldFieldGroups.join() &&
    state.lastSyncedAt !== null &&
    isSameMinute(state.lastSyncedAt, page.serverTime)
  );
}

/** Stores the next page with its cursors. `isComplete` means that nothing is left to pull or push. */
export async function pullNextPage(
  database: ShopDatabase,
  apiClient: ApiClient,
  clock: SessionClock,
  timeoutMs: number,
): Promise<{isComplete: boolean}> {
  const path = formatChangesPath(await getDeviceState(database.orm));
  const page = await clock.measureRequest(() =>
    apiClient.sendRequest<ChangesPage>('GET', path, undefined, timeoutMs),
  );

  assertCurrentPage(page);

  return database.runTransaction(async orm => {
    const state = await getDeviceState(orm);
    const nextState = advanceDownload(state, page);
    const isLastPage = nextState.pullCursor >= page.latestVersion && !isDownloadRunning(nextState);
    await dropFieldGroups(orm, page.withheldFieldGroups);
    await applyChanges(orm, page.changes);
    if (await hasUnverifiedRows(orm)) {
      await markRowsVerified(orm, page.changes);
      if (isLastPage) {
        await applyChanges(orm, await takeUnverifiedRows(orm));
      }
    }
    await saveJournalUpdate(orm, page.journalUpdate);
    // A transaction without a write flushes nothing to disk and invalidates no query.
    if (!isRedundantPage(state, page) || clock.hasChangedSince(state)) {
      await clock.saveState(orm);
      await updateDeviceState(orm, {
        ...nextState,
        withheldFieldGroups: page.withheldFieldGroups,
        ...(isLastPage && {lastSyncedAt: page.serverTime}),
      });
    }
    return {isComplete: isLastPage && (await isOutboxEmpty(orm))};
  });
}
