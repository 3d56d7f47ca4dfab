import {screen} from '@testing-library/react-native';
import {
  openTab,
  pressButton,
  renderApp,
  restartApp,
  runInApp,
} from '../../../__tests__/support/appDriver';
import {buildCart} from '../../../__tests__/support/carts';
import {
  openCart,
  openCheckout,
  renderCart,
  setUpShopWithCart,
} from '../../../__tests__/support/checkoutDriver';
import {setUpShop} from '../../../__tests__/support/fakeShop';
import {sellUnit, stockSerializedProduct} from '../../../dev/devices';
import {buildSerializedLine, buildTradeInPayload} from '../../../dev/fixtures';
import {createEmptyCart} from '../../cart/cart';
import {swapActiveCart} from '../../services/cart.service';

async function holdThreeCables() {
  const {device} = await setUpShopWithCart({priceMinor: 50_00, qty: 3});
  await renderCart(device);
  await pressButton('Hold');
  return device;
}

describe('Held carts', () => {
  test('returns to Sell with an empty cart', async () => {
    await holdThreeCables();

    expect(await screen.findByRole('button', {name: '1 held'})).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Pay'})).toBeNull();
  });

  test('resumes a held cart after a restart', async () => {
    const device = await holdThreeCables();

    await restartApp(device);
    await openTab('Sell');
    await pressButton('1 held');
    await pressButton('Resume');

    expect(await screen.findByRole('button', {name: 'Cart, 3 items, ৳150.00'})).toBeOnTheScreen();
  });

  test('holds the active cart when another is resumed', async () => {
    await holdThreeCables();
    await pressButton(/^Type-C cable,/);
    await pressButton(/^Add · /);

    await pressButton('1 held');
    await pressButton('Resume');
    await pressButton('1 held');

    expect(await screen.findByText(/^1 item · /)).toBeOnTheScreen();
  });

  test('marks a held unit that has been sold and traded in', async () => {
    const {device} = await setUpShop();
    const {businessId, branchId} = device.session;
    const phone = await stockSerializedProduct(device, ['A1']);
    const cart = buildCart([buildSerializedLine(phone, businessId, 'A1')]);
    await swapActiveCart(device.session, cart, createEmptyCart());
    await sellUnit(device, phone, 'A1');
    const tradeIn = buildTradeInPayload({branchId, productId: phone.id, serial: 'A1'});
    await device.commitOperation('tradeIn.create', tradeIn);
    await renderApp(device);

    await openTab('Sell');
    await pressButton('1 held');
    await pressButton('Resume');
    await openCart();

    expect(await screen.findByText(/^This unit was sold and has come back used/)).toBeOnTheScreen();
  });

  test('hides the chip once the last held cart is discarded', async () => {
    await holdThreeCables();

    await pressButton('1 held');
    await pressButton('Discard cart');
    await pressButton('Discard');

    expect(screen.queryByRole('button', {name: / held$/})).toBeNull();
  });
});

describe('A cart whose product changed while it was held', () => {
  async function resumeAndPay(changes) {
    const device = await holdThreeCables();
    const [{id}] = await device.listRows('products');
    await runInApp(() => device.commitOperation('product.update', {id, changes}));
    await pressButton('1 held');
    await pressButton('Resume');
    await openCheckout();
  }

  test('shows the changed price before Confirm', async () => {
    await resumeAndPay({priceMinor: 55_00});

    expect(screen.getByText('Price changed from ৳50')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Confirm sale'})).toBeNull();
  });

  test.each([
    ['Use new prices · ৳165', 'Total due: ৳165.00'],
    ['Keep old prices · ৳150', 'Total due: ৳150.00'],
  ])('continues after %s', async (buttonName, expectedLabel) => {
    await resumeAndPay({priceMinor: 55_00});

    await pressButton(buttonName);

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test('blocks an archived product', async () => {
    await resumeAndPay({isArchived: true});

    expect(await screen.findByText('An item in the cart has been archived')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Confirm sale'})).toBeDisabled();
  });
});
