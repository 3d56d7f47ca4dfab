import {parseCsvRows} from '../tabular/csvRows';
import {findHeaderRow, recognizeColumns} from '../tabular/tableHeader';
import {parseStatement} from './parseStatement';
import {STATEMENT_LAYOUT} from './statementLayout';

const CURRENT_DATE = '2027-01-07';
const HEADER = 'Date,Transaction ID,Amount';
const FIRST_LINE = '05/12/2026,0012345678,1250.50';
const SECOND_LINE = '21/12/2026,BK7A2C9D1E,43500';
const CLEAN_CSV = `${HEADER}\n${FIRST_LINE}\n${SECOND_LINE}\n`;
const CLEAN_ROWS = [
  {trxId: '0012345678', amountMinor: 1_250_50, date: '2026-12-05'},
  {trxId: 'BK7A2C9D1E', amountMinor: 43_500_00, date: '2026-12-21'},
];

function readTable(csvText) {
  const rows = parseCsvRows(csvText, STATEMENT_LAYOUT);
  const header = findHeaderRow(rows, STATEMENT_LAYOUT);
  return {rows, header, mapping: recognizeColumns(header, STATEMENT_LAYOUT)};
}

/** Reads an ambiguous date, such as `05/12/2026`, day first. */
function parseStatementCsv(csvText, {mapping, acceptedStatuses} = {}) {
  const table = readTable(csvText);
  const statement = parseStatement(
    {...table, mapping: mapping ?? table.mapping},
    {currentDate: CURRENT_DATE, acceptedStatuses},
  );
  const {rows, errors, unknownStatuses} = statement.alternatives?.[0] ?? statement;
  return {rows, errors, unknownStatuses};
}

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
    expect(parseStatementCsv(csvText)).toEqual({rows: CLEAN_ROWS, errors: [], unknownStatuses: []});
  });

  test('numbers rows as a spreadsheet does', () => {
    const {errors} = parseStatementCsv(`"Nodi\nGadgets"\n\n${HEADER}\n05/12/2026,A1,free`);

    expect(errors).toEqual([{code: 'invalid_amount', rowNumber: 4, value: 'free'}]);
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
    expect(parseStatementCsv(csvText)).toMatchObject({rows: [], errors: [{code, rowNumber: 2}]});
  });

  test.each([
    ['only a header', 'no_rows', HEADER],
    ['two amount columns', 'duplicate_column', `${HEADER},amount\n${FIRST_LINE},5`],
  ])('refuses %s as %s', (_description, code, csvText) => {
    expect(parseStatementCsv(csvText)).toMatchObject({rows: [], errors: [{code}]});
  });
});

describe('columns', () => {
  const UNRECOGNIZED_CSV = `Shop,Nodi\n${CLEAN_CSV.replace(HEADER, 'Date,Slip,Value')}`;
  const MAPPING = {trxId: 'Slip', amount: 'Value', date: 'Date'};

  test.each([
    'Net Amount,Charge,Balance,Amount',
    'Amount,Fee,Credit,Gross Amount',
    'Amount (Net),Fee,Balance,Amount (Gross)',
    'Net,Fee,Balance,Transacted Amount',
  ])('takes the gross amount from %s', columnNames => {
    const {rows} = parseStatementCsv(`Date,TrxID,${columnNames}\n05/12/2026,A1,985,15,9000,1000`);

    expect(rows[0].amountMinor).toBe(1_000_00);
  });

  test.each(['Net Amount', 'Amount (net)', 'Amount (USD)'])(
    'does not take %s as the amount',
    name => {
      expect(readTable(CLEAN_CSV.replace('Amount', name)).mapping.amount).toBeUndefined();
    },
  );

  test("prefers a heading with an abbreviation to the customer's reference", () => {
    const {mapping} = readTable('Date,Reference,Transaction ID (TrxID),Amount');

    expect(mapping.trxId).toBe('Transaction ID (TrxID)');
  });

  test('finds an unrecognized header', () => {
    const {header, mapping} = readTable(UNRECOGNIZED_CSV);

    expect(header.cells).toEqual(['Date', 'Slip', 'Value']);
    expect(mapping).toEqual({date: 'Date', status: null, direction: null, debit: null});
  });

  test('reads the mapped columns', () => {
    expect(parseStatementCsv(UNRECOGNIZED_CSV, {mapping: MAPPING}).rows).toEqual(CLEAN_ROWS);
  });

  test('returns empty IDs for a mapping without an ID column', () => {
    const {rows} = parseStatementCsv(UNRECOGNIZED_CSV, {mapping: {...MAPPING, trxId: null}});

    expect(rows.map(row => row.trxId)).toEqual(['', '']);
  });
});

describe('status', () => {
  const buildCsv = (status, columnName = 'Status') =>
    `${HEADER},${columnName}\n${FIRST_LINE},${status}`;

  test.each(['Completed', 'SUCCESS', 'Transaction Successful', 'Approved', 'সফল'])(
    'counts %s',
    status => {
      expect(parseStatementCsv(buildCsv(status)).rows).toEqual([CLEAN_ROWS[0]]);
    },
  );

  test.each([
    ['Pending', 'Status'],
    ['Initiated', 'Status'],
    ['Refunded', 'Status'],
    ['Aborted', 'Status'],
    ['Transaction Failed', 'Status'],
    ['Failed', 'Trx Status'],
    ['Failed', 'Payment Status'],
  ])('omits %s under %s', (status, columnName) => {
    expect(parseStatementCsv(buildCsv(status, columnName))).toEqual({
      rows: [],
      errors: [{code: 'failed_transaction', rowNumber: 2, value: status}],
      unknownStatuses: [],
    });
  });

  test.each(['Posted', 'Not completed', ''])('leaves %j for the owner to decide', status => {
    expect(parseStatementCsv(buildCsv(status))).toMatchObject({
      rows: [],
      errors: [{code: 'unknown_status'}],
      unknownStatuses: [status],
    });
  });

  test('counts an unknown value that the owner accepts', () => {
    const {rows} = parseStatementCsv(buildCsv('Posted'), {acceptedStatuses: ['Posted']});

    expect(rows).toEqual([CLEAN_ROWS[0]]);
  });
});

describe('money out', () => {
  test("reads a debit of Nagad's statement", () => {
    const {rows} = parseStatementCsv(
      `SI.,TXN_DATE_TIME,TXN ID,TXN TYPE,REFERENCE,TXN_TYPE_DR_CR,TXN_AMT,STATUS
      1,2026-12-05 22:14:22,73NGD5K2,PAYMENT,Phone,DEBIT,"5,000",SUCCESS`,
    );

    expect(rows).toEqual([{trxId: '73NGD5K2', amountMinor: -5_000_00, date: '2026-12-05'}]);
  });

  test.each([
    ['Type,Amount', 'Refund,5000', -5_000_00],
    ['Type,Amount', 'Refund,-5000', -5_000_00],
    ['Type,Amount', 'Debit card,5000', 5_000_00],
    ['Type,Dr/Cr,Amount', 'Refund,CR,5000', 5_000_00],
    ['Debit,Credit', '5000,', -5_000_00],
    ['Debit,Credit', '5000,0.00', -5_000_00],
    ['Debit,Credit', '-,5000', 5_000_00],
    ['Debit,Credit', '75,5000', 5_000_00],
    ['Amount,Debit,Credit', '5000,5000,', -5_000_00],
  ])('reads %s of %s as %d', (columnNames, cells, amountMinor) => {
    const {rows} = parseStatementCsv(`Date,TrxID,${columnNames}\n05/12/2026,A1,${cells}`);

    expect(rows).toMatchObject([{amountMinor}]);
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
    '2026-12-05T22:14:22:345 GMT+0600',
    '2026-12-04T22:14:22:345 GMT+0000',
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
      errors: [{code, rowNumber: 3, value}],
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
  const parseDates = dates =>
    parseStatement(readTable([HEADER, ...dates.map(date => `${date},A1,50`)].join('\n')), {
      currentDate: CURRENT_DATE,
    });

  test('is month first if several dates are valid only that way', () => {
    const {rows} = parseDates(['12/05/2026', '12/14/2026', '12/21/2026']);

    expect(rows.map(row => row.date)).toEqual(['2026-12-05', '2026-12-14', '2026-12-21']);
  });

  test('reports a month-first date in a day-first file', () => {
    expect(parseDates(['14/12/2026', '12/21/2026']).errors).toEqual([
      {code: 'invalid_date', rowNumber: 3, value: '12/21/2026'},
    ]);
  });

  test('is day first for several days of one month', () => {
    const {rows} = parseDates(['03/12/2026', '04/12/2026', '05/12/2026']);

    expect(rows.map(row => row.date)).toEqual(['2026-12-03', '2026-12-04', '2026-12-05']);
  });

  test.each(['05/01/2027', '01/05/2027'])('is the one that puts %s in the past', date => {
    expect(parseDates([date]).rows).toMatchObject([{date: '2027-01-05'}]);
  });

  test('is not year first if that is several years ago', () => {
    expect(parseDates(['20/12/26']).rows).toMatchObject([{date: '2026-12-20'}]);
  });

  test.each([
    [['12/05/2026'], 'monthFirst'],
    [['12/05/2026', '12/06/2026'], 'monthFirst'],
    [['12/05/2026', '11/10/2026', '11/11/2026'], 'monthFirst'],
    [['12/05/2026', '12/06/2026', '12/07/2026'], 'monthFirst'],
    [['12/05/2026', '12/14/2026'], 'monthFirst'],
    [['26-12-05'], 'yearFirst'],
    [['26-Dec-05'], 'yearFirst'],
    [['26-12-05', '26-12-06'], 'yearFirst'],
  ])('of %j can be day first or %s', (dates, dateOrder) => {
    const {alternatives} = parseDates(dates);

    expect(alternatives.map(option => option.dateOrder)).toEqual(['dayFirst', dateOrder]);
    expect(alternatives[1].rows[0].date).toBe('2026-12-05');
  });

  test('rejects an ambiguous file with its first date that depends on the order', () => {
    expect(parseDates(['12/12/2026', '12/05/2026'])).toMatchObject({
      rows: [],
      errors: [{code: 'ambiguous_date_order', rowNumber: 3, value: '12/05/2026'}],
    });
  });
});
