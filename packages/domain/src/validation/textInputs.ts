// Adapters from the text of a form field to a field schema, so that each rule is declared once.
import {z} from 'zod';
import {parseMoney} from '../money/moneyText';
import {convertToAsciiDigits} from '../text/digits';
import {createIssueParams} from './validationCodes';

const requiredTextSchema = z.string().trim().min(1, createIssueParams('required'));

/** Returns a typed, non-negative decimal in either digit set, or null if `input` is not one. */
export function parseNumber(input: string): number | null {
  const numberText = convertToAsciiDigits(input).trim();
  return /^(\d+(\.\d*)?|\.\d+)$/.test(numberText) ? Number(numberText) : null;
}

/** Reads taka from text and validates the poisha with `schema`. */
export function createMoneyInputSchema(
  schema: z.ZodType<number, number>,
): z.ZodType<number, string> {
  return requiredTextSchema.transform(text => parseMoney(text) ?? NaN).pipe(schema);
}

export function createNumberInputSchema(
  schema: z.ZodType<number, number>,
): z.ZodType<number, string> {
  return requiredTextSchema.transform(text => parseNumber(text) ?? NaN).pipe(schema);
}

/** Reads blank text as null and validates any other text with `schema`. */
export function createOptionalInputSchema<Output>(
  schema: z.ZodType<Output, string>,
): z.ZodType<Output | null, string> {
  return z
    .string()
    .transform(text => (text.trim() === '' ? null : text))
    .pipe(schema.nullable());
}
