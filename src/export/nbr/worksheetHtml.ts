import {memoizeFunction, sumBy, type Language} from '@torit/domain';
import {getTranslator} from '../../i18n';
import {createDocumentLocale} from '../../printing/documents/documentText';
import {escapeHtml, type HtmlContent} from '../../printing/html';
import {
  COLUMNS,
  formatCell,
  SECTION_COLUMNS,
  type CellFormatters,
  type ColumnName,
  type SectionName,
  type WorksheetOptions,
  type WorksheetRow,
} from './worksheet';

// The body's padding keeps a table's outer border inside the printable area.
const CSS = `
body {padding: 0 1pt}
h1 {margin: 0; font-size: 14pt}
h2 {margin: 12pt 0 4pt; font-size: 10pt; text-align: left}
p {margin: 0}
.field {display: inline-block; margin-right: 18pt}
table {font-size: 7pt}
th, td {padding: 1.5pt 2.5pt; border: 0.5pt solid #888; text-align: left; vertical-align: top}
th {background: #eee; vertical-align: bottom}
td {white-space: nowrap}
td.text {white-space: normal; word-break: break-word}
.number, .amount {text-align: right}
.total {font-weight: 700; background: #eee}`;

export interface HtmlSection {
  sectionName: SectionName;
  rowsHtml: string[];
}

function listPdfColumns(sectionName: SectionName): ColumnName[] {
  return SECTION_COLUMNS[sectionName].filter(columnName => COLUMNS[columnName].pdfWidth > 0);
}

function createCellFormatters(language: Language): CellFormatters {
  const {formatAmount, formatDigits, formatNumericDate} = createDocumentLocale(language);
  return {
    text: value => escapeHtml(String(value)),
    digits: value => escapeHtml(formatDigits(value)),
    date: memoizeFunction(date => formatNumericDate(String(date))),
    number: memoizeFunction(formatDigits),
    amount: memoizeFunction(amountMinor => formatAmount(Number(amountMinor))),
  };
}

export function buildRowsHtml(
  sectionName: SectionName,
  rows: WorksheetRow[],
  language: Language,
): string[] {
  const columnNames = listPdfColumns(sectionName);
  const formatters = createCellFormatters(language);
  const cellTags = columnNames.map(name => `<td class="${COLUMNS[name].type}">`);
  return rows.map(row => {
    const cells = columnNames.map(
      (name, index) => `${cellTags[index]}${formatCell(row, name, formatters)}</td>`,
    );
    return `<tr${row.isTotal ? ' class="total"' : ''}>${cells.join('')}</tr>`;
  });
}

function buildSectionHtml({sectionName, rowsHtml}: HtmlSection, language: Language): string {
  const t = getTranslator(language);
  const heading = `<h2>${escapeHtml(t(`reports.worksheet.sections.${sectionName}`))}</h2>`;
  if (rowsHtml.length === 0) {
    return `<section>${heading}<p>${escapeHtml(t('reports.worksheet.noRows'))}</p></section>`;
  }
  const columnNames = listPdfColumns(sectionName);
  const totalWidth = sumBy(columnNames, name => COLUMNS[name].pdfWidth);
  const headerCells = columnNames.map(name => {
    const {type, pdfWidth} = COLUMNS[name];
    const label = escapeHtml(t(`reports.worksheet.columns.${name}`));
    return `<th class="${type}" style="width: ${(100 * pdfWidth) / totalWidth}%">${label}</th>`;
  });
  return `<table><caption>${heading}</caption><thead><tr>${headerCells.join('')}</tr></thead><tbody>${rowsHtml.join('')}</tbody></table>`;
}

/** `partNumber` is null when the whole worksheet is one file. */
export function buildWorksheetHtml(
  {language, headerFields}: WorksheetOptions,
  sections: HtmlSection[],
  partNumber: number | null,
): HtmlContent {
  const t = getTranslator(language);
  const partSuffix = partNumber === null ? '' : ` · ${t('reports.worksheet.part', {partNumber})}`;
  const bodyHtml = [
    `<h1>${escapeHtml(t('reports.worksheet.title') + partSuffix)}</h1>`,
    ...headerFields.map(
      ({label, value}) =>
        `<span class="field">${escapeHtml(label)}: <b>${escapeHtml(value)}</b></span>`,
    ),
    ...sections.map(section => buildSectionHtml(section, language)),
  ].join('');
  return {css: CSS, bodyHtml, isPaginated: true};
}
