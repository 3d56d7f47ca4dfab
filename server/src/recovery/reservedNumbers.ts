// The caller of each function holds the business lock.
import {deriveId, formatDocumentNumber} from '@torit/domain';
import type {IssuedNumber, ReservedNumber} from '../store/recoveryRows';
import type {TenantTransaction} from '../store/store';
import {getDocumentCounter} from '../sync/documentCounters';
import {getJournalHead} from './journal';
import {insertRecoveryFlag} from './recoveryFlags';

export type SeriesNumber = Pick<IssuedNumber, 'series' | 'seq'>;

function deriveReservationId(
  {businessId}: TenantTransaction,
  {series, seq}: SeriesNumber,
  documentId: string | null,
): string {
  return deriveId(documentId ?? businessId, `reservation/${formatDocumentNumber(series, seq)}`);
}

/** Returns the id of the stored document that has the number. */
async function findDocumentId(
  transaction: TenantTransaction,
  {series, seq}: SeriesNumber,
): Promise<string | null> {
  const documentNo = formatDocumentNumber(series, seq);
  const documents =
    series.documentType === 'receipt'
      ? await transaction.findRows('sales', 'receiptNo', documentNo)
      : await transaction.findRows('creditNotes', 'creditNoteNo', documentNo);
  return documents.at(0)?.id ?? null;
}

/** Raises the counter to `seq`, and reserves each number that this skips. */
async function raiseCounter(
  transaction: TenantTransaction,
  {series, seq}: SeriesNumber,
): Promise<void> {
  const counter = await getDocumentCounter(transaction, series);
  for (let skippedSeq = counter.lastSeq + 1; skippedSeq < seq; skippedSeq += 1) {
    const skippedNumber = {series, seq: skippedSeq};
    await transaction.upsertRow('reservedNumbers', {
      id: deriveReservationId(transaction, skippedNumber, null),
      ...skippedNumber,
      documentId: null,
      issuedNumber: null,
      entryIndex: 0,
    });
  }
  if (seq > counter.lastSeq) {
    await transaction.upsertRow('documentCounters', {...counter, lastSeq: seq});
  }
}

/** Keeps a number that a device has reported for its document, whether or not that arrives. */
export async function reserveNumber(
  transaction: TenantTransaction,
  issuedNumber: IssuedNumber,
  entryIndex: number,
): Promise<void> {
  const {series, seq, documentId} = issuedNumber;
  if ((await findDocumentId(transaction, issuedNumber)) === documentId) {
    return;
  }
  await raiseCounter(transaction, issuedNumber);
  await transaction.deleteRow(
    'reservedNumbers',
    deriveReservationId(transaction, issuedNumber, null),
  );
  const id = deriveReservationId(transaction, issuedNumber, documentId);
  await transaction.upsertRow('reservedNumbers', {
    id,
    series,
    seq,
    documentId,
    issuedNumber,
    entryIndex,
  });
}

/** Returns the number that `documentId` had before a restore, unless another document has it now. */
export async function takeReservedNumber(
  transaction: TenantTransaction,
  documentId: string,
): Promise<SeriesNumber | null> {
  // Only a recovery reserves numbers. A push has the head in its cache.
  if ((await getJournalHead(transaction)).generation === 0) {
    return null;
  }
  const reservations = await transaction.findRows('reservedNumbers', 'documentId', documentId);
  for (const reservation of reservations.sort(
    (left, right) => right.entryIndex - left.entryIndex,
  )) {
    if ((await findDocumentId(transaction, reservation)) === null) {
      await transaction.deleteRow('reservedNumbers', reservation.id);
      return reservation;
    }
  }
  return null;
}

/** Returns the sale whose page shows the document, if the server has the document. */
async function findSaleId(
  transaction: TenantTransaction,
  {series, documentId}: IssuedNumber,
): Promise<string | null> {
  return series.documentType === 'receipt'
    ? ((await transaction.getRow('sales', documentId))?.id ?? null)
    : ((await transaction.getRow('creditNotes', documentId))?.saleId ?? null);
}

async function flagNumber(
  transaction: TenantTransaction,
  reason: 'number_lost' | 'number_issued_twice',
  {series, seq, issuedNumber}: ReservedNumber,
  serverTime: string,
): Promise<void> {
  const documentNo = formatDocumentNumber(series, seq);
  await insertRecoveryFlag(transaction, reason, documentNo, {
    operationType: series.documentType === 'receipt' ? 'sale.create' : 'sale.return',
    detail: documentNo,
    createdAt: issuedNumber?.createdAt ?? serverTime,
    ...(issuedNumber && {
      amountMinor: issuedNumber.totalMinor,
      staffId: issuedNumber.staffId,
      referenceId: await findSaleId(transaction, issuedNumber),
    }),
  });
}

/** Flags each number that a replay did not return to its document. A free one stays reserved. */
export async function flagUnusedReservations(
  transaction: TenantTransaction,
  serverTime: string,
): Promise<void> {
  for (const reservation of await transaction.listRows('reservedNumbers')) {
    const storedDocumentId = await findDocumentId(transaction, reservation);
    if (storedDocumentId === null) {
      await flagNumber(transaction, 'number_lost', reservation, serverTime);
      continue;
    }
    if (storedDocumentId !== reservation.documentId) {
      await flagNumber(transaction, 'number_issued_twice', reservation, serverTime);
    }
    await transaction.deleteRow('reservedNumbers', reservation.id);
  }
}
