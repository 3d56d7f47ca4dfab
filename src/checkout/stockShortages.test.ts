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
    const stock = {pieceCountByProductId: {[PRODUCT.id]: pieceCount}, inStockUnits: []};

    expect(Object.fromEntries(findStockShortages(lines, stock))).toEqual(expected);
  });

  test('reports a unit that is not in stock', () => {
    const lines = ['A1', 'A2'].map(id => ({...buildBulkLine(PRODUCT, {stockUnitId: id}), id}));
    const stock = {pieceCountByProductId: {}, inStockUnits: [{id: 'A1', source: 'purchase'}]};

    expect(Object.fromEntries(findStockShortages(lines, stock))).toEqual({A2: 0});
  });

  test.each([
    [{}, {}],
    [{isUsed: false}, {A1: 0}],
    [{listPriceMinor: 30_000_00}, {A1: 0}],
    [{warrantyMonths: 3}, {A1: 0}],
  ])('compares a traded-in unit with a line that differs by %j', (differences, expected) => {
    const unit = {
      id: 'A1',
      source: 'trade_in',
      resalePriceMinor: 22_000_00,
      resaleWarrantyMonths: 1,
    };
    const snapshot = {
      stockUnitId: 'A1',
      isUsed: true,
      listPriceMinor: 22_000_00,
      warrantyMonths: 1,
    };
    const line = {...buildBulkLine(PRODUCT, {...snapshot, ...differences}), id: 'A1'};
    const stock = {pieceCountByProductId: {}, inStockUnits: [unit]};

    expect(Object.fromEntries(findStockShortages([line], stock))).toEqual(expected);
  });
});
