import {screen} from '@testing-library/react-native';
import {fillField, pressButton, selectOption} from '../../__tests__/support/appDriver';
import {renderCheckout, setUpShopWithCart} from '../../__tests__/support/checkoutDriver';
import {setUpShop} from '../../__tests__/support/fakeShop';
import {openInventoryOffline, openReceiveStock} from '../../__tests__/support/inventoryDriver';
import {sendKeys} from '../../__tests__/support/keyboardScanner';
import {stockBulkProduct} from '../../dev/devices';

const BARCODE = '8806095467306';

test('a scan leaves the cash of a part payment unchanged', async () => {
  const {device} = await setUpShopWithCart();
  await renderCheckout(device);
  await selectOption('Due');
  await pressButton('Take some now');
  await fillField('Cash received', '500');

  await sendKeys('Cash received', BARCODE, 20);

  expect(screen.getByLabelText('Cash received')).toHaveDisplayValue('500');
});

test('a scan leaves the quantity of a delivery unchanged', async () => {
  const {device} = await setUpShop();
  await stockBulkProduct(device, 0);
  await openInventoryOffline(device);
  await openReceiveStock('Type-C cable');
  await fillField('Quantity', '12');

  await sendKeys('Quantity', BARCODE, 20);

  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('12');
});
