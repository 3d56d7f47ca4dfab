import {launchChromium} from '../../../dev/browser/chromium';
import {readFontBase64} from '../../../dev/devices/nodeGraphics';
import {compilePaginationScript} from '../../../dev/paginationScript/compilePaginationScript';
import {renderHtmlPdf} from '../html';
import scriptLines from './script.json';

// 300 points are printable, which holds a header and 4 rows of 50 points, but not 5.
const PAGE_SIZE = {pageWidthPoints: 320, pageHeightPoints: 320, marginPoints: 10};
const CSS = 'tr {height: 50pt}';

let browser;

beforeAll(async () => {
  browser = await launchChromium();
});

afterAll(() => browser.close());

/** Returns the text of each page. */
async function listPages(bodyHtml: string) {
  const page = await browser.newPage();
  const platform = {readFontBase64, renderPdf: ({html}) => page.setContent(html)};
  await renderHtmlPdf(platform, {css: CSS, bodyHtml, isPaginated: true}, PAGE_SIZE, 'table.pdf');
  await page.$eval('script', script => script.remove());
  await page.$$eval('[style*="break-before"]', pageStarts =>
    pageStarts.forEach(element => element.before('|')),
  );
  const text = await page.textContent('body');
  await page.close();
  return text.split('|');
}

function buildTableHtml(rowTexts: string) {
  const rowsHtml = [...rowTexts].map(text => `<tr><td>${text}</td></tr>`).join('');
  return `<table><thead><tr><td>H</td></tr></thead><tbody>${rowsHtml}</tbody></table>`;
}

function buildSectionHtml(rowTexts: string, className = '') {
  const rowsHtml = [...rowTexts].map(text => `<div style="height: 40pt">${text}</div>`).join('');
  return `<section class="${className}">${rowsHtml}</section>`;
}

test('script.json is compiled from the current source', () => {
  expect(scriptLines).toEqual(compilePaginationScript());
});

test.each([
  ['keeps a table that fits its page', 0, '1234', ['H1234']],
  ['repeats the header on each page', 0, '123456789', ['H1234', 'H5678', 'H9']],
  ['counts the content above the table', 100, '1234', ['H12', 'H34']],
  ['moves a header with its first row', 220, '12', ['', 'H12']],
])('%s', async (_name, topOffsetPoints, rowTexts, expectedPages) => {
  const bodyHtml = `<div style="height: ${topOffsetPoints}pt"></div>${buildTableHtml(rowTexts)}`;

  expect(await listPages(bodyHtml)).toEqual(expectedPages);
});

test('begins every page with the page header and its number', async () => {
  const headerHtml =
    '<div class="page-header" data-digits="০১২৩৪৫৬৭৮৯" style="height: 50pt">P</div>';

  expect(await listPages(headerHtml + buildTableHtml('abcdefg'))).toEqual([
    'P ১/৩Habc',
    'P ২/৩Hdef',
    'P ৩/৩Hg',
  ]);
});

test.each([
  ['moves a short section whole', 'ab', ['H123x', 'ab']],
  ['breaks a section that is longer than a page', 'abcdefghij', ['H123xa', 'bcdefgh', 'ij']],
])('%s', async (_name, rowTexts, expectedPages) => {
  const bodyHtml = buildTableHtml('123') + buildSectionHtml('x') + buildSectionHtml(rowTexts);

  expect(await listPages(bodyHtml)).toEqual(expectedPages);
});

test.each([
  ['a short section', buildTableHtml('123') + buildSectionHtml('ab'), ['H123', 'abS']],
  ['the last row of a long section', buildSectionHtml('abcdefg'), ['abcdef', 'gS']],
])('moves %s to the page of a signature block', async (_name, precedingHtml, expectedPages) => {
  const bodyHtml = precedingHtml + buildSectionHtml('S', 'keep-with-previous');

  expect(await listPages(bodyHtml)).toEqual(expectedPages);
});
