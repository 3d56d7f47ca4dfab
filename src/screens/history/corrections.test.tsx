import {screen} from '@testing-library/react-native';
import {deriveStockUnitId, generateId} from '@torit/domain';
import {fillField, pressButton, selectOption} from '../../../__tests__/support/appDriver';
import {returnFirstLine} from '../../../__tests__/support/reportShop';
import {getUnit, setUpStockedShop} from '../../../__tests__/support/stockedShop';
import {openSaleOffline} from '../../../__tests__/support/syncScreens';
import {addDevice, sellUnit, voidSale} from '../../../dev/devices';
import {buildCustomer, buildTradeInPayload} from '../../../dev/fixtures';
import {loadActiveCart} from '../../services/cart.service';

let device;
let phone;
let saleId;

beforeEach(async () => {
  ({device, phone} = await setUpStockedShop());
  saleId = await sellUnit(device, phone, 'A1', {discount: {type: 'amount', amountMinor: 500_00}});
  await device.syncNow();
});

test.each([false, true])('a changed payment is listed on a sale with voided %s', async isVoided => {
  if (isVoided) {
    await voidSale(device, saleId);
  }
  await openSaleOffline(device);

  await pressButton(/Change the payment/);
  await selectOption('bKash');
  await fillField('Transaction ID', 'bk7a2c9d1e');
  await pressButton('Save');

  expect(await screen.findByText('Changed from Cash to bKash BK7A2C9D1E')).toBeOnTheScreen();
});

test.each([
  ['return', returnFirstLine],
  ['void', voidSale],
])('the payout of a %s is changed without a transaction ID', async (_description, payBack) => {
  await payBack(device, saleId);
  await openSaleOffline(device);

  await pressButton(/Change the payout/);
  await selectOption('bKash');
  await pressButton('Save');

  expect(await screen.findByText('Payout changed from Cash to bKash')).toBeOnTheScreen();
  expect(screen.getAllByText(/^[-−]৳43,000.00$/)).toHaveLength(1);
});

test('a payout refuses a malformed transaction ID', async () => {
  await returnFirstLine(device, saleId);
  await openSaleOffline(device);
  await pressButton(/Change the payout/);
  await selectOption('bKash');

  await fillField('Transaction ID', 'BK7');
  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/8 to 12/);
});

test('a cashier can only add a customer to another’s sale', async () => {
  await openSaleOffline(await addDevice(device, {roles: ['cashier']}));

  await screen.findByRole('button', {name: /Add a customer/});

  expect(screen.queryByRole('button', {name: /Change the/})).toBeNull();
});

test('a customer is added to a walk-in sale', async () => {
  await device.commitOperation('customer.create', buildCustomer());
  await openSaleOffline(device);

  await pressButton(/Add a customer/);
  await pressButton(/Rafi Traders/);
  await pressButton('Add to the sale');
  await screen.findByText('Customer added: Rafi Traders');

  expect(await device.listRows('sales')).toMatchObject([
    {receiptNo: 'BR1-2026-27-000001', customerName: 'Rafi Traders'},
  ]);
});

test('the unit is changed to another of the product', async () => {
  await openSaleOffline(device);

  await pressButton(/Change the unit/);
  await selectOption('A2');
  await pressButton('Save');

  expect(await screen.findByText('Changed from A1 to A2')).toBeOnTheScreen();
});

test('choosing a used unit warns of its price and warranty', async () => {
  const {branchId} = device.session;
  await device.commitOperation(
    'tradeIn.create',
    buildTradeInPayload({
      branchId,
      productId: phone.id,
      serial: 'U1',
      resalePriceMinor: 20_000_00,
      resaleWarrantyMonths: 1,
    }),
  );
  await openSaleOffline(device);

  await pressButton(/Change the unit/);
  await selectOption('U1');

  expect(
    screen.getByText(
      /priced at ৳20,000. The warranty becomes 1 month, but the price stays ৳43,500/,
    ),
  ).toBeOnTheScreen();
});

test('a void copies the sale to the cart', async () => {
  await openSaleOffline(device);

  await pressButton('Void');
  await fillField('Reason', 'Wrong price');
  await pressButton('Void and copy to the cart');
  await screen.findByRole('heading', {name: 'Cart'});

  expect(await getUnit(device, 'A1')).toMatchObject({status: 'in_stock'});
  expect(await loadActiveCart(device.session)).toMatchObject({
    lines: [{serial: 'A1', unitPriceMinor: 43_500_00, warrantyMonths: 12}],
    discount: {amountMinor: 500_00},
  });
});

test.each(['Void', 'Return'])(
  '%s names an open claim and where its unit goes',
  async buttonName => {
    const {businessId, branchId} = device.session;
    const stockUnitId = deriveStockUnitId(businessId, 'A1');
    await device.commitOperation('rma.create', {
      id: generateId(),
      stockUnitId,
      saleId,
      branchId,
      fault: 'No display',
      photoIds: [],
    });
    await openSaleOffline(device);

    await pressButton(buttonName);

    expect(
      await screen.findByText(/^A1 has an open claim: No display .* stays out of stock/),
    ).toBeOnTheScreen();
  },
);
