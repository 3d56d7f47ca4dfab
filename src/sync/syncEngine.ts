import {Mutex} from 'async-mutex';
import type {ShopDatabase} from '../database/shopDatabase';
import type {Platform, Unsubscribe} from '../platform';
import type {ApiClient} from './apiClient';
import {calculatePullTimeout, calculateRetryDelay} from './backoff';
import {pullNextPage} from './pull';
import {isRecoveryError, runRecovery} from './recovery';
import type {SessionClock} from './sessionClock';

const POLL_INTERVAL_MS = 30_000;

export type SyncEvent =
  | {type: 'connectivityChanged'; isConnected: boolean}
  | {type: 'started'}
  | {type: 'pageStored'}
  | {type: 'succeeded'}
  | {type: 'failed'; error: unknown};

type SyncPlatform = Pick<Platform, 'subscribeToConnectivity' | 'subscribeToForeground'>;

/** Runs one sync at a time, and decides when the next one starts. */
export class SyncEngine {
  private readonly platform: SyncPlatform;
  private readonly database: ShopDatabase;
  private readonly apiClient: ApiClient;
  private readonly clock: SessionClock;
  private readonly deliverOutbox: () => Promise<void>;
  private readonly mutex = new Mutex();
  private readonly listeners = new Set<(event: SyncEvent) => void>();
  private platformSubscriptions: Unsubscribe[] = [];
  private queuedSync: Promise<void> | null = null;
  private timeoutId: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isAutomaticSyncOn = false;
  private isConnected = false;
  private isForeground = true;

  constructor(
    platform: SyncPlatform,
    database: ShopDatabase,
    apiClient: ApiClient,
    clock: SessionClock,
    deliverOutbox: () => Promise<void>,
  ) {
    this.platform = platform;
    this.database = database;
    this.apiClient = apiClient;
    this.clock = clock;
    this.deliverOutbox = deliverOutbox;
  }

  /** Syncs on each reconnect, on entering the foreground, on `requestSync` and periodically. */
  startAutomaticSync(): void {
    this.isAutomaticSyncOn = true;
    this.platformSubscriptions = [
      this.platform.subscribeToConnectivity(isConnected => {
        this.isConnected = isConnected;
        this.failureCount = 0;
        this.emitEvent({type: 'connectivityChanged', isConnected});
        this.requestSync();
      }),
      this.platform.subscribeToForeground(isForeground => {
        this.isForeground = isForeground;
        if (isForeground) {
          this.requestSync();
        } else if (this.failureCount === 0) {
          clearTimeout(this.timeoutId);
        }
      }),
    ];
  }

  /** Resolves when no sync is running. */
  async stopAutomaticSync(): Promise<void> {
    this.isAutomaticSyncOn = false;
    this.platformSubscriptions.forEach(unsubscribe => unsubscribe());
    clearTimeout(this.timeoutId);
    await this.mutex.waitForUnlock();
  }

  /** False until `startAutomaticSync` has received the connectivity state. */
  hasConnection(): boolean {
    return this.isConnected;
  }

  subscribeToEvents(listener: (event: SyncEvent) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Starts a sync without waiting for it, unless the device is offline. */
  requestSync(): void {
    if (this.isAutomaticSyncOn && this.isConnected) {
      // The failed event reports the error, and a retry is already scheduled.
      this.syncNow().catch(() => undefined);
    }
  }

  /** Like `syncNow`, but never rejects, and does nothing offline or while syncs are failing. */
  async syncIfReachable(): Promise<void> {
    if (this.isAutomaticSyncOn && this.isConnected && this.failureCount === 0) {
      await this.syncNow().catch(() => undefined);
    }
  }

  /** Resolves once everything written before the call is pushed and the pull is complete. */
  syncNow(): Promise<void> {
    this.queuedSync ??= this.mutex.runExclusive(() => {
      this.queuedSync = null;
      return this.runSync();
    });
    return this.queuedSync;
  }

  private async runSync(): Promise<void> {
    clearTimeout(this.timeoutId);
    this.emitEvent({type: 'started'});
    let hasStoredPage = false;
    let isRecovering = false;
    try {
      let isComplete = false;
      while (!isComplete) {
        ({isComplete} = await this.pushAndPullPage());
        hasStoredPage = true;
        this.emitEvent({type: 'pageStored'});
      }
      this.failureCount = 0;
      this.emitEvent({type: 'succeeded'});
    } catch (error) {
      // Otherwise each interruption of a long download would double the delay before the rest.
      this.failureCount = hasStoredPage ? Math.max(this.failureCount, 1) : this.failureCount + 1;
      isRecovering = isRecoveryError(error);
      this.emitEvent({type: 'failed', error});
      throw error;
    } finally {
      this.scheduleNextSync(isRecovering);
    }
  }

  private async pushAndPullPage(): Promise<{isComplete: boolean}> {
    try {
      await this.deliverOutbox();
      const timeoutMs = calculatePullTimeout(this.failureCount);
      return await pullNextPage(this.database, this.apiClient, this.clock, timeoutMs);
    } catch (error) {
      if (!isRecoveryError(error)) {
        throw error;
      }
      await runRecovery(this.database, this.apiClient);
      return this.pushAndPullPage();
    }
  }

  /** A recovery is polled without a backoff, so that sales get their numbers soon after it ends. */
  private scheduleNextSync(isRecovering: boolean): void {
    const isRetry = this.failureCount > 0 && !isRecovering;
    if (this.isAutomaticSyncOn && (isRetry || this.isForeground)) {
      const delayMs = isRetry ? calculateRetryDelay(this.failureCount) : POLL_INTERVAL_MS;
      this.timeoutId = setTimeout(() => this.requestSync(), delayMs);
    }
  }

  private emitEvent(event: SyncEvent): void {
    this.listeners.forEach(listener => listener(event));
  }
}
