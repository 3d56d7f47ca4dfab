import {normalizeSearchText} from '@torit/domain';

const DIGIT = '[0-9০-৯]';
// Explicit ranges, because Babel expands `\p{L}` to a class that is slow without a JIT.
const LETTERS = '[a-zA-ZÀ-ÖØ-öø-\\u09E5\\u09F0-\\u1FFF\\u200C-\\u200D\\u3040-\\uD7FF]+';
const NUMBER = `${DIGIT}+(?:,${DIGIT}{3}(?!${DIGIT}))*(?:\\.${DIGIT}+)?`;
const SYMBOL = `["”″]|''|\\+(?!\\w)`;
const WORD_PATTERN = new RegExp(`${LETTERS}|${NUMBER}|(${SYMBOL})`, 'g');

/** A run of letters or a number: `A55` is the words `A` and `55`. */
export interface Word {
  text: string;
  start: number;
  end: number;
  /** Whether it follows the previous word without a separator. */
  isAttached: boolean;
}

export interface TextSegment {
  text: string;
  isMatched: boolean;
}

export function isNumber(word: string): boolean {
  return word[0] >= '0' && word[0] <= '9';
}

export function isBengali(word: string): boolean {
  return word[0] >= '\u0980' && word[0] <= '\u09FF';
}

/** Returns the word for the symbol in `S24+` or `32"`, or null for a closing quotation mark. */
function spellSymbol(symbol: string, previousWord: string): string | null {
  if (symbol === '+') {
    return 'plus';
  }
  return isNumber(normalizeSearchText(previousWord)) ? 'inch' : null;
}

export function splitWords(text: string): Word[] {
  const words: Word[] = [];
  let previous: Word | undefined;
  for (let match = WORD_PATTERN.exec(text); match; match = WORD_PATTERN.exec(text)) {
    const isAttached = previous?.end === match.index;
    let wordText: string | null = match[0].replace(/,/g, '');
    if (match[1]) {
      wordText = previous && isAttached ? spellSymbol(match[1], previous.text) : null;
    }
    if (wordText !== null) {
      previous = {text: wordText, start: match.index, end: WORD_PATTERN.lastIndex, isAttached};
      words.push(previous);
    }
  }
  return words;
}

export function listNormalizedWords(text: string): string[] {
  return splitWords(normalizeSearchText(text)).map(word => word.text);
}

/** Joins `words` for display: `slim 3` has a space, but `a15` and `25w` have none. */
export function formatWords(words: string[]): string {
  return words
    .join(' ')
    .replace(/\b([a-z]{1,2}) (?=\d)/g, '$1')
    .replace(/(\d) (?=[a-z]{1,2}\b)/g, '$1');
}

/** Splits a displayed `text` around each run of words that spells one of `matchedWords`. */
export function splitMatchedText(text: string, matchedWords: string[]): TextSegment[] {
  const words = splitWords(text).map(word => ({...word, text: normalizeSearchText(word.text)}));
  const segments: TextSegment[] = [];
  let offset = 0;
  words.forEach(({start}, firstIndex) => {
    let spelling = '';
    for (const {text: wordText, end} of words.slice(firstIndex)) {
      spelling += wordText;
      if (end > offset && matchedWords.includes(spelling)) {
        segments.push(
          {text: text.slice(offset, start), isMatched: false},
          {text: text.slice(Math.max(start, offset), end), isMatched: true},
        );
        offset = end;
      }
    }
  });
  segments.push({text: text.slice(offset), isMatched: false});
  return segments.filter(segment => segment.text !== '');
}
