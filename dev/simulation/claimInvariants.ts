import {sumBy, type RmaClaim, type SaleLine} from '@torit/domain';
import type {Tables} from './tables';

/** A claim lists the valid sales of its charge, and the owner is told if there are several. */
export function* checkRepairCharges({
  rmaClaims,
  sales,
  saleLines,
  flaggedOperations,
}: Tables): Generator<string> {
  const voidedSaleIds = new Set(sales.filter(sale => sale.voided).map(sale => sale.id));
  for (const {id, chargeSaleIds} of rmaClaims) {
    const saleIds = saleLines
      .filter(
        line => line.claimId === id && line.returnedQty === 0 && !voidedSaleIds.has(line.saleId),
      )
      .map(line => line.saleId);
    if (saleIds.toSorted().join() !== chargeSaleIds.toSorted().join()) {
      yield `claim ${id} has chargeSaleIds ${chargeSaleIds}, but is charged by ${saleIds}`;
    }
    const unflaggedSaleIds = saleIds.filter(
      saleId =>
        !flaggedOperations.some(
          flag => flag.referenceId === saleId && flag.reason === 'repair_already_charged',
        ),
    );
    if (unflaggedSaleIds.length > 1) {
      yield `claim ${id} is charged by ${unflaggedSaleIds} without a flag`;
    }
  }
}

/** A replaced claim has taken its pieces from the stock, and any more than those are flagged. */
export function* checkReplacedPieces({
  rmaClaims,
  stockMovements,
  flaggedOperations,
}: Tables): Generator<string> {
  for (const {id, saleLineId, history, pieceCount} of rmaClaims) {
    const isReplaced = saleLineId !== null && history.some(({status}) => status === 'replaced');
    const expectedCount = isReplaced ? pieceCount : 0;
    const issuedCount = sumBy(stockMovements, row =>
      row.referenceId === id ? -row.pieceDelta : 0,
    );
    const isFlagged = flaggedOperations.some(
      flag => flag.referenceId === id && flag.items.length > 0,
    );
    if (issuedCount < expectedCount || (issuedCount > expectedCount && !isFlagged)) {
      yield `claim ${id} has issuedCount ${issuedCount} and expectedCount ${expectedCount}`;
    }
  }
}

/** Returns the pieces of a voided line that stay out of stock, because a claim held them unreplaced. */
export function countFaultyPieces(claims: RmaClaim[], line: SaleLine): number {
  const faultyClaims = claims.filter(
    ({saleLineId, status, history}) =>
      saleLineId === line.id &&
      status === 'refunded' &&
      history.every(entry => entry.status !== 'replaced'),
  );
  return Math.min(
    sumBy(faultyClaims, claim => claim.pieceCount),
    line.qty * line.piecesPerUnit,
  );
}
