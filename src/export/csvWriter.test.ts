import {createCsvWriter, preserveText} from './csvWriter';

async function writeCsv(...pages) {
  let csvText = '';
  const files = {
    async appendFile(_filePath, content) {
      csvText += content;
    },
  };
  const writer = await createCsvWriter(files, '/cache/1/sales.csv');
  for (const rows of pages) {
    await writer.appendRows(rows);
  }
  return csvText;
}

test('writes one byte order mark, then each page of rows', async () => {
  const csvText = await writeCsv([['নাম', 'qty']], [], [['কেবল', 3]]);

  expect(csvText).toBe('\uFEFFনাম,qty\r\nকেবল,3\r\n');
});

test.each([
  ['=1+1', `"'=1+1"`],
  ['+1+1', `"'+1+1"`],
  ['-1+1', `"'-1+1"`],
  ['@SUM(A1)', `"'@SUM(A1)"`],
  [' =1+1', `"' =1+1"`],
  ['=1+1\nsecond line', `"'=1+1\nsecond line"`],
])('writes the formula %j as text', async (cell, expectedField) => {
  expect(await writeCsv([[cell]])).toBe(`\uFEFF${expectedField}\r\n`);
});

test.each([
  ['-1250.50', '-1250.50'],
  [-5, '-5'],
  ['01712345678', '01712345678'],
  ['490154203237518', '490154203237518'],
  ['Cable, 1 m "fast"', '"Cable, 1 m ""fast"""'],
  [null, ''],
])('keeps the value of %j', async (cell, expectedField) => {
  expect(await writeCsv([[cell]])).toBe(`\uFEFF${expectedField}\r\n`);
});

test.each([
  ['01712345678', '"=""01712345678"""'],
  ['7E123456', '"=""7E123456"""'],
  ['4/64', '"=""4/64"""'],
  ['BK7A2C9D1E', 'BK7A2C9D1E'],
  ['1"&A1&"', '"1""&A1&"""'],
  ['="1"', `"'=""1"""`],
])('preserves the text %j as %j', async (text, expectedField) => {
  expect(await writeCsv([[preserveText(text)]])).toBe(`\uFEFF${expectedField}\r\n`);
});
