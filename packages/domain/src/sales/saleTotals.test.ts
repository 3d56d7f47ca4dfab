import fc from 'fast-check';
import {sumBy} from '../money/arithmetic';
import {calculateLineRefund, calculateSaleTotals} from './saleTotals';

function buildLine(unitPriceMinor, qty = 1, vatRatePct = 15) {
  return {unitPriceMinor, qty, vatRatePct};
}

const lineArbitrary = fc.record({
  unitPriceMinor: fc.oneof(fc.nat(3), fc.nat(2_00_000_00)),
  qty: fc.integer({min: 1, max: 20}),
  vatRatePct: fc.nat(100_00).map(basisPoints => basisPoints / 100),
});

const cartArbitrary = fc.array(lineArbitrary, {minLength: 1}).chain(lines =>
  fc.record({
    lines: fc.constant(lines),
    discountMinor: fc.integer({min: 0, max: sumBy(lines, line => line.unitPriceMinor * line.qty)}),
  }),
);

function checkRandomCarts(assertTotals) {
  const property = fc.property(cartArbitrary, ({lines, discountMinor}) => {
    assertTotals(calculateSaleTotals(lines, discountMinor), discountMinor);
  });
  fc.assert(property, {seed: 1, numRuns: 200});
}

describe('calculateSaleTotals', () => {
  test('allocates the discount before it extracts VAT', () => {
    expect(calculateSaleTotals(Array(3).fill(buildLine(100_00)), 10_00)).toEqual({
      lines: [
        {discountMinor: 3_34, totalMinor: 96_66, vatMinor: 12_61},
        {discountMinor: 3_33, totalMinor: 96_67, vatMinor: 12_61},
        {discountMinor: 3_33, totalMinor: 96_67, vatMinor: 12_61},
      ],
      subtotalMinor: 300_00,
      vatMinor: 37_83,
      totalMinor: 290_00,
    });
  });

  test.each([
    ['three lines of 50.00', Array(3).fill(buildLine(50_00)), 19_56],
    ['one line of 3 × 50.00', [buildLine(50_00, 3)], 19_57],
    ['mixed rates', [buildLine(115_00), buildLine(105_00, 1, 5), buildLine(9_00, 1, 0)], 20_00],
  ])('rounds VAT per line for %s', (_description, lines, expectedMinor) => {
    expect(calculateSaleTotals(lines, 0).vatMinor).toBe(expectedMinor);
  });

  test('leaves no total and no VAT after a full discount', () => {
    const totals = calculateSaleTotals([buildLine(1_300_00)], 1_300_00);

    expect(totals).toMatchObject({subtotalMinor: 1_300_00, totalMinor: 0, vatMinor: 0});
  });

  test('returns zeros for an empty cart', () => {
    expect(calculateSaleTotals([], 0)).toEqual({
      lines: [],
      subtotalMinor: 0,
      vatMinor: 0,
      totalMinor: 0,
    });
  });

  test.each([-1, 50_01])('throws on a discount of %i poisha on 50.00', discountMinor => {
    expect(() => calculateSaleTotals([buildLine(50_00)], discountMinor)).toThrow(RangeError);
  });

  test('lines sum to the total', () => {
    checkRandomCarts(({lines, totalMinor}) => {
      expect(sumBy(lines, line => line.totalMinor)).toBe(totalMinor);
    });
  });

  test('allocated discounts sum to the discount', () => {
    checkRandomCarts(({lines}, discountMinor) => {
      expect(sumBy(lines, line => line.discountMinor)).toBe(discountMinor);
    });
  });

  test('no line is discounted below zero', () => {
    checkRandomCarts(({lines}) => {
      expect(lines.filter(line => line.totalMinor < 0)).toEqual([]);
    });
  });
});

describe('calculateLineRefund', () => {
  function listUnitRefunds(lineTotals, qty) {
    return Array.from({length: qty}, (_, returnedQty) =>
      calculateLineRefund({...lineTotals, qty, returnedQty}, 1),
    );
  }

  test('spreads the rounding over successive refunds', () => {
    expect(listUnitRefunds({totalMinor: 100_00, vatMinor: 13_04}, 3)).toEqual([
      {totalMinor: 33_33, vatMinor: 4_35},
      {totalMinor: 33_34, vatMinor: 4_34},
      {totalMinor: 33_33, vatMinor: 4_35},
    ]);
  });

  test('refunds nothing for a free line', () => {
    expect(listUnitRefunds({totalMinor: 0, vatMinor: 0}, 1)).toEqual([
      {totalMinor: 0, vatMinor: 0},
    ]);
  });

  test.each(['totalMinor', 'vatMinor'])('partial refunds sum to the %s of the line', fieldName => {
    checkRandomCarts(({lines: [line]}) => {
      expect(sumBy(listUnitRefunds(line, 7), refund => refund[fieldName])).toBe(line[fieldName]);
    });
  });

  test('no refund includes more VAT than its amount', () => {
    checkRandomCarts(({lines}) => {
      const refunds = lines.flatMap(line => listUnitRefunds(line, 7));

      expect(refunds.filter(refund => refund.vatMinor > refund.totalMinor)).toEqual([]);
    });
  });
});
