import {
  addStaffClient,
  callApi,
  createShopOnServer,
  pullPage,
  sendRequest,
  setUpPostgresServer,
} from '../../../__tests__/support/server';

const {getServer} = setUpPostgresServer();
let owner;

beforeEach(async () => {
  owner = await createShopOnServer(getServer());
});

test('delivers a change of a staff member in the next pull', async () => {
  const {staff} = await addStaffClient(owner, ['cashier']);
  const {latestVersion} = await pullPage(owner);

  await callApi(owner, `PATCH /staff/${staff.id}`, {roles: ['buyer']});

  expect((await pullPage(owner, latestVersion)).changes).toMatchObject([
    {rows: [{...staff, roles: ['buyer']}]},
  ]);
});

test('refuses an email that the business already has', async () => {
  const newStaff = {name: 'Nadia', email: owner.staff.email.toUpperCase(), roles: ['cashier']};

  await expect(callApi(owner, 'POST /staff', newStaff)).rejects.toThrow('409 staff_email_taken');
});

test.each([{active: false}, {roles: ['cashier']}])(
  'refuses %j for the last owner',
  async changes => {
    await expect(callApi(owner, `PATCH /staff/${owner.staff.id}`, changes)).rejects.toThrow(
      '409 last_owner',
    );
  },
);

test('keeps one owner when two deactivate themselves at once', async () => {
  const owners = [owner, await addStaffClient(owner, ['owner'])];

  const responses = await Promise.all(
    owners.map(client => sendRequest(client, `PATCH /staff/${client.staff.id}`, {active: false})),
  );

  expect(responses.map(response => response.status).sort()).toEqual([200, 409]);
});

test('does not restore revoked tokens on reactivation', async () => {
  const cashier = await addStaffClient(owner, ['cashier']);

  await callApi(owner, `PATCH /staff/${cashier.staff.id}`, {active: false});
  await callApi(owner, `PATCH /staff/${cashier.staff.id}`, {active: true});

  await expect(pullPage(cashier)).rejects.toThrow('401 unauthorized');
});

test('applies a demotion to an existing session', async () => {
  const formerOwner = await addStaffClient(owner, ['owner']);

  await callApi(owner, `PATCH /staff/${formerOwner.staff.id}`, {roles: ['cashier']});

  await expect(callApi(formerOwner, 'GET /devices')).rejects.toThrow('403 forbidden');
});
