import type {StockUnit} from '../../entities/inventory';
import type {RmaClaim} from '../../entities/service';
import type {OperationContext} from '../definition';
import {createUnitIssue} from '../issues';
import {OperationRejectedError, type OperationIssue} from '../outcome';
import {NO_SALE_LINK, resolveUnit, updateUnit} from '../stock/stockUnits';
import {requireRow} from '../tenantStore';

/** Returns the unit as it was, or null if it has already been replaced, refunded or bought back. */
async function takeFaultyUnit(
  context: OperationContext,
  claim: RmaClaim,
  replacementUnitId: string,
): Promise<StockUnit | null> {
  if (claim.stockUnitId === null) {
    throw new OperationRejectedError('invalid_operation', `claim ${claim.id} has no stockUnitId`);
  }
  const faultyUnit = await requireRow(context.store, 'stockUnits', claim.stockUnitId);
  if (faultyUnit.currentSaleId !== claim.saleId || claim.replacementUnitId !== null) {
    return null;
  }
  await updateUnit(
    context,
    faultyUnit.id,
    {...NO_SALE_LINK, status: 'returned', branchId: claim.branchId},
    {eventType: 'replaced', referenceId: claim.id},
  );
  await context.store.updateRow('rmaClaims', claim.id, {replacementUnitId});
  return faultyUnit;
}

/**
 * Moves the sale and its warranty expiry from the claim's unit to the replacement. A replacement
 * that the claim no longer needs has still left the shop, so it is written off until it is
 * recovered. `claim` is null if the server lacks it.
 */
export async function issueReplacement(
  context: OperationContext,
  claim: RmaClaim | null,
  reference: {stockUnitId: string; serial?: string},
): Promise<OperationIssue[]> {
  const {store} = context;
  const replacement = await resolveUnit(store, reference);
  const replacementUnitId = replacement?.id ?? reference.stockUnitId;
  const faultyUnit = claim && (await takeFaultyUnit(context, claim, replacementUnitId));
  if (faultyUnit?.currentSaleLineId && replacement?.status !== 'in_stock') {
    // The line now holds no unit. Without the mark, a device would refuse to return it.
    await store.updateRow('saleLines', faultyUnit.currentSaleLineId, {hasConflict: true});
  }
  if (!replacement) {
    return [{reason: 'missing_reference', detail: faultyUnit?.serial}];
  }
  if (replacement.status !== 'in_stock') {
    return [await createUnitIssue(store, 'serial_already_sold', replacement)];
  }
  const event = {eventType: 'issued_as_replacement', referenceId: claim?.id} as const;
  if (!faultyUnit) {
    await updateUnit(context, replacement.id, {status: 'written_off'}, event);
    return [await createUnitIssue(store, 'surplus_replacement', replacement)];
  }
  const {currentSaleId, currentSaleLineId, warrantyUntil} = faultyUnit;
  await updateUnit(
    context,
    replacement.id,
    {status: 'sold', currentSaleId, currentSaleLineId, warrantyUntil},
    event,
  );
  return [];
}
