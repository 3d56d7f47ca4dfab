import type {SaleLine} from '../../entities/sales';
import type {OperationContext} from '../definition';
import {APPLIED, createConflict, type OperationOutcome} from '../outcome';
import {NO_SALE_LINK, updateUnit, type UnitEventFields} from '../stock/stockUnits';

interface UnitRelease {
  saleId: string;
  /** The branch that takes the units back. */
  branchId: string;
  lines: {saleLine: SaleLine; isFaulty: boolean}[];
  event: UnitEventFields;
}

/**
 * Takes back the units of voided or returned lines. Returns a conflict if the customer no longer
 * holds one, for example after a trade-in.
 */
export async function releaseUnits(
  context: OperationContext,
  {saleId, branchId, lines, event}: UnitRelease,
): Promise<OperationOutcome> {
  // Selected by currentSaleId, which excludes a unit that a conflicting sale holds.
  const heldUnits = await context.store.findRows('stockUnits', 'currentSaleId', saleId);
  let outcome = APPLIED;
  for (const {saleLine, isFaulty} of lines) {
    // After a warranty replacement, this is the replacement and not saleLine.stockUnitId.
    const unit = heldUnits.find(({currentSaleLineId}) => currentSaleLineId === saleLine.id);
    if (unit) {
      const status = isFaulty || unit.status === 'rma' ? 'returned' : 'in_stock';
      await updateUnit(context, unit.id, {...NO_SALE_LINK, status, branchId}, event);
    } else if (saleLine.stockUnitId !== null && !saleLine.hasConflict) {
      outcome = createConflict('unit_not_with_customer', saleLine.serial);
    }
  }
  return outcome;
}
