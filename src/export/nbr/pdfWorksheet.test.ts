import {createPdfWorksheet} from './pdfWorksheet';

async function renderRegister(rows, language = 'en') {
  const requests = [];
  const platform = {
    readFontBase64: async () => '',
    renderPdf: async request => requests.push(request),
  };
  const writer = createPdfWorksheet({platform, language, basePath: 'nbr', headerFields: []});
  await writer.startSection('register');
  await writer.appendRows(rows);
  await writer.finishFiles();
  return requests;
}

test.each([
  [1_000, {'nbr.pdf': 1_000}],
  [1_001, {'nbr-part-01.pdf': 1_000, 'nbr-part-02.pdf': 1}],
])('writes %d rows as %j', async (rowCount, expectedRowCounts) => {
  const requests = await renderRegister(Array(rowCount).fill({description: 'Cable'}));

  const rowCounts = requests.map(({outputPath, html}) => [outputPath, html.match(/Cable/g).length]);
  expect(Object.fromEntries(rowCounts)).toEqual(expectedRowCounts);
});

test('escapes markup in a buyer’s name', async () => {
  const [{html}] = await renderRegister([{buyerName: '<b>Rafi</b> & Sons'}]);

  expect(html).toContain('&lt;b&gt;Rafi&lt;/b&gt; &amp; Sons');
});

test.each([
  [{totalMinor: 123_456_00}, '১,২৩,৪৫৬.০০'],
  [{date: '2027-01-07'}, '০৭/০১/২০২৭'],
  [{buyerBin: '000123456-0101'}, '০০০১২৩৪৫৬-০১০১'],
  [{invoiceNo: 'BR1-2026-27-000001'}, 'BR1-2026-27-000001'],
])('shows %j in Bengali as %s', async (row, expectedText) => {
  const [{html}] = await renderRegister([row], 'bn');

  expect(html).toContain(`>${expectedText}</td>`);
});
