import {getDhakaDate} from '@torit/domain';
import {shareTemporaryFiles} from '../../printing/fileSharing';
import {assertNotAborted} from '../abortSignal';
import type {ShopSession} from '../../session/shopSession';
import {writePhotos} from './writePhotos';
import {writeRecords} from './writeRecords';

const ZIP_MIME_TYPE = 'application/zip';

export interface ExportProgress {
  phase: 'sync' | 'records' | 'photos' | 'zip';
  /** Of `phase`, from 0 to 1. */
  completedFraction: number;
}

interface DataExportOptions {
  /** Stops the export before it opens the share sheet. */
  signal?: AbortSignal;
  onProgress?(progress: ExportProgress): void;
}

/**
 * Syncs, writes every record and photo of the business into a ZIP file, and opens the share sheet.
 * A failed or aborted export leaves no file behind.
 */
export async function shareDataExport(
  session: ShopSession,
  {signal, onProgress}: DataExportOptions = {},
): Promise<void> {
  const {platform} = session;

  function reportProgress(phase: ExportProgress['phase'], completedFraction: number): void {
    onProgress?.({phase, completedFraction});
  }

  reportProgress('sync', 0);
  await session.syncEngine.syncNow();
  await session.photoUploader.uploadAllPhotos();

  await shareTemporaryFiles(platform, async outputDirectory => {
    const context = {session, signal, directoryPath: `${outputDirectory}/contents`};
    // A pull that began during the uploads may have stored only some rows of a sale.
    await session.syncEngine.syncNow();
    reportProgress('records', 0);
    await writeRecords(context, fraction => reportProgress('records', fraction));
    await writePhotos(context, fraction => reportProgress('photos', fraction));
    assertNotAborted(signal);

    reportProgress('zip', 1);
    const date = getDhakaDate(session.clock.getCurrentTime().toISOString());
    const filePath = `${outputDirectory}/torit-${session.slug}-${date}.zip`;
    await platform.zipDirectory(context.directoryPath, filePath);
    await platform.temporaryFiles.deleteDirectory(context.directoryPath);
    assertNotAborted(signal);
    return [{filePath, mimeType: ZIP_MIME_TYPE}];
  });
}
