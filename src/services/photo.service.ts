import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import {
  idSchema,
  LIMITS,
  OperationRejectedError,
  photoSchema,
  createIssueParams,
  type Operation,
  type Photo,
  type PhotoType,
  PHOTO_TYPES,
} from '@torit/domain';
import {eq} from 'drizzle-orm';
import {z} from 'zod';
import {photos} from '../database/schema';
import type {Orm} from '../database/shopDatabase';
import {ignoreStorageFullError} from '../database/storageErrors';
import type {ShopSession} from '../session/shopSession';
import {commitPreparedOperation} from './operation.service';
import {cacheDownloadedPhoto} from './photoCache.service';

/** A photo in a form. */
export interface PhotoDraft {
  id: string;
  /** Null for a photo that an earlier operation has stored. */
  jpegBase64: string | null;
}

export interface OperationWithPhotos {
  operation: Operation;
  photosByType: Partial<Record<PhotoType, PhotoDraft[]>>;
}

export const photoDraftsSchema = z
  .array(z.object({id: idSchema, jpegBase64: z.string().nullable()}))
  .max(LIMITS.photoCount, createIssueParams('too_many_photos'));

export function convertToPhotoDrafts(storedPhotoIds: string[]): PhotoDraft[] {
  return storedPhotoIds.map(id => ({id, jpegBase64: null}));
}

export function listPhotoIds(drafts: PhotoDraft[]): string[] {
  return drafts.map(draft => draft.id);
}

async function insertCapturedPhoto(orm: Orm, id: string, photo: Photo): Promise<void> {
  if (!photoSchema.safeParse(photo).success) {
    throw new OperationRejectedError(
      'invalid_operation',
      `photo ${id} is not a JPEG of at most ${LIMITS.photoBytes} bytes`,
    );
  }
  const jpeg = fromBase64(photo.jpegBase64);
  await orm.insert(photos).values({id, photoType: photo.photoType, isUploaded: false, jpeg});
}

/** Commits `operation` and its newly captured photos in one transaction. */
export function commitOperationWithPhotos(
  session: ShopSession,
  {operation, photosByType}: OperationWithPhotos,
): Promise<void> {
  return commitPreparedOperation(session, async orm => {
    for (const photoType of PHOTO_TYPES) {
      for (const {id, jpegBase64} of photosByType[photoType] ?? []) {
        if (jpegBase64 !== null) {
          await insertCapturedPhoto(orm, id, {photoType, jpegBase64});
        }
      }
    }
    return operation;
  });
}

/** Returns the JPEG in base64 from the device, or downloads it. An NID photo is never cached. */
export async function loadPhoto(
  {database, apiClient}: ShopSession,
  photoId: string,
): Promise<string> {
  const [row] = await database.orm.select().from(photos).where(eq(photos.id, photoId));
  if (row) {
    return toBase64(row.jpeg);
  }
  const photo = await apiClient.sendRequest<Photo>('GET', `/photos/${photoId}`);
  if (photo.photoType !== 'nid') {
    await cacheDownloadedPhoto(database, photoId, photo).catch(ignoreStorageFullError);
  }
  return photo.jpegBase64;
}

export async function listPendingPhotoIds({database}: ShopSession): Promise<string[]> {
  const rows = await database.orm
    .select({id: photos.id})
    .from(photos)
    .where(eq(photos.isUploaded, false));
  return rows.map(row => row.id);
}
