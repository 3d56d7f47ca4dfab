// Proposes words of the shop's own vocabulary for a typed word, by spelling and by sound.
import {
  joinPronunciations,
  listPronunciations,
  measureDistance,
  measurePrefixDistance,
  type Pronunciation,
} from './pronunciation';
import {TopList} from './topList';
import type {Vocabulary} from './vocabulary';
import {isBengali} from './words';

const MIN_LATIN_LENGTH = 3;
/** Replacing or dropping a letter of a shorter word gives another word, such as `gtx` for `rtx`. */
const MIN_FREE_EDIT_LENGTH = 4;
/** Fewer sounds are too few for two words. */
const MIN_COMPOUND_SOUND_COUNT = 4;
const MAX_WORD_LENGTH = 30;
const MAX_CORRECTION_COUNT = 12;
const MAX_CACHED_WORD_COUNT = 32;

// Costs are in the unit of `measureDistance`: one wrong vowel.
const TYPO_COSTS = {omission: 0.5, transposition: 0.5, insertion: 0.6, substitution: 0.7};
const UNFINISHED_TYPO_COST = 2.5;
const UNFINISHED_SOUND_COST = 0.9;
const COMPOUND_COST = 0.5;
/** Subtracted for each tenfold increase in a word's occurrences. */
const FREQUENCY_DISCOUNT = 0.35;
/** A correction at most this costly makes the search for compounds unnecessary. */
const CONFIDENT_COST = 1;

type TypoType = keyof typeof TYPO_COSTS;

export interface Correction {
  /** One word, or two adjacent words joined. */
  text: string;
  cost: number;
}

function matchesText(word: string, text: string, allowsPrefix: boolean): boolean {
  return allowsPrefix ? word.startsWith(text) : word === text;
}

/** Returns the one edit that turns `word`, or a prefix of it, into `typed`; else null. */
function identifyTypo(typed: string, word: string, allowsPrefix: boolean): TypoType | null {
  let index = 0;
  while (index < typed.length && typed[index] === word[index]) {
    index += 1;
  }
  const isSwapped = typed[index] === word[index + 1] && typed[index + 1] === word[index];
  if (isSwapped && matchesText(word.slice(index + 2), typed.slice(index + 2), allowsPrefix)) {
    return 'transposition';
  }
  if (matchesText(word.slice(index + 1), typed.slice(index), allowsPrefix)) {
    return 'omission';
  }
  if (typed.length < MIN_FREE_EDIT_LENGTH) {
    return null;
  }
  const typedSuffix = typed.slice(index + 1);
  if (matchesText(word.slice(index), typedSuffix, allowsPrefix)) {
    return 'insertion';
  }
  return matchesText(word.slice(index + 1), typedSuffix, allowsPrefix) ? 'substitution' : null;
}

function listTypoCorrections<Item>(vocabulary: Vocabulary<Item>, typed: string): Correction[] {
  const [, secondLetter, thirdLetter] = typed;
  return (
    vocabulary
      .listWordsSpelledLike(typed)
      // One edit cannot remove both letters from the word's first four. This test is the cheaper one.
      .filter(
        word =>
          word[1] === secondLetter ||
          word[2] === secondLetter ||
          word[1] === thirdLetter ||
          word[2] === thirdLetter,
      )
      .filter(word => identifyTypo(typed, word, true) !== null)
      .flatMap(word => {
        const typoType = identifyTypo(typed, word, false);
        if (typoType) {
          return {text: word, cost: TYPO_COSTS[typoType]};
        }
        return typed.length < MIN_FREE_EDIT_LENGTH ? [] : {text: word, cost: UNFINISHED_TYPO_COST};
      })
  );
}

/** Returns the cost of reading `typed` as `candidate` or as its start, or Infinity. */
function measureSoundCost(
  typed: Pronunciation,
  candidate: Pronunciation,
  maxDistance: number,
): number {
  // Letters that only sound alike spell another acronym or model code.
  if (candidate.isSpelledOut && candidate.sounds !== typed.sounds) {
    const isUnfinished = candidate.word.length > 2 && candidate.sounds.startsWith(typed.sounds);
    return isUnfinished ? UNFINISHED_SOUND_COST : Infinity;
  }
  const distance = candidate.key === typed.key ? measureDistance(typed, candidate) : Infinity;
  if (distance <= maxDistance) {
    return distance;
  }
  if (candidate.sounds.startsWith(typed.sounds)) {
    return UNFINISHED_SOUND_COST;
  }
  // One consonant starts too many words to allow for a wrong vowel after it.
  const isComparable =
    typed.key.length > 1 || (typed.sounds.length > 2 && typed.sounds[1] === candidate.sounds[1]);
  const prefixDistance = isComparable ? measurePrefixDistance(typed, candidate) : Infinity;
  return prefixDistance <= maxDistance ? prefixDistance + UNFINISHED_SOUND_COST : Infinity;
}

interface SoundSearch<Item> {
  vocabulary: Vocabulary<Item>;
  typed: Pronunciation;
  maxDistance: number;
}

function listSameKeyWords<Item>({vocabulary, typed, maxDistance}: SoundSearch<Item>): Correction[] {
  return vocabulary
    .getPronunciationsStartingLike(typed)
    .listByKeyPrefix(typed.key)
    .map(candidate => ({
      text: candidate.word,
      cost: measureSoundCost(typed, candidate, maxDistance),
    }))
    .filter(({cost}) => cost < Infinity);
}

/** Returns the words that sound like `typed` but for one consonant. */
function listNearKeyWords<Item>({vocabulary, typed, maxDistance}: SoundSearch<Item>): Correction[] {
  if (typed.key.length < MIN_LATIN_LENGTH) {
    return [];
  }
  const pronunciations = vocabulary.getPronunciationsStartingLike(typed);
  return pronunciations
    .listKeysNearLength(typed.key.length)
    .filter(key => identifyTypo(typed.key, key, false) !== null)
    .flatMap(key => pronunciations.listByKey(key))
    .map(candidate => ({text: candidate.word, cost: measureDistance(typed, candidate)}))
    .filter(({cost}) => cost <= maxDistance);
}

/** Returns the pairs of adjacent words that sound like `typed`: "pen drive" for পেনড্রাইভ. */
function listCompounds<Item>({vocabulary, typed, maxDistance}: SoundSearch<Item>): Correction[] {
  if (typed.sounds.length < MIN_COMPOUND_SOUND_COUNT) {
    return [];
  }
  const pronunciations = vocabulary.getPronunciationsStartingLike(typed);
  const firstWords = Array.from(typed.key, (_, length) => typed.key.slice(0, length))
    .flatMap(keyPrefix => pronunciations.listByKey(keyPrefix))
    .filter(first => measurePrefixDistance(first, typed) <= (first.key.length > 1 ? 1 : 0));
  const compounds: Correction[] = [];
  for (const first of firstWords) {
    const remainingKey = typed.key.slice(first.key.length);
    for (const word of vocabulary.getTokensByNextWord(first.word).listKeys()) {
      for (const second of vocabulary.getPronunciations(word)) {
        if (second.key.startsWith(remainingKey)) {
          const cost = measureSoundCost(typed, joinPronunciations(first, second), maxDistance);
          compounds.push({text: first.word + word, cost: cost + COMPOUND_COST});
        }
      }
    }
  }
  return compounds.filter(({cost}) => cost < Infinity);
}

function createSoundSearches<Item>(
  vocabulary: Vocabulary<Item>,
  word: string,
): SoundSearch<Item>[] {
  // A transliteration keeps fewer of a word's vowels than a Latin spelling does.
  const distancePerSound = isBengali(word) ? 0.5 : 0.4;
  return listPronunciations(word).map(typed => ({
    vocabulary,
    typed,
    maxDistance: Math.floor(Math.min(typed.sounds.length, word.length + 1) * distancePerSound),
  }));
}

/** Returns the cheapest distinct `corrections`, of which a frequent word is the likelier. */
function selectCorrections<Item>(
  vocabulary: Vocabulary<Item>,
  corrections: Correction[],
): Correction[] {
  const cheapest = new TopList<Correction>(MAX_CORRECTION_COUNT);
  for (const {text, cost: editCost} of corrections) {
    const cost = editCost - FREQUENCY_DISCOUNT * Math.log10(vocabulary.countTokens(text) + 1);
    cheapest.addValue({text, cost}, cost, text);
  }
  return cheapest.listValues();
}

function computeCorrections<Item>(vocabulary: Vocabulary<Item>, word: string): Correction[] {
  const isShort = word.length < MIN_LATIN_LENGTH;
  if (word.length > MAX_WORD_LENGTH || (isShort && !isBengali(word))) {
    return [];
  }
  const searches = createSoundSearches(vocabulary, word);
  const isUsable = ({text}: Correction): boolean => vocabulary.hasWord(text);
  const corrections = [
    ...(isShort ? [] : listTypoCorrections(vocabulary, word)),
    ...searches.flatMap(listSameKeyWords),
  ].filter(isUsable);
  if (!corrections.some(({cost}) => cost <= CONFIDENT_COST)) {
    corrections.push(
      ...searches.flatMap(listNearKeyWords).filter(isUsable),
      ...searches.flatMap(listCompounds),
    );
  }
  return selectCorrections(vocabulary, corrections);
}

function computeHomophones<Item>(vocabulary: Vocabulary<Item>, word: string): Correction[] {
  if (word.length < MIN_LATIN_LENGTH) {
    return [];
  }
  const searches = createSoundSearches(vocabulary, word);
  if (isBengali(word)) {
    const corrections = searches.flatMap(listSameKeyWords).filter(({text}) => !isBengali(text));
    return selectCorrections(vocabulary, corrections);
  }
  const isIndexed = vocabulary.hasWord(word);
  const corrections = searches.flatMap(({typed, maxDistance}) =>
    vocabulary
      .listPronunciationsWithKey(typed)
      .map(candidate => ({text: candidate.word, cost: measureDistance(typed, candidate)}))
      .filter(({text, cost}) => (isBengali(text) ? cost < maxDistance : cost === 0 && !isIndexed)),
  );
  return selectCorrections(vocabulary, corrections);
}

type Corrector = <Item>(vocabulary: Vocabulary<Item>, word: string) => Correction[];

/** Caches the latest results, because each keystroke repeats the words before the last. */
function cacheResults(corrector: Corrector): Corrector {
  const caches = new WeakMap<object, {version: number; results: Map<string, Correction[]>}>();
  return (vocabulary, word) => {
    let cache = caches.get(vocabulary);
    if (cache?.version !== vocabulary.version || cache.results.size > MAX_CACHED_WORD_COUNT) {
      cache = {version: vocabulary.version, results: new Map()};
      caches.set(vocabulary, cache);
    }
    const corrections = cache.results.get(word) ?? corrector(vocabulary, word);
    cache.results.set(word, corrections);
    return corrections;
  };
}

/** Returns what an unknown word without digits may have been meant as, likeliest first. */
export const listCorrections = cacheResults(computeCorrections);

/**
 * Returns what else a known word may mean, likeliest first: words of the other script that sound
 * like it and, if it is only a prefix such as `soni`, words that sound the same.
 */
export const listHomophones = cacheResults(computeHomophones);
