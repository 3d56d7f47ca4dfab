import {buildBulkProduct} from '../../dev/fixtures';
import {addLine, createBulkCartLine, updateLine} from './cartLines';

const PINS = buildBulkProduct({sellUnit: 'pack', packSize: 10, priceMinor: 40_01});

test.each([
  ['pack', {piecesPerUnit: 10, unitPriceMinor: 40_01}],
  ['piece', {piecesPerUnit: 1, unitPriceMinor: 4_01}],
] as const)('prices a line by the %s', (sellUnit, expectedFields) => {
  expect(createBulkCartLine(PINS, sellUnit, 1)).toMatchObject(expectedFields);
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

describe('updateLine', () => {
  const listPriceLine = createBulkCartLine(PINS, 'pack', 2);
  const reducedLine = {...createBulkCartLine(PINS, 'pack', 1), unitPriceMinor: 35_00};

  test.each([
    ['merges a line that becomes equal to another', 40_01, [{qty: 3}]],
    ['keeps a line with another price separate', 30_00, [{qty: 2}, {qty: 1}]],
  ])('%s', (_description, unitPriceMinor, expectedLines) => {
    const lines = updateLine([listPriceLine, reducedLine], {...reducedLine, unitPriceMinor});

    expect(lines).toMatchObject(expectedLines);
  });
});
