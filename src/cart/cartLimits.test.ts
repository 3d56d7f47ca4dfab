import {buildBulkProduct} from '../../dev/fixtures';
import {findExceededLimit} from './cartLimits';
import {createBulkCartLine} from './cartLines';

const LINE = createBulkCartLine(buildBulkProduct(), 'piece', 1);

test.each([
  [200, {}, null],
  [201, {}, 'cartLineCount'],
  [1, {qty: 999}, null],
  [1, {qty: 1_000}, 'lineQuantity'],
  [1, {unitPriceMinor: 99_99_99_999_99}, null],
  [2, {unitPriceMinor: 50_00_00_000_00}, 'amountMinor'],
])('checks %i lines with %j', (lineCount, overrides, expectedLimit) => {
  expect(findExceededLimit(Array(lineCount).fill({...LINE, ...overrides}))).toBe(expectedLimit);
});
