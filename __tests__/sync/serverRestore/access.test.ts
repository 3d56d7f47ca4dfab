import {
  createFakeDevice,
  createShopOnDevice,
  signInDevice,
  signInDuringRecovery,
  syncDevices,
} from '../../../dev/devices';
import {isBusinessDeleted} from '../../../src/session/deletedBusinesses';
import {setUpRestorableServer} from '../../support/restorableShop';

const {createShop, loseBusiness} = setUpRestorableServer();

let shop;
let owner;
let cashier;
let backup;

beforeEach(async () => {
  shop = await createShop();
  ({owner, cashier} = shop);
  backup = await shop.backUp();
});

function requestEnd({session}) {
  return session.apiClient.sendRequest('POST', '/sync/recovery/end');
}

describe('the token of a cashier who was deactivated after the dump', () => {
  beforeEach(async () => {
    await shop.updateStaff(cashier, {active: false});
    await backup.restoreBackup('dump');
  });

  test('is refused before any other device has synced', async () => {
    const request = cashier.session.apiClient.sendRequest('GET', '/sync/changes');

    await expect(request).rejects.toMatchObject({code: 'recovery_required'});
  });

  test('is revoked by the recovery', async () => {
    await syncDevices(owner);

    await expect(cashier.syncNow()).rejects.toMatchObject({code: 'unauthorized'});
  });

  test('cannot be replaced by signing in during the recovery', async () => {
    const device = await signInDuringRecovery(cashier, {email: cashier.email});
    await owner.syncNow();

    await expect(device.syncNow()).rejects.toMatchObject({code: 'unauthorized'});
  });
});

test('a token that signed out after the dump stays revoked', async () => {
  await cashier.session.apiClient.sendRequest('POST', '/auth/sign-out');
  await owner.syncNow();

  await backup.restoreBackup('dump');
  await syncDevices(owner);

  await expect(cashier.syncNow()).rejects.toMatchObject({code: 'unauthorized'});
});

test('a replay does not undo a staff change made since the restore, and lists its own', async () => {
  const secondOwner = await signInDevice(createFakeDevice(shop.server), {email: shop.ownerEmail});
  backup = await shop.backUp();
  await shop.updateStaff(cashier, {roles: ['owner']});
  await backup.restoreBackup('snapshot');
  await secondOwner.session.apiClient.sendRequest('PATCH', `/staff/${cashier.session.staffId}`, {
    roles: ['buyer'],
  });

  await syncDevices(owner, cashier, secondOwner);

  expect(await shop.listServerRows('staff')).toContainEqual(
    expect.objectContaining({name: 'Karim', roles: ['buyer']}),
  );
  expect(await shop.listFlags()).toMatchObject([{reason: 'staff_change_lost', detail: 'Karim'}]);
});

describe('a staff member, token and device created after the dump', () => {
  let newCashier;
  let saleId;

  beforeEach(async () => {
    newCashier = await shop.addCashier('Mina');
    saleId = await shop.sellAndSync(newCashier);
    await owner.syncNow();
    await backup.restoreBackup('snapshot');
  });

  test('are waited for', async () => {
    await syncDevices(owner, cashier);

    await expect(owner.syncNow()).rejects.toMatchObject({awaitedDevices: [{deviceNumber: 3}]});
  });

  test('come back without a new sign-in', async () => {
    await syncDevices(newCashier, owner, cashier);

    const nextSaleId = await shop.sellAndSync(newCashier);

    expect(await shop.listServerSeqs([saleId, nextSaleId])).toEqual([1, 2]);
    expect(await shop.listFlags()).toEqual([]);
  });

  test('get another device number if a new device has taken theirs', async () => {
    const newDevice = await signInDevice(createFakeDevice(shop.server), {email: shop.ownerEmail});

    await syncDevices(newCashier, owner, cashier, newDevice);

    expect([newDevice.session.deviceNumber, newCashier.session.deviceNumber]).toEqual([3, 4]);
  });

  test('return their sales but no access in a late report', async () => {
    const newDevice = await signInDevice(createFakeDevice(shop.server), {email: shop.ownerEmail});
    await (await shop.backUp()).restoreBackup('dump');
    await syncDevices(newDevice);
    await requestEnd(newDevice);

    await expect(newCashier.syncNow()).rejects.toMatchObject({code: 'unauthorized'});

    expect(await shop.listServerSeqs([saleId])).toEqual([1]);
    expect(await shop.listFlags()).toMatchObject([{reason: 'staff_change_lost', detail: 'Mina'}]);
  });
});

test('a device retired before the dump is not waited for', async () => {
  await owner.session.apiClient.sendRequest('PATCH', '/devices/2', {status: 'retired'});

  await (await shop.backUp()).restoreBackup('dump');

  await expect(owner.syncNow()).resolves.toBeUndefined();
});

test('a device retired after the dump is not waited for, and stays retired', async () => {
  await owner.session.apiClient.sendRequest('PATCH', '/devices/2', {status: 'retired'});
  await owner.syncNow();

  await backup.restoreBackup('dump');
  await owner.syncNow();

  await expect(cashier.syncNow()).rejects.toMatchObject({code: 'device_signed_out'});
});

test('a device on which nobody was signed in at the time of the dump is waited for', async () => {
  await cashier.session.apiClient.sendRequest('POST', '/auth/sign-out');

  await (await shop.backUp()).restoreBackup('dump');

  await expect(owner.syncNow()).rejects.toMatchObject({awaitedDevices: [{deviceNumber: 2}]});
});

test('an owner whose token was lost ends the recovery after signing in again', async () => {
  const login = {email: shop.ownerEmail};
  const newDevice = await signInDevice(createFakeDevice(shop.server), login);
  const saleId = await shop.sellAndSync(newDevice);
  await backup.restoreBackup('dump');
  await syncDevices(newDevice);

  const signedInDevice = await signInDuringRecovery(newDevice, login);
  await requestEnd(signedInDevice);
  await signedInDevice.syncNow();

  expect(await shop.listServerSeqs([saleId])).toEqual([1]);
});

test('a cashier cannot end a recovery', async () => {
  await backup.restoreBackup('dump');
  await syncDevices(cashier);

  await expect(requestEnd(cashier)).rejects.toMatchObject({code: 'forbidden'});
});

describe('a shop created after the dump', () => {
  let saleIds;

  beforeEach(async () => {
    saleIds = [await shop.sellAndSync(cashier), await shop.sellAndSync(owner)];
    await loseBusiness(owner.session.businessId);
  });

  test('does not count as deleted', async () => {
    expect(await isBusinessDeleted(owner.platform, owner.session)).toBe(false);
  });

  test('is recovered from its devices', async () => {
    await syncDevices(cashier, owner);

    expect(await shop.listServerSeqs(saleIds)).toEqual([1, 2]);
  });

  test('keeps its database on a device that signs in to another shop with its slug', async () => {
    await owner.session.closeSession();

    await createShopOnDevice(owner, {slug: owner.session.slug, email: shop.ownerEmail});

    expect(owner.sqlite.listFileNames()).toContain(`shop-${owner.session.businessId}.db`);
  });
});

test('a device cannot bring a deleted shop back', async () => {
  await owner.session.apiClient.sendRequest('DELETE', '/account');

  const request = owner.session.apiClient.sendRequest('POST', '/sync/recovery', {stepType: 'poll'});

  await expect(request).rejects.toMatchObject({code: 'business_deleted'});
});
