import {generateId, type PhotoType} from '@torit/domain';
import type {SignedInDevice} from '../../dev/devices';
import {buildBulkProduct, SAMPLE_JPEG_BASE64} from '../../dev/fixtures';
import {photos} from '../../src/database/schema';
import {commitOperationWithPhotos} from '../../src/services/photo.service';

/** Commits a new product with one captured photo, and returns the photo's id. */
export async function savePhoto(
  device: SignedInDevice,
  photoType: PhotoType = 'product',
  jpegBase64 = SAMPLE_JPEG_BASE64,
) {
  const id = generateId();
  await commitOperationWithPhotos(device.session, {
    operation: {operationType: 'product.create', payload: buildBulkProduct({photoIds: [id]})},
    photosByType: {[photoType]: [{id, jpegBase64}]},
  });
  return id;
}

export function listStoredPhotos(device: SignedInDevice) {
  return device.session.database.orm
    .select({id: photos.id, isUploaded: photos.isUploaded})
    .from(photos);
}
