import {z} from 'zod';
import {getDhakaDate} from '../../dates/dhakaTime';
import type {StockUnit} from '../../entities/inventory';
import {CLAIM_STATUSES, type RmaClaim} from '../../entities/service';
import {isWarrantyValid, NEXT_CLAIM_STATUSES} from '../../service/warranty';
import {idSchema, noteSchema, photoIdsSchema} from '../../validation/fields';
import {defineOperation, type OperationContext} from '../definition';
import {APPLIED, createConflict, OperationRejectedError} from '../outcome';
import {NO_SALE_LINK, requireInStockUnit, updateUnit} from '../stock/stockUnits';
import {insertNewRow, requireRow} from '../tenantStore';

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
    const unit = await requireRow(store, 'stockUnits', payload.stockUnitId);
    await requireRow(store, 'sales', payload.saleId);
    await requireRow(store, 'branches', payload.branchId);
    await insertNewRow(store, 'rmaClaims', {
      ...payload,
      status: 'received',
      history: [{status: 'received', changedAt: createdAt, staffId: authorId}],
      isPaidRepair: !isWarrantyValid(unit.warrantyUntil, getDhakaDate(createdAt)),
      replacementUnitId: null,
      createdAt,
    });
    if (unit.currentSaleId !== payload.saleId) {
      return createConflict('unit_not_with_customer', unit.serial);
    }
    if (unit.status === 'rma') {
      return createConflict('claim_already_open', unit.serial);
    }
    await updateUnit(
      context,
      unit.id,
      {status: 'rma'},
      {eventType: 'claim_opened', referenceId: payload.id},
    );
    return APPLIED;
  },
});

/** Moves the sale and its warranty expiry from `faultyUnit` to the replacement. */
async function issueReplacement(
  context: OperationContext,
  claim: RmaClaim,
  faultyUnit: StockUnit,
  replacementUnitId: string,
): Promise<void> {
  const {currentSaleId, currentSaleLineId, warrantyUntil} = faultyUnit;
  if (currentSaleId !== claim.saleId) {
    throw new OperationRejectedError(
      'unit_not_with_customer',
      `unit ${faultyUnit.id} has currentSaleId ${currentSaleId}, not ${claim.saleId}`,
      faultyUnit.serial,
    );
  }
  await requireInStockUnit(context.store, replacementUnitId);
  await updateUnit(
    context,
    faultyUnit.id,
    {...NO_SALE_LINK, status: 'returned', branchId: claim.branchId},
    {eventType: 'replaced', referenceId: claim.id},
  );
  await updateUnit(
    context,
    replacementUnitId,
    {status: 'sold', currentSaleId, currentSaleLineId, warrantyUntil},
    {eventType: 'issued_as_replacement', referenceId: claim.id},
  );
}

/** Two offline devices can each open a claim for one unit of one sale. */
async function hasOtherOpenClaim({store}: OperationContext, claim: RmaClaim): Promise<boolean> {
  const unitClaims = await store.findRows('rmaClaims', 'stockUnitId', claim.stockUnitId);
  return unitClaims.some(
    ({id, saleId, status}) =>
      id !== claim.id && saleId === claim.saleId && status !== 'returned_to_customer',
  );
}

export const transitionClaimOperation = defineOperation({
  requiredRole: 'service_desk',
  payloadSchema: z
    .object({id: idSchema, status: z.enum(CLAIM_STATUSES), replacementUnitId: idSchema.nullable()})
    .refine(
      ({status, replacementUnitId}) => (status === 'replaced') === (replacementUnitId !== null),
      'status replaced and replacementUnitId require each other',
    ),
  async applyPayload(context, {id, status, replacementUnitId}) {
    const {store, authorId, createdAt} = context;
    const claim = await requireRow(store, 'rmaClaims', id);
    if (!NEXT_CLAIM_STATUSES[claim.status].includes(status)) {
      throw new OperationRejectedError(
        'invalid_claim_transition',
        `claim ${id} cannot move from ${claim.status} to ${status}`,
      );
    }
    const unit = await requireRow(store, 'stockUnits', claim.stockUnitId);
    if (replacementUnitId !== null) {
      await issueReplacement(context, claim, unit, replacementUnitId);
    }
    if (
      status === 'returned_to_customer' &&
      unit.status === 'rma' &&
      unit.currentSaleId === claim.saleId &&
      !(await hasOtherOpenClaim(context, claim))
    ) {
      await updateUnit(
        context,
        unit.id,
        {status: 'sold'},
        {eventType: 'claim_closed', referenceId: id},
      );
    }
    await store.updateRow('rmaClaims', id, {
      status,
      history: [...claim.history, {status, changedAt: createdAt, staffId: authorId}],
      replacementUnitId: replacementUnitId ?? claim.replacementUnitId,
    });
    return APPLIED;
  },
});
