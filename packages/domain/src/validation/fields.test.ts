import fc from 'fast-check';
import * as fields from './fields';

const ACCEPTED_INPUTS = [
  ['nameSchema', ' Rafi\u0000\tTraders\uD800 ', 'Rafi Traders'],
  ['nameSchema', 'Rafi\r\nTraders', 'Rafi Traders'],
  ['nameSchema', 'র\u200D্যাম 📱', 'র\u200D্যাম 📱'],
  ['nameSchema', 'Rafi\uDCF1', 'Rafi'],
  ['noteSchema', 'Line 1\r\nLine 2', 'Line 1\nLine 2'],
  ['emailSchema', ' Owner@Example.com ', 'owner@example.com'],
  ['slugSchema', ' Nodi-Gadgets', 'nodi-gadgets'],
  ['oneTimeCodeSchema', '১২৩ ৪৫৬', '123456'],
  ['binSchema', '000123456-0101', '0001234560101'],
  ['tinSchema', '১২৩৪৫৬৭৮৯০১২', '123456789012'],
  ['nidSchema', '551 234 5678', '5512345678'],
  ['nidSchema', '2612345678901', '2612345678901'],
  ['nidSchema', '19902612345678901', '19902612345678901'],
  ['phoneSchema', '+880 1712-345678', '01712345678'],
  ['branchCodeSchema', 'br১', 'BR1'],
  ['trxIdSchema', ' 9a7b 6c5d ', '9A7B6C5D'],
  ['trxIdSchema', 'abcdef123456', 'ABCDEF123456'],
  ['cardReferenceSchema', '000123/456789', '000123/456789'],
  ['cardReferenceSchema', 'rrn-701512', 'RRN-701512'],
  ['barcodeSchema', '4006381333931', '4006381333931'],
  ['serialSchema', ' a1 ', 'A1'],
  ['serialSchema', '194253401179', '194253401179'],
];

test.each(ACCEPTED_INPUTS)('%s reads %j as %j', (schemaName, input, expectedOutput) => {
  expect(fields[schemaName].parse(input)).toBe(expectedOutput);
});

test.each(ACCEPTED_INPUTS)('%s accepts its own output for %j', (schemaName, _input, output) => {
  expect(fields[schemaName].parse(output)).toBe(output);
});

test.each(['nameSchema', 'addressSchema', 'noteSchema', 'qrPayloadSchema', 'serialSchema'])(
  '%s accepts its own output for any text',
  schemaName => {
    const schema = fields[schemaName];
    const characters = fc.oneof(
      fc.constantFrom(' ', '\n', '\t', '\u0000', '\u200D', '\uD83D', '\uDCF1', 'ß', '৩'),
      fc.string({unit: 'binary', minLength: 1, maxLength: 1}),
    );
    const property = fc.property(fc.string({unit: characters}), input => {
      const {success, data} = schema.safeParse(input);
      fc.pre(success);

      expect(schema.parse(data)).toBe(data);
    });

    fc.assert(property, {seed: 1, numRuns: 300});
  },
);

test.each([
  ['nameSchema', ' \u0000 ', 'required'],
  ['emailSchema', 'owner@example', 'invalid_email'],
  ['slugSchema', 'nodi gadgets', 'invalid_slug'],
  ['slugSchema', '-nodi', 'invalid_slug'],
  ['oneTimeCodeSchema', '12345', 'invalid_code'],
  ['binSchema', '000123456', 'invalid_bin'],
  ['tinSchema', '1234567890123', 'invalid_tin'],
  ['nidSchema', '12345678901', 'invalid_nid'],
  ['phoneSchema', '01212345678', 'invalid_phone'],
  ['branchCodeSchema', 'BR10', 'invalid_branch_code'],
  ['trxIdSchema', 'ABC1234', 'invalid_trx_id'],
  ['trxIdSchema', 'ABCDEF1234567', 'invalid_trx_id'],
  ['trxIdSchema', 'ABCD-1234', 'invalid_trx_id'],
  ['cardReferenceSchema', '4111/1111/1111/1111', 'invalid_card_reference'],
  ['cardReferenceSchema', '4111 1111 1111 1111', 'invalid_card_reference'],
  ['serialSchema', ' ', 'required'],
  ['amountSchema', -1, 'invalid_amount'],
  ['amountSchema', 0.5, 'invalid_amount'],
  ['amountSchema', 1_00_00_00_000_00, 'amount_too_large'],
  ['positiveAmountSchema', 0, 'amount_not_positive'],
  ['ratePctSchema', 7.125, 'invalid_rate'],
  ['ratePctSchema', 100.01, 'invalid_rate'],
  ['lineQuantitySchema', 0, 'out_of_range: 1 to 999'],
  ['lineQuantitySchema', 1000, 'out_of_range: 1 to 999'],
])('%s refuses %j as %s', (schemaName, input, expectedCode) => {
  expect(fields[schemaName].safeParse(input).error?.issues[0].message).toBe(expectedCode);
});

describe.each([
  ['nameSchema', 120, 'name_too_long'],
  ['addressSchema', 300, 'address_too_long'],
  ['noteSchema', 2_000, 'note_too_long'],
  ['serialSchema', 40, 'serial_too_long'],
])('%s', (schemaName, maxLength, expectedCode) => {
  test(`accepts ${maxLength} characters`, () => {
    expect(fields[schemaName].parse('A'.repeat(maxLength))).toHaveLength(maxLength);
  });

  test('refuses one more character', () => {
    const result = fields[schemaName].safeParse('A'.repeat(maxLength + 1));

    expect(result.error?.issues[0].message).toBe(expectedCode);
  });
});

test('ratePctSchema accepts every rate with two decimals', () => {
  const rates = Array.from({length: 100_01}, (_, basisPoints) => basisPoints / 100);

  expect(rates.filter(rate => !fields.ratePctSchema.safeParse(rate).success)).toEqual([]);
});
