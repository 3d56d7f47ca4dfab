import {addDevice, collectAmount, sellWithDue, voidSale} from '../../dev/devices';
import {buildCustomer} from '../../dev/fixtures';
import {createEmptyCart} from '../../src/cart/cart';
import {refreshCart} from '../../src/services/cart.service';
import {searchCustomers} from '../../src/services/customer.service';
import {getCustomerDetail} from '../../src/services/customerDetail.service';
import {FIRST_PAGE} from '../../src/services/pagination';
import {getDocumentText} from '../support/documents';
import {setUpShop} from '../support/fakeShop';
import {getMoneyFlow} from '../support/ledger';

const CUSTOMER = buildCustomer();

let firstDevice;
let secondDevice;

async function syncDevices() {
  for (const device of [firstDevice, secondDevice, firstDevice]) {
    await device.syncNow();
  }
}

async function getBalance(device, customerId = CUSTOMER.id) {
  return (await getCustomerDetail(device.session.database.orm, customerId)).balanceMinor;
}

beforeEach(async () => {
  ({device: firstDevice} = await setUpShop());
  secondDevice = await addDevice(firstDevice);
  await firstDevice.commitOperation('customer.create', CUSTOMER);
});

describe('two offline devices that add the same phone', () => {
  const duplicate = buildCustomer({name: 'Rafiq Islam'});

  beforeEach(async () => {
    await secondDevice.commitOperation('customer.create', duplicate);
    await sellWithDue(firstDevice, CUSTOMER, 3_000_00);
    await collectAmount(
      secondDevice,
      [await sellWithDue(secondDevice, duplicate, 2_000_00)],
      500_00,
    );
    await syncDevices();
  });

  test.each(['', '01712345678', 'rafiq islam'])('list one customer for %j', async searchText => {
    const {orm} = secondDevice.session.database;

    expect(await searchCustomers(orm, searchText, FIRST_PAGE)).toMatchObject([CUSTOMER]);
  });

  test('have one balance under either id', async () => {
    expect([await getBalance(firstDevice), await getBalance(secondDevice, duplicate.id)]).toEqual([
      4_500_00, 4_500_00,
    ]);
  });
});

describe('with two dues of 3,000', () => {
  let saleIds;

  beforeEach(async () => {
    saleIds = [
      await sellWithDue(firstDevice, CUSTOMER, 3_000_00),
      await sellWithDue(firstDevice, CUSTOMER, 3_000_00),
    ];
    await syncDevices();
  });

  test('a device refuses more than the balance', async () => {
    await expect(collectAmount(firstDevice, saleIds, 6_000_01)).rejects.toThrow('balance_exceeded');
  });

  test('two offline collections of 3,000 settle both', async () => {
    await collectAmount(firstDevice, saleIds, 3_000_00);
    await collectAmount(secondDevice, saleIds, 3_000_00);

    await syncDevices();

    expect(await getBalance(secondDevice)).toBe(0);
    expect(await getMoneyFlow(secondDevice)).toMatchObject({netMinor: 6_000_00});
    expect(await secondDevice.listRows('flaggedOperations')).toEqual([]);
  });

  test('two offline collections of 4,000 are both kept, with an issue', async () => {
    await collectAmount(firstDevice, saleIds, 4_000_00);
    await collectAmount(secondDevice, saleIds, 4_000_00);

    await syncDevices();

    expect(await getMoneyFlow(firstDevice)).toMatchObject({netMinor: 8_000_00});
    expect(await firstDevice.listRows('flaggedOperations')).toMatchObject([
      {reason: 'balance_exceeded', amountMinor: 2_000_00},
    ]);
  });
});

test('a slip omits a voided due that an offline device collects on later', async () => {
  const voidedSaleId = await sellWithDue(firstDevice, CUSTOMER, 3_000_00, {totalMinor: 4_000_00});
  const saleId = await sellWithDue(firstDevice, CUSTOMER, 500_00);
  await syncDevices();
  await voidSale(firstDevice, voidedSaleId);
  const collectionId = await collectAmount(firstDevice, [saleId], 200_00);
  const issuedText = await getDocumentText(firstDevice, 'collectionSlip', collectionId);
  secondDevice.clock.setTime(
    new Date(firstDevice.clock.getCurrentTime().getTime() + 60_000).toISOString(),
  );

  await collectAmount(secondDevice, [voidedSaleId], 100_00);
  await syncDevices();

  expect(await getDocumentText(firstDevice, 'collectionSlip', collectionId)).toBe(issuedText);
});

test('a cart held with a customer who is then merged resumes with the remaining one', async () => {
  const duplicate = buildCustomer({name: 'Rafiq Islam'});
  await secondDevice.commitOperation('customer.create', duplicate);
  const heldCart = {...createEmptyCart(), customer: duplicate};
  await syncDevices();

  const {customer} = await refreshCart(secondDevice.session.database.orm, heldCart);

  expect(customer).toMatchObject({id: CUSTOMER.id, name: CUSTOMER.name});
});
