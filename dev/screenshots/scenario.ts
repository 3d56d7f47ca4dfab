import type {Browser} from 'playwright-core';
import type {AppPage} from '../browser/appPage';
import type {TestBackend} from '../browser/testBackend';

/** A signed-out device and its own copy of the demo shop. */
export interface ScenarioContext {
  app: AppPage;
  t: AppPage['t'];
  backend: TestBackend;
  browser: Browser;
  /** The directory of the current language, theme and size. */
  outputDirectory: string;
  /** Signs in to the demo shop's first branch, by default as the owner, and waits for the download. */
  signIn(email?: string): Promise<void>;
  /** Signs in as the owner of a shop that has no products or sales. */
  signInToNewShop(): Promise<void>;
  /** Opens the app on another signed-out phone, whose screens are not captured. */
  openOtherDevice(): Promise<AppPage>;
  /** Waits for loading to end, then writes `<scenario>-<number>-<name>.png`. */
  captureScreen(name: string): Promise<void>;
  /** Like `captureScreen`, without the wait. */
  captureLoadingScreen(name: string): Promise<void>;
}

/** Each file in scenarios/ is such a module. */
export interface Scenario {
  runScenario(context: ScenarioContext): Promise<void>;
}
