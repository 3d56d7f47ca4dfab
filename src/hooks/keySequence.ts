/** A longer pause between two keys starts a new sequence. */
const MAX_KEY_GAP_MS = 200;
/** A scanner sends a key every 5 to 50 ms. Fast typing on a keypad takes about 120 ms a key. */
const MAX_SCAN_KEY_INTERVAL_MS = 60;
/** Two thumbs can press a few keys almost at once. */
const MIN_SCAN_KEY_COUNT = 4;
/** The length of a UPC-A. No quantity or amount has this many digits. */
export const MIN_CODE_LENGTH = 12;

/** Consecutive changes of a text field without a pause. */
export interface KeySequence {
  /** The field's text before the first key. */
  initialText: string;
  latestText: string;
  startTimeMs: number;
  latestTimeMs: number;
  /** Excludes deletions, because a held Backspace repeats as fast as a scanner. */
  keyCount: number;
  isScan: boolean;
}

interface TextChange {
  previousText: string;
  text: string;
  timeMs: number;
}

export function isSequenceActive(sequence: KeySequence, timeMs: number): boolean {
  return timeMs - sequence.latestTimeMs <= MAX_KEY_GAP_MS;
}

function createSequence({previousText, timeMs}: TextChange): KeySequence {
  return {
    initialText: previousText,
    latestText: previousText,
    startTimeMs: timeMs,
    latestTimeMs: timeMs,
    keyCount: 0,
    isScan: false,
  };
}

/** Returns `previousSequence` with `change` appended, or a new sequence after a pause. */
export function appendChange(
  previousSequence: KeySequence | null,
  change: TextChange,
): KeySequence {
  const {text, timeMs} = change;
  const sequence =
    previousSequence && isSequenceActive(previousSequence, timeMs)
      ? previousSequence
      : createSequence(change);
  const isDeletion = text.length === sequence.latestText.length - 1;
  const keyCount = sequence.keyCount + (isDeletion ? 0 : 1);
  const isFast =
    keyCount >= MIN_SCAN_KEY_COUNT &&
    timeMs - sequence.startTimeMs <= (keyCount - 1) * MAX_SCAN_KEY_INTERVAL_MS;
  return {
    ...sequence,
    latestText: text,
    latestTimeMs: timeMs,
    keyCount,
    isScan: sequence.isScan || isFast || keyCount >= MIN_CODE_LENGTH,
  };
}
