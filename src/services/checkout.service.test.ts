import {buildCart, buildPartialPayment} from '../../__tests__/support/carts';
import {setUpShop} from '../../__tests__/support/fakeShop';
import {stockBulkProduct} from '../../dev/devices';
import {buildBulkLine} from '../../dev/fixtures';
import {swapActiveCart} from './cart.service';
import {confirmSale, isTenderUsed} from './checkout.service';

const TENDER = {method: 'walletA', trxId: 'ABCD1234'};
const SETTLEMENT = {
  payments: [{...TENDER, amountMinor: 50_00}],
  cashTenderedMinor: null,
  emiTenure: null,
};

describe('a bKash ID in a held cart', () => {
  let device;
  let heldCart;
  let activeCart;

  beforeEach(async () => {
    ({device} = await setUpShop());
    const lines = [buildBulkLine(await stockBulkProduct(device, 10))];
    heldCart = buildCart(lines, {partialPayments: [buildPartialPayment(50_00, {tender: TENDER})]});
    activeCart = buildCart(lines);
    await swapActiveCart(device.session, heldCart, activeCart);
  });

  test.each([
    ['walletA', true],
    ['walletB', false],
  ])('for %s counts as used: %s', async (method, expected) => {
    expect(await isTenderUsed(device.session, {...TENDER, method})).toBe(expected);
  });

  test('cannot pay for another cart', async () => {
    await expect(confirmSale(device.session, activeCart, SETTLEMENT)).rejects.toMatchObject({
      reason: 'duplicate_trx_id',
    });
  });

  test('pays for its own cart once that is resumed', async () => {
    await swapActiveCart(device.session, activeCart, heldCart);

    await confirmSale(device.session, heldCart, SETTLEMENT);

    expect(await device.listRows('payments')).toMatchObject([TENDER]);
  });
});
