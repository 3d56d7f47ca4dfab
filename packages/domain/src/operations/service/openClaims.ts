import type {RmaClaim} from '../../entities/service';
import {isClaimOpen} from '../../service/warranty';
import type {OperationContext} from '../definition';
import type {TenantStore} from '../tenantStore';

export async function listOpenClaims(store: TenantStore, saleId: string): Promise<RmaClaim[]> {
  return (await store.findRows('rmaClaims', 'saleId', saleId)).filter(isClaimOpen);
}

/** Returns the claims on a unit, and those whose replacement it is. */
export function selectUnitClaims(claims: readonly RmaClaim[], unitId: string): RmaClaim[] {
  return claims.filter(claim => [claim.stockUnitId, claim.replacementUnitId].includes(unitId));
}

/** Closes `claims`, whose goods a void or return has taken back. */
export async function closeRefundedClaims(
  {store, authorId, createdAt}: OperationContext,
  claims: readonly RmaClaim[],
): Promise<void> {
  const status = 'refunded';
  for (const {id, history} of claims) {
    await store.updateRow('rmaClaims', id, {
      status,
      history: [...history, {status, changedAt: createdAt, staffId: authorId}],
    });
  }
}
