import type {
  CreditNote,
  Payment,
  Product,
  RmaClaim,
  Sale,
  SaleLine,
  SaleRecord,
  SellerSnapshot,
  StockUnit,
} from '@torit/domain';

export interface ReceiptRecord extends Omit<SaleRecord, 'creditNotes'> {
  documentType: 'receipt';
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

export interface ClaimSlipRecord {
  documentType: 'claimSlip';
  claim: RmaClaim;
  unit: StockUnit;
  product: Product;
  sale: Sale;
  shop: Pick<SellerSnapshot, 'businessName' | 'branchName' | 'branchAddress'>;
}

/** The stored rows from which a document is printed. */
export type DocumentRecord = ReceiptRecord | CreditNoteRecord | ClaimSlipRecord;

export interface DocumentReference {
  documentType: DocumentRecord['documentType'];
  /** The id of the sale, credit note or claim. */
  documentId: string;
}

export interface DocumentNumbers {
  finalNo: string | null;
  provisionalNo: string;
}

export function getDocumentNumbers(record: ReceiptRecord | CreditNoteRecord): DocumentNumbers {
  return record.documentType === 'receipt'
    ? {finalNo: record.sale.receiptNo, provisionalNo: record.sale.provisionalNo}
    : {finalNo: record.creditNote.creditNoteNo, provisionalNo: record.creditNote.provisionalNo};
}

/** Returns the current number or, because a claim has none, the serial of the claim's unit. */
export function getDocumentIdentifier(record: DocumentRecord): string {
  if (record.documentType === 'claimSlip') {
    return record.unit.serial;
  }
  const {finalNo, provisionalNo} = getDocumentNumbers(record);
  return finalNo ?? provisionalNo;
}
