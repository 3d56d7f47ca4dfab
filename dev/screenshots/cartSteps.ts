import {TABLET_MIN_WIDTH} from '../../src/theme/metrics';
import type {AppPage} from '../browser/appPage';

/** Presses the first button whose name contains `text`. */
export function pressButtonContaining(app: AppPage, text: string): Promise<void> {
  return app.pressLocator(app.getTopLayer().getByRole('button', {name: text}).first());
}

/** Adds the demo shop's Galaxy A55 and three Type-C cables to the cart. */
export async function fillDemoCart(app: AppPage): Promise<void> {
  const {t} = app;
  const addLabel = t('sell.sheet.add', {total: ''});
  await app.openTab('Sell');
  await app.fillField(t('sell.searchPlaceholder'), 'a55');
  await app.pressButton(/A55, /);
  await app.pressElement('checkbox', /\d{15}/);
  await pressButtonContaining(app, addLabel);
  await app.fillField(t('sell.searchPlaceholder'), '3 type-c');
  await app.pressButton(/^(Type-C cable|টাইপ-সি ক্যাবল), /);
  await pressButtonContaining(app, addLabel);
}

/** Opens the cart of `fillDemoCart`. On a tablet, Sell already shows it. */
export async function openCart(app: AppPage, itemCount = 4): Promise<void> {
  if ((await app.page.evaluate(() => window.innerWidth)) < TABLET_MIN_WIDTH) {
    await pressButtonContaining(app, app.t('sell.itemCount', {count: itemCount}));
  }
}
