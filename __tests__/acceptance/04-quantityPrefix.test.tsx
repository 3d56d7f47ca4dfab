import {screen} from '@testing-library/react-native';
import {stockBulkProduct} from '../../dev/devices';
import {pressButton} from '../support/appDriver';
import {setUpShop} from '../support/fakeShop';
import {openSell, pressTile, SEARCH_LABEL, typeSearch} from '../support/sellDriver';

describe('Acceptance 4: Quantity prefix', () => {
  beforeEach(async () => {
    const {device} = await setUpShop();
    await stockBulkProduct(device, 10, {priceMinor: 50_00});
    await openSell(device);
    await typeSearch('3 cable');
    await pressTile('Type-C cable');
  });

  test('opens the sheet with quantity 3 and a button reading 150.00', async () => {
    expect(await screen.findByLabelText('Quantity')).toHaveDisplayValue('3');
    expect(screen.getByRole('button', {name: 'Add · ৳150.00'})).toBeEnabled();
  });

  test('stays on search after Add, with Undo visible', async () => {
    await pressButton('Add · ৳150.00');

    expect(screen.queryByLabelText('Quantity')).toBeNull();
    expect(screen.getByLabelText(SEARCH_LABEL)).toBeVisible();
    expect(screen.getByRole('button', {name: 'Undo'})).toBeVisible();
  });
});
