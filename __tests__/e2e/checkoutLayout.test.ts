import type {Locator} from 'playwright-core';
import type {AppPage} from '../../dev/browser/appPage';
import {addBulkProduct, openCartFromBar, typeCash} from '../../dev/browser/counterSteps';
import {createDatabaseSnapshot} from '../../dev/browser/databaseSnapshot';
import {
  SCREEN_SIZES,
  startPreviewBrowser,
  type PreviewBrowser,
} from '../../dev/browser/previewBrowser';
import {openCheckout} from '../../dev/browser/shopSteps';
import {startTestBackend, type TestBackend} from '../../dev/browser/testBackend';
import {
  createFakeDevice,
  createShopOnDevice,
  OWNER_EMAIL,
  stockBulkProduct,
} from '../../dev/devices';

const PRODUCT_NAMES = ['Monitor', 'Printer', 'Router', 'Speaker'];
const SAVE_DURATION_MS = 400;

let previewBrowser: PreviewBrowser;
let backend: TestBackend;
let app: AppPage;
let restoreSnapshot: () => Promise<void>;

// 568 dp is what a screen of 640 leaves between the system bars. The total shows the buyer hint.
beforeAll(async () => {
  [previewBrowser, backend] = await Promise.all([startPreviewBrowser(), startTestBackend()]);
  const device = await createShopOnDevice(createFakeDevice(backend));
  for (const nameEn of PRODUCT_NAMES) {
    await stockBulkProduct(device, 10, {nameEn, priceMinor: 10_000_00, warrantyMonths: 12});
  }
  await device.commitOperation('branch.update', {
    id: device.session.branchId,
    changes: {walletQrPayload: 'https://example.com/bkash/nodi-gadgets'},
  });
  await device.syncNow();

  app = await previewBrowser.openDevice(backend, {viewport: SCREEN_SIZES.short});
  await app.signInWithEmail(OWNER_EMAIL);
  await app.openTab('Sell');
  for (const productName of PRODUCT_NAMES) {
    await addBulkProduct(app, productName);
  }
  await app.page.waitForTimeout(SAVE_DURATION_MS);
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

/** Returns the part of the element that is in view without scrolling, from 0 to 1. */
function getVisibleRatio(locator: Locator) {
  return locator.evaluate(
    element =>
      new Promise(resolve => {
        new IntersectionObserver(([entry]) => resolve(entry.intersectionRatio)).observe(element);
      }),
  );
}

test('the cart shows its fourth line without scrolling', async () => {
  await openCartFromBar(app, 4);

  expect(await getVisibleRatio(app.getElement('button', /^Speaker 12 months/))).toBe(1);
});

test('the transaction ID field is in view below the QR', async () => {
  await openCheckout(app);

  await app.selectOption('bKash');

  expect(await getVisibleRatio(app.getElement('img', 'bKash QR code'))).toBe(1);
  expect(await getVisibleRatio(app.getElement('textbox', 'Transaction ID'))).toBe(1);
});

test('the last keypad row is in view with the buyer hint and a part payment', async () => {
  await openCheckout(app);

  await typeCash(app, '5');
  await app.pressButton('Pay another way');
  await app.selectOption('Cash');

  await app.waitForText('Advised over ৳25,000');
  expect(await getVisibleRatio(app.getElement('button', '0'))).toBe(1);
});
