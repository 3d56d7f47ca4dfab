import {screen, waitFor} from '@testing-library/react-native';
import {renderApp, runInApp} from '../../../__tests__/support/appDriver';
import {buildCart} from '../../../__tests__/support/carts';
import {openCheckout} from '../../../__tests__/support/checkoutDriver';
import {getUnit, setUpStockedShop} from '../../../__tests__/support/stockedShop';
import {addDevice, sellUnit} from '../../../dev/devices';
import {buildSerializedLine} from '../../../dev/fixtures';
import {saveActiveCart} from '../../services/cart.service';

test('opening Checkout pulls the sale of its unit by another phone', async () => {
  const {device, phone} = await setUpStockedShop();
  const otherDevice = await addDevice(device);
  const line = buildSerializedLine(phone, device.session.businessId, 'A1');
  await saveActiveCart(device.session, buildCart([line]));
  await renderApp(device);
  await screen.findByRole('button', {name: 'Sync status: Synced'});
  await runInApp(async () => {
    await sellUnit(otherDevice, phone, 'A1');
    await otherDevice.syncNow();
  });

  await openCheckout();

  await waitFor(async () => expect(await getUnit(device, 'A1')).toMatchObject({status: 'sold'}));
});
