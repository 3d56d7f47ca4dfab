import {z} from 'zod';
import {getDhakaDate} from '../../dates/dhakaTime';
import {CLAIM_STATUSES, type ClaimStatus, type RmaClaim} from '../../entities/service';
import {isClaimOpen, isWarrantyValid, NEXT_CLAIM_STATUSES} from '../../service/warranty';
import {idSchema, noteSchema, photoIdsSchema} from '../../validation/fields';
import {defineOperation, type OperationContext} from '../definition';
import {checkReference, createUnitIssue} from '../issues';
import {createOutcome, deferOperation, type OperationIssue} from '../outcome';
import {updateUnit} from '../stock/stockUnits';
import {insertNewRow, requireRow} from '../tenantStore';
import {listOpenClaims} from './openClaims';
import {issueReplacement} from './replacements';

export const createClaimOperation = defineOperation({
  requiredRole: 'service_desk',
  payloadSchema: z.object({
    id: idSchema,
    stockUnitId: idSchema,
    saleId: idSchema,
    branchId: idSchema,
    fault: noteSchema,
    photoIds: photoIdsSchema,
  }),
  async applyPayload(context, payload) {
    const {store, authorId, createdAt} = context;
    const unit = await store.getRow('stockUnits', payload.stockUnitId);
    if (!unit) {
      return deferOperation({tableName: 'stockUnits', rowId: payload.stockUnitId});
    }
    if (!(await store.hasRow('sales', 'id', payload.saleId))) {
      return deferOperation({tableName: 'sales', rowId: payload.saleId}, {detail: unit.serial});
    }
    await insertNewRow(store, 'rmaClaims', {
      ...payload,
      status: 'received',
      history: [{status: 'received', changedAt: createdAt, staffId: authorId}],
      isPaidRepair: !isWarrantyValid(unit.warrantyUntil, getDhakaDate(createdAt)),
      replacementUnitId: null,
      createdAt,
    });
    const issues = await checkReference(store, 'branches', payload.branchId, {detail: unit.serial});
    if (unit.currentSaleId !== payload.saleId) {
      issues.push(await createUnitIssue(store, 'unit_not_with_customer', unit));
    } else if (unit.status === 'rma') {
      issues.push(await createUnitIssue(store, 'claim_already_open', unit));
    } else {
      await updateUnit(
        context,
        unit.id,
        {status: 'rma'},
        {eventType: 'claim_opened', referenceId: payload.id},
      );
    }
    return createOutcome(issues);
  },
});

/** Two offline devices can each open a claim for one unit of one sale. */
async function hasOtherOpenClaim({store}: OperationContext, claim: RmaClaim): Promise<boolean> {
  const openClaims = await listOpenClaims(store, claim.saleId);
  return openClaims.some(
    ({id, stockUnitId}) => id !== claim.id && stockUnitId === claim.stockUnitId,
  );
}

async function releaseClaimedUnit(context: OperationContext, claim: RmaClaim): Promise<void> {
  const unit = await requireRow(context.store, 'stockUnits', claim.stockUnitId);
  if (
    unit.status === 'rma' &&
    unit.currentSaleId === claim.saleId &&
    !(await hasOtherOpenClaim(context, claim))
  ) {
    await updateUnit(
      context,
      unit.id,
      {status: 'sold'},
      {eventType: 'claim_closed', referenceId: claim.id},
    );
  }
}

/** A step that handed a unit over is recorded in any order, but never reopens a closed claim. */
function isStepRecorded(claim: RmaClaim, status: ClaimStatus): boolean {
  const isHandover = status === 'replaced' || status === 'returned_to_customer';
  return isHandover ? isClaimOpen(claim) : NEXT_CLAIM_STATUSES[claim.status].includes(status);
}

export const transitionClaimOperation = defineOperation({
  requiredRole: 'service_desk',
  payloadSchema: z
    .object({id: idSchema, status: z.enum(CLAIM_STATUSES), replacementUnitId: idSchema.nullable()})
    .refine(({status}) => status !== 'received', 'status must not be received')
    .refine(({status}) => status !== 'refunded', 'status must not be refunded')
    .refine(
      ({status, replacementUnitId}) => (status === 'replaced') === (replacementUnitId !== null),
      'status replaced and replacementUnitId require each other',
    ),
  async applyPayload(context, {id, status, replacementUnitId}) {
    const {store, authorId, createdAt} = context;
    const claim = await store.getRow('rmaClaims', id);
    const issues: OperationIssue[] =
      replacementUnitId === null ? [] : await issueReplacement(context, claim, replacementUnitId);
    if (!claim) {
      return replacementUnitId === null
        ? deferOperation({tableName: 'rmaClaims', rowId: id})
        : createOutcome(issues);
    }
    const isRepeated = claim.history.some(entry => entry.status === status);
    // After a refund, only a unit that left the shop needs the owner's attention.
    const isObsolete = claim.status === 'refunded' && status !== 'returned_to_customer';
    if (isRepeated || isObsolete) {
      return createOutcome(issues);
    }
    if (!NEXT_CLAIM_STATUSES[claim.status].includes(status)) {
      const unit = await requireRow(store, 'stockUnits', claim.stockUnitId);
      issues.push(await createUnitIssue(store, 'invalid_claim_transition', unit));
    }
    if (status === 'returned_to_customer') {
      await releaseClaimedUnit(context, claim);
    }
    if (isStepRecorded(claim, status)) {
      await store.updateRow('rmaClaims', id, {
        status,
        history: [...claim.history, {status, changedAt: createdAt, staffId: authorId}],
      });
    }
    return createOutcome(issues);
  },
});
