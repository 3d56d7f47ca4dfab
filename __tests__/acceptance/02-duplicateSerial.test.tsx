import {screen} from '@testing-library/react-native';
import {stockSerializedProduct} from '../../dev/devices';
import {setUpShop} from '../support/fakeShop';
import {
  enterSerial,
  openInventoryTab,
  openReceiveStock,
  saveDelivery,
} from '../support/inventoryDriver';

describe('Acceptance 2: Duplicate serial', () => {
  test('rejects the second A1 and shows a stock of 1', async () => {
    const {device} = await setUpShop();
    await stockSerializedProduct(device, []);
    await openInventoryTab(device);
    await openReceiveStock('Galaxy A55');

    await enterSerial('A1');
    await enterSerial('A1');
    expect(await screen.findByRole('alert')).toHaveTextContent('Serial already exists A1');
    await saveDelivery();

    expect(await screen.findByText('1 in stock')).toBeVisible();
  });
});
