import {LIMITS} from '../validation/limits';
import {convertToAsciiDigits} from './digits';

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

/** Splits a leading quantity from `input`. A number outside 1–999 stays in `query`. */
export function parseSearchInput(input: string): SearchInput {
  const text = input.trimStart();
  const prefix = /^\d+\s/.exec(convertToAsciiDigits(text))?.[0] ?? '';
  const quantity = Number(prefix);
  if (quantity < 1 || quantity > LIMITS.lineQuantity) {
    return {quantity: null, query: text.trim()};
  }
  return {quantity, query: text.slice(prefix.length).trim()};
}

/** Returns null if `text` contains `words` as whole words in any letter case, or else `words`. */
export function omitIfContained(words: string | null, text: string): string | null {
  return words && ` ${text} `.toLowerCase().includes(` ${words} `.toLowerCase()) ? null : words;
}
