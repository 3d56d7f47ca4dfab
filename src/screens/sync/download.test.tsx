import {screen} from '@testing-library/react-native';
import {openTab, pressButton, renderApp, runInApp} from '../../../__tests__/support/appDriver';
import {buildCart} from '../../../__tests__/support/carts';
import {completeSale, openCheckout} from '../../../__tests__/support/checkoutDriver';
import {
  pullOnePage,
  setUpShopWithHistory,
  signInUntilSellable,
  signInWithoutSync,
} from '../../../__tests__/support/firstDownload';
import {buildBulkLine} from '../../../dev/fixtures';
import {saveActiveCart} from '../../services/cart.service';

test('Sell shows progress instead of products until their stock has arrived', async () => {
  const device = await signInWithoutSync((await setUpShopWithHistory()).server);
  await pullOnePage(device);
  device.setConnected(false);
  await renderApp(device);

  await openTab('Sell');

  expect(await screen.findByText('Not ready yet')).toBeOnTheScreen();
  expect(screen.queryByText(/Type-C cable/)).not.toBeOnTheScreen();
});

describe('without the history', () => {
  let device;

  beforeEach(async () => {
    const {server, cable} = await setUpShopWithHistory();
    device = await signInUntilSellable(server);
    await saveActiveCart(device.session, buildCart([buildBulkLine(cable)]));
    device.setConnected(false);
    await renderApp(device);
  });

  test('the phone sells', async () => {
    await openCheckout();

    await completeSale();

    expect(await device.listRows('bulkStocks')).toContainEqual(expect.objectContaining({qty: 194}));
  });

  test('History shows progress, and opens by itself when the download ends', async () => {
    await pressButton('History');
    await screen.findByText('Not ready yet');

    await runInApp(() => device.setConnected(true));

    expect(await screen.findByRole('heading', {name: 'History'})).toBeOnTheScreen();
  });
});
