import {eq} from 'drizzle-orm';
import {printedDocuments} from '../database/schema';
import type {Orm} from '../database/shopDatabase';
import type {DocumentCopy} from '../printing/documents/documentLayout';
import {getDocumentNumbers, type DocumentReference} from '../printing/documents/documentRecord';
import type {ShopSession} from '../session/shopSession';
import {getDocumentRecord} from './documentRecord.service';

/** Returns 2 for `BR1-2026-27-P2-48`. */
function parseDeviceNumber(provisionalNo: string): number {
  return Number(/P(\d+)-\d+$/.exec(provisionalNo)?.[1]);
}

/** A copy with a provisional number precedes the original, and a claim slip has no original. */
function isOriginal({record, isDuplicate}: DocumentCopy): boolean {
  return (
    record.documentType !== 'claimSlip' &&
    getDocumentNumbers(record).finalNo !== null &&
    !isDuplicate
  );
}

/** Returns the copy that this device would output next. */
export async function getNextCopy(
  orm: Orm,
  session: ShopSession,
  reference: DocumentReference,
): Promise<DocumentCopy> {
  const record = await getDocumentRecord(orm, session.businessId, reference);
  if (record.documentType === 'claimSlip') {
    return {record, isDuplicate: false};
  }
  const isIssuingDevice =
    parseDeviceNumber(getDocumentNumbers(record).provisionalNo) === session.deviceNumber;
  const issuedOriginals = await orm
    .select()
    .from(printedDocuments)
    .where(eq(printedDocuments.documentId, reference.documentId));
  return {record, isDuplicate: !isIssuingDevice || issuedOriginals.length > 0};
}

/**
 * Passes the next copy to `outputCopy`, which resolves to whether it was delivered. The original is
 * reserved beforehand, so that a concurrent output is a duplicate, and released if not delivered.
 */
export async function issueCopy(
  session: ShopSession,
  reference: DocumentReference,
  outputCopy: (copy: DocumentCopy) => Promise<boolean>,
): Promise<boolean> {
  const {database} = session;
  const {documentId} = reference;
  const copy = await database.runTransaction(async orm => {
    const nextCopy = await getNextCopy(orm, session, reference);
    if (isOriginal(nextCopy)) {
      await orm.insert(printedDocuments).values({documentId});
    }
    return nextCopy;
  });
  let isDelivered = false;
  try {
    isDelivered = await outputCopy(copy);
    return isDelivered;
  } finally {
    if (isOriginal(copy) && !isDelivered) {
      await database.runTransaction(async orm => {
        await orm.delete(printedDocuments).where(eq(printedDocuments.documentId, documentId));
      });
    }
  }
}
