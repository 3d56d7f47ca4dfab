import type {SaleLine} from '../../entities/sales';
import type {ClaimCancellation, ClaimStatus, RmaClaim} from '../../entities/service';
import {sumBy} from '../../money/arithmetic';
import {getReturnableQty} from '../../sales/refunds';
import {isClaimOpen} from '../../service/warranty';
import {normalizeSerial} from '../../text/identifiers';
import type {OperationContext} from '../definition';
import type {TenantStore} from '../tenantStore';

export async function listOpenClaims(store: TenantStore, saleId: string): Promise<RmaClaim[]> {
  return (await store.findRows('rmaClaims', 'saleId', saleId)).filter(isClaimOpen);
}

/** Returns the claims under which a customer is to collect the unit, or an outside device. */
export async function listOpenDeviceClaims(
  store: TenantStore,
  unitId: string | null,
  serials: (string | null)[],
): Promise<RmaClaim[]> {
  const claims: RmaClaim[] = [];
  if (unitId !== null) {
    const unitClaims = await store.findRows('rmaClaims', 'stockUnitId', unitId);
    claims.push(...unitClaims.filter(claim => claim.replacementUnitId === null));
    claims.push(...(await store.findRows('rmaClaims', 'replacementUnitId', unitId)));
  }
  for (const serial of serials.filter(value => value !== null)) {
    claims.push(...(await store.findRows('rmaClaims', 'deviceSerial', normalizeSerial(serial))));
  }
  return claims.filter(isClaimOpen);
}

/** Returns the claims on a unit, and those whose replacement it is. */
export function selectUnitClaims(claims: readonly RmaClaim[], unitId: string): RmaClaim[] {
  return claims.filter(claim => [claim.stockUnitId, claim.replacementUnitId].includes(unitId));
}

export function selectLineClaims(claims: readonly RmaClaim[], saleLineId: string): RmaClaim[] {
  return claims.filter(claim => claim.saleLineId === saleLineId);
}

export function countClaimedPieces(claims: readonly RmaClaim[]): number {
  return sumBy(claims, claim => claim.pieceCount);
}

/** Returns the pieces of `line` that the customer owns once `refundedQty` more are refunded. */
export function countOwnedPieces(line: SaleLine, refundedQty = 0): number {
  return (getReturnableQty(line) - refundedQty) * line.piecesPerUnit;
}

/** Returns the claims on `line` if a refund of `refundedQty` includes a claimed piece. */
export function selectRefundedLineClaims(
  openClaims: readonly RmaClaim[],
  line: SaleLine,
  refundedQty: number,
): RmaClaim[] {
  const lineClaims = selectLineClaims(openClaims, line.id);
  return countClaimedPieces(lineClaims) > countOwnedPieces(line, refundedQty) ? lineClaims : [];
}

export function appendClaimStatus(
  {store, authorId, createdAt}: OperationContext,
  {id, history}: RmaClaim,
  status: ClaimStatus,
): Promise<void> {
  return store.updateRow('rmaClaims', id, {
    status,
    history: [...history, {status, changedAt: createdAt, staffId: authorId}],
  });
}

/** Closes `claims`, whose goods the shop has taken back. */
export async function cancelClaims(
  context: OperationContext,
  claims: readonly RmaClaim[],
  status: ClaimCancellation,
): Promise<void> {
  for (const claim of claims) {
    await appendClaimStatus(context, claim, status);
  }
}
