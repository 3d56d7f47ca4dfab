import {findCurrentCustomer} from '@torit/domain';
import {and, desc, eq, inArray, isNotNull, isNull, sql, type SQL} from 'drizzle-orm';
import {
  createEmptyCart,
  hasCartContent,
  replaceCartLines,
  type Cart,
  type CartLine,
} from '../cart/cart';
import {refreshLine} from '../cart/lineRefresh';
import type {CartStock, CartStockKeys} from '../checkout/stockShortages';
import {bulkStocks, carts, products, sales} from '../database/schema';
import type {Orm} from '../database/shopDatabase';
import {createSqliteTenantStore} from '../database/sqliteTenantStore';
import type {ShopSession} from '../session/shopSession';
import {refreshCredits} from './credit.service';

export interface HeldCart {
  cart: Cart;
  heldAt: string;
}

function matchActiveCart(branchId: string): SQL | undefined {
  return and(eq(carts.branchId, branchId), isNull(carts.heldAt));
}

/** Returns a stored `cart` with the current details of its customer and products. */
export async function refreshCart(orm: Orm, cart: Cart): Promise<Cart> {
  const store = createSqliteTenantStore(orm);
  const lines: CartLine[] = [];
  for (const line of cart.lines) {
    const product = line.productId === null ? null : await store.getRow('products', line.productId);
    lines.push(product ? refreshLine(line, product) : line);
  }
  const credits = await refreshCredits(orm, cart.credits);
  const customer = cart.customer && (await findCurrentCustomer(store, cart.customer.id));
  return {...replaceCartLines(cart, lines), customer: customer ?? cart.customer, credits};
}

/** Returns the branch's stored cart, refreshed, or an empty one if it is missing or has been sold. */
export async function loadActiveCart({database, branchId}: ShopSession): Promise<Cart> {
  const row = await database.orm
    .select({cart: carts.cart})
    .from(carts)
    .leftJoin(sales, eq(sales.id, carts.id))
    .where(and(matchActiveCart(branchId), isNull(sales.id)))
    .get();
  return row ? refreshCart(database.orm, row.cart) : createEmptyCart();
}

async function writeActiveCart(orm: Orm, branchId: string, cart: Cart): Promise<void> {
  await orm.delete(carts).where(matchActiveCart(branchId));
  // An edit that was queued behind a hold updates the held cart and leaves it held.
  await orm
    .insert(carts)
    .values({id: cart.id, branchId, cart, heldAt: null})
    .onConflictDoUpdate({target: carts.id, set: {cart}});
}

/** A cart without content is stored as no row, so the one that follows a sale writes nothing. */
export async function saveActiveCart({database, branchId}: ShopSession, cart: Cart): Promise<void> {
  if (hasCartContent(cart)) {
    await database.runTransaction(orm => writeActiveCart(orm, branchId, cart));
  } else {
    await database.orm.delete(carts).where(matchActiveCart(branchId));
  }
}

/** Holds `activeCart`, unless it has no content, and activates `nextCart`, in one transaction. */
export function swapActiveCart(
  {database, branchId, clock}: ShopSession,
  activeCart: Cart,
  nextCart: Cart,
): Promise<void> {
  return database.runTransaction(async orm => {
    await orm.delete(carts).where(inArray(carts.id, [activeCart.id, nextCart.id]));
    await writeActiveCart(orm, branchId, nextCart);
    if (activeCart.id !== nextCart.id && hasCartContent(activeCart)) {
      const heldAt = clock.getCurrentTime().toISOString();
      await orm.insert(carts).values({id: activeCart.id, branchId, cart: activeCart, heldAt});
    }
  });
}

/** Returns the branch's held carts, newest first. */
export function listHeldCarts({database, branchId}: ShopSession): Promise<HeldCart[]> {
  return database.orm
    .select({cart: carts.cart, heldAt: sql<string>`${carts.heldAt}`})
    .from(carts)
    .where(and(eq(carts.branchId, branchId), isNotNull(carts.heldAt)))
    .orderBy(desc(carts.heldAt));
}

export async function deleteHeldCart({database}: ShopSession, cartId: string): Promise<void> {
  await database.orm.delete(carts).where(and(eq(carts.id, cartId), isNotNull(carts.heldAt)));
}

export async function getCartStock(
  {database, branchId}: ShopSession,
  {productIds, stockUnitIds}: CartStockKeys,
): Promise<CartStock> {
  const productRows = await database.orm
    .select({id: products.id, isArchived: products.isArchived, qty: bulkStocks.qty})
    .from(products)
    .leftJoin(
      bulkStocks,
      and(eq(bulkStocks.productId, products.id), eq(bulkStocks.branchId, branchId)),
    )
    .where(inArray(products.id, productIds));
  const units = await createSqliteTenantStore(database.orm).getRows('stockUnits', stockUnitIds);
  const inStockUnits = units.filter(
    unit => unit.branchId === branchId && unit.status === 'in_stock',
  );
  return {
    pieceCountByProductId: Object.fromEntries(productRows.map(row => [row.id, row.qty ?? 0])),
    inStockUnits,
    archivedProductIds: productRows.filter(row => row.isArchived).map(row => row.id),
  };
}
