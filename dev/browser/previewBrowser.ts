import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import type {Browser, BrowserContextOptions, Route} from 'playwright-core';
import type {DisplayPreferences} from '../../src/services/preferences.service';
import {buildPreview} from '../preview/buildPreview';
import {AppPage} from './appPage';
import {launchChromium} from './chromium';
import type {TestBackend} from './testBackend';

export const SCREEN_SIZES = {
  short: {width: 360, height: 568},
  small: {width: 360, height: 640},
  phone: {width: 390, height: 844},
  tablet: {width: 1024, height: 768},
};

type DeviceOptions = Partial<DisplayPreferences> &
  Pick<BrowserContextOptions, 'viewport' | 'deviceScaleFactor' | 'hasTouch'>;

export interface PreviewBrowser {
  browser: Browser;
  /** Opens the app with empty storage, as a new phone. */
  openDevice(
    backend: Pick<TestBackend, 'baseUrl' | 'getSignInCode'>,
    options?: DeviceOptions,
  ): Promise<AppPage>;
  closeDevices(): Promise<void>;
  close(): Promise<void>;
}

interface PreviewOptions {
  /** That of another checkout builds that checkout's app. */
  viteConfigPath?: string;
  chromiumArguments?: string[];
}

/** Builds the preview and starts Chromium. */
export async function startPreviewBrowser(options: PreviewOptions = {}): Promise<PreviewBrowser> {
  const buildDirectory = await mkdtemp(path.join(tmpdir(), 'torit-preview-'));
  await buildPreview(buildDirectory, options.viteConfigPath);
  const browser = await launchChromium(options.chromiumArguments);

  // The page has the API's origin: `/api/...` goes to the server, and the rest to the build.
  function routeRequest(route: Route): Promise<void> {
    const {origin, pathname, search} = new URL(route.request().url());
    return pathname.startsWith('/api/')
      ? route.continue({url: origin + pathname.slice('/api'.length) + search})
      : route.fulfill({path: path.join(buildDirectory, pathname)});
  }

  return {
    browser,
    async openDevice(backend, {language = 'en', themeMode = 'light', ...contextOptions} = {}) {
      const preferencesEntry = {
        name: 'preference.displayPreferences',
        value: JSON.stringify({language, themeMode}),
      };
      const page = await browser.newPage({
        viewport: SCREEN_SIZES.small,
        storageState: {
          cookies: [],
          origins: [{origin: backend.baseUrl, localStorage: [preferencesEntry]}],
        },
        ...contextOptions,
      });
      page.on('pageerror', error => console.error(error));
      await page.route(`${backend.baseUrl}/**`, routeRequest);
      await page.goto(`${backend.baseUrl}/app.html`);
      return new AppPage(page, language, backend.getSignInCode);
    },
    async closeDevices() {
      await Promise.all(browser.contexts().map(context => context.close()));
    },
    async close() {
      await browser.close();
      await rm(buildDirectory, {recursive: true});
    },
  };
}
