import {LIMITS} from '@torit/domain';
import {sellLines, stockSerializedProduct} from '../../dev/devices';
import {buildCustomer, buildSerializedLine, generateImei} from '../../dev/fixtures';
import {setUpShop} from '../support/fakeShop';
import {setUpPostgresStore} from '../support/postgresStore';

const getStore = setUpPostgresStore();

test('the largest delivery and the largest sale fit the limits of a push', async () => {
  const {device} = await setUpShop({store: getStore()});
  const serials = Array.from({length: LIMITS.receivedUnitCount}, (_, index) => generateImei(index));
  const product = await stockSerializedProduct(device, serials, {
    warrantyTermsText: 'ক'.repeat(LIMITS.noteLength),
  });
  const customer = buildCustomer();
  await device.commitOperation('customer.create', customer);
  const lines = serials
    .slice(0, LIMITS.cartLineCount)
    .map(serial => buildSerializedLine(product, device.session.businessId, serial));
  await sellLines(device, lines, {
    customer,
    payments: [{method: 'emi', trxId: null, amountMinor: lines.length * product.priceMinor}],
    emiTenure: {months: LIMITS.emiMonths, markupPct: 0},
  });

  await device.syncNow();

  expect(await device.listRows('sales')).toMatchObject([{receiptNo: 'BR1-2026-27-000001'}]);
});
