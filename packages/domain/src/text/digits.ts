import type {Language} from '../entities/shop';

const BENGALI_DIGITS = '০১২৩৪৫৬৭৮৯';

export function convertToAsciiDigits(text: string): string {
  return text.replace(/[০-৯]/g, digit => String(BENGALI_DIGITS.indexOf(digit)));
}

/** Replaces the ASCII digits of `value` with the digits of `language`. */
export function localizeDigits(value: string | number, language: Language): string {
  const text = String(value);
  return language === 'bn'
    ? text.replace(/\d/g, digit => BENGALI_DIGITS.charAt(Number(digit)))
    : text;
}

/** Inserts lakh separators into the integer part of `decimalText`: `123456.50` is `1,23,456.50`. */
export function groupDigits(decimalText: string): string {
  return decimalText.replace(/\d+/, integerPart =>
    integerPart.replace(/\B(?=(\d{2})*\d{3}$)/g, ','),
  );
}

export function formatNumber(value: number, language: Language): string {
  return localizeDigits(groupDigits(String(value)), language);
}
