import {getSaleNumber} from '@torit/domain';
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

/** Builds the Mushak 6.7 credit note. */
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
  return {
    title: t('documents.creditNoteTitle'),
    formName: t('documents.creditNoteForm'),
    ruleReference: null,
    seller: creditNote.seller,
    marks: buildMarks(numbers, copyState, locale),
    numberFields: buildNumberFields(t('documents.creditNoteNo'), numbers, copyState, locale),
    issuedAt: creditNote.createdAt,
    referenceFields: [
      {label: t('documents.originalInvoiceNo'), value: getSaleNumber(sale)},
      {label: t('documents.originalInvoiceDate'), value: formatNumericDate(sale.saleDate)},
    ],
    buyerFields: buildBuyerFields(sale, locale),
    lines: lines.map(line => ({
      ...describeLine(line, locale),
      priceRow: {label: formatQuantity(line, locale), value: formatAmount(line.totalMinor)},
    })),
    summaryRows: buildVatRows(lines, locale),
    totalMinor: creditNote.totalMinor,
    vatMinor: creditNote.vatMinor,
    rowsAfterTotal: [],
    sections: [
      ...(refunds.length > 0 ? [refundSection] : []),
      {title: t('documents.returnReason'), amountRows: [], paragraphs: [creditNote.reason]},
    ],
  };
}
