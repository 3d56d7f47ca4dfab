import type {AppPage} from './appPage';
import {pressButtonContaining} from '../screenshots/cartSteps';

export const NEW_OWNER_EMAIL = 'rahim@example.com';

export async function fillShopForm(app: AppPage): Promise<void> {
  const {t} = app;
  await app.signInWithEmail(NEW_OWNER_EMAIL);
  await app.fillField(t('auth.businessName'), 'রহিম টেলিকম');
  await app.fillField(t('auth.slug'), 'rahim-telecom');
  await app.fillField(t('auth.ownerName'), 'আব্দুর রহিম');
  await app.fillField(t('auth.bin'), '০০০১২৩৪৫৬-০১০১');
  await app.fillField(t('auth.tin'), '123456789012');
  await app.fillField(t('auth.branchName'), 'মিরপুর');
  await app.fillField(t('auth.branchAddress'), 'মিরপুর ১০, ঢাকা');
}

export async function createShop(app: AppPage): Promise<void> {
  await fillShopForm(app);
  await app.pressButton(app.t('auth.createShop'));
  await app.waitForText(app.t('home.noSales'));
}

/** Adopts the Galaxy A55 from the catalog at 43,500.00 and receives `serials` by camera. */
export async function stockPhones(app: AppPage, serials: string[]): Promise<void> {
  const {t} = app;
  await app.openTab('Inventory');
  await app.pressButton(t('inventory.fromCatalog'));
  await app.fillField(t('catalog.searchPlaceholder'), 'a55');
  await app.pressButton('8/256 GB');
  await app.fillField(t('inventory.product.price'), '৪৩৫০০');
  await app.pressButton(t('inventory.form.saveAndReceive'));
  await app.pressButton(t('common.camera.scan'));
  for (const serial of serials) {
    await app.scanCode(serial);
    await app.waitForText(t('inventory.receive.added', {serial}));
  }
  await app.pressButton(t('common.close'));
  await pressButtonContaining(app, t('common.save'));
  await app.waitForText(t('catalog.adopted'));
  await app.navigateBack();
}

/** A phone has Pay on the cart bar, and a tablet has Checkout in the cart panel. */
export function openCheckout(app: AppPage): Promise<void> {
  return app.pressButton(new RegExp(`^(${app.t('sell.pay')}|${app.t('cart.checkout')})$`));
}

/** Scans `serial` into the cart and opens Checkout. */
export async function checkOutUnit(app: AppPage, serial: string): Promise<void> {
  await app.openTab('Sell');
  await app.pressButton(app.t('common.camera.scan'));
  await app.scanCode(serial);
  await openCheckout(app);
}

export async function confirmSale(app: AppPage): Promise<void> {
  await app.pressButton(app.t('checkout.confirm'));
  await app.waitForText(app.t('receipt.newSale'));
}

export async function returnToHome(app: AppPage): Promise<void> {
  while (!(await app.page.getByRole('tablist').isVisible())) {
    await app.navigateBack();
  }
  await app.openTab('Home');
}

/** Waits for a visible text that matches `pattern` and returns it. */
export function readText(app: AppPage, pattern: RegExp): Promise<string> {
  return app.page.getByText(pattern).filter({visible: true}).first().innerText();
}
