import {parseStatementCsv} from './parseStatementCsv';
import {readStatementColumns} from './statementHeader';

const HEADER = 'Date,Transaction ID,Amount';
const FIRST_LINE = '05/12/2026,0012345678,1250.50';
const SECOND_LINE = '21/12/2026,BK7A2C9D1E,43500';
const CLEAN_CSV = `${HEADER}\n${FIRST_LINE}\n${SECOND_LINE}\n`;
const CLEAN_ROWS = [
  {trxId: '0012345678', amountMinor: 1_250_50, date: '2026-12-05'},
  {trxId: 'BK7A2C9D1E', amountMinor: 43_500_00, date: '2026-12-21'},
];

function parseCells(...cellOverrides) {
  const lines = cellOverrides.map(({date = '05/12/2026', trxId = 'BK7A2C9D1E', amount = '50'}) =>
    [date, trxId, amount].join(';'),
  );
  return parseStatementCsv(['Date;TrxID;Amount', ...lines].join('\n'));
}

describe('layout', () => {
  test.each([
    ['nothing unusual', CLEAN_CSV],
    ['a BOM and CRLF', `\uFEFF${CLEAN_CSV.replace(/\n/g, '\r\n')}`],
    ['mixed line breaks', `${HEADER}\r\n${FIRST_LINE}\r${SECOND_LINE}\n`],
    ['semicolons and a decimal comma', CLEAN_CSV.replace(/,/g, ';').replace('.', ',')],
    ['tabs', CLEAN_CSV.replace(/,/g, '\t')],
    ['a sep= line', `sep=^\n${CLEAN_CSV.replace(/,/g, '^')}`],
    ['lower case', CLEAN_CSV.toLowerCase()],
    ['titles', `Merchant statement\nDate,01/01/2027\n\n${CLEAN_CSV}`],
    ['empty rows', `${HEADER}\n\n${FIRST_LINE}\n,,\n${SECOND_LINE}`],
    [
      'a repeated title and header',
      `Dec 2026\n${HEADER}\n${FIRST_LINE}\nDec 2026\n${HEADER}\n${SECOND_LINE}`,
    ],
    ['a totals row', `${CLEAN_CSV}Grand Total,2,44750.50`],
    ['a Bengali totals row', `${CLEAN_CSV},সর্বমোট,৪৪৭৫০.৫০`],
    ['an unlabelled totals row', `${CLEAN_CSV},,44750.50`],
    ['a footer', `${CLEAN_CSV}Generated on 1 Jan 2027\nThis needs no signature`],
    ['an ID as a formula', CLEAN_CSV.replace('0012345678', '="0012345678"')],
    ['an ID as a quoted formula', CLEAN_CSV.replace('0012345678', '"=""0012345678"""')],
    ['an apostrophe before an ID', CLEAN_CSV.replace('0012345678', "'0012345678")],
    ['a space before a quoted cell', CLEAN_CSV.replace('1250.50', ' "1,250.50"')],
    ['trailing delimiters', `${HEADER}\n${FIRST_LINE},\n${SECOND_LINE},,`],
    ['Bengali headers', CLEAN_CSV.replace(HEADER, 'তারিখ,লেনদেন আইডি,পরিমাণ (টাকা)')],
    ['punctuated headers', CLEAN_CSV.replace(HEADER, 'Date & Time,TXN_ID,Amount (Tk.)')],
  ])('reads a file with %s', (_description, csvText) => {
    expect(parseStatementCsv(csvText)).toEqual({rows: CLEAN_ROWS, errors: []});
  });

  test('counts titles, empty rows and quoted line breaks in a line number', () => {
    const {errors} = parseStatementCsv(`"Nodi\nGadgets"\n\n${HEADER}\n05/12/2026,A1,free`);

    expect(errors).toEqual([{code: 'invalid_amount', lineNumber: 5, value: 'free'}]);
  });

  test('keeps the row of a customer whose name starts with Total', () => {
    const {rows} = parseStatementCsv(`Customer,${HEADER}\nTotal Electronics,05/12/2026,,50`);

    expect(rows).toEqual([{trxId: '', amountMinor: 50_00, date: '2026-12-05'}]);
  });

  test.each([
    ['extra_cells', `${HEADER}\n05/12/2026,A1,1,250.00`],
    ['extra_cells', `${HEADER},Note\n05/12/2026,A1,1,250.00,`],
    ['failed_transaction', `${HEADER},Status\n${FIRST_LINE},Failed`],
    ['missing_date', `${HEADER}\n,,50`],
  ])('reports %s for %j', (code, csvText) => {
    expect(parseStatementCsv(csvText)).toMatchObject({rows: [], errors: [{code, lineNumber: 2}]});
  });

  test.each([
    ['an XLSX file', 'not_csv', 'PK\u0003\u0004\u0014\0\0\0\0'],
    ['a PDF file', 'not_csv', '%PDF-1.7'],
    ['UTF-16', 'not_utf8', Buffer.from(`\uFEFF${CLEAN_CSV}`, 'utf16le').toString()],
    ['more than 10 MB', 'file_too_large', CLEAN_CSV.padEnd(10 * 1024 * 1024 + 1)],
    ['too many rows', 'too_many_rows', CLEAN_CSV + '1\n'.repeat(201_000)],
    ['an empty file', 'no_rows', '\n'],
    ['only a header', 'no_rows', HEADER],
    ['an unclosed quote', 'malformed_quotes', CLEAN_CSV.replace('0012', '"0012')],
    ['two amount columns', 'duplicate_column', `${HEADER},amount\n${FIRST_LINE},5`],
    ['only a net amount', 'columns_not_recognized', CLEAN_CSV.replace('Amount', 'Net Amount')],
  ])('refuses %s as %s', (_description, code, csvText) => {
    expect(parseStatementCsv(csvText)).toMatchObject({rows: [], errors: [{code}]});
  });
});

describe('columns', () => {
  const UNRECOGNIZED_CSV = `Shop,Nodi\n${CLEAN_CSV.replace(HEADER, 'Date,Slip,Value')}`;
  const MAPPING = {trxId: 'Slip', amount: 'Value', date: 'Date'};

  test.each(['Net Amount,Charge,Balance,Amount', 'Amount,Fee,Credit,Gross Amount'])(
    'takes the gross amount from %s',
    columnNames => {
      const {rows} = parseStatementCsv(`Date,TrxID,${columnNames}\n05/12/2026,A1,985,15,9000,1000`);

      expect(rows[0].amountMinor).toBe(1_000_00);
    },
  );

  test('lists the columns of an unrecognized header', () => {
    expect(readStatementColumns(UNRECOGNIZED_CSV)).toEqual({
      columnNames: ['Date', 'Slip', 'Value'],
      mapping: {date: 'Date'},
    });
  });

  test('reads the mapped columns', () => {
    expect(parseStatementCsv(UNRECOGNIZED_CSV, MAPPING).rows).toEqual(CLEAN_ROWS);
  });

  test('recognizes the columns of a file that lacks the mapped ones', () => {
    expect(parseStatementCsv(CLEAN_CSV, MAPPING).rows).toEqual(CLEAN_ROWS);
  });

  test('returns empty IDs for a mapping without an ID column', () => {
    const {rows} = parseStatementCsv(UNRECOGNIZED_CSV, {...MAPPING, trxId: null});

    expect(rows.map(row => row.trxId)).toEqual(['', '']);
  });
});

describe('cells', () => {
  test.each([
    ['Tk 1,250.00', 1_250_00],
    ['১২৫০', 1_250_00],
    ['1,250/-', 1_250_00],
    ['৳1,24,700.5', 1_24_700_50],
    ['1.250,50', 1_250_50],
    ['1\u00A0250,5', 1_250_50],
    ['1250.5000', 1_250_50],
    ['1.25050E+03', 1_250_50],
    ['-৳650', -650_00],
    ['(BDT 1,250.00)', -1_250_00],
    ['650.00-', -650_00],
    ['650 Dr', -650_00],
    ['+650', 650_00],
  ])('reads the amount %s', (amount, amountMinor) => {
    expect(parseCells({amount}).rows).toMatchObject([{amountMinor}]);
  });

  test.each([
    '5/12/26',
    '05.12.2026',
    '2026-12-05',
    '20261205',
    '05-Dec-26',
    '05DEC2026',
    'Sat, December 5th, 2026',
    '০৫/১২/২০২৬',
    '৫ই ডিসেম্বর ২০২৬',
    '05/12/2026 11:59:59 PM',
    '05/12/2026, 23:59',
    '05/12/2026 23.59',
    '10:30am 05/12/26',
    '2026-12-05T23:30:00+06:00',
    '2026-12-04T18:30:00.000Z',
    '46361',
  ])('reads the date %s', date => {
    expect(parseCells({date}).rows).toMatchObject([{date: '2026-12-05'}]);
  });

  test.each([
    ['7E123456', '7E123456'],
    ['০০১২ ৩৪৫৬', '00123456'],
    ['12,345,678.00', '12345678'],
    ['N/A', ''],
  ])('reads the ID %s', (cell, trxId) => {
    expect(parseCells({trxId: cell}).rows).toMatchObject([{trxId}]);
  });

  test.each([
    ['trxId', '3.56938E+14', 'rounded_trx_id'],
    ['trxId', '3,56938E+14', 'rounded_trx_id'],
    ['trxId', 'BK\uFFFD1', 'invalid_trx_id'],
    ['amount', '1.250', 'ambiguous_amount'],
    ['amount', '1250.505', 'invalid_amount'],
    ['amount', '1.25E+05', 'invalid_amount'],
    ['amount', '$50', 'invalid_amount'],
    ['date', '31/02/2026', 'invalid_date'],
  ])('reports the %s %s as %s and keeps the other row', (field, value, code) => {
    expect(parseCells({}, {[field]: value})).toMatchObject({
      rows: [{amountMinor: 50_00}],
      errors: [{code, lineNumber: 3, value}],
    });
  });

  test('reads 1.250 as thousands in a file with decimal commas', () => {
    expect(parseCells({amount: '1.250'}, {amount: '50,25'}).rows[0].amountMinor).toBe(1_250_00);
  });

  test('reports 1,250 in a file with decimal commas', () => {
    expect(parseCells({amount: '1,250'}, {amount: '50,25'}).errors).toMatchObject([
      {code: 'ambiguous_amount'},
    ]);
  });
});

describe('date order', () => {
  const parseDates = dates => parseCells(...dates.map(date => ({date})));

  test('is month first if several dates are valid only that way', () => {
    const {rows} = parseDates(['12/05/2026', '12/14/2026', '12/21/2026']);

    expect(rows.map(row => row.date)).toEqual(['2026-12-05', '2026-12-14', '2026-12-21']);
  });

  test('reports a month-first date in a day-first file', () => {
    expect(parseDates(['14/12/2026', '12/21/2026']).errors).toEqual([
      {code: 'invalid_date', lineNumber: 3, value: '12/21/2026'},
    ]);
  });

  test.each([
    [['12/14/2026', '12/05/2026']],
    [['12/03/2026', '12/04/2026', '12/05/2026']],
    [['26-12-05', '26-12-06']],
  ])('is ambiguous for %j', dates => {
    expect(parseDates(dates)).toEqual({
      rows: [],
      errors: [{code: 'ambiguous_date_order', lineNumber: 2, value: dates[0]}],
    });
  });
});
