import {deriveStockUnitId} from './ids';

// Stored units have these ids, so the derivation must never change.
test('the id of a unit is UUID v5 of its serial in the namespace of its business', () => {
  const id = deriveStockUnitId('3b241101-e2bb-4255-8caf-4136c566a962', 'A1');

  expect(id).toBe('e0930cfe-f564-5319-9e47-35bbe75a1476');
});
