import {screen, waitFor} from '@testing-library/react-native';
import {pressButton, selectOption} from '../../../__tests__/support/appDriver';
import {openInventoryOffline} from '../../../__tests__/support/inventoryDriver';
import {setUpStockedShop} from '../../../__tests__/support/stockedShop';
import {stockBulkProduct} from '../../../dev/devices';
import {buildBulkProduct, buildServiceProduct} from '../../../dev/fixtures';
import {getStockTone} from '../../components';

test.each([
  [11, 'success'],
  [10, 'warning'],
  [0, 'error'],
])('the badge of %i pieces with a threshold of 10 has the tone %s', (stockCount, expectedTone) => {
  expect(getStockTone(buildBulkProduct({lowStockThreshold: 10}), stockCount)).toBe(expectedTone);
});

test('Low stock lists the goods at or below their own threshold', async () => {
  const {device} = await setUpStockedShop();
  await stockBulkProduct(device, 10, {nameEn: 'Item low', lowStockThreshold: 10});
  await stockBulkProduct(device, 0, {nameEn: 'Item missing'});
  await stockBulkProduct(device, 1, {nameEn: 'Item stocked', lowStockThreshold: 0});
  await device.commitOperation('product.create', buildServiceProduct({nameEn: 'Item service'}));
  await openInventoryOffline(device);

  await selectOption('Low stock');

  await waitFor(() =>
    expect(screen.getAllByText(/^Item /).map(element => element.props.children)).toEqual([
      'Item low',
      'Item missing',
    ]),
  );
});

test("archiving a category's last product resets the filter", async () => {
  const {device} = await setUpStockedShop();
  await openInventoryOffline(device);
  await selectOption('Accessories');
  await pressButton(/^Type-C cable/);
  await selectOption('Details');
  await pressButton('Archive product');
  await pressButton('Archive');
  await screen.findByText('Product saved');

  await pressButton('Back');

  expect(await screen.findByRole('radio', {name: 'All', checked: true})).toBeVisible();
});
