import {correctPayment} from '../../dev/devices';
import {listHeldCarts} from '../../src/services/cart.service';
import {getSaleRecord} from '../../src/services/saleRecord.service';
import {openReleasedDevice, RELEASED_IDS} from '../support/releasedDevice';

let device;

beforeAll(async () => {
  device = await openReleasedDevice('ownerDevice');
});

test('a released cart has no credits', async () => {
  expect(await listHeldCarts(device.session)).toMatchObject([{cart: {credits: []}}]);
});

test('the payment of a released sale can be corrected', async () => {
  const saleId = RELEASED_IDS.sales.wallet;

  await correctPayment(device, saleId, {method: 'cash', trxId: null});

  expect(await getSaleRecord(device.session.database.orm, saleId)).toMatchObject({
    sale: {corrections: [{correctionType: 'payment'}]},
    payments: [{method: 'cash'}],
  });
});
