import {z} from 'zod';
import {deriveId} from '../../entities/ids';
import {emiMonthsSchema, idSchema, ratePctSchema} from '../../validation/fields';
import {defineOperation} from '../definition';
import {acceptLatestChanges} from '../operationOrder';
import {APPLIED} from '../outcome';
import {requireRow} from '../tenantStore';

export const emiTenureFieldsSchema = z.object({months: emiMonthsSchema, markupPct: ratePctSchema});

/** Adds the tenure of `months`, or replaces its markup. Existing plans keep their own terms. */
export const saveEmiTenureOperation = defineOperation({
  requiredRole: 'owner',
  movesMoneyOrGoods: false,
  payloadSchema: emiTenureFieldsSchema,
  async applyPayload(context, {months, markupPct}) {
    const {store, businessId} = context;
    const id = deriveId(businessId, `emiTenure/${months}`);
    const changes = await acceptLatestChanges(context, id, {markupPct, isArchived: false});
    if (!(await store.hasRow('emiTenures', 'id', id))) {
      await store.insertRows('emiTenures', [{id, months, markupPct, isArchived: false}]);
    } else if (changes) {
      await store.updateRow('emiTenures', id, changes);
    }
    return APPLIED;
  },
});

export const archiveEmiTenureOperation = defineOperation({
  requiredRole: 'owner',
  movesMoneyOrGoods: false,
  payloadSchema: z.object({id: idSchema}),
  async applyPayload(context, {id}) {
    const {store} = context;
    await requireRow(store, 'emiTenures', id);
    const changes = await acceptLatestChanges(context, id, {isArchived: true});
    if (changes) {
      await store.updateRow('emiTenures', id, changes);
    }
    return APPLIED;
  },
});
