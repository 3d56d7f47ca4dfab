import {parseMoney} from '../money/moneyText';
import {convertToAsciiDigits} from '../text/digits';
import {LIMITS} from '../validation/limits';

const CURRENCY_MARK_PATTERN = /৳|tk\.?|bdt|taka|টাকা|\/[-=]$/g;
const GROUPING_SPACE_PATTERN = /(\d)[\s'’](?=\d{3}|\d{2}[\s'’]\d)/g;
const NEGATIVE_PATTERN = /^\((.*)\)$|^[-−–](.*)$|^(.*)(?:-|dr\.?)$/;
const POSITIVE_MARK_PATTERN = /^\+|cr\.?$/;

/** `1250,5`, `1.250,50` or `1.250.000`, none of which is valid with a decimal point. */
const DECIMAL_COMMA_PATTERN = /^[\d.]*,\d{1,2}$|^\d{1,3}(\.\d{2,3})+\.\d{3}$/;
const DECIMAL_POINT_PATTERN = /\.\d{1,2}$/;
/** `1,250` or `1.250`, whose value depends on the file's decimal separator. */
const SINGLE_GROUP_PATTERN = /^[1-9]\d{0,2}([.,])\d{3}$/;
const EXPONENT_PATTERN = /^\d\.(\d+)e\+?(\d+)$/;

export type DecimalSeparator = '.' | ',';

/** Expands `1.250e+03`, but not `1.25e+03`, which a spreadsheet may have rounded by whole taka. */
function expandExponent(numberText: string): string {
  const match = EXPONENT_PATTERN.exec(numberText);
  return match && match[1].length >= Number(match[2]) ? String(Number(numberText)) : numberText;
}

function splitSign(cell: string): {isNegative: boolean; numberText: string} {
  const text = convertToAsciiDigits(cell)
    .toLowerCase()
    .replace(CURRENCY_MARK_PATTERN, '')
    .replace(GROUPING_SPACE_PATTERN, '$1')
    .trim();
  const isNegative = NEGATIVE_PATTERN.test(text);
  const numberText = isNegative
    ? text.replace(NEGATIVE_PATTERN, '$1$2$3')
    : text.replace(POSITIVE_MARK_PATTERN, '');
  return {isNegative, numberText: expandExponent(numberText.trim())};
}

/** Returns a comma only if some amount has a decimal comma and none has a decimal point. */
export function detectDecimalSeparator(cells: string[]): DecimalSeparator {
  const hasMatch = (pattern: RegExp): boolean =>
    cells.some(cell => pattern.test(splitSign(cell).numberText));
  return !hasMatch(DECIMAL_POINT_PATTERN) && hasMatch(DECIMAL_COMMA_PATTERN) ? ',' : '.';
}

/** Returns the signed amount in poisha, or the reason why `cell` has none. */
export function parseAmountCell(
  cell: string,
  decimalSeparator: DecimalSeparator,
): number | 'invalid_amount' | 'ambiguous_amount' {
  const {isNegative, numberText} = splitSign(cell);
  const groupSeparator = SINGLE_GROUP_PATTERN.exec(numberText)?.[1];
  if (groupSeparator === decimalSeparator) {
    return 'ambiguous_amount';
  }
  const hasDecimalComma = groupSeparator === '.' || DECIMAL_COMMA_PATTERN.test(numberText);
  const decimalText = hasDecimalComma
    ? numberText.replace(/[.,]/g, separator => (separator === '.' ? ',' : '.'))
    : numberText;
  const amountMinor = parseMoney(decimalText.replace(/(\.\d{2})0+$/, '$1'));
  if (amountMinor === null || amountMinor > LIMITS.amountMinor) {
    return 'invalid_amount';
  }
  return isNegative && amountMinor > 0 ? -amountMinor : amountMinor;
}
