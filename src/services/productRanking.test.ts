import {normalizeSearchText, parseSearchInput} from '@torit/domain';
import {setUpShop} from '../../__tests__/support/fakeShop';
import {buildBulkProduct, createRandomGenerator, type RandomGenerator} from '../../dev/fixtures';
import {replaceRows} from '../database/serverRows';
import {searchProducts, type StockedProduct} from './productSearch.service';

// Few words that contain each other, so that a query matches many products in every tier.
const WORDS = ['cable', 'multicable', 'Pro', 'GoPro', 'max', '15', '115', '3', 'কেবল', '১৫'];
const PAGE_SIZE = 20;

function generateText(random: RandomGenerator, minWordCount: number) {
  const length = random.generateInteger(minWordCount, 3);
  return Array.from({length}, () => random.pickItem(WORDS)).join(' ');
}

function generateCatalog(random: RandomGenerator) {
  return Array.from({length: 300}, () => ({
    product: buildBulkProduct({
      id: random.generateId(),
      nameEn: generateText(random, 1),
      nameBn: generateText(random, 0),
      brand: generateText(random, 0),
      model: null,
      variant: null,
      isArchived: random.generateBoolean(0.1),
    }),
    stockCount: random.generateInteger(-1, 2),
  }));
}

function generateQuery(random: RandomGenerator) {
  const lastWord = random.pickItem(WORDS);
  const typedPart = lastWord.slice(0, random.generateInteger(1, lastWord.length));
  return `${generateText(random, 0)} ${typedPart}`;
}

/** The reference ranking: tests every product, then sorts all matches. */
function rankByFullScan(catalog: StockedProduct[], input: string) {
  const {quantity, query} = parseSearchInput(input);
  const terms = normalizeSearchText(query).split(' ');
  const sortKeys = catalog.flatMap(({product, stockCount}) => {
    const names = [product.nameEn, product.nameBn].map(name => ` ${normalizeSearchText(name)}`);
    const text = [...names, normalizeSearchText(product.brand ?? '')].join('\n');
    const phraseRank = names.some(name => name.includes(` ${normalizeSearchText(input)}`)) ? 0 : 1;
    const stockRank = stockCount > 0 ? 0 : 1;
    const ranks = quantity === null ? [stockRank, phraseRank] : [phraseRank, stockRank];
    const isMatch = !product.isArchived && terms.every(term => text.includes(term));
    return isMatch ? [[...ranks, text, product.id].join('\0')] : [];
  });
  return sortKeys.sort().map(sortKey => sortKey.split('\0').at(-1));
}

test.each([1, 2, 3, 4])('ranks the catalog of seed %i as a full scan does', async seed => {
  const random = createRandomGenerator(seed);
  const catalog = generateCatalog(random);
  const {database, branchId} = (await setUpShop()).device.session;
  const products = catalog.map(({product}) => product);
  const stocks = catalog.map(({product: {id}, stockCount: qty}) => ({
    id,
    productId: id,
    branchId,
    qty,
  }));
  await replaceRows(database.orm, 'products', products);
  await replaceRows(database.orm, 'bulkStocks', stocks);

  for (const query of Array.from({length: 40}, () => generateQuery(random))) {
    const offset = random.pickItem([0, PAGE_SIZE, 4 * PAGE_SIZE]);
    const search = {query, branchId, allowsQuantityPrefix: true};

    const results = await searchProducts(database, search, {offset, limit: PAGE_SIZE});

    expect({query, productIds: results.map(({product}) => product.id)}).toEqual({
      query,
      productIds: rankByFullScan(catalog, query).slice(offset, offset + PAGE_SIZE),
    });
  }
});
