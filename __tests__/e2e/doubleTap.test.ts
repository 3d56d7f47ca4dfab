import type {Locator} from 'playwright-core';
import {getCenterPosition, type AppPage} from '../../dev/browser/appPage';
import {
  addBulkProduct,
  enterEmiCustomer,
  enterPartialPayment,
  getProductTile,
  getRemoveLineButtons,
  openCartFromBar,
} from '../../dev/browser/counterSteps';
import {createDatabaseSnapshot} from '../../dev/browser/databaseSnapshot';
import {startPreviewBrowser, type PreviewBrowser} from '../../dev/browser/previewBrowser';
import {openCheckout, readText} from '../../dev/browser/shopSteps';
import {startTestBackend, type TestBackend} from '../../dev/browser/testBackend';
import {
  createFakeDevice,
  createShopOnDevice,
  OWNER_EMAIL,
  stockBulkProduct,
  stockSerializedProduct,
} from '../../dev/devices';
import {generateImei} from '../../dev/fixtures';

/** The time that a wrongly accepted tap gets to show its effect. */
const SETTLE_DURATION_MS = 400;

let previewBrowser: PreviewBrowser;
let backend: TestBackend;
let app: AppPage;
let restoreSnapshot: () => Promise<void>;

// Every test starts on the Sell tab, with a cable and a cover for 350.00 in the cart.
beforeAll(async () => {
  [previewBrowser, backend] = await Promise.all([startPreviewBrowser(), startTestBackend()]);
  const device = await createShopOnDevice(createFakeDevice(backend));
  await stockBulkProduct(device, 10);
  await stockBulkProduct(device, 10, {nameEn: 'Back cover', priceMinor: 300_00});
  await stockSerializedProduct(device, [1, 2, 3, 4].map(generateImei));
  await device.commitOperation('emiTenure.save', {months: 6, markupPct: 0});
  await device.syncNow();

  app = await previewBrowser.openDevice(backend);
  await app.signInWithEmail(OWNER_EMAIL);
  await app.openTab('Sell');
  await addBulkProduct(app, 'Type-C cable');
  await addBulkProduct(app, 'Back cover');
  await app.waitForText('2 items');
  await app.page.waitForTimeout(SETTLE_DURATION_MS);
  restoreSnapshot = await createDatabaseSnapshot(app);
});
beforeEach(async () => {
  await restoreSnapshot();
  await app.openTab('Sell');
});
afterAll(async () => {
  await previewBrowser.close();
  await backend.close();
});

function countButtons(name: string) {
  return app.page.getByRole('button', {name, exact: true}).count();
}

describe.each([60, 150, 300])('with %d ms between taps', intervalMs => {
  async function tapRepeatedly(locator: Locator, tapCount: number) {
    await app.tapPositions(Array(tapCount).fill(await getCenterPosition(locator)), intervalMs);
    await app.page.waitForTimeout(SETTLE_DURATION_MS);
  }

  test('a double tap on Checkout does not confirm the sale', async () => {
    await openCartFromBar(app, 2);

    await tapRepeatedly(app.getElement('button', 'Checkout'), 2);

    expect(await countButtons('Confirm sale')).toBe(1);
  });

  test('a double tap on Add payment does not confirm the sale', async () => {
    await openCheckout(app);

    await tapRepeatedly(await enterPartialPayment(app, '100'), 2);

    expect(await countButtons('Add payment')).toBe(0);
    expect(await countButtons('Confirm sale')).toBe(1);
  });

  test('a double tap on a new customer’s Save does not confirm an EMI sale', async () => {
    await openCheckout(app);

    await tapRepeatedly(await enterEmiCustomer(app, 'Rafi Ahmed'), 2);

    await app.waitForText('Rafi Ahmed');
    expect(await countButtons('Confirm sale')).toBe(1);
  });

  test('a double tap on Confirm sale leaves the change in view', async () => {
    await openCheckout(app);
    await app.selectOption('৳500');

    await tapRepeatedly(app.getElement('button', 'Confirm sale'), 2);

    expect(await readText(app, /^Give /)).toBe('Give ৳150.00 change');
  });

  test('a double tap on a bin removes one line', async () => {
    await openCartFromBar(app, 2);

    await tapRepeatedly(getRemoveLineButtons(app).first(), 2);

    expect(await getRemoveLineButtons(app).count()).toBe(1);
  });

  test('a double tap on a phone’s tile selects no serial', async () => {
    await tapRepeatedly(getProductTile(app, 'Galaxy A55'), 2);

    expect(await app.page.getByRole('checkbox', {name: /^\d{15}$/, checked: false}).count()).toBe(
      4,
    );
  });

  test('a double tap that opens a sheet does not close it through the backdrop', async () => {
    await openCartFromBar(app, 2);

    await tapRepeatedly(app.getElement('button', /^Type-C cable ৳50$/), 2);

    expect(await countButtons('Close')).toBe(1);
  });

  test('every tap on a tile counts', async () => {
    await tapRepeatedly(getProductTile(app, 'Type-C cable'), 3);

    expect(await countButtons('Cart, 5 items, ৳500.00')).toBe(1);
  });

  test('every tap on a stepper counts', async () => {
    await openCartFromBar(app, 2);

    await tapRepeatedly(app.getElement('button', 'Increase Type-C cable quantity'), 3);

    expect(await app.getElement('textbox', 'Type-C cable quantity').inputValue()).toBe('4');
  });

  test('every tap near the shared edge of two keypad keys counts', async () => {
    await openCheckout(app);
    const {x: leftX, y} = await getCenterPosition(app.getElement('button', '4'));
    const {x: rightX} = await getCenterPosition(app.getElement('button', '5'));
    const edgeX = (leftX + rightX) / 2;

    await app.tapPositions(
      [-8, 8, 8, -8].map(offsetX => ({x: edgeX + offsetX, y})),
      intervalMs,
    );

    expect(await app.page.getByLabel('Cash received: ৳4,554').count()).toBe(1);
  });
});
