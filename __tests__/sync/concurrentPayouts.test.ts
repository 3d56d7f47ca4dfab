// In each test, two offline devices act and `firstDevice` syncs first.
import {deriveSaleLineId, generateId} from '@torit/domain';
import {
  addDevice,
  collectInstalment,
  returnLines,
  sellLines,
  sellUnit,
  voidSale,
} from '../../dev/devices';
import {buildBulkLine, buildCustomer, buildSerializedLine} from '../../dev/fixtures';
import {calculateNetSales, calculateNetVat} from '../../src/reports/salesTotals';
import {getHomeTotals} from '../../src/services/dailyTotals.service';
import {getMoneyFlow} from '../support/ledger';
import {addUttaraDevice, returnFirstLine, sellAtPrice} from '../support/reportShop';
import {getUnit, setUpStockedShop} from '../support/stockedShop';

let firstDevice;
let secondDevice;
let cable;
let phone;

beforeEach(async () => {
  ({device: firstDevice, cable, phone} = await setUpStockedShop());
  secondDevice = await addDevice(firstDevice);
});

async function syncDevices() {
  for (const device of [firstDevice, secondDevice, firstDevice]) {
    await device.syncNow();
  }
}

function listFlags() {
  return firstDevice.listRows('flaggedOperations');
}

function buildLineReturn(saleId, lineIndex) {
  return {saleLineId: deriveSaleLineId(saleId, lineIndex), qty: 1, isFaulty: false};
}

function sellCableAndPhone(device) {
  return sellLines(device, [
    buildBulkLine(cable),
    buildSerializedLine(phone, device.session.businessId, 'A1'),
  ]);
}

describe('a return of the cable, and a return of the cable and the phone', () => {
  beforeEach(async () => {
    const saleId = await sellCableAndPhone(firstDevice);
    await syncDevices();
    await returnFirstLine(firstDevice, saleId);
    await returnLines(secondDevice, saleId, [
      buildLineReturn(saleId, 0),
      buildLineReturn(saleId, 1),
    ]);
    await syncDevices();
  });

  test('record both refunds', async () => {
    expect(await getMoneyFlow(firstDevice)).toMatchObject({outMinor: 43_600_00});
  });

  test('restock the phone', async () => {
    expect(await getUnit(firstDevice, 'A1')).toMatchObject({status: 'in_stock'});
  });

  test('credit each line once', async () => {
    expect(await firstDevice.listRows('creditNotes')).toMatchObject([
      {seq: 1, totalMinor: 50_00},
      {seq: 2, totalMinor: 43_500_00},
    ]);
  });

  test('raise one issue for the cable', async () => {
    expect(await listFlags()).toMatchObject([
      {
        reason: 'return_exceeds_sale',
        amountMinor: 50_00,
        items: [{nameEn: 'Type-C cable', pieceCount: 1}],
      },
    ]);
  });
});

describe.each([
  ['two returns', returnFirstLine, returnFirstLine, 'return_exceeds_sale'],
  ['two voids', voidSale, voidSale, 'sale_voided'],
  ['a void and a return', voidSale, returnFirstLine, 'sale_voided'],
  ['a return and a void', returnFirstLine, voidSale, 'sale_has_return'],
])('%s of one phone', (_description, runFirstAction, runSecondAction, reason) => {
  beforeEach(async () => {
    const saleId = await sellUnit(firstDevice, phone, 'A1');
    await syncDevices();
    await runFirstAction(firstDevice, saleId);
    await runSecondAction(secondDevice, saleId);
  });

  test('record both payouts on both devices', async () => {
    await syncDevices();

    expect(
      await Promise.all([getMoneyFlow(firstDevice), getMoneyFlow(secondDevice)]),
    ).toMatchObject([{outMinor: 87_000_00}, {outMinor: 87_000_00}]);
  });

  test('raise one issue', async () => {
    await syncDevices();

    expect(await listFlags()).toMatchObject([
      {reason, amountMinor: 43_500_00, items: [{serial: 'A1'}]},
    ]);
  });

  test('do not restock the phone after its resale', async () => {
    await sellUnit(firstDevice, phone, 'A1');

    await syncDevices();

    expect(await getUnit(firstDevice, 'A1')).toMatchObject({status: 'sold'});
  });
});

describe.each([
  ['a void and a return of 1', voidSale, returnFirstLine],
  ['a return of 1 and a void', returnFirstLine, voidSale],
])('%s of 5 cables', (_description, runFirstAction, runSecondAction) => {
  beforeEach(async () => {
    const saleId = await sellLines(firstDevice, [buildBulkLine(cable, {qty: 5})]);
    await syncDevices();
    await runFirstAction(firstDevice, saleId);
    await runSecondAction(secondDevice, saleId);
    await syncDevices();
  });

  test('record both payouts', async () => {
    expect(await getMoneyFlow(firstDevice)).toMatchObject({outMinor: 300_00});
  });

  test('restock exactly 5', async () => {
    expect(await firstDevice.listRows('bulkStocks')).toMatchObject([{qty: 200}]);
  });

  test('credit the sale and its VAT once', async () => {
    const {database, branchId} = firstDevice.session;

    const totals = await getHomeTotals(database.orm, branchId, '2027-01-07');

    expect([calculateNetSales(totals), calculateNetVat(totals)]).toEqual([0, 0]);
  });

  test('raise one issue', async () => {
    expect(await listFlags()).toMatchObject([{amountMinor: 50_00, items: [{pieceCount: 1}]}]);
  });
});

describe.each([
  ['before', () => [firstDevice, secondDevice], 'refund_too_small'],
  ['after', () => [secondDevice, firstDevice], 'emi_plan_cancelled'],
])('an instalment that syncs %s the void of its sale', (_description, getDevices, reason) => {
  beforeEach(async () => {
    const [collectingDevice, voidingDevice] = getDevices();
    const customer = buildCustomer();
    await firstDevice.commitOperation('customer.create', customer);
    const saleId = await sellAtPrice(firstDevice, 15_000_00, {
      customer,
      emiTenure: {months: 3, markupPct: 0},
      payments: [{method: 'emi', trxId: null, amountMinor: 15_000_00}],
    });
    await syncDevices();
    await collectInstalment(collectingDevice, saleId, 0);
    await voidSale(voidingDevice, saleId);
    await syncDevices();
  });

  test('stays recorded', async () => {
    expect(await getMoneyFlow(firstDevice)).toMatchObject({netMinor: 5_000_00});
  });

  test('raises one issue', async () => {
    expect(await listFlags()).toMatchObject([{reason, amountMinor: 5_000_00}]);
  });
});

describe('a replacement', () => {
  let claimId;
  let saleId;

  async function replaceUnit(device, serial) {
    const replacementUnitId = (await getUnit(device, serial)).id;
    await device.commitOperation('rma.transition', {
      id: claimId,
      status: 'diagnosing',
      replacementUnitId: null,
    });
    await device.commitOperation('rma.transition', {
      id: claimId,
      status: 'replaced',
      replacementUnitId,
    });
  }

  beforeEach(async () => {
    claimId = generateId();
    saleId = await sellUnit(firstDevice, phone, 'A1');
    await firstDevice.commitOperation('rma.create', {
      id: claimId,
      stockUnitId: (await getUnit(firstDevice, 'A1')).id,
      saleId,
      branchId: firstDevice.session.branchId,
      fault: 'Does not charge',
      photoIds: [],
    });
    await syncDevices();
  });

  test('with a unit that the other device sold raises an issue that names it', async () => {
    await sellUnit(firstDevice, phone, 'A2');
    await replaceUnit(secondDevice, 'A2');

    await syncDevices();

    expect(await listFlags()).toMatchObject([
      {reason: 'serial_already_sold', items: [{serial: 'A2'}]},
    ]);
  });

  describe.each([
    ['by both devices', () => replaceUnit(secondDevice, 'A3'), 'A3'],
    ['of a unit that the other device refunds', () => returnFirstLine(secondDevice, saleId), 'A2'],
  ])('%s', (_description, runSecondAction, serial) => {
    beforeEach(async () => {
      await replaceUnit(firstDevice, 'A2');
      await runSecondAction();
      await syncDevices();
    });

    test('raises an issue that names the unit that left the shop', async () => {
      expect(await listFlags()).toMatchObject([{reason: 'surplus_replacement', items: [{serial}]}]);
    });

    test('keeps that unit off sale', async () => {
      expect(await getUnit(firstDevice, serial)).toMatchObject({status: 'written_off'});
    });
  });
});

describe('a void at another branch', () => {
  let branchId;

  beforeEach(async () => {
    const saleId = await sellCableAndPhone(firstDevice);
    secondDevice = await addUttaraDevice(firstDevice);
    ({branchId} = secondDevice.session);
    await voidSale(secondDevice, saleId);
    await syncDevices();
  });

  test('takes the cash from that branch', async () => {
    expect(await getMoneyFlow(firstDevice, {branchId})).toMatchObject({netMinor: -43_550_00});
  });

  test('leaves the cash of the selling branch', async () => {
    expect(await getMoneyFlow(firstDevice)).toMatchObject({netMinor: 43_550_00});
  });

  test('puts the unit into that branch', async () => {
    expect(await getUnit(firstDevice, 'A1')).toMatchObject({status: 'in_stock', branchId});
  });

  test('puts the pieces into that branch', async () => {
    const stocks = await firstDevice.listRows('bulkStocks');

    expect(stocks.filter(stock => stock.branchId === branchId)).toMatchObject([{qty: 1}]);
  });
});
