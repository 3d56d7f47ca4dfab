import {
  createIntegerSchema,
  createNumberInputSchema,
  createOptionalInputSchema,
  getPiecesPerUnit,
  LIMITS,
  nameSchema,
  reportAs,
  scaleAmount,
  SELL_UNITS,
  type OperationPayload,
  type Product,
  type SellUnit,
} from '@torit/domain';
import {z} from 'zod';
import {costInputSchema} from '../products/productForm';

export const deliverySchema = z.object({
  supplier: createOptionalInputSchema(nameSchema),
  /** The cost of one unit, piece or pack. */
  unitCostMinor: costInputSchema,
});

const bulkFieldsSchema = deliverySchema.extend({
  sellUnit: z.enum(SELL_UNITS),
  quantity: createNumberInputSchema(createIntegerSchema(1, LIMITS.movementPieceCount)),
});

type BulkDeliveryInput = z.input<typeof bulkFieldsSchema>;
type BulkDelivery = Omit<OperationPayload<'stock.receiveBulk'>, 'productId' | 'branchId'>;

/** Converts a quantity of pieces or packs of `product` to pieces and their total cost. */
export function createBulkDeliverySchema(
  product: Product,
): z.ZodType<BulkDelivery, BulkDeliveryInput> {
  return bulkFieldsSchema
    .transform(({supplier, unitCostMinor, sellUnit, quantity}) => ({
      supplier,
      pieceCount: quantity * getPiecesPerUnit(product, sellUnit),
      totalCostMinor: quantity * unitCostMinor,
    }))
    .refine(({pieceCount}) => pieceCount <= LIMITS.movementPieceCount, {
      ...reportAs('number_too_large'),
      path: ['quantity'],
    })
    .refine(({totalCostMinor}) => totalCostMinor <= LIMITS.amountMinor, {
      ...reportAs('amount_too_large'),
      path: ['unitCostMinor'],
    });
}

/** Returns the product's cost for one `sellUnit`, which need not be the product's own. */
export function calculateUnitCost(
  product: Pick<Product, 'costMinor' | 'sellUnit' | 'packSize'>,
  sellUnit: SellUnit,
): number {
  return scaleAmount(
    product.costMinor,
    getPiecesPerUnit(product, sellUnit),
    getPiecesPerUnit(product, product.sellUnit),
  );
}
