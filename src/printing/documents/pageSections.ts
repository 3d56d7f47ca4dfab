// The parts that the A4 pages of a Mushak form and of a cash memo share.
import {getDhakaDate, getDhakaTime} from '@torit/domain';
import {createCell, type A4Cell, type A4PageHeader, type A4Row, type A4Section} from '../a4/a4Page';
import {formatAmountInWords} from './amountInWords';
import {formatField, type DocumentField, type DocumentLocale} from './documentText';
import type {TaxDocument, TaxDocumentSection} from './taxDocument';

export function createSpacerCell(widthPct: number): A4Cell {
  return createCell('', {widthPct});
}

export function createFieldsCell(fields: DocumentField[], overrides?: Partial<A4Cell>): A4Cell {
  return createCell(fields.map(formatField).join('\n'), overrides);
}

export function buildMarkSection(mark: string): A4Section {
  const row = [
    createSpacerCell(30),
    createCell(mark, {
      widthPct: 40,
      alignment: 'center',
      fontSizePoints: 11,
      isBold: true,
      hasBorder: true,
    }),
    createSpacerCell(30),
  ];
  return {rows: [row]};
}

export function buildBuyerAndIssueSection(
  document: TaxDocument,
  buyerFields: DocumentField[],
  {t, formatDigits, formatNumericDate}: DocumentLocale,
): A4Section {
  const issueFields = [
    ...document.numberFields,
    {label: t('documents.issueDate'), value: formatNumericDate(getDhakaDate(document.issuedAt))},
    {label: t('documents.issueTime'), value: formatDigits(getDhakaTime(document.issuedAt))},
    {label: t('documents.cashier'), value: document.seller.staffName},
    ...document.referenceFields,
  ];
  return {
    rows: [
      [
        createFieldsCell(buyerFields, {widthPct: 58}),
        createSpacerCell(4),
        createFieldsCell(issueFields, {widthPct: 38}),
      ],
    ],
  };
}

/** Returns cells that take half of the page's width. */
function buildAmountCells({label, value}: DocumentField, isBold = false): A4Cell[] {
  return [
    createCell(label, {widthPct: 33.5, isBold}),
    createCell(value, {widthPct: 16.5, alignment: 'right', isBold}),
  ];
}

export function buildSummarySection(
  {summaryRows, totalMinor, rowsAfterTotal}: TaxDocument,
  {t, language, formatMoney}: DocumentLocale,
): A4Section {
  return {
    rows: [
      ...summaryRows.map(row => [createSpacerCell(50), ...buildAmountCells(row)]),
      [
        createSpacerCell(50),
        ...buildAmountCells({label: t('documents.total'), value: formatMoney(totalMinor)}, true),
      ],
      ...rowsAfterTotal.map(row => [createSpacerCell(50), ...buildAmountCells(row)]),
      [createCell(t('documents.form.inWords', {words: formatAmountInWords(totalMinor, language)}))],
    ],
  };
}

export function buildDetailSection({title, amountRows, paragraphs}: TaxDocumentSection): A4Section {
  return {
    rows: [
      [createCell(title, {isBold: true})],
      ...amountRows.map(row => [...buildAmountCells(row), createSpacerCell(50)]),
      // A page can break only between rows.
      ...paragraphs.flatMap(paragraph => paragraph.split('\n')).map(line => [createCell(line)]),
    ],
  };
}

/** Ends the page with `signatureRows` and the shop's footer. */
export function buildClosingSection({seller}: TaxDocument, signatureRows: A4Row[]): A4Section {
  // In a section of its own, the footer could be all that shares a page with the signature.
  const footerRows = (seller.receiptFooter?.split('\n') ?? []).map(line => [
    createCell(line, {alignment: 'center'}),
  ]);
  return {isKeptWithPrevious: true, rows: [...signatureRows, ...footerRows]};
}

/** The line feeds leave room for a signature or a seal. */
export function createSigningCell(label: string): A4Cell {
  return createCell(`\n${label}:\n\n`, {widthPct: 50});
}

/** Has the marks too, so that no page of a duplicate or void can pass for a valid original. */
export function buildPageHeader(
  {numberFields: [numberField], marks}: TaxDocument,
  {t, formatDigits}: DocumentLocale,
): A4PageHeader {
  return {
    text: [formatField(numberField), ...marks, t('documents.form.page')].join(' · '),
    digits: formatDigits('0123456789'),
  };
}
