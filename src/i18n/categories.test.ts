import {createCategoryResolver, getCategoryLabel} from './categories';

test.each([
  ['Phones', 'phone'],
  ['মোবাইল', 'phone'],
  ['', 'other'],
  [' tv ', 'TV'],
  ['Fridge', 'Fridge'],
])('resolves %j to %s', (name, expectedCategory) => {
  expect(createCategoryResolver(['TV'])(name)).toBe(expectedCategory);
});

test('keeps the first spelling of a new category', () => {
  expect(['Ryzen PC', 'RYZEN PC'].map(createCategoryResolver([]))).toEqual([
    'Ryzen PC',
    'Ryzen PC',
  ]);
});

test.each([
  ['phone', 'ফোন'],
  ['constructor', 'constructor'],
])('labels %s as %s in Bengali', (category, expectedLabel) => {
  expect(getCategoryLabel(category, 'bn')).toBe(expectedLabel);
});
