import {buildBulkProduct} from '../../dev/fixtures';
import {getTranslator} from '../i18n';
import {createBulkCartLine} from './cartLines';
import {formatItemCount} from './quantityText';

const PINS = buildBulkProduct({sellUnit: 'pack', packSize: 10});
const THREE_PACKS = createBulkCartLine(PINS, 'pack', 3);
const TWO_PIECES = createBulkCartLine(PINS, 'piece', 2);

test.each([
  ['3 packs + 2 pcs', 'en', [TWO_PIECES, THREE_PACKS]],
  ['৩ প্যাক + ২ পিস', 'bn', [TWO_PIECES, THREE_PACKS]],
  ['3 packs', 'en', [THREE_PACKS]],
  ['2 items', 'en', [TWO_PIECES]],
] as const)('counts a cart as %s', (expectedText, language, lines) => {
  expect(formatItemCount(getTranslator(language), [...lines])).toBe(expectedText);
});
