import {z} from 'zod';
import type {StockUnit} from '../../entities/inventory';
import type {SaleLine} from '../../entities/sales';
import {idSchema, serialSchema} from '../../validation/fields';
import {LIMITS} from '../../validation/limits';
import type {OperationContext} from '../definition';
import {createUnitIssue, describeLineItem} from '../issues';
import type {OperationIssue} from '../outcome';
import {countFaultyRefundedPieces} from '../service/lineClaims';
import {
  cancelClaims,
  listOpenClaims,
  selectRefundedLineClaims,
  selectUnitClaims,
} from '../service/openClaims';
import {releaseCharge} from '../service/repairCharges';
import {isBulkStockLine, recordMovements, type MovementFields} from '../stock/bulkStock';
import {NO_SALE_LINK, updateUnit} from '../stock/stockUnits';
import type {TenantStore} from '../tenantStore';

/** The units that the customer held according to the device: `getHeldUnits`. */
export const heldUnitsSchema = z.object({
  heldUnitIds: z.array(idSchema).max(LIMITS.cartLineCount),
  heldSerials: z.array(serialSchema).max(LIMITS.cartLineCount).optional(),
});

type HeldUnits = z.output<typeof heldUnitsSchema>;

export interface ReturnedLine {
  saleLine: SaleLine;
  qty: number;
  isFaulty: boolean;
}

export interface RestockSource extends HeldUnits {
  saleId: string;
  /** The branch that takes the goods back. */
  branchId: string;
}

interface RestockEvent {
  eventType: 'sale_voided' | 'returned';
  referenceId: string;
  note?: string;
}

export async function getHeldUnits(store: TenantStore, saleId: string): Promise<HeldUnits> {
  const units = await store.findRows('stockUnits', 'currentSaleId', saleId);
  return {heldUnitIds: units.map(unit => unit.id), heldSerials: units.map(unit => unit.serial)};
}

/** Returns the status of a unit that is taken back. One under a claim stays out of stock. */
export function getRestockStatus(unit: StockUnit, isFaulty: boolean): 'returned' | 'in_stock' {
  return isFaulty || unit.status === 'rma' ? 'returned' : 'in_stock';
}

async function releaseUnits(
  context: OperationContext,
  {saleId, branchId, heldUnitIds, heldSerials = []}: RestockSource,
  lines: ReturnedLine[],
  event: RestockEvent,
): Promise<OperationIssue[]> {
  // Selected by currentSaleId, which excludes a unit that a conflicting sale holds.
  const heldUnits = await context.store.findRows('stockUnits', 'currentSaleId', saleId);
  const openClaims = await listOpenClaims(context.store, saleId);
  const issues: OperationIssue[] = [];
  for (const line of lines) {
    const {saleLine, isFaulty} = line;
    // After a warranty replacement, this is the replacement and not saleLine.stockUnitId.
    const unit = heldUnits.find(({currentSaleLineId}) => currentSaleLineId === saleLine.id);
    if (!unit) {
      issues.push({
        reason: 'unit_not_with_customer',
        detail: saleLine.serial,
        amountMinor: saleLine.totalMinor,
        items: [describeLineItem(line)],
      });
    } else if (
      unit.id === saleLine.stockUnitId ||
      heldUnitIds.includes(unit.id) ||
      heldSerials.includes(unit.serial)
    ) {
      const status = getRestockStatus(unit, isFaulty);
      await updateUnit(context, unit.id, {...NO_SALE_LINK, status, branchId}, event);
      await cancelClaims(context, selectUnitClaims(openClaims, unit.id), 'refunded');
    } else {
      // The device did not know of this replacement, so the customer still has it.
      await updateUnit(
        context,
        unit.id,
        {...NO_SALE_LINK, status: 'written_off'},
        {eventType: 'written_off'},
      );
      issues.push(await createUnitIssue(context.store, 'surplus_replacement', unit));
    }
  }
  return issues;
}

/** Restocks bulk goods, and closes the claims on the refunded pieces and services. */
async function releasePieces(
  context: OperationContext,
  {saleId, branchId}: RestockSource,
  lines: ReturnedLine[],
  {eventType, referenceId}: RestockEvent,
): Promise<void> {
  const openClaims = await listOpenClaims(context.store, saleId);
  const movements: MovementFields[] = [];
  for (const {saleLine, qty, isFaulty} of lines) {
    const claims = selectRefundedLineClaims(openClaims, saleLine, qty);
    await cancelClaims(context, claims, 'refunded');
    if (!isBulkStockLine(saleLine) || isFaulty) {
      continue;
    }
    const stockKey = {productId: saleLine.productId, branchId};
    const pieceDelta = qty * saleLine.piecesPerUnit;
    movements.push({...stockKey, movementType: eventType, pieceDelta, referenceId});
    const faultyCount = countFaultyRefundedPieces(claims, saleLine, qty);
    if (faultyCount > 0) {
      movements.push({...stockKey, movementType: 'claimed', pieceDelta: -faultyCount, referenceId});
    }
  }
  await recordMovements(context, movements);
}

/**
 * Takes back the goods of voided or returned lines. Faulty goods stay out of stock. Returns an
 * issue for each unit that cannot be taken back, for example after a trade-in.
 */
export async function restockLines(
  context: OperationContext,
  source: RestockSource,
  lines: ReturnedLine[],
  event: RestockEvent,
): Promise<OperationIssue[]> {
  await releasePieces(context, source, lines, event);
  for (const {saleLine} of lines) {
    await releaseCharge(context.store, saleLine, event.eventType);
  }
  const unitLines = lines.filter(
    ({saleLine}) => saleLine.stockUnitId !== null && !saleLine.hasConflict,
  );
  return releaseUnits(context, source, unitLines, event);
}
