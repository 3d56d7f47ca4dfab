import {findLargeReduction} from './reduction';

function buildSale(unitPriceMinor: number, discountMinor = 0) {
  return {lines: [{listPriceMinor: 1_12_000_00, unitPriceMinor, qty: 1}], discountMinor};
}

test('a phone of 1,12,000 typed as 11,200 is a large reduction', () => {
  expect(findLargeReduction(buildSale(11_200_00), 10)).toEqual({
    listValueMinor: 1_12_000_00,
    totalMinor: 11_200_00,
    reductionMinor: 1_00_800_00,
  });
});

test.each([
  ['at the limit', buildSale(1_12_000_00, 11_200_00), 10],
  ['above the list price', buildSale(1_50_000_00), 10],
  ['at the list price, with a limit of 0', buildSale(1_12_000_00), 0],
  ['for nothing, with a limit of 100', buildSale(0), 100],
])('a sale %s is not a large reduction', (_description, sale, limitPct) => {
  expect(findLargeReduction(sale, limitPct)).toBeNull();
});

test('a lowered price and a discount count together', () => {
  const reduction = findLargeReduction(buildSale(1_06_000_00, 5_200_01), 10);

  expect(reduction?.reductionMinor).toBe(11_200_01);
});
