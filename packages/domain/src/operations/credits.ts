// A credit is the value of a return or trade-in that the shop keeps for a new sale. It has no
// table: its balance is the sum of the ledger rows with its `creditId`.
import type {z} from 'zod';
import {deriveChildId} from '../entities/ids';
import {sumPaymentsByMethod} from '../sales/payments';
import {idSchema} from '../validation/fields';
import {defineOperation, type OperationContext} from './definition';
import {appendPayments} from './ledger';
import {createOutcome, deferOperation, type OperationIssue} from './outcome';
import {refundSchema} from './sales/refundRules';
import {assertNewRow, type TenantStore} from './tenantStore';

export const creditPayoutSchema = refundSchema.extend({creditId: idSchema});

const payoutPayloadSchema = creditPayoutSchema.extend({id: idSchema, branchId: idSchema});

/** Returns the id of the row that pays out what a sale leaves of a credit. */
export function deriveCreditPayoutId(saleId: string, creditId: string): string {
  return deriveChildId(saleId, `creditPayout/${creditId}`);
}

/** Returns the unused value, which is negative if offline devices used more than was issued. */
export async function getCreditBalance(store: TenantStore, creditId: string): Promise<number> {
  const rows = await store.findRows('payments', 'creditId', creditId);
  return 0 - sumPaymentsByMethod(rows, 'credit');
}

/** Returns one issue for each of `creditIds` whose balance is negative. */
export async function checkCreditBalances(
  store: TenantStore,
  creditIds: string[],
): Promise<OperationIssue[]> {
  const issues: OperationIssue[] = [];
  for (const creditId of new Set(creditIds)) {
    const balanceMinor = await getCreditBalance(store, creditId);
    if (balanceMinor < 0) {
      issues.push({reason: 'credit_exceeded', amountMinor: -balanceMinor});
    }
  }
  return issues;
}

/** Converts part of a credit to money, which counts as the refund or trade-in payout that it is. */
export async function appendCreditPayout(
  context: OperationContext,
  {id, creditId, branchId, method, amountMinor}: z.output<typeof payoutPayloadSchema>,
): Promise<void> {
  await assertNewRow(context.store, 'payments', id);
  const issuingRow = await context.store.getRow('payments', creditId);
  const cause = {
    paymentType: issuingRow?.paymentType ?? 'refund',
    saleId: issuingRow?.saleId ?? null,
    referenceId: creditId,
    creditId,
    branchId,
  };
  await appendPayments(context, [
    {...cause, id: deriveChildId(id, 'credit'), method: 'credit', amountMinor},
    {...cause, id, method, amountMinor: -amountMinor},
  ]);
}

export const payOutCreditOperation = defineOperation({
  requiredRole: 'cashier',
  payloadSchema: payoutPayloadSchema,
  async applyPayload(context, payload) {
    const {creditId, amountMinor} = payload;
    await appendCreditPayout(context, payload);
    if (!(await context.store.hasRow('payments', 'id', creditId))) {
      return deferOperation({tableName: 'payments', rowId: creditId}, {amountMinor});
    }
    return createOutcome(await checkCreditBalances(context.store, [creditId]));
  },
});
