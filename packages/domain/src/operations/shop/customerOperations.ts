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
import {acceptLatestChanges} from '../operationOrder';
import {APPLIED} from '../outcome';
import {insertNewRow, requireRow} from '../tenantStore';
import {findCurrentCustomer, mergeCustomerByPhone, restoreCustomerSales} from './customerMerge';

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
  async applyPayload(context, {id, changes}) {
    const {store} = context;
    const namedCustomer = await requireRow(store, 'customers', id);
    const currentCustomer = (await findCurrentCustomer(store, id)) ?? namedCustomer;
    // A device that did not know of a merge may be correcting the mistyped phone that caused it.
    // That separates the customers again, so that the other one keeps their phone.
    const isPhoneChanged = changes.phone !== undefined && changes.phone !== currentCustomer.phone;
    const customer = isPhoneChanged ? namedCustomer : currentCustomer;
    const latestChanges = await acceptLatestChanges(context, customer.id, changes);
    if (latestChanges) {
      await store.updateRow('customers', customer.id, {...latestChanges, mergedIntoId: null});
      await restoreCustomerSales(store, customer, currentCustomer);
      await mergeCustomerByPhone(store, {...customer, ...latestChanges});
    }
    return APPLIED;
  },
});
