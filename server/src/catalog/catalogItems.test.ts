import {buildCatalogItems} from './catalogItems';

const IMAGE_URLS = ['/catalog/images/phone.png', '/catalog/images/galaxy-a55.jpg'];
const MODEL = {
  id: 'samsung-galaxy-a55',
  brand: 'Samsung',
  model: 'Galaxy A55',
  category: 'phone',
  serialized: true,
};

test('derives the id of each item from its variant', () => {
  const variants = [
    {ramGB: 8, storageGB: 256},
    {cpu: 'Core i5', color: 'Ice Blue'},
  ];

  const items = buildCatalogItems([{...MODEL, variants}], IMAGE_URLS);

  expect(items.map(item => item.id)).toEqual([
    'samsung-galaxy-a55-8-256',
    'samsung-galaxy-a55-core-i5-ice-blue',
  ]);
});

test('gives a minimal record one item with the illustration of its category', () => {
  expect(buildCatalogItems([MODEL], IMAGE_URLS)).toEqual([
    {...MODEL, variant: {}, specs: {}, photoUrls: ['/catalog/images/phone.png']},
  ]);
});

test('prefers the photos of a record to the illustration', () => {
  const model = {...MODEL, photoUrls: ['/catalog/images/galaxy-a55.jpg']};

  const [item] = buildCatalogItems([model], IMAGE_URLS);

  expect(item.photoUrls).toEqual(['/catalog/images/galaxy-a55.jpg']);
});

test.each([
  ['a misspelled field', [{...MODEL, varients: []}], 'varients'],
  ['a misspelled variant field', [{...MODEL, variants: [{ramGb: 8}]}], 'ramGb'],
  ['an unknown spec key', [{...MODEL, specs: {screen: '6.6"'}}], 'screen'],
  ['a repeated id', [MODEL, MODEL], 'id samsung-galaxy-a55 is not unique'],
  ['a missing image', [{...MODEL, category: 'laptop'}], 'missing image /catalog/images/laptop.png'],
])('throws on %s', (_description, models, expectedMessage) => {
  expect(() => buildCatalogItems(models, IMAGE_URLS)).toThrow(expectedMessage);
});
