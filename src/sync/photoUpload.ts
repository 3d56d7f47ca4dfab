import {toBase64} from '@exodus/bytes/base64.js';
import {ApiError, type Clock, type Photo} from '@torit/domain';
import {Mutex} from 'async-mutex';
import {eq} from 'drizzle-orm';
import {photos} from '../database/schema';
import type {ShopDatabase} from '../database/shopDatabase';
import type {ApiClient} from './apiClient';
import {calculateRetryDelay} from './backoff';

interface RetryState {
  failureCount: number;
  /** In epoch milliseconds. */
  nextAttemptTime: number;
}

const INITIAL_RETRY_STATE: RetryState = {failureCount: 0, nextAttemptTime: 0};

/**
 * Uploads captured photos one at a time. It holds neither the sync loop nor the database during a
 * request, so a slow upload cannot delay a sale.
 */
export class PhotoUploader {
  private readonly clock: Clock;
  private readonly database: ShopDatabase;
  private readonly apiClient: ApiClient;
  private readonly mutex = new Mutex();
  private readonly retryStates = new Map<string, RetryState>();
  private isUploadQueued = false;

  constructor(clock: Clock, database: ShopDatabase, apiClient: ApiClient) {
    this.clock = clock;
    this.database = database;
    this.apiClient = apiClient;
  }

  /** Starts uploading without waiting for it. A photo that has failed waits for its backoff. */
  requestUpload(): void {
    if (this.isUploadQueued) {
      return;
    }
    this.isUploadQueued = true;
    this.mutex
      .runExclusive(() => {
        this.isUploadQueued = false;
        return this.uploadDuePhotos(this.clock.getCurrentTime().getTime());
      })
      // The photos stay pending, and the next pulled page requests another upload.
      .catch(() => undefined);
  }

  /**
   * Sends every pending photo, ignoring the backoff, and returns how many the server refused.
   * Throws `ConnectionError` if the server is unreachable.
   */
  uploadAllPhotos(): Promise<{refusedCount: number}> {
    return this.mutex.runExclusive(() => this.uploadDuePhotos(Infinity));
  }

  waitUntilIdle(): Promise<void> {
    return this.mutex.waitForUnlock();
  }

  private async uploadDuePhotos(dueTime: number): Promise<{refusedCount: number}> {
    let refusedCount = 0;
    for (const photoId of await this.listDuePhotoIds(dueTime)) {
      try {
        await this.uploadPhoto(photoId);
      } catch (error) {
        this.recordFailure(photoId);
        if (!(error instanceof ApiError)) {
          throw error;
        }
        refusedCount += 1;
      }
    }
    return {refusedCount};
  }

  /** Failed photos come last, so one whose request always times out cannot block the others. */
  private async listDuePhotoIds(dueTime: number): Promise<string[]> {
    const rows = await this.database.orm
      .select({id: photos.id})
      .from(photos)
      .where(eq(photos.isUploaded, false));
    return rows
      .map(({id}) => ({id, ...this.getRetryState(id)}))
      .filter(photo => photo.nextAttemptTime <= dueTime)
      .sort((first, second) => first.failureCount - second.failureCount)
      .map(photo => photo.id);
  }

  private async uploadPhoto(photoId: string): Promise<void> {
    const {orm} = this.database;
    const idCondition = eq(photos.id, photoId);
    const [{photoType, jpeg}] = await orm.select().from(photos).where(idCondition);
    const body: Photo = {photoType, jpegBase64: toBase64(jpeg)};
    await this.apiClient.sendRequest('PUT', `/photos/${photoId}`, body);
    if (photoType === 'nid') {
      await orm.delete(photos).where(idCondition);
    } else {
      await orm.update(photos).set({isUploaded: true}).where(idCondition);
    }
  }

  private getRetryState(photoId: string): RetryState {
    return this.retryStates.get(photoId) ?? INITIAL_RETRY_STATE;
  }

  private recordFailure(photoId: string): void {
    const failureCount = this.getRetryState(photoId).failureCount + 1;
    this.retryStates.set(photoId, {
      failureCount,
      nextAttemptTime: this.clock.getCurrentTime().getTime() + calculateRetryDelay(failureCount),
    });
  }
}
