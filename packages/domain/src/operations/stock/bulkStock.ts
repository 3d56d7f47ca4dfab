import {deriveBulkStockId, deriveChildId} from '../../entities/ids';
import type {BulkStock, StockMovement} from '../../entities/inventory';
import type {SaleLine} from '../../entities/sales';
import type {OperationContext} from '../definition';

export type MovementFields = Pick<
  StockMovement,
  'productId' | 'branchId' | 'movementType' | 'pieceDelta'
> &
  Partial<Pick<StockMovement, 'id' | 'referenceId' | 'note' | 'totalCostMinor'>>;

export function isBulkStockLine(line: SaleLine): line is SaleLine & {productId: string} {
  return line.productId !== null && line.stockUnitId === null && !line.isService;
}

/** Records all the movements of one operation and adds them to the branch totals. */
export async function recordMovements(
  {store, operationId, authorId, createdAt}: OperationContext,
  movements: MovementFields[],
): Promise<void> {
  await store.insertRows(
    'stockMovements',
    movements.map((movement, index) => ({
      id: deriveChildId(operationId, `stockMovement/${index}`),
      referenceId: null,
      note: null,
      totalCostMinor: null,
      staffId: authorId,
      createdAt,
      ...movement,
    })),
  );
  const newStocks = new Map<string, BulkStock>();
  for (const {productId, branchId, pieceDelta} of movements) {
    const id = deriveBulkStockId(productId, branchId);
    const bulkStock = await store.getRow('bulkStocks', id);
    if (bulkStock) {
      await store.updateRow('bulkStocks', id, {qty: bulkStock.qty + pieceDelta});
    } else {
      newStocks.set(id, {id, productId, branchId, qty: (newStocks.get(id)?.qty ?? 0) + pieceDelta});
    }
  }
  await store.insertRows('bulkStocks', [...newStocks.values()]);
}
