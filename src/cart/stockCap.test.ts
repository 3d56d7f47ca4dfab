import {buildBulkProduct} from '../../dev/fixtures';
import {createBulkCartLine} from './cartLines';
import {calculateStockCap} from './stockCap';

const PINS = buildBulkProduct({sellUnit: 'pack', packSize: 10});
const TWO_PACKS = createBulkCartLine(PINS, 'pack', 2);
const ONE_PIECE = createBulkCartLine(PINS, 'piece', 1);
const OTHER_PRODUCT = createBulkCartLine(buildBulkProduct(), 'piece', 5);

test.each([
  ['counts whole packs', TWO_PACKS, [], 23, 2],
  ['subtracts the other lines of the product', ONE_PIECE, [TWO_PACKS], 23, 3],
  ['does not subtract the line itself', TWO_PACKS, [TWO_PACKS], 23, 2],
  ['ignores other products', ONE_PIECE, [OTHER_PRODUCT], 23, 23],
  ['is zero for negative stock', ONE_PIECE, [], -2, 0],
])('%s', (_description, line, cartLines, stockCount, expectedCap) => {
  expect(calculateStockCap(line, cartLines, stockCount)).toBe(expectedCap);
});
