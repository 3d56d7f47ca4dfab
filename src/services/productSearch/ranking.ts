import type {QueryTerm} from './queryTerms';
import type {SearchDocument, TokenRole} from './searchDocument';
import type {Coverage, TextMatch} from './textMatches';
import {TopList} from './topList';

// The lowest total penalty ranks first. Each weight outweighs all of those after it.
const CORRECTION_WEIGHT = 1e11;
const NOT_DEVICE_WEIGHT = 1e10;
const OUT_OF_STOCK_WEIGHT = 1e9;
const COVERAGE_WEIGHT = 1e6;
const CONTEXT_WEIGHT = 1e3;
const NAME_WORD_WEIGHT = 1;

const COVERAGE_PENALTIES: Record<Coverage, number> = {
  whole: 0,
  prefix: 2,
  joinedPrefix: 4,
  infix: 6,
};
/** A coverage penalty for whole words that are part of a code, as `13` is in `13C`. */
const CODE_PART_PENALTY = 1;

// Context penalties.
const ROLE_PENALTIES: Record<TokenRole, number> = {
  device: 0,
  description: 3,
  accessory: 6,
  category: 9,
  reference: 12,
};
const NOT_HEAD_WORD_PENALTY = 1;
const GAP_PENALTY = 3;
/** A short term, such as the `c` of `usb c`, means little away from its neighbour. */
const SHORT_TERM_GAP_PENALTY = 10;
const MAX_SHORT_TERM_LENGTH = 2;

/** The best match of a term in a document that also matches every earlier term. */
export interface Hit<Item> {
  document: SearchDocument<Item>;
  term: QueryTerm<Item>;
  match: TextMatch<Item>;
  previousHit: Hit<Item> | undefined;
  /** The position after the matched tokens. */
  endPosition: number;
  /** Whether this term and every earlier one is a whole word that names a device. */
  namesDevice: boolean;
  /** The sum for this term and every earlier one. */
  penalty: number;
}

export interface RankingOptions<Item> {
  /** How many of the best items are needed. */
  limit: number;
  isIncluded(item: Item): boolean;
  isInStock(item: Item): boolean;
}

type HitsByDocument<Item> = Map<SearchDocument<Item>, Hit<Item>>;

function isShortTerm<Item>({text}: QueryTerm<Item>): boolean {
  return text.length <= MAX_SHORT_TERM_LENGTH;
}

/** `previousHits` is null for the first term. The inner loop is most of a keystroke's work. */
function collectHits<Item>(
  term: QueryTerm<Item>,
  previousHits: HitsByDocument<Item> | null,
  gapPenalty: number,
): HitsByDocument<Item> {
  const hits: HitsByDocument<Item> = new Map();
  for (const match of term.matches) {
    const isWhole = match.coverage === 'whole';
    const matchesCategory = isWhole || (match.coverage !== 'infix' && !isShortTerm(term));
    const matchPenalty =
      match.correctionRank * CORRECTION_WEIGHT +
      COVERAGE_PENALTIES[match.coverage] * COVERAGE_WEIGHT;
    for (const token of match.tokens) {
      const {document} = token;
      const previousHit = previousHits?.get(document);
      if ((previousHits && !previousHit) || (token.isCategory && !matchesCategory)) {
        continue;
      }
      const endPosition = token.position + match.words.length;
      const isCodePart = token.isAttached || (isWhole && document.tokens[endPosition]?.isAttached);
      const hasGap =
        previousHit && previousHit.endPosition !== token.position && previousHit.match !== match;
      const contextPenalty =
        ROLE_PENALTIES[token.role] +
        (token.isHeadWord ? 0 : NOT_HEAD_WORD_PENALTY) +
        (hasGap ? gapPenalty : 0);
      const penalty =
        (previousHit?.penalty ?? 0) +
        matchPenalty +
        (isCodePart ? CODE_PART_PENALTY * COVERAGE_WEIGHT : 0) +
        contextPenalty * CONTEXT_WEIGHT;
      const bestHit = hits.get(document);
      if (!bestHit || penalty < bestHit.penalty) {
        const namesDevice =
          isWhole && !isCodePart && token.role === 'device' && previousHit?.namesDevice !== false;
        hits.set(document, {document, term, match, previousHit, endPosition, namesDevice, penalty});
      }
    }
  }
  return hits;
}

/** Returns the last term's hit in each of the best documents that match all `terms`. */
export function rankHits<Item>(
  terms: QueryTerm<Item>[],
  {limit, isIncluded, isInStock}: RankingOptions<Item>,
): Hit<Item>[] {
  if (terms.some(term => term.matches.length === 0)) {
    return [];
  }
  const hits = terms.reduce<HitsByDocument<Item> | null>((previousHits, term, index) => {
    const hasShortTerm = isShortTerm(term) || (index > 0 && isShortTerm(terms[index - 1]));
    return collectHits(term, previousHits, hasShortTerm ? SHORT_TERM_GAP_PENALTY : GAP_PENALTY);
  }, null);
  const bestHits = new TopList<Hit<Item>>(limit);
  for (const hit of hits?.values() ?? []) {
    const {document} = hit;
    const textPenalty =
      hit.penalty +
      (hit.namesDevice ? 0 : NOT_DEVICE_WEIGHT) +
      document.nameWordCount * NAME_WORD_WEIGHT;
    if (textPenalty <= bestHits.maxPenalty && isIncluded(document.item)) {
      const stockPenalty = isInStock(document.item) ? 0 : OUT_OF_STOCK_WEIGHT;
      bestHits.addValue(hit, textPenalty + stockPenalty, document.sortKey);
    }
  }
  return bestHits.listValues();
}
