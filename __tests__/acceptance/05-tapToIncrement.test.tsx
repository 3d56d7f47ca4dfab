import {stockBulkProduct, type SignedInDevice} from '../../dev/devices';
import {fillField, pressButton} from '../support/appDriver';
import {setUpShop} from '../support/fakeShop';
import {loadCartLines, openSell, pressTile} from '../support/sellDriver';

describe('Acceptance 5: Tap-to-increment', () => {
  let device: SignedInDevice;

  beforeEach(async () => {
    ({device} = await setUpShop());
    await stockBulkProduct(device, 10);
    await openSell(device);
    await pressTile('Type-C cable');
    await pressButton('Increase Quantity');
    await pressButton('Add · ৳100.00');
  });

  test('increases a line of 2 cables to 3 on a tap', async () => {
    await pressTile('Type-C cable');

    expect(await loadCartLines(device)).toMatchObject([{qty: 3}]);
  });

  test('sets the line to 7 after a long-press', async () => {
    await pressTile('Type-C cable');

    await pressTile('Type-C cable', 'longPress');
    await fillField('Quantity', '7');
    await pressButton('Update · ৳350.00');

    expect(await loadCartLines(device)).toMatchObject([{qty: 7}]);
  });
});
