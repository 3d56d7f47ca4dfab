import {screen} from '@testing-library/react-native';
import {pressButton, renderApp} from '../../../__tests__/support/appDriver';
import {setUpShop} from '../../../__tests__/support/fakeShop';
import {sellLines, stockBulkProduct} from '../../../dev/devices';
import {buildBulkLine} from '../../../dev/fixtures';

beforeEach(async () => {
  const {device} = await setUpShop();
  const cable = await stockBulkProduct(device, 10, {priceMinor: 115_00, costMinor: 30_00});
  const sticker = await stockBulkProduct(device, 1, {priceMinor: 23_00, costMinor: 0});
  await sellLines(device, [buildBulkLine(cable), buildBulkLine(sticker)]);
  await renderApp(device);
  await pressButton('Reports');
});

test.each(['Gross profit: ৳90.00', 'Stock value today, at cost: ৳270.00'])(
  'shows %s',
  async label => {
    expect(await screen.findByLabelText(label)).toBeVisible();
  },
);

test('says how many lines had no cost', async () => {
  expect(await screen.findByText(/^1 line had no cost/)).toBeVisible();
});
