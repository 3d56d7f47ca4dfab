import {Mutex} from 'async-mutex';
import type {Platform, Unsubscribe} from '../platform';
import {hasUnrevokedTokens, listClosedShops, syncClosedShop} from '../session/closedShops';
import {calculateRetryDelay} from '../sync/backoff';
import {reportError} from './api';

/** Decides when the shops that nobody is signed in to sync, and runs one sync at a time. */
export class ClosedShopSync {
  private readonly platform: Platform;
  private readonly mutex = new Mutex();
  private abortController = new AbortController();
  private platformSubscriptions: Unsubscribe[] = [];
  private timeoutId: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  /** False while automatic syncs are off. */
  private isConnected = false;

  constructor(platform: Platform) {
    this.platform = platform;
  }

  /** Syncs now, on each reconnect, on entering the foreground and after a failure. */
  startAutomaticSync(): void {
    this.stopAutomaticSync();
    this.platformSubscriptions = [
      this.platform.subscribeToConnectivity(isConnected => {
        this.isConnected = isConnected;
        this.requestSync();
      }),
      this.platform.subscribeToForeground(isForeground => {
        if (isForeground) {
          this.requestSync();
        }
      }),
    ];
  }

  stopAutomaticSync(): void {
    this.isConnected = false;
    this.platformSubscriptions.forEach(unsubscribe => unsubscribe());
    this.platformSubscriptions = [];
    clearTimeout(this.timeoutId);
  }

  /** Starts a sync without waiting for it, unless the device is offline. */
  requestSync(): void {
    if (this.isConnected) {
      this.syncNow().catch(reportError);
    }
  }

  syncNow(): Promise<{needsRetry: boolean}> {
    return this.mutex.runExclusive(async () => {
      clearTimeout(this.timeoutId);
      const needsRetry = !(await this.syncAllShops());
      this.failureCount = needsRetry ? this.failureCount + 1 : 0;
      if (needsRetry && this.isConnected) {
        const delayMs = calculateRetryDelay(this.failureCount);
        this.timeoutId = setTimeout(() => this.requestSync(), delayMs);
      }
      return {needsRetry};
    });
  }

  /** Aborts the syncs in progress and starts none during `task`, which may open a closed shop. */
  runWithoutSync(task: () => Promise<void>): Promise<void> {
    this.abortController.abort();
    return this.mutex.runExclusive(() => {
      this.abortController = new AbortController();
      return task();
    });
  }

  /** Returns whether every shop has synced and every token is revoked. */
  private async syncAllShops(): Promise<boolean> {
    const {platform} = this;
    const {signal} = this.abortController;
    let isComplete = true;
    for (const tenantKey of await listClosedShops(platform)) {
      try {
        await syncClosedShop({platform, tenantKey, signal});
      } catch (error) {
        reportError(error);
        isComplete = false;
      }
    }
    return isComplete && !(await hasUnrevokedTokens(platform));
  }
}
