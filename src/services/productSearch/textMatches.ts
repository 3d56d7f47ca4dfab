// Finds text in the vocabulary as it is spelled, ignoring the separators between words.
import type {MultiMap} from './multiMap';
import {groupByLaterWord, type Token} from './searchDocument';
import type {Vocabulary, WordEntry} from './vocabulary';
import {isNumber} from './words';

/** How much of the matched words the text covers. `joinedPrefix` ends inside a later word. */
export type Coverage = 'whole' | 'prefix' | 'joinedPrefix' | 'infix';

/** A sequence of words that some text matches, and where the sequence occurs. */
export interface TextMatch<Item> {
  words: string[];
  /** The first token of each occurrence. */
  tokens: readonly Token<Item>[];
  /** The `documentIndex` of each of `tokens`. */
  documentIndexes: readonly number[];
  /** A lower bound of the penalties of `tokens`. */
  minTokenPenalty: number;
  coverage: Coverage;
  /** 0 if the text is what was typed, 1 for its likeliest correction, and so on. */
  correctionRank: number;
}

/** Returns the matches in which `remainingText` follows an occurrence of `words`. */
function extendMatch<Item>(
  words: string[],
  tokensByNextWord: MultiMap<Token<Item>>,
  remainingText: string,
): TextMatch<Item>[] {
  const matches: TextMatch<Item>[] = [];
  const [initial] = remainingText;
  for (const word of tokensByNextWord.listKeys().filter(key => key[0] === initial)) {
    const tokens = tokensByNextWord.getValues(word);
    if (word.startsWith(remainingText) && tokens.length > 0) {
      const coverage = word === remainingText ? 'whole' : 'joinedPrefix';
      matches.push({
        words: [...words, word],
        tokens,
        documentIndexes: tokens.map(token => token.documentIndex),
        minTokenPenalty: 0,
        coverage,
        correctionRank: 0,
      });
    } else if (remainingText.startsWith(word)) {
      const laterTokens = groupByLaterWord(tokens, words.length + 1);
      matches.push(...extendMatch([...words, word], laterTokens, remainingText.slice(word.length)));
    }
  }
  return matches;
}

function getCoverage(word: string, text: string): Coverage {
  if (word === text) {
    return 'whole';
  }
  return word.startsWith(text) ? 'prefix' : 'infix';
}

function matchWords<Item>(entries: WordEntry<Item>[], text: string): TextMatch<Item>[] {
  return entries
    .filter(entry => entry.tokens.length > 0)
    .map(({word, tokens, documentIndexes, minTokenPenalty}) => ({
      words: [word],
      tokens,
      documentIndexes,
      minTokenPenalty,
      coverage: getCoverage(word, text),
      correctionRank: 0,
    }));
}

function matchSequences<Item>(vocabulary: Vocabulary<Item>, text: string): TextMatch<Item>[] {
  const matches: TextMatch<Item>[] = [];
  for (let length = 1; length < text.length; length += 1) {
    const word = text.slice(0, length);
    if (vocabulary.hasWord(word)) {
      matches.push(
        ...extendMatch([word], vocabulary.getTokensByNextWord(word), text.slice(length)),
      );
    }
  }
  return matches;
}

/** Returns whether `match` reads two numbers as one, as `a15` would in "A1 5G". */
function joinsNumbers<Item>({words}: TextMatch<Item>): boolean {
  return words.some((word, index) => index > 0 && isNumber(word) && isNumber(words[index - 1]));
}

/** Shorter text is more likely one number that the shop lacks than two without their separator. */
const MIN_JOINED_NUMBERS_LENGTH = 5;

/** Returns the words that contain `text`, and the sequences of words that start with it. */
export function findTextMatches<Item>(
  vocabulary: Vocabulary<Item>,
  text: string,
): TextMatch<Item>[] {
  const sequenceMatches = matchSequences(vocabulary, text);
  const matches = [
    ...matchWords(vocabulary.listEntriesContaining(text), text),
    ...sequenceMatches.filter(match => !joinsNumbers(match)),
  ];
  return matches.length === 0 && text.length >= MIN_JOINED_NUMBERS_LENGTH
    ? sequenceMatches
    : matches;
}

/** Returns the words and sequences of words that spell exactly `text`. */
export function findWholeMatches<Item>(
  vocabulary: Vocabulary<Item>,
  text: string,
): TextMatch<Item>[] {
  const entry = vocabulary.getEntry(text);
  return [...matchWords(entry ? [entry] : [], text), ...matchSequences(vocabulary, text)].filter(
    match => match.coverage === 'whole' && !joinsNumbers(match),
  );
}
