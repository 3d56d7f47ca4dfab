import {normalizeSearchText, type Product} from '@torit/domain';

const DETAIL_FIELDS = ['brand', 'model', 'barcode'] as const;

/** The fields that tell one product from another. */
export type ProductIdentity = Pick<
  Product,
  'nameEn' | 'nameBn' | 'variant' | (typeof DETAIL_FIELDS)[number]
>;

function buildKey(...values: (string | null)[]): string {
  return normalizeSearchText(values.join('|'));
}

/** Names the product in an error. */
export function getImportedName({nameEn, nameBn}: ProductIdentity): string {
  return nameEn || nameBn;
}

/** Equal for two descriptions that differ only in letter case, spacing or digits' script. */
export function getIdentityKey(product: ProductIdentity): string {
  return buildKey(
    getImportedName(product),
    product.variant,
    ...DETAIL_FIELDS.map(field => product[field]),
  );
}

function listNameKeys({nameEn, nameBn, variant}: ProductIdentity): string[] {
  return [nameEn, nameBn].filter(name => name !== '').map(name => buildKey(name, variant));
}

/** The normalized texts by which a product is looked up. */
interface IdentityKeys {
  identityKey: string;
  nameKeys: string[];
}

export function buildIdentityKeys(product: ProductIdentity): IdentityKeys {
  return {identityKey: getIdentityKey(product), nameKeys: listNameKeys(product)};
}

function hasCompatibleDetails(left: ProductIdentity, right: ProductIdentity): boolean {
  return DETAIL_FIELDS.every(
    field =>
      left[field] === null ||
      right[field] === null ||
      buildKey(left[field]) === buildKey(right[field]),
  );
}

/**
 * Finds the product that another description refers to, in constant time. A caller that uses a
 * product more than once passes its keys, because normalizing text is most of the work.
 */
export class IdentityIndex<Entry extends ProductIdentity> {
  private readonly entriesByIdentity = new Map<string, Entry>();
  /** Null for a name and variant that several entries share. */
  private readonly entriesByName = new Map<string, Entry | null>();

  addEntry(entry: Entry, {identityKey, nameKeys} = buildIdentityKeys(entry)): void {
    this.entriesByIdentity.set(identityKey, entry);
    for (const key of nameKeys) {
      const isShared = this.entriesByName.has(key) && this.entriesByName.get(key) !== entry;
      this.entriesByName.set(key, isShared ? null : entry);
    }
  }

  findIdentical(
    product: ProductIdentity,
    identityKey = getIdentityKey(product),
  ): Entry | undefined {
    return this.entriesByIdentity.get(identityKey);
  }

  /** Returns the only entry with the name and variant, unless its brand, model or barcode differs. */
  findByName(product: ProductIdentity, nameKeys = listNameKeys(product)): Entry | undefined {
    const [mainKey, bengaliKey] = nameKeys;
    // Different English names often share one generic Bengali name.
    const bengaliEntry = this.entriesByName.get(bengaliKey);
    const entry = this.entriesByName.get(mainKey) ?? (bengaliEntry?.nameEn === '' && bengaliEntry);
    return entry && hasCompatibleDetails(entry, product) ? entry : undefined;
  }
}
