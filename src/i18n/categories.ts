import {
  isBuiltInCategory,
  normalizeSearchText,
  PRODUCT_CATEGORIES,
  type BuiltInCategory,
  type Language,
  type ProductCategory,
} from '@torit/domain';
import {labels} from './messages/labels';

/** What shops call each built-in category, besides its key and its labels. */
const CATEGORY_SYNONYMS: Record<BuiltInCategory, string[]> = {
  phone: [
    'mobile',
    'mobiles',
    'mobile phone',
    'mobile phones',
    'smartphone',
    'smartphones',
    'মোবাইল',
    'মোবাইল ফোন',
    'স্মার্টফোন',
  ],
  laptop: [],
  tablet: ['tab', 'ট্যাবলেট'],
  audio: [],
  wearable: ['watch', 'smart watch', 'smartwatch', 'স্মার্ট ঘড়ি'],
  charger: [],
  accessory: [],
  other: ['others', ''],
};

export function getCategoryLabel(category: ProductCategory, language: Language): string {
  return isBuiltInCategory(category) ? labels[language].category[category] : category;
}

/**
 * Returns a function from a typed name to its category: a built-in one, one of `usedCategories`,
 * or a new one. Names that differ only in letter case or spacing share their first spelling.
 */
export function createCategoryResolver(
  usedCategories: ProductCategory[],
): (name: string) => ProductCategory {
  const categoriesByName = new Map<string, ProductCategory>();
  for (const category of new Set(usedCategories)) {
    categoriesByName.set(normalizeSearchText(category), category);
  }
  for (const category of PRODUCT_CATEGORIES) {
    const names = [category, labels.en.category[category], labels.bn.category[category]];
    for (const name of [...names, ...CATEGORY_SYNONYMS[category]]) {
      categoriesByName.set(normalizeSearchText(name), category);
    }
  }
  return name => {
    const normalizedName = normalizeSearchText(name);
    const category = categoriesByName.get(normalizedName) ?? name;
    categoriesByName.set(normalizedName, category);
    return category;
  };
}
