import {z} from 'zod';
import {
  addressSchema,
  branchCodeSchema,
  contactPhoneSchema,
  idSchema,
  nameSchema,
  qrPayloadSchema,
} from '../../validation/fields';
import {defineOperation} from '../definition';
import {createChangesSchema} from '../fieldChanges';
import {acceptLatestChanges} from '../operationOrder';
import {APPLIED, OperationRejectedError} from '../outcome';
import {insertNewRow, requireRow, type TenantStore} from '../tenantStore';

export const branchFieldsSchema = z.object({
  name: nameSchema,
  code: branchCodeSchema,
  address: addressSchema,
  phone: contactPhoneSchema.nullable().default(null),
  walletQrPayload: qrPayloadSchema.nullable(),
  walletBQrPayload: qrPayloadSchema.nullable(),
});

/** Returns the first of BR1 to BR9, then B10 and upward, that is not in `usedCodes`. */
export function suggestBranchCode(usedCodes: readonly string[]): string {
  for (let branchNumber = 1; ; branchNumber += 1) {
    const code = String(branchNumber).padStart(3, 'BR');
    if (!usedCodes.includes(code)) {
      return code;
    }
  }
}

async function assertCodeUnused(store: TenantStore, code: string): Promise<void> {
  const [branch] = await store.findRows('branches', 'code', code);
  if (branch) {
    throw new OperationRejectedError(
      'branch_code_taken',
      `branch ${branch.id} has code ${code}`,
      code,
    );
  }
}

/** Returns whether the branch has issued a numbered document, which fixes its code. */
export async function hasBranchDocuments(store: TenantStore, branchId: string): Promise<boolean> {
  return (
    (await store.hasRow('sales', 'branchId', branchId)) ||
    store.hasRow('creditNotes', 'branchId', branchId)
  );
}

async function assertNoDocuments(store: TenantStore, branchId: string): Promise<void> {
  if (await hasBranchDocuments(store, branchId)) {
    throw new OperationRejectedError(
      'branch_code_locked',
      `branch ${branchId} has issued a document`,
    );
  }
}

export const createBranchOperation = defineOperation({
  requiredRole: 'owner',
  movesMoneyOrGoods: false,
  payloadSchema: branchFieldsSchema.extend({id: idSchema}),
  async applyPayload({store}, branch) {
    await assertCodeUnused(store, branch.code);
    await insertNewRow(store, 'branches', branch);
    return APPLIED;
  },
});

export const updateBranchOperation = defineOperation({
  requiredRole: 'owner',
  movesMoneyOrGoods: false,
  payloadSchema: z.object({
    id: idSchema,
    changes: createChangesSchema(branchFieldsSchema),
  }),
  async applyPayload(context, {id, changes: requestedChanges}) {
    const {store} = context;
    const branch = await requireRow(store, 'branches', id);
    const changes = await acceptLatestChanges(context, id, requestedChanges);
    if (!changes) {
      return APPLIED;
    }
    if (changes.code !== undefined && changes.code !== branch.code) {
      await assertNoDocuments(store, id);
      await assertCodeUnused(store, changes.code);
    }
    await store.updateRow('branches', id, changes);
    return APPLIED;
  },
});
