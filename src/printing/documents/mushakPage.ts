import {getDhakaDate, getDhakaTime} from '@torit/domain';
import {
  createCell,
  type A4Cell,
  type A4Page,
  type A4PageHeader,
  type A4Row,
  type A4Section,
} from '../a4/a4Page';
import {formatAmountInWords} from './amountInWords';
import {
  buildOptionalField,
  formatBranchAddress,
  formatField,
  type DocumentField,
  type DocumentLocale,
} from './documentText';
import {buildMushakTable} from './mushakTable';
import type {TaxDocument, TaxDocumentSection} from './taxDocument';

function createSpacerCell(widthPct: number): A4Cell {
  return createCell('', {widthPct});
}

function createFieldsCell(fields: DocumentField[], overrides?: Partial<A4Cell>): A4Cell {
  return createCell(fields.map(formatField).join('\n'), overrides);
}

function buildHeading(
  {title, formName, ruleReference}: TaxDocument,
  {t}: DocumentLocale,
): A4Section {
  return {
    rows: [
      [
        createSpacerCell(14),
        createCell(t('documents.form.government'), {
          widthPct: 72,
          alignment: 'center',
          fontSizePoints: 11,
          isBold: true,
        }),
        createCell(formName, {widthPct: 14, alignment: 'center', isBold: true, hasBorder: true}),
      ],
      [createCell(t('documents.form.revenueBoard'), {alignment: 'center', fontSizePoints: 10})],
      [createCell(title, {alignment: 'center', fontSizePoints: 15, isBold: true})],
      [createCell(ruleReference ?? '', {alignment: 'center', fontSizePoints: 8})],
    ],
  };
}

function buildMarkRow(mark: string): A4Row {
  return [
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
}

function buildSellerSection(
  {seller}: TaxDocument,
  {t, formatBin, formatDigits}: DocumentLocale,
): A4Section {
  const fields = [
    {label: t('documents.form.sellerBin'), value: formatBin(seller.bin)},
    {label: t('documents.tin'), value: formatDigits(seller.tin)},
    {label: t('documents.form.sellerAddress'), value: formatBranchAddress(seller)},
    ...buildOptionalField(t('documents.phone'), formatDigits(seller.branchPhone ?? '')),
  ];
  const nameField = {label: t('documents.form.sellerName'), value: seller.businessName};
  return {
    rows: [
      [createFieldsCell([nameField], {alignment: 'center', fontSizePoints: 10, isBold: true})],
      [createFieldsCell(fields, {alignment: 'center'})],
    ],
  };
}

function buildBuyerAndIssueSection(
  document: TaxDocument,
  {t, formatDigits, formatNumericDate}: DocumentLocale,
): A4Section {
  const issueFields = [
    ...document.numberFields,
    {label: t('documents.issueDate'), value: formatNumericDate(getDhakaDate(document.issuedAt))},
    {label: t('documents.issueTime'), value: formatDigits(getDhakaTime(document.issuedAt))},
    {label: t('documents.cashier'), value: document.seller.staffName},
    ...document.referenceFields,
  ];
  const buyerFields = [
    ...document.buyerFields,
    {label: t('documents.form.destination'), value: ''},
    {label: t('documents.form.vehicle'), value: ''},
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

function buildSummarySection(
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

function buildDetailSection({title, amountRows, paragraphs}: TaxDocumentSection): A4Section {
  return {
    rows: [
      [createCell(title, {isBold: true})],
      ...amountRows.map(row => [...buildAmountCells(row), createSpacerCell(50)]),
      // A page can break only between rows.
      ...paragraphs.flatMap(paragraph => paragraph.split('\n')).map(line => [createCell(line)]),
    ],
  };
}

function buildSignatureSection({seller}: TaxDocument, {t}: DocumentLocale): A4Section {
  const fields = [
    {label: t('documents.form.authorisedPerson'), value: seller.staffName},
    {label: t('documents.form.designation'), value: ''},
  ];
  // The line feeds leave room for a signature and a seal.
  const createSigningCell = (label: string): A4Cell =>
    createCell(`\n${label}:\n\n`, {widthPct: 50});
  return {
    isKeptWithPrevious: true,
    rows: [
      [createFieldsCell(fields)],
      [t('documents.form.signature'), t('documents.form.seal')].map(createSigningCell),
      [createCell(t('documents.form.footnote'), {fontSizePoints: 7.5})],
      // In a section of its own, the footer could be all that shares a page with the signature.
      ...(seller.receiptFooter?.split('\n') ?? []).map(line => [
        createCell(line, {alignment: 'center'}),
      ]),
    ],
  };
}

export function buildMushakPage(document: TaxDocument, locale: DocumentLocale): A4Page {
  return [
    buildHeading(document, locale),
    ...document.marks.map(mark => ({rows: [buildMarkRow(mark)]})),
    buildSellerSection(document, locale),
    buildBuyerAndIssueSection(document, locale),
    buildMushakTable(document, locale),
    buildSummarySection(document, locale),
    ...document.sections.map(buildDetailSection),
    buildSignatureSection(document, locale),
  ];
}

/** Has the marks too, so that no page of a duplicate or void can pass for a valid original. */
export function buildMushakPageHeader(
  {numberFields: [numberField], marks}: TaxDocument,
  {t, formatDigits}: DocumentLocale,
): A4PageHeader {
  return {
    text: [formatField(numberField), ...marks, t('documents.form.page')].join(' · '),
    digits: formatDigits('0123456789'),
  };
}
