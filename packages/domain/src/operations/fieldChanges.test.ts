import {z} from 'zod';
import {createChangesSchema, hasFieldChanges, pickChangedFields} from './fieldChanges';

test.each([
  [{phone: null}, true],
  [{}, false],
  [{name: 'Rafi', phone: undefined}, false],
])('hasFieldChanges(%p) is %p', (changes, expectedResult) => {
  expect(hasFieldChanges(changes)).toBe(expectedResult);
});

describe('createChangesSchema', () => {
  const shelfSchema = z.string().trim().nullable();

  function parseChanges(changes, shelf = shelfSchema.default(null)) {
    return createChangesSchema(z.object({priceMinor: z.int(), shelf})).safeParse(changes);
  }

  test.each([
    ['a default', shelfSchema.default(null)],
    ['a nested default', z.string().default('A1').nullable()],
    ['a prefault', shelfSchema.prefault('A1')],
    ['a catch value', shelfSchema.catch(null)],
  ])('omits an unnamed field that has %s', (_description, shelf) => {
    expect(parseChanges({priceMinor: 60_00}, shelf).data).toStrictEqual({priceMinor: 60_00});
  });

  test.each([
    [' B2 ', 'B2'],
    [null, null],
  ])('parses the named value %p as %p', (shelf, expected) => {
    expect(parseChanges({shelf}).data).toStrictEqual({shelf: expected});
  });

  test.each([{}, {shelf: undefined}, {shelf: 7}, {unknownField: 1}])('rejects %p', changes => {
    expect(parseChanges(changes).success).toBe(false);
  });
});

test('pickChangedFields compares fields by value', () => {
  const changes = pickChangedFields(
    {name: 'Cable', brand: 'Baseus', photoIds: ['1']},
    {name: 'Cable', brand: null, photoIds: ['1']},
  );

  expect(changes).toEqual({brand: null});
});
