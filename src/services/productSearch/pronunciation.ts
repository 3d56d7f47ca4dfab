// Spells English and Bengali words in one phonetic alphabet: lower-case Latin letters, and `C` for
// the first sound of "charger". চার্জার, `charjar` and "charger" are all `Carjar`.
import {distance} from 'fastest-levenshtein';
import {isBengali} from './words';

export interface Pronunciation {
  word: string;
  sounds: string;
  consonants: string;
  /** The consonants, with those that spellings confuse merged. Similar words have equal keys. */
  key: string;
  /** Whether it names the word's letters, as এইচপি does for HP. */
  isSpelledOut: boolean;
}

type RewriteRule = [pattern: RegExp, replacement: string];

const MAX_ACRONYM_LENGTH = 4;
const LETTER_NAMES =
  'e bi si di i ef ji eiC ai je ke el em en o pi kiu ar es ti iu vi dabliu eks uai jed'.split(' ');

const CONSONANT_RULES: RewriteRule[] = [
  [/ph/g, 'f'],
  [/[bv]h/g, 'v'],
  [/igh|ai(?=e)/g, 'I'],
  [/^k(?=n)|^w(?=r)|g(?=n$)/g, ''],
  [/dg(?=e)/g, 'jj'],
  [/(.)(?:ss|[cst])i(?=on|al)/g, '$1s'],
  [/ture/g, 'Car'],
  [/chine/g, 'sin'],
  [/ch(?=[nr])|(e)ch/g, '$1k'],
  [/t?ch/g, 'C'],
  [/c(?=[eiy])|^x(?=i)/g, 's'],
  [/[cq]/g, 'k'],
  [/^x/, 'eks'],
  [/x/g, 'ks'],
  [/z|g(?=[eiy])/g, 'j'],
  [/([^aeiou])h/g, '$1'],
];

/** The other reading of ambiguous letters, as in "laser", "brother", "giga", "chef" and "xerox". */
const ALTERNATE_RULES: RewriteRule[] = [
  [/([aeiouw])s(?=[aeiouy]|$)/g, '$1z'],
  [/([aeiou])ther/g, '$1der'],
  [/(^|[gn])g(?=[eiy])/g, '$1gh'],
  [/^ch(?=[aeiou])/, 's'],
  [/^x(?=[aeiou])/, 'z'],
];

/** Reads romanized Bengali: `oyach` for "watch", and `fyan` for "fan". */
const ROMANIZED_RULES: RewriteRule[] = [
  [/^h?o(?=a)|oy(?=[ae])/g, 'w'],
  [/([^aeiou])ya/g, '$1a'],
];

/** `I` is the vowel of "light" and `A` that of "cable", so that no later rule rewrites them. */
const VOWEL_RULES: RewriteRule[] = [
  [/(^|[^aeiou])a(?=[^aeiouwy](?:l?e|ing))/g, '$1A'],
  [/(^|[^aeiou])[iy](?=[^aeiou]e|kro|fon)/g, '$1I'],
  [/([^aeiou])le(?=s?$)/, '$1ol'],
  [/([aeiouAI][^aeiou]+)e(?=s?$|less)/, '$1'],
  [/^([^aeiou]+)[iy]$/, '$1I'],
  [/(^|[^aeiou])u(?=[^aeiou]{2}|[^aeiou]$)/g, '$1a'],
  [/ead/g, 'ed'],
  [/ear/g, 'iar'],
  [/e[aey]|ie/g, 'i'],
  [/er|or$/g, 'ar'],
  [/air/g, 'ear'],
  [/a[iy]/g, 'e'],
  [/oa|au/g, 'o'],
  [/o[uw]/g, 'au'],
  [/oo|ue/g, 'u'],
];

/** Each group of Bengali letters precedes its sound. */
const BENGALI_SOUNDS = new Map(
  `অওো:o আা:a ইঈিী:i উঊুূ:u এে:e ঐৈ:oi ঔৌ:ou ঋৃ:ri কখ:k গঘ:g ঙং:ng চছ:C জঝয:j ঞণন:n টঠতথৎ:t ডঢদধ:d
    প:p ফ:f ব:b ভ:v ম:m র:r ল:l শষস:s হ:h`
    .split(/\s+/)
    .map(group => group.split(':'))
    .flatMap(([letters, sound]) => [...letters].map(letter => [letter, sound] as const)),
);

/** Normalized text has য় and ড় as a letter and a nukta, U+09BC. U+09CD joins two consonants. */
const BENGALI_RULES: RewriteRule[] = [
  [/[অএ]\u09CDযা?/g, 'আ'],
  [/\u09CDয(?=[ুূ])/g, 'ি'],
  [/\u09CDযা?/g, 'া'],
  [/[ডঢ]\u09BC/g, 'র'],
  [/ওয\u09BC?/g, 'উ'],
  [/ায\u09BC(?=া)/g, 'াই'],
  // A consonant with no vowel sign before another has the inherent vowel, marked `O`.
  [/([ক-হ])(?=[ক-হ]|ং)/g, '$1O'],
  [/য\u09BC(?![\u09BE-\u09CC])O?/g, 'ই'],
  [/য\u09BC/g, ''],
];

const KEY_RULES: RewriteRule[] = [
  [/n[gj]/g, 'n'],
  [/[aeiouh]/g, ''],
  [/C/g, 'k'],
  [/j/g, 'g'],
  [/v/g, 'b'],
];

const SEMIVOWEL_AND_MARKER_SOUNDS: Record<string, string> = {
  w: 'u',
  y: 'i',
  A: 'e',
  I: 'ai',
  O: 'o',
};

function applyRules(text: string, rules: RewriteRule[]): string {
  return rules.reduce((result, rule) => result.replace(rule[0], rule[1]), text);
}

function transliterateBengali(word: string): string {
  return (
    applyRules(word, BENGALI_RULES)
      .replace(/[^O]/g, letter => BENGALI_SOUNDS.get(letter) ?? '')
      // The inherent vowel is silent between two syllables: হেডফোন is `hedfon`.
      .replace(/([aeiouO][^aeiouO]{1,2})O(?=[^aeiouO]{1,2}[aeiouO])/g, '$1')
  );
}

function listSpellings(word: string): string[] {
  if (isBengali(word)) {
    // Many speakers write ছ for an s, and a vowel before an initial cluster: ইস্পিকার.
    const colloquialReading = word.replace(/ছ/g, 'স').replace(/^[ইএ](?=স\u09CD)/, '');
    return [...new Set([word, colloquialReading])].map(transliterateBengali).flatMap(spelling => [
      spelling,
      // ইউ spells a u. In an unfinished word, the last inherent vowel may turn out to be silent.
      spelling.replace(/iu/g, 'u').replace(/([aeiouO].+)O(?=.$)/, '$1'),
    ]);
  }
  if (word.length <= MAX_ACRONYM_LENGTH && !/[aeiouy]/.test(word)) {
    return [];
  }
  return (
    [...new Set([word, applyRules(word, ALTERNATE_RULES), applyRules(word, ROMANIZED_RULES)])]
      .map(reading => applyRules(reading, CONSONANT_RULES))
      // Brands and romanized Bengali have the vowels that they are written with.
      .flatMap(spelling => [applyRules(spelling, VOWEL_RULES), spelling])
  );
}

/** Returns the names of the letters of a short Latin `word`, or else an empty string. */
function spellOutLetters(word: string): string {
  const letters = word.length <= MAX_ACRONYM_LENGTH ? [...word] : [];
  return letters.map(letter => LETTER_NAMES[letter.charCodeAt(0) - 'a'.charCodeAt(0)]).join('');
}

function convertToSounds(spelling: string): string {
  return spelling
    .replace(/[wyAIO]/g, letter => SEMIVOWEL_AND_MARKER_SOUNDS[letter])
    .replace(/(.)\1+/g, '$1');
}

/** Returns the likely pronunciations of a normalized `word` that has no digits. */
export function listPronunciations(word: string): Pronunciation[] {
  const letterSounds = convertToSounds(spellOutLetters(word));
  const spellings = [...listSpellings(word).map(convertToSounds), letterSounds];
  return [...new Set(spellings)].filter(Boolean).map(sounds => ({
    word,
    sounds,
    consonants: sounds.replace(/[aeiouh]/g, ''),
    key: applyRules(sounds, KEY_RULES),
    isSpelledOut: sounds === letterSounds || word.length === 1,
  }));
}

/** Returns the first letter of the key, or `a` for any word that starts with a vowel or an h. */
export function getInitialSound({sounds, key}: Pronunciation): string {
  return 'aeiouh'.includes(sounds[0]) ? 'a' : key[0];
}

export function joinPronunciations(first: Pronunciation, second: Pronunciation): Pronunciation {
  return {
    word: first.word + second.word,
    sounds: first.sounds + second.sounds,
    consonants: first.consonants + second.consonants,
    key: first.key + second.key,
    isSpelledOut: first.isSpelledOut && second.isSpelledOut,
  };
}

function measureEditDistance(left: string, right: string): number {
  return left === right ? 0 : distance(left, right);
}

/** Returns an edit distance in which a vowel counts once and a consonant twice. */
export function measureDistance(left: Pronunciation, right: Pronunciation): number {
  return (
    measureEditDistance(left.sounds, right.sounds) +
    measureEditDistance(left.consonants, right.consonants)
  );
}

/** Like `measureDistance`, between `prefix` and as much of the start of `whole`. */
export function measurePrefixDistance(prefix: Pronunciation, whole: Pronunciation): number {
  return (
    measureEditDistance(prefix.sounds, whole.sounds.slice(0, prefix.sounds.length)) +
    measureEditDistance(prefix.consonants, whole.consonants.slice(0, prefix.consonants.length))
  );
}
