import {ProductMatcher} from './productMatcher';
import type {SearchFields} from './searchDocument';
import {splitMatchedText} from './words';

type ProductInput = string | Partial<SearchFields>;

const DEFAULT_FIELDS: SearchFields = {
  nameEn: '',
  nameBn: '',
  brand: null,
  model: null,
  variant: null,
  category: 'other',
  serialized: false,
};
const PHONE = {category: 'phone', serialized: true};
const LAPTOP = {category: 'laptop', serialized: true};
const OPTIONS = {limit: 40, isIncluded: () => true, isInStock: () => true};

const SHOP_PRODUCTS: ProductInput[] = [
  {...PHONE, nameEn: 'Samsung Galaxy A55', variant: '8GB/128GB'},
  {...PHONE, nameEn: 'Xiaomi Redmi Note 13'},
  {...PHONE, nameEn: 'Realme C67'},
  {...LAPTOP, nameEn: 'Lenovo IdeaPad Slim 3 Core i5-1235U'},
  'Ugreen USB-C Hub',
  'Baseus Type-C Cable',
  'TP-Link Wi-Fi Router',
  'Remax Power Bank 20,000 mAh',
  'Anker 25 W Charger',
  'Logitech M170 Mouse',
  'Silicone Cover',
  'Havit Headphone',
  'HP Pen Drive',
  'Walton Refrigerator',
  'Haylou Smartwatch',
  'Dell 24" Monitor',
  'Duracell Battery',
];

function createMatcher(products: ProductInput[]) {
  const matcher = new ProductMatcher<string>();
  for (const product of products) {
    const fields = {
      ...DEFAULT_FIELDS,
      ...(typeof product === 'string' ? {nameEn: product} : product),
    };
    const name = fields.nameEn || fields.nameBn;
    matcher.setItem(name, fields, name);
  }
  return matcher;
}

function findMatches(query: string, products = SHOP_PRODUCTS) {
  return createMatcher(products).findMatches(query, OPTIONS);
}

function findNames(query: string, products = SHOP_PRODUCTS) {
  return findMatches(query, products).map(match => match.item);
}

describe('matching', () => {
  test.each([
    ['usbc', 'Ugreen USB-C Hub'],
    ['typec', 'Baseus Type-C Cable'],
    ['wifi', 'TP-Link Wi-Fi Router'],
    ['A-55', 'Samsung Galaxy A55'],
    ['note13', 'Xiaomi Redmi Note 13'],
    ['redmi13', 'Xiaomi Redmi Note 13'],
    ['powerbank', 'Remax Power Bank 20,000 mAh'],
    ['20000mah', 'Remax Power Bank 20,000 mAh'],
    ['25w', 'Anker 25 W Charger'],
    ['m 170', 'Logitech M170 Mouse'],
    ['8/128', 'Samsung Galaxy A55'],
    ['real me', 'Realme C67'],
    ['i51235u', 'Lenovo IdeaPad Slim 3 Core i5-1235U'],
  ])('ignores separators in %s', (query, expectedName) => {
    expect(findMatches(query)).toMatchObject([{item: expectedName, correctedQuery: null}]);
  });

  test.each([
    ['samsng', 'samsung'],
    ['logitehc', 'logitech'],
    ['chargerr', 'charger'],
    ['kenovo', 'lenovo'],
    ['logti', 'logitech'],
    ['powerbnk', 'power bank'],
    ['ntoe13', 'note 13'],
    ['lenvo slim3', 'lenovo slim 3'],
    ['a55 samsng', 'a55 samsung'],
  ])('corrects the typo in %s to %s', (query, correctedQuery) => {
    expect(findMatches(query)).toMatchObject([{correctedQuery}]);
  });

  test.each([
    ['চার্জার', 'charger'],
    ['কভার', 'cover'],
    ['ক্যাবল', 'cable'],
    ['কেবল', 'cable'],
    ['হেডফোন', 'headphone'],
    ['হেড ফোন', 'headphone'],
    ['রিয়েলমি', 'realme'],
    ['ইউগ্রিন', 'ugreen'],
    ['শাওমি', 'xiaomi'],
    ['ওয়ালটন', 'walton'],
    ['এইচপি', 'hp'],
    ['পেনড্রাইভ', 'pen drive'],
    ['ওয়াইফাই', 'wi fi'],
    ['টাইপ-সি', 'type c'],
    ['স্যামসাং এ৫৫', 'samsung a55'],
    ['charjar', 'charger'],
    ['kebol', 'cable'],
    ['hedfon', 'headphone'],
    ['maus', 'mouse'],
    ['waifai', 'wi fi'],
    ['sarjar', 'charger'],
  ])('reads %s by its sound as %s', (query, expectedQuery) => {
    expect(findMatches(query)[0]?.correctedQuery).toBe(expectedQuery);
  });

  test.each([
    ['চার্জার', 'Anker 25 W Charger'],
    ['স্যামসাং', 'Samsung Galaxy A55'],
    ['হেডফোন', 'Havit Headphone'],
    ['ক্যাবল', 'Baseus Type-C Cable'],
    ['ইউগ্রিন', 'Ugreen USB-C Hub'],
    ['রি\u09DFেলমি', 'Realme C67'],
  ])('keeps the product at each keystroke of %s from the third', (query, expectedName) => {
    const prefixes = Array.from(query, (_, index) => query.slice(0, index + 1)).slice(2);

    expect(prefixes.filter(prefix => !findNames(prefix).includes(expectedName))).toEqual([]);
  });

  test.each([
    ['cables', 'Baseus Type-C Cable'],
    ['batteries', 'Duracell Battery'],
    ['laptop', 'Lenovo IdeaPad Slim 3 Core i5-1235U'],
    ['ল্যাপটপ', 'Lenovo IdeaPad Slim 3 Core i5-1235U'],
    ['ফ্রিজ', 'Walton Refrigerator'],
    ['ঘড়ি', 'Haylou Smartwatch'],
    ['charger 25 watt', 'Anker 25 W Charger'],
    ['monitor 24 inch', 'Dell 24" Monitor'],
    ['mouse for logitech', 'Logitech M170 Mouse'],
  ])('finds only the product that %s means', (query, expectedName) => {
    expect(findNames(query)).toEqual([expectedName]);
  });

  test.each(['phone', 'phones', 'mobile', 'মোবাইল'])('lists the phones first for %s', query => {
    expect(findNames(query).slice(0, 3)).toEqual([
      'Realme C67',
      'Samsung Galaxy A55',
      'Xiaomi Redmi Note 13',
    ]);
  });

  test.each([
    ['router', 'Routers'],
    ['রাউটার', 'Routers'],
    ['router', 'রাউটার'],
  ])('matches %s to the shop’s own category %s', (query, category) => {
    expect(findNames(query, [...SHOP_PRODUCTS, {nameEn: 'Archer C6', category}])).toContain(
      'Archer C6',
    );
  });

  test.each(['a15', 'A-15', 'galaxy a15', 'galxy a15', 'এ১৫'])('corrects no digit of %s', query => {
    expect(findNames(query, ['Galaxy A16 15W', 'Galaxy A1 5G', 'Galaxy S15'])).toEqual([]);
  });

  test.each([
    ['a word that the shop has', 'logitech cover'],
    ['a word unlike any', 'zzqx'],
    ['punctuation', '%'],
    ['an overlong query', 'cable '.repeat(100)],
  ])('does not correct %s', (_description, query) => {
    expect(findNames(query)).toEqual([]);
  });

  test.each([
    ['tivi', 'Walton TV', 'Productivity Mat'],
    ['অনার', 'Honor X9', 'NR200 Casing'],
    ['sound box', 'JBL Speaker', 'Tool Box'],
  ])('reads %s as %s and not as %s', (query, expectedName, otherName) => {
    expect(findNames(query, [expectedName, otherName])).toEqual([expectedName]);
  });

  test('corrects to no word of a former name', () => {
    const matcher = createMatcher(['Samsung']);
    matcher.findMatches('samsng', OPTIONS);

    matcher.setItem('Samsung', {...DEFAULT_FIELDS, nameEn: 'Nokia'}, 'Nokia');

    expect(matcher.findMatches('samsng', OPTIONS)).toEqual([]);
  });
});

describe('ranking', () => {
  test.each<[string, string, ProductInput, ProductInput]>([
    ['an exact match', 'চার্জার', {nameBn: 'অ্যাংকার ন্যানো চার্জার'}, 'Charger'],
    ['a device', 'iphone 15', {...PHONE, nameEn: 'iPhone 15'}, 'Anti-dust iPhone 15 glass'],
    ['a device', 'iphone 15', {...PHONE, nameEn: 'iPhone 15'}, 'Back cover for iPhone 15'],
    ['a device', 'a15', {...PHONE, nameEn: 'Samsung Galaxy A15'}, 'A15 Back Cover'],
    ['a device', 'samsung a1', {...PHONE, nameEn: 'Samsung Galaxy A15'}, 'Samsung A15 Cover'],
    ['a device without serials', 'a15', 'Samsung Galaxy A15', 'A15 Cover'],
    [
      'a component',
      'ssd',
      'Netac N600S 1 TB SATA SSD',
      {...LAPTOP, nameEn: 'HP 15s Core i5 8GB 512GB SSD Laptop'},
    ],
    [
      'a member of the category',
      'camera',
      {nameEn: 'Sony A7 Mirrorless Camera', category: 'Cameras'},
      'Door Camera',
    ],
    ['a whole word', 'pro', 'Wireless Buds Pro', 'Projector'],
    ['a whole model number', 'redmi 13', 'Redmi 13 8/256 GB', 'Redmi 13C'],
    ['the start of a word', 'cab', 'USB data cable', 'Multicable'],
    ['adjacent terms', 'usb c', 'Braided USB-C cable 1 m', 'C Series USB hub'],
    ['the product that the word names', 'mouse', 'Logitech M170 Mouse', 'Mouse Pad'],
  ])('puts %s first for %s', (_description, query, betterProduct, otherProduct) => {
    const [expectedName] = findNames(query, [betterProduct]);

    expect(findNames(query, [otherProduct, betterProduct])).toEqual([
      expectedName,
      expect.any(String),
    ]);
  });

  test('puts the typed model that is out of stock before a longer model number', () => {
    const matcher = createMatcher(['Mouse G26', 'Mouse G260']);

    const matches = matcher.findMatches('g26', {
      ...OPTIONS,
      isInStock: name => name === 'Mouse G260',
    });

    expect(matches.map(match => match.item)).toEqual(['Mouse G26', 'Mouse G260']);
  });

  test('puts a device that is out of stock before its accessory', () => {
    const matcher = createMatcher([{...PHONE, nameEn: 'Galaxy A15'}, 'A15 Cover']);

    const matches = matcher.findMatches('a15', {
      ...OPTIONS,
      isInStock: name => name === 'A15 Cover',
    });

    expect(matches.map(match => match.item)).toEqual(['Galaxy A15', 'A15 Cover']);
  });
});

test.each([
  ['lenvo slim3', ['Lenovo', 'Slim 3']],
  ['usbc', ['USB-C']],
  ['চার্জার 25w', ['25 W', 'Charger']],
  ['moni 24 inch', ['24"', 'Monitor']],
])('marks the words of the name that %s matched', (query, expectedTexts) => {
  const [{item: name, matchedWords}] = findMatches(query);

  const segments = splitMatchedText(name, matchedWords);

  expect(segments.filter(({isMatched}) => isMatched).map(({text}) => text)).toEqual(expectedTexts);
});

test('lists the first included items by name across initials', () => {
  const matcher = createMatcher(['Cover', 'Battery', 'Cable', 'Adapter', 'Drone']);
  matcher.deleteItem('Adapter');

  const names = matcher.listItemsByName({
    ...OPTIONS,
    limit: 2,
    isIncluded: name => name !== 'Cable',
  });

  expect(names).toEqual(['Battery', 'Cover']);
});

test.each(['s', 'samsung', 'samsung g', 'a1', 'cover samsung a15'])(
  'a limit of 2 keeps the two best matches of %s',
  query => {
    const matcher = createMatcher([
      'Silicone cover for Samsung Galaxy A15',
      'Samsung Galaxy A15 Cover',
      'Samsung A15 Glass Cover',
      {...PHONE, nameEn: 'Samsung Galaxy A15'},
      {...PHONE, nameEn: 'Samsung Galaxy A16'},
    ]);

    expect(matcher.findMatches(query, {...OPTIONS, limit: 2})).toEqual(
      matcher.findMatches(query, OPTIONS).slice(0, 2),
    );
  },
);

test('keeps the whole name when matches overlap', () => {
  const segments = splitMatchedText('USB-C to USB-A (1 m)', ['usbc', 'cto', 'usb']);

  expect(segments.map(({text}) => text).join('')).toBe('USB-C to USB-A (1 m)');
});

test('joins the words of products that change after a search', () => {
  const matcher = createMatcher(['USB-C Hub']);
  matcher.findMatches('usbc', OPTIONS);

  matcher.setItem('USB-C Hub', {...DEFAULT_FIELDS, nameEn: 'USB-C Dock'}, 'USB-C Dock');

  expect(matcher.findMatches('usbc', OPTIONS).map(match => match.item)).toEqual(['USB-C Dock']);
});
