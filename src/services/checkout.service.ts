import {isTrxIdUsed, type Tender} from '@torit/domain';
import {eq} from 'drizzle-orm';
import {calculateCartTotals, type Cart} from '../cart/cart';
import type {SaleSettlement} from '../checkout/settlement';
import {carts} from '../database/schema';
import {createSqliteTenantStore} from '../database/sqliteTenantStore';
import type {ShopSession} from '../session/shopSession';
import {issueDocumentHeader} from './document.service';
import {commitPreparedOperation} from './operation.service';

/** Saves `cart` as the sale with the same id, queues it and deletes the cart, in one transaction. */
export function confirmSale(
  session: ShopSession,
  cart: Cart,
  settlement: SaleSettlement,
): Promise<void> {
  return commitPreparedOperation(session, async (orm, createdAt) => {
    await orm.delete(carts).where(eq(carts.id, cart.id));
    const header = await issueDocumentHeader(orm, session, 'receipt', createdAt);
    const {discountMinor} = calculateCartTotals(cart);
    return {
      operationType: 'sale.create',
      payload: {
        ...header,
        ...settlement,
        id: cart.id,
        customer: cart.customer,
        lines: cart.lines,
        discountMinor,
      },
    };
  });
}

export function isTenderUsed({database}: ShopSession, tender: Tender): Promise<boolean> {
  return isTrxIdUsed(createSqliteTenantStore(database.orm), tender);
}
