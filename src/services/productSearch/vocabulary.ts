import {MultiMap} from './multiMap';
import {getInitialSound, listPronunciations, type Pronunciation} from './pronunciation';
import {getLaterWord, type Token} from './searchDocument';
import {isNumber} from './words';

/** Shorter text, and any number, matches only the start of a word. */
const TRIGRAM_LENGTH = 3;

/**
 * An inverted index: the tokens of each word, and the words by spelling and by sound. A word stays
 * listed after its last token is removed, so a caller checks that it has tokens.
 */
export class Vocabulary<Item> {
  /** Changes whenever a token is added or removed. */
  version = 0;
  private readonly tokensByWord = new MultiMap<Token<Item>>();
  private readonly tokensByWordPair = new Map<string, MultiMap<Token<Item>>>();
  private readonly wordsByInitial = new MultiMap<string>();
  private readonly wordsByTrigram = new MultiMap<string>();
  private readonly pronunciationsByWord = new Map<string, Pronunciation[]>();
  private readonly pronunciationsByKey = new MultiMap<Pronunciation>();
  private readonly pronunciationsByInitialSound = new MultiMap<Pronunciation>();

  addToken(token: Token<Item>): void {
    if (!this.pronunciationsByWord.has(token.word)) {
      this.addWord(token.word);
    }
    this.tokensByWord.addValue(token.word, token);
    this.getTokensByNextWord(token.word).addValue(getLaterWord(token, 1), token);
    this.version += 1;
  }

  removeToken(token: Token<Item>): void {
    this.tokensByWord.removeValue(token.word, token);
    this.getTokensByNextWord(token.word).removeValue(getLaterWord(token, 1), token);
    this.version += 1;
  }

  getTokens(word: string): readonly Token<Item>[] {
    return this.tokensByWord.getValues(word);
  }

  /** Groups the tokens of `word` by the word that follows them. */
  getTokensByNextWord(word: string): MultiMap<Token<Item>> {
    return this.tokensByWordPair.get(word) ?? new MultiMap();
  }

  hasWord(word: string): boolean {
    return this.getTokens(word).length > 0;
  }

  listWordsContaining(text: string): string[] {
    return text.length < TRIGRAM_LENGTH || isNumber(text)
      ? this.wordsByInitial.getValues(text[0]).filter(word => word.startsWith(text))
      : this.wordsByTrigram
          .getValues(text.slice(0, TRIGRAM_LENGTH))
          .filter(word => word.includes(text));
  }

  /**
   * Returns a superset, with repeats, of the words one edit from `text`. An edit changes the initial
   * only if it is at the start, and then it leaves the second letter first or the end unchanged.
   */
  listWordsSpelledLike(text: string): string[] {
    return [
      ...this.wordsByInitial.getValues(text[0]),
      ...this.wordsByTrigram.getValues(text.slice(-TRIGRAM_LENGTH)),
      text[1] + text[0] + text.slice(2),
    ];
  }

  getPronunciations(word: string): Pronunciation[] {
    return this.pronunciationsByWord.get(word) ?? [];
  }

  listPronunciationsStartingLike(pronunciation: Pronunciation): readonly Pronunciation[] {
    return this.pronunciationsByInitialSound.getValues(getInitialSound(pronunciation));
  }

  listPronunciationsWithKey({key}: Pronunciation): readonly Pronunciation[] {
    return this.pronunciationsByKey.getValues(key);
  }

  private addWord(word: string): void {
    this.tokensByWordPair.set(word, new MultiMap());
    this.wordsByInitial.addValue(word[0], word);
    if (isNumber(word)) {
      this.pronunciationsByWord.set(word, []);
      return;
    }
    const trigrams = Array.from({length: word.length - TRIGRAM_LENGTH + 1}, (_, index) =>
      word.slice(index, index + TRIGRAM_LENGTH),
    );
    new Set(trigrams).forEach(trigram => this.wordsByTrigram.addValue(trigram, word));
    const pronunciations = listPronunciations(word);
    this.pronunciationsByWord.set(word, pronunciations);
    for (const pronunciation of pronunciations) {
      this.pronunciationsByKey.addValue(pronunciation.key, pronunciation);
      this.pronunciationsByInitialSound.addValue(getInitialSound(pronunciation), pronunciation);
    }
  }
}
