// Turns a query into terms, each with every sequence of indexed words that it may mean.
import {listCorrections, listHomophones, type Correction} from './corrections';
import {STOP_WORDS, SYNONYMS, UNIT_SPELLINGS} from './lexicon';
import {findTextMatches, findWholeMatches, type TextMatch} from './textMatches';
import type {Vocabulary} from './vocabulary';
import {isBengali, isNumber, splitWords} from './words';

/** A correction is kept if it costs at most this much more than the likeliest. */
const COST_MARGINS: Record<Strictness, number> = {strict: 0.8, relaxed: 2};
/** At a higher cost, one word could pass for itself and a short word after it. */
const MAX_PAIR_COST = 1;
/** Fewer Latin letters beside a number are part of a model code, such as `a15`. */
const MIN_STANDALONE_WORD_LENGTH = 3;
const MAX_SPELLING_COUNT = 24;

/** `relaxed` is for a query whose `strict` reading matches no product. */
export type Strictness = 'strict' | 'relaxed';

/** A product must have one of the `matches` of every term. */
export interface QueryTerm<Item> {
  /** As typed, without separators. */
  text: string;
  matches: TextMatch<Item>[];
}

/** Returns the words of each term. A term ends at a space, and between two numbers as in `8/128`. */
export function splitTerms(normalizedQuery: string): string[][] {
  return normalizedQuery.split(' ').flatMap(text => {
    const terms: string[][] = [];
    splitWords(text).forEach((word, index, words) => {
      if (index === 0 || (isNumber(word.text) && isNumber(words[index - 1].text))) {
        terms.push([]);
      }
      terms[terms.length - 1].push(word.text);
    });
    return terms;
  });
}

/** Matches `amount` before any spelling of `unit`. Returns nothing if `unit` is no unit. */
export function findMeasureMatches<Item>(
  vocabulary: Vocabulary<Item>,
  amount: string,
  unit: string,
): TextMatch<Item>[] {
  const spellings = (isNumber(amount) && UNIT_SPELLINGS.get(unit)) || [];
  return spellings.flatMap(spelling => findWholeMatches(vocabulary, amount + spelling));
}

function listPlurals(text: string): string[] {
  return /[a-z]{3}$/.test(text) ? [`${text}s`, `${text.replace(/y$/, 'i')}es`] : [];
}

function listSingulars(text: string): string[] {
  if (!/[a-z]{2}[a-rt-z]s$|^(tv|pc|ac)s$/.test(text)) {
    return [];
  }
  const stems = [text.replace(/ies$/, 'y'), text.replace(/(s|x|ch|sh)es$/, '$1')];
  return [text.slice(0, -1), ...stems.filter(stem => stem !== text)];
}

function findPluralMatches<Item>(vocabulary: Vocabulary<Item>, text: string): TextMatch<Item>[] {
  return listPlurals(text)
    .filter(plural => vocabulary.hasWord(plural))
    .flatMap(plural => findWholeMatches(vocabulary, plural));
}

function findUncorrectedMatches<Item>(
  vocabulary: Vocabulary<Item>,
  words: string[],
): TextMatch<Item>[] {
  const text = words.join('');
  const matches = findTextMatches(vocabulary, text);
  // `micros` is the start of "Microsoft" and not the plural of "micro".
  const singulars = matches.some(match => match.coverage === 'prefix') ? [] : listSingulars(text);
  return [
    ...matches,
    ...singulars.flatMap(singular => findWholeMatches(vocabulary, singular)),
    ...findPluralMatches(vocabulary, text),
    ...(words.length === 2 ? findMeasureMatches(vocabulary, words[0], words[1]) : []),
  ];
}

function matchCorrection<Item>(
  vocabulary: Vocabulary<Item>,
  text: string,
  correctionRank: number,
): TextMatch<Item>[] {
  return [...findWholeMatches(vocabulary, text), ...findPluralMatches(vocabulary, text)].map(
    match => ({...match, correctionRank}),
  );
}

function selectTexts(corrections: Correction[], strictness: Strictness): string[] {
  const margin = COST_MARGINS[strictness];
  return corrections.filter(({cost}) => cost <= corrections[0].cost + margin).map(({text}) => text);
}

/** Returns spellings of a term such as `iphon15` that change its letters and keep its numbers. */
function correctLetters<Item>(vocabulary: Vocabulary<Item>, words: string[]): string[] {
  return words.reduce(
    (prefixes, word) => {
      const isFixed = isNumber(word) || (vocabulary.hasWord(word) && !isBengali(word));
      const corrections = isFixed ? [] : listCorrections(vocabulary, word);
      const spellings = new Set([word, ...corrections.map(({text}) => text)]);
      return prefixes
        .flatMap(prefix => [...spellings].map(spelling => prefix + spelling))
        .filter(text => findWholeMatches(vocabulary, text).length > 0)
        .slice(0, MAX_SPELLING_COUNT);
    },
    [''],
  );
}

/** Returns whether the shop's words explain a term as typed, so that it needs no correction. */
function isRecognized<Item>(
  text: string,
  matches: TextMatch<Item>[],
  strictness: Strictness,
): boolean {
  return matches.some(({coverage, words}) => {
    if (strictness === 'relaxed') {
      return coverage === 'whole' && words.length === 1;
    }
    // `chargerr` is a typo, although it also starts "Charger Red".
    return coverage === 'joinedPrefix'
      ? words[0].length >= MIN_STANDALONE_WORD_LENGTH && text.length > words[0].length + 1
      : coverage !== 'infix';
  });
}

function findSynonymMatches<Item>(vocabulary: Vocabulary<Item>, text: string): TextMatch<Item>[] {
  return [text, ...listSingulars(text)]
    .flatMap(form => SYNONYMS.get(form)?.filter(synonym => synonym !== form) ?? [])
    .flatMap(synonym => matchCorrection(vocabulary, synonym, 1));
}

function matchCorrections<Item>(vocabulary: Vocabulary<Item>, texts: string[]): TextMatch<Item>[] {
  return texts.flatMap((text, index) => matchCorrection(vocabulary, text, index + 1));
}

function findTermMatches<Item>(
  vocabulary: Vocabulary<Item>,
  words: string[],
  strictness: Strictness,
): TextMatch<Item>[] {
  const text = words.join('');
  const matches = [
    ...findUncorrectedMatches(vocabulary, words),
    ...findSynonymMatches(vocabulary, text),
  ];
  if (words.some(isNumber)) {
    return matches.length > 0
      ? matches
      : matchCorrections(vocabulary, correctLetters(vocabulary, words));
  }
  // ঘড়ি means a watch, whatever English word it sounds like.
  if (isBengali(text) && SYNONYMS.has(text) && strictness === 'strict') {
    return matches;
  }
  const isKnown = isRecognized(text, matches, strictness);
  const corrections = (isKnown ? listHomophones : listCorrections)(vocabulary, text);
  // `tivi` sounds exactly like TV, and is inside "productivity" only by chance.
  const hasExactSound = !isKnown && corrections.some(({cost}) => cost <= 0);
  return [
    ...matches.filter(
      match => !hasExactSound || match.coverage !== 'infix' || match.words[0].endsWith(text),
    ),
    ...matchCorrections(vocabulary, selectTexts(corrections, strictness)),
  ];
}

/** Returns what two adjacent terms match as one: `wi fi`, `m 170`, `25 watt` or হেড ফোন. */
function findPairMatches<Item>(
  vocabulary: Vocabulary<Item>,
  first: string,
  second: string,
): TextMatch<Item>[] {
  const text = first + second;
  if (/\d/.test(text)) {
    const measureMatches = findMeasureMatches(vocabulary, first, second);
    return measureMatches.length > 0 ? measureMatches : findWholeMatches(vocabulary, text);
  }
  const homophones = isBengali(first) ? listHomophones(vocabulary, text) : [];
  return [
    ...findSynonymMatches(vocabulary, text),
    ...(vocabulary.hasWord(text) ? findWholeMatches(vocabulary, text) : []),
    ...selectTexts(
      homophones.filter(({cost}) => cost <= MAX_PAIR_COST),
      'strict',
    ).flatMap(word => matchCorrection(vocabulary, word, 1)),
  ];
}

/** Drops stop words, and splits `redmi13` so that it can match "Redmi Note 13". */
function relaxTerms(termWords: string[][]): string[][] {
  const canStandAlone = (word: string): boolean =>
    isNumber(word) || (word.length >= MIN_STANDALONE_WORD_LENGTH && !UNIT_SPELLINGS.has(word));
  return termWords
    .filter(words => !STOP_WORDS.has(words.join('')))
    .flatMap(words => (words.every(canStandAlone) ? words.map(word => [word]) : [words]));
}

/** `termWords` is a result of `splitTerms`. */
export function resolveTerms<Item>(
  vocabulary: Vocabulary<Item>,
  termWords: string[][],
  strictness: Strictness,
): QueryTerm<Item>[] {
  const terms = (strictness === 'strict' ? termWords : relaxTerms(termWords)).map(words => ({
    text: words.join(''),
    matches: findTermMatches(vocabulary, words, strictness),
  }));
  for (let index = 1; index < terms.length; index += 1) {
    const pairMatches = findPairMatches(vocabulary, terms[index - 1].text, terms[index].text);
    terms[index - 1].matches.unshift(...pairMatches);
    terms[index].matches.unshift(...pairMatches);
  }
  return terms;
}
