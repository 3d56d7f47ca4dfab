import {screen} from '@testing-library/react-native';
import {stockBulkProduct} from '../../dev/devices';
import {setUpShop} from '../support/fakeShop';
import {loadCartLines, openSell, pressTile} from '../support/sellDriver';

describe('Acceptance 3: Out-of-stock block', () => {
  test('asks for stock and leaves the cart empty', async () => {
    const {device} = await setUpShop();
    await stockBulkProduct(device, 0);
    await openSell(device);

    await pressTile('Type-C cable');

    expect(await screen.findByText('Receive stock first')).toBeVisible();
    expect(await loadCartLines(device)).toEqual([]);
  });
});
