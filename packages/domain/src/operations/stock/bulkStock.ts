import {deriveBulkStockId, deriveChildId, deriveOpeningStockId} from '../../entities/ids';
import type {BulkStock, StockMovement} from '../../entities/inventory';
import type {SaleLine} from '../../entities/sales';
import {sumBy} from '../../money/arithmetic';
import type {OperationContext} from '../definition';
import {isAfterOperation} from '../operationOrder';
import {getRowsById} from '../tenantStore';
import {addToDeliveryTotals} from './stockCosts';

const EPOCH_TIMESTAMP = '1970-01-01T00:00:00.000Z';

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

/** A device that knows of a count imports no opening stock, so one precedes every count. */
function isOpeningStock({id, productId, branchId}: StockMovement): boolean {
  return id === deriveOpeningStockId(productId, branchId);
}

function compareCreatedAt(left: StockMovement, right: StockMovement): number {
  return left.createdAt.localeCompare(right.createdAt);
}

/** Returns the stored movements that were made after the operation, oldest first. */
async function listMovementsAfterOperation(
  context: OperationContext,
  {productId, branchId}: StockKey,
): Promise<StockMovement[]> {
  const {store, createdAt} = context;
  const movements = await store.listLaterMovements({productId, branchId, createdAt});
  return movements
    .filter(movement => isAfterOperation(context, movement.createdAt) && !isOpeningStock(movement))
    .sort(compareCreatedAt);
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

async function findNextCount(
  context: OperationContext,
  {productId, branchId, countedAt}: BulkStock,
  movement: StockMovement,
): Promise<StockMovement | undefined> {
  if (countedAt === null || (movement.createdAt >= countedAt && !isOpeningStock(movement))) {
    return undefined;
  }
  const laterMovements = isOpeningStock(movement)
    ? await context.store.listLaterMovements({productId, branchId, createdAt: EPOCH_TIMESTAMP})
    : await listMovementsAfterOperation(context, movement);
  return laterMovements
    .filter(({countedPieceCount}) => countedPieceCount !== null)
    .sort(compareCreatedAt)
    .at(0);
}

/**
 * Returns the updated stock. A later count already includes the movement, so its difference changes
 * and the stock does not.
 */
async function applyMovement(
  context: OperationContext,
  bulkStock: BulkStock,
  movement: StockMovement,
): Promise<BulkStock> {
  const {store} = context;
  const {pieceDelta, countedPieceCount, createdAt} = movement;
  const isBeforeLatestCount = bulkStock.countedAt !== null && createdAt < bulkStock.countedAt;
  const nextCount = await findNextCount(context, bulkStock, movement);
  if (nextCount) {
    await store.updateRow('stockMovements', nextCount.id, {
      pieceDelta: nextCount.pieceDelta - pieceDelta,
    });
    return bulkStock;
  }
  const changes = {
    qty: bulkStock.qty + pieceDelta,
    ...(countedPieceCount !== null && !isBeforeLatestCount && {countedAt: createdAt}),
  };
  await store.updateRow('bulkStocks', bulkStock.id, changes);
  return {...bulkStock, ...changes};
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
  const stockIds = movements.map(({productId, branchId}) => deriveBulkStockId(productId, branchId));
  const storedStocks = await getRowsById(store, 'bulkStocks', stockIds);
  const newStocks = new Map<string, BulkStock>();
  for (const [index, movement] of movements.entries()) {
    const {productId, branchId, pieceDelta, countedPieceCount} = movement;
    const id = stockIds[index];
    const bulkStock = storedStocks.get(id);
    if (bulkStock) {
      storedStocks.set(id, await applyMovement(context, bulkStock, movement));
    } else {
      const qty = (newStocks.get(id)?.qty ?? 0) + pieceDelta;
      const countedAt = countedPieceCount === null ? null : createdAt;
      newStocks.set(id, {id, productId, branchId, qty, countedAt});
    }
  }
  await store.insertRows('bulkStocks', [...newStocks.values()]);
  await addToDeliveryTotals(store, movements);
}
