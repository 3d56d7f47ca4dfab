import type {DeliveryTotal, StockMovement, StockUnit} from '../../entities/inventory';
import type {SaleLine} from '../../entities/sales';
import {calculatePiecesCost} from '../../stock/products';
import {getRowsById, type TenantStore} from '../tenantStore';

/** A delivery without a cost is left out, so that it does not lower the average. */
export async function addToDeliveryTotals(
  store: TenantStore,
  movements: StockMovement[],
): Promise<void> {
  const deliveries = movements.filter(movement => movement.totalCostMinor);
  const productIds = deliveries.map(delivery => delivery.productId);
  const storedTotals = await getRowsById(store, 'deliveryTotals', productIds);
  const totals = new Map<string, DeliveryTotal>(storedTotals);
  for (const {productId, pieceDelta, totalCostMinor} of deliveries) {
    const previousTotal = totals.get(productId);
    totals.set(productId, {
      id: productId,
      pieceCount: (previousTotal?.pieceCount ?? 0) + pieceDelta,
      totalCostMinor: (previousTotal?.totalCostMinor ?? 0) + (totalCostMinor ?? 0),
    });
  }
  const newTotals: DeliveryTotal[] = [];
  for (const {id, ...sums} of totals.values()) {
    if (storedTotals.has(id)) {
      await store.updateRow('deliveryTotals', id, sums);
    } else {
      newTotals.push({id, ...sums});
    }
  }
  await store.insertRows('deliveryTotals', newTotals);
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
