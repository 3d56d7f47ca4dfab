import {normalizeSearchText} from '@torit/domain';
import {labels} from '../../i18n/messages';
import {ACCESSORY_WORDS, PREPOSITIONS} from './lexicon';
import {calculateTokenPenalty} from './penalties';
import {splitWords, type Word} from './words';

/** The brand, series and model come first in a device's name, and its specifications later. */
const DEVICE_NAME_WORD_COUNT = 7;
const DEVICE_CATEGORY_PATTERN = /(phone|mobile|laptop|tablet|wearable)s?$/i;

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

function splitField(text: string): Word[] {
  return splitWords(normalizeSearchText(text));
}

const BENGALI_CATEGORY_LABELS: Record<string, string> = labels.bn.category;
const WORDS_BY_BUILT_IN_CATEGORY = new Map(
  Object.entries(labels.en.category).map(([category, label]) => {
    const otherNames = category === 'phone' ? 'mobile মোবাইল' : '';
    return [category, splitField(`${label} ${BENGALI_CATEGORY_LABELS[category]} ${otherNames}`)];
  }),
);

function classifyProduct({category, serialized}: SearchFields, nameWords: Word[]): TokenRole {
  const hasDeviceCategory = DEVICE_CATEGORY_PATTERN.test(category);
  const hasAccessoryName = nameWords
    .slice(0, countOwnWords(nameWords) + 1)
    .some(({text}) => text === 'for' || ACCESSORY_WORDS.has(text));
  if (hasAccessoryName) {
    return serialized && hasDeviceCategory ? 'device' : 'accessory';
  }
  return serialized || hasDeviceCategory ? 'device' : 'description';
}

/** Counts the words before the first preposition. */
function countOwnWords(nameWords: Word[]): number {
  const index = nameWords.findIndex(word => PREPOSITIONS.has(word.text));
  return index < 0 ? nameWords.length : index;
}

export function createDocument<Item>(
  id: string,
  documentIndex: number,
  fields: SearchFields,
  item: Item,
): SearchDocument<Item> {
  const names = [fields.nameEn, fields.nameBn].filter(Boolean).map(normalizeSearchText);
  const wordsByName = names.map(splitWords);
  const [firstNameWords = []] = wordsByName;
  const productRole = classifyProduct(fields, firstNameWords);
  const specificationRole = productRole === 'device' ? 'description' : productRole;
  const categoryWords =
    WORDS_BY_BUILT_IN_CATEGORY.get(fields.category) ?? splitField(fields.category);
  const categoryTexts = categoryWords.map(word => word.text);
  const document: SearchDocument<Item> = {
    item,
    sortKey: [names[0], id].join('\0'),
    tokens: [],
  };

  function addToken(word: Word, role: TokenRole, {isHeadWord = false, isCategory = false}): void {
    const {text, isAttached} = word;
    const position = document.tokens.length;
    const penalty = calculateTokenPenalty({
      role,
      isHeadWord,
      isCategoryWord: categoryTexts.includes(text) || categoryTexts.includes(`${text}s`),
      nameWordCount: firstNameWords.length,
    });
    if (isAttached) {
      document.tokens[position - 1].hasAttachedSuffix = true;
    }
    document.tokens.push({
      word: text,
      document,
      documentIndex,
      position,
      role,
      penalty,
      isAttached,
      hasAttachedSuffix: false,
      isCategory,
    });
  }

  function addDetail(detail: string | null, role: TokenRole): void {
    const text = detail ? normalizeSearchText(detail) : '';
    if (!` ${names[0]} `.includes(` ${text} `)) {
      splitWords(text).forEach(word => addToken(word, role, {}));
    }
  }

  for (const words of wordsByName) {
    const ownWordCount = countOwnWords(words);
    words.forEach((word, index) => {
      const isHeadWord = index === ownWordCount - 1;
      const role = isHeadWord || index < DEVICE_NAME_WORD_COUNT ? productRole : specificationRole;
      addToken(word, index < ownWordCount ? role : 'reference', {isHeadWord});
    });
  }
  addDetail(fields.variant, specificationRole);
  addDetail(fields.brand, productRole);
  addDetail(fields.model, productRole);
  for (const word of categoryWords) {
    addToken(word, productRole === 'device' ? 'device' : 'category', {isCategory: true});
  }
  return document;
}
