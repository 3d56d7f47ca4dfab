import {readFile} from 'node:fs/promises';
import path from 'node:path';
import type {Operation, PhotoType} from '@torit/domain';
import type {ApiClient} from '../../src/sync/apiClient';

interface PlannedPhoto {
  photoId: string;
  photoType: PhotoType;
  fileName: string;
}

function listDevicePhotos(photoIds: string[], photoType: PhotoType): PlannedPhoto[] {
  return photoIds.map((photoId, index) => ({
    photoId,
    photoType,
    fileName: index === 0 ? 'front.jpg' : 'back.jpg',
  }));
}

function listPhotos({operationType, payload}: Operation): PlannedPhoto[] {
  switch (operationType) {
    case 'rma.create':
      return listDevicePhotos(payload.photoIds, 'claim');
    case 'tradeIn.create':
      return [
        ...listDevicePhotos(payload.photoIds, 'trade_in'),
        {photoId: payload.nidPhotoId, photoType: 'nid', fileName: 'sampleId.jpg'},
      ];
    default:
      return [];
  }
}

/** Uploads a drawing for each photo id to which `operations` refer. */
export async function uploadPhotos(client: ApiClient, operations: Operation[]): Promise<void> {
  for (const {photoId, photoType, fileName} of operations.flatMap(listPhotos)) {
    const jpegBase64 = await readFile(path.join(__dirname, 'photos', fileName), 'base64');
    await client.sendRequest('PUT', `/photos/${photoId}`, {photoType, jpegBase64});
  }
}
