import {isAwaitingReceiptNo, type Language} from '@torit/domain';
import {eq} from 'drizzle-orm';
import {sales} from '../database/schema';
import type {Unsubscribe} from '../platform';
import type {SharedFile} from '../platform/files';
import {runWithTimeout} from '../platform/timers';
import {
  buildSlipBlocks,
  type DocumentCopy,
  type DocumentFormat,
} from '../printing/documents/documentLayout';
import {renderDocumentPdf} from '../printing/documents/documentPdf';
import {getDocumentIdentifier} from '../printing/documents/documentRecord';
import {shareTemporaryFiles} from '../printing/fileSharing';
import {PDF_MIME_TYPE} from '../printing/html';
import {printSlip} from '../printing/printer/printSlip';
import type {PaperWidth} from '../printing/printerSettings';
import type {Slip} from '../printing/slip/slip';
import {PNG_MIME_TYPE, renderSlipImages} from '../printing/slip/slipImage';
import type {ShopSession} from '../session/shopSession';
import {issueCopy} from './documentCopy.service';
import type {DocumentReference} from './documentRecord.service';

export const FINAL_NUMBER_TIMEOUT_MS = 2_000;

export interface OutputRequest<Format extends DocumentFormat = DocumentFormat> {
  reference: DocumentReference;
  format: Format;
  language: Language;
}

export type PrintRequest = OutputRequest<PaperWidth>;

export type ShareRequest =
  (OutputRequest & {fileType: 'pdf'}) | (PrintRequest & {fileType: 'image'});

function buildSlip(copy: DocumentCopy, {format, language}: PrintRequest): Slip {
  return {blocks: buildSlipBlocks(copy, language), paperWidth: format};
}

export async function printDocument(session: ShopSession, request: PrintRequest): Promise<void> {
  await issueCopy(session, request.reference, async copy => {
    await printSlip(session.platform, buildSlip(copy, request));
    return true;
  });
}

/** `writeFiles` adds an extension to `basePath`. Resolves as `Platform.shareFiles` does. */
function shareCopy(
  session: ShopSession,
  reference: DocumentReference,
  writeFiles: (copy: DocumentCopy, basePath: string) => Promise<SharedFile[]>,
): Promise<boolean> {
  return issueCopy(session, reference, copy => {
    // A serial can contain a path separator.
    const fileName = getDocumentIdentifier(copy.record).replace(/[^\w-]/g, '_');
    return shareTemporaryFiles(session.platform, directoryPath =>
      writeFiles(copy, `${directoryPath}/${fileName}`),
    );
  });
}

export function shareDocumentPdf(session: ShopSession, request: OutputRequest): Promise<boolean> {
  return shareCopy(session, request.reference, async (copy, basePath) => {
    const filePath = `${basePath}.pdf`;
    await renderDocumentPdf(session.platform, copy, request, filePath);
    return [{filePath, mimeType: PDF_MIME_TYPE}];
  });
}

export function shareDocumentImage(session: ShopSession, request: PrintRequest): Promise<boolean> {
  const {platform} = session;
  return shareCopy(session, request.reference, async (copy, basePath) => {
    const images = await renderSlipImages(platform, buildSlip(copy, request));
    const files: SharedFile[] = [];
    for (const [index, pngBase64] of images.entries()) {
      const filePath =
        images.length === 1 ? `${basePath}.png` : `${basePath}-part-${index + 1}.png`;
      await platform.temporaryFiles.appendFile(filePath, pngBase64, 'base64');
      files.push({filePath, mimeType: PNG_MIME_TYPE});
    }
    return files;
  });
}

/** Resolves when the push response has numbered the sale or put it in conflict, or after 2 s. */
export async function waitForFinalNumber({database}: ShopSession, saleId: string): Promise<void> {
  let unsubscribe: Unsubscribe | undefined;
  const pushResult = new Promise<void>((resolve, reject) => {
    function checkSyncState(): void {
      database.orm
        .select({receiptNo: sales.receiptNo, conflictReason: sales.conflictReason})
        .from(sales)
        .where(eq(sales.id, saleId))
        .then(([sale]) => (!sale || !isAwaitingReceiptNo(sale)) && resolve(), reject);
    }
    unsubscribe = database.subscribeToChanges(checkSyncState);
    checkSyncState();
  });
  try {
    await runWithTimeout(pushResult, FINAL_NUMBER_TIMEOUT_MS, () => undefined);
  } finally {
    unsubscribe?.();
  }
}
