import {getListPrice, getPiecesPerUnit, getProductName} from './products';

test.each([
  [{nameBn: 'কেবল', nameEn: 'Cable'}, 'bn', 'কেবল'],
  [{nameBn: 'কেবল', nameEn: 'Cable'}, 'en', 'Cable'],
  [{nameBn: '', nameEn: 'Cable'}, 'bn', 'Cable'],
  [{nameBn: 'কেবল', nameEn: ''}, 'en', 'কেবল'],
])('the name of %j in %s is %s', (names, language, expectedName) => {
  expect(getProductName(names, language)).toBe(expectedName);
});

test.each([
  ['pack', 10],
  ['piece', 1],
])('with packs of 10, a %s has a piece count of %i', (sellUnit, expectedCount) => {
  expect(getPiecesPerUnit({packSize: 10}, sellUnit)).toBe(expectedCount);
});

describe('getListPrice', () => {
  const PRICING = {
    sellUnit: 'piece',
    packSize: 3,
    priceMinor: 100_00,
    alternateUnitPriceMinor: null,
  };

  test('returns priceMinor for the sell unit', () => {
    expect(getListPrice({...PRICING, alternateUnitPriceMinor: 270_00}, 'piece')).toBe(100_00);
  });

  test('returns the price that is set for the other unit', () => {
    expect(getListPrice({...PRICING, alternateUnitPriceMinor: 270_00}, 'pack')).toBe(270_00);
  });

  test('multiplies the piece price for a pack', () => {
    expect(getListPrice(PRICING, 'pack')).toBe(300_00);
  });

  test('divides the pack price for a piece and rounds up', () => {
    expect(getListPrice({...PRICING, sellUnit: 'pack'}, 'piece')).toBe(33_34);
  });
});
