import {z} from 'zod';
import {idSchema} from '../../validation/fields';
import {defineOperation} from '../definition';
import {APPLIED, createConflict, deferOperation} from '../outcome';
import {findCurrentCustomer} from '../shop/customerMerge';
import {customerSnapshotSchema} from './salePayload';
import {recordCorrection} from './saleRows';

export const addSaleCustomerOperation = defineOperation({
  requiredRole: 'cashier',
  payloadSchema: z.object({saleId: idSchema, customer: customerSnapshotSchema}),
  async applyPayload(context, {saleId, customer}) {
    const {store} = context;
    const sale = await store.getRow('sales', saleId);
    if (!sale) {
      return deferOperation({tableName: 'sales', rowId: saleId}, {detail: customer.name});
    }
    const customerId = ((await findCurrentCustomer(store, customer.id)) ?? customer).id;
    if (sale.customerId !== null) {
      return sale.customerId === customerId
        ? APPLIED
        : createConflict('sale_has_customer', customer.name);
    }
    await store.updateRow('sales', saleId, {
      customerId,
      customerName: customer.name,
      customerPhone: customer.phone,
      customerAddress: customer.address,
      customerBin: customer.bin,
    });
    await recordCorrection(context, saleId, {
      correctionType: 'customer',
      customerName: customer.name,
    });
    return APPLIED;
  },
});
