import {z} from 'zod';
import {PRODUCT_CATEGORIES} from '../entities/inventory';
import {photoUrlsSchema, specsSchema} from '../operations/stock/productOperations';
import {nameSchema} from '../validation/fields';

/** One variant of one model. `GET /catalog` returns `{items: CatalogItem[]}`. */
export const catalogItemSchema = z.object({
  id: nameSchema,
  brand: nameSchema,
  model: nameSchema,
  category: z.enum(PRODUCT_CATEGORIES),
  serialized: z.boolean(),
  variant: z
    .object({
      cpu: nameSchema,
      ramGB: z.int().positive(),
      storageGB: z.int().positive(),
      color: nameSchema,
    })
    .partial(),
  specs: specsSchema,
  photoUrls: photoUrlsSchema,
});
export type CatalogItem = z.output<typeof catalogItemSchema>;
