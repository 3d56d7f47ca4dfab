import {eq} from 'drizzle-orm';
import {printedDocuments, provisionalCopies} from '../database/schema';
import type {Orm} from '../database/shopDatabase';
import type {DocumentCopy} from '../printing/documents/documentLayout';
import {getDocumentNumbers} from '../printing/documents/documentRecord';
import type {ShopSession} from '../session/shopSession';
import {getDocumentRecord, type DocumentReference} from './documentRecord.service';

type CopyTable = typeof printedDocuments | typeof provisionalCopies;

/** Returns 2 for `BR1-2026-27-P2-48`. */
function parseDeviceNumber(provisionalNo: string): number {
  return Number(/P(\d+)-\d+$/.exec(provisionalNo)?.[1]);
}

/** Returns the table that records the first copy of this kind, or null if none does. */
function getCopyTable({record, isDuplicate}: DocumentCopy): CopyTable | null {
  if (record.documentType === 'slip') {
    return null;
  }
  if (getDocumentNumbers(record).finalNo === null) {
    return provisionalCopies;
  }
  return isDuplicate ? null : printedDocuments;
}

async function hasCopy(orm: Orm, table: CopyTable, documentId: string): Promise<boolean> {
  return (await orm.select().from(table).where(eq(table.documentId, documentId))).length > 0;
}

/** Returns the copy that this device would output next. */
export async function getNextCopy(
  orm: Orm,
  session: ShopSession,
  reference: DocumentReference,
): Promise<DocumentCopy> {
  const record = await getDocumentRecord(orm, session.businessId, reference);
  if (record.documentType === 'slip') {
    return {record, isDuplicate: false, followsProvisionalCopy: false};
  }
  const isIssuingDevice =
    parseDeviceNumber(getDocumentNumbers(record).provisionalNo) === session.deviceNumber;
  return {
    record,
    isDuplicate: !isIssuingDevice || (await hasCopy(orm, printedDocuments, reference.documentId)),
    followsProvisionalCopy: await hasCopy(orm, provisionalCopies, reference.documentId),
  };
}

/** Records `copy` if it is the original or the first provisional copy, and returns that table. */
async function reserveCopy(
  orm: Orm,
  copy: DocumentCopy,
  documentId: string,
): Promise<CopyTable | null> {
  const table = getCopyTable(copy);
  if (!table || (await hasCopy(orm, table, documentId))) {
    return null;
  }
  await orm.insert(table).values({documentId});
  return table;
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
  const {copy, reservedTable} = await database.runTransaction(async orm => {
    const nextCopy = await getNextCopy(orm, session, reference);
    return {copy: nextCopy, reservedTable: await reserveCopy(orm, nextCopy, documentId)};
  });
  let isDelivered = false;
  try {
    isDelivered = await outputCopy(copy);
    return isDelivered;
  } finally {
    if (reservedTable && !isDelivered) {
      await database.runTransaction(async orm => {
        await orm.delete(reservedTable).where(eq(reservedTable.documentId, documentId));
      });
    }
  }
}
