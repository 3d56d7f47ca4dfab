import {z} from 'zod';
import {deriveId} from '../../entities/ids';
import {emiMonthsSchema, idSchema, ratePctSchema} from '../../validation/fields';
import {defineOperation} from '../definition';
import {APPLIED} from '../outcome';
import {requireRow} from '../tenantStore';

export const emiTenureFieldsSchema = z.object({months: emiMonthsSchema, markupPct: ratePctSchema});

/** Adds the tenure of `months`, or replaces its markup. Existing plans keep their own terms. */
export const saveEmiTenureOperation = defineOperation({
  requiredRole: 'owner',
  movesMoneyOrGoods: false,
  payloadSchema: emiTenureFieldsSchema,
  async applyPayload({store, businessId}, {months, markupPct}) {
    const id = deriveId(businessId, `emiTenure/${months}`);
    if (await store.getRow('emiTenures', id)) {
      await store.updateRow('emiTenures', id, {markupPct, isArchived: false});
    } else {
      await store.insertRows('emiTenures', [{id, months, markupPct, isArchived: false}]);
    }
    return APPLIED;
  },
});

export const archiveEmiTenureOperation = defineOperation({
  requiredRole: 'owner',
  movesMoneyOrGoods: false,
  payloadSchema: z.object({id: idSchema}),
  async applyPayload({store}, {id}) {
    await requireRow(store, 'emiTenures', id);
    await store.updateRow('emiTenures', id, {isArchived: true});
    return APPLIED;
  },
});
