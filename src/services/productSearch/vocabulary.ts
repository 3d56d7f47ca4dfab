import {MultiMap} from './multiMap';
import {getInitialSound, listPronunciations, type Pronunciation} from './pronunciation';
import {PronunciationIndex} from './pronunciationIndex';
import {getLaterWord, groupByLaterWord, type Token} from './searchDocument';
import {isNumber} from './words';

/** Shorter text, and any number, matches only the start of a word. */
const TRIGRAM_LENGTH = 3;

export interface WordEntry<Item> {
  word: string;
  tokens: Token<Item>[];
  /** The `documentIndex` of each of `tokens`. Scanning these numbers loads no token. */
  documentIndexes: number[];
  /** Null until a query needs it, which is never for most words. */
  tokensByNextWord: MultiMap<Token<Item>> | null;
  /** A lower bound of the penalties of `tokens`. Removing a token does not raise it. */
  minTokenPenalty: number;
  pronunciations: Pronunciation[];
}

function listTrigrams(word: string): string[] {
  return Array.from({length: word.length - TRIGRAM_LENGTH + 1}, (_, index) =>
    word.slice(index, index + TRIGRAM_LENGTH),
  );
}

/**
 * An inverted index: the tokens of each word, and the words by spelling and by sound. A word stays
 * listed after its last token is removed, so a caller checks that it has tokens.
 */
export class Vocabulary<Item> {
  /** Changes whenever a token is added or removed. */
  version = 0;
  private readonly entriesByWord = new Map<string, WordEntry<Item>>();
  private readonly entriesByInitial = new MultiMap<WordEntry<Item>>();
  private readonly entriesByTrigram = new MultiMap<WordEntry<Item>>();
  private readonly pronunciationsByKey = new MultiMap<Pronunciation>();
  private readonly pronunciationsByInitialSound = new Map<string, PronunciationIndex>();

  addTokens(tokens: Token<Item>[]): void {
    for (let index = 0; index < tokens.length; index += 1) {
      const token = tokens[index];
      const entry = this.entriesByWord.get(token.word) ?? this.addEntry(token.word);
      entry.tokens.push(token);
      entry.documentIndexes.push(token.documentIndex);
      entry.tokensByNextWord?.addValue(getLaterWord(token, 1), token);
      entry.minTokenPenalty = Math.min(entry.minTokenPenalty, token.penalty);
    }
    this.version += 1;
  }

  removeToken(token: Token<Item>): void {
    const entry = this.getEntry(token.word);
    if (!entry) {
      return;
    }
    const tokenIndex = entry.tokens.indexOf(token);
    entry.tokens.splice(tokenIndex, 1);
    entry.documentIndexes.splice(tokenIndex, 1);
    entry.tokensByNextWord?.removeValue(getLaterWord(token, 1), token);
    this.version += 1;
  }

  getEntry(word: string): WordEntry<Item> | undefined {
    return this.entriesByWord.get(word);
  }

  countTokens(word: string): number {
    return this.entriesByWord.get(word)?.tokens.length ?? 0;
  }

  /** Groups the tokens of `word` by the word that follows them. */
  getTokensByNextWord(word: string): MultiMap<Token<Item>> {
    const entry = this.getEntry(word);
    if (!entry) {
      return new MultiMap();
    }
    entry.tokensByNextWord ??= groupByLaterWord(entry.tokens, 1);
    return entry.tokensByNextWord;
  }

  hasWord(word: string): boolean {
    return this.countTokens(word) > 0;
  }

  listEntriesContaining(text: string): WordEntry<Item>[] {
    return text.length < TRIGRAM_LENGTH || isNumber(text)
      ? this.entriesByInitial.getValues(text[0]).filter(entry => entry.word.startsWith(text))
      : this.entriesByTrigram
          .getValues(text.slice(0, TRIGRAM_LENGTH))
          .filter(entry => entry.word.includes(text));
  }

  /**
   * Returns a superset, with repeats, of the words one edit from `text`. An edit changes the initial
   * only if it is at the start, and then it leaves the second letter first or the end unchanged.
   */
  listWordsSpelledLike(text: string): string[] {
    const entries = [
      ...this.entriesByInitial.getValues(text[0]),
      ...this.entriesByTrigram.getValues(text.slice(-TRIGRAM_LENGTH)),
    ];
    return [...entries.map(entry => entry.word), text[1] + text[0] + text.slice(2)];
  }

  getPronunciations(word: string): Pronunciation[] {
    return this.entriesByWord.get(word)?.pronunciations ?? [];
  }

  getPronunciationsStartingLike(pronunciation: Pronunciation): PronunciationIndex {
    const initialSound = getInitialSound(pronunciation);
    return this.pronunciationsByInitialSound.get(initialSound) ?? new PronunciationIndex();
  }

  listPronunciationsWithKey({key}: Pronunciation): readonly Pronunciation[] {
    return this.pronunciationsByKey.getValues(key);
  }

  private addEntry(word: string): WordEntry<Item> {
    const entry: WordEntry<Item> = {
      word,
      tokens: [],
      documentIndexes: [],
      tokensByNextWord: null,
      minTokenPenalty: Infinity,
      pronunciations: isNumber(word) ? [] : listPronunciations(word),
    };
    this.entriesByWord.set(word, entry);
    this.entriesByInitial.addValue(word[0], entry);
    if (!isNumber(word)) {
      new Set(listTrigrams(word)).forEach(trigram =>
        this.entriesByTrigram.addValue(trigram, entry),
      );
    }
    this.addPronunciations(entry.pronunciations);
    return entry;
  }

  private addPronunciations(pronunciations: Pronunciation[]): void {
    for (const pronunciation of pronunciations) {
      this.pronunciationsByKey.addValue(pronunciation.key, pronunciation);
      const index = this.getPronunciationsStartingLike(pronunciation);
      index.addPronunciation(pronunciation);
      this.pronunciationsByInitialSound.set(getInitialSound(pronunciation), index);
    }
  }
}
