import {buildCart} from '../../__tests__/support/carts';
import {setUpStockedShop} from '../../__tests__/support/stockedShop';
import {addDevice, sellLines} from '../../dev/devices';
import {buildBulkLine, buildCustomer, buildTradeInPayload} from '../../dev/fixtures';
import {createEmptyCart} from '../cart/cart';
import {refreshCart, swapActiveCart} from './cart.service';
import {payOutCredits} from './credit.service';
import {prepareExchangeCart} from './exchange.service';

let device;
let cable;
let credit;

beforeEach(async () => {
  const shop = await setUpStockedShop();
  ({device, cable} = shop);
  const payload = buildTradeInPayload({
    branchId: device.session.branchId,
    productId: shop.phone.id,
    serial: 'U1',
    sellerPhone: '01812345678',
    priceMinor: 9_000_00,
    payoutMethod: 'credit',
  });
  await device.commitOperation('tradeIn.create', payload);
  credit = {creditId: payload.id, amountMinor: 9_000_00};
});

function prepareCart(activeCart = createEmptyCart()) {
  return prepareExchangeCart(device.session, activeCart, credit.creditId);
}

test('attaches the customer who has the seller’s phone', async () => {
  await device.commitOperation('customer.create', buildCustomer({phone: '01812345678'}));

  expect(await prepareCart()).toMatchObject({customer: {name: 'Rafi Traders'}, credits: [credit]});
});

test('adds the credit without a customer on a device that may not see the seller', async () => {
  await device.syncNow();
  const {session} = await addDevice(device, {roles: ['cashier']});

  const cart = await prepareExchangeCart(session, createEmptyCart(), credit.creditId);

  expect(cart).toMatchObject({customer: null, credits: [credit]});
});

test('starts a new cart if the active one has another customer', async () => {
  const activeCart = buildCart([buildBulkLine(cable)], {customer: buildCustomer()});

  expect(await prepareCart(activeCart)).toMatchObject({lines: [], credits: [credit]});
});

test('resumes the held cart that has the credit instead of adding it to a second', async () => {
  const heldCart = await prepareCart();
  await swapActiveCart(device.session, heldCart, createEmptyCart());

  expect(await prepareCart()).toEqual(heldCart);
});

test('removes from a resumed cart a credit that was paid out meanwhile', async () => {
  const heldCart = await prepareCart();

  await payOutCredits(device.session, {credits: [credit], method: 'cash'});

  expect((await refreshCart(device.session.database.orm, heldCart)).credits).toEqual([]);
});

describe('a second sale with the same credit', () => {
  function sellWithCredit(seller) {
    return sellLines(seller, [buildBulkLine(cable, {unitPriceMinor: 9_000_00})], {
      payments: [{...credit, method: 'credit', trxId: null}],
    });
  }

  test('is refused on one device', async () => {
    await sellWithCredit(device);

    await expect(sellWithCredit(device)).rejects.toThrow('credit_exceeded');
  });

  test('is numbered and flagged if another offline device made it', async () => {
    const otherDevice = await addDevice(device);
    await sellWithCredit(otherDevice);
    const saleId = await sellWithCredit(device);

    await otherDevice.syncNow();
    await device.syncNow();

    expect(await device.listRows('sales')).toMatchObject([{seq: 1}, {seq: 2}]);
    expect(await device.listRows('flaggedOperations')).toMatchObject([
      {reason: 'credit_exceeded', referenceId: saleId, amountMinor: 9_000_00},
    ]);
  });
});
