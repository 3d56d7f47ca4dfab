import {localizeDigits, normalizeDigitString, normalizeSearchText} from '@torit/domain';
import {or, sql, type SQL} from 'drizzle-orm';
import type {SQLiteColumn} from 'drizzle-orm/sqlite-core';

// SQLite has no Unicode normalization. These are the sequences in Bengali text that
// `normalizeSearchText` rewrites: nukta letters and two-part vowel signs.
const REWRITTEN_SEQUENCES = [...'\u09DC\u09DD\u09DF', '\u09C7\u09BE', '\u09C7\u09D7'];
const JOINERS = ['\u200C', '\u200D'];
const BENGALI_CHARACTER_PATTERN = /[\u0980-\u09FF]/;

/**
 * Holds if `column` contains `term`, which `normalizeSearchText` has normalized. Each `replace`
 * copies every row's text, so only the sequences that can affect `term` are rewritten.
 */
export function matchSearchTerm(column: SQLiteColumn, term: string): SQL | undefined {
  const sequences = [
    ...(BENGALI_CHARACTER_PATTERN.test(term) ? JOINERS : []),
    ...REWRITTEN_SEQUENCES.filter(sequence => term.includes(normalizeSearchText(sequence))),
  ];
  const normalizedText = sequences.reduce(
    (text, sequence) => sql`replace(${text}, ${sequence}, ${normalizeSearchText(sequence)})`,
    sql`${column}`,
  );
  const pattern = `%${term.replace(/[%_!]/g, '!$&')}%`;
  const digitSetPatterns = [...new Set([pattern, localizeDigits(pattern, 'bn')])];
  return or(
    ...digitSetPatterns.map(likePattern => sql`${normalizedText} like ${likePattern} escape '!'`),
  );
}

/** Holds if the phone number in `column` contains `searchText`, which may have the country code. */
export function matchPhoneSubstring(column: SQLiteColumn, searchText: string): SQL | undefined {
  const digitString = normalizeDigitString(searchText).replace(/^(\+88|(00)?88(?=01\d{4}))/, '');
  return /^\d+$/.test(digitString) ? sql`instr(${column}, ${digitString})` : undefined;
}
