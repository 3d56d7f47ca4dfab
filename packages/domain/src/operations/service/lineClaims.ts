// Claims on a sale line that has no unit.
import type {Sale, SaleLine} from '../../entities/sales';
import type {RmaClaim} from '../../entities/service';
import type {OperationContext} from '../definition';
import {OperationRejectedError, type ConflictReason, type OperationIssue} from '../outcome';
import {isBulkStockLine, recordMovements} from '../stock/bulkStock';
import {countClaimedPieces, countOwnedPieces, selectLineClaims} from './openClaims';

/** Returns the pieces of `line` that are neither refunded nor under an open claim. */
export function countClaimablePieces(
  sale: Sale,
  line: SaleLine,
  openClaims: readonly RmaClaim[],
): number {
  const claimedCount = countClaimedPieces(selectLineClaims(openClaims, line.id));
  return sale.voided ? 0 : Math.max(0, countOwnedPieces(line) - claimedCount);
}

/** Returns how many pieces of a refund are faulty, because a claim holds them unreplaced. */
export function countFaultyRefundedPieces(
  lineClaims: readonly RmaClaim[],
  line: SaleLine,
  refundedQty: number,
): number {
  const faultyCount = countClaimedPieces(lineClaims.filter(({status}) => status !== 'replaced'));
  const excessCount = Math.max(0, faultyCount - countOwnedPieces(line, refundedQty));
  return Math.min(excessCount, refundedQty * line.piecesPerUnit);
}

export function createLineIssue(
  reason: ConflictReason,
  {nameBn, nameEn}: SaleLine,
  pieceCount: number,
): OperationIssue {
  return {reason, items: [{nameBn, nameEn, serial: null, pieceCount}]};
}

/** Takes the claim's pieces from the stock of `branchId`. The faulty ones do not enter it. */
export async function issueReplacementPieces(
  context: OperationContext,
  {id, pieceCount}: Pick<RmaClaim, 'id' | 'pieceCount'>,
  line: SaleLine,
  branchId: string,
): Promise<void> {
  if (!isBulkStockLine(line)) {
    throw new OperationRejectedError('invalid_operation', `line ${line.id} has no bulk stock`);
  }
  const {productId} = line;
  await recordMovements(context, [
    {productId, branchId, movementType: 'claimed', pieceDelta: -pieceCount, referenceId: id},
  ]);
}
