import {isDownloadRunning, type Language} from '@torit/domain';
import {mkdir} from 'node:fs/promises';
import path from 'node:path';
import type {AppPage} from '../browser/appPage';
import {SCREEN_SIZES, type PreviewBrowser} from '../browser/previewBrowser';
import {startTestBackend, type TestBackend} from '../browser/testBackend';
import {DEMO_LOGINS, seedDemoShop} from '../demoShop';
import {createFakeDevice, createShopOnDevice} from '../devices';
import {applyFontScale, captureAboveKeyboard, removeFontScale} from './phoneConditions';
import type {Scenario} from './scenario';

export const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');

const ANIMATION_DURATION_MS = 400;
const NEW_SHOP = {email: 'new@example.com', name: 'Padma Mobile', slug: 'padma-mobile'};

interface Variant {
  language: Language;
  themeMode: 'light' | 'dark';
  size: keyof typeof SCREEN_SIZES;
  deviceScaleFactor: number;
  fontScale: number;
  showsKeyboard: boolean;
}

async function signInToDemoShop(app: AppPage, email: string): Promise<void> {
  await app.signInWithEmail(email);
  const lastPage = app.page.waitForResponse(async response => {
    const page = response.url().includes('/sync/changes') && (await response.json());
    return page && page.cursor === page.latestVersion && !isDownloadRunning(page.downloadCursors);
  });
  await app.pressButton(/BR1/);
  await lastPage;
}

async function signInToNewShop(app: AppPage, backend: TestBackend): Promise<void> {
  await createShopOnDevice(createFakeDevice(backend), NEW_SHOP);
  await app.signInWithEmail(NEW_SHOP.email);
  await app.waitForText(app.t('home.noSales'));
}

export async function captureScenario(
  previewBrowser: PreviewBrowser,
  scenarioName: string,
  {size, fontScale, showsKeyboard, ...deviceOptions}: Variant,
): Promise<void> {
  const outputDirectory = path.join(
    'screenshots',
    `${deviceOptions.language}-${deviceOptions.themeMode}-${size}`,
  );
  await mkdir(outputDirectory, {recursive: true});
  const {runScenario}: Scenario = await import(path.join(SCENARIO_DIRECTORY, `${scenarioName}.ts`));
  const backend = await startTestBackend();
  await seedDemoShop({...backend, readSignInCode: backend.getSignInCode, currentTime: new Date()});
  const openApps: AppPage[] = [];

  async function openDevice(): Promise<AppPage> {
    const openedApp = await previewBrowser.openDevice(backend, {
      ...deviceOptions,
      viewport: SCREEN_SIZES[size],
    });
    openApps.push(openedApp);
    return openedApp;
  }

  const app = await openDevice();
  let screenCount = 0;

  async function writeScreenshot(name: string): Promise<void> {
    screenCount += 1;
    await app.page.waitForTimeout(ANIMATION_DURATION_MS);
    await applyFontScale(app.page, fontScale);
    const fileName = `${scenarioName}-${String(screenCount).padStart(2, '0')}-${name}`;
    await app.page.screenshot({path: path.join(outputDirectory, `${fileName}.png`)});
    if (showsKeyboard) {
      await captureAboveKeyboard(app.page, path.join(outputDirectory, `${fileName}-keyboard.png`));
    }
    await removeFontScale(app.page);
  }

  async function captureScreen(name: string): Promise<void> {
    await app.page
      .getByLabel(app.t('common.loading'), {exact: true})
      .filter({visible: true})
      .first()
      .waitFor({state: 'hidden'});
    await writeScreenshot(name);
  }

  try {
    await runScenario({
      app,
      t: app.t,
      backend,
      browser: previewBrowser.browser,
      outputDirectory,
      openOtherDevice: openDevice,
      captureScreen,
      captureLoadingScreen: writeScreenshot,
      signInToNewShop: () => signInToNewShop(app, backend),
      signIn: (email = DEMO_LOGINS.owner.email) => signInToDemoShop(app, email),
    });
    console.log(`${outputDirectory}: ${scenarioName}, ${screenCount} screens`);
  } catch (error) {
    await app.page.screenshot({path: path.join(outputDirectory, `${scenarioName}-failure.png`)});
    console.error(`${outputDirectory}: ${scenarioName} failed`, error);
    process.exitCode = 1;
  } finally {
    await Promise.all(openApps.map(({page}) => page.close()));
    await backend.close();
  }
}
