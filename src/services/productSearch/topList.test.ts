import fc from 'fast-check';
import {TopList} from './topList';

test('keeps the values that a full sort puts first', () => {
  const property = fc.property(
    fc.array(fc.nat(5)),
    fc.integer({min: 1, max: 8}),
    (penalties, limit) => {
      const rows = penalties.map((penalty, index) => ({penalty, sortKey: String(99 - index)}));
      const list = new TopList<(typeof rows)[number]>(limit);

      rows.forEach(row => list.addValue(row, row.penalty, row.sortKey));

      rows.sort(
        (left, right) => left.penalty - right.penalty || left.sortKey.localeCompare(right.sortKey),
      );
      expect(list.listValues()).toEqual(rows.slice(0, limit));
    },
  );

  fc.assert(property, {seed: 1});
});

test('keeps only the best value of a sort key', () => {
  const list = new TopList<string>(5);

  [2, 1, 3].forEach(penalty => list.addValue(`penalty ${penalty}`, penalty, 'cable'));

  expect(list.listValues()).toEqual(['penalty 1']);
});
