import {screen} from '@testing-library/react-native';
import {
  createFakeDevice,
  createShopOnDevice,
  sellLines,
  stockBulkProduct,
  type SignedInDevice,
} from '../../dev/devices';
import {buildBulkLine} from '../../dev/fixtures';
import {saveActiveCart} from '../../src/services/cart.service';
import {openTab, pressButton, renderApp, runInApp, signInWithEmail} from '../support/appDriver';
import {buildCart} from '../support/carts';
import {setUpShop} from '../support/fakeShop';
import {findTile} from '../support/sellDriver';

describe('Acceptance 11: Tenant isolation', () => {
  let device: SignedInDevice;
  let shopYDevice: SignedInDevice;

  // Shop X has a product, a sale and a cart. The app stays open, so its memory is covered too.
  beforeEach(async () => {
    const shopX = await setUpShop();
    const {server} = shopX;
    device = shopX.device;
    const line = buildBulkLine(await stockBulkProduct(device, 10));
    await sellLines(device, [line]);
    await saveActiveCart(device.session, buildCart([line]));
    await renderApp(device);
    await openTab('Sell');
    await findTile('Type-C cable');

    // The session ends first, so that no 410 tells the device of the deletion.
    server.setMode('unauthorized');
    await runInApp(() => device.setForeground(true));
    await screen.findByLabelText('Email');
    server.setMode('normal');
    await device.session.apiClient.sendRequest('DELETE', '/account');

    shopYDevice = await createShopOnDevice(createFakeDevice(server), {
      slug: device.session.slug,
      name: 'Padma Mobile',
      email: 'padma@example.com',
    });
    await stockBulkProduct(shopYDevice, 5, {nameEn: 'Screen guard'});
    await shopYDevice.syncNow();
    await signInWithEmail(device, 'padma@example.com');
    await screen.findByText('No sales today');
  });

  test.each(['Sell', 'Inventory'])("shows only Y's products in %s", async tabName => {
    await openTab(tabName);

    expect(await screen.findByText('Screen guard')).toBeOnTheScreen();
    expect(screen.queryByText('Type-C cable')).toBeNull();
  });

  test("shows none of X's sales in History", async () => {
    await pressButton('History');

    expect(await screen.findByText('No sales yet')).toBeOnTheScreen();
  });

  test("does not keep X's cart", async () => {
    await openTab('Sell');
    await findTile('Screen guard');

    expect(screen.queryByRole('button', {name: /^Cart, /})).toBeNull();
  });

  test("deletes X's database", () => {
    expect(device.sqlite.listFileNames()).toEqual([`shop-${shopYDevice.session.businessId}.db`]);
  });
});
