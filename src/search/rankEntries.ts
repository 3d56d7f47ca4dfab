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

interface Matches {
  inStock: IndexEntry[];
  outOfStock: IndexEntry[];
}

function includesAllTerms(text: string, terms: string[]): boolean {
  return terms.every(term => text.includes(term));
}

function matchesBarcode({barcode}: IndexEntry, terms: string[]): boolean {
  if (terms.length !== 1) {
    return false;
  }
  const term = terms[0];
  return term.length < MIN_PARTIAL_BARCODE_LENGTH ? barcode === term : barcode.includes(term);
}

/** Returns whether `phrase` starts a word sequence in either name of `entry`. */
export function matchesPhrase(entry: IndexEntry, phrase: string): boolean {
  return entry.names.includes(` ${phrase}`);
}

/** Stops at `entryCount` in-stock matches, because no later entry can outrank them. */
function collectMatches(
  blocks: IndexBlock[],
  blockTerms: string[],
  isMatch: (entry: IndexEntry) => boolean,
  {entryCount, isIncluded, isInStock}: RankingRequest,
): Matches {
  const matches: Matches = {inStock: [], outOfStock: []};
  for (const block of blocks) {
    if (matches.inStock.length >= entryCount) {
      break;
    }
    if (includesAllTerms(block.text, blockTerms)) {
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
  const byTerms = collectMatches(
    blocks,
    terms,
    entry => includesAllTerms(entry.text, terms) || matchesBarcode(entry, terms),
    request,
  );
  const isPhraseMatch = (entry: IndexEntry): boolean => matchesPhrase(entry, phrase);
  // A phrase match is also a term match, so a scan that reached the end has found them all.
  const byPhrase =
    byTerms.inStock.length < entryCount
      ? {
          inStock: byTerms.inStock.filter(isPhraseMatch),
          outOfStock: byTerms.outOfStock.filter(isPhraseMatch),
        }
      : collectMatches(blocks, [` ${phrase}`], isPhraseMatch, request);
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
