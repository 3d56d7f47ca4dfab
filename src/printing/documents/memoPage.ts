import {createCell, type A4Cell, type A4Page, type A4Row, type A4Section} from '../a4/a4Page';
import {
  buildOptionalField,
  formatBranchAddress,
  formatField,
  type DocumentLocale,
} from './documentText';
import {
  buildBuyerAndIssueSection,
  buildClosingSection,
  buildDetailSection,
  buildMarkSection,
  buildSummarySection,
  createSigningCell,
} from './pageSections';
import type {TaxDocument, TaxDocumentLine} from './taxDocument';

const COLUMNS = [
  {name: 'serial', widthPct: 7, alignment: 'center'},
  {name: 'description', widthPct: 40, alignment: 'left'},
  {name: 'unit', widthPct: 10, alignment: 'center'},
  {name: 'quantity', widthPct: 10, alignment: 'center'},
  {name: 'unitPrice', widthPct: 16.5, alignment: 'right'},
  {name: 'amount', widthPct: 16.5, alignment: 'right'},
] as const;

type ColumnName = (typeof COLUMNS)[number]['name'];

function buildRow(getText: (columnName: ColumnName) => string, style?: Partial<A4Cell>): A4Row {
  return COLUMNS.map(({name, ...layout}) =>
    createCell(getText(name), {...layout, hasBorder: true, ...style}),
  );
}

function buildLineRow(line: TaxDocumentLine, lineIndex: number, locale: DocumentLocale): A4Row {
  const texts: Record<ColumnName, string> = {
    serial: locale.formatDigits(lineIndex + 1),
    description: [line.description, ...line.details].join('\n'),
    unit: line.unitName,
    quantity: locale.formatNumber(line.qty),
    unitPrice: line.isFree ? '' : locale.formatAmount(line.unitPriceMinor),
    amount: line.priceRow.value,
  };
  return buildRow(columnName => texts[columnName]);
}

function buildTable({lines}: TaxDocument, locale: DocumentLocale): A4Section {
  const getHeader = (columnName: ColumnName): string =>
    locale.t(`documents.memo.columns.${columnName}`);
  return {
    headerRows: [buildRow(getHeader, {isBold: true})],
    rows: lines.map((line, lineIndex) => buildLineRow(line, lineIndex, locale)),
  };
}

function buildHeading({seller, title}: TaxDocument, {t, formatDigits}: DocumentLocale): A4Section {
  const phoneFields = buildOptionalField(
    t('documents.phone'),
    formatDigits(seller.branchPhone ?? ''),
  );
  const contactLines = [formatBranchAddress(seller), ...phoneFields.map(formatField)];
  return {
    rows: [
      [createCell(seller.businessName, {alignment: 'center', fontSizePoints: 17, isBold: true})],
      [createCell(contactLines.join('\n'), {alignment: 'center'})],
      [createCell(title, {alignment: 'center', fontSizePoints: 13, isBold: true})],
    ],
  };
}

/** Builds the A4 page of a cash memo or return note. */
export function buildMemoPage(document: TaxDocument, locale: DocumentLocale): A4Page {
  const {t} = locale;
  return [
    buildHeading(document, locale),
    ...document.marks.map(buildMarkSection),
    buildBuyerAndIssueSection(document, document.buyerFields, locale),
    buildTable(document, locale),
    buildSummarySection(document, locale),
    ...document.sections.map(buildDetailSection),
    buildClosingSection(document, [
      [t('documents.memo.buyerSignature'), t('documents.memo.sellerSignature')].map(
        createSigningCell,
      ),
    ]),
  ];
}
