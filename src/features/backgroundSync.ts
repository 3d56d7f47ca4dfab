import {isDatabaseClosedError} from '../database/shopDatabase';
import type {Platform} from '../platform';
import {hasUnrevokedTokens} from '../session/closedShops';
import type {ShopSession} from '../session/shopSession';
import {isOutboxEmpty} from '../sync/outbox';
import {reportError} from './api';
import type {SessionController} from './sessionController';

async function hasQueuedOperations({database}: ShopSession): Promise<boolean> {
  return !(await isOutboxEmpty(database.orm));
}

/** Returns whether the session is still open and operations remain in its outbox. */
async function syncSession(session: ShopSession): Promise<boolean> {
  // The failed event reports the error.
  await session.syncEngine.syncNow().catch(() => undefined);
  await session.photoUploader.waitUntilIdle();
  try {
    return await hasQueuedOperations(session);
  } catch (error) {
    if (isDatabaseClosedError(error)) {
      return false;
    }
    throw error;
  }
}

/**
 * Syncs whenever the system runs the background task, and requests a run when the app leaves the
 * foreground with queued operations or unrevoked tokens. `sessionController` must be the one that
 * `App` gets.
 */
export function registerBackgroundSync(
  platform: Platform,
  sessionController: SessionController,
): void {
  const {backgroundTask, subscribeToForeground} = platform;

  async function requestRunIfNeeded(): Promise<void> {
    if (
      (await sessionController.runWithSession(hasQueuedOperations)) ||
      (await hasUnrevokedTokens(platform))
    ) {
      backgroundTask.requestRun();
    }
  }

  backgroundTask.registerHandler(async () => {
    try {
      const hasOperations = await sessionController.runWithSession(syncSession);
      // Second, because the first sync closes a session whose device was signed out.
      const {needsRetry} = await sessionController.syncClosedShops();
      return {needsRetry: needsRetry || hasOperations === true};
    } catch (error) {
      reportError(error);
      return {needsRetry: false};
    }
  });
  subscribeToForeground(isForeground => {
    if (!isForeground) {
      requestRunIfNeeded().catch(reportError);
    }
  });
}
