import type {Language} from '../entities/shop';
import {convertToAsciiDigits, groupDigits, localizeDigits} from '../text/digits';

export const POISHA_PER_TAKA = 100;

const CURRENCY_MARK_PATTERN = /^(৳|tk\.?|bdt|taka|টাকা)|(৳|tk\.?|bdt|taka|টাকা|\/[-=])$/gi;

// The last comma must precede three digits: `12,50` is refused instead of being read as 1250.
const AMOUNT_PATTERN = /^(?=\.?\d)(\d*|\d{1,3}(?:,\d{2,3})*,\d{3})(?:\.(\d{0,2}))?$/;

/** Returns a typed, non-negative taka amount in poisha, or null if `input` is not one. */
export function parseMoney(input: string): number | null {
  const amountText = convertToAsciiDigits(input).trim().replace(CURRENCY_MARK_PATTERN, '').trim();
  const match = AMOUNT_PATTERN.exec(amountText);
  if (!match) {
    return null;
  }
  const [, takaText = '', poishaText = ''] = match;
  const amountMinor = Number(takaText.replace(/,/g, '') + poishaText.padEnd(2, '0'));
  return Number.isSafeInteger(amountMinor) ? amountMinor : null;
}

/** Returns taka in ASCII digits without separators, such as `-1250.50`. */
export function formatDecimalAmount(amountMinor: number): string {
  const digitString = String(Math.abs(amountMinor)).padStart(3, '0');
  return `${amountMinor < 0 ? '-' : ''}${digitString.slice(0, -2)}.${digitString.slice(-2)}`;
}

/** Returns taka with lakh grouping and no currency sign, such as `1,23,456.00`. */
export function formatAmount(amountMinor: number, language: Language): string {
  return localizeDigits(groupDigits(formatDecimalAmount(amountMinor)), language);
}

/** Returns taka with lakh grouping and the currency sign, such as `৳1,23,456.00`. */
export function formatMoney(amountMinor: number, language: Language): string {
  return `${amountMinor < 0 ? '-' : ''}৳${formatAmount(Math.abs(amountMinor), language)}`;
}

/** Returns the initial text of an amount field, such as `1250` or `1250.50`. */
export function formatMoneyInput(amountMinor: number, language: Language): string {
  return localizeDigits(formatDecimalAmount(amountMinor).replace(/\.00$/, ''), language);
}
