import type {Language} from '@torit/domain';
import {eq} from 'drizzle-orm';
import {sales} from '../database/schema';
import type {Unsubscribe} from '../platform';
import {buildSlipBlocks, type DocumentFormat} from '../printing/documents/documentLayout';
import {renderDocumentPdf} from '../printing/documents/documentPdf';
import {getDocumentIdentifier, type DocumentReference} from '../printing/documents/documentRecord';
import {shareTemporaryFiles} from '../printing/fileSharing';
import {PDF_MIME_TYPE} from '../printing/html';
import {printSlip} from '../printing/printer/printSlip';
import type {PaperWidth} from '../printing/printerSettings';
import {runWithTimeout} from '../platform/timers';
import type {ShopSession} from '../session/shopSession';
import {issueCopy} from './documentCopy.service';

const FINAL_NUMBER_TIMEOUT_MS = 2_000;

export interface OutputRequest<Format extends DocumentFormat = DocumentFormat> {
  reference: DocumentReference;
  format: Format;
  language: Language;
}

export type PrintRequest = OutputRequest<PaperWidth>;

export async function printDocument(
  session: ShopSession,
  {reference, format, language}: PrintRequest,
): Promise<void> {
  await issueCopy(session, reference, async copy => {
    await printSlip(session.platform, {
      blocks: buildSlipBlocks(copy, language),
      paperWidth: format,
    });
    return true;
  });
}

/** Resolves to false if the user dismisses the share sheet. */
export function shareDocumentPdf(session: ShopSession, request: OutputRequest): Promise<boolean> {
  return issueCopy(session, request.reference, copy =>
    shareTemporaryFiles(session.platform, async directoryPath => {
      // A serial can contain a path separator.
      const fileName = getDocumentIdentifier(copy.record).replace(/[^\w-]/g, '_');
      const filePath = `${directoryPath}/${fileName}.pdf`;
      await renderDocumentPdf(session.platform, copy, request, filePath);
      return [{filePath, mimeType: PDF_MIME_TYPE}];
    }),
  );
}

/** Resolves when the server's result for the sale has been pulled, or after 2 s. */
export async function waitForFinalNumber({database}: ShopSession, saleId: string): Promise<void> {
  let unsubscribe: Unsubscribe | undefined;
  const synced = new Promise<void>((resolve, reject) => {
    function checkSyncState(): void {
      database.orm
        .select({syncState: sales.syncState})
        .from(sales)
        .where(eq(sales.id, saleId))
        .then(([sale]) => sale?.syncState !== 'local' && resolve(), reject);
    }
    unsubscribe = database.subscribeToChanges(checkSyncState);
    checkSyncState();
  });
  try {
    await runWithTimeout(synced, FINAL_NUMBER_TIMEOUT_MS, () => undefined);
  } finally {
    unsubscribe?.();
  }
}
