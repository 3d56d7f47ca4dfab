import {screen} from '@testing-library/react-native';
import {openTab, pressButton, restartApp} from '../../../__tests__/support/appDriver';
import {renderCart, setUpShopWithCart} from '../../../__tests__/support/checkoutDriver';

async function holdThreeCables() {
  const {device} = await setUpShopWithCart({priceMinor: 50_00, qty: 3});
  await renderCart(device);
  await pressButton('Hold');
  return device;
}

describe('Held carts', () => {
  test('returns to Sell with an empty cart', async () => {
    await holdThreeCables();

    expect(await screen.findByRole('button', {name: 'Held (1)'})).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Pay'})).toBeNull();
  });

  test('resumes a held cart after a restart', async () => {
    const device = await holdThreeCables();

    await restartApp(device);
    await openTab('Sell');
    await pressButton('Held (1)');
    await pressButton('Resume');

    expect(await screen.findByRole('button', {name: 'Cart, 3 items, ৳150.00'})).toBeOnTheScreen();
  });

  test('holds the active cart when another is resumed', async () => {
    await holdThreeCables();
    await pressButton(/^Type-C cable,/);
    await pressButton(/^Add · /);

    await pressButton('Held (1)');
    await pressButton('Resume');
    await pressButton('Held (1)');

    expect(await screen.findByText(/^1 item · /)).toBeOnTheScreen();
  });

  test('hides the chip once the last held cart is discarded', async () => {
    await holdThreeCables();

    await pressButton('Held (1)');
    await pressButton('Discard cart');
    await pressButton('Discard');

    expect(screen.queryByRole('button', {name: /^Held/})).toBeNull();
  });
});
