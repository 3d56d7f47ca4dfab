import type {IndexBlock} from './indexBlocks';
import type {IndexEntry} from './indexEntries';

/** A shorter number, such as `20000`, is more likely a specification than part of a barcode. */
const MIN_PARTIAL_BARCODE_LENGTH = 6;

export interface RankingRequest {
  /** The normalized words after any quantity prefix. */
  terms: string[];
  /** The whole normalized input. */
  phrase: string;
  hasQuantityPrefix: boolean;
  /** How many of the best entries are needed. */
  entryCount: number;
  isIncluded(entry: IndexEntry): boolean;
  isInStock(entry: IndexEntry): boolean;
}

type Predicate<Value> = (value: Value) => boolean;

interface Matches {
  inStock: IndexEntry[];
  outOfStock: IndexEntry[];
}

/** Returns a predicate that rejects most blocks and entries with one substring search. */
function createTermMatcher(terms: string[]): Predicate<Pick<IndexEntry, 'text' | 'barcodeText'>> {
  // The longest term is usually the most selective.
  const [firstTerm, ...otherTerms] = [...terms].sort((left, right) => right.length - left.length);
  if (otherTerms.length > 0) {
    return ({text}) => text.includes(firstTerm) && otherTerms.every(term => text.includes(term));
  }
  const barcodeTerm = firstTerm.length < MIN_PARTIAL_BARCODE_LENGTH ? ` ${firstTerm}\n` : firstTerm;
  return ({text, barcodeText}) => text.includes(firstTerm) || barcodeText.includes(barcodeTerm);
}

/** Returns a predicate for whether `phrase` starts a word sequence in either name of an entry. */
export function createPhraseMatcher(phrase: string): Predicate<IndexEntry> {
  const wordSequence = ` ${phrase}`;
  return entry => entry.names.includes(wordSequence);
}

/** Stops at `entryCount` in-stock matches, because no later entry can outrank them. */
function collectMatches(
  blocks: IndexBlock[],
  isCandidateBlock: Predicate<IndexBlock>,
  isMatch: Predicate<IndexEntry>,
  {entryCount, isIncluded, isInStock}: RankingRequest,
): Matches {
  const matches: Matches = {inStock: [], outOfStock: []};
  for (const block of blocks) {
    if (matches.inStock.length >= entryCount) {
      break;
    }
    if (isCandidateBlock(block)) {
      for (const entry of block.entries.filter(isMatch).filter(isIncluded)) {
        (isInStock(entry) ? matches.inStock : matches.outOfStock).push(entry);
      }
    }
  }
  return matches;
}

/**
 * Returns the best matches: in-stock first, then phrase matches first, then by name. After a
 * quantity prefix a phrase match outranks stock, because the number is part of that name.
 */
export function rankEntries(blocks: IndexBlock[], request: RankingRequest): IndexEntry[] {
  const {terms, phrase, hasQuantityPrefix, entryCount} = request;
  const isTermMatch = createTermMatcher(terms);
  const byTerms = collectMatches(blocks, isTermMatch, isTermMatch, request);
  const wordSequence = ` ${phrase}`;
  const isPhraseCandidate: Predicate<IndexBlock> = phrase.includes(' ')
    ? block => isTermMatch(block) && block.names.includes(phrase)
    : block => block.text.includes(wordSequence);
  const isPhraseMatch = createPhraseMatcher(phrase);
  // A phrase match is also a term match, so a scan that reached the end has found them all.
  const byPhrase =
    byTerms.inStock.length < entryCount
      ? {
          inStock: byTerms.inStock.filter(isPhraseMatch),
          outOfStock: byTerms.outOfStock.filter(isPhraseMatch),
        }
      : collectMatches(blocks, isPhraseCandidate, isPhraseMatch, request);
  const tiers = hasQuantityPrefix
    ? [byPhrase.inStock, byPhrase.outOfStock, byTerms.inStock, byTerms.outOfStock]
    : [byPhrase.inStock, byTerms.inStock, byPhrase.outOfStock, byTerms.outOfStock];
  return [...new Set(tiers.flatMap(tier => tier.slice(0, entryCount)))].slice(0, entryCount);
}

/** Returns at least `entryCount` included entries, if that many exist, in name order. */
export function listEntriesByName(
  blocks: IndexBlock[],
  {entryCount, isIncluded}: RankingRequest,
): IndexEntry[] {
  const entries: IndexEntry[] = [];
  for (let index = 0; index < blocks.length && entries.length < entryCount; index += 1) {
    entries.push(...blocks[index].entries.filter(isIncluded));
  }
  return entries;
}
