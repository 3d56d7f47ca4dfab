// Two offline devices sell the same unit. `firstDevice` syncs first, so the other's sale is in conflict.
import {deriveSaleLineId} from '@torit/domain';
import {addDevice, returnLines, sellLines, sellUnit, voidSale} from '../../dev/devices';
import {buildBulkLine, buildSerializedLine} from '../../dev/fixtures';
import {returnSale} from '../../src/services/saleReturn.service';
import {getMoneyFlow} from '../support/ledger';
import {returnFirstLine} from '../support/reportShop';
import {getSales, getUnit, setUpStockedShop} from '../support/stockedShop';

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

function buildLineReturn(saleId, lineIndex) {
  return {saleLineId: deriveSaleLineId(saleId, lineIndex), qty: 1, isFaulty: false};
}

describe('a sale in conflict', () => {
  let saleId;

  function resolveWithUnit(device, stockUnitId) {
    return device.commitOperation('sale.resolve', {
      saleId,
      unitReplacements: [{saleLineId: deriveSaleLineId(saleId, 1), stockUnitId}],
      trxIdCorrections: [],
    });
  }

  beforeEach(async () => {
    await sellUnit(firstDevice, phone, 'A1');
    saleId = await sellLines(secondDevice, [
      buildBulkLine(cable),
      buildSerializedLine(phone, secondDevice.session.businessId, 'A1'),
    ]);
  });

  test.each([
    ['2027-01-07', 87_050_00],
    ['2027-01-08', -43_550_00],
  ])('that is voided the next day gives %s a net cash of %i', async (date, netMinor) => {
    await syncDevices();
    secondDevice.clock.setTime('2027-01-08T12:00+06:00');

    await voidSale(secondDevice, saleId);
    await syncDevices();

    expect(await getMoneyFlow(firstDevice, {date})).toMatchObject({netMinor});
  });

  test('that is resolved and voided the next day restocks the chosen unit', async () => {
    await syncDevices();
    secondDevice.clock.setTime('2027-01-08T12:00+06:00');

    await resolveWithUnit(firstDevice, (await getUnit(firstDevice, 'A2')).id);
    await voidSale(secondDevice, saleId);
    await syncDevices();

    expect(await getUnit(firstDevice, 'A2')).toMatchObject({status: 'in_stock'});
  });

  test('cannot be returned on a device that knows of the conflict', async () => {
    await syncDevices();
    const request = {
      saleId,
      reason: 'Not needed',
      lines: [buildLineReturn(saleId, 0)],
      refunds: [{method: 'cash', amountMinor: 50_00}],
    };

    await expect(returnSale(secondDevice.session, request)).rejects.toThrow('sale_in_conflict');
  });

  test('is numbered when its conflicting line was returned before it synced', async () => {
    await returnLines(secondDevice, saleId, [buildLineReturn(saleId, 1)]);

    await syncDevices();

    expect(await getSales(firstDevice, [saleId])).toMatchObject([{syncState: 'synced', seq: 2}]);
  });

  describe('whose other line was returned before it synced', () => {
    beforeEach(async () => {
      await returnFirstLine(secondDevice, saleId);
      await syncDevices();
    });

    test('withholds the number of the credit note', async () => {
      expect(await firstDevice.listRows('creditNotes')).toMatchObject([{creditNoteNo: null}]);
    });

    test('has its credit note numbered when it is resolved', async () => {
      await resolveWithUnit(firstDevice, (await getUnit(firstDevice, 'A2')).id);

      await syncDevices();

      expect(await secondDevice.listRows('creditNotes')).toMatchObject([
        {creditNoteNo: 'BR1-2026-27-CN000001'},
      ]);
    });
  });
});
