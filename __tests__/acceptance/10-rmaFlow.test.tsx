import {screen} from '@testing-library/react-native';
import {pressButton} from '../support/appDriver';
import {
  confirmTransition,
  fillClaimForm,
  openServiceTab,
  setUpShopWithSoldUnit,
  SOLD_IMEI,
} from '../support/serviceDriver';

describe('Acceptance 10: RMA flow', () => {
  test('shows the four statuses with their timestamps on the unit detail', async () => {
    const {device, setTime} = await setUpShopWithSoldUnit();
    await openServiceTab(device);

    setTime('2027-02-01T04:00:00.000Z');
    await fillClaimForm();
    await pressButton('Save claim');
    await screen.findByLabelText(/^Received: /);
    setTime('2027-02-02T05:15:00.000Z');
    await pressButton('Start diagnosis');
    await screen.findByLabelText(/^Diagnosing: /);
    setTime('2027-02-03T09:30:00.000Z');
    await confirmTransition('Mark repaired');
    setTime('2027-02-04T12:45:00.000Z');
    await confirmTransition('Return to customer');
    await pressButton(SOLD_IMEI);
    await screen.findByRole('heading', {name: 'Unit'});

    for (const label of [
      'Received: 1 Feb 2027, 10:00 AM · Nadia Rahman',
      'Diagnosing: 2 Feb 2027, 11:15 AM · Nadia Rahman',
      'Repaired: 3 Feb 2027, 3:30 PM · Nadia Rahman',
      'Returned to customer: 4 Feb 2027, 6:45 PM · Nadia Rahman',
    ]) {
      expect(await screen.findByLabelText(label)).toBeVisible();
    }
  });
});
