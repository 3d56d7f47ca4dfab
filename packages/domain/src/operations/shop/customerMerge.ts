import type {CustomerRow} from '../../entities/shop';
import type {TenantStore} from '../tenantStore';

/** Returns the customer with `customerId` or, after a merge, the one that replaced it. */
export async function findCurrentCustomer(
  store: TenantStore,
  customerId: string,
): Promise<CustomerRow | null> {
  const customer = await store.getRow('customers', customerId);
  return customer?.mergedIntoId ? findCurrentCustomer(store, customer.mergedIntoId) : customer;
}

/**
 * Merges `customer` into the one who already has its phone, if there is one. That customer keeps
 * their name, and gains the sales, the plans and any missing address or BIN.
 */
export async function mergeCustomerByPhone(
  store: TenantStore,
  customer: CustomerRow,
): Promise<void> {
  if (customer.phone === null) {
    return;
  }
  const target = (await store.findRows('customers', 'phone', customer.phone)).find(
    ({id, mergedIntoId}) => id !== customer.id && mergedIntoId === null,
  );
  if (!target) {
    return;
  }
  await store.updateRow('customers', customer.id, {mergedIntoId: target.id});
  await store.updateRow('customers', target.id, {
    address: target.address ?? customer.address,
    bin: target.bin ?? customer.bin,
  });
  for (const tableName of ['sales', 'emiPlans'] as const) {
    for (const {id} of await store.findRows(tableName, 'customerId', customer.id)) {
      await store.updateRow(tableName, id, {customerId: target.id});
    }
  }
}
