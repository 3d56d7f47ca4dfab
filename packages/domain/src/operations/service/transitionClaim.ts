import {z} from 'zod';
import {
  CLAIM_CANCELLATIONS,
  CLAIM_STEPS,
  type ClaimStep,
  type RmaClaim,
} from '../../entities/service';
import {isClaimOpen, NEXT_CLAIM_STATUSES} from '../../service/warranty';
import {idSchema, serialSchema} from '../../validation/fields';
import {defineOperation, type OperationContext} from '../definition';
import {createUnitIssue} from '../issues';
import {
  createOutcome,
  deferOperation,
  OperationRejectedError,
  type OperationIssue,
} from '../outcome';
import {updateUnit} from '../stock/stockUnits';
import {requireRow, type TenantStore} from '../tenantStore';
import {createLineIssue, issueReplacementPieces} from './lineClaims';
import {appendClaimStatus} from './openClaims';
import {isChargePaid} from './repairCharges';
import {issueReplacement} from './replacements';

const transitionSchema = z
  .object({
    id: idSchema,
    status: z.enum(CLAIM_STEPS),
    replacementUnitId: idSchema.nullable(),
    replacementSerial: serialSchema.optional(),
    /** The branch from whose stock bulk goods are replaced. */
    replacementBranchId: idSchema.optional(),
  })
  .refine(
    ({status, replacementUnitId, replacementBranchId}) =>
      [replacementUnitId, replacementBranchId].filter(Boolean).length ===
      (status === 'replaced' ? 1 : 0),
    'status replaced and one of replacementUnitId and replacementBranchId require each other',
  );

async function releaseClaimedUnit(context: OperationContext, claim: RmaClaim): Promise<void> {
  const {store} = context;
  if (claim.stockUnitId === null) {
    return;
  }
  const unit = await requireRow(store, 'stockUnits', claim.stockUnitId);
  // Two offline devices can each open a claim for one unit of one sale.
  const hasOtherOpenClaim = (await store.findRows('rmaClaims', 'stockUnitId', unit.id)).some(
    other => other.id !== claim.id && other.saleId === claim.saleId && isClaimOpen(other),
  );
  if (unit.status === 'rma' && unit.currentSaleId === claim.saleId && !hasOtherOpenClaim) {
    await updateUnit(
      context,
      unit.id,
      {status: 'sold'},
      {eventType: 'claim_closed', referenceId: claim.id},
    );
  }
}

/** The pieces have left the shop, so they leave the stock even if the claim no longer needs them. */
async function replaceClaimedPieces(
  context: OperationContext,
  claim: RmaClaim,
  branchId: string,
): Promise<OperationIssue[]> {
  if (claim.saleLineId === null) {
    throw new OperationRejectedError('invalid_operation', `claim ${claim.id} has no saleLineId`);
  }
  const line = await requireRow(context.store, 'saleLines', claim.saleLineId);
  await issueReplacementPieces(context, claim, line, branchId);
  const isSurplus = claim.history.some(
    ({status}) => status === 'replaced' || status === 'refunded',
  );
  return isSurplus ? [createLineIssue('claim_exceeds_sale', line, claim.pieceCount)] : [];
}

async function createStepIssue(store: TenantStore, claim: RmaClaim): Promise<OperationIssue> {
  const reason = 'invalid_claim_transition';
  if (claim.stockUnitId !== null) {
    return createUnitIssue(store, reason, await requireRow(store, 'stockUnits', claim.stockUnitId));
  }
  if (claim.saleLineId !== null) {
    const line = await requireRow(store, 'saleLines', claim.saleLineId);
    return createLineIssue(reason, line, claim.pieceCount);
  }
  return {reason, detail: claim.deviceName};
}

/** A step that handed goods over is recorded in any order, but never reopens a closed claim. */
function isStepRecorded(claim: RmaClaim, status: ClaimStep): boolean {
  const isHandover = status === 'replaced' || status === 'returned_to_customer';
  return isHandover ? isClaimOpen(claim) : NEXT_CLAIM_STATUSES[claim.status].includes(status);
}

async function applyStep(
  context: OperationContext,
  claim: RmaClaim,
  status: ClaimStep,
): Promise<OperationIssue[]> {
  const {store} = context;
  const isRepeated = claim.history.some(entry => entry.status === status);
  const isCancelled = CLAIM_CANCELLATIONS.some(cancellation => cancellation === claim.status);
  // After a cancellation, only goods that left the shop need the owner's attention.
  if (isRepeated || (isCancelled && status !== 'returned_to_customer')) {
    return [];
  }
  const isValid = NEXT_CLAIM_STATUSES[claim.status].includes(status);
  if (status === 'returned_to_customer') {
    await releaseClaimedUnit(context, claim);
  }
  if (status === 'rejected' && isValid && !isChargePaid(claim)) {
    await store.updateRow('rmaClaims', claim.id, {chargeMinor: null});
  }
  if (isStepRecorded(claim, status)) {
    await appendClaimStatus(context, claim, status);
  }
  return isValid ? [] : [await createStepIssue(store, claim)];
}

export const transitionClaimOperation = defineOperation({
  requiredRole: 'service_desk',
  payloadSchema: transitionSchema,
  async applyPayload(context, payload) {
    const {id, status, replacementUnitId, replacementSerial, replacementBranchId} = payload;
    const claim = await context.store.getRow('rmaClaims', id);
    const issues: OperationIssue[] =
      replacementUnitId === null
        ? []
        : await issueReplacement(context, claim, {
            stockUnitId: replacementUnitId,
            serial: replacementSerial,
          });
    if (!claim) {
      return replacementUnitId === null
        ? deferOperation({tableName: 'rmaClaims', rowId: id})
        : createOutcome(issues);
    }
    if (replacementBranchId !== undefined) {
      issues.push(...(await replaceClaimedPieces(context, claim, replacementBranchId)));
    }
    issues.push(...(await applyStep(context, claim, status)));
    return createOutcome(issues);
  },
});
