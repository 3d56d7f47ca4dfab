import {buildBulkProduct} from '../../dev/fixtures';
import {createBulkCartLine} from './cartLines';
import {hasPriceChange, refreshLine} from './lineRefresh';

const CABLE = buildBulkProduct({priceMinor: 50_00, packSize: 10});
const DEARER_CABLE = {...CABLE, priceMinor: 60_00};
const LINE = createBulkCartLine(CABLE, 'piece', 1);

test('takes the current price and remembers the previous one', () => {
  expect(refreshLine(LINE, DEARER_CABLE)).toMatchObject({
    unitPriceMinor: 60_00,
    previousPriceMinor: 50_00,
  });
});

test.each([45_00, 0])('keeps the typed price %i beside the current list price', unitPriceMinor => {
  expect(refreshLine({...LINE, unitPriceMinor}, DEARER_CABLE)).toMatchObject({
    unitPriceMinor,
    listPriceMinor: 60_00,
  });
});

test('keeps an unseen change through a second refresh', () => {
  expect(hasPriceChange(refreshLine(refreshLine(LINE, DEARER_CABLE), DEARER_CABLE))).toBe(true);
});

test('reports no change once the price has returned', () => {
  expect(hasPriceChange(refreshLine(refreshLine(LINE, DEARER_CABLE), CABLE))).toBe(false);
});

test('keeps the price and the warranty of a used unit', () => {
  expect(refreshLine({...LINE, isUsed: true, warrantyMonths: 1}, DEARER_CABLE)).toMatchObject({
    unitPriceMinor: 50_00,
    warrantyMonths: 1,
  });
});

test('prices a pack of a former size by its pieces', () => {
  const line = createBulkCartLine(CABLE, 'pack', 1);

  expect(refreshLine(line, {...DEARER_CABLE, packSize: 1})).toMatchObject({
    piecesPerUnit: 10,
    unitPriceMinor: 600_00,
  });
});
