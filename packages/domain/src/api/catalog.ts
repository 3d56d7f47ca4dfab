import {z} from 'zod';
import {PRODUCT_CATEGORIES} from '../entities/inventory';
import {photoUrlsSchema, specsSchema} from '../operations/stock/productOperations';
import {nameSchema} from '../validation/fields';

const GB_PER_TB = 1024;

/** The keys of a catalog item's `specs`, in display order. The app translates each. */
export const SPEC_KEYS = [
  'display',
  'chipset',
  'graphics',
  'rearCamera',
  'battery',
  'charging',
  'network',
  'operatingSystem',
  'connectivity',
  'ports',
  'power',
  'waterResistance',
] as const;

export const catalogVariantSchema = z
  .object({
    cpu: nameSchema,
    ramGB: z.int().positive(),
    storageGB: z.int().positive(),
    color: nameSchema,
  })
  .partial();
export type CatalogVariant = z.output<typeof catalogVariantSchema>;

/** One variant of one model. `GET /catalog` returns `{items: CatalogItem[]}`. */
export const catalogItemSchema = z.object({
  id: nameSchema,
  brand: nameSchema,
  model: nameSchema,
  category: z.enum(PRODUCT_CATEGORIES),
  serialized: z.boolean(),
  variant: catalogVariantSchema,
  specs: specsSchema,
  photoUrls: photoUrlsSchema,
});
export type CatalogItem = z.output<typeof catalogItemSchema>;

function formatMemory({ramGB, storageGB}: CatalogVariant): string | undefined {
  if (storageGB === undefined) {
    return ramGB === undefined ? undefined : `${ramGB} GB RAM`;
  }
  const isWholeTerabytes = storageGB % GB_PER_TB === 0;
  const storageText = isWholeTerabytes ? `${storageGB / GB_PER_TB} TB` : `${storageGB} GB`;
  if (ramGB === undefined) {
    return storageText;
  }
  return isWholeTerabytes ? `${ramGB} GB/${storageText}` : `${ramGB}/${storageText}`;
}

/** Returns text such as `Core i5 · 16/512 GB`, or an empty string if `variant` has no field. */
export function formatVariant(variant: CatalogVariant): string {
  return [variant.cpu, formatMemory(variant), variant.color]
    .filter(part => part !== undefined)
    .join(' · ');
}
