import {buildCart, buildPartialPayment} from '../../__tests__/support/carts';
import {buildBulkLine, buildBulkProduct} from '../../dev/fixtures';
import {calculateCartTotals} from './cart';

function buildLines(lineCount, priceMinor, qty = 1) {
  return Array.from({length: lineCount}, () =>
    buildBulkLine(buildBulkProduct({priceMinor}), {qty}),
  );
}

describe('calculateCartTotals', () => {
  test.each([
    [
      'three lines of 100.00 less 10.00',
      buildLines(3, 100_00),
      {type: 'amount', amountMinor: 10_00},
      [96_66, 96_67, 96_67],
      37_83,
    ],
    ['three lines of 50.00', buildLines(3, 50_00), null, [50_00, 50_00, 50_00], 19_56],
    ['one line of 3 × 50.00', buildLines(1, 50_00, 3), null, [150_00], 19_57],
    ['1,300.00 less 100%', buildLines(1, 1_300_00), {type: 'percent', ratePct: 100}, [0], 0],
  ])('totals %s', (_title, lines, discount, expectedLineTotals, expectedVatMinor) => {
    expect(calculateCartTotals(buildCart(lines, {discount}))).toMatchObject({
      lines: expectedLineTotals.map(totalMinor => ({totalMinor})),
      vatMinor: expectedVatMinor,
    });
  });

  test('caps an amount discount at the subtotal', () => {
    const cart = buildCart(buildLines(1, 50_00), {discount: {type: 'amount', amountMinor: 650_00}});

    expect(calculateCartTotals(cart).discountMinor).toBe(50_00);
  });

  test('subtracts the partial payments from the remainder', () => {
    const partialPayments = [buildPartialPayment(300_00), buildPartialPayment(200_00)];

    expect(
      calculateCartTotals(buildCart(buildLines(1, 850_00), {partialPayments})).remainderMinor,
    ).toBe(350_00);
  });
});

describe('a total agreed at 24,500', () => {
  const [phone] = buildLines(1, 24_999_00);
  const cover = {...buildLines(1, 250_00)[0], unitPriceMinor: 0};
  const [cables] = buildLines(1, 150_00, 2);
  const [fitting] = buildLines(1, 50_00);
  const discount = {type: 'total', totalMinor: 24_500_00, subtotalMinor: 25_349_00};

  test.each([
    ['with the agreed lines', [phone, cover, cables, fitting], 849_00, 24_500_00],
    ['after a phone is added', [phone, phone, cover, cables, fitting], 849_00, 49_499_00],
    ['after a gift', [phone, cover, cables, {...fitting, unitPriceMinor: 0}], 799_00, 24_500_00],
    ['after the cables are removed', [phone, cover, fitting], 549_00, 24_500_00],
    ['after the phone is removed', [cover, cables, fitting], 0, 350_00],
  ])('%s', (_title, lines, discountMinor, totalMinor) => {
    expect(calculateCartTotals(buildCart(lines, {discount}))).toMatchObject({
      discountMinor,
      totalMinor,
    });
  });
});
