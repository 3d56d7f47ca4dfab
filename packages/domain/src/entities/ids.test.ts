import {deriveChildId, deriveStockUnitId, generateId} from './ids';

// Stored units have these ids, so the derivation must never change.
test('the id of a unit is UUID v5 of its serial in the namespace of its business', () => {
  const id = deriveStockUnitId('3b241101-e2bb-4255-8caf-4136c566a962', 'A1');

  expect(id).toBe('e0930cfe-f564-5319-9e47-35bbe75a1476');
});

test('generated ids ascend', () => {
  const ids = Array.from({length: 100}, () => generateId());

  expect(ids).toEqual([...ids].sort());
});

test("a child id has its parent's first 48 bits, version 8 and the rest of UUID v5", () => {
  const id = deriveChildId('3b241101-e2bb-4255-8caf-4136c566a962', 'A1');

  expect(id).toBe('3b241101-e2bb-8319-9e47-35bbe75a1476');
});
