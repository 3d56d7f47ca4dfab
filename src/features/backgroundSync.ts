import type {Platform} from '../platform';
import type {ShopSession} from '../session/shopSession';
import {isOutboxEmpty} from '../sync/outbox';
import {reportError} from './api';
import type {SessionController} from './sessionController';

async function hasQueuedOperations({database}: ShopSession): Promise<boolean> {
  return !(await isOutboxEmpty(database.orm));
}

/** Returns whether operations remain in the outbox. */
async function syncSession(session: ShopSession): Promise<boolean> {
  // The failed event reports the error.
  await session.syncEngine.syncNow().catch(() => undefined);
  await session.photoUploader.waitUntilIdle();
  return hasQueuedOperations(session);
}

/**
 * Syncs whenever the system runs the background task, and requests a run when the app leaves the
 * foreground with queued operations. `sessionController` must be the one that `App` gets.
 */
export function registerBackgroundSync(
  {backgroundTask, subscribeToForeground}: Platform,
  sessionController: SessionController,
): void {
  async function requestRunIfNeeded(): Promise<void> {
    if (await sessionController.runWithSession(hasQueuedOperations)) {
      backgroundTask.requestRun();
    }
  }

  backgroundTask.registerHandler(async () => {
    try {
      return {needsRetry: (await sessionController.runWithSession(syncSession)) ?? false};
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
