import {
  findCurrentCustomer,
  generateId,
  getCreditBalance,
  LIMITS,
  type Customer,
  type TradeIn,
} from '@torit/domain';
import {createEmptyCart, type Cart} from '../cart/cart';
import {createSqliteTenantStore} from '../database/sqliteTenantStore';
import type {ShopSession} from '../session/shopSession';
import {listHeldCarts} from './cart.service';
import {findCustomerByPhone} from './customer.service';
import {commitOperation} from './operation.service';

async function findOrCreateSeller(
  session: ShopSession,
  {sellerName, sellerPhone}: TradeIn,
): Promise<Customer> {
  const knownCustomer = await findCustomerByPhone(session.database.orm, sellerPhone);
  if (knownCustomer) {
    return knownCustomer;
  }
  const customer = {
    id: generateId(),
    name: sellerName,
    phone: sellerPhone,
    address: null,
    bin: null,
  };
  await commitOperation(session, {operationType: 'customer.create', payload: customer});
  return customer;
}

/** Returns the seller of a trade-in as a customer, or the customer of a returned sale. */
async function resolveCreditCustomer(
  session: ShopSession,
  creditId: string,
): Promise<Customer | null> {
  const store = createSqliteTenantStore(session.database.orm);
  const tradeIn = await store.getRow('tradeIns', creditId);
  if (tradeIn) {
    // A device without a buyer holds blank seller fields, so its cashier attaches the customer.
    return tradeIn.sellerPhone === '' ? null : findOrCreateSeller(session, tradeIn);
  }
  const saleId = (await store.getRow('payments', creditId))?.saleId;
  const sale = saleId ? await store.getRow('sales', saleId) : null;
  return sale?.customerId ? findCurrentCustomer(store, sale.customerId) : null;
}

/**
 * Returns the cart in which to spend a credit: one that already has it, or else `activeCart` unless
 * that belongs to another customer, or else a new one.
 */
export async function prepareExchangeCart(
  session: ShopSession,
  activeCart: Cart,
  creditId: string,
): Promise<Cart> {
  const heldCarts = (await listHeldCarts(session)).map(({cart}) => cart);
  const creditCart = [activeCart, ...heldCarts].find(({credits}) =>
    credits.some(credit => credit.creditId === creditId),
  );
  if (creditCart) {
    return creditCart;
  }
  const customer = await resolveCreditCustomer(session, creditId);
  const isSameCustomer = activeCart.customer === null || activeCart.customer.id === customer?.id;
  const cart =
    isSameCustomer && activeCart.credits.length < LIMITS.saleCreditCount
      ? activeCart
      : createEmptyCart();
  const amountMinor = await getCreditBalance(
    createSqliteTenantStore(session.database.orm),
    creditId,
  );
  return {...cart, customer, credits: [...cart.credits, {creditId, amountMinor}]};
}
