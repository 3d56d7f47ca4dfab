import {escapeHtml, type HtmlContent} from '../html';
import {
  A4_CELL_PADDING_POINTS,
  A4_LINE_HEIGHT,
  A4_SECTION_GAP_POINTS,
  type A4Cell,
  type A4Page,
  type A4PageHeader,
  type A4Row,
  type A4Section,
} from './a4Page';

// The body's padding keeps the outer half of a collapsed border inside the printable area.
const A4_CSS = `body {padding: 0 1px}
body > * {margin-bottom: ${A4_SECTION_GAP_POINTS}pt}
table {table-layout: fixed}
td {padding: 0 ${A4_CELL_PADDING_POINTS}pt; line-height: ${A4_LINE_HEIGHT}; vertical-align: top; white-space: pre-line}
.page-header {margin: 0; padding-bottom: 4pt; font-size: 8pt; text-align: right}
.bold {font-weight: bold}
.bordered {padding: ${A4_CELL_PADDING_POINTS}pt; border: 0.5pt solid #000}`;

function renderCell({
  text,
  widthPct,
  alignment,
  fontSizePoints,
  isBold,
  hasBorder,
}: A4Cell): string {
  const classNames = [isBold && 'bold', hasBorder && 'bordered'].filter(Boolean).join(' ');
  const style = `width: ${widthPct}%; text-align: ${alignment}; font-size: ${fontSizePoints}pt`;
  return `<td class="${classNames}" style="${style}">${escapeHtml(text)}</td>`;
}

function renderRow(row: A4Row): string {
  return `<tr>${row.map(renderCell).join('')}</tr>`;
}

function renderSection({headerRows, rows, isKeptWithPrevious}: A4Section): string {
  if (headerRows) {
    const headerHtml = `<thead>${headerRows.map(renderRow).join('')}</thead>`;
    return `<table>${headerHtml}<tbody>${rows.map(renderRow).join('')}</tbody></table>`;
  }
  // These rows share no columns, so each is a table of its own.
  const tablesHtml = rows.map(row => `<table>${renderRow(row)}</table>`).join('');
  return `<section${isKeptWithPrevious ? ' class="keep-with-previous"' : ''}>${tablesHtml}</section>`;
}

export function renderA4Html(page: A4Page, {text, digits}: A4PageHeader): HtmlContent {
  const headerHtml = `<div class="page-header" data-digits="${digits}">${escapeHtml(text)}</div>`;
  return {css: A4_CSS, bodyHtml: headerHtml + page.map(renderSection).join(''), isPaginated: true};
}
