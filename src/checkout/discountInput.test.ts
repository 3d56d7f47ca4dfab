import {createDiscountSchema} from './discountInput';

const schema = createDiscountSchema(1_300_00);

describe('createDiscountSchema', () => {
  test.each([
    ['amount', '১,২৫০.৫০', {type: 'amount', amountMinor: 1_250_50}],
    ['amount', '1300', {type: 'amount', amountMinor: 1_300_00}],
    ['percent', '৭.৫', {type: 'percent', ratePct: 7.5}],
    ['total', '1200', {type: 'total', totalMinor: 1_200_00, subtotalMinor: 1_300_00}],
    ['total', '1300', null],
    ['amount', '', null],
    ['percent', '0', null],
  ])('parses the %s %j', (type, value, expected) => {
    expect(schema.parse({type, value})).toEqual(expected);
  });

  test.each([
    ['amount', '1300.01', 'discount_exceeds_subtotal'],
    ['total', '1300.01', 'discount_exceeds_subtotal'],
    ['total', '', 'required'],
    ['amount', '-5', 'invalid_amount'],
    ['percent', '100.01', 'invalid_rate'],
    ['percent', '7.555', 'invalid_rate'],
  ])('refuses the %s %j', (type, value, expectedMessage) => {
    expect(schema.safeParse({type, value}).error.issues[0].message).toBe(expectedMessage);
  });
});
