import {buildCart} from '../../__tests__/support/carts';
import {setUpShop} from '../../__tests__/support/fakeShop';
import {buildBulkLine, buildBulkProduct} from '../../dev/fixtures';
import {createEmptyCart} from '../cart/cart';
import {listHeldCarts, saveActiveCart, swapActiveCart} from './cart.service';

const CART = buildCart([buildBulkLine(buildBulkProduct())]);

describe('swapActiveCart', () => {
  test('does not hold a cart without content', async () => {
    const {session} = (await setUpShop()).device;

    await swapActiveCart(session, createEmptyCart(), CART);

    expect(await listHeldCarts(session)).toEqual([]);
  });

  test('keeps a cart held when a queued save of it runs afterwards', async () => {
    const {session} = (await setUpShop()).device;
    const nextCart = createEmptyCart();

    await swapActiveCart(session, CART, nextCart);
    await saveActiveCart(session, CART);
    await saveActiveCart(session, nextCart);

    expect(await listHeldCarts(session)).toMatchObject([{cart: CART}]);
  });
});
