import {
  catalogItemSchema,
  catalogVariantSchema,
  nameSchema,
  photoUrlsSchema,
  SPEC_KEYS,
  type CatalogItem,
  type CatalogVariant,
} from '@torit/domain';
import {z} from 'zod';

export const IMAGE_URL_PREFIX = '/catalog/images/';

/** One record of `models.json`. Strict, so that a misspelled field is an error. */
const modelSchema = z.strictObject({
  ...catalogItemSchema.pick({brand: true, model: true, category: true, serialized: true}).shape,
  id: z.string().regex(/^[a-z0-9-]{1,60}$/),
  specs: z.partialRecord(z.enum(SPEC_KEYS), nameSchema).default({}),
  variants: z.array(z.strictObject(catalogVariantSchema.shape)).min(1).default([{}]),
  photoUrls: photoUrlsSchema.optional(),
});

function formatItemId(modelId: string, {cpu, ramGB, storageGB, color}: CatalogVariant): string {
  return [modelId, cpu, ramGB, storageGB, color]
    .filter(part => part !== undefined)
    .join('-')
    .toLowerCase()
    .replaceAll(' ', '-');
}

function flattenModel({variants, ...model}: z.output<typeof modelSchema>): CatalogItem[] {
  return variants.map(variant =>
    catalogItemSchema.parse({
      ...model,
      id: formatItemId(model.id, variant),
      variant,
      photoUrls: model.photoUrls ?? [`${IMAGE_URL_PREFIX}${model.category}.png`],
    }),
  );
}

/**
 * Returns one item per variant of `modelRecords`. Throws if a record is invalid, an item id
 * repeats, or a picture is not in `imageUrls`.
 */
export function buildCatalogItems(
  modelRecords: unknown,
  imageUrls: readonly string[],
): CatalogItem[] {
  const result = z.array(modelSchema).safeParse(modelRecords);
  if (!result.success) {
    throw new Error(`catalog models are invalid: ${z.prettifyError(result.error)}`);
  }
  const items = result.data.flatMap(flattenModel);
  const itemIds = new Set<string>();
  for (const {id, photoUrls} of items) {
    if (itemIds.has(id)) {
      throw new Error(`catalog item id ${id} is not unique`);
    }
    itemIds.add(id);
    const missingUrl = photoUrls.find(photoUrl => !imageUrls.includes(photoUrl));
    if (missingUrl) {
      throw new Error(`catalog item ${id} refers to the missing image ${missingUrl}`);
    }
  }
  return items;
}
