import {generateId} from '@torit/domain';
import {
  addStaffClient,
  callApi,
  createShopOnServer,
  sendRequest,
  SESSION_ROUTES,
  setUpPostgresServer,
  signInOnDevice,
  START_TIME,
} from '../../../__tests__/support/server';

const {getServer} = setUpPostgresServer();
let owner;
let secondDevice;

beforeEach(async () => {
  owner = await createShopOnServer(getServer());
  secondDevice = await signInOnDevice(owner);
});

function setStatus(status) {
  return callApi(owner, 'PATCH /devices/2', {status});
}

async function getSecondDevice() {
  return (await callApi(owner, 'GET /devices')).devices[1];
}

function reportErasure(undeliveredCount) {
  const {server, business, deviceId} = secondDevice;
  return callApi({server, business}, 'POST /devices/erasure', {deviceId, undeliveredCount});
}

test('lists a device with its branch, current staff and last sync, and without its id', async () => {
  await addStaffClient(owner, ['cashier'], secondDevice.deviceId);
  await callApi(secondDevice, 'GET /sync/changes');
  await callApi(secondDevice, 'POST /auth/sign-out');

  expect(await getSecondDevice()).toEqual({
    deviceNumber: 2,
    branchId: owner.branchId,
    staffNames: ['Tania'],
    lastSyncedAt: START_TIME,
    status: 'active',
    undeliveredCount: null,
  });
});

test('exports devices without their ids', async () => {
  const {records} = await callApi(owner, 'POST /export', {entityName: 'devices', cursor: null});

  expect(records.map(({deviceNumber, id}) => [deviceNumber, id])).toEqual([
    [1, undefined],
    [2, undefined],
  ]);
});

test.each(['signed_out', 'retired'])('lets a %s device only push and upload', async status => {
  await setStatus(status);

  const allowedRoutes = [];
  for (const route of SESSION_ROUTES) {
    if ((await sendRequest(secondDevice, route)).body?.code !== 'device_signed_out') {
      allowedRoutes.push(route);
    }
  }

  expect(allowedRoutes).toEqual(['POST /sync/outbox', expect.stringMatching('^PUT /photos/')]);
});

describe('a signed-out device', () => {
  beforeEach(() => setStatus('signed_out'));

  test('cannot register as a new device', async () => {
    const registration = {deviceId: generateId(), branchId: owner.branchId};

    await expect(callApi(secondDevice, 'POST /devices', registration)).rejects.toThrow(
      '401 device_signed_out',
    );
  });

  test('does not count as synced after a refused pull', async () => {
    await sendRequest(secondDevice, 'GET /sync/changes');

    expect(await getSecondDevice()).toMatchObject({lastSyncedAt: null});
  });

  test('is active again after a sign-in with an email code', async () => {
    await signInOnDevice(owner, secondDevice.deviceId);

    expect(await getSecondDevice()).toMatchObject({status: 'active'});
  });

  test("does not regain the owner's token when a cashier signs in", async () => {
    await addStaffClient(owner, ['cashier'], secondDevice.deviceId);

    await expect(callApi(secondDevice, 'GET /devices')).rejects.toThrow('401 unauthorized');
  });

  test.each([
    [0, 'retired'],
    [2, 'signed_out'],
  ])('that reports %i undelivered records is %s', async (undeliveredCount, status) => {
    await reportErasure(undeliveredCount);

    expect(await getSecondDevice()).toMatchObject({status, undeliveredCount});
  });

  test('cannot push after reporting its erasure', async () => {
    await reportErasure(0);

    await expect(callApi(secondDevice, 'POST /sync/outbox')).rejects.toThrow('401 unauthorized');
  });
});

test('ignores the erasure report of an active device', async () => {
  await reportErasure(0);

  expect(await getSecondDevice()).toMatchObject({status: 'active', undeliveredCount: null});
});
