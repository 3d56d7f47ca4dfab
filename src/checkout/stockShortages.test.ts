import {buildBulkLine, buildBulkProduct} from '../../dev/fixtures';
import {findStockShortages} from './stockShortages';

const PRODUCT = buildBulkProduct({packSize: 10});

describe('findStockShortages', () => {
  test.each([
    [23, {}],
    [22, {pieces: 2}],
    [15, {packs: 1}],
    [-4, {packs: 0, pieces: 0}],
    [undefined, {packs: 0, pieces: 0}],
  ])('allocates %s pieces to 2 packs of 10 and then 3 pieces', (pieceCount, expected) => {
    const lines = [
      {...buildBulkLine(PRODUCT, {sellUnit: 'pack', qty: 2}), id: 'packs'},
      {...buildBulkLine(PRODUCT, {qty: 3}), id: 'pieces'},
    ];
    const stock = {pieceCountByProductId: {[PRODUCT.id]: pieceCount}, inStockUnitIds: []};

    expect(Object.fromEntries(findStockShortages(lines, stock))).toEqual(expected);
  });

  test('reports a unit that is not in stock', () => {
    const lines = ['A1', 'A2'].map(id => ({...buildBulkLine(PRODUCT, {stockUnitId: id}), id}));
    const stock = {pieceCountByProductId: {}, inStockUnitIds: ['A1']};

    expect(Object.fromEntries(findStockShortages(lines, stock))).toEqual({A2: 0});
  });
});
