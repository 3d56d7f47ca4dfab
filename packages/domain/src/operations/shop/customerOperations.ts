import {z} from 'zod';
import {
  addressSchema,
  binSchema,
  customerPhoneSchema,
  idSchema,
  nameSchema,
} from '../../validation/fields';
import {defineOperation} from '../definition';
import {createChangesSchema} from '../fieldChanges';
import {APPLIED, OperationRejectedError} from '../outcome';
import {insertNewRow} from '../tenantStore';
import {findCurrentCustomer, mergeCustomerByPhone} from './customerMerge';

const customerFieldsSchema = z.object({
  name: nameSchema,
  phone: customerPhoneSchema.nullable(),
  address: addressSchema.nullable(),
  bin: binSchema.nullable(),
});

export const createCustomerOperation = defineOperation({
  requiredRole: 'cashier',
  payloadSchema: customerFieldsSchema.extend({id: idSchema}),
  async applyPayload({store}, fields) {
    const customer = {...fields, mergedIntoId: null};
    await insertNewRow(store, 'customers', customer);
    await mergeCustomerByPhone(store, customer);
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
    const customer = await findCurrentCustomer(store, id);
    if (!customer) {
      throw new OperationRejectedError('missing_reference', `customers has no row with id ${id}`);
    }
    await store.updateRow('customers', customer.id, changes);
    await mergeCustomerByPhone(store, {...customer, ...changes});
    return APPLIED;
  },
});
