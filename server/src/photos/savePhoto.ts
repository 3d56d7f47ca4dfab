import type {Photo} from '@torit/domain';
import {enforceStorageLimit} from '../security/storageLimits';
import type {ServerContext} from '../serverContext';
import {runWithBusinessLock} from '../shop/businessLock';

/** Keeps the first upload of `id`. Throws `storage_limit_reached` if a new photo does not fit. */
export function savePhoto(
  {store, cipher, storageLimits}: ServerContext,
  businessId: string,
  id: string,
  {photoType, jpegBase64}: Photo,
): Promise<void> {
  return runWithBusinessLock(store, businessId, async transaction => {
    if (await transaction.hasRow('photos', 'id', id)) {
      return;
    }
    const encryptedJpeg = cipher.encryptBytes(businessId, Buffer.from(jpegBase64, 'base64'));
    const totals = await transaction.getRow('photoTotals', businessId);
    const photoCount = (totals?.photoCount ?? 0) + 1;
    const photoBytes = (totals?.photoBytes ?? 0) + encryptedJpeg.length;
    enforceStorageLimit(storageLimits, 'photoCount', photoCount);
    enforceStorageLimit(storageLimits, 'photoBytes', photoBytes);
    await transaction.insertRows('photos', [{id, photoType}]);
    await transaction.insertRows('photoContents', [{id, encryptedJpeg}]);
    await transaction.upsertRow('photoTotals', {id: businessId, photoCount, photoBytes});
  });
}
