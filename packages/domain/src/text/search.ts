import {LIMITS} from '../validation/limits';
import {convertToAsciiDigits} from './digits';

const QUANTITY_PREFIX_PATTERN = /^(\d+)(?:[x×*]|pcs?|ta|\s?(?:pcs|টা|টি|পিস))?\s/i;

interface SearchInput {
  quantity: number | null;
  query: string;
}

/** Normalizes indexed text and queries alike. Combining marks stay, as Bengali words need them. */
export function normalizeSearchText(text: string): string {
  return convertToAsciiDigits(text)
    .replace(/[\u200B-\u200D\u2060\uFEFF]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** Splits a leading `3 `, `3x ` or `৩টা ` from `input`. A number outside 1–999 stays in `query`. */
export function parseSearchInput(input: string): SearchInput {
  const text = input.trimStart();
  const [prefix = '', digitString = ''] =
    QUANTITY_PREFIX_PATTERN.exec(convertToAsciiDigits(text)) ?? [];
  const quantity = Number(digitString);
  if (quantity < 1 || quantity > LIMITS.lineQuantity) {
    return {quantity: null, query: text.trim()};
  }
  return {quantity, query: text.slice(prefix.length).trim()};
}

/** Returns null if `text` contains `words` as whole words in any letter case, or else `words`. */
export function omitIfContained(words: string | null, text: string): string | null {
  return words && ` ${text} `.toLowerCase().includes(` ${words} `.toLowerCase()) ? null : words;
}
