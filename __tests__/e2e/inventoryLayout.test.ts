import {SCREEN_SIZES, startPreviewBrowser} from '../../dev/browser/previewBrowser';
import {startTestBackend} from '../../dev/browser/testBackend';
import {
  createFakeDevice,
  createShopOnDevice,
  OWNER_EMAIL,
  stockBulkProduct,
} from '../../dev/devices';

const STATUS_BAR_HEIGHT = 24;
/** The footer's padding and border above its button. */
const FOOTER_INSET = 13;

let previewBrowser;
let backend;

beforeAll(async () => {
  [previewBrowser, backend] = await Promise.all([startPreviewBrowser(), startTestBackend()]);
});
afterAll(async () => {
  await previewBrowser.close();
  await backend.close();
});

test('Inventory shows five whole rows with long names at 360 × 640', async () => {
  const device = await createShopOnDevice(createFakeDevice(backend));
  for (let index = 0; index < 5; index += 1) {
    const nameEn = `Baseus CB1${index} Type-C 100W braided charging cable 2 m`;
    await stockBulkProduct(device, 1, {nameEn, variant: index % 2 === 0 ? 'Black' : null});
  }
  await device.syncNow();
  const app = await previewBrowser.openDevice(backend, {viewport: SCREEN_SIZES.small});
  await app.signInWithEmail(OWNER_EMAIL);

  await app.openTab('Inventory');

  const row = await app.page
    .getByRole('button', {name: /^Baseus/})
    .nth(4)
    .boundingBox();
  const footerButton = await app.getElement('button', 'Receive stock').boundingBox();
  expect(row.y + row.height + STATUS_BAR_HEIGHT).toBeLessThanOrEqual(footerButton.y - FOOTER_INSET);
});
