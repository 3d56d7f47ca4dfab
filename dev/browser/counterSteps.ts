import {localizeDigits} from '@torit/domain';
import type {Locator} from 'playwright-core';
import {pressButtonContaining} from '../screenshots/cartSteps';
import type {AppPage} from './appPage';

export function getProductTile(app: AppPage, productName: string): Locator {
  return app.getElement('button', new RegExp(`^${productName}, `));
}

/** Returns the Add button of the open quantity sheet. */
export function getAddLineButton(app: AppPage): Locator {
  return app.getTopLayer().getByRole('button', {name: app.t('sell.sheet.add', {total: ''})});
}

/** Adds one piece of a bulk product that is not in the cart, from the Sell tab. */
export async function addBulkProduct(app: AppPage, productName: string): Promise<void> {
  await app.pressLocator(getProductTile(app, productName));
  await app.pressLocator(getAddLineButton(app));
}

export function openCartFromBar(app: AppPage, itemCount: number): Promise<void> {
  return pressButtonContaining(app, app.t('sell.itemCount', {count: itemCount}));
}

/** Returns the bin of each line of the open cart whose quantity is 1. */
export function getRemoveLineButtons(app: AppPage): Locator {
  return app.page.getByRole('button', {name: app.t('cart.line.remove', {name: ''})});
}

/** Types a part payment by card at Checkout, and returns the button that adds it. */
export async function enterPartialPayment(app: AppPage, amount: string): Promise<Locator> {
  await app.selectOption(app.t('labels.paymentMethod.card'));
  await app.pressButton(app.t('checkout.split.action'));
  await app.fillField(app.t('checkout.split.amount'), amount);
  return app.getElement('button', app.t('checkout.split.add'));
}

export async function typeCash(app: AppPage, digitString: string): Promise<void> {
  for (const digit of localizeDigits(digitString, app.language)) {
    await app.pressButton(digit);
  }
}

/** Selects EMI at Checkout, types a new customer, and returns the button that saves it. */
export async function enterEmiCustomer(app: AppPage, name: string): Promise<Locator> {
  const {t} = app;
  await app.selectOption(t('labels.paymentMethod.emi'));
  await app.pressButton(t('common.add'));
  await app.pressButton(t('customers.new'));
  await app.fillField(t('customers.name'), name);
  await app.fillField(t('customers.phone'), '01712345678');
  return app.getElement('button', t('common.save'));
}
