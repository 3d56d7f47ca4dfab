import {hasFieldChanges, pickChangedFields} from './fieldChanges';

test.each([
  [{phone: null}, true],
  [{}, false],
  [{name: 'Rafi', phone: undefined}, false],
])('hasFieldChanges(%p) is %p', (changes, expectedResult) => {
  expect(hasFieldChanges(changes)).toBe(expectedResult);
});

test('pickChangedFields compares fields by value', () => {
  const changes = pickChangedFields(
    {name: 'Cable', brand: 'Baseus', photoIds: ['1']},
    {name: 'Cable', brand: null, photoIds: ['1']},
  );

  expect(changes).toEqual({brand: null});
});
