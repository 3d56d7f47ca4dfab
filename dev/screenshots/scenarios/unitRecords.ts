import type {UnitEventType} from '@torit/domain';
import {createFakeDevice, signInDevice} from '../../devices';
import type {ScenarioContext} from '../scenario';

export async function runScenario(context: ScenarioContext): Promise<void> {
  const {app, t, backend, signIn, captureScreen} = context;
  const device = await signInDevice(createFakeDevice(backend));
  const events = await device.listRows('unitEvents');
  const units = await device.listRows('stockUnits');

  async function captureUnit(eventType: UnitEventType, cardTitle: string): Promise<void> {
    const stockUnitId = events.find(event => event.eventType === eventType)?.stockUnitId;
    const unit = units.find(({id}) => id === stockUnitId);
    if (!unit) {
      throw new Error(`the demo shop has no unit with eventType ${eventType}`);
    }
    await app.fillField(t('inventory.searchPlaceholder'), unit.serial);
    await app.pressButton(new RegExp(unit.serial));
    await app.page
      .getByRole('heading', {name: cardTitle, exact: true})
      .evaluate(heading => heading.scrollIntoView({block: 'center'}));
    await captureScreen(eventType);
    await app.navigateBack();
  }

  await signIn();
  await app.openTab('Inventory');
  await captureUnit('claim_closed', t('inventory.unit.claim'));
  await captureUnit('returned', t('inventory.unit.return'));
  await captureUnit('traded_in', t('inventory.unit.tradeIn'));
  await captureScreen('serial-search');
}
