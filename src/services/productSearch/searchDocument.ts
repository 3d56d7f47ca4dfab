import {MultiMap} from './multiMap';

/** The fields of a product or catalog item that search reads. */
export interface SearchFields {
  nameEn: string;
  nameBn: string;
  brand: string | null;
  model: string | null;
  variant: string | null;
  /** A built-in category's key, or a shop's own text. */
  category: string;
  serialized: boolean;
}

/**
 * What a word says about its product. `device` names a device, `accessory` is in an accessory's
 * name, and `reference` names another product, as "iPhone" does in "Cover for iPhone".
 */
export type TokenRole = 'device' | 'description' | 'accessory' | 'category' | 'reference';

/** One occurrence of a word in a document. */
export interface Token<Item> {
  word: string;
  document: SearchDocument<Item>;
  documentIndex: number;
  /** The index in `document.tokens`. */
  position: number;
  role: TokenRole;
  /** Whether it follows the previous token without a separator, as `55` does in `A55`. */
  isAttached: boolean;
  /** Whether the next token is attached to it. */
  hasAttachedSuffix: boolean;
  /** The part of a match's penalty that no query changes. */
  penalty: number;
  isCategory: boolean;
}

export interface SearchDocument<Item> {
  item: Item;
  /** Orders documents by name. It is unique. */
  sortKey: string;
  tokens: Token<Item>[];
}

/** Returns the word `offset` tokens after `token`. It is empty past the product's own text. */
export function getLaterWord<Item>(token: Token<Item>, offset: number): string {
  const laterToken = token.document.tokens[token.position + offset];
  return laterToken?.isCategory === token.isCategory ? laterToken.word : '';
}

export function groupByLaterWord<Item>(
  tokens: readonly Token<Item>[],
  offset: number,
): MultiMap<Token<Item>> {
  const tokensByWord = new MultiMap<Token<Item>>();
  tokens.forEach(token => tokensByWord.addValue(getLaterWord(token, offset), token));
  return tokensByWord;
}
