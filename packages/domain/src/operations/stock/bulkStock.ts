import {deriveBulkStockId, deriveChildId} from '../../entities/ids';
import type {BulkStock, StockMovement} from '../../entities/inventory';
import type {SaleLine} from '../../entities/sales';
import {sumBy} from '../../money/arithmetic';
import type {OperationContext} from '../definition';
import {isAfterOperation} from '../operationOrder';
import {addToDeliveryTotals} from './stockCosts';

type StockKey = Pick<StockMovement, 'productId' | 'branchId'>;

export type MovementFields = Pick<
  StockMovement,
  'productId' | 'branchId' | 'movementType' | 'pieceDelta'
> &
  Partial<
    Pick<StockMovement, 'id' | 'referenceId' | 'note' | 'totalCostMinor' | 'countedPieceCount'>
  >;

export function isBulkStockLine(line: SaleLine): line is SaleLine & {productId: string} {
  return line.productId !== null && line.stockUnitId === null && !line.isService;
}

/** Returns the stored movements that were made after the operation, oldest first. */
async function listMovementsAfterOperation(
  context: OperationContext,
  {productId, branchId}: StockKey,
): Promise<StockMovement[]> {
  const {store, createdAt} = context;
  const movements = await store.listLaterMovements({productId, branchId, createdAt});
  return movements
    .filter(movement => isAfterOperation(context, movement.createdAt))
    .sort((left, right) => left.createdAt.localeCompare(right.createdAt));
}

/** Returns the pieces on record at the time of the operation. */
export async function getRecordedPieceCount(
  context: OperationContext,
  stockKey: StockKey,
): Promise<number> {
  const id = deriveBulkStockId(stockKey.productId, stockKey.branchId);
  const bulkStock = await context.store.getRow('bulkStocks', id);
  const laterMovements = await listMovementsAfterOperation(context, stockKey);
  return (bulkStock?.qty ?? 0) - sumBy(laterMovements, movement => movement.pieceDelta);
}

/** A later count already includes the movement, so its difference changes and the stock does not. */
async function applyMovement(
  context: OperationContext,
  bulkStock: BulkStock,
  {pieceDelta, countedPieceCount, createdAt}: StockMovement,
): Promise<void> {
  const {store} = context;
  const isBeforeLatestCount = bulkStock.countedAt !== null && createdAt < bulkStock.countedAt;
  const laterMovements = isBeforeLatestCount
    ? await listMovementsAfterOperation(context, bulkStock)
    : [];
  const nextCount = laterMovements.find(movement => movement.countedPieceCount !== null);
  if (nextCount) {
    await store.updateRow('stockMovements', nextCount.id, {
      pieceDelta: nextCount.pieceDelta - pieceDelta,
    });
    return;
  }
  await store.updateRow('bulkStocks', bulkStock.id, {
    qty: bulkStock.qty + pieceDelta,
    ...(countedPieceCount !== null && !isBeforeLatestCount && {countedAt: createdAt}),
  });
}

/** Records all the movements of one operation and adds them to the branch totals. */
export async function recordMovements(
  context: OperationContext,
  movementFields: MovementFields[],
): Promise<void> {
  const {store, operationId, authorId, createdAt} = context;
  const movements = movementFields.map<StockMovement>((fields, index) => ({
    id: deriveChildId(operationId, `stockMovement/${index}`),
    referenceId: null,
    note: null,
    totalCostMinor: null,
    countedPieceCount: null,
    staffId: authorId,
    createdAt,
    ...fields,
  }));
  await store.insertRows('stockMovements', movements);
  const newStocks = new Map<string, BulkStock>();
  for (const movement of movements) {
    const {productId, branchId, pieceDelta, countedPieceCount} = movement;
    const id = deriveBulkStockId(productId, branchId);
    const bulkStock = await store.getRow('bulkStocks', id);
    if (bulkStock) {
      await applyMovement(context, bulkStock, movement);
    } else {
      const qty = (newStocks.get(id)?.qty ?? 0) + pieceDelta;
      const countedAt = countedPieceCount === null ? null : createdAt;
      newStocks.set(id, {id, productId, branchId, qty, countedAt});
    }
  }
  await store.insertRows('bulkStocks', [...newStocks.values()]);
  await addToDeliveryTotals(store, movements);
}
