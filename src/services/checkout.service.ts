import {
  isTrxIdUsed,
  isWalletMethod,
  OperationRejectedError,
  type Payment,
  type Tender,
} from '@torit/domain';
import {eq} from 'drizzle-orm';
import {calculateCartTotals, type Cart} from '../cart/cart';
import type {SaleSettlement} from '../checkout/settlement';
import {carts} from '../database/schema';
import type {Orm} from '../database/shopDatabase';
import {createSqliteTenantStore} from '../database/sqliteTenantStore';
import type {ShopSession} from '../session/shopSession';
import {issueDocumentHeader} from './document.service';
import {commitPreparedOperation} from './operation.service';

/** Returns whether a partial payment of a stored cart holds the wallet's `trxId`. */
async function isTrxIdInCart(
  orm: Orm,
  {method, trxId}: Pick<Payment, 'method' | 'trxId'>,
): Promise<boolean> {
  if (!isWalletMethod(method)) {
    return false;
  }
  const rows = await orm.select({cart: carts.cart}).from(carts);
  return rows
    .flatMap(({cart}) => cart.partialPayments)
    .some(({tender}) => tender.method === method && tender.trxId === trxId);
}

/** Saves `cart` as the sale with the same id, queues it and deletes the cart, in one transaction. */
export function confirmSale(
  session: ShopSession,
  cart: Cart,
  settlement: SaleSettlement,
): Promise<void> {
  return commitPreparedOperation(session, async (orm, createdAt) => {
    await orm.delete(carts).where(eq(carts.id, cart.id));
    for (const payment of settlement.payments) {
      if (await isTrxIdInCart(orm, payment)) {
        const {trxId} = payment;
        throw new OperationRejectedError(
          'duplicate_trx_id',
          `a held cart has trxId ${trxId}`,
          trxId,
        );
      }
    }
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

export async function isTenderUsed(
  {database: {orm}}: ShopSession,
  tender: Tender,
): Promise<boolean> {
  return (await isTrxIdInCart(orm, tender)) || isTrxIdUsed(createSqliteTenantStore(orm), tender);
}
