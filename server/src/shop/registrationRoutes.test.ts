import {generateId} from '@torit/domain';
import {
  addStaffClient,
  callApi,
  createShopOnServer,
  sendRequest,
  setUpPostgresServer,
  signIn,
} from '../../../__tests__/support/server';
import {buildNewBusiness} from '../../../dev/fixtures';

const {getServer} = setUpPostgresServer();

async function createUnboundClient(email) {
  return {server: getServer(), token: (await signIn(getServer(), email)).token};
}

describe('POST /businesses', () => {
  test('creates the owner and branch BR1', async () => {
    const client = await createUnboundClient('nadia@example.com');

    const membership = await callApi(
      client,
      'POST /businesses',
      buildNewBusiness({bin: '000123456-0101'}),
    );

    expect(membership).toMatchObject({
      business: {slug: 'nodi-gadgets', bin: '0001234560101'},
      staff: {email: 'nadia@example.com', roles: ['owner'], active: true},
      branches: [{code: 'BR1', name: 'Mirpur'}],
    });
  });

  test('gives a slug to only one of two concurrent requests', async () => {
    const clients = [await createUnboundClient(), await createUnboundClient()];
    const newBusiness = buildNewBusiness({slug: 'contested'});

    const responses = await Promise.all(
      clients.map(client => sendRequest(client, 'POST /businesses', newBusiness)),
    );

    expect(responses.map(({body}) => body.code ?? 'created').sort()).toEqual([
      'created',
      'slug_taken',
    ]);
  });

  test('returns the same business when retried', async () => {
    const client = await createUnboundClient();
    const newBusiness = buildNewBusiness({slug: 'retried'});
    const membership = await callApi(client, 'POST /businesses', newBusiness);

    expect(await callApi(client, 'POST /businesses', newBusiness)).toEqual(membership);
  });

  test('applies the corrections of a retry to the same business', async () => {
    const client = await createUnboundClient('typist@example.com');
    await callApi(client, 'POST /businesses', buildNewBusiness({slug: 'padmma'}));
    const corrections = {slug: 'padma', name: 'Padma Mobile', bin: '0009876540202'};

    await callApi(
      client,
      'POST /businesses',
      buildNewBusiness({...corrections, ownerName: 'Rina', branchName: 'Savar'}),
    );

    expect((await signIn(getServer(), 'typist@example.com')).memberships).toMatchObject([
      {business: corrections, staff: {name: 'Rina'}, branches: [{name: 'Savar'}]},
    ]);
  });

  test("refuses a correction to another business's slug", async () => {
    const {business} = await createShopOnServer(getServer());
    const client = await createUnboundClient();
    await callApi(client, 'POST /businesses', buildNewBusiness({slug: generateId()}));

    const retry = callApi(client, 'POST /businesses', buildNewBusiness({slug: business.slug}));

    await expect(retry).rejects.toThrow('409 slug_taken');
  });

  test('refuses a correction once a device has synced', async () => {
    const owner = await createShopOnServer(getServer());
    await callApi(owner, 'GET /sync/changes');

    const retry = callApi(owner, 'POST /businesses', buildNewBusiness({slug: owner.business.slug}));

    await expect(retry).rejects.toThrow('401 unauthorized');
  });

  test('names the invalid field', async () => {
    const creation = callApi(
      await createUnboundClient(),
      'POST /businesses',
      buildNewBusiness({tin: '1'}),
    );

    await expect(creation).rejects.toThrow('400 invalid_request: body/tin invalid_tin');
  });
});

describe('POST /devices', () => {
  test('gives concurrent registrations distinct numbers', async () => {
    const {staff, business, branchId} = await createShopOnServer(getServer());
    const clients = [
      await createUnboundClient(staff.email),
      await createUnboundClient(staff.email),
    ];

    const devices = await Promise.all(
      clients.map(client =>
        callApi({...client, business}, 'POST /devices', {deviceId: generateId(), branchId}),
      ),
    );

    expect(devices.map(device => device.deviceNumber).sort()).toEqual([2, 3]);
  });

  test('keeps the number of a device on which another staff member signs in', async () => {
    const owner = await createShopOnServer(getServer());

    await addStaffClient(owner, ['cashier'], owner.deviceId);

    expect((await callApi(owner, 'GET /devices')).devices).toMatchObject([{deviceNumber: 1}]);
  });

  test('accepts a retry with the bound token', async () => {
    const owner = await createShopOnServer(getServer());
    const {deviceId, branchId} = owner;

    const device = await callApi(owner, 'POST /devices', {deviceId, branchId});

    expect(device).toEqual({
      id: deviceId,
      deviceNumber: 1,
      branchId,
      lastSyncedAt: null,
      status: 'active',
      undeliveredCount: null,
    });
  });

  test('refuses to bind a bound token to a second business of the same email', async () => {
    const owner = await createShopOnServer(getServer());
    const {business, branchId} = await createShopOnServer(getServer(), {email: owner.staff.email});

    const registration = callApi({...owner, business}, 'POST /devices', {
      deviceId: generateId(),
      branchId,
    });

    await expect(registration).rejects.toThrow('401 unauthorized');
  });
});
