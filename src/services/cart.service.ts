import {and, eq, isNull, type SQL} from 'drizzle-orm';
import {createEmptyCart, type Cart} from '../cart/cart';
import {carts, sales} from '../database/schema';
import type {ShopSession} from '../session/shopSession';

function matchActiveCart(branchId: string): SQL | undefined {
  return and(eq(carts.branchId, branchId), isNull(carts.heldAt));
}

/** Returns the branch's stored cart, or an empty one if there is none or it has been sold. */
export async function loadActiveCart({database, branchId}: ShopSession): Promise<Cart> {
  const row = await database.orm
    .select({cart: carts.cart})
    .from(carts)
    .leftJoin(sales, eq(sales.id, carts.id))
    .where(and(matchActiveCart(branchId), isNull(sales.id)))
    .get();
  return row?.cart ?? createEmptyCart();
}

export function saveActiveCart({database, branchId}: ShopSession, cart: Cart): Promise<void> {
  return database.runTransaction(async orm => {
    await orm.delete(carts).where(matchActiveCart(branchId));
    await orm
      .insert(carts)
      .values({id: cart.id, branchId, cart, heldAt: null})
      .onConflictDoUpdate({target: carts.id, set: {cart, heldAt: null}});
  });
}
