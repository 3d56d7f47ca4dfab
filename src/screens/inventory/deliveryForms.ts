import {
  calculatePiecesCost,
  createIntegerSchema,
  createNumberInputSchema,
  createOptionalInputSchema,
  getPiecesPerUnit,
  LIMITS,
  nameSchema,
  createIssueParams,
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

type BulkDeliveryInput = z.input<typeof deliverySchema> & {sellUnit: SellUnit; quantity: string};
type BulkDelivery = Omit<OperationPayload<'stock.receiveBulk'>, 'productId' | 'branchId'>;

/** Converts a quantity of pieces or packs of `product` to pieces and their total cost. */
export function createBulkDeliverySchema(
  product: Product,
): z.ZodType<BulkDelivery, BulkDeliveryInput> {
  const [pieceSchema, packSchema] = SELL_UNITS.map(sellUnit => {
    const maxQuantity = Math.floor(LIMITS.movementPieceCount / getPiecesPerUnit(product, sellUnit));
    return deliverySchema.extend({
      sellUnit: z.literal(sellUnit),
      quantity: createNumberInputSchema(createIntegerSchema(1, maxQuantity)),
    });
  });
  return z
    .discriminatedUnion('sellUnit', [pieceSchema, packSchema])
    .transform(({supplier, unitCostMinor, sellUnit, quantity}) => ({
      supplier,
      pieceCount: quantity * getPiecesPerUnit(product, sellUnit),
      totalCostMinor: quantity * unitCostMinor,
    }))
    .refine(({totalCostMinor}) => totalCostMinor <= LIMITS.amountMinor, {
      ...createIssueParams('amount_too_large'),
      path: ['unitCostMinor'],
    });
}

/** Returns the product's cost for one `sellUnit`, which need not be the product's own. */
export function calculateUnitCost(
  product: Pick<Product, 'costMinor' | 'sellUnit' | 'packSize'>,
  sellUnit: SellUnit,
): number {
  return calculatePiecesCost(product, getPiecesPerUnit(product, sellUnit));
}
