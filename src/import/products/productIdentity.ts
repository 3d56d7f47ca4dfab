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

function hasCompatibleDetails(left: ProductIdentity, right: ProductIdentity): boolean {
  return DETAIL_FIELDS.every(
    field =>
      left[field] === null ||
      right[field] === null ||
      buildKey(left[field]) === buildKey(right[field]),
  );
}

/** Finds the product that another description refers to, in constant time. */
export class IdentityIndex<Entry extends ProductIdentity> {
  private readonly entriesByIdentity = new Map<string, Entry>();
  /** Null for a name and variant that several entries share. */
  private readonly entriesByName = new Map<string, Entry | null>();

  addEntry(entry: Entry): void {
    this.entriesByIdentity.set(getIdentityKey(entry), entry);
    for (const key of listNameKeys(entry)) {
      const isShared = this.entriesByName.has(key) && this.entriesByName.get(key) !== entry;
      this.entriesByName.set(key, isShared ? null : entry);
    }
  }

  findIdentical(product: ProductIdentity): Entry | undefined {
    return this.entriesByIdentity.get(getIdentityKey(product));
  }

  /** Returns the only entry with the name and variant, unless its brand, model or barcode differs. */
  findByName(product: ProductIdentity): Entry | undefined {
    const [mainKey, bengaliKey] = listNameKeys(product);
    // Different English names often share one generic Bengali name.
    const bengaliEntry = this.entriesByName.get(bengaliKey);
    const entry = this.entriesByName.get(mainKey) ?? (bengaliEntry?.nameEn === '' && bengaliEntry);
    return entry && hasCompatibleDetails(entry, product) ? entry : undefined;
  }
}
