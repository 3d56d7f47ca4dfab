import {buildBulkProduct} from '../../dev/fixtures';
import {addLine, createBulkCartLine, getDefaultSellUnit} from './cartLines';

const PINS = buildBulkProduct({sellUnit: 'pack', packSize: 10, priceMinor: 40_01});

test.each([
  ['pack', {piecesPerUnit: 10, unitPriceMinor: 40_01}],
  ['piece', {piecesPerUnit: 1, unitPriceMinor: 4_01}],
] as const)('prices a line by the %s', (sellUnit, expectedFields) => {
  expect(createBulkCartLine(PINS, sellUnit, 1)).toMatchObject(expectedFields);
});

test.each([
  [10, 'pack'],
  [9, 'piece'],
  [0, 'pack'],
])('sells %i pieces in packs of 10 by the %s', (stockCount, expectedUnit) => {
  expect(getDefaultSellUnit(PINS, stockCount)).toBe(expectedUnit);
});

describe('addLine', () => {
  const packLine = createBulkCartLine(PINS, 'pack', 2);
  const addedLine = createBulkCartLine(PINS, 'pack', 1);

  test('merges into a line of the same unit and price without moving it', () => {
    const otherProductLine = createBulkCartLine(buildBulkProduct(), 'piece', 1);

    expect(addLine([packLine, otherProductLine], addedLine)).toMatchObject([{qty: 3}, {qty: 1}]);
  });

  test('keeps a line with another price separate', () => {
    expect(addLine([packLine], {...addedLine, unitPriceMinor: 35_00})).toHaveLength(2);
  });

  test('makes the merged line the latest of its product', () => {
    const pieceLine = createBulkCartLine(PINS, 'piece', 1);

    expect(addLine([packLine, pieceLine], addedLine)).toMatchObject([
      {sellUnit: 'piece', qty: 1},
      {sellUnit: 'pack', qty: 3},
    ]);
  });
});
