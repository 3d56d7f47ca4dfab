import {getCell, parseColumnNames, recognizeColumns, type TableLayout} from '@torit/domain';
import type {TableSheet} from '../readTableFile';

const ROW_NUMBER_PATTERN = /^\p{N}{1,4}[.।]?$/u;

const COLUMN_NAMES = {
  name: parseColumnNames(
    'product name, item name, name, english name, name english, name en, product, products, item',
    'items, name of product, name of item, title, particulars, item description, description',
    'পণ্যের নাম, নাম, ইংরেজি নাম, পণ্য, আইটেম, মালের নাম, পণ্যের বিবরণ, বিবরণ',
  ),
  price: parseColumnNames(
    'selling price, sale price, sales price, sell price, retail price, price, default price',
    'unit price, mrp, selling rate, sale rate, sales rate, rate',
    'বিক্রয় মূল্য, বিক্রির দাম, বিক্রয় দর, খুচরা মূল্য, দাম, মূল্য, একক মূল্য, দর',
  ),
  quantity: parseColumnNames(
    'quantity, qty, in stock, stock, stock quantity, stock qty, current stock, opening stock, pcs',
    'পরিমাণ, পরিমান, সংখ্যা, স্টক, মজুদ, মজুত, পিস',
  ),
  serial: parseColumnNames(
    'imei, imei 1, imei no, imei number, imeis, imei or serial, imei serial, serial imei',
    'serial or imei, serial number, serial numbers, serial no, serials, serial, sn',
    'আইএমইআই, আইএমইআই ১, imei বা সিরিয়াল, সিরিয়াল নম্বর, সিরিয়াল নং, সিরিয়াল',
  ),
  secondarySerial: parseColumnNames(
    'imei 2, second imei, 2nd imei, secondary imei, second serial, secondary serial',
    'আইএমইআই ২, দ্বিতীয় imei, দ্বিতীয় আইএমইআই',
  ),
  nameBn: parseColumnNames(
    'bengali name, bangla name, name bengali, name bangla, name bn, bn name, বাংলা নাম, বাংলায় নাম',
  ),
  brand: parseColumnNames('brand, brand name, manufacturer, company, ব্র্যান্ড, ব্রান্ড, কোম্পানি'),
  model: parseColumnNames('model, model name, model no, model number, মডেল'),
  variant: parseColumnNames(
    'variant, option 1 value, variation, ram rom, colour, color, ভ্যারিয়েন্ট, ভেরিয়েন্ট, রং',
  ),
  category: parseColumnNames(
    'category, product category, category name, group, product type, type',
    'ধরন, ধরণ, ক্যাটাগরি, ক্যাটেগরি, বিভাগ',
  ),
  barcode: parseColumnNames('barcode, barcode no, barcode number, ean, upc, gtin, বারকোড'),
  cost: parseColumnNames(
    'cost, cost price, unit cost, purchase price, purchase cost, purchase rate, buying price',
    'buy price, ক্রয় মূল্য, কেনা দাম, কেনার দাম, ক্রয় দর, খরচ',
  ),
  vatRate: parseColumnNames(
    'vat rate, vat, vat percent, tax rate, ভ্যাটের হার, ভ্যাট হার, ভ্যাট, মূসক',
  ),
  warranty: parseColumnNames(
    'warranty months, warranty month, warranty, warranty period, warranty years',
    'ওয়ারেন্টি মাস, ওয়ারেন্টির মেয়াদ, ওয়ারেন্টি',
  ),
};

export type ProductField = keyof typeof COLUMN_NAMES;

export const PRODUCT_LAYOUT: TableLayout<ProductField> = {
  columnNames: COLUMN_NAMES,
  requiredFields: ['price'],
  // Without a name column, the Bengali name or the brand and model name the product.
  expectedFields: ['name'],
};

/** The further columns of Loyverse's item export, which the user does not choose. */
export const LOYVERSE_LAYOUT: TableLayout<'handle' | 'option2' | 'option3' | 'trackStock'> = {
  columnNames: {
    handle: parseColumnNames('handle'),
    option2: parseColumnNames('option 2 value'),
    option3: parseColumnNames('option 3 value'),
    trackStock: parseColumnNames('track stock'),
  },
  requiredFields: [],
  expectedFields: [],
};

/** Many sheets number their rows under the heading `Serial` or `S/N`. */
export function ignoreRowNumberColumn(sheet: TableSheet<ProductField>): TableSheet<ProductField> {
  const {rows, header, mapping} = sheet;
  const firstRow = rows.find(
    row => row.rowNumber > header.rowNumber && /\p{N}/u.test(getCell(sheet, row, 'serial')),
  );
  if (!firstRow || !ROW_NUMBER_PATTERN.test(getCell(sheet, firstRow, 'serial'))) {
    return sheet;
  }
  const cells = header.cells.filter(cell => cell !== mapping.serial);
  return {...sheet, mapping: recognizeColumns({...header, cells}, PRODUCT_LAYOUT)};
}
