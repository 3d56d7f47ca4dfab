import {z} from 'zod';
import {getDhakaDate} from '../../dates/dhakaTime';
import type {StockUnit} from '../../entities/inventory';
import type {Sale, SaleLine} from '../../entities/sales';
import {isWarrantyValid} from '../../service/warranty';
import {
  amountSchema,
  createIntegerSchema,
  customerPhoneSchema,
  idSchema,
  nameSchema,
  noteSchema,
  photoIdsSchema,
  serialInputSchema,
  serialSchema,
} from '../../validation/fields';
import {LIMITS} from '../../validation/limits';
import {defineOperation, type OperationContext} from '../definition';
import {checkReference, createUnitIssue} from '../issues';
import {
  createOutcome,
  deferOperation,
  OperationRejectedError,
  type OperationIssue,
  type OperationOutcome,
} from '../outcome';
import {resolveUnit, updateUnit} from '../stock/stockUnits';
import {insertNewRow, requireRow, type TenantStore} from '../tenantStore';
import {countClaimablePieces, createLineIssue, issueReplacementPieces} from './lineClaims';
import {appendClaimStatus, listOpenClaims} from './openClaims';
import {recordEarlierCharges} from './repairCharges';

const intakeSchema = z.object({
  id: idSchema,
  branchId: idSchema,
  fault: noteSchema,
  photoIds: photoIdsSchema,
  chargeMinor: amountSchema.nullish(),
});

export const outsideDeviceSchema = z.object({
  deviceName: nameSchema,
  deviceSerial: serialInputSchema.nullable(),
  customerName: nameSchema,
  customerPhone: customerPhoneSchema,
});
const unitSubjectSchema = z.object({
  saleId: idSchema,
  stockUnitId: idSchema,
  serial: serialSchema.optional(),
});
const lineSubjectSchema = z.object({
  saleId: idSchema,
  saleLineId: idSchema,
  pieceCount: createIntegerSchema(1, LIMITS.movementPieceCount),
});

const unitClaimSchema = intakeSchema.extend(unitSubjectSchema.shape);
const lineClaimSchema = intakeSchema.extend(lineSubjectSchema.shape);
const outsideClaimSchema = intakeSchema.extend(outsideDeviceSchema.shape);
const claimPayloadSchema = z.union([unitClaimSchema, lineClaimSchema, outsideClaimSchema]);

export type ClaimSubject = z.output<
  typeof unitSubjectSchema | typeof lineSubjectSchema | typeof outsideDeviceSchema
>;

async function insertClaim(
  {store, authorId, createdAt}: OperationContext,
  payload: z.output<typeof claimPayloadSchema>,
  warrantyUntil: string | null,
): Promise<void> {
  await insertNewRow(store, 'rmaClaims', {
    stockUnitId: null,
    saleId: null,
    saleLineId: null,
    pieceCount: 1,
    deviceName: null,
    deviceSerial: null,
    customerName: null,
    customerPhone: null,
    ...payload,
    status: 'received',
    history: [{status: 'received', changedAt: createdAt, staffId: authorId}],
    isPaidRepair: !isWarrantyValid(warrantyUntil, getDhakaDate(createdAt)),
    replacementUnitId: null,
    chargeMinor: payload.chargeMinor ?? null,
    chargeSaleIds: [],
    createdAt,
  });
  await recordEarlierCharges(store, payload.id);
}

/** The unit that the sale holds is the customer's, even if another unit has taken its serial. */
async function findClaimedUnit(
  store: TenantStore,
  subject: z.output<typeof unitSubjectSchema>,
): Promise<StockUnit | null> {
  const unit = await resolveUnit(store, subject);
  if (unit?.currentSaleId === subject.saleId) {
    return unit;
  }
  const unitWithId = await store.getRow('stockUnits', subject.stockUnitId);
  return unitWithId?.currentSaleId === subject.saleId ? unitWithId : unit;
}

async function openUnitClaim(
  context: OperationContext,
  {serial, ...payload}: z.output<typeof unitClaimSchema>,
): Promise<OperationOutcome> {
  const {store} = context;
  const unit = await findClaimedUnit(store, {...payload, serial});
  if (!unit) {
    return deferOperation({tableName: 'stockUnits', rowId: payload.stockUnitId});
  }
  if (!(await store.hasRow('sales', 'id', payload.saleId))) {
    return deferOperation({tableName: 'sales', rowId: payload.saleId}, {detail: unit.serial});
  }
  await insertClaim(context, {...payload, stockUnitId: unit.id}, unit.warrantyUntil);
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
}

async function openLineClaim(
  context: OperationContext,
  payload: z.output<typeof lineClaimSchema>,
  sale: Sale,
): Promise<{line: SaleLine; issues: OperationIssue[]}> {
  const {store} = context;
  const line = await requireRow(store, 'saleLines', payload.saleLineId);
  if (line.saleId !== sale.id || line.stockUnitId !== null) {
    throw new OperationRejectedError(
      'invalid_operation',
      `line ${line.id} has a stockUnitId or is not of sale ${sale.id}`,
    );
  }
  const claimableCount = countClaimablePieces(sale, line, await listOpenClaims(store, sale.id));
  await insertClaim(context, payload, line.warrantyUntil);
  const issues = await checkReference(store, 'branches', payload.branchId, {});
  if (payload.pieceCount > claimableCount) {
    issues.push(createLineIssue('claim_exceeds_sale', line, payload.pieceCount - claimableCount));
  }
  return {line, issues};
}

export const createClaimOperation = defineOperation({
  requiredRole: 'service_desk',
  payloadSchema: claimPayloadSchema,
  async applyPayload(context, payload) {
    const {store} = context;
    if ('stockUnitId' in payload) {
      return openUnitClaim(context, payload);
    }
    if ('deviceName' in payload) {
      await insertClaim(context, payload, null);
      return createOutcome(
        await checkReference(store, 'branches', payload.branchId, {detail: payload.deviceName}),
      );
    }
    const sale = await store.getRow('sales', payload.saleId);
    if (!sale) {
      return deferOperation({tableName: 'sales', rowId: payload.saleId});
    }
    const {issues} = await openLineClaim(context, payload, sale);
    return createOutcome(issues);
  },
});

/** Opens, replaces and closes a claim on bulk goods that are under warranty. */
export const replacePiecesOperation = defineOperation({
  requiredRole: 'cashier',
  payloadSchema: lineClaimSchema.omit({photoIds: true, chargeMinor: true}),
  async applyPayload(context, payload) {
    const {store, createdAt} = context;
    const sale = await store.getRow('sales', payload.saleId);
    if (!sale) {
      return deferOperation({tableName: 'sales', rowId: payload.saleId});
    }
    const {line, issues} = await openLineClaim(context, {...payload, photoIds: []}, sale);
    await issueReplacementPieces(context, payload, line, payload.branchId);
    for (const status of ['replaced', 'returned_to_customer'] as const) {
      await appendClaimStatus(context, await requireRow(store, 'rmaClaims', payload.id), status);
    }
    if (!isWarrantyValid(line.warrantyUntil, getDhakaDate(createdAt))) {
      issues.push(createLineIssue('warranty_expired', line, payload.pieceCount));
    }
    return createOutcome(issues);
  },
});
