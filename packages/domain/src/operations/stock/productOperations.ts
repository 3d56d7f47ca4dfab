import {z} from 'zod';
import {SELL_UNITS, type Product} from '../../entities/inventory';
import {getStockType, type ProductNames} from '../../stock/products';
import {
  amountSchema,
  barcodeSchema,
  idSchema,
  nameSchema,
  nameTextSchema,
  noteTextSchema,
  packSizeSchema,
  photoIdsSchema,
  ratePctSchema,
  warrantyMonthsSchema,
} from '../../validation/fields';
import {LIMITS} from '../../validation/limits';
import {reportAs} from '../../validation/validationCodes';
import {defineOperation} from '../definition';
import {createChangesSchema} from '../fieldChanges';
import {APPLIED, OperationRejectedError} from '../outcome';
import {insertNewRow, requireRow} from '../tenantStore';

export const specsSchema = z
  .record(nameSchema, nameSchema)
  .refine(specs => Object.keys(specs).length <= LIMITS.specCount);

/** Paths and not URLs, so that a product cannot make the app contact another host. */
export const photoUrlsSchema = z
  .array(z.string().regex(/^\/catalog\/images\/[\w-]{1,80}\.(png|jpg)$/))
  .max(LIMITS.photoCount);

/** The editable fields. `serialized` and `isService` are not, because they determine how stock is stored. */
export const productFieldsSchema = z.object({
  nameBn: nameTextSchema,
  nameEn: nameTextSchema,
  category: nameSchema,
  brand: nameSchema.nullable(),
  model: nameSchema.nullable(),
  variant: nameSchema.nullable(),
  barcode: barcodeSchema.nullable(),
  sellUnit: z.enum(SELL_UNITS),
  packSize: packSizeSchema,
  priceMinor: amountSchema,
  alternateUnitPriceMinor: amountSchema.nullable(),
  costMinor: amountSchema,
  vatRatePct: ratePctSchema,
  warrantyMonths: warrantyMonthsSchema,
  warrantyTermsText: noteTextSchema,
  specs: specsSchema,
  photoUrls: photoUrlsSchema,
  photoIds: photoIdsSchema,
  isArchived: z.boolean(),
});

export function hasProductName({nameBn, nameEn}: ProductNames): boolean {
  return nameBn !== '' || nameEn !== '';
}

/** Only a bulk product has packs, and a pack holds at least two pieces. */
function hasValidPackSize(
  product: Pick<Product, 'serialized' | 'isService' | 'sellUnit' | 'packSize'>,
): boolean {
  return product.packSize === 1 ? product.sellUnit === 'piece' : getStockType(product) === 'bulk';
}

export const productSchema = productFieldsSchema
  .extend({
    id: idSchema,
    catalogItemId: nameSchema.nullable(),
    serialized: z.boolean(),
    isService: z.boolean().default(false),
  })
  .refine(product => !(product.serialized && product.isService), 'isService excludes serialized')
  .refine(hasProductName, {...reportAs('required'), path: ['nameEn']})
  .refine(hasValidPackSize, {...reportAs('invalid_pack_size'), path: ['packSize']});

export const createProductOperation = defineOperation({
  requiredRole: 'stock_clerk',
  payloadSchema: productSchema,
  async applyPayload({store}, product) {
    await insertNewRow(store, 'products', product);
    return APPLIED;
  },
});

export const updateProductOperation = defineOperation({
  requiredRole: 'stock_clerk',
  payloadSchema: z.object({
    id: idSchema,
    changes: createChangesSchema(productFieldsSchema),
  }),
  async applyPayload({store}, {id, changes}) {
    const editedProduct = {...(await requireRow(store, 'products', id)), ...changes};
    if (!hasProductName(editedProduct) || !hasValidPackSize(editedProduct)) {
      throw new OperationRejectedError(
        'invalid_operation',
        `changes leave product ${id} without a name or a valid packSize`,
      );
    }
    await store.updateRow('products', id, changes);
    return APPLIED;
  },
});
