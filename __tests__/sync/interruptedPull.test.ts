import {addDevice, collectInstalment, correctPayment, voidSale} from '../../dev/devices';
import {sellOnEmi} from '../support/emiPlans';
import {pullOnePage} from '../support/firstDownload';
import {setUpStockedShop} from '../support/stockedShop';

const BKASH = {method: 'walletA', trxId: 'BK70C9D1E2'};

let shop;
let device;
let otherDevice;

beforeEach(async () => {
  shop = await setUpStockedShop({pageSize: 1});
  ({device} = shop);
  otherDevice = await addDevice(device);
});

async function syncBothDevices() {
  await device.syncNow();
  await otherDevice.syncNow();
}

async function pushAndPullOnePage() {
  await device.syncNow();
  await pullOnePage(otherDevice);
}

describe('a device that goes offline after one page', () => {
  test('refunds the whole of a corrected payment in a void', async () => {
    const saleId = await shop.sellCable();
    await syncBothDevices();
    await correctPayment(device, saleId, BKASH);
    await pushAndPullOnePage();

    await voidSale(otherDevice, saleId);

    const payments = await otherDevice.listRows('payments');
    expect(payments.filter(({paymentType}) => paymentType === 'void')).toMatchObject([
      {method: 'walletA', amountMinor: -50_00},
    ]);
  });

  test.each(['sales', 'saleLines', 'payments'])(
    'has the %s of the first of three sales',
    async tableName => {
      await shop.queueCableSales(3);

      await pushAndPullOnePage();

      expect(await otherDevice.listRows(tableName)).toHaveLength(1);
    },
  );

  test('has the refund of a sale that a later operation voided', async () => {
    const [saleId] = await shop.queueCableSales(3);
    await voidSale(device, saleId);

    await pushAndPullOnePage();

    const payments = await otherDevice.listRows('payments');
    expect(await otherDevice.listRows('sales')).toMatchObject([{id: saleId, voided: true}]);
    expect(payments.map(({amountMinor}) => amountMinor).sort()).toEqual([-50_00, 50_00]);
  });

  test('has every collection that the balance of a plan includes', async () => {
    const saleId = await sellOnEmi(device);
    await syncBothDevices();
    await collectInstalment(device, saleId, 0);
    await shop.sellCable();
    await collectInstalment(device, saleId, 1);

    await pushAndPullOnePage();

    const payments = await otherDevice.listRows('payments');
    expect(await otherDevice.listRows('emiPlans')).toMatchObject([{balanceMinor: 0}]);
    expect(payments.filter(({paymentType}) => paymentType === 'collection')).toHaveLength(2);
  });

  test('gets the operations that the page passed over with its next sync', async () => {
    const [saleId] = await shop.queueCableSales(3);
    await voidSale(device, saleId);
    await pushAndPullOnePage();

    await otherDevice.syncNow();

    expect(await otherDevice.listRows('sales')).toHaveLength(3);
  });
});
