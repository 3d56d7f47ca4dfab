import {fromBase64} from '@exodus/bytes/base64.js';
import type {Photo} from '@torit/domain';
import {eq, gt, inArray, sql} from 'drizzle-orm';
import {photos} from '../database/schema';
import type {Orm, ShopDatabase} from '../database/shopDatabase';

const MAX_CACHE_BYTES = 100 * 1024 * 1024;

/** Deletes the oldest photos beyond `MAX_CACHE_BYTES`, of those that the server has. */
async function evictPhotos(orm: Orm): Promise<void> {
  const cachedPhotos = orm
    .select({
      id: photos.id,
      // `length` reads only the header of a BLOB.
      cumulativeBytes: sql<number>`sum(length(${photos.jpeg})) over (order by rowid desc)`.as(
        'cumulative_bytes',
      ),
    })
    .from(photos)
    .where(eq(photos.isUploaded, true))
    .as('cached_photos');
  const evictedIds = orm
    .select({id: cachedPhotos.id})
    .from(cachedPhotos)
    .where(gt(cachedPhotos.cumulativeBytes, MAX_CACHE_BYTES));
  await orm.delete(photos).where(inArray(photos.id, evictedIds));
}

export function cacheDownloadedPhoto(
  database: ShopDatabase,
  id: string,
  {photoType, jpegBase64}: Photo,
): Promise<void> {
  return database.runTransaction(async orm => {
    await orm
      .insert(photos)
      .values({id, photoType, isUploaded: true, jpeg: fromBase64(jpegBase64)})
      .onConflictDoNothing();
    await evictPhotos(orm);
  });
}
