import {buildBulkProduct} from '../../dev/fixtures';
import {createBulkCartLine} from './cartLines';
import {createTapLine, getTapUnit} from './tapLine';

const PINS = buildBulkProduct({sellUnit: 'pack', packSize: 10, priceMinor: 40_00});
const TWO_PACKS = createBulkCartLine(PINS, 'pack', 2);
const ONE_PIECE = {...createBulkCartLine(PINS, 'piece', 1), unitPriceMinor: 3_00};

test.each([
  ['one whole pack', 'pack', 10, []],
  ['less than a pack', 'piece', 9, []],
  ['no stock', 'pack', 0, []],
  ['less than a pack beyond the cart', 'piece', 23, [TWO_PACKS]],
  ['pieces as the latest line', 'piece', 50, [TWO_PACKS, ONE_PIECE]],
])('with %s, a tap sells a %s', (_description, expectedUnit, stockCount, cartLines) => {
  expect(getTapUnit(PINS, stockCount, cartLines)).toBe(expectedUnit);
});

test('takes the price of the cart line in the same unit', () => {
  expect(createTapLine(PINS, 'piece', [ONE_PIECE, TWO_PACKS]).unitPriceMinor).toBe(3_00);
});

test('a tap after a gift sells at the list price', () => {
  const giftLine = {...ONE_PIECE, unitPriceMinor: 0};

  expect(createTapLine(PINS, 'piece', [giftLine]).unitPriceMinor).toBe(4_00);
});
