import {getSaleNumber, isVatRegistered, scaleAmount} from '@torit/domain';
import {getDocumentNumbers, type CopyState, type CreditNoteRecord} from './documentRecord';
import {buildBuyerFields, type DocumentLocale} from './documentText';
import {
  buildMarks,
  buildNumberFields,
  buildVatRows,
  describeLine,
  formatQuantity,
  type TaxDocument,
} from './taxDocument';

const MUSHAK_LABEL_KEYS = {
  title: 'documents.creditNoteTitle',
  number: 'documents.creditNoteNo',
  saleNumber: 'documents.originalInvoiceNo',
  saleDate: 'documents.originalInvoiceDate',
} as const;

const RETURN_NOTE_LABEL_KEYS = {
  title: 'documents.memo.returnTitle',
  number: 'documents.memo.returnNumber',
  saleNumber: 'documents.memo.number',
  saleDate: 'documents.memo.date',
} as const;

/** Builds the Mushak 6.7 credit note, or the return note of a cash memo. */
export function buildCreditNote(
  record: CreditNoteRecord,
  copyState: CopyState,
  locale: DocumentLocale,
): TaxDocument {
  const {t, formatAmount, formatNumericDate} = locale;
  const {creditNote, sale, lines, refunds} = record;
  const numbers = getDocumentNumbers(record);
  const refundSection = {
    title: t('documents.refund'),
    amountRows: refunds.map(({method, amountMinor}) => ({
      label: t(method === 'due' ? 'history.return.dueReduction' : `labels.paymentMethod.${method}`),
      value: formatAmount(-amountMinor),
    })),
    paragraphs: [],
  };
  const isMushak = isVatRegistered(creditNote.seller);
  const labelKeys = isMushak ? MUSHAK_LABEL_KEYS : RETURN_NOTE_LABEL_KEYS;
  return {
    title: t(labelKeys.title),
    formName: isMushak ? t('documents.creditNoteForm') : null,
    ruleReference: null,
    seller: creditNote.seller,
    marks: buildMarks(numbers, copyState, locale),
    numberFields: buildNumberFields(t(labelKeys.number), numbers, copyState, locale),
    issuedAt: creditNote.createdAt,
    referenceFields: [
      {label: t(labelKeys.saleNumber), value: getSaleNumber(sale)},
      {label: t(labelKeys.saleDate), value: formatNumericDate(sale.saleDate)},
    ],
    buyerFields: buildBuyerFields(sale, locale),
    lines: lines.map(line => ({
      ...describeLine(line, locale),
      unitPriceMinor: scaleAmount(line.totalMinor, 1, line.qty),
      priceRow: {label: formatQuantity(line, locale), value: formatAmount(line.totalMinor)},
    })),
    summaryRows: isMushak ? buildVatRows(lines, locale) : [],
    totalMinor: creditNote.totalMinor,
    vatMinor: creditNote.vatMinor,
    rowsAfterTotal: [],
    sections: [
      ...(refunds.length > 0 ? [refundSection] : []),
      {title: t('documents.returnReason'), amountRows: [], paragraphs: [creditNote.reason]},
    ],
  };
}
