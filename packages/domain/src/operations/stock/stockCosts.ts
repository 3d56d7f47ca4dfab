import type {DeliveryTotal, StockMovement, StockUnit} from '../../entities/inventory';
import type {SaleLine} from '../../entities/sales';
import {calculatePiecesCost} from '../../stock/products';
import type {TenantStore} from '../tenantStore';

/** A delivery without a cost is left out, so that it does not lower the average. */
export async function addToDeliveryTotals(
  store: TenantStore,
  movements: StockMovement[],
): Promise<void> {
  const newTotals = new Map<string, DeliveryTotal>();
  for (const {productId, pieceDelta, totalCostMinor} of movements) {
    if (!totalCostMinor) {
      continue;
    }
    const storedTotal = await store.getRow('deliveryTotals', productId);
    const previousTotal = storedTotal ?? newTotals.get(productId);
    const sums = {
      pieceCount: (previousTotal?.pieceCount ?? 0) + pieceDelta,
      totalCostMinor: (previousTotal?.totalCostMinor ?? 0) + totalCostMinor,
    };
    if (storedTotal) {
      await store.updateRow('deliveryTotals', productId, sums);
    } else {
      newTotals.set(productId, {id: productId, ...sums});
    }
  }
  await store.insertRows('deliveryTotals', [...newTotals.values()]);
}

/** Returns null if the cost was left blank, which is stored as 0. */
export function getUnitCost(unit: StockUnit | null): number | null {
  return unit?.costMinor || null;
}

/** Returns the cost of a bulk or service line. It is null if unknown, but a service can cost nothing. */
export async function calculateLineCost(
  store: TenantStore,
  {
    productId,
    isService,
    qty,
    piecesPerUnit,
  }: Pick<SaleLine, 'productId' | 'isService' | 'qty' | 'piecesPerUnit'>,
): Promise<number | null> {
  const product = productId === null ? null : await store.getRow('products', productId);
  const deliveryTotal = product && (await store.getRow('deliveryTotals', product.id));
  const costMinor = product ? calculatePiecesCost(product, qty * piecesPerUnit, deliveryTotal) : 0;
  return costMinor > 0 || isService ? costMinor : null;
}
