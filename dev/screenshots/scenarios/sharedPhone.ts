import {typeCash} from '../../browser/counterSteps';
import {confirmSale, openCheckout} from '../../browser/shopSteps';
import {DEMO_LOGINS} from '../../demoShop';
import {ADDED_STAFF_PIN, FIRST_STAFF_PIN} from '../../devices';
import {fillDemoCart, pressButtonContaining} from '../cartSteps';
import type {ScenarioContext} from '../scenario';

const WRONG_PIN = '1111';

export async function runScenario({app, t, signIn, captureScreen}: ScenarioContext): Promise<void> {
  const {owner, cashier} = DEMO_LOGINS;
  const enterPin = (pin: string): Promise<void> => typeCash(app, pin);
  const openStaffList = (name: string): Promise<void> =>
    app.pressButton(t('pin.switchButton', {name}));

  await signIn();
  await fillDemoCart(app);
  await app.fillField(t('sell.searchPlaceholder'), '');
  await captureScreen('owner-sell');
  await openStaffList(owner.name);
  await captureScreen('one-person');

  await pressButtonContaining(app, t('pin.addPerson'));
  await enterPin(FIRST_STAFF_PIN.slice(0, 2));
  await captureScreen('new-pin');
  await enterPin(FIRST_STAFF_PIN.slice(2));
  await enterPin(FIRST_STAFF_PIN);
  await captureScreen('email');
  await app.fillField(t('auth.code'), await app.requestSignInCode(cashier.email));
  await captureScreen('code');
  await app.pressButton(t('auth.signIn'));
  await enterPin(ADDED_STAFF_PIN);
  await enterPin(ADDED_STAFF_PIN);

  await openStaffList(cashier.name);
  await app.setConnected(false);
  await captureScreen('switch');
  await app.pressButton(t('common.close'));
  await openCheckout(app);
  await confirmSale(app);
  await app.pressButton(t('receipt.newSale'));
  await app.openTab('Home');
  await app.pressButton(t('history.title'));
  await app.pressButton(/-P\d+-1/);
  await app.pressButton(t('history.void.open'));
  await app.fillField(t('history.reason'), 'Wrong phone');
  await app.pressButton(t('history.void.confirm'));
  await captureScreen('approval');
  await enterPin(ADDED_STAFF_PIN);
  await captureScreen('approval-wrong-pin');
  await enterPin(FIRST_STAFF_PIN);
  await app.page
    .getByText(t('pin.approval.record', {staffName: cashier.name, approverName: owner.name}))
    .scrollIntoViewIfNeeded();
  await captureScreen('approved');

  await app.navigateBack();
  await app.navigateBack();
  await openStaffList(cashier.name);
  await app.pressButton(t('pin.lock'));
  await captureScreen('locked');
  await pressButtonContaining(app, owner.name);
  for (let attemptIndex = 0; attemptIndex < 5; attemptIndex += 1) {
    await enterPin(WRONG_PIN);
  }
  await captureScreen('delay');
}
