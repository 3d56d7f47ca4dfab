import {formatMoneyInput, LIMITS, parseMoney} from '@torit/domain';

/** The cash that the customer hands over. */
export type CashEntry =
  | {type: 'exact'}
  | {type: 'preset'; amountMinor: number}
  /** `text` is taka in ASCII digits and can end in a decimal point. */
  | {type: 'typed'; text: string};

export const EXACT_CASH: CashEntry = {type: 'exact'};

export const KEYPAD_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['.', '0', 'backspace'],
] as const;

export type KeypadKey = (typeof KEYPAD_ROWS)[number][number];

const LARGEST_NOTE_MINOR = 1_000_00;
const NOTE_AMOUNTS_MINOR = [100_00, 500_00, LARGEST_NOTE_MINOR];
const BUNDLE_AMOUNTS_MINOR = [5_000_00, 10_000_00];
const LIKELY_AMOUNT_COUNT = 3;

export function getTenderedAmount(entry: CashEntry, dueMinor: number): number {
  switch (entry.type) {
    case 'exact':
      return dueMinor;
    case 'preset':
      return entry.amountMinor;
    case 'typed':
      return parseMoney(entry.text) ?? 0;
  }
}

/** Returns the tendered taka in ASCII digits without separators. */
export function getCashText(entry: CashEntry, dueMinor: number): string {
  return entry.type === 'typed'
    ? entry.text
    : formatMoneyInput(getTenderedAmount(entry, dueMinor), 'en');
}

/** A key replaces an exact or preset amount. A key that would make the amount invalid is ignored. */
export function applyKeypadKey(entry: CashEntry, key: KeypadKey): CashEntry {
  const typedText = entry.type === 'typed' ? entry.text : '';
  if (key === 'backspace') {
    return typedText.length > 1 ? {type: 'typed', text: typedText.slice(0, -1)} : EXACT_CASH;
  }
  const text = `0${typedText}${key}`.replace(/^0+(?=\d)/, '');
  const amountMinor = parseMoney(text);
  return amountMinor === null || amountMinor > LIMITS.amountMinor ? entry : {type: 'typed', text};
}

function roundUpToMultiple(amountMinor: number, multipleMinor: number): number {
  return Math.ceil(amountMinor / multipleMinor) * multipleMinor;
}

/** Returns three round amounts above `dueMinor`, within the limit and in ascending order. */
export function listLikelyAmounts(dueMinor: number): number[] {
  const multiples =
    dueMinor > LARGEST_NOTE_MINOR
      ? [...NOTE_AMOUNTS_MINOR, ...BUNDLE_AMOUNTS_MINOR]
      : NOTE_AMOUNTS_MINOR;
  const nextNoteMinor = roundUpToMultiple(dueMinor + 1, LARGEST_NOTE_MINOR);
  const amounts = new Set([
    ...multiples.map(multipleMinor => roundUpToMultiple(dueMinor, multipleMinor)),
    ...[0, 1, 2].map(noteCount => nextNoteMinor + noteCount * LARGEST_NOTE_MINOR),
  ]);
  return [...amounts]
    .filter(amountMinor => amountMinor > dueMinor && amountMinor <= LIMITS.amountMinor)
    .slice(0, LIKELY_AMOUNT_COUNT)
    .sort((left, right) => left - right);
}
