import {memoizeFunction, normalizeSearchText} from '@torit/domain';
import {labels} from '../../i18n/messages';
import {ACCESSORY_WORDS, PREPOSITIONS} from './lexicon';
import {calculateTokenPenalty} from './penalties';
import type {SearchDocument, SearchFields, TokenRole} from './searchDocument';
import {splitWords, type Word} from './words';

/** The brand, series and model come first in a device's name, and its specifications later. */
const DEVICE_NAME_WORD_COUNT = 7;
const DEVICE_CATEGORY_PATTERN = /(phone|mobile|laptop|tablet|wearable)s?$/i;

const BENGALI_CATEGORY_LABELS: Record<string, string> = labels.bn.category;
const NAMES_BY_BUILT_IN_CATEGORY = new Map(
  Object.entries(labels.en.category).map(([category, label]) => {
    const otherNames = category === 'phone' ? 'mobile মোবাইল' : '';
    return [category, `${label} ${BENGALI_CATEGORY_LABELS[category]} ${otherNames}`];
  }),
);

interface ParsedText {
  normalizedText: string;
  words: Word[];
}

interface ParsedName {
  words: Word[];
  /** Counts the words before the first preposition. */
  ownWordCount: number;
}

interface ParsedCategory {
  words: Word[];
  /** The text of each of `words`, with and without a plural s. */
  wordForms: Set<string>;
  isDeviceCategory: boolean;
}

function parseText(text: string): ParsedText {
  const normalizedText = normalizeSearchText(text);
  return {normalizedText, words: splitWords(normalizedText)};
}

function parseCategory(category: string): ParsedCategory {
  const {words} = parseText(NAMES_BY_BUILT_IN_CATEGORY.get(category) ?? category);
  return {
    words,
    wordForms: new Set(words.flatMap(({text}) => [text, text.replace(/s$/, '')])),
    isDeviceCategory: DEVICE_CATEGORY_PATTERN.test(category),
  };
}

function classifyProduct(
  isSerialized: boolean,
  {isDeviceCategory}: ParsedCategory,
  {words, ownWordCount}: ParsedName,
): TokenRole {
  const hasAccessoryName = words
    .slice(0, ownWordCount + 1)
    .some(({text}) => text === 'for' || ACCESSORY_WORDS.has(text));
  if (hasAccessoryName) {
    return isSerialized && isDeviceCategory ? 'device' : 'accessory';
  }
  return isSerialized || isDeviceCategory ? 'device' : 'description';
}

interface DocumentDraft<Item> {
  document: SearchDocument<Item>;
  documentIndex: number;
  categoryWordForms: Set<string>;
  nameWordCount: number;
}

function addToken<Item>(
  {document, documentIndex, categoryWordForms, nameWordCount}: DocumentDraft<Item>,
  {text, isAttached}: Word,
  role: TokenRole,
  wordType: 'head' | 'category' | 'other',
): void {
  const {tokens} = document;
  const position = tokens.length;
  if (isAttached) {
    tokens[position - 1].hasAttachedSuffix = true;
  }
  tokens.push({
    word: text,
    document,
    documentIndex,
    position,
    role,
    penalty: calculateTokenPenalty({
      role,
      isHeadWord: wordType === 'head',
      isCategoryWord: categoryWordForms.has(text),
      nameWordCount,
    }),
    isAttached,
    hasAttachedSuffix: false,
    isCategory: wordType === 'category',
  });
}

/** Splits products into tokens. A shop repeats its words, so each distinct text is parsed once. */
export class DocumentFactory {
  private readonly parseText = memoizeFunction(parseText);
  private readonly parseCategory = memoizeFunction(parseCategory);

  createDocument<Item>(
    id: string,
    documentIndex: number,
    fields: SearchFields,
    item: Item,
  ): SearchDocument<Item> {
    const normalizedName = normalizeSearchText(fields.nameEn || fields.nameBn);
    const englishName = this.parseName(fields.nameEn);
    const bengaliName = this.parseName(fields.nameBn);
    const firstName = fields.nameEn ? englishName : bengaliName;
    const category = this.parseCategory(fields.category);
    const productRole = classifyProduct(fields.serialized, category, firstName);
    const specificationRole = productRole === 'device' ? 'description' : productRole;
    const categoryRole = productRole === 'device' ? 'device' : 'category';
    const draft: DocumentDraft<Item> = {
      document: {item, sortKey: [normalizedName, id].join('\0'), tokens: []},
      documentIndex,
      categoryWordForms: category.wordForms,
      nameWordCount: firstName.words.length,
    };

    for (const {words, ownWordCount} of [englishName, bengaliName]) {
      words.forEach((word, index) => {
        const isHeadWord = index === ownWordCount - 1;
        const role = isHeadWord || index < DEVICE_NAME_WORD_COUNT ? productRole : specificationRole;
        addToken(
          draft,
          word,
          index < ownWordCount ? role : 'reference',
          isHeadWord ? 'head' : 'other',
        );
      });
    }
    const paddedName = ` ${normalizedName} `;
    this.splitDetail(fields.variant, paddedName).forEach(word =>
      addToken(draft, word, specificationRole, 'other'),
    );
    this.splitDetail(fields.brand, paddedName).forEach(word =>
      addToken(draft, word, productRole, 'other'),
    );
    this.splitDetail(fields.model, paddedName).forEach(word =>
      addToken(draft, word, productRole, 'other'),
    );
    category.words.forEach(word => addToken(draft, word, categoryRole, 'category'));
    return draft.document;
  }

  private parseName(name: string): ParsedName {
    const words: Word[] = [];
    name.split(' ').forEach(part => words.push(...this.parseText(part).words));
    const index = words.findIndex(word => PREPOSITIONS.has(word.text));
    return {words, ownWordCount: index < 0 ? words.length : index};
  }

  /** Returns no words if the name has them already. */
  private splitDetail(detail: string | null, paddedName: string): Word[] {
    const {normalizedText, words} = this.parseText(detail ?? '');
    return paddedName.includes(` ${normalizedText} `) ? [] : words;
  }
}
