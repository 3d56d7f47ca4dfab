import {launchChromium} from '../../dev/browser/chromium';
import {readFontBase64} from '../../dev/devices/nodeGraphics';
import {renderHtmlPdf} from './html';

// 300 points are printable, which holds a header and 4 rows of 50 points, but not 5.
const PAGE_SIZE = {pageWidthPoints: 320, pageHeightPoints: 320, marginPoints: 10};
const CSS = 'tr {height: 50pt}';

let browser;

beforeAll(async () => {
  browser = await launchChromium();
});

afterAll(() => browser.close());

/** Returns the row texts of each table, preceded by a slash if the table begins a page. */
async function paginateTable(topOffsetPoints, rowTexts) {
  const rowsHtml = [...rowTexts].map(text => `<tr><td>${text}</td></tr>`).join('');
  const bodyHtml = `<div style="height: ${topOffsetPoints}pt"></div>
    <table><thead><tr><td>H</td></tr></thead><tbody>${rowsHtml}</tbody></table>`;
  const page = await browser.newPage();
  const platform = {readFontBase64, renderPdf: ({html}) => page.setContent(html)};
  await renderHtmlPdf(platform, {css: CSS, bodyHtml, isPaginated: true}, PAGE_SIZE, 'table.pdf');
  return page.$$eval('table', tables =>
    tables.map(table => (table.style.pageBreakBefore === 'always' ? '/' : '') + table.textContent),
  );
}

test.each([
  ['keeps a table that fits its page', 0, '1234', ['H1234']],
  ['repeats the header on each page', 0, '123456789', ['H1234', '/H5678', '/H9']],
  ['counts the content above the table', 100, '1234', ['H12', '/H34']],
  ['moves a header with its first row', 220, '12', ['/H12']],
])('%s', async (_name, topOffsetPoints, rowTexts, expectedTables) => {
  expect(await paginateTable(topOffsetPoints, rowTexts)).toEqual(expectedTables);
});
