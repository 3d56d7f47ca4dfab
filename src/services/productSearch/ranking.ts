// The loops over every token of a term use an index, because an iterator is slow without a JIT.
import {CODE_PART_PENALTY, COVERAGE_PENALTIES, getGapPenalty, WEIGHTS} from './penalties';
import type {QueryTerm} from './queryTerms';
import type {Token} from './searchDocument';
import type {TextMatch} from './textMatches';
import {TopList} from './topList';

const MAX_SHORT_TERM_LENGTH = 2;

/** A match of a term in a document that also matches every earlier term. */
export interface Hit<Item> {
  term: QueryTerm<Item>;
  match: TextMatch<Item>;
  /** The first matched token. */
  token: Token<Item>;
  previousHit: Hit<Item> | undefined;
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

/** Some of the tokens of `match`, which all have `penalty` for its correction and coverage. */
interface Candidates<Item> {
  match: TextMatch<Item>;
  tokens: readonly Token<Item>[];
  penalty: number;
  codePartPenalty: number;
  /** A lower bound of the penalty of a hit on any of `tokens`. */
  minHitPenalty: number;
}

function isShortTerm<Item>({text}: QueryTerm<Item>): boolean {
  return text.length <= MAX_SHORT_TERM_LENGTH;
}

function listCandidates<Item>(term: QueryTerm<Item>): Candidates<Item>[] {
  const coverageWeight = /\d/.test(term.text) ? WEIGHTS.numberCoverage : WEIGHTS.wordCoverage;
  const codePartPenalty = CODE_PART_PENALTY * coverageWeight;
  return term.matches.map(match => {
    const penalty =
      match.correctionRank * WEIGHTS.correction +
      COVERAGE_PENALTIES[match.coverage] * coverageWeight;
    const minHitPenalty = penalty + match.minTokenPenalty;
    return {match, tokens: match.tokens, penalty, codePartPenalty, minHitPenalty};
  });
}

/** Returns the candidates that have tokens, lowest penalty first. */
function sortCandidates<Item>(termCandidates: Candidates<Item>[]): Candidates<Item>[] {
  return termCandidates
    .filter(({tokens}) => tokens.length > 0)
    .sort((left, right) => left.minHitPenalty - right.minHitPenalty);
}

function countTokens<Item>(termCandidates: Candidates<Item>[]): number {
  return termCandidates.reduce((count, {tokens}) => count + tokens.length, 0);
}

/** Removes the tokens of the documents that lack some term, so that they are never scored. */
function intersectCandidates<Item>(
  candidatesByTerm: Candidates<Item>[][],
  documentCount: number,
): void {
  const matchedTermCounts = new Uint8Array(documentCount);
  const rarestFirst = [...candidatesByTerm].sort(
    (left, right) => countTokens(left) - countTokens(right),
  );
  rarestFirst.forEach((termCandidates, earlierTermCount) => {
    for (const candidates of termCandidates) {
      const {tokens, documentIndexes} = candidates.match;
      const remainingTokens: Token<Item>[] = [];
      for (let index = 0; index < documentIndexes.length; index += 1) {
        if (matchedTermCounts[documentIndexes[index]] >= earlierTermCount) {
          matchedTermCounts[documentIndexes[index]] = earlierTermCount + 1;
          remainingTokens.push(tokens[index]);
        }
      }
      candidates.tokens = remainingTokens;
    }
  });
  for (const candidates of rarestFirst.slice(0, -1).flat()) {
    candidates.tokens = candidates.tokens.filter(
      token => matchedTermCounts[token.documentIndex] === rarestFirst.length,
    );
  }
}

/** Returns null for a category that `term` is too vague to name. */
function createHit<Item>(
  term: QueryTerm<Item>,
  {match, penalty: matchPenalty, codePartPenalty}: Candidates<Item>,
  token: Token<Item>,
  previousHit: Hit<Item> | undefined,
): Hit<Item> | null {
  const isWhole = match.coverage === 'whole';
  if (token.isCategory && !isWhole && (match.coverage === 'infix' || isShortTerm(term))) {
    return null;
  }
  const lastToken =
    match.words.length === 1
      ? token
      : token.document.tokens[token.position + match.words.length - 1];
  const isCodePart = token.isAttached || (isWhole && lastToken.hasAttachedSuffix);
  let penalty = matchPenalty + token.penalty + (isCodePart ? codePartPenalty : 0);
  let namesDevice = isWhole && !isCodePart && token.role === 'device';
  if (previousHit) {
    const previousEnd = previousHit.token.position + previousHit.match.words.length;
    const isAdjacent = previousEnd === token.position || previousHit.match === match;
    penalty += isAdjacent ? 0 : getGapPenalty(isShortTerm(term) || isShortTerm(previousHit.term));
    penalty += previousHit.penalty;
    namesDevice &&= previousHit.namesDevice;
  }
  return {term, match, token, previousHit, namesDevice, penalty};
}

/** Each document's best hit by document index, or null before the first term. */
type HitsByDocument<Item> = Map<number, Hit<Item>> | null;

function collectHits<Item>(
  term: QueryTerm<Item>,
  termCandidates: Candidates<Item>[],
  previousHits: HitsByDocument<Item>,
): HitsByDocument<Item> {
  const hits = new Map<number, Hit<Item>>();
  for (const candidates of sortCandidates(termCandidates)) {
    for (const token of candidates.tokens) {
      const previousHit = previousHits?.get(token.documentIndex);
      const bestPenalty = hits.get(token.documentIndex)?.penalty ?? Infinity;
      if ((previousHits && !previousHit) || candidates.penalty >= bestPenalty) {
        continue;
      }
      const hit = createHit(term, candidates, token, previousHit);
      if (hit && hit.penalty < bestPenalty) {
        hits.set(token.documentIndex, hit);
      }
    }
  }
  return hits;
}

/** Adds `hit` with the penalties that apply once to a whole match. */
function addHit<Item>(
  bestHits: TopList<Hit<Item>>,
  hit: Hit<Item>,
  options: RankingOptions<Item>,
): void {
  const penalty = hit.namesDevice ? hit.penalty : hit.penalty + WEIGHTS.notDevice;
  if (penalty > bestHits.maxPenalty) {
    return;
  }
  const {item, sortKey} = hit.token.document;
  if (bestHits.canAccept(penalty, sortKey) && options.isIncluded(item)) {
    bestHits.addValue(hit, penalty + (options.isInStock(item) ? 0 : WEIGHTS.outOfStock), sortKey);
  }
}

function getMinPenalty<Item>(hits: Map<number, Hit<Item>>): number {
  return [...hits.values()].reduce((penalty, hit) => Math.min(penalty, hit.penalty), Infinity);
}

/** Like `collectHits` for the last term. It skips the tokens that cannot reach the best `limit`. */
function selectBestHits<Item>(
  term: QueryTerm<Item>,
  termCandidates: Candidates<Item>[],
  previousHits: HitsByDocument<Item>,
  options: RankingOptions<Item>,
): Hit<Item>[] {
  const bestHits = new TopList<Hit<Item>>(options.limit);
  const minPreviousPenalty = previousHits ? getMinPenalty(previousHits) : 0;
  for (const candidates of sortCandidates(termCandidates)) {
    const {match, tokens} = candidates;
    const isWhole = match.coverage === 'whole';
    const basePenalty = minPreviousPenalty + candidates.penalty;
    // The highest penalty of a token that can enter `bestHits`, if it names a device and if not.
    let maxDevicePenalty = bestHits.maxPenalty - basePenalty;
    let maxOtherPenalty = maxDevicePenalty - WEIGHTS.notDevice;
    if (match.minTokenPenalty > (isWhole ? maxDevicePenalty : maxOtherPenalty)) {
      continue;
    }
    for (let index = 0; index < tokens.length; index += 1) {
      const token = tokens[index];
      const minPenalty = token.isAttached ? candidates.codePartPenalty : token.penalty;
      if (minPenalty > (isWhole && token.role === 'device' ? maxDevicePenalty : maxOtherPenalty)) {
        continue;
      }
      const previousHit = previousHits?.get(token.documentIndex);
      const hit = (previousHit || !previousHits) && createHit(term, candidates, token, previousHit);
      if (hit) {
        addHit(bestHits, hit, options);
        maxDevicePenalty = bestHits.maxPenalty - basePenalty;
        maxOtherPenalty = maxDevicePenalty - WEIGHTS.notDevice;
      }
    }
  }
  return bestHits.listValues();
}

/**
 * Returns the last term's hit in each of the best documents that match all `terms`. Every document
 * index is below `documentCount`.
 */
export function rankHits<Item>(
  terms: QueryTerm<Item>[],
  documentCount: number,
  options: RankingOptions<Item>,
): Hit<Item>[] {
  if (terms.length === 0 || terms.some(term => term.matches.length === 0)) {
    return [];
  }
  const candidatesByTerm = terms.map(listCandidates);
  const lastIndex = terms.length - 1;
  if (lastIndex > 0) {
    intersectCandidates(candidatesByTerm, documentCount);
  }
  let hits: HitsByDocument<Item> = null;
  for (let index = 0; index < lastIndex; index += 1) {
    hits = collectHits(terms[index], candidatesByTerm[index], hits);
  }
  return selectBestHits(terms[lastIndex], candidatesByTerm[lastIndex], hits, options);
}
