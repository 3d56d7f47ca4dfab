// The match with the lowest total penalty ranks first.
import type {TokenRole} from './searchDocument';
import type {Coverage} from './textMatches';

/** Each weight outweighs all of those after it. */
export const WEIGHTS = {
  correction: 1e13,
  notDevice: 1e12,
  numberCoverage: 1e10,
  outOfStock: 1e9,
  wordCoverage: 1e6,
  context: 1e3,
  nameWord: 1,
};

export const COVERAGE_PENALTIES: Record<Coverage, number> = {
  whole: 0,
  prefix: 2,
  joinedPrefix: 4,
  infix: 6,
};
/** A coverage penalty for words that are part of a code, as `13` is in `13C`. */
export const CODE_PART_PENALTY = 1;

// Context penalties.
const ROLE_PENALTIES: Record<TokenRole, number> = {
  device: 0,
  description: 3,
  accessory: 6,
  category: 9,
  reference: 12,
};
const NOT_HEAD_WORD_PENALTY = 1;
const NOT_CATEGORY_WORD_PENALTY = 2;
const GAP_PENALTY = 3;
/** A short term, such as the `c` of `usb c`, means little away from its neighbour. */
const SHORT_TERM_GAP_PENALTY = 10;

export interface TokenContext {
  role: TokenRole;
  /** Whether the word ends a name, and so says what the product is: a mouse pad is a pad. */
  isHeadWord: boolean;
  /** Whether the product's category has the word too. */
  isCategoryWord: boolean;
  nameWordCount: number;
}

export function calculateTokenPenalty(context: TokenContext): number {
  const contextPenalty =
    ROLE_PENALTIES[context.role] +
    (context.isHeadWord ? 0 : NOT_HEAD_WORD_PENALTY) +
    (context.isCategoryWord ? 0 : NOT_CATEGORY_WORD_PENALTY);
  return contextPenalty * WEIGHTS.context + context.nameWordCount * WEIGHTS.nameWord;
}

/** Returns the penalty for two consecutive terms that are not adjacent in a name. */
export function getGapPenalty(hasShortTerm: boolean): number {
  return (hasShortTerm ? SHORT_TERM_GAP_PENALTY : GAP_PENALTY) * WEIGHTS.context;
}
