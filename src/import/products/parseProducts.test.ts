import {createPickedFile} from '../../../dev/fakes/pickedFile';
import {buildWorkbook} from '../../export/workbook';
import {readTableFile} from '../readTableFile';
import {parseProducts} from './parseProducts';
import {ignoreRowNumberColumn, PRODUCT_LAYOUT} from './productLayout';

const CLEAN_CSV = 'Name,Price,Qty\nCable,150,10\nCharger,1250,4\n';
const CLEAN_PRODUCTS = [
  {nameEn: 'Cable', priceMinor: 150_00, quantity: 10, hasSerials: false},
  {nameEn: 'Charger', priceMinor: 1_250_00, quantity: 4, hasSerials: false},
];
const FIRST_IMEI = '490154203237518';
const SECOND_IMEI = '356938035643809';

async function parseFile(content) {
  const file = createPickedFile('products', new Blob([content]));
  const {sheets} = await readTableFile(file, PRODUCT_LAYOUT);
  return parseProducts(ignoreRowNumberColumn(sheets[0]));
}

/** Parses a worksheet with one row for each of `cellsByColumnName`, which share their columns. */
function parseRows(...cellsByColumnName) {
  const records = cellsByColumnName.map(cells => ({Name: 'Galaxy A55', Price: 43_500, ...cells}));
  return parseFile(
    buildWorkbook({Sheet1: [Object.keys(records[0]), ...records.map(Object.values)]}),
  );
}

describe('layout', () => {
  test.each([
    ['nothing unusual', CLEAN_CSV],
    ['a title', `Nodi Gadgets, Mirpur\nStock list\n\n${CLEAN_CSV}`],
    ['empty rows and columns', ',Name,,Price,Qty\n,,,,\n,Cable,,150,10\n\n,Charger,,1250,4'],
    ['a totals row', `${CLEAN_CSV}Grand Total:,1400,14`],
    ['a Bengali totals row', `${CLEAN_CSV},মোট,১৪`],
    ['a repeated header', CLEAN_CSV.replace('Charger', 'Name,Price,Qty\nCharger')],
    ['Bengali headings', CLEAN_CSV.replace('Name,Price,Qty', 'পণ্যের নাম,বিক্রয়মূল্য (টাকা),পরিমাণ')],
    ['row numbers under Serial', 'Serial,Name,Price,Qty\n1,Cable,150,10\n2,Charger,1250,4'],
  ])('reads a file with %s', async (_description, csvText) => {
    expect(await parseFile(csvText)).toMatchObject({products: CLEAN_PRODUCTS, errors: []});
  });

  test('keeps a product of the brand Total', async () => {
    const {products} = await parseRows({Name: 'TOTAL TD55108 550W Drill', Brand: 'Total'});

    expect(products).toHaveLength(1);
  });

  test.each([
    ['no_rows', 'Name,Price'],
    ['duplicate_column', 'Name,Price,price\nCable,150,120'],
    ['too_many_products', `Name,Price\n${'Cable,150\n'.repeat(25_001)}`],
  ])('refuses a file as %s', async (code, csvText) => {
    expect(await parseFile(csvText)).toMatchObject({products: [], errors: [{code}]});
  });

  test('skips a row whose price an unquoted comma has split', async () => {
    expect(await parseFile('Name,Price\nCharger,1,250')).toMatchObject({
      products: [],
      errors: [{code: 'extra_cells'}],
    });
  });
});

describe('cells', () => {
  test.each([
    [{Price: '27,900৳'}, {priceMinor: 27_900_00}],
    [{Price: '1,250/-'}, {priceMinor: 1_250_00}],
    [{Price: '১২৫০.৫০'}, {priceMinor: 1_250_50}],
    [{Cost: 3_250 / 3}, {costMinor: 1_083_33}],
    [{Cost: '-'}, {costMinor: null}],
    [{VAT: '৭.৫%'}, {vatRatePct: 7.5}],
    [{VAT: 0.075}, {vatRatePct: 7.5}],
    [{VAT: 0}, {vatRatePct: 0}],
    [{Warranty: 6}, {warrantyMonths: 6}],
    [{Warranty: '২ বছর'}, {warrantyMonths: 24}],
    [{'Warranty (years)': 1}, {warrantyMonths: 12}],
    [{Qty: '১২টি'}, {quantity: 12}],
    [{Qty: '1,200 pcs'}, {quantity: 1_200}],
    [{Qty: '1 200'}, {quantity: 1_200}],
    [{IMEI: '490.154.203.237.518'}, {units: [{serial: FIRST_IMEI}]}],
    [{IMEI: '490,154,203,237,518'}, {units: [{serial: FIRST_IMEI}]}],
    [{Barcode: 4800016644504}, {barcode: '4800016644504'}],
    [{Barcode: "'012345678905"}, {barcode: '012345678905'}],
    [{Name: 'টাইপ-সি কেবল'}, {nameEn: '', nameBn: 'টাইপ-সি কেবল'}],
    [{'Name (Bangla)': 'গ্যালাক্সি'}, {nameEn: 'Galaxy A55', nameBn: 'গ্যালাক্সি'}],
    [{Name: '', Brand: 'Walton', Model: 'Primo S8'}, {nameEn: 'Walton Primo S8'}],
  ])('reads %j', async (cells, expectedFields) => {
    expect(await parseRows(cells)).toMatchObject({products: [expectedFields], errors: []});
  });

  test.each([
    [{Name: ''}, 'missing_name'],
    [{Name: 'x'.repeat(121)}, 'text_too_long'],
    [{Name: '???? ?????'}, 'unreadable_text'],
    [{Price: ''}, 'missing_price'],
    [{Price: 0}, 'missing_price'],
    [{Price: 'variable'}, 'variable_price'],
    [{Price: 'Call us'}, 'invalid_amount'],
    [{Price: -150}, 'invalid_amount'],
    [{Price: '1.250'}, 'ambiguous_amount'],
  ])('skips %j as %s', async (cells, code) => {
    expect(await parseRows(cells)).toMatchObject({products: [], errors: [{code, rowNumber: 2}]});
  });

  test.each([
    [{Barcode: '4.80002E+12'}, 'rounded_barcode', {barcode: null}],
    [{Barcode: 4.80002e12}, 'rounded_barcode', {barcode: null}],
    [{IMEI: '4.90154E+14'}, 'rounded_serial', {hasSerials: true, units: []}],
    [{IMEI: '4,90154E+14'}, 'rounded_serial', {units: []}],
    [{IMEI: 4901542032375180}, 'rounded_serial', {units: []}],
    [
      {IMEI: FIRST_IMEI, 'IMEI 2': '3.56938E+14'},
      'rounded_serial',
      {units: [{secondarySerial: null}]},
    ],
    [{IMEI: 'A'.repeat(41)}, 'invalid_serial', {units: []}],
    [{IMEI: '490154203237519'}, 'suspect_serial', {units: [{serial: '490154203237519'}]}],
    [{IMEI: 'A1, A2', 'IMEI 2': 'B1'}, 'unpaired_serials', {units: [{secondarySerial: null}, {}]}],
    [{Cost: 'ask'}, 'invalid_cost', {costMinor: null}],
    [{VAT: 150}, 'invalid_vat_rate', {vatRatePct: null}],
    [{Warranty: '7 days'}, 'invalid_warranty', {warrantyMonths: null}],
    [{'Warranty (days)': 7}, 'invalid_warranty', {warrantyMonths: null}],
    [{Qty: -2}, 'invalid_quantity', {quantity: 0}],
    [{Qty: '12,00'}, 'invalid_quantity', {quantity: 0}],
    [{Qty: 2.5}, 'invalid_quantity', {quantity: 0}],
  ])('imports %j with the warning %s', async (cells, code, expectedFields) => {
    expect(await parseRows(cells)).toMatchObject({
      products: [expectedFields],
      errors: [{code, rowNumber: 2}],
    });
  });
});

describe('serials', () => {
  const TWO_UNITS = [
    {serial: FIRST_IMEI, secondarySerial: null},
    {serial: SECOND_IMEI, secondarySerial: null},
  ];

  test.each([',', '; ', '\n', ' '])('splits a cell at %j', async separator => {
    const {products} = await parseRows({IMEI: FIRST_IMEI + separator + SECOND_IMEI});

    expect(products).toMatchObject([{units: TWO_UNITS}]);
  });

  test.each([
    ['the product repeated', {}],
    ["the product's cells merged", {Name: '', Price: ''}],
  ])('reads one serial to a row with %s', async (_description, cells) => {
    expect(
      await parseRows({IMEI: Number(FIRST_IMEI)}, {...cells, IMEI: SECOND_IMEI}),
    ).toMatchObject({
      products: [{units: TWO_UNITS}],
      errors: [],
    });
  });

  test.each([
    {IMEI: FIRST_IMEI, 'Second IMEI': SECOND_IMEI},
    {IMEI: `${FIRST_IMEI} / ${SECOND_IMEI}`},
    {IMEI: `IMEI1: ${FIRST_IMEI}, IMEI2: ${SECOND_IMEI}`},
  ])('reads %j as one unit', async cells => {
    const {products} = await parseRows(cells);

    expect(products[0].units).toMatchObject([{serial: FIRST_IMEI, secondarySerial: SECOND_IMEI}]);
  });

  test('reads two IMEIs around a slash as two units if the quantity is 2', async () => {
    const {products} = await parseRows({IMEI: `${FIRST_IMEI}/${SECOND_IMEI}`, Qty: 2});

    expect(products[0].units).toMatchObject(TWO_UNITS);
  });

  test('keeps an IMEI that is written in groups whole', async () => {
    const {products} = await parseRows({IMEI: '49015 42032 37518'});

    expect(products[0].units).toMatchObject([{serial: FIRST_IMEI}]);
  });
});

describe('a repeated name', () => {
  test('adds the quantities of rows with the same price', async () => {
    expect(await parseRows({Qty: 2}, {Name: 'galaxy  a55', Qty: 3})).toMatchObject({
      products: [{quantity: 5}],
      errors: [{code: 'repeated_product', rowNumber: 3}],
    });
  });

  test('skips a row with another price', async () => {
    expect(await parseRows({Qty: 2}, {Price: 41_000, Qty: 3})).toMatchObject({
      products: [{priceMinor: 43_500_00, quantity: 2}],
      errors: [{code: 'conflicting_price', rowNumber: 3}],
    });
  });

  test('keeps the serial of a row with another price', async () => {
    expect(await parseRows({IMEI: 'A1'}, {Price: 41_000, IMEI: 'A2'})).toMatchObject({
      products: [{priceMinor: 43_500_00, units: [{serial: 'A1'}, {serial: 'A2'}]}],
      errors: [{code: 'first_price_used'}],
    });
  });

  test.each(['Variant', 'Brand', 'Model', 'Barcode'])(
    'is another product with another %s',
    async columnName => {
      const {products} = await parseRows({[columnName]: 'A1'}, {[columnName]: 'B2'});

      expect(products).toHaveLength(2);
    },
  );
});

test("reads the variants, untracked items and bundles of Loyverse's export", async () => {
  const csvText = `Handle,SKU,Name,Category,Description,Option 1 name,Option 1 value,Option 2 name,Option 2 value,Cost,Barcode,SKU of included item,Quantity of included item,Track stock,Available for sale [Net 2000],Price [Net 2000],In stock [Net 2000],Low stock [Net 2000],Price [Uttara],In stock [Uttara]
cover,10001,Cover,Accessories,<p>Soft</p>,Colour,Black,Size,M,90.00,,,,Y,Y,250.00,12.000,2,260.00,1.000
cover,10002,,,,,Blue,,L,95.00,,,,,Y,280.00,3.000,,290.00,0.000
fitting,10003,Fitting,,,Device,Phone,,,0.00,,,,N,Y,100.00,,,100.00,
fitting,10004,,,,,Tablet,,,0.00,,,,,Y,150.00,,,150.00,
gift-set,10005,Gift set,,,,,,,0.00,,10001,1,N,Y,variable,,,variable,
gift-set,,,,,,,,,,,10002,1,,,,,,,`;

  expect(await parseFile(csvText)).toMatchObject({
    products: [
      {nameEn: 'Cover', variant: 'Black / M', priceMinor: 250_00, costMinor: 90_00, quantity: 12},
      {nameEn: 'Cover', variant: 'Blue / L', categoryName: 'Accessories', isUntracked: false},
      {nameEn: 'Fitting', variant: 'Phone', costMinor: null, isUntracked: true},
      {nameEn: 'Fitting', variant: 'Tablet', isUntracked: true},
    ],
    errors: [{code: 'variable_price', rowNumber: 6, value: 'Gift set'}],
  });
});
