import {z} from 'zod';
import type {SaleLine} from '../../entities/sales';
import type {RmaClaim} from '../../entities/service';
import {amountSchema, idSchema} from '../../validation/fields';
import {defineOperation} from '../definition';
import {describeLineItem} from '../issues';
import {APPLIED, createOutcome, deferOperation, type OperationIssue} from '../outcome';
import {requireRow, type TenantStore} from '../tenantStore';

export function isChargePaid({chargeSaleIds}: RmaClaim): boolean {
  return chargeSaleIds.length > 0;
}

/** Returns the amount that is still to be sold, whatever the claim's status. */
export function getUnpaidCharge(claim: RmaClaim): number {
  return isChargePaid(claim) ? 0 : (claim.chargeMinor ?? 0);
}

async function findChargedClaim(store: TenantStore, {claimId}: SaleLine): Promise<RmaClaim | null> {
  return claimId === null ? null : store.getRow('rmaClaims', claimId);
}

/** Marks the repairs among a new sale's `lines` as paid, at the amount that was charged. */
export async function recordCharges(
  store: TenantStore,
  lines: SaleLine[],
): Promise<OperationIssue[]> {
  const issues: OperationIssue[] = [];
  for (const line of lines) {
    const claim = await findChargedClaim(store, line);
    if (!claim) {
      continue;
    }
    const items = [describeLineItem({saleLine: line, qty: line.qty})];
    if (isChargePaid(claim)) {
      issues.push({reason: 'repair_already_charged', amountMinor: line.totalMinor, items});
    } else if (claim.chargeMinor !== line.listPriceMinor) {
      issues.push({reason: 'repair_charge_changed', amountMinor: claim.chargeMinor ?? 0, items});
    }
    await store.updateRow('rmaClaims', claim.id, {
      chargeMinor: line.listPriceMinor,
      chargeSaleIds: [...claim.chargeSaleIds, line.saleId],
    });
  }
  return issues;
}

/** After a void the charge of `line` is to be sold again, whereas a return waives it. */
export async function releaseCharge(
  store: TenantStore,
  line: SaleLine,
  eventType: 'sale_voided' | 'returned',
): Promise<void> {
  const claim = await findChargedClaim(store, line);
  if (claim) {
    const chargeSaleIds = claim.chargeSaleIds.filter(saleId => saleId !== line.saleId);
    const isWaived = eventType === 'returned' && chargeSaleIds.length === 0;
    const chargeMinor = isWaived ? 0 : claim.chargeMinor;
    await store.updateRow('rmaClaims', claim.id, {chargeMinor, chargeSaleIds});
  }
}

/** Applies the sales that reached the server while the new claim was rejected or deferred. */
export async function recordEarlierCharges(store: TenantStore, claimId: string): Promise<void> {
  for (const line of await store.findRows('saleLines', 'claimId', claimId)) {
    // The issues are ignored, because the operation that set this charge can still be deferred.
    await recordCharges(store, [line]);
    const {voided} = await requireRow(store, 'sales', line.saleId);
    if (voided || line.returnedQty > 0) {
      await releaseCharge(store, line, voided ? 'sale_voided' : 'returned');
    }
  }
}

export const setChargeOperation = defineOperation({
  requiredRole: 'service_desk',
  payloadSchema: z.object({id: idSchema, chargeMinor: amountSchema}),
  async applyPayload({store}, {id, chargeMinor}) {
    const claim = await store.getRow('rmaClaims', id);
    if (!claim) {
      return deferOperation({tableName: 'rmaClaims', rowId: id}, {amountMinor: chargeMinor});
    }
    if (isChargePaid(claim) && claim.chargeMinor !== chargeMinor) {
      return createOutcome([{reason: 'repair_charge_changed', amountMinor: chargeMinor}]);
    }
    await store.updateRow('rmaClaims', id, {chargeMinor});
    return APPLIED;
  },
});
