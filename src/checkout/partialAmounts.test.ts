import {createPartialAmountsSchema} from './partialAmounts';

const schema = createPartialAmountsSchema(850_00);

describe('createPartialAmountsSchema', () => {
  test.each([
    ['৮৫০', '', {amountMinor: 850_00, changeMinor: 0}],
    ['450', '500', {amountMinor: 450_00, changeMinor: 50_00}],
  ])('parses amount %j with cashReceived %j', (amount, cashReceived, expected) => {
    expect(schema.parse({amount, cashReceived})).toEqual(expected);
  });

  test.each([
    ['', '', {path: ['amount'], message: 'required'}],
    ['0', '', {path: ['amount'], message: 'amount_not_positive'}],
    ['850.01', '', {path: ['amount'], message: 'amount_exceeds_remainder'}],
    ['450', '400', {path: ['cashReceived'], message: 'cash_below_amount'}],
  ])('refuses amount %j with cashReceived %j', (amount, cashReceived, expectedIssue) => {
    expect(schema.safeParse({amount, cashReceived}).error.issues).toMatchObject([expectedIssue]);
  });
});
