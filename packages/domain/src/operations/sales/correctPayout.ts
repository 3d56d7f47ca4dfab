import {z} from 'zod';
import {deriveReplacementId} from '../../entities/ids';
import {PAYMENT_TYPES, type Payment} from '../../entities/payments';
import type {RowKey} from '../../entities/tables';
import {isSameTender} from '../../sales/payments';
import {selectPayouts} from '../../sales/payouts';
import {idSchema, timestampSchema} from '../../validation/fields';
import type {OperationContext} from '../definition';
import {listPayoutRows, listSaleLedger, replacePayment} from '../ledger';
import {
  APPLIED,
  createOutcome,
  deferOperation,
  OperationRejectedError,
  type OperationOutcome,
} from '../outcome';
import type {TenantStore} from '../tenantStore';
import {assertAuthorCanCorrect, payoutTenderSchema} from './paymentRules';

const payoutReferenceSchema = z.object({
  id: idSchema,
  paymentType: z.enum(PAYMENT_TYPES),
  referenceId: idSchema.nullable(),
  saleId: idSchema.nullable(),
  creditId: idSchema.nullable(),
  paymentIndex: z.int().min(0),
  createdAt: timestampSchema,
});

export const payoutCorrectionSchema = z.object({
  /** This and `previousTender` are the ledger row as the device knew it. */
  payout: payoutReferenceSchema,
  previousTender: payoutTenderSchema,
  tender: payoutTenderSchema,
});

type PayoutReference = z.output<typeof payoutReferenceSchema>;

/** A deferred operation writes its ledger rows again, so a correction waits until it is complete. */
async function findMissingKey(store: TenantStore, payout: PayoutReference): Promise<RowKey | null> {
  const requiredRows = [
    ['sales', payout.saleId],
    ['tradeIns', payout.paymentType === 'trade_in_payout' ? payout.referenceId : null],
    ['payments', payout.creditId],
    ['payments', payout.paymentType === 'void' ? null : payout.id],
  ] as const;
  for (const [tableName, rowId] of requiredRows) {
    if (rowId !== null && !(await store.hasRow(tableName, 'id', rowId))) {
      return {tableName, rowId};
    }
  }
  return null;
}

async function findCurrentPayout(
  store: TenantStore,
  {id, paymentType, saleId, paymentIndex, createdAt}: PayoutReference,
): Promise<Payment | undefined> {
  if (paymentType !== 'void' || saleId === null) {
    return selectPayouts(await listPayoutRows(store, id)).at(0);
  }
  // A void's row has another id on the server if another device reversed the payment first.
  return selectPayouts(await listSaleLedger(store, saleId)).find(
    row =>
      row.paymentType === 'void' &&
      row.createdAt === createdAt &&
      row.paymentIndex === paymentIndex,
  );
}

export async function correctPayout(
  context: OperationContext,
  {payout: reference, previousTender, tender}: z.output<typeof payoutCorrectionSchema>,
): Promise<OperationOutcome> {
  const {store} = context;
  const missingKey = await findMissingKey(store, reference);
  if (missingKey) {
    return deferOperation(missingKey, {detail: tender.trxId});
  }
  const payout = await findCurrentPayout(store, reference);
  if (!payout) {
    throw new OperationRejectedError('missing_reference', `payments has no payout ${reference.id}`);
  }
  await assertAuthorCanCorrect(context, payout);
  if (isSameTender(payout, tender)) {
    return APPLIED;
  }
  await replacePayment(context, payout, {...tender, id: deriveReplacementId(payout.id)});
  if (payout.paymentType === 'trade_in_payout' && payout.referenceId && !payout.creditId) {
    await store.updateRow('tradeIns', payout.referenceId, {payoutMethod: tender.method});
  }
  return isSameTender(payout, previousTender)
    ? APPLIED
    : createOutcome([
        {reason: 'payment_already_changed', detail: tender.trxId, amountMinor: -payout.amountMinor},
      ]);
}
