// Both branches can enter one shipment. A unit's serial reveals that, but a quantity does not.
import type {StockTransfer} from '../../entities/inventory';
import type {OperationContext} from '../definition';

/** The longest time between the sender's entry of a shipment and the receiver's. */
const MAX_TRANSIT_MS = 24 * 60 * 60_000;

/** Returns the transfers of the same quantity on the same route, near the operation's time. */
export async function listSimilarTransfers(
  {store, createdAt}: OperationContext,
  {sourceBranchId, targetBranchId}: Pick<StockTransfer, 'sourceBranchId' | 'targetBranchId'>,
  {productId, pieceCount}: {productId: string; pieceCount: number},
): Promise<StockTransfer[]> {
  const createdAtMs = Date.parse(createdAt);
  const movements = await store.listLaterMovements({
    productId,
    branchId: targetBranchId,
    createdAt: new Date(createdAtMs - MAX_TRANSIT_MS).toISOString(),
  });
  const transferIds = movements
    .filter(row => row.movementType === 'transferred_in' && row.pieceDelta === pieceCount)
    .filter(row => Date.parse(row.createdAt) < createdAtMs + MAX_TRANSIT_MS)
    .flatMap(row => row.referenceId ?? []);
  const transfers = await store.getRows('stockTransfers', transferIds);
  return transfers.filter(transfer => transfer.sourceBranchId === sourceBranchId);
}

/** Returns whether the author may have been unaware of `transfer`. Only the server can tell. */
export function isConcurrentTransfer(
  {authorId, serverTimes}: OperationContext,
  {staffId, createdAt}: StockTransfer,
): boolean {
  return (
    serverTimes !== undefined &&
    (staffId !== authorId || createdAt > (serverTimes.lastSyncedAt ?? ''))
  );
}
