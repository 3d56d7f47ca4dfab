import {
  formatDocumentNumber,
  isAwaitingReceiptNo,
  type CreditNote,
  type DocumentType,
  type RowKey,
  type Sale,
} from '@torit/domain';
import {takeReservedNumber, type SeriesNumber} from '../recovery/reservedNumbers';
import type {IssuedNumber} from '../store/recoveryRows';
import type {TenantTransaction} from '../store/store';
import {getDocumentCounter} from './documentCounters';

async function takeNextNumber(
  transaction: TenantTransaction,
  documentType: DocumentType,
  {branchId, seller, fiscalYear}: Sale | CreditNote,
): Promise<SeriesNumber> {
  const branch = await transaction.getRow('branches', branchId);
  const series = {documentType, branchCode: branch?.code ?? seller.branchCode, fiscalYear};
  const counter = await getDocumentCounter(transaction, series);
  const seq = counter.lastSeq + 1;
  await transaction.upsertRow('documentCounters', {...counter, lastSeq: seq});
  return {series, seq};
}

async function issueNumber(
  transaction: TenantTransaction,
  documentType: DocumentType,
  document: Sale | CreditNote,
): Promise<IssuedNumber> {
  const {id: documentId, totalMinor, staffId, createdAt} = document;
  const {series, seq} =
    (await takeReservedNumber(transaction, documentId)) ??
    (await takeNextNumber(transaction, documentType, document));
  return {series, seq, documentId, totalMinor, staffId, createdAt};
}

async function assignReceiptNumber(
  transaction: TenantTransaction,
  saleId: string,
): Promise<IssuedNumber | null> {
  const sale = await transaction.getRow('sales', saleId);
  if (!sale || !isAwaitingReceiptNo(sale)) {
    return null;
  }
  const issuedNumber = await issueNumber(transaction, 'receipt', sale);
  const {series, seq} = issuedNumber;
  const documentNo = formatDocumentNumber(series, seq);
  await transaction.updateRow('sales', saleId, {seq, receiptNo: documentNo, syncState: 'synced'});
  return issuedNumber;
}

async function assignCreditNoteNumber(
  transaction: TenantTransaction,
  creditNoteId: string,
): Promise<IssuedNumber | null> {
  const creditNote = await transaction.getRow('creditNotes', creditNoteId);
  if (!creditNote || creditNote.seq !== null) {
    return null;
  }
  // A final credit note must cite a final invoice number.
  const sale = await transaction.getRow('sales', creditNote.saleId);
  if (!sale?.receiptNo) {
    return null;
  }
  const issuedNumber = await issueNumber(transaction, 'creditNote', creditNote);
  const {series, seq} = issuedNumber;
  const documentNo = formatDocumentNumber(series, seq);
  await transaction.updateRow('creditNotes', creditNoteId, {seq, creditNoteNo: documentNo});
  return issuedNumber;
}

/** Returns the credit notes that wait for the end of their sale's conflict, oldest first. */
export async function listUnnumberedCreditNoteKeys(
  transaction: TenantTransaction,
  saleId: string,
): Promise<RowKey[]> {
  const creditNotes = await transaction.findRows('creditNotes', 'saleId', saleId);
  return creditNotes
    .filter(creditNote => creditNote.seq === null)
    .sort((left, right) => Date.parse(left.createdAt) - Date.parse(right.createdAt))
    .map(creditNote => ({tableName: 'creditNotes', rowId: creditNote.id}));
}

/** Numbers the row if it is a sale or credit note that awaits its number, and returns the number. */
export async function assignDocumentNumber(
  transaction: TenantTransaction,
  {tableName, rowId}: RowKey,
): Promise<IssuedNumber | null> {
  switch (tableName) {
    case 'sales':
      return assignReceiptNumber(transaction, rowId);
    case 'creditNotes':
      return assignCreditNoteNumber(transaction, rowId);
    default:
      return null;
  }
}
