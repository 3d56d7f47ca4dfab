import {amountSchema, phoneSchema, ratePctSchema} from './fields';
import {
  createMoneyInputSchema,
  createNumberInputSchema,
  createOptionalInputSchema,
} from './textInputs';

const SCHEMAS = {
  amount: createMoneyInputSchema(amountSchema),
  rate: createNumberInputSchema(ratePctSchema),
  optionalPhone: createOptionalInputSchema(phoneSchema),
};

test.each([
  ['amount', '১,২৫০.৫০', 125050],
  ['rate', ' ৭.৫ ', 7.5],
  ['optionalPhone', '  ', null],
  ['optionalPhone', '+8801712345678', '01712345678'],
])('the %s input reads %j as %p', (schemaName, text, expectedValue) => {
  expect(SCHEMAS[schemaName].parse(text)).toBe(expectedValue);
});

test.each([
  ['amount', ' ', 'required'],
  ['amount', '12,50', 'invalid_amount'],
  ['amount', '1000000000', 'amount_too_large'],
  ['rate', '', 'required'],
  ['rate', '1e1', 'invalid_rate'],
  ['rate', '-5', 'invalid_rate'],
  ['optionalPhone', '017', 'invalid_phone'],
])('the %s input refuses %j as %s', (schemaName, text, expectedCode) => {
  expect(SCHEMAS[schemaName].safeParse(text).error?.issues[0].message).toBe(expectedCode);
});
