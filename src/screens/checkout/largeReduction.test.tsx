import {screen} from '@testing-library/react-native';
import {openTab, pressButton} from '../../../__tests__/support/appDriver';
import {buildCart} from '../../../__tests__/support/carts';
import {renderCheckout, setUpShopWithCart} from '../../../__tests__/support/checkoutDriver';
import {findPreviewText} from '../../../__tests__/support/receiptDriver';
import {buildBulkLine} from '../../../dev/fixtures';
import {saveActiveCart} from '../../services/cart.service';

async function confirmMistypedPrice(reductionLimitPct = 10) {
  const {device, product} = await setUpShopWithCart({priceMinor: 1_12_000_00});
  await device.commitOperation('business.update', {changes: {reductionLimitPct}});
  await saveActiveCart(
    device.session,
    buildCart([buildBulkLine(product, {unitPriceMinor: 11_200_00})]),
  );
  await renderCheckout(device);
  await pressButton('Confirm sale');
  return device;
}

test('Confirm states the difference before it saves anything', async () => {
  const device = await confirmMistypedPrice();

  expect(screen.getByText('৳1,00,800 below the list price')).toBeOnTheScreen();
  expect(await device.listRows('sales')).toEqual([]);
});

test('Check the prices opens the cart', async () => {
  await confirmMistypedPrice();

  await pressButton('Check the prices');

  expect(screen.getByRole('heading', {name: 'Cart'})).toBeVisible();
});

test('the accepted sale shows its list price in its detail', async () => {
  await confirmMistypedPrice();

  await pressButton('Sell for ৳11,200');
  await pressButton('New sale');
  await openTab('Home');
  await pressButton(/^History/);
  await pressButton(/BR1-/);

  expect(await screen.findByText('List price ৳1,12,000.00')).toBeOnTheScreen();
});

test("a sale within the shop's own limit is saved at once", async () => {
  const device = await confirmMistypedPrice(90);

  await findPreviewText();

  expect(await device.listRows('sales')).toMatchObject([{totalMinor: 11_200_00}]);
});
