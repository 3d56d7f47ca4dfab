import {buildCart} from '../../__tests__/support/carts';
import {setUpShop} from '../../__tests__/support/fakeShop';
import {stockBulkProduct} from '../../dev/devices';
import {buildBulkLine, buildBulkProduct, buildCustomer} from '../../dev/fixtures';
import {createEmptyCart} from '../cart/cart';
import {listHeldCarts, loadActiveCart, saveActiveCart, swapActiveCart} from './cart.service';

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

describe('loadActiveCart', () => {
  test("uses the customer's current name and BIN", async () => {
    const {device} = await setUpShop();
    const customer = buildCustomer();
    const changes = {name: 'Rafi Telecom', bin: '0009876540303'};
    await device.commitOperation('customer.create', customer);
    await saveActiveCart(device.session, {...CART, customer});

    await device.commitOperation('customer.update', {id: customer.id, changes});

    expect((await loadActiveCart(device.session)).customer).toMatchObject(changes);
  });

  test("uses the product's current VAT rate", async () => {
    const {device} = await setUpShop();
    const product = await stockBulkProduct(device, 1);
    await saveActiveCart(device.session, buildCart([buildBulkLine(product)]));

    await device.commitOperation('product.update', {id: product.id, changes: {vatRatePct: 5}});

    expect((await loadActiveCart(device.session)).lines).toMatchObject([{vatRatePct: 5}]);
  });

  test('removes the discount of a stored cart without lines', async () => {
    const {session} = (await setUpShop()).device;

    await saveActiveCart(
      session,
      buildCart([], {discount: {type: 'amount', amountMinor: 1_500_00}}),
    );

    expect((await loadActiveCart(session)).discount).toBeNull();
  });
});
