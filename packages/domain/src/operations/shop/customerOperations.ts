import {z} from 'zod';
import {addressSchema, binSchema, idSchema, nameSchema, phoneSchema} from '../../validation/fields';
import {defineOperation} from '../definition';
import {createChangesSchema} from '../fieldChanges';
import {APPLIED} from '../outcome';
import {insertNewRow, requireRow} from '../tenantStore';

const customerFieldsSchema = z.object({
  name: nameSchema,
  phone: phoneSchema.nullable(),
  address: addressSchema.nullable(),
  bin: binSchema.nullable(),
});

export const createCustomerOperation = defineOperation({
  requiredRole: 'cashier',
  payloadSchema: customerFieldsSchema.extend({id: idSchema}),
  async applyPayload({store}, customer) {
    await insertNewRow(store, 'customers', customer);
    return APPLIED;
  },
});

export const updateCustomerOperation = defineOperation({
  requiredRole: 'cashier',
  payloadSchema: z.object({
    id: idSchema,
    changes: createChangesSchema(customerFieldsSchema),
  }),
  async applyPayload({store}, {id, changes}) {
    await requireRow(store, 'customers', id);
    await store.updateRow('customers', id, changes);
    return APPLIED;
  },
});
