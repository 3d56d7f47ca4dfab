import {returnLines, sellUnit, syncDevices} from '../../../dev/devices';
import {buildBulkLine, buildCustomer} from '../../../dev/fixtures';
import {BACKUP_TYPES} from '../../../dev/postgres/businessBackups';
import {carts} from '../../../src/database/schema';
import {saveActiveCart} from '../../../src/services/cart.service';
import {buildCart} from '../../support/carts';
import {interceptRequests, loseNextResponse} from '../../support/interceptRequests';
import {setUpRestorableServer} from '../../support/restorableShop';
import {countQueuedOperations, getSales} from '../../support/stockedShop';

const {createShop} = setUpRestorableServer();

let shop;
let owner;
let cashier;
let backup;

beforeEach(async () => {
  shop = await createShop();
  ({owner, cashier} = shop);
  backup = await shop.backUp();
});

async function endRecovery() {
  await syncDevices(owner);
  await owner.session.apiClient.sendRequest('POST', '/sync/recovery/end');
  await owner.syncNow();
}

test.each(BACKUP_TYPES)(
  '21 sales of two devices keep their numbers after restoring a %s',
  async backupType => {
    const saleIds = [];
    while (saleIds.length < 21) {
      saleIds.push(await shop.sellAndSync(saleIds.length % 3 === 0 ? cashier : owner));
    }

    await backup.restoreBackup(backupType);
    await syncDevices(owner, cashier);

    expect(await shop.listServerSeqs(saleIds)).toEqual(saleIds.map((_, index) => index + 1));
    expect(await shop.listFlags()).toEqual([]);
  },
);

test('a credit note keeps its number', async () => {
  const saleId = await shop.sellAndSync(cashier);
  await owner.syncNow();
  const [line] = await owner.listRows('saleLines');
  await returnLines(owner, saleId, [{saleLineId: line.id, qty: 1, isFaulty: false}]);
  await owner.syncNow();

  await backup.restoreBackup('dump');
  await syncDevices(owner, cashier);

  expect(await shop.listServerRows('creditNotes')).toMatchObject([
    {saleId, creditNoteNo: 'BR1-2026-27-CN000001'},
  ]);
});

test('a device gets the rows whose versions have passed its cursor', async () => {
  await shop.sellAndSync(owner);
  await backup.restoreBackup('snapshot');
  const saleIds = [await shop.sellAndSync(cashier), await shop.sellAndSync(cashier)];

  await syncDevices(owner, cashier);

  expect(await getSales(owner, saleIds)).toMatchObject([{seq: 1}, {seq: 2}]);
});

test('a server that lacks the checkpoint applies nothing', async () => {
  await shop.sellAndSync(owner);
  await backup.restoreBackup('snapshot');
  await shop.sellCable(owner);

  await expect(owner.syncNow()).rejects.toMatchObject({
    code: 'recovery_required',
    awaitedDevices: [{deviceNumber: 2}],
  });

  expect(await shop.listServerRows('sales')).toEqual([]);
  expect(await countQueuedOperations(owner)).toBe(1);
});

test('a device keeps its cart', async () => {
  await shop.sellAndSync(owner);
  await saveActiveCart(owner.session, buildCart([buildBulkLine(shop.cable)]));

  await backup.restoreBackup('dump');
  await syncDevices(owner, cashier);

  expect(await owner.session.database.orm.$count(carts)).toBe(1);
});

test('a report and a replay of several requests lose no operation', async () => {
  for (let index = 0; index < 110; index += 1) {
    await owner.commitOperation('customer.create', buildCustomer({phone: null}));
    await owner.syncNow();
  }

  await backup.restoreBackup('dump');
  await syncDevices(owner, cashier);

  expect(await shop.listServerRows('customers')).toHaveLength(110);
});

describe('when a device that saw nothing lost syncs first', () => {
  async function sellAroundRestore(backupType) {
    const earlierSaleId = await shop.sellAndSync(owner);
    await backup.restoreBackup(backupType);
    const laterSaleId = await shop.sellCable(cashier);
    await syncDevices(cashier, owner);
    return [earlierSaleId, laterSaleId];
  }

  test('the restore of a dump issues no number twice', async () => {
    const saleIds = await sellAroundRestore('dump');

    expect(await shop.listServerSeqs(saleIds)).toEqual([1, 2]);
  });

  test('an unnoticed restore reports the number that it issued twice', async () => {
    const saleIds = await sellAroundRestore('snapshot');

    expect(await shop.listServerSeqs(saleIds)).toEqual([2, 1]);
    expect(await shop.listFlags()).toMatchObject([
      {reason: 'number_issued_twice', detail: 'BR1-2026-27-000001', referenceId: saleIds[0]},
    ]);
  });
});

test('a sale whose response was lost keeps its number and its serial', async () => {
  const firstSaleId = await sellUnit(cashier, shop.phone, 'A1');
  const secondSaleId = await sellUnit(owner, shop.phone, 'A1');
  loseNextResponse(cashier, 'POST /sync/outbox');
  await expect(cashier.syncNow()).rejects.toThrow('Network request failed');
  await owner.syncNow();

  await backup.restoreBackup('snapshot');
  await syncDevices(owner, cashier);

  expect(await getSales(cashier, [firstSaleId, secondSaleId])).toMatchObject([
    {seq: 1},
    {seq: null, conflictReason: 'serial_already_sold'},
  ]);
});

describe('a second restore', () => {
  let saleIds;

  beforeEach(async () => {
    saleIds = [await shop.sellAndSync(cashier), await shop.sellAndSync(owner)];
    await backup.restoreBackup('dump');
    await syncDevices(owner);
  });

  test('during the recovery makes the devices report again', async () => {
    await backup.restoreBackup('snapshot');
    await syncDevices(cashier, owner);

    expect(await shop.listServerSeqs(saleIds)).toEqual([1, 2]);
  });

  test('after the recovery keeps the numbers from before and after it', async () => {
    await syncDevices(cashier, owner);
    saleIds.push(await shop.sellAndSync(cashier));

    await backup.restoreBackup('snapshot');
    await syncDevices(owner, cashier);

    expect(await shop.listServerSeqs(saleIds)).toEqual([1, 2, 3]);
  });

  test('to a backup made during the recovery does not trust its reports', async () => {
    const secondBackup = await shop.backUp();
    await syncDevices(cashier, owner);
    await shop.sellAndSync(owner);

    await secondBackup.restoreBackup('snapshot');

    await expect(cashier.syncNow()).rejects.toMatchObject({awaitedDevices: [{deviceNumber: 1}]});
  });
});

describe('when the owner ends the recovery without a device', () => {
  let lostSaleIds;

  beforeEach(async () => {
    lostSaleIds = [await shop.sellAndSync(cashier)];
    await shop.sellAndSync(owner);
    await cashier.commitOperation('customer.create', buildCustomer());
    lostSaleIds.push(await shop.sellAndSync(cashier));
    await owner.syncNow();
    await backup.restoreBackup('dump');
    await endRecovery();
  });

  test("that device's numbers and operations are listed", async () => {
    const {staffId} = cashier.session;
    const amountMinor = shop.cable.priceMinor;

    expect(await shop.listFlags()).toMatchObject([
      {reason: 'number_lost', detail: 'BR1-2026-27-000001', amountMinor, staffId},
      {reason: 'number_lost', detail: 'BR1-2026-27-000003', amountMinor, staffId},
      {reason: 'operation_lost', operationType: 'customer.create', staffId},
    ]);
  });

  test('a new sale takes none of those numbers', async () => {
    const saleId = await shop.sellAndSync(owner);

    expect(await shop.listServerSeqs([saleId])).toEqual([4]);
  });

  test("the owner's device drops the sales that the server lacks", async () => {
    expect(await owner.listRows('sales')).toMatchObject([{seq: 2}]);
  });

  test('a late report returns the sales with their numbers, and waits for no other device', async () => {
    await shop.sellAndSync(owner);

    await cashier.syncNow();

    expect(await shop.listServerSeqs(lostSaleIds)).toEqual([1, 3]);
  });

  test('a late report withdraws the listed losses', async () => {
    await cashier.syncNow();

    expect(await shop.listFlags()).toEqual([]);
  });
});

test('no operation of an interrupted report is replayed', async () => {
  const saleId = await shop.sellAndSync(cashier);
  await backup.restoreBackup('dump');
  interceptRequests(cashier, 'POST /sync/recovery', (sendRequest, body) =>
    body.includes('uploadOutbox')
      ? Promise.reject(new TypeError('Network request failed'))
      : sendRequest(),
  );
  await expect(cashier.syncNow()).rejects.toThrow('Network request failed');

  await endRecovery();

  expect(await shop.listServerSeqs([saleId])).toEqual([undefined]);
});
