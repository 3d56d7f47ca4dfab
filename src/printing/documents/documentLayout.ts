import type {Language} from '@torit/domain';
import type {A4Page, A4PageHeader} from '../a4/a4Page';
import {PAPER_WIDTHS, type PaperWidth} from '../printerSettings';
import type {SlipBlock} from '../slip/slip';
import {buildClaimSlip} from './claimSlip';
import {buildCreditNote} from './creditNote';
import type {DocumentRecord} from './documentRecord';
import {createDocumentLocale, type DocumentLocale} from './documentText';
import {buildMushakPage, buildMushakPageHeader} from './mushakPage';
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
  {record, isDuplicate}: DocumentCopy,
  locale: DocumentLocale,
): TaxDocument {
  switch (record.documentType) {
    case 'receipt':
      return buildReceipt(record, isDuplicate, locale);
    case 'creditNote':
      return buildCreditNote(record, isDuplicate, locale);
    default:
      throw new RangeError(`documentType ${record.documentType} is not a tax document`);
  }
}

export function buildSlipBlocks(copy: DocumentCopy, language: Language): SlipBlock[] {
  const locale = createDocumentLocale(language);
  return copy.record.documentType === 'claimSlip'
    ? buildClaimSlip(copy.record, locale)
    : buildTaxSlip(buildTaxDocument(copy, locale), locale);
}

export function buildA4Page(copy: DocumentCopy, language: Language): A4Page {
  const locale = createDocumentLocale(language);
  return buildMushakPage(buildTaxDocument(copy, locale), locale);
}

export function buildA4PageHeader(copy: DocumentCopy, language: Language): A4PageHeader {
  const locale = createDocumentLocale(language);
  return buildMushakPageHeader(buildTaxDocument(copy, locale), locale);
}
