import {
  findCurrentCustomer,
  generateId,
  listSaleLines,
  listSalePayments,
  requireRow,
  saleLineInputSchema,
  type SaleLine,
  type TenantStore,
} from '@torit/domain';
import {createEmptyCart, type Cart, type CartLine} from '../cart/cart';
import type {Orm} from '../database/shopDatabase';
import {createSqliteTenantStore} from '../database/sqliteTenantStore';

async function copyLine(store: TenantStore, line: SaleLine): Promise<CartLine> {
  const {productId, stockUnitId} = line;
  const product = productId === null ? null : await store.getRow('products', productId);
  const unit = stockUnitId === null ? null : await store.getRow('stockUnits', stockUnitId);
  const warrantyMonths = unit?.resaleWarrantyMonths ?? product?.warrantyMonths ?? 0;
  return {...saleLineInputSchema.parse({...line, warrantyMonths}), id: generateId()};
}

/** Returns a new cart with the lines, prices, discount, customer and credits of a voided sale. */
export async function copySaleToCart(orm: Orm, saleId: string): Promise<Cart> {
  const store = createSqliteTenantStore(orm);
  const {customerId, discountMinor} = await requireRow(store, 'sales', saleId);
  const lines = await listSaleLines(store, saleId);
  const payments = await listSalePayments(store, saleId);
  return {
    ...createEmptyCart(),
    credits: payments.flatMap(({creditId, amountMinor}) =>
      creditId === null ? [] : {creditId, amountMinor},
    ),
    lines: await Promise.all(lines.map(line => copyLine(store, line))),
    customer: customerId === null ? null : await findCurrentCustomer(store, customerId),
    discount: discountMinor === 0 ? null : {type: 'amount', amountMinor: discountMinor},
  };
}
