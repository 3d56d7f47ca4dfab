import {scaleAmount} from '@torit/domain';
import {createCell, type A4Cell, type A4Row, type A4Section} from '../a4/a4Page';
import type {DocumentLocale} from './documentText';
import type {TaxDocument, TaxDocumentLine} from './taxDocument';

const COLUMNS = [
  {name: 'serial', widthPct: 4.5, alignment: 'center'},
  {name: 'description', widthPct: 22, alignment: 'left'},
  {name: 'unit', widthPct: 7, alignment: 'center'},
  {name: 'quantity', widthPct: 6.5, alignment: 'center'},
  {name: 'unitPrice', widthPct: 10, alignment: 'right'},
  {name: 'totalPrice', widthPct: 11, alignment: 'right'},
  {name: 'dutyRate', widthPct: 6.25, alignment: 'center'},
  {name: 'dutyAmount', widthPct: 6.25, alignment: 'right'},
  {name: 'vatRate', widthPct: 6, alignment: 'center'},
  {name: 'vatAmount', widthPct: 9.5, alignment: 'right'},
  {name: 'priceWithTaxes', widthPct: 11, alignment: 'right'},
] as const;

type ColumnName = (typeof COLUMNS)[number]['name'];
type RowTexts = Partial<Record<ColumnName, string>>;

const HEADER_STYLE: Partial<A4Cell> = {alignment: 'center', fontSizePoints: 6.5, isBold: true};

/** From one crore taka, an amount needs smaller type to stay on one line. */
const LARGE_TOTAL_MINOR = 1_00_00_000_00;

function buildRow(
  getText: (columnName: ColumnName, columnIndex: number) => string | undefined,
  style: Partial<A4Cell>,
): A4Row {
  return COLUMNS.map(({name, widthPct, alignment}, columnIndex) =>
    createCell(getText(name, columnIndex) ?? '', {
      widthPct,
      alignment,
      hasBorder: true,
      ...style,
    }),
  );
}

/** The total price excludes VAT, and retail has no supplementary duty. */
function formatAmounts(
  {totalMinor, vatMinor}: Pick<TaxDocument, 'totalMinor' | 'vatMinor'>,
  {formatAmount}: DocumentLocale,
): RowTexts {
  return {
    totalPrice: formatAmount(totalMinor - vatMinor),
    dutyAmount: formatAmount(0),
    vatAmount: formatAmount(vatMinor),
    priceWithTaxes: formatAmount(totalMinor),
  };
}

function formatLine(line: TaxDocumentLine, lineIndex: number, locale: DocumentLocale): RowTexts {
  return {
    ...formatAmounts(line, locale),
    serial: locale.formatDigits(lineIndex + 1),
    description: [line.description, ...line.details].join('\n'),
    unit: line.unitName,
    quantity: locale.formatNumber(line.qty),
    unitPrice: line.isFree
      ? locale.t('documents.free')
      : locale.formatAmount(scaleAmount(line.totalMinor - line.vatMinor, 1, line.qty)),
    dutyRate: locale.formatPercent(0),
    vatRate: locale.formatPercent(line.vatRatePct),
  };
}

/** Builds the 11-column table of the Mushak 6.3 form. */
export function buildMushakTable(document: TaxDocument, locale: DocumentLocale): A4Section {
  const {t, formatDigits} = locale;
  const fontSizePoints = document.totalMinor < LARGE_TOTAL_MINOR ? 7.5 : 5.5;
  const totalTexts = {
    ...formatAmounts(document, locale),
    description: t('documents.form.grandTotal'),
  };
  return {
    headerRows: [
      buildRow(columnName => t(`documents.columns.${columnName}`), HEADER_STYLE),
      buildRow((_columnName, columnIndex) => `(${formatDigits(columnIndex + 1)})`, HEADER_STYLE),
    ],
    rows: [
      ...document.lines
        .map((line, lineIndex) => formatLine(line, lineIndex, locale))
        .map(texts => buildRow(columnName => texts[columnName], {fontSizePoints})),
      buildRow(columnName => totalTexts[columnName], {fontSizePoints, isBold: true}),
    ],
  };
}
