import {
  deriveId,
  formatDocumentNumber,
  formatSeriesPrefix,
  isAwaitingReceiptNo,
  type CreditNote,
  type DocumentType,
  type RowKey,
  type Sale,
} from '@torit/domain';
import type {TenantTransaction} from '../store/store';

export interface FinalNumber {
  seq: number;
  documentNo: string;
}

/**
 * The counter is keyed by the printed prefix and not by the branch, so that a number cannot repeat
 * when a code passes to another branch.
 */
async function takeNextNumber(
  transaction: TenantTransaction,
  documentType: DocumentType,
  {branchId, seller, fiscalYear}: Sale | CreditNote,
): Promise<FinalNumber> {
  const branch = await transaction.getRow('branches', branchId);
  const series = {documentType, branchCode: branch?.code ?? seller.branchCode, fiscalYear};
  const seriesPrefix = formatSeriesPrefix(series);
  const id = deriveId(transaction.businessId, `series/${seriesPrefix}`);
  const counter = await transaction.getRow('documentCounters', id);
  const seq = (counter?.lastSeq ?? 0) + 1;
  await transaction.upsertRow('documentCounters', {id, seriesPrefix, lastSeq: seq});
  return {seq, documentNo: formatDocumentNumber(series, seq)};
}

async function assignReceiptNumber(
  transaction: TenantTransaction,
  saleId: string,
): Promise<FinalNumber | null> {
  const sale = await transaction.getRow('sales', saleId);
  if (!sale || !isAwaitingReceiptNo(sale)) {
    return null;
  }
  const {seq, documentNo} = await takeNextNumber(transaction, 'receipt', sale);
  await transaction.updateRow('sales', saleId, {seq, receiptNo: documentNo, syncState: 'synced'});
  return {seq, documentNo};
}

async function assignCreditNoteNumber(
  transaction: TenantTransaction,
  creditNoteId: string,
): Promise<FinalNumber | null> {
  const creditNote = await transaction.getRow('creditNotes', creditNoteId);
  if (!creditNote || creditNote.seq !== null) {
    return null;
  }
  // A final credit note must cite a final invoice number.
  const sale = await transaction.getRow('sales', creditNote.saleId);
  if (!sale?.receiptNo) {
    return null;
  }
  const {seq, documentNo} = await takeNextNumber(transaction, 'creditNote', creditNote);
  await transaction.updateRow('creditNotes', creditNoteId, {seq, creditNoteNo: documentNo});
  return {seq, documentNo};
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
): Promise<FinalNumber | null> {
  switch (tableName) {
    case 'sales':
      return assignReceiptNumber(transaction, rowId);
    case 'creditNotes':
      return assignCreditNoteNumber(transaction, rowId);
    default:
      return null;
  }
}
