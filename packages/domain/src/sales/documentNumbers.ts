import type {CreditNote, Sale} from '../entities/sales';

export type DocumentType = 'receipt' | 'creditNote';

/** The documents that share one gapless counter. */
export interface DocumentSeries {
  documentType: DocumentType;
  branchCode: string;
  fiscalYear: string;
}

/** Returns the text that starts every number of a series and so identifies the series. */
export function formatSeriesPrefix({documentType, branchCode, fiscalYear}: DocumentSeries): string {
  return `${branchCode}-${fiscalYear}-${documentType === 'creditNote' ? 'CN' : ''}`;
}

/** Returns a final number, such as `BR1-2026-27-000001` or `BR1-2026-27-CN000001`. */
export function formatDocumentNumber(series: DocumentSeries, seq: number): string {
  return `${formatSeriesPrefix(series)}${String(seq).padStart(6, '0')}`;
}

/** Returns a device's own number, such as `BR1-2026-27-P2-48` or `BR1-2026-27-CNP2-1`. */
export function formatProvisionalNumber(
  series: DocumentSeries,
  deviceNumber: number,
  deviceSeq: number,
): string {
  return `${formatSeriesPrefix(series)}P${deviceNumber}-${deviceSeq}`;
}

/** Returns the final number or, until there is one, the provisional number. */
export function getSaleNumber(sale: Pick<Sale, 'receiptNo' | 'provisionalNo'>): string {
  return sale.receiptNo ?? sale.provisionalNo;
}

export function getCreditNoteNumber({creditNoteNo, provisionalNo}: CreditNote): string {
  return creditNoteNo ?? provisionalNo;
}

/** Returns whether `sale` has no final number and no conflict that withholds it. */
export function isAwaitingReceiptNo(sale: Pick<Sale, 'receiptNo' | 'conflictReason'>): boolean {
  return sale.receiptNo === null && sale.conflictReason === null;
}
