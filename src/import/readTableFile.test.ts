import {STATEMENT_LAYOUT} from '@torit/domain';
import {strToU8, zipSync} from 'fflate';
import {createPickedFile} from '../../dev/fakes/pickedFile';
import {buildWorkbook} from '../export/workbook';
import {readTableFile} from './readTableFile';

const HEADER = ['তারিখ', 'TrxID', 'Amount'];
const CELLS = ['05/12/2026', 'BK7A2C9D1E', '1250.5'];
const CSV_TEXT = `${HEADER}\n${CELLS}\n`;
const ROWS = [
  {rowNumber: 1, cells: HEADER},
  {rowNumber: 2, cells: CELLS},
];

function readContent(content, fileOverrides = {}) {
  const file = {...createPickedFile('statement', new Blob([content])), ...fileOverrides};
  return readTableFile(file, STATEMENT_LAYOUT);
}

function buildWorkbookWithCell(rowIndex, columnIndex, value) {
  const rows = [HEADER, CELLS];
  rows[rowIndex] = [];
  rows[rowIndex][columnIndex] = value;
  return buildWorkbook({Sheet1: rows});
}

/** Returns a small ZIP file whose directory states `unzippedBytes` for its entry. */
function buildZipWithStatedSize(unzippedBytes) {
  const bytes = Buffer.from(zipSync({'xl/workbook.xml': strToU8('<workbook/>')}, {level: 0}));
  const sizeOffset = bytes.indexOf('PK\x01\x02') + 24;
  bytes.writeUInt32LE(unzippedBytes, sizeOffset);
  return bytes;
}

test.each([
  ['UTF-8', CSV_TEXT],
  ['UTF-8 with a BOM', `\uFEFF${CSV_TEXT}`],
  ["Excel's Unicode text", Buffer.from(`\uFEFF${CSV_TEXT.replace(/,/g, '\t')}`, 'utf16le')],
  ['big-endian UTF-16', Buffer.from(`\uFEFF${CSV_TEXT}`, 'utf16le').swap16()],
  ['.xlsx', buildWorkbook({Sheet1: [HEADER, CELLS]})],
  ['.xlsx with a distant empty cell', buildWorkbookWithCell(300_000, 16_000, null)],
])('reads %s', async (_description, content) => {
  expect(await readContent(content)).toMatchObject({sheets: [{rows: ROWS, header: ROWS[0]}]});
});

test.each([
  ['a PDF', 'pdf', '%PDF-1.7'],
  ['an .xls file', 'legacy_excel', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ['an HTML table', 'legacy_excel', '<html><table><tr><td>Date'],
  ['a photo', 'unsupported_format', Buffer.from('ffd8ffe000104a464946', 'hex')],
  ['another ZIP file', 'unsupported_format', zipSync({'content.xml': strToU8('<office/>')})],
  ['a truncated .xlsx file', 'unsupported_format', buildWorkbook({Sheet1: [HEADER]}).slice(0, 300)],
  ['an empty file', 'empty_file', '\n'],
  ['an empty workbook', 'empty_file', buildWorkbook({Sheet1: []})],
  ['rows without a header', 'no_header', CELLS.join()],
  ['an unclosed quote', 'malformed_quotes', CSV_TEXT.replace('BK', '"BK')],
  ['too many CSV rows', 'too_many_rows', CSV_TEXT + '1\n'.repeat(201_000)],
  ['too many worksheet rows', 'too_many_rows', buildWorkbookWithCell(201_000, 0, 1)],
  ['too many worksheet cells', 'workbook_too_large', buildWorkbookWithCell(1_000, 16_000, 1)],
  ['over 40 MB when unzipped', 'workbook_too_large', buildZipWithStatedSize(40 * 2 ** 20 + 1)],
])('refuses %s as %s', async (_description, code, content) => {
  expect(await readContent(content)).toMatchObject({error: {code}});
});

test('refuses a file of over 10 MB without reading it', async () => {
  const readBytes = jest.fn();

  const file = await readContent('', {sizeBytes: 10 * 2 ** 20 + 1, readBytes});

  expect(file).toMatchObject({error: {code: 'file_too_large'}});
  expect(readBytes).not.toHaveBeenCalled();
});

test('refuses a file of over 10 MB whose size the picker does not report', async () => {
  expect(await readContent(new Uint8Array(10 * 2 ** 20 + 1), {sizeBytes: null})).toMatchObject({
    error: {code: 'file_too_large'},
  });
});

test('returns each sheet that has a header', async () => {
  const workbook = buildWorkbook({
    Cover: [['Nodi Gadgets']],
    November: [HEADER],
    December: [['Statement'], [], [null, ...HEADER]],
  });

  expect((await readContent(workbook)).sheets).toMatchObject([
    {sheetName: 'November', header: {rowNumber: 1}},
    {sheetName: 'December', header: {rowNumber: 3}},
  ]);
});

test.each([
  [490154203237518, '490154203237518'],
  [4901542032375180, '4.90154203237518e+15'],
  [0.1 + 0.2, '0.3'],
  [new Date('2026-12-05T21:00Z'), '2026-12-05T21:00:00.000'],
  [' R&D <1> ', 'R&D <1>'],
])('reads the worksheet cell %p as %p', async (value, expectedText) => {
  const {sheets} = await readContent(buildWorkbook({Sheet1: [HEADER, [value]]}));

  expect(sheets[0].rows[1].cells[0]).toBe(expectedText);
});
