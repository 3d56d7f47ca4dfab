import {MultiMap} from './multiMap';
import type {Pronunciation} from './pronunciation';

/** Finds pronunciations by a part of their key. */
export class PronunciationIndex {
  private readonly pronunciationsByKey = new MultiMap<Pronunciation>();
  private readonly pronunciationsByKeyPrefix = new MultiMap<Pronunciation>();
  private readonly keysByLength = new MultiMap<string>();

  addPronunciation(pronunciation: Pronunciation): void {
    const {key} = pronunciation;
    if (this.listByKey(key).length === 0) {
      this.keysByLength.addValue(String(key.length), key);
    }
    this.pronunciationsByKey.addValue(key, pronunciation);
    for (let length = 0; length <= key.length; length += 1) {
      this.pronunciationsByKeyPrefix.addValue(key.slice(0, length), pronunciation);
    }
  }

  listByKey(key: string): readonly Pronunciation[] {
    return this.pronunciationsByKey.getValues(key);
  }

  listByKeyPrefix(prefix: string): readonly Pronunciation[] {
    return this.pronunciationsByKeyPrefix.getValues(prefix);
  }

  /** Returns the distinct keys whose length is within one of `length`. */
  listKeysNearLength(length: number): string[] {
    return [length - 1, length, length + 1].flatMap(keyLength =>
      this.keysByLength.getValues(String(keyLength)),
    );
  }
}
