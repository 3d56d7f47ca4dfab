import type {Language} from '@torit/domain';
import type {TFunction} from 'i18next';
import type {Locator, Page} from 'playwright-core';
import {getTranslator} from '../../src/i18n';

type Name = string | RegExp;
type AriaRole = Parameters<Page['getByRole']>[0];

/** Drives the app in a browser page by role and label. A string name must match exactly. */
export class AppPage {
  readonly page: Page;
  readonly language: Language;
  readonly t: TFunction;
  private readonly waitForSignInCode: (email: string) => Promise<string>;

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

  async pressElement(role: AriaRole, name: Name): Promise<void> {
    await this.getTopLayer().getByRole(role, {name, exact: true}).first().click();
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
