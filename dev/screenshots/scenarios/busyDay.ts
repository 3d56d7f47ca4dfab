// A busy day on a shared counter phone and the owner's own, with mistakes and double taps. It fails
// unless Home, Reports and Close day show the totals of what was done.
import {localizeDigits} from '@torit/domain';
import type {Locator} from 'playwright-core';
import {getCenterPosition, type AppPage} from '../../browser/appPage';
import {addBulkProduct, typeCash} from '../../browser/counterSteps';
import {
  checkOutUnit,
  confirmSale,
  NEW_OWNER_EMAIL,
  openCheckout,
  returnToHome,
} from '../../browser/shopSteps';
import {
  ADDED_STAFF_PIN,
  createFakeDevice,
  createShopOnDevice,
  createStaffMember,
  FIRST_STAFF_PIN,
  stockBulkProduct,
  stockSerializedProduct,
} from '../../devices';
import {generateImei} from '../../fixtures';
import {openCart, pressButtonContaining} from '../cartSteps';
import type {ScenarioContext} from '../scenario';

const OWNER_NAME = 'আব্দুর রহিম';
const CUSTOMER_NAME = 'মোহন দাস';
const DOUBLE_TAP_INTERVAL_MS = 150;
const PRICES_MINOR = {Cover: 250_00, Charger: 1_150_00, Earbuds: 2_300_00};
/** Phones at 43,500 each. */
const IMEIS = {
  bargained: generateImei(1),
  refundedTwice: generateImei(2),
  soldTwice: generateImei(3),
  handedOver: generateImei(4),
};

async function doubleTapButton(app: AppPage, name: string | RegExp): Promise<void> {
  const position = await getCenterPosition(app.getElement('button', name));
  await app.tapPositions([position, position], DOUBLE_TAP_INTERVAL_MS);
}

function openStaffList(app: AppPage): Promise<void> {
  return app.pressButton(new RegExp(app.t('pin.switchButton', {name: '.+'})));
}

async function sellUnitForCash(app: AppPage, serial: string): Promise<void> {
  await checkOutUnit(app, serial);
  await confirmSale(app);
  await app.pressButton(app.t('receipt.newSale'));
}

/** Opens the newest sale of `productName` from History. */
async function openSale(app: AppPage, productName: string): Promise<void> {
  await returnToHome(app);
  await app.pressButton(app.t('history.title'));
  await app.getElement('button', app.t('history.chooseDate')).waitFor();
  await pressButtonContaining(app, productName);
}

async function startReturn(app: AppPage, productName: string): Promise<void> {
  await openSale(app, productName);
  await app.pressButton(app.t('history.return.title'));
  await app.fillField(app.t('history.reason'), 'পছন্দ হয়নি');
}

/** Waits until `label` is shown with `takaText`, a whole amount such as `1,150`. */
function waitForAmount(app: AppPage, label: string, takaText: string): Promise<void> {
  const getAmount = (text: string): Locator =>
    app.page.getByLabel(`${label}: ${localizeDigits(`৳${text}`, app.language)}`, {exact: true});
  return getAmount(takaText)
    .or(getAmount(`${takaText}.00`))
    .filter({visible: true})
    .first()
    .waitFor();
}

async function openShopAsCashier({app, t, backend}: ScenarioContext): Promise<void> {
  const device = await createShopOnDevice(createFakeDevice(backend), {
    email: NEW_OWNER_EMAIL,
    ownerName: OWNER_NAME,
    slug: 'rahim-telecom',
  });
  await stockSerializedProduct(device, Object.values(IMEIS));
  for (const [nameEn, priceMinor] of Object.entries(PRICES_MINOR)) {
    await stockBulkProduct(device, 10, {nameBn: '', nameEn, priceMinor});
  }
  const cashierEmail = await createStaffMember(device, ['cashier']);
  await device.syncNow();

  await app.signInWithEmail(NEW_OWNER_EMAIL);
  await openStaffList(app);
  await pressButtonContaining(app, t('pin.addPerson'));
  await typeCash(app, FIRST_STAFF_PIN.repeat(2));
  await app.signInWithEmail(cashierEmail);
  await typeCash(app, ADDED_STAFF_PIN.repeat(2));
}

/** A sale of 43,000: 20,000 in cash and 23,000 due. */
async function sellAtAgreedTotal({app, t, captureScreen}: ScenarioContext): Promise<void> {
  await app.openTab('Sell');
  await addBulkProduct(app, 'Cover');
  await app.fillField(t('sell.searchPlaceholder'), IMEIS.bargained);
  await app.page.keyboard.press('Enter');
  await openCart(app, 2);
  await app.pressButton(/^Cover /);
  await app.pressElement('checkbox', t('sell.sheet.free'));
  await pressButtonContaining(app, t('sell.sheet.update', {total: ''}));
  await pressButtonContaining(app, `${t('cart.total')}: `);
  await app.fillField(t('cart.discount.fields.total'), '৪৩০০০');
  await doubleTapButton(app, t('cart.discount.applyTotal'));
  await captureScreen('cart');

  await doubleTapButton(app, t('cart.checkout'));
  await typeCash(app, '20000');
  await app.pressButton(t('checkout.due.action'));
  await app.pressButton(t('customers.new'));
  await app.fillField(t('customers.name'), CUSTOMER_NAME);
  await app.fillField(t('customers.phone'), '০১৭১২৩৪৫৬৭৮');
  await doubleTapButton(app, t('common.save'));
  await captureScreen('due');
  await confirmSale(app);
  await captureScreen('due-receipt');
  await app.pressButton(t('receipt.newSale'));
}

/** A sale of 1,150, saved as cash and corrected to bKash. */
async function sellWithWrongMethod({app, t, captureScreen}: ScenarioContext): Promise<void> {
  await addBulkProduct(app, 'Charger');
  await openCheckout(app);
  await doubleTapButton(app, t('checkout.confirm'));
  await app.pressButton(t('receipt.newSale'));
  await openSale(app, 'Charger');
  await pressButtonContaining(app, t('history.correct.payment'));
  await app.selectOption(t('labels.paymentMethod.walletA'));
  await app.fillField(t('checkout.trxId'), 'BK7A2C9D1E');
  await doubleTapButton(app, t('common.save'));
  await app.waitForText(t('history.correct.listTitle'));
  await captureScreen('corrected-payment');
}

/** 5,000 in cash. */
async function collectDue({app, t, captureScreen}: ScenarioContext): Promise<void> {
  await returnToHome(app);
  await app.pressButton(t('home.shortcuts.EmiPlans'));
  await waitForAmount(app, t('emi.totalOwed'), '23,000');
  await pressButtonContaining(app, CUSTOMER_NAME);
  await app.pressButton(t('emi.recordPayment'));
  await app.fillField(t('emi.amount'), '৫০০০');
  await doubleTapButton(app, new RegExp(t('emi.confirmPayment', {amount: '.+'})));
  await waitForAmount(app, t('emi.remaining'), '18,000');
  await captureScreen('collection');
}

/** The charger comes back towards a sale of 2,300, which takes 1,150 in cash. */
async function exchangeCharger({app, t, captureScreen}: ScenarioContext): Promise<void> {
  await startReturn(app, 'Charger');
  await app.pressElement('switch', new RegExp(t('history.exchange.switch')));
  await doubleTapButton(app, t('history.return.confirm'));
  await captureScreen('approval');
  await typeCash(app, FIRST_STAFF_PIN);
  await app.pressButton(t('history.exchange.chooseGoods'));
  await addBulkProduct(app, 'Earbuds');
  await captureScreen('exchange-sell');
  await openCheckout(app);
  await captureScreen('exchange-checkout');
  await confirmSale(app);
  await app.pressButton(t('receipt.newSale'));
}

/** Three cash sales of 43,500, of which two name one unit, and two refunds of the first. */
async function duplicateWorkOffline(
  {app, t, captureScreen}: ScenarioContext,
  ownerApp: AppPage,
): Promise<void> {
  await sellUnitForCash(app, IMEIS.refundedTwice);
  await app.openTab('Home');
  await app.waitForText(t('sync.phase.synced'));
  await app.setConnected(false);
  await ownerApp.signInWithEmail(NEW_OWNER_EMAIL);
  await ownerApp.waitForText(t('home.todaysSales'));
  for (const deviceApp of [ownerApp, app]) {
    await startReturn(deviceApp, 'A55');
    await deviceApp.pressButton(t('history.return.confirm'));
    if (deviceApp === app) {
      await typeCash(app, FIRST_STAFF_PIN);
    }
    await deviceApp.getElement('button', t('printer.settings')).waitFor();
    await returnToHome(deviceApp);
    await sellUnitForCash(deviceApp, IMEIS.soldTwice);
    await deviceApp.openTab('Home');
  }
  await captureScreen('offline-home');
}

/** 120 out of the drawer. */
async function payForTea({app, t, captureScreen}: ScenarioContext): Promise<void> {
  await pressButtonContaining(app, t('drawer.title'));
  await app.pressButton(t('ledger.row.cash_out'));
  await app.fillField(t('drawer.amount'), '১২০');
  await app.fillField(t('drawer.note'), 'চা-নাস্তা');
  await doubleTapButton(app, t('common.save'));
  await captureScreen('drawer');
  await returnToHome(app);
}

async function resolveConflictAsOwner({app, t, captureScreen}: ScenarioContext): Promise<void> {
  await app.setConnected(true);
  await openStaffList(app);
  await pressButtonContaining(app, OWNER_NAME);
  await typeCash(app, FIRST_STAFF_PIN);
  await pressButtonContaining(app, t('sync.title'));
  await pressButtonContaining(app, t('sync.issues'));
  await captureScreen('issues');
  await waitForAmount(app, t('sync.flag.amount.overpaid'), '43,500');
  await app.pressButton(t('sync.conflict.chooseUnit'));
  await app.selectOption(new RegExp(IMEIS.handedOver));
  await app.pressButton(t('common.save'));
  await app.waitForText(t('history.reprint'));
  await returnToHome(app);
}

async function checkHome(app: AppPage): Promise<void> {
  const {t} = app;
  await waitForAmount(app, t('home.todaysSales'), '1,76,950');
  await waitForAmount(app, t('labels.paymentMethod.cash'), '1,51,650');
  await waitForAmount(app, t('labels.paymentMethod.walletA'), '1,150');
  await waitForAmount(app, t('labels.paymentMethod.credit'), '1,150');
  await waitForAmount(app, t('labels.paymentMethod.due'), '23,000');
  await waitForAmount(app, t('ledger.net.cash'), '69,530');
  await waitForAmount(app, t('ledger.net.walletA'), '1,150');
}

async function checkReports({app, t, captureScreen}: ScenarioContext): Promise<void> {
  await app.pressButton(t('home.shortcuts.Reports'));
  await captureScreen('reports');
  await waitForAmount(app, t('reports.gross'), '1,76,950');
  await waitForAmount(app, t('reports.refunds'), '87,000');
  await waitForAmount(app, t('reports.returned'), '44,650');
  await waitForAmount(app, t('reports.netSales'), '1,32,300');
  await waitForAmount(app, t('home.netCash'), '69,530');
  await returnToHome(app);
}

async function closeDay({app, t, captureScreen}: ScenarioContext): Promise<void> {
  await pressButtonContaining(app, t('drawer.title'));
  await app.pressButton(t('drawer.closeDay'));
  await app.fillField(t('drawer.opening'), '৫০০০');
  await captureScreen('close-day');
  await waitForAmount(app, t('drawer.expected'), '74,530');
  await app.fillField(t('drawer.counted'), '৭৪৫০০');
  await app.fillField(t('drawer.retained'), '৪৫০০');
  await doubleTapButton(app, t('drawer.confirmClose'));
  await app.getElement('button', t('printer.settings')).waitFor();
  await captureScreen('close-slip');
  await app.page.mouse.move(180, 400);
  await app.page.mouse.wheel(0, 2_000);
  await captureScreen('close-slip-end');
}

export async function runScenario(context: ScenarioContext): Promise<void> {
  const {app, t, captureScreen} = context;
  await openShopAsCashier(context);
  await sellAtAgreedTotal(context);
  await sellWithWrongMethod(context);
  await collectDue(context);
  await exchangeCharger(context);
  const ownerApp = await context.openOtherDevice();
  await duplicateWorkOffline(context, ownerApp);
  await ownerApp.setConnected(false);
  await payForTea(context);
  await resolveConflictAsOwner(context);
  await ownerApp.setConnected(true);

  await app.page.getByText(t('home.todaysSales')).scrollIntoViewIfNeeded();
  await captureScreen('home');
  await app.page.getByText(t('ledger.net.walletA')).scrollIntoViewIfNeeded();
  await captureScreen('money-in-and-out');
  await checkHome(app);
  await checkHome(ownerApp);
  await checkReports(context);
  await closeDay(context);
}
