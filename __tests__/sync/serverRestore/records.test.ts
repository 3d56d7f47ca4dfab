import {generateId, RECORD_RETENTION_MS} from '@torit/domain';
import {DEV_SERVER_OPTIONS} from '../../../dev/fakeServer/devServerOptions';
import {stockBulkProduct, syncDevices} from '../../../dev/devices';
import {buildCustomer, buildTradeInPayload} from '../../../dev/fixtures';
import {decryptEnvelope, encryptEnvelope} from '../../../server/src/recovery/envelopes';
import {createDataCipher} from '../../../server/src/security/dataCipher';
import {updateDeviceState} from '../../../src/database/deviceState';
import {outbox, recoveryRecords} from '../../../src/database/schema';
import {loseNextResponse} from '../../support/interceptRequests';
import {setUpRestorableServer} from '../../support/restorableShop';
import {listRejectedOperations} from '../../support/stockedShop';

const HOUR_MS = 60 * 60 * 1000;

const {createShop, serverClock} = setUpRestorableServer();

let shop;
let owner;
let cashier;
let backup;

beforeEach(async () => {
  shop = await createShop();
  ({owner, cashier} = shop);
  backup = await shop.backUp();
});

function listRecords({session}) {
  return session.database.orm.select().from(recoveryRecords);
}

async function restoreAndSync() {
  await backup.restoreBackup('dump');
  await syncDevices(owner, cashier);
}

describe('a trade-in', () => {
  let payload;

  beforeEach(async () => {
    payload = buildTradeInPayload({branchId: owner.session.branchId, productId: shop.phone.id});
    await owner.commitOperation('tradeIn.create', payload);
    await owner.syncNow();
  });

  test("is kept under the server's key, and without its NID data", async () => {
    const {encryptedRecord} = (await listRecords(owner)).at(-1);
    const cipher = createDataCipher(DEV_SERVER_OPTIONS.encryptionKey);

    const recordJson = JSON.stringify(
      decryptEnvelope(cipher, owner.session.businessId, 'record', encryptedRecord),
    );

    expect(recordJson).toContain(payload.sellerName);
    expect(recordJson).not.toContain(payload.sellerNid);
    expect(recordJson).not.toContain(payload.nidPhotoId);
  });

  test('is recovered without an identity, which is listed', async () => {
    await restoreAndSync();

    expect(await shop.listServerRows('tradeIns')).toMatchObject([
      {id: payload.id, priceMinor: 18_000_00},
    ]);
    expect(await shop.listServerRows('sellerIdentities')).toEqual([]);
    expect(await shop.listFlags()).toMatchObject([
      {reason: 'identity_lost', referenceId: payload.id},
    ]);
  });
});

test('lost photos are listed', async () => {
  const product = await stockBulkProduct(owner, 0, {photoIds: [generateId()]});
  await owner.syncNow();

  await restoreAndSync();

  expect(await shop.listFlags()).toMatchObject([{reason: 'photos_lost', referenceId: product.id}]);
});

test('a record is deleted after 30 days', async () => {
  await shop.sellAndSync(cashier);
  serverClock.advanceTime(RECORD_RETENTION_MS + 1);

  await owner.syncNow();

  expect(await listRecords(owner)).toMatchObject([
    {createdAt: serverClock.getCurrentTime().toISOString()},
  ]);
});

test('a replay does not flag an author who has lost the role since', async () => {
  await shop.sellAndSync(cashier);
  await shop.updateStaff(cashier, {roles: ['buyer']});

  await restoreAndSync();

  expect(await shop.listFlags()).toEqual([]);
});

test('a replay keeps the clock flag that the operation had', async () => {
  cashier.clock.advanceTime(HOUR_MS);
  await shop.sellAndSync(cashier);
  serverClock.advanceTime(2 * HOUR_MS);

  await restoreAndSync();

  expect(await shop.listFlags()).toMatchObject([{reason: 'dated_in_future'}]);
});

test('a checkpoint that the server did not issue starts no recovery', async () => {
  const {businessId, database} = cashier.session;
  const checkpoint = encryptEnvelope(createDataCipher(Buffer.alloc(32)), businessId, 'checkpoint', {
    deviceId: generateId(),
    commitId: generateId(),
    entryIndex: 1,
    generation: 0,
  });
  await updateDeviceState(database.orm, {checkpoint});

  await cashier.syncNow();

  expect(await shop.listServerRows('journalHeads')).toMatchObject([{generation: 0}]);
});

test("a cashier cannot report an owner's operation under the id of a committed one", async () => {
  await cashier.commitOperation('customer.create', buildCustomer());
  loseNextResponse(cashier, 'POST /sync/outbox');
  await expect(cashier.syncNow()).rejects.toThrow('Network request failed');
  await owner.syncNow();
  await cashier.session.database.orm.update(outbox).set({
    operationType: 'business.update',
    payload: {changes: {name: 'Forged'}},
    authorId: owner.session.staffId,
  });

  await restoreAndSync();

  expect(await shop.listServerRows('businesses')).toMatchObject([{name: 'Nodi Gadgets'}]);
  expect(await listRejectedOperations(cashier)).toMatchObject([{reason: 'unknown_author'}]);
});
