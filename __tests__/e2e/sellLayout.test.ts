import type {Locator} from 'playwright-core';
import type {AppPage} from '../../dev/browser/appPage';
import {addBulkProduct, openCartFromBar} from '../../dev/browser/counterSteps';
import {
  SCREEN_SIZES,
  startPreviewBrowser,
  type PreviewBrowser,
} from '../../dev/browser/previewBrowser';
import {startTestBackend, type TestBackend} from '../../dev/browser/testBackend';
import {
  createFakeDevice,
  createShopOnDevice,
  OWNER_EMAIL,
  stockBulkProduct,
} from '../../dev/devices';

const STATUS_BAR_HEIGHT = 24;
const KEYBOARD_HEIGHT = 280;
/** More than one page of results, with names of the median real length. */
const PRODUCT_NAMES = Array.from(
  {length: 45},
  (_, index) => `Baseus CB${10 + index} Type-C 100W braided charging cable 2 m`,
);

let previewBrowser: PreviewBrowser;
let backend: TestBackend;
let app: AppPage;

beforeAll(async () => {
  [previewBrowser, backend] = await Promise.all([startPreviewBrowser(), startTestBackend()]);
  const device = await createShopOnDevice(createFakeDevice(backend));
  for (const nameEn of PRODUCT_NAMES) {
    await stockBulkProduct(device, 10, {nameEn, brand: 'Baseus'});
  }
  await device.syncNow();

  app = await previewBrowser.openDevice(backend, {viewport: SCREEN_SIZES.small});
  await app.signInWithEmail(OWNER_EMAIL);
  await app.openTab('Sell');
  await addBulkProduct(app, PRODUCT_NAMES[0]);
});
afterAll(async () => {
  await previewBrowser.close();
  await backend.close();
});

async function getVerticalBounds(locator: Locator) {
  const {y, height} = await locator.boundingBox();
  return {top: y, bottom: y + height, height};
}

function getProducts() {
  return app.page.getByRole('button', {name: /^Baseus/});
}

/** Types `text` and waits for the list to show `layout`. */
async function showResults(text: string, layout: 'tiles' | 'rows') {
  await app.fillField(app.t('sell.searchPlaceholder'), text);
  await app.page.waitForFunction(
    isRow =>
      document.querySelector('[aria-label^="Baseus"]:not([aria-hidden="true"] *)')?.clientWidth >
        300 ===
      isRow,
    layout === 'rows',
  );
}

/** Returns the free height between the product at `index` and the cart bar, under a status bar. */
async function getClearance(index: number) {
  const product = await getVerticalBounds(getProducts().nth(index));
  const cartBar = await getVerticalBounds(app.getElement('button', 'Pay').locator('..'));
  return cartBar.top - product.bottom - STATUS_BAR_HEIGHT;
}

test('shows six whole tiles above the cart bar', async () => {
  await showResults('', 'tiles');

  expect(await getClearance(5)).toBeGreaterThanOrEqual(0);
});

test('shows three whole rows above the cart bar and a keyboard', async () => {
  await showResults('basus cable', 'rows');
  const tabBar = await getVerticalBounds(app.page.getByRole('tablist').locator('..'));

  expect(await getClearance(2)).toBeGreaterThanOrEqual(KEYBOARD_HEIGHT - tabBar.height);
});

test.each([
  ['tiles', ''],
  ['rows', 'cable'],
] as const)('scrolls the %s to the last product', async (layout, text) => {
  await showResults(text, layout);
  const lastProduct = app.page.getByRole('button', {name: PRODUCT_NAMES.at(-1)});
  await app.page.mouse.move(180, 300);

  for (let stepCount = 0; stepCount < 100 && (await lastProduct.count()) === 0; stepCount += 1) {
    await app.page.mouse.wheel(0, 400);
    await app.page.waitForTimeout(100);
  }

  expect(await lastProduct.count()).toBe(1);
});

test('returns to the first tile after a search', async () => {
  await showResults('', 'tiles');
  const initialBounds = await getVerticalBounds(getProducts().first());
  await app.page.mouse.move(180, 300);
  await app.page.mouse.wheel(0, 400);
  await showResults('cable', 'rows');

  await showResults('', 'tiles');

  expect(initialBounds.top).toBeGreaterThan(0);
  expect(await getVerticalBounds(getProducts().first())).toEqual(initialBounds);
});

test('keeps its position when it loads a page after a keystroke with the same results', async () => {
  await showResults('', 'tiles');
  await showResults('cabl', 'rows');
  await showResults('cable', 'rows');
  await app.page.mouse.move(180, 300);
  const topPositions = [];

  for (let stepCount = 0; stepCount < 8; stepCount += 1) {
    await app.page.mouse.wheel(0, 200);
    await app.page.waitForTimeout(200);
    topPositions.push((await getVerticalBounds(getProducts().first())).top);
  }

  expect(topPositions.at(-1)).toBeLessThan(0);
  expect(topPositions).toEqual(topPositions.toSorted((left, right) => right - left));
});

test('shows a toast below the search field and the held carts', async () => {
  await openCartFromBar(app, 1);

  await app.pressButton('Hold');

  const toast = await getVerticalBounds(app.page.getByText('Cart held'));
  const heldChip = await getVerticalBounds(app.getElement('button', '1 held'));
  expect(toast.top).toBeGreaterThan(heldChip.bottom);
});
