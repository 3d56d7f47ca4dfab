import {
  getCell,
  hasExtraCells,
  isBlankCell,
  isSummaryLabel,
  listLayoutFields,
  recognizeColumns,
  startsWithSummaryLabel,
  type MappedTable,
  type TableRow,
} from '@torit/domain';
import {LOYVERSE_LAYOUT, PRODUCT_LAYOUT, type ProductField} from './productLayout';

const PRODUCT_FIELDS = listLayoutFields(PRODUCT_LAYOUT);
const UNIT_FIELDS: ProductField[] = ['serial', 'secondarySerial', 'quantity'];
/** What can follow `Total` in a totals row, but not in the name of a product of the brand Total. */
const SUMMARY_SUFFIX_PATTERN =
  /( (amount|price|value|stock|qty|quantity|items?|products?|tk|টাকা|দাম|মূল্য))* ?([:=]-?|\(.*\))?$/i;

/** A row below the header, with the text of each field. */
export interface ProductRecord extends TableRow {
  texts: Record<ProductField, string>;
  hasExtraCells: boolean;
  /** Loyverse sells the item without counting it. */
  isUntracked: boolean;
}

function readTexts(table: MappedTable<ProductField>, row: TableRow): ProductRecord['texts'] {
  const texts = {} as ProductRecord['texts'];
  for (const field of PRODUCT_FIELDS) {
    const cell = getCell(table, row, field);
    texts[field] = isBlankCell(cell) ? '' : cell;
  }
  return texts;
}

function isTotalsRow({cells}: TableRow, {name, nameBn, model}: ProductRecord['texts']): boolean {
  const label = name || nameBn || model;
  return /\p{L}/u.test(label)
    ? startsWithSummaryLabel(label) && isSummaryLabel(label.replace(SUMMARY_SUFFIX_PATTERN, ''))
    : cells.some(startsWithSummaryLabel);
}

/** Omits totals and repeated headers, and completes the rows that depend on an earlier one. */
export function listProductRecords(table: MappedTable<ProductField>): ProductRecord[] {
  const {rows, header, mapping} = table;
  const loyverseTable = {...table, mapping: recognizeColumns(header, LOYVERSE_LAYOUT)};
  const itemsByHandle = new Map<string, ProductRecord>();
  const records: ProductRecord[] = [];

  for (const row of rows.filter(({rowNumber}) => rowNumber > header.rowNumber)) {
    let texts = readTexts(table, row);
    const filledFields = PRODUCT_FIELDS.filter(field => texts[field] !== '');
    if (filledFields.length === 0 || texts.price === mapping.price || isTotalsRow(row, texts)) {
      continue;
    }

    // Loyverse writes an item's name, category and tracking only in the row of its first variant.
    const handle = getCell(loyverseTable, row, 'handle');
    const item = itemsByHandle.get(handle);
    texts.name ||= item?.texts.name ?? '';
    texts.category ||= item?.texts.category ?? '';
    texts.variant = [
      texts.variant,
      getCell(loyverseTable, row, 'option2'),
      getCell(loyverseTable, row, 'option3'),
    ]
      .filter(option => option !== '')
      .join(' / ');

    // Cells that are merged down a product's serials have a value only in their first row.
    const previousRecord = records.at(-1);
    if (
      previousRecord &&
      texts.serial !== '' &&
      filledFields.every(field => UNIT_FIELDS.includes(field))
    ) {
      const {serial, secondarySerial, quantity} = texts;
      texts = {...previousRecord.texts, serial, secondarySerial, quantity};
    }

    const record = {
      rowNumber: row.rowNumber,
      cells: row.cells,
      texts,
      hasExtraCells: hasExtraCells(table, row, 'price'),
      isUntracked:
        item?.isUntracked ?? /^(n|no|false)$/i.test(getCell(loyverseTable, row, 'trackStock')),
    };
    records.push(record);
    if (handle !== '' && !item) {
      itemsByHandle.set(handle, record);
    }
  }
  return records;
}
