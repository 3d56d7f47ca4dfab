import type {Language} from '@torit/domain';
import type {A4Page} from '../a4/a4Page';
import {PAPER_WIDTHS, type PaperWidth} from '../printerSettings';
import type {SlipBlock} from '../slip/slip';
import {buildClaimSlip} from './claimSlip';
import {buildCreditNote} from './creditNote';
import type {CreditNoteRecord, DocumentRecord, ReceiptRecord} from './documentRecord';
import {createDocumentLocale, type DocumentLocale} from './documentText';
import {buildMushakPage} from './mushakPage';
import {buildReceipt} from './receipt';
import type {TaxDocument} from './taxDocument';
import {buildTaxSlip} from './taxSlip';

export type DocumentFormat = PaperWidth | 'a4';

/** One copy of a document. */
export interface DocumentCopy {
  record: DocumentRecord;
  isDuplicate: boolean;
}

/** Returns the formats from the narrowest. */
export function listDocumentFormats(
  documentType: DocumentRecord['documentType'],
): DocumentFormat[] {
  return documentType === 'claimSlip' ? [...PAPER_WIDTHS] : [...PAPER_WIDTHS, 'a4'];
}

function buildTaxDocument(
  record: ReceiptRecord | CreditNoteRecord,
  isDuplicate: boolean,
  locale: DocumentLocale,
): TaxDocument {
  return record.documentType === 'receipt'
    ? buildReceipt(record, isDuplicate, locale)
    : buildCreditNote(record, isDuplicate, locale);
}

export function buildSlipBlocks(
  {record, isDuplicate}: DocumentCopy,
  language: Language,
): SlipBlock[] {
  const locale = createDocumentLocale(language);
  return record.documentType === 'claimSlip'
    ? buildClaimSlip(record, locale)
    : buildTaxSlip(buildTaxDocument(record, isDuplicate, locale), locale);
}

export function buildA4Page({record, isDuplicate}: DocumentCopy, language: Language): A4Page {
  if (record.documentType === 'claimSlip') {
    throw new RangeError('documentType claimSlip has no A4 format');
  }
  const locale = createDocumentLocale(language);
  return buildMushakPage(buildTaxDocument(record, isDuplicate, locale), locale);
}
