import type {Photo} from '@torit/domain';
import {assertNotAborted} from '../abortSignal';
import {listPendingPhotoIds, loadPhoto} from '../../services/photo.service';
import {DOWNLOAD_TIMEOUT_MS, readExportPages, type ExportContext} from './exportPages';

function writePhoto(
  {session, directoryPath}: ExportContext,
  photoId: string,
  jpegBase64: string,
): Promise<void> {
  const filePath = `${directoryPath}/photos/${photoId}.jpg`;
  return session.platform.temporaryFiles.appendFile(filePath, jpegBase64, 'base64');
}

/** Unlike `loadPhoto`, this adds nothing to the device's photo cache. */
async function downloadPhoto({session, signal}: ExportContext, photoId: string): Promise<string> {
  assertNotAborted(signal);
  const photo = await session.apiClient.sendRequest<Photo>(
    'GET',
    `/photos/${photoId}`,
    undefined,
    DOWNLOAD_TIMEOUT_MS,
  );
  return photo.jpegBase64;
}

async function countServerPhotos(context: ExportContext): Promise<number> {
  let photoCount = 0;
  await readExportPages(context, 'photos', async records => {
    photoCount += records.length;
  });
  return photoCount;
}

/** Writes one photo at a time. A photo that the server has refused comes from the device. */
export async function writePhotos(
  context: ExportContext,
  onProgress: (completedFraction: number) => void,
): Promise<void> {
  const {session} = context;
  const pendingPhotoIds = await listPendingPhotoIds(session);
  for (const photoId of pendingPhotoIds) {
    await writePhoto(context, photoId, await loadPhoto(session, photoId));
  }

  const photoCount = await countServerPhotos(context);
  let downloadedCount = 0;
  await readExportPages(context, 'photos', async records => {
    const photoIds = records.map(record => String(record.id));
    for (const photoId of photoIds.filter(id => !pendingPhotoIds.includes(id))) {
      await writePhoto(context, photoId, await downloadPhoto(context, photoId));
      downloadedCount += 1;
      onProgress(Math.min(downloadedCount / photoCount, 1));
    }
  });
}
