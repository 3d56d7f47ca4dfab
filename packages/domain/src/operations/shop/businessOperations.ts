import {z} from 'zod';
import {LANGUAGES} from '../../entities/shop';
import {
  binInputSchema,
  idSchema,
  nameSchema,
  ratePctSchema,
  receiptFooterSchema,
  tinSchema,
} from '../../validation/fields';
import {defineOperation} from '../definition';
import {createChangesSchema} from '../fieldChanges';
import {acceptLatestChanges} from '../operationOrder';
import {APPLIED} from '../outcome';
import {requireRow} from '../tenantStore';

export const businessFieldsSchema = z.object({
  name: nameSchema,
  bin: binInputSchema.nullable(),
  tin: tinSchema.nullable(),
  language: z.enum(LANGUAGES),
});

export const updateBusinessOperation = defineOperation({
  requiredRole: 'owner',
  movesMoneyOrGoods: false,
  payloadSchema: z.object({
    changes: createChangesSchema(
      businessFieldsSchema.extend({
        receiptFooter: receiptFooterSchema.nullable(),
        reductionLimitPct: ratePctSchema,
        requiresReductionApproval: z.boolean(),
      }),
    ),
  }),
  async applyPayload(context, payload) {
    const {store, businessId} = context;
    const changes = await acceptLatestChanges(context, businessId, payload.changes);
    if (changes) {
      await store.updateRow('businesses', businessId, changes);
    }
    return APPLIED;
  },
});

export const reviewFlagOperation = defineOperation({
  requiredRole: 'owner',
  movesMoneyOrGoods: false,
  payloadSchema: z.object({id: idSchema}),
  async applyPayload({store}, {id}) {
    await requireRow(store, 'flaggedOperations', id);
    await store.updateRow('flaggedOperations', id, {isReviewed: true});
    return APPLIED;
  },
});
