import type {Product, SaleLineInput, SalePayload} from '@torit/domain';
import {
  buildBulkLine,
  buildSalePayload,
  buildSellerSnapshot,
  buildSerializedLine,
} from '../fixtures';
import {DEMO_LOGINS} from './logins';
import {getShopTime, type DeviceName, type PlanContext, type PlannedSale} from './plan';
import {generateSerial, getProduct} from './products';

/** A serialized line gets a new serial, which `planDeliveries` then receives before the sale. */
export function buildLine({businessId, random}: PlanContext, product: Product): SaleLineInput {
  return product.serialized
    ? buildSerializedLine(product, businessId, generateSerial(random, product))
    : buildBulkLine(product);
}

export function planSale(
  {branchesByDevice, random}: PlanContext,
  deviceName: DeviceName,
  createdAt: Date,
  fields: Pick<SalePayload, 'lines'> & Partial<SalePayload>,
): PlannedSale {
  const branch = branchesByDevice[deviceName];
  const authorRole = deviceName === 'mirpurCounter' ? 'cashier' : 'owner';
  const seller = buildSellerSnapshot({
    branchName: branch.name,
    branchCode: branch.code,
    branchAddress: branch.address,
    staffName: DEMO_LOGINS[authorRole].name,
  });
  const payload = buildSalePayload({
    id: random.generateId(),
    branchId: branch.id,
    seller,
    ...fields,
  });
  return {operationType: 'sale.create', payload, deviceName, authorRole, createdAt};
}

/** Plans a cash sale of one item to a known customer at noon in Mirpur. */
export function planSingleItemSale(
  context: PlanContext,
  productName: string,
  daysAgo: number,
): PlannedSale {
  return planSale(context, 'mirpurCounter', getShopTime(context, daysAgo, 12), {
    lines: [buildLine(context, getProduct(context, productName))],
    customer: context.random.pickItem(context.customers),
  });
}
