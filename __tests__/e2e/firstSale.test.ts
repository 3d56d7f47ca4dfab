import {getFiscalYear} from '@torit/domain';
import {startPreviewBrowser, type PreviewBrowser} from '../../dev/browser/previewBrowser';
import {startTestBackend, type TestBackend} from '../../dev/browser/testBackend';
import {
  checkOutUnit,
  confirmSale,
  createShop,
  NEW_OWNER_EMAIL,
  readText,
  stockPhones,
} from '../../dev/browser/shopSteps';

const IMEI = '490154203237518';
const SERIES_PREFIX = `BR1-${getFiscalYear(new Date())}`;

let previewBrowser: PreviewBrowser;
let backend: TestBackend;

beforeAll(async () => {
  previewBrowser = await startPreviewBrowser();
});
beforeEach(async () => {
  backend = await startTestBackend();
});
afterEach(async () => {
  await previewBrowser.closeDevices();
  await backend.close();
});
afterAll(() => previewBrowser.close());

async function sellFirstPhoneOffline() {
  const app = await previewBrowser.openDevice(backend, {language: 'bn'});
  await createShop(app);
  await stockPhones(app, [IMEI]);
  await app.setConnected(false);
  await checkOutUnit(app, IMEI);
  await confirmSale(app);
  return app;
}

test('an offline sale exchanges its provisional number for 000001 on reconnecting', async () => {
  const app = await sellFirstPhoneOffline();
  expect(await readText(app, /^BR1-/)).toBe(`${SERIES_PREFIX}-P1-1`);

  await app.setConnected(true);

  expect(await readText(app, /^BR1-.*\d{6}$/)).toBe(`${SERIES_PREFIX}-000001`);
});

test('a second device sees a sale that was made offline before a restart', async () => {
  const app = await sellFirstPhoneOffline();
  await app.page.reload();
  await app.waitForText(`${SERIES_PREFIX}-000001`);

  const secondApp = await previewBrowser.openDevice(backend, {language: 'en'});
  await secondApp.signInWithEmail(NEW_OWNER_EMAIL);
  await secondApp.pressButton(new RegExp(`${SERIES_PREFIX}-000001`));

  expect(await readText(secondApp, /^IMEI/)).toBe(`IMEI ${IMEI}`);
});
