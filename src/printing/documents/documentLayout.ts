import type {Language} from '@torit/domain';
import type {A4Page, A4PageHeader} from '../a4/a4Page';
import {PAPER_WIDTHS, type PaperWidth} from '../printerSettings';
import type {SlipBlock} from '../slip/slip';
import {buildCreditNote} from './creditNote';
import type {CopyState, DocumentRecord} from './documentRecord';
import {createDocumentLocale, type DocumentLocale} from './documentText';
import {buildMemoPage} from './memoPage';
import {buildMushakPage} from './mushakPage';
import {buildPageHeader} from './pageSections';
import {buildReceipt} from './receipt';
import type {TaxDocument} from './taxDocument';
import {buildTaxSlip} from './taxSlip';

export type DocumentFormat = PaperWidth | 'a4';

/** One copy of a document. */
export interface DocumentCopy extends CopyState {
  record: DocumentRecord;
}

/** Returns the formats from the narrowest. */
export function listDocumentFormats(documentType: string): DocumentFormat[] {
  const isTaxDocument = documentType === 'receipt' || documentType === 'creditNote';
  return isTaxDocument ? [...PAPER_WIDTHS, 'a4'] : [...PAPER_WIDTHS];
}

function buildTaxDocument(
  {record, ...copyState}: DocumentCopy,
  locale: DocumentLocale,
): TaxDocument {
  switch (record.documentType) {
    case 'receipt':
      return buildReceipt(record, copyState, locale);
    case 'creditNote':
      return buildCreditNote(record, copyState, locale);
    default:
      throw new RangeError(`documentType ${record.documentType} is not a tax document`);
  }
}

export function buildSlipBlocks(copy: DocumentCopy, language: Language): SlipBlock[] {
  const locale = createDocumentLocale(language);
  return copy.record.documentType === 'slip'
    ? copy.record.blocksByLanguage[language]
    : buildTaxSlip(buildTaxDocument(copy, locale), locale);
}

export function buildA4Page(copy: DocumentCopy, language: Language): A4Page {
  const locale = createDocumentLocale(language);
  const document = buildTaxDocument(copy, locale);
  return document.formName === null
    ? buildMemoPage(document, locale)
    : buildMushakPage(document, locale);
}

export function buildA4PageHeader(copy: DocumentCopy, language: Language): A4PageHeader {
  const locale = createDocumentLocale(language);
  return buildPageHeader(buildTaxDocument(copy, locale), locale);
}
