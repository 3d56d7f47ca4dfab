import {normalizeSearchText} from '@torit/domain';
import {DocumentFactory} from './documentFactory';
import {MODEL_SUFFIXES} from './lexicon';
import {MultiMap} from './multiMap';
import {findMeasureMatches, resolveTerms, splitTerms, type QueryTerm} from './queryTerms';
import {rankHits, type Hit, type RankingOptions} from './ranking';
import type {SearchDocument, SearchFields} from './searchDocument';
import {findTextMatches} from './textMatches';
import {TopList} from './topList';
import {Vocabulary} from './vocabulary';
import {formatWords} from './words';

/** A longer query matches nothing. */
const MAX_QUERY_LENGTH = 300;

export interface MatchDescription {
  /** The query as it was read to find this product, or null if nothing was corrected. */
  correctedQuery: string | null;
  /** The matched words, normalized and without separators, for `splitMatchedText`. */
  matchedWords: string[];
}

export interface ItemMatch<Item> extends MatchDescription {
  item: Item;
}

function formatHit<Item>({term, match}: Hit<Item>): string {
  return match.coverage === 'whole' ? formatWords(match.words) : term.text;
}

function describeHit<Item>(lastHit: Hit<Item>): ItemMatch<Item> {
  const hits: Hit<Item>[] = [];
  for (let hit: Hit<Item> | undefined = lastHit; hit; hit = hit.previousHit) {
    // Two terms that matched as one share their match.
    if (hit.match !== hit.previousHit?.match) {
      hits.unshift(hit);
    }
  }
  const isCorrected = hits.some(hit => hit.match.correctionRank > 0);
  return {
    item: lastHit.token.document.item,
    correctedQuery: isCorrected ? hits.map(formatHit).join(' ') : null,
    matchedWords: hits.map(hit => hit.match.words.join('')),
  };
}

/** Finds products or catalog items by their text, however it is typed. It does no I/O. */
export class ProductMatcher<Item> {
  private readonly documentFactory = new DocumentFactory();
  private readonly documentsById = new Map<string, SearchDocument<Item>>();
  private readonly documentsByInitial = new MultiMap<SearchDocument<Item>>();
  private readonly vocabulary = new Vocabulary<Item>();
  private nextDocumentIndex = 0;

  /** Adds `item`, or replaces the item that has `id`. No other item is indexed again. */
  setItem(id: string, fields: SearchFields, item: Item): void {
    this.deleteItem(id);
    const document = this.documentFactory.createDocument(id, this.nextDocumentIndex, fields, item);
    this.nextDocumentIndex += 1;
    this.documentsById.set(id, document);
    this.documentsByInitial.addValue(document.sortKey[0], document);
    this.vocabulary.addTokens(document.tokens);
  }

  deleteItem(id: string): void {
    const document = this.documentsById.get(id);
    if (document) {
      this.documentsById.delete(id);
      this.documentsByInitial.removeValue(document.sortKey[0], document);
      document.tokens.forEach(token => this.vocabulary.removeToken(token));
    }
  }

  listItemsByName({limit, isIncluded}: RankingOptions<Item>): Item[] {
    const items = new TopList<Item>(limit);
    for (const initial of this.documentsByInitial.listKeys().sort()) {
      if (!items.canAccept(0, initial)) {
        break;
      }
      for (const {item, sortKey} of this.documentsByInitial.getValues(initial)) {
        if (items.canAccept(0, sortKey) && isIncluded(item)) {
          items.addValue(item, 0, sortKey);
        }
      }
    }
    return items.listValues();
  }

  /** Returns the best items that match every term of `query`. */
  findMatches(query: string, options: RankingOptions<Item>): ItemMatch<Item>[] {
    return this.rankMatches([], this.splitQuery(query), options);
  }

  /**
   * Reads the start of `query` as a number and a unit, as in `64 gb pendrive`. Returns null unless
   * its second word is a unit that some item has with that number.
   */
  findSpecificationMatches(query: string, options: RankingOptions<Item>): ItemMatch<Item>[] | null {
    const [amountWords = [], unitWords = [], ...otherTermWords] = this.splitQuery(query);
    const [amount, unit] = [amountWords.join(''), unitWords.join('')];
    const term = {text: amount + unit, matches: findMeasureMatches(this.vocabulary, amount, unit)};
    const isSpecification = term.matches.some(({tokens}) =>
      tokens.some(token => options.isIncluded(token.document.item)),
    );
    return isSpecification ? this.rankMatches([term], otherTermWords, options) : null;
  }

  /**
   * Reads the number that starts `query` as part of a model, as in `15 pro max`. Returns the items
   * that have it just before the second word.
   */
  findModelMatches(query: string, options: RankingOptions<Item>): ItemMatch<Item>[] {
    const [numberWords, nextWords, ...otherTermWords] = this.splitQuery(query);
    if (!nextWords || (numberWords[0].length === 1 && !MODEL_SUFFIXES.has(nextWords[0]))) {
      return [];
    }
    const modelNumber = numberWords.join('');
    const [nextTerm] = resolveTerms(this.vocabulary, [nextWords], 'strict');
    const correctedMatches = nextTerm.matches
      .filter(match => match.correctionRank > 0)
      .flatMap(({words, correctionRank}) =>
        findTextMatches(this.vocabulary, modelNumber + words.join('')).map(match => ({
          ...match,
          correctionRank,
        })),
      );
    const text = modelNumber + nextTerm.text;
    const matches = [...findTextMatches(this.vocabulary, text), ...correctedMatches].filter(
      match => match.words[0] === numberWords[0],
    );
    return matches.length > 0 ? this.rankMatches([{text, matches}], otherTermWords, options) : [];
  }

  private splitQuery(query: string): string[][] {
    return query.length > MAX_QUERY_LENGTH ? [] : splitTerms(normalizeSearchText(query));
  }

  private rankMatches(
    leadingTerms: QueryTerm<Item>[],
    termWords: string[][],
    options: RankingOptions<Item>,
  ): ItemMatch<Item>[] {
    for (const strictness of ['strict', 'relaxed'] as const) {
      const terms = [...leadingTerms, ...resolveTerms(this.vocabulary, termWords, strictness)];
      const hits = rankHits(terms, this.nextDocumentIndex, options);
      if (hits.length > 0) {
        return hits.map(describeHit);
      }
    }
    return [];
  }
}
