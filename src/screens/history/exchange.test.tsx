import {screen, waitFor} from '@testing-library/react-native';
import {deriveSaleLineId} from '@torit/domain';
import {
  fillField,
  openTab,
  pressButton,
  pressElement,
  renderApp,
  runInApp,
  selectOption,
} from '../../../__tests__/support/appDriver';
import {buildCart} from '../../../__tests__/support/carts';
import {
  completeSale,
  renderCart,
  renderCheckout,
  setUpShopWithCart,
} from '../../../__tests__/support/checkoutDriver';
import {getMoneyFlow} from '../../../__tests__/support/ledger';
import {findPreviewText} from '../../../__tests__/support/receiptDriver';
import {openSaleOffline} from '../../../__tests__/support/syncScreens';
import {
  confirmPhoneManually,
  fillSellerStep,
  submitConditionStep,
  submitDeviceStep,
} from '../../../__tests__/support/tradeInDriver';
import {
  addDevice,
  returnLines,
  sellLines,
  sellWithDue,
  stockSerializedProduct,
} from '../../../dev/devices';
import {buildBulkLine, buildCustomer} from '../../../dev/fixtures';
import {loadActiveCart, saveActiveCart} from '../../services/cart.service';
import {payOutCredits} from '../../services/credit.service';

/** Returns a shop whose cart holds a cable for 850.00, and the credit of a return of 1,000.00. */
async function setUpCredit({isInCart = true} = {}) {
  const {device, product} = await setUpShopWithCart();
  const saleId = await sellLines(device, [buildBulkLine(product, {unitPriceMinor: 1_000_00})]);
  const lines = [{saleLineId: deriveSaleLineId(saleId, 0), qty: 1, isFaulty: false}];
  const creditId = await returnLines(device, saleId, lines, {
    refunds: [{method: 'credit', amountMinor: 1_000_00}],
  });
  const credits = [{creditId, amountMinor: 1_000_00}];
  if (isInCart) {
    await saveActiveCart(device.session, buildCart([buildBulkLine(product)], {credits}));
  }
  await device.syncNow();
  return {device, product, credits};
}

test('a trade-in of 9,000 against a sale of 24,500 takes 15,500 in cash from its seller', async () => {
  const {device} = await setUpShopWithCart({priceMinor: 24_500_00});
  await stockSerializedProduct(device, ['A1']);
  device.setConnected(false);
  await renderApp(device);
  await openTab('Service');
  await selectOption('Trade-in');
  await pressButton('New trade-in');
  await submitDeviceStep();
  await submitConditionStep();
  await fillSellerStep();
  await confirmPhoneManually();
  await pressButton('Next');
  await fillField('Price paid', '9000');
  await fillField('Resale price', '11000');

  await pressElement('switch', /Use towards a new sale/);
  await pressButton('Save trade-in');
  await pressButton('Pay');
  await completeSale();

  await findPreviewText(/Old device: Galaxy A55.*352099001761481/);
  expect(await getMoneyFlow(device)).toMatchObject({inMinor: 15_500_00, outMinor: 0});
  expect(await device.listRows('sales')).toMatchObject([
    {totalMinor: 24_500_00, customerName: 'Karim Uddin'},
  ]);
});

test('a return clears its due and puts the rest into the cart, with the customer', async () => {
  const {device} = await setUpShopWithCart();
  const customer = buildCustomer();
  await device.commitOperation('customer.create', customer);
  await sellWithDue(device, customer, 300_00, {totalMinor: 1_000_00});
  await openSaleOffline(device);
  await pressButton('Return');
  await fillField('Reason', 'Wrong size');

  await pressElement('switch', /Use towards a new sale/);
  await pressButton('Confirm return');
  await pressButton('Choose the new goods');

  expect(await loadActiveCart(device.session)).toMatchObject({
    customer: {name: 'Rafi Traders'},
    credits: [{amountMinor: 700_00}],
  });
});

test('a cart that costs less pays out the rest, and its receipt names the credit note', async () => {
  const {device} = await setUpCredit();
  await renderCheckout(device);
  await screen.findByLabelText('Change: ৳150.00');

  await completeSale();

  await findPreviewText(/Credit note: BR1-2026-27-CN000001/);
  expect(await getMoneyFlow(device)).toMatchObject({inMinor: 1_000_00, outMinor: 150_00});
});

test('discarding the cart pays out its credit by the chosen method', async () => {
  const {device} = await setUpCredit();
  await renderCart(device);

  await pressButton('Discard cart');
  await selectOption('bKash');
  await pressButton('Discard');

  await screen.findByText('The cart is empty');
  expect(await getMoneyFlow(device, {method: 'walletA'})).toMatchObject({outMinor: 1_000_00});
});

test('a credit that a crash kept out of the cart is offered on Home', async () => {
  const {device, credits} = await setUpCredit({isInCart: false});
  await renderApp(device);

  await pressButton('Use in a sale');

  await screen.findByRole('tab', {name: 'Sell', selected: true});
  expect(await loadActiveCart(device.session)).toMatchObject({credits});
});

test('a credit leaves the cart once another device has paid it out', async () => {
  const {device, credits} = await setUpCredit();
  const otherDevice = await addDevice(device);
  await payOutCredits(otherDevice.session, {credits, method: 'cash'});
  await otherDevice.syncNow();
  device.setConnected(false);
  await renderCart(device);
  await screen.findByLabelText('Already paid: ৳1,000.00');

  await runInApp(() => device.setConnected(true));

  await waitFor(() => expect(screen.queryByLabelText(/^Already paid/)).toBeNull());
});

test('a void that is copied to the cart takes the credit along', async () => {
  const {device, product, credits} = await setUpCredit({isInCart: false});
  await sellLines(device, [buildBulkLine(product, {unitPriceMinor: 1_000_00})], {
    payments: [{...credits[0], method: 'credit', trxId: null}],
  });
  await openSaleOffline(device, /Exchange/);

  await pressButton('Void');
  await fillField('Reason', 'Wrong cable');
  await pressButton('Void and copy to the cart');

  expect(await screen.findByLabelText('Already paid: ৳1,000.00')).toBeOnTheScreen();
});
