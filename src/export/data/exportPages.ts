import type {ExportEntityName, ExportPage, ExportRequest} from '@torit/domain';
import {assertNotAborted} from '../abortSignal';
import type {ShopSession} from '../../session/shopSession';

/** A page or a photo can be over 1 MB, and one timeout fails the whole export. */
export const DOWNLOAD_TIMEOUT_MS = 120_000;

export interface ExportContext {
  session: ShopSession;
  /** The directory that becomes the root of the ZIP file. */
  directoryPath: string;
  signal?: AbortSignal;
}

/** Requests each page only after `onPage` has finished with the previous one, to bound memory. */
export async function readExportPages(
  {session, signal}: ExportContext,
  entityName: ExportEntityName,
  onPage: (records: ExportPage['records']) => Promise<void>,
): Promise<void> {
  let cursor: string | null = null;
  do {
    assertNotAborted(signal);
    const request: ExportRequest = {entityName, cursor};
    const page = await session.apiClient.sendRequest<ExportPage>(
      'POST',
      '/export',
      request,
      DOWNLOAD_TIMEOUT_MS,
    );
    await onPage(page.records);
    cursor = page.nextCursor;
  } while (cursor !== null);
}
