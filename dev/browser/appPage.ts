import type {Language} from '@torit/domain';
import type {TFunction} from 'i18next';
import {setTimeout as waitForDuration} from 'node:timers/promises';
import type {Locator, Page} from 'playwright-core';
import {DOUBLE_TAP_TIMEOUT_MS} from '../../src/hooks/useDoubleTapGuard';
import {getTranslator} from '../../src/i18n';

type Name = string | RegExp;
type AriaRole = Parameters<Page['getByRole']>[0];

export interface Position {
  x: number;
  y: number;
}

/** Well above the app's own limit, because an element can move between measuring and pressing. */
const NEARBY_PRESS_DISTANCE = 100;

/** Waits until `locator` is in view and at rest, and returns its centre. */
export async function getCenterPosition(locator: Locator): Promise<Position> {
  await locator.hover();
  return locator.evaluate(element => {
    const {x, y, width, height} = element.getBoundingClientRect();
    return {x: x + width / 2, y: y + height / 2};
  });
}

/** Drives the app in a browser page by role and label. A string name must match exactly. */
export class AppPage {
  readonly page: Page;
  readonly language: Language;
  readonly t: TFunction;
  private readonly waitForSignInCode: (email: string) => Promise<string>;
  private lastPress = {x: 0, y: 0, timeMs: -Infinity};

  constructor(
    page: Page,
    language: Language,
    waitForSignInCode: (email: string) => Promise<string>,
  ) {
    this.page = page;
    this.language = language;
    this.t = getTranslator(language);
    this.waitForSignInCode = waitForSignInCode;
  }

  /** Returns the topmost sheet if one is open, and otherwise the whole page. */
  getTopLayer(): Locator {
    return this.page.locator('body, [aria-modal="true"]').last();
  }

  getElement(role: AriaRole, name: Name): Locator {
    return this.getTopLayer().getByRole(role, {name, exact: true}).first();
  }

  /** Waits until the app would not treat a press at `position` as part of a double tap. */
  private async waitForDoubleTapTimeout(position: Position): Promise<void> {
    const {x, y, timeMs} = this.lastPress;
    if (Math.hypot(position.x - x, position.y - y) < NEARBY_PRESS_DISTANCE) {
      await waitForDuration(Math.max(timeMs + DOUBLE_TAP_TIMEOUT_MS - performance.now(), 0));
    }
  }

  /** Use this instead of `locator.click()`, which the app can ignore as part of a double tap. */
  async pressLocator(locator: Locator): Promise<void> {
    const position = await getCenterPosition(locator);
    await this.waitForDoubleTapTimeout(position);
    await locator.click();
    this.lastPress = {...position, timeMs: performance.now()};
  }

  /**
   * Taps each of `positions`, `intervalMs` apart. The events carry their scheduled time, as a
   * phone's do, so the interval is exact on a busy machine too.
   */
  async tapPositions(positions: Position[], intervalMs: number): Promise<void> {
    const cdpSession = await this.page.context().newCDPSession(this.page);
    await this.waitForDoubleTapTimeout(positions[0]);
    const startTimeMs = Date.now();
    for (const [index, position] of positions.entries()) {
      const tapTimeMs = startTimeMs + index * intervalMs;
      await waitForDuration(Math.max(tapTimeMs - Date.now(), 0));
      for (const type of ['mousePressed', 'mouseReleased'] as const) {
        await cdpSession.send('Input.dispatchMouseEvent', {
          ...position,
          type,
          button: 'left',
          clickCount: 1,
          timestamp: tapTimeMs / 1_000,
        });
      }
      this.lastPress = {...position, timeMs: performance.now()};
    }
    await cdpSession.detach();
  }

  pressElement(role: AriaRole, name: Name): Promise<void> {
    return this.pressLocator(this.getElement(role, name));
  }

  pressButton(name: Name): Promise<void> {
    return this.pressElement('button', name);
  }

  selectOption(name: Name): Promise<void> {
    return this.pressElement('radio', name);
  }

  openTab(tabName: 'Home' | 'Sell' | 'Inventory' | 'Service'): Promise<void> {
    return this.pressElement('tab', this.t(`common.tabs.${tabName}`));
  }

  navigateBack(): Promise<void> {
    return this.pressButton(this.t('common.back'));
  }

  async fillField(label: Name, text: string): Promise<void> {
    await this.getTopLayer()
      .getByLabel(label, {exact: true})
      .filter({visible: true})
      .last()
      .fill(text);
  }

  waitForText(text: Name): Promise<void> {
    return this.page.getByText(text).filter({visible: true}).first().waitFor();
  }

  setConnected(isConnected: boolean): Promise<void> {
    return this.page.evaluate(value => window.previewControls.setConnected(value), isConnected);
  }

  /** Presents `code` to the scanner, once it is open. */
  async scanCode(code: string): Promise<void> {
    await this.page.getByRole('button', {name: this.t('common.camera.torchOn')}).waitFor();
    await this.page.evaluate(value => window.previewControls.camera.scanCode(value), code);
  }

  async requestSignInCode(email: string): Promise<string> {
    await this.fillField(this.t('auth.email'), email);
    await this.pressButton(this.t('auth.sendCode'));
    await this.waitForText(this.t('auth.verifyTitle'));
    return this.waitForSignInCode(email);
  }

  async signInWithEmail(email: string): Promise<void> {
    await this.fillField(this.t('auth.code'), await this.requestSignInCode(email));
    await this.pressButton(this.t('auth.signIn'));
  }
}
