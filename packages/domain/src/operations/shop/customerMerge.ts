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

/**
 * Moves the sales of a merged `customer`, with their plans, back from `target`. Their printed name
 * identifies them, so nothing moves if both customers have the same name.
 */
export async function restoreCustomerSales(
  store: TenantStore,
  customer: CustomerRow,
  target: CustomerRow,
): Promise<void> {
  if (customer.name === target.name) {
    return;
  }
  const targetSales = await store.findRows('sales', 'customerId', target.id);
  for (const sale of targetSales.filter(({customerName}) => customerName === customer.name)) {
    await store.updateRow('sales', sale.id, {customerId: customer.id});
    for (const plan of await store.findRows('emiPlans', 'saleId', sale.id)) {
      await store.updateRow('emiPlans', plan.id, {customerId: customer.id});
    }
  }
}
