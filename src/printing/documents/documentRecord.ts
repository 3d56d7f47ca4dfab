import type {
  CreditNote,
  CreditSource,
  Language,
  Payment,
  Sale,
  SaleLine,
  SaleRecord,
} from '@torit/domain';
import type {SlipBlock} from '../slip/slip';

export interface ReceiptRecord extends Omit<SaleRecord, 'creditNotes'> {
  documentType: 'receipt';
  /** The credits that paid for the sale, each with the ledger row that paid out its rest. */
  credits: {source: CreditSource; payout: Payment | null}[];
}

export interface CreditNoteRecord {
  documentType: 'creditNote';
  creditNote: CreditNote;
  sale: Sale;
  /** Each returned line of the sale, with the returned quantity and amounts. */
  lines: SaleLine[];
  /** The ledger rows of the money paid back, whose amounts are negative. */
  refunds: Payment[];
}

/** A slip that is not a tax document, such as a claim slip. */
export interface SlipRecord {
  documentType: 'slip';
  identifier: string;
  labelDate?: string;
  blocksByLanguage: Record<Language, SlipBlock[]>;
}

/** The data from which a document is printed. */
export type DocumentRecord = ReceiptRecord | CreditNoteRecord | SlipRecord;

/** What the earlier copies of a document determine about the next. */
export interface CopyState {
  isDuplicate: boolean;
  /** Whether this device has issued a copy that carried only the provisional number. */
  followsProvisionalCopy: boolean;
}

export interface DocumentNumbers {
  finalNo: string | null;
  provisionalNo: string;
  wasOnline: boolean;
}

export function getDocumentNumbers(record: ReceiptRecord | CreditNoteRecord): DocumentNumbers {
  const isReceipt = record.documentType === 'receipt';
  const finalNo = isReceipt ? record.sale.receiptNo : record.creditNote.creditNoteNo;
  const {provisionalNo, seller} = isReceipt ? record.sale : record.creditNote;
  return {finalNo, provisionalNo, wasOnline: seller.wasOnline ?? false};
}

/** Returns the current number of a tax document, or the identifier of another slip. */
export function getDocumentIdentifier(record: DocumentRecord): string {
  if (record.documentType === 'slip') {
    return record.identifier;
  }
  const {finalNo, provisionalNo} = getDocumentNumbers(record);
  return finalNo ?? provisionalNo;
}

/** Returns the text by which screens refer to `record`. */
export function formatDocumentLabel(
  record: DocumentRecord,
  formatDate: (date: string) => string,
): string {
  return record.documentType === 'slip' && record.labelDate
    ? formatDate(record.labelDate)
    : getDocumentIdentifier(record);
}
