import {screen} from '@testing-library/react-native';
import {fillField} from '../../../__tests__/support/appDriver';
import {setUpShop} from '../../../__tests__/support/fakeShop';
import {
  INVENTORY_SEARCH_LABEL,
  openInventoryOffline,
} from '../../../__tests__/support/inventoryDriver';
import {stockBulkProduct} from '../../../dev/devices';

test('Inventory says how it read a misspelled search', async () => {
  const {device} = await setUpShop();
  await stockBulkProduct(device, 1, {nameEn: 'Logitech Mouse'});
  await openInventoryOffline(device);

  await fillField(INVENTORY_SEARCH_LABEL, 'logitehc');

  expect(await screen.findByText('Showing results for logitech')).toBeVisible();
});
