import {z} from 'zod';
import {deriveChildId} from '../../entities/ids';
import {SELL_UNITS, type Product} from '../../entities/inventory';
import {DEFAULT_LOW_STOCK_THRESHOLD} from '../../stock/productDefaults';
import {getListPrice, getStockType, type ProductNames} from '../../stock/products';
import {
  amountSchema,
  barcodeSchema,
  idSchema,
  nameSchema,
  nameTextSchema,
  noteTextSchema,
  packSizeSchema,
  photoIdsSchema,
  pieceCountSchema,
  ratePctSchema,
  warrantyMonthsSchema,
} from '../../validation/fields';
import {LIMITS} from '../../validation/limits';
import {createIssueParams} from '../../validation/validationCodes';
import {defineOperation, type OperationContext} from '../definition';
import {createChangesSchema} from '../fieldChanges';
import {acceptLatestChanges} from '../operationOrder';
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
  lowStockThreshold: pieceCountSchema.default(DEFAULT_LOW_STOCK_THRESHOLD),
  specs: specsSchema,
  photoUrls: photoUrlsSchema,
  photoIds: photoIdsSchema,
  isArchived: z.boolean(),
});

/** The amounts, with the fields that determine their unit. */
export const productPricingSchema = productFieldsSchema.pick({
  sellUnit: true,
  packSize: true,
  priceMinor: true,
  alternateUnitPriceMinor: true,
  costMinor: true,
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
  .refine(hasProductName, {...createIssueParams('required'), path: ['nameEn']})
  .refine(hasValidPackSize, {...createIssueParams('invalid_pack_size'), path: ['packSize']});

export const createProductOperation = defineOperation({
  requiredRole: 'stock_clerk',
  payloadSchema: productSchema,
  async applyPayload({store}, product) {
    await insertNewRow(store, 'products', product);
    return APPLIED;
  },
});

async function recordPriceChanges(
  {store, operationId, authorId, createdAt}: OperationContext,
  product: Product,
  editedProduct: Product,
): Promise<void> {
  const keepsPacks = product.packSize > 1 && editedProduct.packSize > 1;
  const priceChanges = SELL_UNITS.filter(sellUnit => sellUnit === 'piece' || keepsPacks)
    .filter(sellUnit => getListPrice(editedProduct, sellUnit) !== getListPrice(product, sellUnit))
    .map(sellUnit => ({
      id: deriveChildId(operationId, `priceChange/${sellUnit}`),
      productId: product.id,
      sellUnit,
      previousPriceMinor: getListPrice(product, sellUnit),
      priceMinor: getListPrice(editedProduct, sellUnit),
      staffId: authorId,
      createdAt,
    }));
  await store.insertRows('priceChanges', priceChanges);
}

const productUpdateSchema = z.object({
  id: idSchema,
  changes: createChangesSchema(productFieldsSchema),
  /** The whole pricing as the author left it, if `changes` has a part of it. */
  pricing: productPricingSchema.optional(),
});

/** Returns the payload of `product.update` that applies `changes` to `product`. */
export function buildProductUpdate(
  product: Product,
  changes: Partial<Product>,
): z.output<typeof productUpdateSchema> {
  const changesPricing = Object.keys(changes).some(name => name in productPricingSchema.shape);
  const pricing = changesPricing ? productPricingSchema.parse({...product, ...changes}) : undefined;
  return {id: product.id, changes, pricing};
}

export const updateProductOperation = defineOperation({
  requiredRole: 'stock_clerk',
  payloadSchema: productUpdateSchema,
  async applyPayload(context, {id, changes, pricing}) {
    const {store} = context;
    const product = await requireRow(store, 'products', id);
    const {sellUnit, packSize} = {...product, ...pricing, ...changes};
    // Merging amounts in different units by field could sell a pack at the price of a piece.
    const latestChanges =
      sellUnit === product.sellUnit && packSize === product.packSize
        ? await acceptLatestChanges(context, id, changes)
        : await acceptLatestChanges(
            context,
            id,
            {...pricing, ...changes},
            Object.keys(productPricingSchema.shape),
          );
    if (!latestChanges) {
      return APPLIED;
    }
    const editedProduct = {...product, ...latestChanges};
    if (!hasProductName(editedProduct) || !hasValidPackSize(editedProduct)) {
      throw new OperationRejectedError(
        'invalid_operation',
        `changes leave product ${id} without a name or a valid packSize`,
      );
    }
    await store.updateRow('products', id, latestChanges);
    await recordPriceChanges(context, product, editedProduct);
    return APPLIED;
  },
});
